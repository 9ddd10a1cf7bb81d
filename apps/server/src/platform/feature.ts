import type { FastifyInstance } from 'fastify';

import type { Context } from './context';
import type { Jobs } from './jobs';
import type { Route } from './router';
import type { Realtime } from './sockets/realtime';

export interface Host {
  context: Context;
  route: Route;
  sockets: Pick<Realtime, 'onConnection'>;
  jobs: Jobs;
  /** For what `route` does not cover: body parsers and shutdown hooks. */
  app: FastifyInstance;
}

/** Adds one area's routes, socket events, hook handlers and clean-up jobs. */
export type Feature = (host: Host) => void | Promise<void>;
