import {
  Kysely,
  PostgresDialect,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type Dialect,
} from 'kysely';
import path from 'node:path';
import pg from 'pg';

import type { Database, Tables } from './schema';
import { SqliteDriver } from './sqliteDriver';
import { timeSlices } from './timeSlice';
import type { Settings } from '../basics/settings';

export function sqliteFile({ dataDir }: Settings): string {
  return path.join(dataDir, 'docvault.sqlite');
}

/** With this, a migration that is interrupted leaves nothing half done. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

function sqliteDialect(file: string): Dialect {
  return {
    createDriver: () => new SqliteDriver(file),
    createAdapter: () => new TransactionalAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (db) => new SqliteIntrospector(db),
  };
}

export function openPool(connectionString: string): pg.Pool {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString, types, keepAlive: true });
  // The pool replaces a connection that breaks, idle or in use. Unheard, either would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}

export function openDatabase(settings: Settings): Database {
  const { databaseUrl } = settings;
  return new Kysely<Tables>({
    dialect: databaseUrl
      ? new PostgresDialect({ pool: openPool(databaseUrl) })
      : sqliteDialect(sqliteFile(settings)),
    plugins: databaseUrl ? [] : [timeSlices()],
  });
}
