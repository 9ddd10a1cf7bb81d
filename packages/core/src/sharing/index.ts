import {
  allPages,
  Folder,
  foldersApi,
  hasCode,
  ReceivedShare,
  Share,
  sharesApi,
  type NewShare,
} from '@docvault/protocol';
import { z } from 'zod';

import { createIntents } from '../api/intents';
import { createResource, type Resource } from '../api/resource';
import { FolderContents, readFolder } from '../drive';
import type { Account } from '../session/account';

export * from './own';

/** The members and links of an item that the user owns, and of the folders above it. */
export function openItemShares(account: Account, itemId: string): Resource<Share[]> {
  return createResource(account, {
    cacheKey: `shares/${itemId}`,
    schema: z.array(Share),
    topics: ['shares'],
    load: () =>
      allPages((cursor) => account.api.call(sharesApi.list, { query: { itemId, cursor } })),
  });
}

export const shareItem = (account: Account, share: NewShare): Promise<Share> =>
  account.feature(createIntents)(['share', share], (id) =>
    account.api.call(sharesApi.create, { body: { ...share, id } })
  );

export const expireLink = (
  { api }: Account,
  id: string,
  expiresAt: string | null
): Promise<Share> => api.call(sharesApi.update, { params: { id }, body: { expiresAt } });

/** By its owner, or by its member, who thereby leaves. */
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
const SharedFolder = FolderContents.extend({ folder: Folder }).nullable();
export type SharedFolder = z.infer<typeof SharedFolder>;

export function openSharedFolder(account: Account, id: string): Resource<SharedFolder> {
  const { api } = account;
  return createResource(account, {
    cacheKey: `sharedFolders/${id}`,
    schema: SharedFolder,
    topics: ['shares', 'drive'],
    async load() {
      try {
        const [folder, contents] = await Promise.all([
          api.call(foldersApi.get, { params: { id } }),
          readFolder(api, id),
        ]);
        return { folder, ...contents };
      } catch (error) {
        if (hasCode(error, 'notFound')) return null;
        throw error;
      }
    },
  });
}
