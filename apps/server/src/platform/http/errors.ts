import { ApiError, errorStatus, SECOND, type ErrorReply } from '@docvault/protocol';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { internalError } from '../basics/refusals';

const DISK_FULL = ['ENOSPC', 'EDQUOT', 'SQLITE_FULL', '53100'];

function asApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.validation) {
    const problems = error.validation
      .slice(0, 5)
      .map(
        ({ instancePath, message }) =>
          `${instancePath.slice(1) || error.validationContext}: ${message}`
      );
    return new ApiError('invalidRequest', problems.join('; '));
  }
  if (DISK_FULL.includes(error.code))
    return new ApiError('serverDiskFull', "The server's disk is full");
  if (error.statusCode === 413) return new ApiError('tooLarge', error.message);
  if (error.statusCode && error.statusCode < 500)
    return new ApiError('invalidRequest', error.message);
  return internalError();
}

/** Logs a failure and sets the headers of its reply. The status and the body are the caller's. */
export function prepareRefusal(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply
): ApiError {
  const refusal = asApiError(error);
  const { code, retryAt } = refusal;
  // The route's pattern, since the address itself may hold a ticket or a link.
  if (errorStatus[code] >= 500)
    request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
  if (retryAt) {
    const wait = Date.parse(retryAt) - request.server.clock.now();
    reply.header('retry-after', Math.max(1, Math.ceil(wait / SECOND)));
  }
  // They describe the content that was about to be sent.
  for (const name of ['content-disposition', 'etag']) reply.removeHeader(name);
  reply.header('cache-control', 'no-store');
  return refusal;
}

export function sendError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply
): void {
  const { code, message, retryAt } = prepareRefusal(error, request, reply);
  reply
    .code(errorStatus[code])
    .type('application/json')
    .send({ error: { code, message, retryAt } } satisfies ErrorReply);
}
