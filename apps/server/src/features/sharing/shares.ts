import { ApiError, type NewShare, type Share } from '@docvault/protocol';
import { randomUUID } from 'node:crypto';

import { expiryOf, isInForce } from './expiry';
import { mailInvitation } from './invitations';
import { newLinkColumns } from './linkTokens';
import { presentShare } from './present';
import { readItem } from './sharedItems';
import { announce } from '../../platform/announce';
import { notFound } from '../../platform/basics/refusals';
import { inTransaction, type Context } from '../../platform/context';
import { lockOwner } from '../../platform/database/lockOwner';
import type { Row } from '../../platform/database/schema';
import { requireAccess } from '../access/access';
import { announceRevoked } from '../access/announce';
import { discardForbiddenUploads } from '../uploads/reservations';

const SHARES_PER_ITEM = 200;

interface Granted {
  row: Row<'shares'>;
  outcome: 'created' | 'invitedAgain' | 'repeated';
}

async function insertShare(
  context: Context,
  ownerId: string,
  { id = randomUUID(), itemType, itemId, role, inviteeEmail, expiresAt }: NewShare
): Promise<Row<'shares'>> {
  const { db, keys, clock } = context;
  const key = await keys.of(db, ownerId);
  const row = await db
    .insertInto('shares')
    .values({
      id,
      ownerId,
      itemType,
      [`${itemType}Id`]: itemId,
      role,
      inviteeEmail,
      inviteeUserId:
        inviteeEmail && db.selectFrom('users').select('id').where('email', '=', inviteeEmail),
      ...(!inviteeEmail && newLinkColumns(context, key, id)),
      expiresAt: expiryOf(context, expiresAt),
      createdAt: clock.now(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!row) throw new ApiError('conflict', 'This id is in use');
  return row;
}

/** After a member has lost a right, in the same transaction. */
async function withdraw(context: Context, share: Row<'shares'>): Promise<void> {
  if (share.inviteeUserId)
    await discardForbiddenUploads(context, share.ownerId, share.inviteeUserId);
  announceRevoked(context, share);
}

async function grant(context: Context, ownerId: string, wanted: NewShare): Promise<Granted> {
  const { db } = context;
  const { itemType, itemId, inviteeEmail, role } = wanted;
  const shares = await db
    .selectFrom('shares')
    .selectAll()
    .where(`${itemType}Id`, '=', itemId)
    .where((share) => share.or([isInForce(context), share('id', '=', wanted.id ?? '')]))
    .execute();
  const repeated = shares.find(({ id }) => id === wanted.id);
  if (repeated) return { row: repeated, outcome: 'repeated' };

  const member = shares.find((share) => inviteeEmail && share.inviteeEmail === inviteeEmail);
  if (member?.role === role) return { row: member, outcome: 'invitedAgain' };
  if (member) {
    await db.updateTable('shares').set({ role }).where('id', '=', member.id).execute();
    if (role === 'viewer') await withdraw(context, member);
    return { row: { ...member, role }, outcome: 'invitedAgain' };
  }
  if (shares.length >= SHARES_PER_ITEM)
    throw new ApiError('tooLarge', `An item has at most ${SHARES_PER_ITEM} members and links`);
  return { row: await insertShare(context, ownerId, wanted), outcome: 'created' };
}

export async function createShare(
  context: Context,
  userId: string,
  origin: string,
  wanted: NewShare
): Promise<Share> {
  const { db } = context;
  const item = { type: wanted.itemType, id: wanted.itemId };
  const { row, outcome, from } = await inTransaction(context, async (transaction) => {
    const { email } = await lockOwner(transaction.db, userId);
    await requireAccess(transaction, userId, item, 'own');
    if (wanted.inviteeEmail === email)
      throw new ApiError('invalidRequest', 'inviteeEmail: the owner needs no invitation');
    return { ...(await grant(transaction, userId, wanted)), from: email };
  });

  if (outcome !== 'repeated' && row.inviteeEmail && !row.inviteeUserId) {
    try {
      const { name } = await readItem(context, userId, item);
      await mailInvitation(context, {
        ownerId: userId,
        to: row.inviteeEmail,
        from,
        itemType: item.type,
        name,
        origin,
      });
    } catch (error) {
      // Nobody is listed who was never told.
      if (outcome === 'created') await db.deleteFrom('shares').where('id', '=', row.id).execute();
      throw error;
    }
  }
  if (row.inviteeUserId) announce(context, row.inviteeUserId, 'shares');
  announce(context, userId, 'shares');
  return presentShare(context, origin, row);
}

/** One that has expired stays so, as a revoked one does. */
export async function changeExpiry(
  context: Context,
  userId: string,
  origin: string,
  { id, expiresAt }: Pick<Share, 'id' | 'expiresAt'>
): Promise<Share> {
  const row = await context.db
    .updateTable('shares')
    .set({ expiresAt: expiryOf(context, expiresAt) })
    .where('id', '=', id)
    .where('ownerId', '=', userId)
    .where('linkHash', 'is not', null)
    .where(isInForce(context))
    .returningAll()
    .executeTakeFirstOrThrow(notFound);
  announce(context, userId, 'shares');
  return presentShare(context, origin, row);
}

/** The owner revokes a share, or its member leaves it. */
export async function revokeShare(context: Context, userId: string, id: string): Promise<void> {
  const share = await context.db
    .selectFrom('shares')
    .selectAll()
    .where('id', '=', id)
    .where((row) => row.or({ ownerId: userId, inviteeUserId: userId }))
    .executeTakeFirstOrThrow(notFound);
  await inTransaction(context, async (transaction) => {
    const { db, clock } = transaction;
    // Edits take the same lock, so none is accepted or passed on after this commit.
    await lockOwner(db, share.ownerId);
    const { numUpdatedRows } = await db
      .updateTable('shares')
      .set({ revokedAt: clock.now(), linkToken: null })
      .where('id', '=', id)
      .where('revokedAt', 'is', null)
      .executeTakeFirstOrThrow();
    if (!numUpdatedRows) return;
    await withdraw(transaction, share);
    announce(transaction, share.ownerId, 'shares');
  });
}
