import type { ErrorReply } from '@docvault/protocol';
import type { FastifyReply } from 'fastify';
import { sql } from 'kysely';

import { internalError } from './basics/refusals';
import type { Context } from './context';

/** SQLite refuses even this query once its disk has failed to sync. */
export async function checkHealth(
  { db, log }: Context,
  storeFault: Error | undefined,
  reply: FastifyReply
): Promise<{ status: 'ok' } | FastifyReply> {
  try {
    if (storeFault) throw storeFault;
    await sql`select 1`.execute(db);
    return { status: 'ok' };
  } catch (err) {
    log.error({ err }, 'The server is not healthy');
    const { code, message } = internalError();
    return reply.code(503).send({ error: { code, message } } satisfies ErrorReply);
  }
}
