import { Failure, filesApi, type File, type FailureCode } from '@docvault/protocol';

import { createBackup, type Backup } from './backup/backup';
import type { DrivePlatform, LocalFile } from './basics/platform';
import { createActions, type DriveActions } from './editing/actions';
import { createListing, type Listing } from './listing/listing';
import { createUploadQueue, type UploadQueue } from './uploads/queue';
import type { QueuedUpload } from './uploads/records';
import { createViewer, type Viewer } from './viewer';
import type { Account } from '../session/account';

export interface Drive extends DriveActions {
  listing: Listing;
  /** Files that the user picked. */
  queue: UploadQueue;
  /** Absent where there is no camera roll. */
  backup: Backup | undefined;
  viewer: Viewer;
  /** For a form that needs the file to exist. On a setback it rejects and leaves nothing queued. */
  uploadNow(file: LocalFile, folderId: string | null): Promise<File>;
  /** These two take an upload of either queue. */
  retry(upload: QueuedUpload): Promise<void>;
  dismiss(upload: QueuedUpload): Promise<void>;
  /** Reads changes and sends what it can. It waits for no timer and never rejects. */
  sync(): Promise<void>;
}

export function createDrive(account: Account, device: DrivePlatform): Drive {
  const { outbox, downloads, cameraRoll } = device;
  const { network } = account.platform;
  const listing = createListing(account);
  const actions = createActions(account, listing);
  const queue = createUploadQueue(account, outbox, {
    source: 'manual',
    transfersAtOnce: 3,
    copiesAtOnce: true,
    onSynced: listing.refresh,
  });
  const backup = cameraRoll && createBackup({ account, outbox, cameraRoll, listing, actions });

  account.onLeaving({
    unsent: () => queue.state.getState().uploads.length,
    async wipe() {
      downloads?.clear();
      await outbox.clear();
    },
  });

  /** Resolves when the upload has left the queue, or with the reason why it has not. */
  function outcome(id: string): Promise<FailureCode | undefined> {
    return new Promise((resolve) => {
      const stops = [queue.state.subscribe(look), network.subscribe(look)];
      function look(): void {
        const upload = queue.state.getState().uploads.find((each) => each.id === id);
        const reason = upload && (network.current().online ? upload.reason : 'offline');
        if (upload && !reason) return;
        stops.forEach((stop) => stop());
        resolve(reason);
      }
      look();
    });
  }

  return {
    ...actions,
    listing,
    queue,
    backup,
    viewer: createViewer(account, listing, downloads),
    async uploadNow(file, folderId) {
      const [id = ''] = await queue.add([file], folderId);
      const reason = await outcome(id);
      if (!reason) return account.api.call(filesApi.get, { params: { id } });
      await queue.cancel(id);
      throw new Failure(reason);
    },
    retry: ({ id, sourceRef }) => (sourceRef && backup ? backup.queue : queue).retry(id),
    dismiss: ({ id, sourceRef }) => (sourceRef && backup ? backup.dismiss(id) : queue.cancel(id)),
    async sync() {
      queue.wake();
      await Promise.allSettled([listing.refresh(), queue.idle(), backup?.run()]);
    },
  };
}
