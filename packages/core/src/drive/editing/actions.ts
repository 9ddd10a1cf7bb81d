import { Failure, filesApi, foldersApi, hasCode, ItemName, trashApi } from '@docvault/protocol';

import type { Account } from '../../session/account';
import type { DriveEntry } from '../listing/entry';
import type { Listing } from '../listing/listing';

type Item = Pick<DriveEntry, 'type' | 'id'>;

/** Each needs the server, and resolves once the listing shows its result. */
export interface DriveActions {
  createFolder(name: string, parentId: string | null): Promise<string>;
  /** The id of the top-level folder of this name, made if there is none. */
  ensureFolder(name: string): Promise<string>;
  rename(item: Item, name: string): Promise<void>;
  move(item: Item, parentId: string | null): Promise<void>;
  trash(item: Item): Promise<void>;
  restore(id: string): Promise<void>;
  deleteForGood(id: string): Promise<void>;
  emptyTrash(): Promise<void>;
}

function checkedName(typed: string): string {
  const name = ItemName.safeParse(typed.trim()).data;
  if (name === undefined) throw new Failure(typed.trim() ? 'badName' : 'nameNeeded');
  return name;
}

export function createActions({ api, platform }: Account, listing: Listing): DriveActions {
  async function shown(change: Promise<unknown>): Promise<void> {
    await change;
    // The change is made; a listing that lags says so itself.
    await listing.refresh().catch(() => undefined);
  }

  function update(
    { type, id }: Item,
    { name, parentId }: { name?: string; parentId?: string | null }
  ): Promise<void> {
    const params = { id };
    return shown(
      type === 'file'
        ? api.call(filesApi.update, { params, body: { name, folderId: parentId } })
        : api.call(foldersApi.update, { params, body: { name, parentId } })
    );
  }

  async function createFolder(name: string, parentId: string | null): Promise<string> {
    const body = { id: platform.randomId(), name: checkedName(name), parentId };
    await shown(api.call(foldersApi.create, { body }));
    return body.id;
  }

  async function findFolder(name: string): Promise<string | undefined> {
    await listing.refresh();
    return listing.state
      .getState()
      .tree.list(null)
      .find((entry) => entry.type === 'folder' && entry.name.toLowerCase() === name.toLowerCase())
      ?.id;
  }

  // A file may hold the name, in which case the folder takes the next one.
  async function ensureFolder(name: string, copy = 1): Promise<string> {
    const numbered = copy === 1 ? name : `${name} (${copy})`;
    return (
      (await findFolder(numbered)) ??
      createFolder(numbered, null).catch(async (error: unknown) => {
        if (!hasCode(error, 'nameTaken')) throw error;
        return (await findFolder(numbered)) ?? ensureFolder(name, copy + 1);
      })
    );
  }

  return {
    createFolder,
    ensureFolder: (name) => ensureFolder(name),
    rename: async (item, name) => update(item, { name: checkedName(name) }),
    move: (item, parentId) => update(item, { parentId }),
    trash: ({ type, id }) =>
      shown(api.call(type === 'file' ? filesApi.trash : foldersApi.trash, { params: { id } })),
    restore: (id) => shown(api.call(trashApi.restore, { params: { id } })),
    deleteForGood: (id) => api.call(trashApi.remove, { params: { id } }),
    emptyTrash: () => api.call(trashApi.empty, {}),
  };
}
