import { MiB } from '@docvault/protocol';
import { Mutex } from 'async-mutex';
import { z } from 'zod';

import { Viewable } from './versions';
import type { KeyValueStore } from '../../basics/platform';
import type { Downloads, Outbox } from '../basics/platform';

const OPENED = 'openedFiles';
const KEPT = { bytes: 500 * MiB, files: 300 } as const;

// Format 1 kept a copy under its file's id, with neither its hash nor its own date.
const Opened = Viewable.partial({ modifiedAt: true, sha256: true })
  .extend({ key: z.string().optional() })
  .transform((file) => ({ key: file.id, modifiedAt: file.addedAt, sha256: '', ...file }));
type Opened = z.infer<typeof Opened>;

/** The contents that were opened last, kept for use offline. Equal bytes are kept once. */
export interface OpenedFiles {
  /** The address of a copy of this very content. */
  find(file: Viewable): Promise<string | undefined>;
  save(file: Viewable, url: string): Promise<string>;
  /** A file as it was when it was last opened. */
  recall(id: string): Promise<Viewable | undefined>;
  /** Its versions go with it. */
  forget(id: string): Promise<void>;
}

/** The latest always stays, since it is in use; if it is too large, it goes at the next opening. */
function withinBounds(latestFirst: Opened[]): Opened[] {
  let room: number = KEPT.bytes;
  const counted = new Set<string>();
  return latestFirst.slice(0, KEPT.files).filter(({ key, sizeBytes }, position) => {
    if (counted.has(key)) return true;
    if (sizeBytes > room) return position === 0;
    room -= sizeBytes;
    return counted.add(key);
  });
}

export function createOpenedFiles(
  storage: KeyValueStore,
  downloads: Downloads,
  { sha256: hashOf }: Pick<Outbox, 'sha256'>
): OpenedFiles {
  const writing = new Mutex();
  const saving = new Map<string, Promise<string>>();

  const all = async (): Promise<Opened[]> =>
    z.array(Opened).safeParse(JSON.parse((await storage.get(OPENED)) ?? '[]')).data ?? [];

  /** Puts `latest` first, or with none forgets `id`, and drops the copies that are no longer kept. */
  function note(id: string, latest?: Opened): Promise<void> {
    return writing.runExclusive(async () => {
      const before = await all();
      const others = before.filter((file) => file.id !== id);
      const kept = latest
        ? withinBounds([latest, ...others])
        : others.filter(({ versionOf }) => versionOf !== id);
      const keptKeys = new Set(kept.map(({ key }) => key));
      for (const { key } of before) if (!keptKeys.has(key)) downloads.drop(key);
      await storage.set(OPENED, JSON.stringify(kept));
    });
  }

  return {
    forget: (id) => note(id),
    recall: async (id) => (await all()).find((file) => file.id === id),
    async find(file) {
      const known = (await all()).find(({ id, sha256 }) =>
        sha256 && file.sha256 ? sha256 === file.sha256 : id === file.id
      );
      const uri = known && downloads.find(known.key, file.name);
      if (!uri) return undefined;
      const sha256 = known.sha256 || (await hashOf({ uri }));
      if (file.sha256 && file.sha256 !== sha256) return undefined;
      await note(file.id, { ...file, sha256, key: known.key }).catch(() => undefined);
      return uri;
    },
    async save(file, url) {
      const key = file.sha256;
      // Noted first, so that no copy exists outside the bounds.
      await note(file.id, { ...file, key });
      const saved =
        saving.get(key) ?? downloads.save(key, file, url).finally(() => saving.delete(key));
      saving.set(key, saved);
      return saved;
    },
  };
}
