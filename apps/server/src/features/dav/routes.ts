import { DAV_ROOT } from '@docvault/protocol';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { basicAuthentication } from './authenticate';
import { get, mkcol, remove } from './basicMethods';
import type { Method } from './call';
import { patch } from './checksums';
import { lock, unlock } from './locking';
import { pathOf } from './paths';
import { propfind } from './propfind';
import { proppatch } from './proppatch';
import { put } from './put';
import { sendDavError } from './refusals';
import { resolve } from './target';
import { copy, move } from './transfer';
import { notFound } from '../../platform/basics/refusals';
import type { Feature } from '../../platform/feature';
import { Holds } from '../../platform/http/holds';

// Without the last header, Office opens documents read-only.
const options: Method = async (_context, { reply }) =>
  reply.headers({ allow: ALLOWED.join(', '), dav: '1, 2', 'ms-author-via': 'DAV' }).send();

const METHODS: Record<string, Method> = {
  OPTIONS: options,
  GET: get,
  HEAD: get,
  PUT: put,
  PATCH: patch,
  DELETE: remove,
  MKCOL: mkcol,
  COPY: copy,
  MOVE: move,
  PROPFIND: propfind,
  PROPPATCH: proppatch,
  LOCK: lock,
  UNLOCK: unlock,
};
const ALLOWED = Object.keys(METHODS);

export const dav: Feature = async ({ context, app }) => {
  const authenticate = basicAuthentication(context, app);
  const admitted = new WeakMap<FastifyRequest, Holds>();

  async function answer(request: FastifyRequest, reply: FastifyReply): Promise<FastifyReply> {
    const holder = await authenticate(request);
    const path = pathOf(request.url);
    if (!path) throw notFound();
    const target = await resolve(context, holder, path);
    const holds = new Holds(reply, holder.userId);
    admitted.set(request, holds);
    holds.startWork();
    const call = { request, reply, holds, holder, target };
    return METHODS[request.method]!(context, call).finally(() => holds.endWork());
  }

  await app.register(async (scope) => {
    // Each method reads its own body, whatever type the client gives it, and even a malformed one.
    scope.addHook('preParsing', (request, _reply, body, done) => {
      delete request.headers['content-type'];
      done(null, body);
    });
    scope.addContentTypeParser('*', (_request, _body, done) => done(null));
    scope.addHook('onSend', async (request, reply, payload) => {
      if (reply.statusCode === 405) reply.header('allow', ALLOWED.join(', '));
      // A client reads a refusal only after it has sent the rest.
      request.raw.resume();
      const holds = admitted.get(request);
      holds?.endWork();
      await holds?.cover(payload);
    });
    scope.setErrorHandler(sendDavError);
    for (const url of [DAV_ROOT, `${DAV_ROOT}/*`])
      scope.route({ method: ALLOWED, url, schema: { hide: true }, handler: answer });
  });
};
