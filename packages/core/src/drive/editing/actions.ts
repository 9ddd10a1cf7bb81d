import {
  Failure,
  filesApi,
  foldersApi,
  isBlankName,
  ItemName,
  trashApi,
  versionsApi,
} from '@docvault/protocol';

import { createIntents } from '../../api/intents';
import type { Account } from '../../session/account';
import { entryOf, type DriveEntry } from '../listing/entry';
import type { Listing } from '../listing/listing';

type Item = Pick<DriveEntry, 'type' | 'id'>;

/** Each needs the server, and resolves once the listing shows its result. */
export interface DriveActions {
  createFolder(name: string, parentId: string | null): Promise<string>;
  rename(item: Item, name: string): Promise<void>;
  move(item: Item, parentId: string | null): Promise<void>;
  /** Gives the copy: beside the file, or at the top of the drive if the user may not add there. */
  copy(fileId: string): Promise<DriveEntry>;
  trash(item: Item): Promise<void>;
  /** Gives the item, which may have come back elsewhere or under another name. */
  restore(id: string): Promise<DriveEntry>;
  deleteForGood(id: string): Promise<void>;
  emptyTrash(): Promise<void>;
  restoreVersion(fileId: string, versionId: string): Promise<void>;
  /** With no `versionId`, all of them. */
  deleteVersions(fileId: string, versionId?: string): Promise<void>;
}

function checkedName(typed: string): string {
  const name = ItemName.safeParse(typed.trim()).data;
  if (name === undefined) throw new Failure(isBlankName(typed) ? 'nameNeeded' : 'badName');
  return name;
}

export function createActions(account: Account, listing: Listing): DriveActions {
  const { api } = account;
  const intend = account.feature(createIntents);

  async function shown<Result>(change: Promise<Result>): Promise<Result> {
    const result = await change;
    // The change is made; a listing that lags says so itself.
    await listing.refresh().catch(() => undefined);
    return result;
  }

  async function update(
    { type, id }: Item,
    { name, parentId }: { name?: string; parentId?: string | null }
  ): Promise<void> {
    const params = { id };
    await shown<unknown>(
      type === 'file'
        ? api.call(filesApi.update, { params, body: { name, folderId: parentId } })
        : api.call(foldersApi.update, { params, body: { name, parentId } })
    );
  }

  return {
    async createFolder(typed, parentId) {
      const name = checkedName(typed);
      const made = intend(['folder', parentId, name], (id) =>
        api.call(foldersApi.create, { body: { id, name, parentId } })
      );
      return (await shown(made)).id;
    },
    rename: async (item, name) => update(item, { name: checkedName(name) }),
    move: (item, parentId) => update(item, { parentId }),
    async copy(fileId) {
      const made = intend(['copy', fileId], (id) =>
        api.call(filesApi.copy, { params: { id: fileId }, body: { id } })
      );
      return entryOf({ ...(await shown(made)), type: 'file' });
    },
    trash: ({ type, id }) =>
      shown(api.call(type === 'file' ? filesApi.trash : foldersApi.trash, { params: { id } })),
    restore: (id) => shown(api.call(trashApi.restore, { params: { id } })).then(entryOf),
    deleteForGood: (id) => api.call(trashApi.remove, { params: { id } }),
    emptyTrash: () => api.call(trashApi.empty, {}),
    async restoreVersion(id, versionId) {
      await shown(api.call(versionsApi.restore, { params: { id, versionId } }));
    },
    deleteVersions: (id, versionId) =>
      versionId
        ? api.call(versionsApi.remove, { params: { id, versionId } })
        : api.call(versionsApi.clear, { params: { id } }),
  };
}
