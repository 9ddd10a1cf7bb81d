import { createBackup, type Backup } from './backup/backup';
import type { DrivePlatform } from './basics/platform';
import { createActions, type DriveActions } from './editing/actions';
import { createFolders } from './editing/folders';
import { createKept, type Kept } from './keeping/kept';
import { createListing, type Listing } from './listing/listing';
import { createNotices, tellSurprise, type Notices } from './notices';
import { createPicks, type Picks } from './picks/picks';
import { rescue } from './rescue';
import { createDelivery } from './uploads/delivery';
import { createLink, REQUESTS_AT_ONCE } from './uploads/link';
import { createUploadQueue, type UploadQueue } from './uploads/queue';
import type { QueuedUpload } from './uploads/records';
import { watchForRoom } from './uploads/room';
import { canRetry } from './uploads/setbacks';
import { createOpenedFiles } from './viewing/openedFiles';
import { createPreviews } from './viewing/previews';
import { createViewer, type Viewer } from './viewing/viewer';
import type { Account } from '../session/account';

/** These act on the uploads of both queues. */
interface UploadControls {
  retry(upload: QueuedUpload): Promise<void>;
  /** If it had arrived, a notice says so. */
  dismiss(upload: QueuedUpload): Promise<void>;
  retryAll(): Promise<void>;
  /** Those that have failed. */
  dismissAll(): Promise<void>;
  setPaused(paused: boolean): Promise<void>;
}

export interface Drive extends DriveActions, Picks, UploadControls {
  listing: Listing;
  /** Files that the user picked. */
  queue: UploadQueue;
  /** Absent where there is no camera roll. */
  backup: Backup | undefined;
  viewer: Viewer;
  kept: Kept;
  notices: Notices;
  /** Reads changes and sends what it can. It waits for no timer and never rejects. */
  sync(): Promise<void>;
}

function createControls({
  queue,
  backup,
  notices,
}: Pick<Drive, 'queue' | 'backup' | 'notices'>): UploadControls {
  const queues = backup ? [queue, backup.queue] : [queue];
  const queueOf = ({ id }: QueuedUpload): UploadQueue | undefined =>
    queues.find((each) => each.get(id));
  const all = (): QueuedUpload[] => queues.flatMap(({ state }) => state.getState().uploads);

  const retry: UploadControls['retry'] = async (upload) => queueOf(upload)?.retry(upload.id);

  async function dismiss(upload: QueuedUpload): Promise<void> {
    const { id, sourceRef, state } = upload;
    if (queueOf(upload)) await (sourceRef && backup ? backup.dismiss(id) : queue.cancel(id));
    else if (state !== 'failed') await notices.tell('tooLate', [upload]);
  }

  return {
    retry,
    dismiss,
    async retryAll() {
      await Promise.all(all().filter(canRetry).map(retry));
    },
    async dismissAll() {
      await Promise.all(all().map((upload) => upload.state === 'failed' && dismiss(upload)));
    },
    async setPaused(paused) {
      await Promise.all(queues.map((each) => each.setPaused(paused)));
    },
  };
}

export function createDrive(account: Account, device: DrivePlatform): Drive {
  const { outbox, pickerCopies, downloads, cameraRoll } = device;
  const { api, storage, rollback, platform } = account;
  const notices = createNotices(storage);
  const opened = downloads && createOpenedFiles(storage, downloads, outbox);
  const listing = createListing(account, async (reset) => {
    await backup?.checkAgain();
    if (await rollback.isPending('drive'))
      await rescue({ api, queue, viewer, backup, notices }, reset);
  });
  const previews = createPreviews(account);
  const kept = createKept(account, {
    listing,
    previews,
    copies: device.keptCopies,
    isResending: (id) => queue.get(id) !== undefined,
  });
  const viewer: Viewer = createViewer({ api, listing, previews, kept, opened });
  const folders = createFolders(account, listing);
  const deliver = createDelivery(api, createLink(platform.clock, outbox), folders);
  const queue: UploadQueue = createUploadQueue(account, outbox, {
    source: 'manual',
    transfersAtOnce: REQUESTS_AT_ONCE,
    copiesAtOnce: true,
    deliver,
    async onSynced(upload, arrival) {
      await listing.refresh();
      await room.noteArrival(upload.id);
      if (arrival) await tellSurprise(notices, upload, arrival);
    },
    onTooLate: (upload) => notices.tell('tooLate', [upload]),
  });
  const room = watchForRoom(account, queue);
  const backup: Backup | undefined =
    cameraRoll && createBackup({ account, outbox, cameraRoll, listing, folders, deliver });

  queue.loaded
    .then(() => pickerCopies?.dropAllBut(queue.state.getState().uploads))
    // The next launch tries again.
    .catch(() => undefined);
  rollback.subscribe('drive', () => listing.refresh().then(backup?.checkAgain));
  account.onLeaving({
    unsent: () => queue.count('preparing', 'pending', 'uploading', 'failed'),
    async wipe() {
      downloads?.clear();
      await outbox.clear();
      await pickerCopies?.dropAllBut([]);
    },
  });

  return {
    ...createActions(account, listing),
    ...createPicks({ clock: platform.clock, outbox, pickerCopies, folders, queue, viewer }),
    ...createControls({ queue, backup, notices }),
    listing,
    queue,
    backup,
    notices,
    viewer,
    kept,
    async sync() {
      kept.sync();
      queue.wake();
      const sending = queue.loaded.then(room.probe).then(queue.idle);
      await Promise.allSettled([listing.refresh(), sending, backup?.run()]);
    },
  };
}
