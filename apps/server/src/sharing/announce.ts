import { ItemType } from '@docvault/protocol';

import type { Context } from '../context';
import type { Row } from '../database/schema';
import { userRoom } from '../realtime';

type OfItem = Pick<Row<'shares'>, 'fileId' | 'folderId' | 'noteId'>;
type Membership = OfItem & Pick<Row<'shares'>, 'itemType' | 'inviteeUserId'>;

export const itemIdOf = ({ fileId, folderId, noteId }: OfItem): string =>
  (fileId ?? folderId ?? noteId)!;

/** Tells a member that their right has ended or changed. Call it after the commit. */
export function announceRevoked({ realtime }: Context, share: Membership): void {
  const { inviteeUserId, itemType } = share;
  if (!inviteeUserId) return;
  realtime.io
    .to(userRoom(inviteeUserId))
    .emit('share:revoked', { itemType, itemId: itemIdOf(share) });
  realtime.changed(inviteeUserId, 'shares');
}

/** Tells everyone with whom an owner shares to read their lists again. Call it after the commit. */
export async function announceToMembers(
  { db, realtime }: Context,
  ownerId: string,
  types: ItemType[] = ItemType.options
): Promise<void> {
  const members = await db
    .selectFrom('shares')
    .select('inviteeUserId')
    .distinct()
    .where('ownerId', '=', ownerId)
    .where('itemType', 'in', types)
    .where('revokedAt', 'is', null)
    .execute();
  for (const { inviteeUserId } of members)
    if (inviteeUserId) realtime.changed(inviteeUserId, 'shares');
}
