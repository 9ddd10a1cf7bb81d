import { ApiError, type accountApi, type Parsed } from '@docvault/protocol';

import { afterCommit, inTransaction, type Context } from '../../platform/context';
import { wipeErased } from '../../platform/wipeErased';
import { announceToMembers } from '../access/announce';
import { emailHashOf } from '../auth/emailCodes';
import { sessionIdsOf, sessionsEnded } from '../auth/sessions';
import { BLOCKED_FOR, requireFreshProof } from '../auth/signIn';
import { getUser } from '../users/users';

/** Blocks the account and destroys its key at once. `purgeDeletedAccounts` removes the rest. */
export async function requestDeletion(
  context: Context,
  userId: string,
  proof: Parsed<typeof accountApi.remove>['body']
): Promise<void> {
  const { email } = await getUser(context, userId);
  if (proof.email !== email)
    throw new ApiError('invalidRequest', 'email: not the address of this account');
  await requireFreshProof(context, userId, proof);

  const now = context.clock.now();
  const until = now + BLOCKED_FOR;
  await inTransaction(context, async ({ db }) => {
    await db
      .updateTable('users')
      .set({ deletionRequestedAt: now, wrappedKey: null })
      .where('id', '=', userId)
      .execute();
    await db
      .insertInto('blockedAddresses')
      .values({ emailHash: emailHashOf(context, email), userId, until })
      .onConflict((conflict) => conflict.column('emailHash').doUpdateSet({ userId, until }))
      .execute();
  });
  context.keys.forget(userId);
  context.runs.abort(({ ownerId }) => ownerId === userId);
  const sessionIds = await sessionIdsOf(context, userId);
  afterCommit(context, (realtime) => realtime.endSessions(sessionIds));
  await sessionsEnded(context, { sessionIds });
  await announceToMembers(context, userId);
  await wipeErased(context);
}

/** Every step can be repeated, so it takes no claim that a killed server would leave behind. */
export async function purgeDeletedAccounts(context: Context): Promise<void> {
  const { db, chunks, keys, trustedTime } = context;
  const deleted = await db
    .selectFrom('users')
    .select('id')
    .where('deletionRequestedAt', 'is not', null)
    .execute();
  for (const { id } of deleted) {
    // The row goes last, so that a purge cut short is found again. Every table cascades from it.
    await chunks.removeOwner(id);
    await db.deleteFrom('users').where('id', '=', id).execute();
    keys.forget(id);
  }
  await db.deleteFrom('blockedAddresses').where('until', '<=', trustedTime.now()).execute();
}
