import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect, SqliteDialect, type Dialect } from 'kysely';
import { LRUCache } from 'lru-cache';
import path from 'node:path';
import pg from 'pg';

import type { Database, Tables } from './schema';
import type { Settings } from '../settings';

export function sqliteFile({ dataDir }: Settings): string {
  return path.join(dataDir, 'docvault.sqlite');
}

function sqliteDialect(file: string): Dialect {
  const database = new Sqlite(file);
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // Erased credentials and destroyed keys must not linger in free pages.
  database.pragma('secure_delete = ON');
  // A savepoint's journal would otherwise spill into a file outside the data folder.
  database.pragma('temp_store = MEMORY');
  // Kysely prepares each query anew, which costs more than running most of ours.
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 500,
    memoMethod: (sql) => database.prepare(sql),
  });
  // On a full disk SQLite rolls back by itself, and a second rollback's error would hide the cause.
  const prepare = (sql: string): Sqlite.Statement =>
    statements.memo(sql === 'rollback' && !database.inTransaction ? 'select 1' : sql);
  return new SqliteDialect({ database: { prepare, close: () => database.close() } });
}

export function openPool(connectionString: string): pg.Pool {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString, types });
  // The pool replaces an idle connection that breaks; unheard, the event would end the process.
  pool.on('error', () => undefined);
  return pool;
}

export function openDatabase(settings: Settings): Database {
  const { databaseUrl } = settings;
  return new Kysely<Tables>({
    dialect: databaseUrl
      ? new PostgresDialect({ pool: openPool(databaseUrl) })
      : sqliteDialect(sqliteFile(settings)),
  });
}
