import { Failure } from '@docvault/protocol';
import Sqlite from 'better-sqlite3';
import path from 'node:path';

import type { Settings } from './basics/settings';

/**
 * Keeps other servers off SQLite data until the returned function is called. The lock is the
 * system's, by way of an empty database, so it ends with its process however that ends.
 */
export function lockDataFolder({ dataDir, databaseUrl }: Settings): () => void {
  if (databaseUrl) return () => undefined;
  const lock = new Sqlite(path.join(dataDir, 'server.lock'), { timeout: 0 });
  try {
    lock.exec('pragma journal_mode = memory; begin exclusive');
  } catch (error) {
    lock.close();
    if (!(error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY')) throw error;
    throw new Failure('inUse', `${dataDir} is in use. Stop the server first.`);
  }
  return () => lock.close();
}
