import { foldersApi, hasCode, nameKey, numberedName, tidyName } from '@docvault/protocol';

import type { Account } from '../../session/account';
import type { DriveEntry } from '../listing/entry';
import type { Listing } from '../listing/listing';
import { entriesOf, readFolder } from '../listing/remoteFolder';

/** Finds what holds a name in one folder. */
export type Lookup = (name: string) => DriveEntry | undefined;

/** Folders by name, in the user's drive or in one that is shared with them. */
export interface Folders {
  lookIn(folderId: string | null): Promise<Lookup>;
  /** The folder at `path` under `parentId`, with whatever is missing made. */
  ensure(parentId: string | null, path: string[]): Promise<string | null>;
  /** Forgets all that may be out of date. */
  refresh(): Promise<void>;
}

/** A file may hold a folder's name, in which case the folder takes the next one. */
export function placeForFolder(find: Lookup, wanted: string): { name: string; id?: string } {
  for (let number = 1; ; number++) {
    const name = numberedName(tidyName(wanted), number);
    const holder = find(name);
    if (holder?.type !== 'file') return { name, id: holder?.id };
  }
}

export function createFolders({ api, platform }: Account, listing: Listing): Folders {
  /** Those being made, and those of other people, which the listing does not follow. */
  const found = new Map<string, Promise<string>>();

  const isOwn = (id: string | null): boolean => !id || !!listing.state.getState().tree.get(id);

  async function lookIn(folderId: string | null): Promise<Lookup> {
    await listing.loaded;
    if (!folderId || isOwn(folderId))
      return (name) => listing.state.getState().tree.named(folderId, name);
    const entries = entriesOf(await readFolder(api, folderId));
    const byName = new Map(entries.map((entry) => [nameKey(entry.name), entry]));
    return (name) => byName.get(nameKey(name));
  }

  async function findOrMake(parentId: string | null, wanted: string, tries = 3): Promise<string> {
    const { name, id } = placeForFolder(await lookIn(parentId), wanted);
    if (id) return id;
    const made = await api
      .call(foldersApi.create, { body: { id: platform.randomId(), name, parentId } })
      .catch((error: unknown) => {
        if (!hasCode(error, 'nameTaken') || tries === 1) throw error;
      });
    await listing.refresh();
    return made?.id ?? findOrMake(parentId, wanted, tries - 1);
  }

  function ensureOne(parentId: string | null, name: string): Promise<string> {
    const key = `${parentId}/${nameKey(name)}`;
    const known = found.get(key);
    if (known) return known;
    const finding = findOrMake(parentId, name);
    found.set(key, finding);
    finding.then(
      (id) => isOwn(id) && found.delete(key),
      () => found.delete(key)
    );
    return finding;
  }

  return {
    lookIn,
    async ensure(parentId, path) {
      let id = parentId;
      for (const name of path) id = await ensureOne(id, name);
      return id;
    },
    refresh() {
      found.clear();
      return listing.refresh();
    },
  };
}
