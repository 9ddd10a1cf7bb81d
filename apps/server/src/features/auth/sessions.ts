import { ApiError, DAY, MINUTE, type Tokens } from '@docvault/protocol';
import { randomBytes, randomUUID, timingSafeEqual } from 'node:crypto';

import type { Caller } from '../../platform/basics/caller';
import { afterCommit, type Context } from '../../platform/context';
import { lockOwner } from '../../platform/database/lockOwner';
import { prepared } from '../../platform/database/prepared';
import { defineHook } from '../../platform/hooks';
import type { Grant } from '../../platform/keys/signedTokens';
import type { CallerSocket } from '../../platform/sockets/realtime';

const ACCESS_TOKEN_LIFETIME = 15 * MINUTE;
export const IDLE_SESSION_LIFETIME = 400 * DAY;

export const sessionsEnded = defineHook<{ sessionIds: string[] }>();
export const othersSignedOut = defineHook<{ userId: string }>();

export const accountDeleted = (): ApiError =>
  new ApiError('accountDeleted', 'This account was deleted');
const signedOut = (): ApiError => new ApiError('signedOut', 'This sign-in has ended');

// A refresh token is `session.secret.proof`. The proof tells a retired token, which ends its
// sign-in, from an invented one, which must not.
function refreshTokenOf({ keys }: Context, sessionId: string, secret: string): string {
  return `${sessionId}.${secret}.${keys.master.hash('refreshProof', `${sessionId}.${secret}`)}`;
}

const hashOf = ({ keys }: Context, token: string): string =>
  keys.master.hash('refreshToken', token);

const selectSession = prepared((db, { sessionId }: { sessionId: string }) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.ownerId')
    .select(['ownerId', 'tokenHash', 'deletionRequestedAt'])
    .where('sessions.id', '=', sessionId)
);

async function liveSession(
  { db }: Context,
  sessionId: string
): Promise<{ ownerId: string; tokenHash: string } | undefined> {
  const [session] = (await selectSession(db, { sessionId })).rows;
  if (session && session.deletionRequestedAt !== null) throw accountDeleted();
  return session;
}

/** The user behind an access token or a ticket, so long as their sign-in lasts. */
export async function callerOf(context: Context, grant: Grant | undefined): Promise<Caller> {
  const session = grant && (await liveSession(context, grant.sessionId));
  if (!session) throw new ApiError('unauthorized', 'The token has expired or is not valid');
  return { userId: session.ownerId, sessionId: grant.sessionId };
}

export async function authenticate(context: Context, accessToken: string): Promise<Caller> {
  return callerOf(context, await context.tokens.read('access', accessToken));
}

async function tokensFor(
  context: Context,
  sessionId: string,
  refreshToken: string
): Promise<Required<Tokens>> {
  return {
    accessToken: await context.tokens.sign('access', { sessionId }, ACCESS_TOKEN_LIFETIME),
    refreshToken,
  };
}

export async function startSession(context: Context, ownerId: string): Promise<Required<Tokens>> {
  const id = randomUUID();
  const token = refreshTokenOf(context, id, randomBytes(32).toString('base64url'));
  await context.db
    .insertInto('sessions')
    .values({ id, ownerId, tokenHash: hashOf(context, token), refreshedAt: context.clock.now() })
    .execute();
  return tokensFor(context, id, token);
}

/** The purge takes an account's sign-ins with it, and leaves only this trace. */
async function wasDeleted({ db }: Context, userId: string): Promise<boolean> {
  const block = db.selectFrom('blockedAddresses').select('until').where('userId', '=', userId);
  return (await block.executeTakeFirst()) !== undefined;
}

/** A token stays good until its successor is first used, so a lost reply signs nobody out. */
export async function refreshSession(
  context: Context,
  token: string,
  userId?: string
): Promise<Required<Tokens>> {
  const { db, keys, clock } = context;
  const [sessionId = '', secret = ''] = token.split('.');
  const genuine = timingSafeEqual(
    Buffer.from(hashOf(context, token)),
    Buffer.from(hashOf(context, refreshTokenOf(context, sessionId, secret)))
  );
  if (!genuine) throw signedOut();
  const session = await liveSession(context, sessionId);
  if (!session)
    throw userId && (await wasDeleted(context, userId)) ? accountDeleted() : signedOut();
  if (userId && userId !== session.ownerId) throw signedOut();

  // A successor's secret is the keyed hash of its parent's stored hash: no token is kept.
  const successorOf = (tokenHash: string): string =>
    refreshTokenOf(context, sessionId, keys.master.hash('refreshSuccessor', tokenHash));
  const tokenHash = hashOf(context, token);
  if (tokenHash !== session.tokenHash && token !== successorOf(session.tokenHash)) {
    await endSessions(context, [sessionId]);
    throw signedOut();
  }
  await db
    .updateTable('sessions')
    .set({ tokenHash, refreshedAt: clock.now() })
    .where('id', '=', sessionId)
    .where('tokenHash', '=', session.tokenHash)
    .execute();
  // Counted as a change, so that a device which a restore signs out is told why.
  await lockOwner(db, session.ownerId);
  return tokensFor(context, sessionId, successorOf(tokenHash));
}

export async function sessionIdsOf({ db }: Context, userId: string): Promise<string[]> {
  const sessions = await db
    .selectFrom('sessions')
    .select('id')
    .where('ownerId', '=', userId)
    .execute();
  return sessions.map(({ id }) => id);
}

export async function endSessions(context: Context, sessionIds: string[]): Promise<void> {
  if (sessionIds.length === 0) return;
  await context.db.deleteFrom('sessions').where('id', 'in', sessionIds).execute();
  afterCommit(context, (realtime) => realtime.endSessions(sessionIds));
  await sessionsEnded(context, { sessionIds });
}

/** Closes this node's sockets whose sign-in ended while it could not hear the other nodes. */
export async function closeEndedSockets(
  context: Context,
  sockets: Set<CallerSocket>
): Promise<void> {
  for (const socket of sockets)
    await callerOf(context, socket.data).catch((error: unknown) => {
      if (!(error instanceof ApiError)) throw error;
      socket.disconnect(true);
    });
}

export async function endOtherSessions(
  context: Context,
  { userId, sessionId }: Caller
): Promise<void> {
  const all = await sessionIdsOf(context, userId);
  await endSessions(
    context,
    all.filter((id) => id !== sessionId)
  );
  await othersSignedOut(context, { userId });
}

export async function forgetIdleSessions({ db, trustedTime }: Context): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('refreshedAt', '<', trustedTime.now() - IDLE_SESSION_LIFETIME)
    .execute();
}
