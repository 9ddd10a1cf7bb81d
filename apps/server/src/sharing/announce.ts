import { ItemType } from '@docvault/protocol';

import type { Context } from '../context';
import { prepared } from '../database/prepared';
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

const selectMembers = prepared((db, { ownerId }: { ownerId: string }) =>
  db
    .selectFrom('shares')
    .select(['inviteeUserId', 'itemType'])
    .distinct()
    .where('ownerId', '=', ownerId)
    .where('revokedAt', 'is', null)
);

/** Tells everyone with whom an owner shares to read their lists again. Call it after the commit. */
export async function announceToMembers(
  { db, realtime }: Context,
  ownerId: string,
  types: ItemType[] = ItemType.options
): Promise<void> {
  const { rows } = await selectMembers(db, { ownerId });
  const concerned = rows.filter(({ itemType }) => types.includes(itemType));
  for (const userId of new Set(concerned.map(({ inviteeUserId }) => inviteeUserId)))
    if (userId) realtime.changed(userId, 'shares');
}
