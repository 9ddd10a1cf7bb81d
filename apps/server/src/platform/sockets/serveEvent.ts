import { ApiError, KiB, type ErrorReply } from '@docvault/protocol';
import type { FastifyBaseLogger } from 'fastify';
import type { Socket } from 'socket.io';

import { internalError } from '../basics/refusals';
import type { Load, Release } from '../limits/load';

/** About what an event costs while it is under way, beside its payload. */
const EVENT_BYTES = 8 * KiB;

function refusalOf(log: FastifyBaseLogger, error: unknown): ErrorReply {
  if (!(error instanceof ApiError)) log.error({ err: error }, 'A socket event failed');
  const { code, message, retryAt } = error instanceof ApiError ? error : internalError();
  return { error: { code, message, retryAt } };
}

/** Answers an event within its user's share of memory. Whatever `handle` throws becomes a refusal. */
export function serveEvent(
  { load, log }: { load: Load; log: FastifyBaseLogger },
  socket: Socket,
  { event, answerBytes }: { event: string; answerBytes?: number },
  handle: (payload: unknown) => Promise<object>
): void {
  const userId: string = socket.data.userId;
  // A client may send any arguments at all.
  socket.on(event, async (...given: unknown[]) => {
    const acknowledge = given.at(-1);
    const held: Release[] = [];
    async function answer(): Promise<object> {
      const counted = load.count(userId, EVENT_BYTES + JSON.stringify(given).length);
      if (!counted) throw load.refusal();
      held.push(counted);
      if (answerBytes) held.push(await load.take('bytes', userId, answerBytes));
      return handle(given[0]);
    }
    const answered = await answer().catch((error: unknown) => refusalOf(log, error));
    if (typeof acknowledge === 'function') acknowledge(answered);
    for (const release of held) release();
  });
}
