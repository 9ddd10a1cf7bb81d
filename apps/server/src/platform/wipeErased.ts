import { sql } from 'kysely';

import type { Context } from './context';
import { EMPTY_LOG } from './database/sqliteDriver';

/** What was erased stays in SQLite's files until its log is emptied: on a quiet server, for weeks. */
export async function wipeErased({ db, settings }: Context): Promise<void> {
  if (!settings.databaseUrl) await sql.raw(EMPTY_LOG).execute(db);
}
