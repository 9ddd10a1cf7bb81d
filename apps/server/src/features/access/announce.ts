import { ItemType, type SharedType } from '@docvault/protocol';

import { announce } from '../../platform/announce';
import { afterCommit, type Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import type { Row } from '../../platform/database/schema';
import { userRoom } from '../../platform/sockets/realtime';

type OfItem = Pick<Row<'shares'>, 'fileId' | 'folderId' | 'noteId'>;
type Membership = OfItem & Pick<Row<'shares'>, 'itemType' | 'inviteeUserId'>;

export const itemIdOf = ({ fileId, folderId, noteId }: OfItem): string =>
  (fileId ?? folderId ?? noteId)!;

/** Tells a member that their right has ended or changed. */
export function announceRevoked(context: Context, share: Membership): void {
  const { inviteeUserId, itemType } = share;
  if (!inviteeUserId || itemType === 'selection') return;
  afterCommit(context, ({ io }) =>
    io.to(userRoom(inviteeUserId)).emit('share:revoked', { itemType, itemId: itemIdOf(share) })
  );
  announce(context, inviteeUserId, 'shares');
}

const selectMembers = prepared((db, { ownerId }: { ownerId: string }) =>
  db
    .selectFrom('shares')
    .select(['inviteeUserId', 'itemType'])
    .distinct()
    .where('ownerId', '=', ownerId)
    .where('revokedAt', 'is', null)
);

/** Tells everyone with whom an owner shares to read their lists again. */
export async function announceToMembers(
  context: Context,
  ownerId: string,
  types: SharedType[] = ItemType.options
): Promise<void> {
  const { rows } = await selectMembers(context.db, { ownerId });
  const concerned = rows.filter(({ itemType }) => types.includes(itemType));
  for (const userId of new Set(concerned.map(({ inviteeUserId }) => inviteeUserId)))
    if (userId) announce(context, userId, 'shares');
}
