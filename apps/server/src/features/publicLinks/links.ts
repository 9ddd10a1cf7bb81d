import { ApiError } from '@docvault/protocol';

import { notFound } from '../../platform/basics/refusals';
import type { Context } from '../../platform/context';
import { lineageOf, locate } from '../access/access';
import { itemIdOf } from '../access/announce';
import { linkHashOf, wasIssued } from '../sharing/linkTokens';
import { readItem, type SharedItem } from '../sharing/sharedItems';

/** `isRoot` is false for an item inside the shared folder. */
export type LinkedItem = SharedItem & { isRoot: boolean };

/** What a public link shows: its own item, or the one with `id` inside its folder. */
export async function openLink(context: Context, token: string, id?: string): Promise<LinkedItem> {
  const { db } = context;
  if (!wasIssued(context, token)) throw notFound();
  const share = await db
    .selectFrom('shares')
    .selectAll()
    .where('linkHash', '=', linkHashOf(context, token))
    .where('revokedAt', 'is', null)
    .executeTakeFirst();
  const root = share && { type: share.itemType, id: itemIdOf(share) };
  if (!root || !(await locate(db, root)))
    throw new ApiError('gone', 'This link is no longer available');
  if (id === undefined || id === root.id)
    return { ...(await readItem(context, share.ownerId, root)), isRoot: true };

  for (const type of ['file', 'folder'] as const) {
    const place = await locate(db, { type, id });
    const lineage = place ? await lineageOf(db, place.folderId) : [];
    if (lineage.some((folderId) => folderId === share.folderId))
      return { ...(await readItem(context, share.ownerId, { type, id })), isRoot: false };
  }
  throw notFound();
}
