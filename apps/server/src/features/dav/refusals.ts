import { ApiError, errorStatus } from '@docvault/protocol';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { documentOf, escape, sendXml, tagOf } from './xml';
import { prepareRefusal } from '../../platform/http/errors';

/** Where rclone and most other clients look for words to show. */
const MESSAGE = tagOf('http://sabredav.org/ns', 'message');
const STATUSES = { ...errorStatus, storageFull: 507, tooManyItems: 507 };

/** A refusal that only WebDAV has. `condition` is the element that RFC 4918 gives it. */
export class DavError extends Error {
  constructor(
    readonly status: number,
    message: string,
    readonly condition = ''
  ) {
    super(message);
  }
}

export const wrongPassword = (): ApiError =>
  new ApiError('unauthorized', 'Give your e-mail address and an app password made in Settings');

export function sendDavError(
  error: FastifyError | ApiError | DavError,
  request: FastifyRequest,
  reply: FastifyReply
): void {
  if (!(error instanceof DavError)) {
    const { code, message } = prepareRefusal(error, request, reply);
    return sendDavError(new DavError(STATUSES[code], message), request, reply);
  }
  const { status, condition, message } = error;
  if (status === 401)
    reply.header('www-authenticate', 'Basic realm="Document Vault", charset="UTF-8"');
  sendXml(reply, status, documentOf('error', condition + MESSAGE.around(escape(message))));
}
