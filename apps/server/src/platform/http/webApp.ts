import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { createReadStream } from 'node:fs';
import path from 'node:path';

import { notFound } from '../basics/refusals';

const hidden = { schema: { hide: true } };

export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  app.get('/', hidden, (_request, reply) => reply.redirect('/app'));
  await app.register(
    async (web) => {
      // Bundles and assets carry their hash in their names.
      await web.register(fastifyStatic, {
        root,
        index: false,
        maxAge: '1y',
        immutable: true,
        preCompressed: true,
        // A service worker's own folder would leave out the prefix itself, which is Home.
        setHeaders: (reply) => reply.setHeader('service-worker-allowed', '/app'),
        allowedPath: (file) => /\.(?!html$)\w+$/.test(file),
      });
      // Every other address under the prefix is a screen of the one page.
      web.setNotFoundHandler((request, reply) => {
        if (request.method !== 'GET' && request.method !== 'HEAD') throw notFound();
        return reply
          .code(200)
          .type('text/html; charset=utf-8')
          .send(createReadStream(path.join(root, 'index.html')));
      });
    },
    { prefix: '/app' }
  );
}
