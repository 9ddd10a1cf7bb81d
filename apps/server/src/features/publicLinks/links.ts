import { ApiError } from '@docvault/protocol';

import { notFound } from '../../platform/basics/refusals';
import type { Context } from '../../platform/context';
import type { Row } from '../../platform/database/schema';
import { lineageOf, locate } from '../access/access';
import { itemIdOf } from '../access/announce';
import { findSelected, type Selected } from '../drive/selected';
import { isInForce } from '../sharing/expiry';
import { linkHashOf, wasIssued } from '../sharing/linkTokens';
import { selectionOf } from '../sharing/present';
import { readItem, selectedIn, type SharedItem } from '../sharing/sharedItems';

type Shown = SharedItem | { type: 'selection'; name: string };

export type LinkedItem = Shown & {
  share: Row<'shares'>;
  /** The id of the page that lists it. What the link itself opens has none. */
  parentId?: string;
};

/** Undefined once nothing is left of it outside the trash. */
async function readRoot(context: Context, share: Row<'shares'>): Promise<Shown | undefined> {
  const { db, keys } = context;
  const { id, ownerId, itemType: type, selectionName } = share;
  if (type !== 'selection') {
    const item = { type, id: itemIdOf(share) };
    return (await locate(db, item)) && readItem(context, ownerId, item);
  }
  const name = (await keys.of(db, ownerId)).openText('shares.selectionName', id, selectionName!);
  for (const table of ['files', 'folders'] as const) {
    const left = db.selectFrom(table).select('id').where(selectedIn(id)).limit(1);
    if (await left.executeTakeFirst()) return { type, name };
  }
  return undefined;
}

/** Those of `ids` that the link was made for. */
async function namedBy({ db }: Context, share: Row<'shares'>, ids: string[]): Promise<string[]> {
  if (share.itemType !== 'selection') return ids.filter((id) => id === share.folderId);
  const rows = await db
    .selectFrom('selectedItems')
    .select('itemId')
    .where('shareId', '=', share.id)
    .where('itemId', 'in', ids)
    .execute();
  return rows.map(({ itemId }) => itemId);
}

/** What a public link shows: its own item or selection, or the one with `id` inside that. */
export async function openLink(context: Context, token: string, id?: string): Promise<LinkedItem> {
  const { db } = context;
  if (!wasIssued(context, token)) throw notFound();
  const share = await db
    .selectFrom('shares')
    .innerJoin('users', 'users.id', 'shares.ownerId')
    .selectAll('shares')
    .where('linkHash', '=', linkHashOf(context, token))
    .where('deletionRequestedAt', 'is', null)
    .where(isInForce(context))
    .executeTakeFirst();
  const root = share && (await readRoot(context, share));
  if (!root) throw new ApiError('gone', 'This link is no longer available');
  if (id === undefined || id === share.id || id === itemIdOf(share)) return { ...root, share };

  for (const type of ['file', 'folder'] as const) {
    const place = await locate(db, { type, id });
    if (!place) continue;
    const named = await namedBy(context, share, [id, ...(await lineageOf(db, place.folderId))]);
    if (named.length === 0) break;
    const item = await readItem(context, share.ownerId, { type, id });
    const folderId = item.type === 'folder' ? item.folder.parentId : place.folderId;
    return { ...item, share, parentId: named.includes(id) ? share.id : folderId! };
  }
  throw notFound();
}

/** What goes in the ZIP of a link's page. */
export async function selectedBy(context: Context, item: LinkedItem): Promise<Selected> {
  if (item.type === 'folder')
    return findSelected(context, { fileIds: [], folderIds: [item.folder.id] });
  if (item.type !== 'selection')
    throw new ApiError('notFound', 'Only a folder or a selection has a ZIP');
  const { itemIds } = (await selectionOf(context, item.share))!;
  return findSelected(context, { fileIds: itemIds, folderIds: itemIds });
}
