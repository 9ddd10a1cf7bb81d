import { tidyName } from '@docvault/protocol';

import { expectedSize } from './copies';
import { createRecords, waitingState, type QueuedUpload, type Records } from './records';
import { createRunner, type QueueRules } from './runner';
import type { Account } from '../../session/account';
import type { LocalFile, Outbox } from '../basics/platform';

type Chosen = 'id' | 'folderId' | 'pickedAs' | 'replaces' | 'after' | 'sourceRef';
export type NewUpload = LocalFile & Partial<Pick<QueuedUpload, Chosen>>;

export interface UploadQueue extends Pick<Records, 'state' | 'loaded' | 'count'> {
  /** Nothing for one that has arrived or was cancelled. */
  get(id: string): QueuedUpload | undefined;
  /** Gives their ids, once each would survive a restart or says why it would not. */
  add(files: NewUpload[], folderId: string | null): Promise<string[]>;
  retry(id: string): Promise<void>;
  cancel(id: string): Promise<void>;
  /** A pause lasts across restarts, until nothing is left to send. */
  setPaused(paused: boolean): Promise<void>;
  /** Looks again at the network and the rules, and tries at once whatever was resting. */
  wake(): void;
  isBusy(): boolean;
  /** Resolves when all that can be sent now has been tried. It waits for no timer. */
  idle(): Promise<void>;
}

export function createUploadQueue(
  account: Account,
  outbox: Outbox,
  rules: QueueRules
): UploadQueue {
  const { platform, ended } = account;
  const records = createRecords(account, rules);
  const runner = createRunner(account, outbox, records, rules);
  const wake = (): void => runner.wake();

  function get(id: string): QueuedUpload | undefined {
    const upload = records.get(id);
    return upload?.state === 'cancelled' ? undefined : upload;
  }

  const add: UploadQueue['add'] = async (files, folderId) => {
    await loaded;
    const [pickId, addedAt] = [platform.randomId(), platform.clock.now()];
    const uploads = files.map<QueuedUpload>((file) => ({
      folderId,
      ...file,
      id: file.id ?? platform.randomId(),
      name: tidyName(file.name),
      pickId,
      addedAt,
      expectedBytes: file.sizeBytes,
      sizeBytes: file.isFolder ? 0 : null,
      sentBytes: 0,
      state: waitingState(rules, file.isFolder ? 0 : null),
      reason: undefined,
    }));
    const smallestFirst = [...uploads].sort((a, b) => expectedSize(a) - expectedSize(b));
    await platform.exclusive(`pick/${pickId}`, async () => {
      await records.add(uploads);
      await Promise.all(smallestFirst.map(({ id }) => runner.advance(id)));
    });
    return uploads.map(({ id }) => id);
  };

  /** The tab of the browser in which they were picked may still be copying them. */
  async function resumePreparing(uploads: QueuedUpload[]): Promise<void> {
    if (uploads.length === 0) return;
    for (const pickId of new Set(uploads.map((upload) => upload.pickId)))
      await platform.exclusive(`pick/${pickId}`, async () => undefined);
    const ids = uploads.map(({ id }) => id);
    await records.reread(ids);
    runner.wake(ids);
  }

  async function cancel(id: string): Promise<void> {
    const saved = records.save(id, { state: 'cancelled' });
    const isInUse = runner.interrupt(id);
    await saved;
    if (!isInUse) await outbox.drop(id);
    runner.wake([id]);
  }

  async function retry(id: string): Promise<void> {
    const upload = get(id);
    if (!upload?.reason) return;
    const { state, reason, sizeBytes } = upload;
    if (reason === 'sourceMissing' && sizeBytes !== null) {
      // A new copy may differ from the chunks already sent, so it starts under a new id.
      const again = { ...upload, id: undefined, sizeBytes: upload.expectedBytes };
      await Promise.all([add([again], upload.folderId), cancel(id)]);
      return;
    }
    const mayGoToTop = upload.mayGoToTop || reason === 'folderGone';
    if (state === 'failed')
      await records.save(id, {
        state: waitingState(rules, sizeBytes),
        reason: undefined,
        mayGoToTop,
      });
    runner.wake([id]);
  }

  const unwatch = platform.network.subscribe(wake);
  account.live.socket.on('connect', wake);
  ended.addEventListener('abort', () => {
    unwatch();
    wake();
  });
  let resuming: Promise<void> | undefined;
  const loaded = records.loaded.then(() => {
    const found = records.all();
    resuming = resumePreparing(found.filter(({ state }) => state === 'preparing'));
    runner.wake(found.filter(({ state }) => state !== 'preparing').map(({ id }) => id));
  });

  return {
    state: records.state,
    count: records.count,
    isBusy: runner.isBusy,
    loaded,
    get,
    add,
    retry,
    cancel,
    wake,
    async setPaused(paused) {
      const saved = records.setPaused(paused);
      wake();
      await saved;
    },
    async idle() {
      await loaded;
      await resuming;
      await runner.idle();
    },
  };
}
