import { ApiError, ErrorReply, type Endpoint, type Parsed, type Reply } from '@docvault/protocol';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';

import type { Authenticate, Caller } from './basics/caller';

export type Call<E extends Endpoint> = Parsed<E> &
  (E extends { open: true } ? unknown : Caller) & { request: FastifyRequest; reply: FastifyReply };

/** Returns the endpoint's reply or, for a stream, `reply.send(…)`. */
export type Handler<E extends Endpoint> = (call: Call<E>) => Promise<Reply<E> | FastifyReply>;

export type Route = <E extends Endpoint>(
  endpoint: E,
  handler: Handler<E>,
  options?: RouteShorthandOptions
) => void;

export function createRouter(app: FastifyInstance, authenticate: Authenticate): Route {
  const callers = new WeakMap<FastifyRequest, Caller>();

  // Before the body is read, so that a stranger cannot make the server hold one.
  async function requireCaller(request: FastifyRequest): Promise<void> {
    const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw new ApiError('unauthorized', 'Sign in first');
    callers.set(request, await authenticate(token));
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
      bodyLimit,
      reply: replySchema,
    } = endpoint;
    const status = endpoint.status ?? (replySchema || method === 'GET' ? 200 : 204);
    app.route({
      method,
      url: path,
      bodyLimit,
      ...options,
      onRequest: open ? [] : [requireCaller],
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
        const caller = callers.get(request);
        return handler({
          params,
          query,
          body,
          request,
          reply,
          userId: caller?.userId,
          sessionId: caller?.sessionId,
        } as unknown as Call<E>);
      },
    });
  };
}
