import { FailureCode } from '@docvault/protocol';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Account } from '../../session/account';
import { createStoredMap } from '../../storage/storedMap';

const StoredUpload = z.object({
  /** Also the id of the future file, unless it replaces one. */
  id: z.string(),
  name: z.string(),
  /** Its name on the device, where it goes up under another. */
  pickedAs: z.string().optional(),
  mime: z.string(),
  uri: z.string(),
  modifiedAt: z.number().optional(),
  isFolder: z.boolean().optional(),
  folderId: z.string().nullable(),
  path: z.array(z.string()).optional(),
  /** The user knows that its folder was gone, and accepts the top of the drive if it still is. */
  mayGoToTop: z.boolean().optional(),
  replaces: z.object({ fileId: z.string(), sha256: z.string() }).optional(),
  /** The upload that brings the bytes that this one replaces, and so must go first. */
  after: z.string().optional(),
  sourceRef: z.string().optional(),
  /** The same for all that were added together. */
  pickId: z.string().optional(),
  addedAt: z.number(),
  /** Null until the outbox holds a copy. */
  sizeBytes: z.number().nullable(),
  /**
   * One that is preparing still depends on its original. A synced upload leaves the queue, and a
   * cancelled one stays until the server has been told.
   */
  state: z.enum(['preparing', 'pending', 'uploading', 'failed', 'cancelled']),
  /** The error code of the last attempt. */
  reason: FailureCode.optional(),
});
type StoredUpload = z.infer<typeof StoredUpload>;

export interface QueuedUpload extends StoredUpload {
  sentBytes: number;
  /** The size that its picker gave. */
  expectedBytes?: number;
  blob?: Blob;
}

export interface QueueState {
  /** Oldest first, without the cancelled ones. It is built when read: do not read it at each change. */
  readonly uploads: QueuedUpload[];
  /** What has arrived since the queue last had nothing to send. */
  done: { files: number; bytes: number };
  paused: boolean;
  changedAt: number;
}

export interface Records {
  state: StoreApi<QueueState>;
  loaded: Promise<void>;
  all(): QueuedUpload[];
  get(id: string): QueuedUpload | undefined;
  /** How many are in any of these states. */
  count(...states: QueuedUpload['state'][]): number;
  add(uploads: QueuedUpload[]): Promise<void>;
  /** For what need not survive a restart. */
  show(id: string, change: Partial<QueuedUpload>): void;
  save(id: string, change: Partial<QueuedUpload>): Promise<void>;
  remove(id: string): Promise<void>;
  /** Takes on what another tab of the browser has made of these, which were preparing. */
  reread(ids: string[]): Promise<void>;
  /** False once another tab has finished or cancelled it. */
  isWanted(id: string): Promise<boolean>;
  setPaused(paused: boolean): Promise<void>;
}

const NOTHING = { files: 0, bytes: 0 };

export interface QueueKind {
  source: 'manual' | 'cameraBackup';
  /** A picker's file may soon vanish; the camera roll's can wait for its turn. */
  copiesAtOnce: boolean;
}

export const waitingState = (kind: QueueKind, sizeBytes: number | null): QueuedUpload['state'] =>
  kind.copiesAtOnce && sizeBytes === null ? 'preparing' : 'pending';

export function createRecords(account: Account, kind: QueueKind): Records {
  const pausedKey = `uploadsPaused/${kind.source}`;
  const stored = createStoredMap<StoredUpload>(account, `uploads-2/${kind.source}`, {
    prefix: `uploads/${kind.source}/`,
  });
  const uploads = new Map<string, QueuedUpload>();
  const counts = { preparing: 0, pending: 0, uploading: 0, failed: 0, cancelled: 0 };
  let done = NOTHING;
  let paused = false;
  const state = createStore(snapshot);

  const count: Records['count'] = (...states) =>
    states.reduce((sum, each) => sum + counts[each], 0);
  const hasWork = (): boolean => count('preparing', 'pending', 'uploading') > 0;

  function snapshot(): QueueState {
    let listed: QueuedUpload[] | undefined;
    return {
      done,
      paused,
      changedAt: account.platform.clock.now(),
      get uploads() {
        return (listed ??= [...uploads.values()].filter((each) => each.state !== 'cancelled'));
      },
    };
  }

  function publish(): void {
    if (!hasWork()) done = NOTHING;
    // A pause that outlived its uploads would hold up the next ones.
    if (paused && !hasWork()) setPaused(false).catch(() => undefined);
    state.setState(snapshot(), true);
  }

  async function setPaused(wanted: boolean): Promise<void> {
    paused = wanted && hasWork();
    publish();
    await (paused ? account.storage.set(pausedKey, 'true') : account.storage.remove([pausedKey]));
  }

  function put(id: string, upload: QueuedUpload | undefined): void {
    const before = uploads.get(id);
    if (before) counts[before.state]--;
    if (upload) counts[upload.state]++;
    if (upload) uploads.set(id, upload);
    else uploads.delete(id);
  }

  const write = (ids: string[]): Promise<void> =>
    stored.write(
      ids.map((id) => [id, uploads.has(id) ? StoredUpload.parse(uploads.get(id)) : undefined])
    );

  function show(id: string, change: Partial<QueuedUpload>): void {
    const upload = uploads.get(id);
    if (!upload) return;
    put(id, { ...upload, ...change });
    publish();
  }

  function resumed(record: unknown): QueuedUpload | undefined {
    const upload = StoredUpload.safeParse(record).data;
    if (!upload) return undefined;
    const isOver = upload.state === 'failed' || upload.state === 'cancelled';
    const waiting = waitingState(kind, upload.sizeBytes);
    return { ...upload, state: isOver ? upload.state : waiting, sentBytes: 0 };
  }

  async function load(): Promise<void> {
    const found = [...(await stored.read()).values()].flatMap((record) => resumed(record) ?? []);
    paused = (await account.storage.get(pausedKey)) !== null;
    for (const upload of found.sort((a, b) => a.addedAt - b.addedAt)) put(upload.id, upload);
    publish();
  }

  return {
    state,
    loaded: load(),
    all: () => [...uploads.values()],
    get: (id) => uploads.get(id),
    count,
    show,
    setPaused,
    async add(added) {
      for (const upload of added) put(upload.id, upload);
      publish();
      await write(added.map(({ id }) => id)).catch((error: unknown) => {
        for (const { id } of added) put(id, undefined);
        publish();
        throw error;
      });
    },
    save(id, change) {
      show(id, change);
      return write([id]);
    },
    remove(id) {
      const upload = uploads.get(id);
      if (upload?.state === 'uploading' && !upload.isFolder)
        done = { files: done.files + 1, bytes: done.bytes + (upload.sizeBytes ?? 0) };
      put(id, undefined);
      publish();
      return write([id]);
    },
    async reread(ids) {
      const records = await stored.read();
      for (const id of ids)
        if (uploads.get(id)?.state === 'preparing') put(id, resumed(records.get(id)));
      publish();
    },
    isWanted: async (id) => ((await stored.get(id))?.state ?? 'cancelled') !== 'cancelled',
  };
}
