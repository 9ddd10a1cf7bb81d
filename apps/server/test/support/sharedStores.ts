import { createHash } from 'node:crypto';
import { inject, onTestFinished } from 'vitest';

import { runSql } from './postgres';

/** True in the run that puts the server on PostgreSQL and S3. */
export const onSharedStores = inject('sharedStores') !== undefined;

const created = new Set<string>();

/** The settings of the stores that go with a data folder; none in the embedded run. */
export async function storesFor(dataDir: string): Promise<Record<string, string>> {
  if (!onSharedStores) return {};
  const { postgresUrl, s3 } = inject('sharedStores');
  const name = `test_${createHash('sha1').update(dataDir).digest('hex')}`;
  if (!created.has(name)) {
    created.add(name);
    await runSql(postgresUrl, `create database ${name}`);
    onTestFinished(() => runSql(postgresUrl, `drop database ${name} with (force)`));
  }
  return { ...s3, DOCVAULT_DATABASE_URL: new URL(name, postgresUrl).href };
}
