import type { Tokens, User } from '@docvault/protocol';
import { randomUUID } from 'node:crypto';

import { checkEmailCode, emailHashOf, spendEmailCode } from './emailCodes';
import { accountDeleted, startSession } from './sessions';
import { requireSecondFactor } from './twoFactor';
import { inTransaction, type Context } from '../../platform/context';
import { defineHook } from '../../platform/hooks';
import { getUser } from '../users/users';

export const signedIn = defineHook<{ userId: string; email: string }>();

interface Proof {
  code: string;
  totp?: string;
}

async function createUser({ db, keys, clock, settings }: Context, email: string): Promise<string> {
  const id = randomUUID();
  await db
    .insertInto('users')
    .values({
      id,
      email,
      wrappedKey: keys.drawWrappedKey(id),
      quotaBytes: settings.quotaBytes,
      createdAt: clock.now(),
    })
    .execute();
  return id;
}

export async function signIn(
  context: Context,
  { email, code, totp }: Proof & { email: string }
): Promise<Required<Tokens> & { user: User }> {
  const { db, trustedTime } = context;
  await checkEmailCode(context, email, code);
  const known = await db
    .selectFrom('users')
    .select(['id', 'deletionRequestedAt'])
    .where('email', '=', email)
    .executeTakeFirst();
  const blocked = await db
    .selectFrom('blockedAddresses')
    .select('until')
    .where('emailHash', '=', emailHashOf(context, email))
    .where('until', '>', trustedTime.now())
    .executeTakeFirst();
  if (blocked || known?.deletionRequestedAt) throw accountDeleted();
  if (known) await requireSecondFactor(context, known.id, totp);

  return inTransaction(context, async (transaction) => {
    await spendEmailCode(transaction, email, code);
    const userId = known?.id ?? (await createUser(transaction, email));
    await signedIn(transaction, { userId, email });
    return {
      ...(await startSession(transaction, userId)),
      user: await getUser(transaction, userId),
    };
  });
}

/** Asks a signed-in user for all that signing in takes, before something that cannot be undone. */
export async function requireFreshProof(
  context: Context,
  userId: string,
  { code, totp }: Proof
): Promise<void> {
  const { email } = await getUser(context, userId);
  await checkEmailCode(context, email, code);
  await requireSecondFactor(context, userId, totp);
  await spendEmailCode(context, email, code);
}
