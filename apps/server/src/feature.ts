import type { FastifyInstance } from 'fastify';

import type { Context } from './context';
import type { Route } from './http/router';
import type { Jobs } from './jobs';

export interface Host {
  context: Context;
  route: Route;
  jobs: Jobs;
  /** For what `route` does not cover: body parsers and shutdown hooks. */
  app: FastifyInstance;
}

/** Adds one area's routes, socket events and clean-up jobs. */
export type Feature = (host: Host) => void | Promise<void>;
