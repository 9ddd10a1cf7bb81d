import { authApi, Stamp, stamps } from '@docvault/protocol';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { Caller } from '../../platform/basics/caller';
import { inTransaction, type Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import type { Row } from '../../platform/database/schema';

// A stamp says how many changes an account had seen when a sign-in was last answered, and the
// database keeps the same figure. A backup holds a lower one, which no other device can raise.

const selectCounts = prepared((db, { userId, sessionId }: { userId: string; sessionId: string }) =>
  db
    .selectFrom('users')
    .leftJoin('stamps', (join) =>
      join.onRef('stamps.ownerId', '=', 'users.id').on('stamps.id', '=', sessionId)
    )
    .select(['changeCounter', 'count'])
    .where('users.id', '=', userId)
);

async function hasLost({ db }: Context, presented: unknown): Promise<boolean> {
  const stamp = Stamp.safeParse(presented).data;
  if (!stamp) return false;
  const [kept] = (await selectCounts(db, stamp)).rows;
  return kept !== undefined && (kept.count ?? -1) < stamp.count;
}

const selectSignIn = prepared((db, { sessionId }: { sessionId: string }) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.ownerId')
    .leftJoin('stamps', 'stamps.id', 'sessions.id')
    .select(['users.id as userId', 'sessions.id as sessionId', 'changeCounter', 'count'])
    .where('sessions.id', '=', sessionId)
    .where('deletionRequestedAt', 'is', null)
);

const raiseStamp = prepared((db, row: Row<'stamps'>) =>
  db
    .insertInto('stamps')
    .values(row)
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet({ count: row.count }).where('stamps.count', '<', row.count)
    )
);

/** Called within a frequent change's own transaction, it spares the reply a second commit. */
export async function keepStamp(
  { db }: Context,
  { userId, sessionId }: Caller,
  count: number
): Promise<void> {
  await raiseStamp(db, { id: sessionId, ownerId: userId, count });
}

async function answerTo(context: Context, request: FastifyRequest): Promise<string | undefined> {
  const { authorization, [stamps.header]: presented } = request.headers;
  const grant = await context.tokens.read('access', authorization?.split(' ')[1] ?? '');
  const signIn = grant && (await selectSignIn(context.db, { sessionId: grant.sessionId })).rows[0];
  if (!signIn) {
    const isRefresh = request.routeOptions.url === authApi.refresh.path;
    return isRefresh && (await hasLost(context, presented)) ? stamps.wentBack : undefined;
  }
  const { userId, sessionId, count, changeCounter } = signIn;
  const stampAt = (changes: number | null): string => `${userId}.${sessionId}.${changes}`;
  if (presented !== stampAt(count) && (await hasLost(context, presented))) return stamps.wentBack;
  if (count !== changeCounter)
    await inTransaction(context, (transaction) => keepStamp(transaction, signIn, changeCounter));
  return stampAt(changeCounter);
}

/** Answers each request that carries a stamp, once its own change is counted. */
export function stampReplies(context: Context, app: FastifyInstance): void {
  app.addHook('onSend', (request, reply, _payload, done) => {
    if (!request.headers[stamps.header]) return done();
    answerTo(context, request)
      .then((answer) => {
        if (answer) reply.header(stamps.header, answer);
      })
      .catch((error: unknown) => request.log.error({ err: error }, 'A reply could not be stamped'))
      .finally(done);
  });
}
