import { allPages, Share, sharesApi, type SharedType } from '@docvault/protocol';
import { z } from 'zod';

import { createResource, type Resource } from '../api/resource';
import type { DriveTree } from '../drive';
import type { Account } from '../session/account';

/** Every invitation and link of the user's that is in force, oldest first. */
export function openOwnShares(account: Account): Resource<Share[]> {
  return createResource(account, {
    cacheKey: 'ownShares',
    schema: z.array(Share),
    topics: ['shares'],
    load: () => allPages((cursor) => account.api.call(sharesApi.list, { query: { cursor } })),
  });
}

const idsByList = new WeakMap<Share[], Set<string>>();

/** What is shared by itself or in a selection. Each row of a list asks, so it is worked out once. */
export function sharedIds(shares: Share[]): Set<string> {
  const ids =
    idsByList.get(shares) ??
    new Set(shares.flatMap(({ itemId, selection }) => selection?.itemIds ?? itemId));
  idsByList.set(shares, ids);
  return ids;
}

export interface SharedItem {
  type: SharedType;
  id: string;
  /** A selection's. */
  name: string | undefined;
  shares: Share[];
}

/** The last shared first, without what is in the trash, which nobody can open. */
export function byItem(shares: Share[], tree: DriveTree): SharedItem[] {
  const items = new Map<string, SharedItem>();
  for (const share of [...shares].reverse()) {
    const { itemType: type, itemId: id, selection } = share;
    if ((type === 'file' || type === 'folder') && !tree.get(id)) continue;
    const item = items.get(id) ?? { type, id, name: selection?.name, shares: [] };
    items.set(id, item);
    item.shares.push(share);
  }
  return [...items.values()];
}
