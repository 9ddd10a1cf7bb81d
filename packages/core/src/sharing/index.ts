import {
  File,
  filesApi,
  Folder,
  foldersApi,
  hasCode,
  ReceivedShare,
  Share,
  sharesApi,
  type ItemType,
  type ShareRole,
} from '@docvault/protocol';
import { z } from 'zod';

import { allPages } from '../api/api';
import { createResource, type Resource } from '../api/resource';
import type { Account } from '../session/account';

export interface ItemShares extends Resource<Share[]> {
  /** Also changes the role of an address that is already a member. */
  invite(inviteeEmail: string, role: ShareRole): Promise<Share>;
  createLink(): Promise<Share>;
  revoke(shareId: string): Promise<void>;
}

/** The members and links of an item that the user owns. */
export function createItemShares(account: Account, itemType: ItemType, itemId: string): ItemShares {
  const { api } = account;
  const shares = createResource(account, {
    cacheKey: `shares/${itemId}`,
    schema: z.array(Share),
    topics: ['shares'],
    load: () => allPages((cursor) => api.call(sharesApi.list, { query: { itemId, cursor } })),
  });
  const create = (role: ShareRole, inviteeEmail?: string): Promise<Share> =>
    api
      .call(sharesApi.create, { body: { itemType, itemId, role, inviteeEmail } })
      .finally(shares.refresh);
  return {
    ...shares,
    invite: (inviteeEmail, role) => create(role, inviteeEmail),
    createLink: () => create('viewer'),
    revoke: (id) => api.call(sharesApi.revoke, { params: { id } }).finally(shares.refresh),
  };
}

export function createReceivedShares(account: Account): Resource<ReceivedShare[]> {
  return createResource(account, {
    cacheKey: 'receivedShares',
    schema: z.array(ReceivedShare),
    topics: ['shares', 'notes'],
    load: () => allPages((cursor) => account.api.call(sharesApi.withMe, { query: { cursor } })),
  });
}

/** Null once the folder is trashed or no longer shared, so that its cached names go too. */
const SharedFolder = z
  .object({ folder: Folder, folders: z.array(Folder), files: z.array(File) })
  .nullable();
export type SharedFolder = z.infer<typeof SharedFolder>;

/** A folder of someone else's. The change feed holds only the user's own, so it is read whole. */
export function createSharedFolder(account: Account, id: string): Resource<SharedFolder> {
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
