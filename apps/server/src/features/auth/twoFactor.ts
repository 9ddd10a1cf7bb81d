import { ApiError, MINUTE, type Reply, type accountApi } from '@docvault/protocol';
import { randomBytes } from 'node:crypto';
import { Secret, TOTP } from 'otpauth';

import { announce } from '../../platform/announce';
import { toTimestamp } from '../../platform/basics/clock';
import { inTransaction, type Context } from '../../platform/context';
import { lockOwner } from '../../platform/database/lockOwner';
import type { Row } from '../../platform/database/schema';

const FIXED_SECRET = 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ';
const WRONG_CODES_BEFORE_LOCK = 5;
const LOCK_DURATION = 15 * MINUTE;
const RECOVERY_CODES = 10;

type RecoveryCodes = Reply<typeof accountApi.confirmTotp>;

const invalidTotp = (): ApiError =>
  new ApiError('invalidTotp', 'The two-factor code is wrong or was already used');
const locked = (until: number): ApiError =>
  new ApiError('locked', 'Too many wrong two-factor codes', toTimestamp(until));
const recoveryHashOf = ({ keys }: Context, userId: string, code: string): string =>
  keys.master.hash('recoveryCode', `${userId}:${code}`);

/** The 30-second step that `code` belongs to, allowing one step of clock drift. */
function stepOf({ clock }: Context, secret: string, code: string): number | undefined {
  if (!/^\d{6}$/.test(code)) return undefined;
  const totp = new TOTP({ secret });
  const timestamp = clock.now();
  const drift = totp.validate({ token: code, timestamp, window: 1 });
  return drift === null ? undefined : totp.counter({ timestamp }) + drift;
}

async function spendCode(
  context: Context,
  user: Row<'users'>,
  sealedSecret: Buffer,
  code: string
): Promise<boolean> {
  const { db, keys } = context;
  const secret = (await keys.of(db, user.id)).openText('users.totpSecret', user.id, sealedSecret);
  const step = stepOf(context, secret, code);
  if (step !== undefined && step > user.totpLastStep) {
    await db.updateTable('users').set({ totpLastStep: step }).where('id', '=', user.id).execute();
    return true;
  }
  const { numDeletedRows } = await db
    .deleteFrom('recoveryCodes')
    .where('id', '=', recoveryHashOf(context, user.id, code))
    .executeTakeFirst();
  return numDeletedRows > 0n;
}

/** Passes when two-factor is off. Call it outside a transaction, or a wrong code is not counted. */
export async function requireSecondFactor(
  context: Context,
  userId: string,
  code: string | undefined
): Promise<void> {
  const refusal = await inTransaction(context, async (transaction) => {
    const user = await lockOwner(transaction.db, userId);
    const now = context.clock.now();
    if (!user.totpSecret) return undefined;
    if (user.lockedUntil > now) return locked(user.lockedUntil);
    if (!code) return new ApiError('totpRequired', 'A two-factor code is needed');

    const failures = (await spendCode(transaction, user, user.totpSecret, code))
      ? 0
      : user.totpFailures + 1;
    const lockedUntil = failures >= WRONG_CODES_BEFORE_LOCK ? now + LOCK_DURATION : 0;
    await transaction.db
      .updateTable('users')
      .set({ totpFailures: lockedUntil ? 0 : failures, lockedUntil })
      .where('id', '=', userId)
      .execute();
    if (lockedUntil) return locked(lockedUntil);
    return failures > 0 ? invalidTotp() : undefined;
  });
  if (refusal) throw refusal;
}

export async function startTwoFactor(
  { db, keys, settings }: Context,
  userId: string
): Promise<Reply<typeof accountApi.startTotp>> {
  const secret = settings.loopbackTrial ? FIXED_SECRET : new Secret({ size: 20 }).base32;
  const totpPendingSecret = (await keys.of(db, userId)).seal(
    'users.totpPendingSecret',
    userId,
    secret
  );
  const user = await db
    .updateTable('users')
    .set({ totpPendingSecret })
    .where('id', '=', userId)
    .where('totpSecret', 'is', null)
    .returning('email')
    .executeTakeFirst();
  if (!user) throw new ApiError('conflict', 'Two-factor is already on');
  return {
    secret,
    otpauthUrl: new TOTP({ issuer: 'Document Vault', label: user.email, secret }).toString(),
  };
}

/** They replace any earlier ones. */
async function drawRecoveryCodes(transaction: Context, ownerId: string): Promise<RecoveryCodes> {
  const { db } = transaction;
  const codes = Array.from({ length: RECOVERY_CODES }, () => randomBytes(8).toString('hex'));
  await db.deleteFrom('recoveryCodes').where('ownerId', '=', ownerId).execute();
  await db
    .insertInto('recoveryCodes')
    .values(codes.map((code) => ({ id: recoveryHashOf(transaction, ownerId, code), ownerId })))
    .execute();
  return { recoveryCodes: codes.map((code) => code.replace(/(.{4})(?!$)/g, '$1-')) };
}

export async function confirmTwoFactor(
  context: Context,
  userId: string,
  code: string
): Promise<RecoveryCodes> {
  return inTransaction(context, async (transaction) => {
    const { db, keys } = transaction;
    const { totpPendingSecret } = await lockOwner(db, userId);
    if (!totpPendingSecret) throw new ApiError('conflict', 'No two-factor setup is under way');
    const key = await keys.of(db, userId);
    const secret = key.openText('users.totpPendingSecret', userId, totpPendingSecret);
    const totpLastStep = stepOf(context, secret, code);
    if (totpLastStep === undefined) throw invalidTotp();
    await db
      .updateTable('users')
      .set({
        totpSecret: key.seal('users.totpSecret', userId, secret),
        totpPendingSecret: null,
        totpLastStep,
      })
      .where('id', '=', userId)
      .execute();
    announce(transaction, userId, 'account');
    return drawRecoveryCodes(transaction, userId);
  });
}

export async function renewRecoveryCodes(
  context: Context,
  userId: string,
  code: string
): Promise<RecoveryCodes> {
  await requireSecondFactor(context, userId, code);
  return inTransaction(context, async (transaction) => {
    const { totpSecret } = await lockOwner(transaction.db, userId);
    if (!totpSecret) throw new ApiError('conflict', 'Two-factor is off');
    return drawRecoveryCodes(transaction, userId);
  });
}

export async function stopTwoFactor(context: Context, userId: string, code: string): Promise<void> {
  await requireSecondFactor(context, userId, code);
  await inTransaction(context, async ({ db }) => {
    await db.updateTable('users').set({ totpSecret: null }).where('id', '=', userId).execute();
    await db.deleteFrom('recoveryCodes').where('ownerId', '=', userId).execute();
  });
  announce(context, userId, 'account');
}
