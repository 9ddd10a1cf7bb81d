import { Failure, hasCode, limits, uploadsApi, type FailureCode } from '@docvault/protocol';
import type { StoreApi } from 'zustand/vanilla';

import { createRecords, type QueuedUpload, type QueueState } from './records';
import { reasonOf, restAfter } from './setbacks';
import { transfer } from './transfer';
import type { Account } from '../../session/account';
import { storableName } from '../basics/names';
import type { LocalFile, Outbox } from '../basics/platform';

/** What differs between picked files and camera backup, which each have a queue. */
export interface QueueRules {
  source: 'manual' | 'cameraBackup';
  transfersAtOnce: number;
  /** A picker's file may soon vanish; the camera roll's can wait for its turn. */
  copiesAtOnce: boolean;
  isHeld?(): boolean;
  /** Runs before each attempt. It gives the folder, or rejects. */
  admit?(upload: QueuedUpload, sizeBytes: number): Promise<string>;
  /** The last step of an attempt: the upload stays queued until this succeeds. */
  onSynced(upload: QueuedUpload): Promise<void>;
  explain?(reason: FailureCode): FailureCode;
}

export interface UploadQueue {
  state: StoreApi<QueueState>;
  loaded: Promise<void>;
  /** Gives the ids of the future files, once they would survive a restart. */
  add(files: (LocalFile & { sourceRef?: string })[], folderId: string | null): Promise<string[]>;
  retry(id: string): Promise<void>;
  cancel(id: string): Promise<void>;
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
  const { api, platform, ended } = account;
  const records = createRecords(account.storage, `uploads/${rules.source}/`);
  const running = new Map<string, { stop: AbortController; done: Promise<void> }>();
  const resting = new Map<string, () => void>();
  const attempts = new Map<string, number>();
  const copying = new Set<string>();

  const isCancelled = (id: string): boolean => records.get(id)?.state === 'cancelled';
  const isOnline = (): boolean => !ended.aborted && platform.network.current().online;

  async function copy(upload: QueuedUpload, knownBytes = 0): Promise<number> {
    const sizeBytes =
      knownBytes > limits.fileBytes ? knownBytes : await outbox.keep(upload.id, upload);
    // Signing out may have wiped the outbox while this copy was being made.
    if (sizeBytes > limits.fileBytes || ended.aborted) {
      await outbox.drop(upload.id);
      throw new Failure(ended.aborted ? 'signedOut' : 'fileTooLarge');
    }
    await records.save(upload.id, { sizeBytes, blob: undefined });
    return sizeBytes;
  }

  async function send(upload: QueuedUpload, signal: AbortSignal): Promise<void> {
    const { id, name, mime, sourceRef } = upload;
    const sizeBytes = upload.sizeBytes ?? (await copy(upload));
    const folderId = (await rules.admit?.(upload, sizeBytes)) ?? upload.folderId;
    await transfer({
      account,
      outbox,
      signal,
      upload: { id, name, mime, sizeBytes, folderId, sourceRef, source: rules.source },
      onProgress: (sentBytes) => records.show(id, { sentBytes }),
    });
    await rules.onSynced(upload);
  }

  async function releaseQuota(id: string): Promise<void> {
    await api.call(uploadsApi.cancel, { params: { id } }).catch((error: unknown) => {
      if (hasCode(error, 'offline', 'badReply', 'signedOut', 'internal')) throw error;
    });
  }

  async function attempt(upload: QueuedUpload, signal: AbortSignal): Promise<void> {
    const { id } = upload;
    if (await records.isStored(id))
      await (upload.state === 'cancelled' ? releaseQuota(id) : send(upload, signal));
    // In this order, a crash cannot leave a copy that nothing refers to.
    await outbox.drop(id);
    await records.remove(id);
    attempts.delete(id);
  }

  async function setBack(id: string, error: unknown): Promise<void> {
    const reason = rules.explain?.(reasonOf(error)) ?? reasonOf(error);
    const count = (attempts.get(id) ?? 0) + 1;
    attempts.set(id, count);
    const wasStopped = running.get(id)?.stop.signal.aborted;
    const rest = wasStopped ? 0 : restAfter(reason, count);
    if (rest)
      resting.set(
        id,
        platform.clock.after(rest, () => resting.delete(id) && pump())
      );
    if (isCancelled(id)) await outbox.drop(id);
    else if (rest === null) await records.save(id, { state: 'failed', reason });
    else records.show(id, { state: 'pending', reason: wasStopped ? undefined : reason });
  }

  function start(upload: QueuedUpload): void {
    const { id } = upload;
    const stop = new AbortController();
    const done = platform
      .exclusive(`upload/${id}`, () => attempt(upload, stop.signal))
      .catch((error: unknown) => setBack(id, error))
      // A setback that could not be saved is met again after a restart.
      .catch(() => undefined)
      .finally(() => {
        running.delete(id);
        pump();
      });
    running.set(id, { stop, done });
    if (upload.state === 'pending') records.show(id, { state: 'uploading', reason: undefined });
  }

  function pump(): void {
    if (!isOnline()) return;
    const held = rules.isHeld?.();
    for (const upload of records.all()) {
      if (running.size >= rules.transfersAtOnce) return;
      const { id, state } = upload;
      const isDue = state === 'cancelled' || (state === 'pending' && !held);
      if (isDue && !running.has(id) && !resting.has(id) && !copying.has(id)) start(upload);
    }
  }

  function endRest(id: string): void {
    resting.get(id)?.();
    resting.delete(id);
  }

  function wake(): void {
    [...resting.keys()].forEach(endRest);
    if (!isOnline() || rules.isHeld?.()) for (const { stop } of running.values()) stop.abort();
    pump();
  }

  const add: UploadQueue['add'] = async (files, folderId) => {
    await records.loaded;
    const uploads = files.map<QueuedUpload>((file, position) => ({
      ...file,
      id: platform.randomId(),
      name: storableName(file.name),
      folderId,
      // The position keeps their order across a restart.
      addedAt: platform.clock.now() + position,
      sizeBytes: null,
      sentBytes: 0,
      state: 'pending',
      reason: undefined,
    }));
    const toCopy = rules.copiesAtOnce ? uploads : [];
    for (const { id } of toCopy) copying.add(id);
    try {
      await records.add(uploads);
      for (const [position, upload] of toCopy.entries()) {
        await copy(upload, files[position]?.sizeBytes).catch((error: unknown) =>
          setBack(upload.id, error)
        );
        copying.delete(upload.id);
        pump();
      }
    } finally {
      for (const { id } of toCopy) copying.delete(id);
      pump();
    }
    return uploads.map(({ id }) => id);
  };

  async function cancel(id: string): Promise<void> {
    endRest(id);
    const saved = records.save(id, { state: 'cancelled' });
    running.get(id)?.stop.abort();
    await saved;
    if (!running.has(id)) await outbox.drop(id);
    pump();
  }

  async function retry(id: string): Promise<void> {
    const upload = records.get(id);
    if (upload?.state !== 'failed' && upload?.state !== 'pending') return;
    if (upload.reason === 'sourceMissing') {
      // A new copy may differ from the chunks already sent, so it starts under a new id.
      await add([{ ...upload, sizeBytes: undefined }], upload.folderId);
      return cancel(id);
    }
    endRest(id);
    attempts.delete(id);
    const folderId = upload.reason === 'folderGone' ? null : upload.folderId;
    await records.save(id, { state: 'pending', reason: undefined, folderId });
    pump();
  }

  const unwatch = platform.network.subscribe(wake);
  account.live.socket.on('connect', wake);
  ended.addEventListener('abort', () => {
    unwatch();
    wake();
  });
  const loaded = records.loaded.then(pump);

  return {
    state: records.state,
    loaded,
    add,
    retry,
    cancel,
    wake,
    isBusy: () => running.size > 0,
    async idle() {
      await loaded;
      while (running.size > 0) await Promise.all([...running.values()].map(({ done }) => done));
    },
  };
}
