import { FailureCode } from '@docvault/protocol';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '../../basics/platform';
import { keysUnder } from '../../storage/keys';

const StoredUpload = z.object({
  /** Also the id of the future file. */
  id: z.string(),
  name: z.string(),
  mime: z.string(),
  uri: z.string(),
  folderId: z.string().nullable(),
  sourceRef: z.string().optional(),
  addedAt: z.number(),
  /** Null until the outbox holds a copy. */
  sizeBytes: z.number().nullable(),
  /** A synced upload leaves the queue. A cancelled one stays until the server has been told. */
  state: z.enum(['pending', 'uploading', 'failed', 'cancelled']),
  /** The error code of the last attempt. */
  reason: FailureCode.optional(),
});

export type QueuedUpload = z.infer<typeof StoredUpload> & { sentBytes: number; blob?: Blob };

export interface QueueState {
  /** Oldest first, without the cancelled ones. */
  uploads: QueuedUpload[];
}

export interface Records {
  state: StoreApi<QueueState>;
  loaded: Promise<void>;
  all(): Iterable<QueuedUpload>;
  get(id: string): QueuedUpload | undefined;
  add(uploads: QueuedUpload[]): Promise<void>;
  /** For what need not survive a restart. */
  show(id: string, change: Partial<QueuedUpload>): void;
  save(id: string, change: Partial<QueuedUpload>): Promise<void>;
  remove(id: string): Promise<void>;
  /** False once another tab of the browser has finished it. */
  isStored(id: string): Promise<boolean>;
}

/** One key for each upload, so that no write can damage another's. */
export function createRecords(storage: KeyValueStore, prefix: string): Records {
  const uploads = new Map<string, QueuedUpload>();
  const state = createStore<QueueState>(() => ({ uploads: [] }));

  function publish(): void {
    state.setState({ uploads: [...uploads.values()].filter((each) => each.state !== 'cancelled') });
  }

  function write(upload: QueuedUpload): Promise<void> {
    return storage.set(prefix + upload.id, JSON.stringify(StoredUpload.parse(upload)));
  }

  function show(id: string, change: Partial<QueuedUpload>): void {
    const upload = uploads.get(id);
    if (!upload) return;
    uploads.set(id, { ...upload, ...change });
    publish();
  }

  async function load(): Promise<void> {
    const keys = await keysUnder(storage, prefix);
    const stored = (await storage.getMany(keys))
      .flatMap((text) => StoredUpload.safeParse(JSON.parse(text ?? 'null')).data ?? [])
      .sort((a, b) => a.addedAt - b.addedAt);
    for (const upload of stored) {
      const resumed = upload.state === 'uploading' ? 'pending' : upload.state;
      uploads.set(upload.id, { ...upload, state: resumed, sentBytes: 0 });
    }
    publish();
  }

  return {
    state,
    loaded: load(),
    all: () => uploads.values(),
    get: (id) => uploads.get(id),
    show,
    async add(added) {
      try {
        for (const upload of added) {
          await write(upload);
          uploads.set(upload.id, upload);
        }
      } finally {
        publish();
      }
    },
    async save(id, change) {
      show(id, change);
      const upload = uploads.get(id);
      if (upload) await write(upload);
    },
    async remove(id) {
      uploads.delete(id);
      publish();
      await storage.remove([prefix + id]);
    },
    isStored: async (id) => (await storage.get(prefix + id)) !== null,
  };
}
