import { DAY, type Tokens, type User } from '@docvault/protocol';
import { randomUUID } from 'node:crypto';

import { checkEmailCode, emailHashOf, spendEmailCode } from './emailCodes';
import { accountDeleted, startSession } from './sessions';
import { requireSecondFactor } from './twoFactor';
import { inTransaction, type Context } from '../../platform/context';
import { defineHook } from '../../platform/hooks';
import { getUser } from '../users/users';

export const signedIn = defineHook<{ userId: string; email: string }>();

/** How long the address of a deleted account cannot sign in. */
export const BLOCKED_FOR = 30 * DAY;

interface Proof {
  code: string;
  totp?: string;
}

/**
 * The id that this address had before a restore lost its account. Devices store their copies, and
 * seal the vault, under that id. A claim expires before a block does, so it undoes no deletion.
 */
async function claimedId(context: Context, email: string, claim = ''): Promise<string | undefined> {
  const [emailHash, userId] = (await context.tokens.read('claim', claim))?.itemId?.split(':') ?? [];
  return emailHash === emailHashOf(context, email) ? userId : undefined;
}

async function createUser(
  { db, keys, clock, settings }: Context,
  email: string,
  id: string = randomUUID()
): Promise<string> {
  keys.forget(id);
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
  { email, code, totp, claim }: Proof & { email: string; claim?: string }
): Promise<Required<Tokens> & { user: User; claim: string }> {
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
  const formerId = await claimedId(context, email, claim);

  const started = await inTransaction(context, async (transaction) => {
    await spendEmailCode(transaction, email, code);
    const userId = known?.id ?? (await createUser(transaction, email, formerId));
    await signedIn(transaction, { userId, email });
    return {
      ...(await startSession(transaction, userId)),
      user: await getUser(transaction, userId),
    };
  });
  const grant = { sessionId: '', itemId: `${emailHashOf(context, email)}:${started.user.id}` };
  return { ...started, claim: await context.tokens.sign('claim', grant, BLOCKED_FOR) };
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
