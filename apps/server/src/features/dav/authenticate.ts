import { ApiError, Email, MINUTE } from '@docvault/protocol';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { wrongPassword } from './refusals';
import { toTimestamp } from '../../platform/basics/clock';
import type { Context } from '../../platform/context';
import { networkOf } from '../../platform/http/holds';
import { holderOf, type Holder } from '../appPasswords/passwords';

function credentialsOf(request: FastifyRequest): { email: string; password: string } | undefined {
  const encoded = /^Basic +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!encoded) return undefined;
  const [user, ...rest] = Buffer.from(encoded, 'base64').toString().split(':');
  return { email: Email.safeParse(user).data ?? '', password: rest.join(':').trim() };
}

/**
 * Only wrong passwords meet the rate limit. A right one is too long to be a guess, and a computer
 * that keeps trying its revoked password must not shut out the others in the house.
 */
export function basicAuthentication(
  context: Context,
  app: FastifyInstance
): (request: FastifyRequest) => Promise<Holder> {
  const countFailure = app.createRateLimit({
    max: 10,
    timeWindow: 10 * MINUTE,
    allowList: [],
    keyGenerator: (request) => `${networkOf(request)} ${credentialsOf(request)?.email}`,
  });

  return async (request) => {
    const credentials = credentialsOf(request);
    // Many clients ask without any first.
    if (!credentials) throw wrongPassword();
    const holder = await holderOf(context, credentials.email, credentials.password);
    if (holder) return holder;
    const failures = await countFailure(request);
    if (failures.isAllowed || !failures.isExceeded) throw wrongPassword();
    const retryAt = toTimestamp(context.clock.now() + failures.ttl);
    throw new ApiError('tooManyRequests', 'Too many wrong passwords', retryAt);
  };
}
