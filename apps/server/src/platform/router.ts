import { ApiError, ErrorReply, type Endpoint, type Parsed, type Reply } from '@docvault/protocol';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';
import { z } from 'zod';

import type { Authenticate, Caller } from './basics/caller';
import { Holds, networkOf, SMALL_BYTES } from './http/holds';

export interface Exchange {
  request: FastifyRequest;
  reply: FastifyReply;
  /** For costly work other than bodies, lists and replies, which the router counts by itself. */
  holds: Pick<Holds, 'take'>;
}

export type Call<E extends Endpoint> = Parsed<E> &
  (E extends { open: true } ? unknown : Caller) &
  Exchange;

/** Returns the endpoint's reply or, for a stream, `reply.send(…)`. */
export type Handler<E extends Endpoint> = (call: Call<E>) => Promise<Reply<E> | FastifyReply>;

export type Route = <E extends Endpoint>(
  endpoint: E,
  handler: Handler<E>,
  options?: RouteShorthandOptions
) => void;

/** The most that a request's body may hold. */
export function bodyBytes({ headers }: FastifyRequest): number {
  return headers['transfer-encoding'] ? Infinity : Number(headers['content-length'] ?? 0);
}

async function holdBody(endpoint: Endpoint, request: FastifyRequest, holds: Holds): Promise<void> {
  const bytes = bodyBytes(request);
  if (bytes <= SMALL_BYTES) return;
  await (endpoint.method === 'PUT' && !endpoint.body
    ? holds.take('uploads')
    : holds.take('bytes', { amount: Math.min(bytes, request.routeOptions.bodyLimit) }));
}

export function createRouter(app: FastifyInstance, authenticate: Authenticate): Route {
  const admitted = new WeakMap<FastifyRequest, { caller: Caller | undefined; holds: Holds }>();

  function requireCaller(request: FastifyRequest): Promise<Caller> {
    const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw new ApiError('unauthorized', 'Sign in first');
    return authenticate(token);
  }

  return <E extends Endpoint>(
    endpoint: E,
    handler: Handler<E>,
    options: RouteShorthandOptions = {}
  ) => {
    const {
      method,
      path,
      summary,
      open,
      params,
      query,
      body,
      bodyLimit = open && SMALL_BYTES,
      reply: replySchema,
    } = endpoint;
    const status = endpoint.status ?? (replySchema || method === 'GET' ? 200 : 204);
    const isList = query instanceof z.ZodObject && 'cursor' in query.shape;
    app.route({
      method,
      url: path,
      bodyLimit,
      ...options,
      // Before the body is read, so that neither a stranger nor a crowd can make the server hold one.
      async onRequest(request, reply) {
        const caller = open ? undefined : await requireCaller(request);
        const holds = new Holds(reply, caller?.userId ?? networkOf(request));
        admitted.set(request, { caller, holds });
        await holdBody(endpoint, request, holds);
        if (isList) await holds.take('lists');
      },
      async onSend(request, _reply, payload) {
        const holds = admitted.get(request)?.holds;
        holds?.endWork();
        await holds?.cover(payload);
      },
      schema: {
        summary,
        security: open ? [] : [{ accessToken: [] }],
        ...(params && { params }),
        ...(query && { querystring: query }),
        ...(body && { body }),
        response: { ...(replySchema && { [status]: replySchema }), default: ErrorReply },
      },
      handler(request, reply) {
        reply.code(status);
        const { params, query, body } = request;
        const { caller, holds } = admitted.get(request)!;
        holds.startWork();
        return handler({
          params,
          query,
          body,
          request,
          reply,
          holds,
          userId: caller?.userId,
          sessionId: caller?.sessionId,
        } as unknown as Call<E>).finally(() => holds.endWork());
      },
    });
  };
}
