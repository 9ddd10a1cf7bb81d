import { authApi, Stamp, stamps } from '@docvault/protocol';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { authenticate } from './sessions';
import { inTransaction, type Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';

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

async function answerTo(context: Context, request: FastifyRequest): Promise<string | undefined> {
  const { db } = context;
  const [, token = ''] = request.headers.authorization?.split(' ') ?? [];
  const caller = await authenticate(context, token).catch(() => undefined);
  if (!caller && request.routeOptions.url !== authApi.refresh.path) return undefined;
  if (await hasLost(context, request.headers[stamps.header])) return stamps.wentBack;
  const kept = caller && (await selectCounts(db, caller)).rows[0];
  if (!kept) return undefined;
  const count = kept.changeCounter;
  if (kept.count !== count)
    await inTransaction(context, (transaction) =>
      transaction.db
        .insertInto('stamps')
        .values({ id: caller.sessionId, ownerId: caller.userId, count })
        .onConflict((conflict) =>
          conflict.column('id').doUpdateSet({ count }).where('stamps.count', '<', count)
        )
        .execute()
    );
  return [caller.userId, caller.sessionId, count].join('.');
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
