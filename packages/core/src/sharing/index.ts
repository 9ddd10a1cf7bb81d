import {
  allPages,
  File,
  filesApi,
  Folder,
  foldersApi,
  hasCode,
  ReceivedShare,
  Share,
  sharesApi,
  type NewShare,
} from '@docvault/protocol';
import { z } from 'zod';

import { createResource, type Resource } from '../api/resource';
import type { Account } from '../session/account';

/** The members and links of an item that the user owns. */
export function openItemShares(account: Account, itemId: string): Resource<Share[]> {
  return createResource(account, {
    cacheKey: `shares/${itemId}`,
    schema: z.array(Share),
    topics: ['shares'],
    load: () =>
      allPages((cursor) => account.api.call(sharesApi.list, { query: { itemId, cursor } })),
  });
}

export const shareItem = ({ api }: Account, body: NewShare): Promise<Share> =>
  api.call(sharesApi.create, { body });

export const revokeShare = ({ api }: Account, id: string): Promise<void> =>
  api.call(sharesApi.revoke, { params: { id } });

/** What others share with the user, latest first. */
export function openReceivedShares(account: Account): Resource<ReceivedShare[]> {
  const { api } = account;
  return createResource(account, {
    cacheKey: 'receivedShares',
    schema: z.array(ReceivedShare),
    topics: ['shares', 'notes'],
    load: async () =>
      (await allPages((cursor) => api.call(sharesApi.withMe, { query: { cursor } }))).reverse(),
  });
}

/** Null once the folder is trashed or no longer shared, so that its cached names go too. */
const SharedFolder = z
  .object({ folder: Folder, folders: z.array(Folder), files: z.array(File) })
  .nullable();
export type SharedFolder = z.infer<typeof SharedFolder>;

/** A folder of someone else's. The change feed holds only the user's own, so it is read whole. */
export function openSharedFolder(account: Account, id: string): Resource<SharedFolder> {
  const { api } = account;
  return createResource(account, {
    cacheKey: `sharedFolders/${id}`,
    schema: SharedFolder,
    topics: ['shares', 'drive'],
    async load() {
      try {
        const [folder, folders, files] = await Promise.all([
          api.call(foldersApi.get, { params: { id } }),
          allPages((cursor) => api.call(foldersApi.list, { query: { parentId: id, cursor } })),
          allPages((cursor) => api.call(filesApi.list, { query: { folderId: id, cursor } })),
        ]);
        return { folder, folders, files };
      } catch (error) {
        if (hasCode(error, 'notFound')) return null;
        throw error;
      }
    },
  });
}
