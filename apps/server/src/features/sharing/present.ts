import type { Share } from '@docvault/protocol';

import { toTimestamp } from '../../platform/basics/clock';
import type { Context } from '../../platform/context';
import type { Row } from '../../platform/database/schema';
import { itemIdOf } from '../access/announce';

export async function selectionOf(
  { db, keys }: Context,
  { id, ownerId, selectionName }: Row<'shares'>
): Promise<Share['selection']> {
  if (!selectionName) return null;
  const items = db.selectFrom('selectedItems').select('itemId').where('shareId', '=', id);
  return {
    name: (await keys.of(db, ownerId)).openText('shares.selectionName', id, selectionName),
    itemIds: (await items.execute()).map(({ itemId }) => itemId),
  };
}

/** `origin` starts the address of a link. */
export async function presentShare(
  context: Context,
  origin: string,
  row: Row<'shares'>
): Promise<Share> {
  const key = await context.keys.of(context.db, row.ownerId);
  const linkToken = row.linkToken && key.openText('shares.linkToken', row.id, row.linkToken);
  const selection = await selectionOf(context, row);
  return {
    id: row.id,
    itemType: row.itemType,
    itemId: selection ? row.id : itemIdOf(row),
    selection,
    inviteeEmail: row.inviteeEmail,
    inviteeUserId: row.inviteeUserId,
    linkToken,
    url: linkToken && `${origin}/s/${linkToken}`,
    role: row.role,
    createdAt: toTimestamp(row.createdAt),
    expiresAt: toTimestamp(row.expiresAt),
    revokedAt: toTimestamp(row.revokedAt),
    inheritedFrom: null,
  };
}
