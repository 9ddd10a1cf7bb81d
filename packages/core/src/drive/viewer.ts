import { Failure, filesApi, hasCode, MiB } from '@docvault/protocol';
import { Mutex } from 'async-mutex';
import { z } from 'zod';

import type { Downloads } from './basics/platform';
import { DriveEntry, entryOf } from './listing/entry';
import type { Listing } from './listing/listing';
import type { Account } from '../session/account';

const OPENED = 'openedFiles';
const keptOffline = { bytes: 500 * MiB, files: 300, videoBytes: 50 * MiB } as const;

export interface Viewer {
  /** Any file that the user may see, shared ones included. */
  describe(id: string): Promise<DriveEntry>;
  /** An address for the whole file: on a phone a local copy, which is kept for use offline. */
  open(file: DriveEntry): Promise<string>;
  /** The same for a player, which streams a long video instead of waiting for all of it. */
  play(file: DriveEntry): Promise<string>;
}

/** The latest always stays, since it is in use; if it is too large, it goes at the next opening. */
function withinBounds(latestFirst: DriveEntry[]): DriveEntry[] {
  let room: number = keptOffline.bytes;
  return latestFirst.slice(0, keptOffline.files).filter(({ sizeBytes }, position) => {
    const fits = sizeBytes <= room;
    if (fits) room -= sizeBytes;
    return fits || position === 0;
  });
}

export function createViewer(
  { api, storage }: Account,
  listing: Listing,
  downloads: Downloads | undefined
): Viewer {
  const writing = new Mutex();
  const saving = new Map<string, Promise<string>>();

  const opened = async (): Promise<DriveEntry[]> =>
    z.array(DriveEntry).safeParse(JSON.parse((await storage.get(OPENED)) ?? '[]')).data ?? [];

  const ticket = async (id: string): Promise<string> =>
    (await api.call(filesApi.ticket, { params: { id } })).url;

  /** Puts `latest` first, or with none forgets `id`, and drops the copies that no longer fit. */
  function note(id: string, latest?: DriveEntry): Promise<void> {
    return writing.runExclusive(async () => {
      const before = await opened();
      const others = before.filter((file) => file.id !== id);
      const kept = latest ? withinBounds([latest, ...others]) : others;
      const keptIds = new Set(kept.map((file) => file.id));
      for (const file of before) if (!keptIds.has(file.id)) downloads?.drop(file.id);
      await storage.set(OPENED, JSON.stringify(kept));
    });
  }

  async function save(into: Downloads, file: DriveEntry): Promise<string> {
    const url = await ticket(file.id);
    // Noted first, so that no copy exists outside the bounds.
    await note(file.id, file);
    return into.save(file, url);
  }

  async function open(file: DriveEntry): Promise<string> {
    if (!downloads) return ticket(file.id);
    const copy = downloads.find(file.id);
    if (copy) {
      await note(file.id, file).catch(() => undefined);
      return copy;
    }
    const saved =
      saving.get(file.id) ?? save(downloads, file).finally(() => saving.delete(file.id));
    saving.set(file.id, saved);
    return saved;
  }

  async function describeFromServer(id: string): Promise<DriveEntry> {
    const file = await api.call(filesApi.get, { params: { id } });
    if (file.trashedAt) throw new Failure('notFound');
    return entryOf({ ...file, type: 'file' });
  }

  return {
    open,
    play: (file) =>
      file.sizeBytes <= keptOffline.videoBytes || downloads?.find(file.id)
        ? open(file)
        : ticket(file.id),
    async describe(id) {
      await listing.loaded;
      return (
        listing.state.getState().tree.get(id) ??
        describeFromServer(id).catch(async (error: unknown) => {
          if (hasCode(error, 'notFound')) await note(id);
          const remembered = (await opened()).find((file) => file.id === id);
          if (!remembered) throw error;
          return remembered;
        })
      );
    },
  };
}
