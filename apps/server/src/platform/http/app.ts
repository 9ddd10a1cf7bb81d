import { ApiError, KiB, MINUTE, SECOND } from '@docvault/protocol';
import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import type { z } from 'zod';

import { sendError } from './errors';
import { isForeign } from './origin';
import { toTimestamp, type Clock } from '../basics/clock';
import { notFound } from '../basics/refusals';
import type { Settings } from '../basics/settings';
import { clearGarbage, HUGE_BYTES } from '../limits/garbage';
import { hasMoreValues, mostValues } from '../limits/jsonValues';
import { Load } from '../limits/load';

declare module 'fastify' {
  interface FastifyInstance {
    clock: Clock;
    load: Load;
  }
}

/** However slow a request or a reply is, only silence ends it. */
const LONGEST_SILENCE = 2 * MINUTE;

const WEBDAV_METHODS = ['MKCOL', 'COPY', 'MOVE', 'PROPFIND', 'PROPPATCH', 'LOCK', 'UNLOCK'];

function securityHeaders({ mode }: Settings): ReturnType<typeof helmet> {
  return helmet({
    strictTransportSecurity: mode === 'hosted',
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // libsodium is WebAssembly, and React Native for the web writes its styles at run time.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        mediaSrc: ["'self'", 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });
}

function boundJsonBodies(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, json, done) => {
      const most = mostValues(request.routeOptions.schema?.body as z.ZodType | undefined);
      if (hasMoreValues(json, most))
        done(new ApiError('invalidRequest', 'body: a list in it is too long'));
      else if (json.length > HUGE_BYTES)
        clearGarbage().then(() => parse(request, json, done), done);
      else parse(request, json, done);
    }
  );
}

/** Fastify, with what every route shares. */
export async function createApp(
  settings: Settings,
  clock: Clock,
  writeLog: (line: string) => void
): Promise<FastifyInstance> {
  const app = Fastify({
    logger: { level: 'warn', stream: { write: writeLog } },
    trustProxy: settings.trustProxy,
    routerOptions: { maxParamLength: 1024 },
    connectionTimeout: LONGEST_SILENCE,
    frameworkErrors: sendError,
  });
  app.decorate('clock', clock).decorate('load', new Load(clock));
  boundJsonBodies(app);
  app.setValidatorCompiler(validatorCompiler);
  // Replies are typed and built field by field; checking them again would double a long list's cost.
  app.setSerializerCompiler(() => (reply) => JSON.stringify(reply));
  app.setErrorHandler(sendError);
  // Before the handler below, which answers only the methods known by then.
  for (const method of WEBDAV_METHODS) app.addHttpMethod(method);
  app.setNotFoundHandler(() => {
    throw notFound();
  });
  // Fastify's own helmet plugin would parse the policy again for each request.
  const secure = securityHeaders(settings);
  app.addHook('onRequest', (request, reply, done) => secure(request.raw, reply.raw, () => done()));
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    // Many clients label every call, and Fastify refuses a type that comes with no body.
    const { 'content-length': length = '0', 'transfer-encoding': streamed } = request.headers;
    if (length === '0' && !streamed) delete request.headers['content-type'];
    done(
      isForeign(settings, request.headers)
        ? new ApiError('forbidden', 'This trial server answers only its own address')
        : undefined
    );
  });
  // A long reply is encoded once. As a string, it would be measured and copied several times.
  app.addHook('onSend', (_request, _reply, body, done) =>
    done(null, typeof body === 'string' && body.length > 64 * KiB ? Buffer.from(body) : body)
  );

  // A compressed reply's length tells of its content, so each route decides for itself.
  await app.register(compress, { global: false });
  await app.register(cookie);
  await app.register(rateLimit, {
    global: false,
    allowList: () => settings.loopbackTrial,
    errorResponseBuilder: (_request, { ttl }) =>
      new ApiError('tooManyRequests', 'Too many requests', toTimestamp(clock.now() + ttl)),
  });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Document Vault', version: '1' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
  return app;
}

/** Lets requests that are under way finish, for a while. Uploads that are cut resume later. */
export async function closeGracefully(app: FastifyInstance): Promise<void> {
  // Node closes only the connections that are idle when it is asked.
  const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), 8 * SECOND);
  await app.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}
