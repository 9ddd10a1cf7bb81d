import type { TestProject } from 'vitest/node';

import { startPostgres } from './postgres';
import { startSeaweed } from './seaweed';

/** Starts PostgreSQL and SeaweedFS once, for every test server of the `postgres` project. */
export default async function setUp(project: TestProject) {
  const [postgres, seaweed] = await Promise.all([startPostgres(), startSeaweed()]);
  project.provide('sharedStores', { postgresUrl: postgres.url, s3: seaweed.env });
  return () => Promise.all([postgres.stop(), seaweed.stop()]);
}
