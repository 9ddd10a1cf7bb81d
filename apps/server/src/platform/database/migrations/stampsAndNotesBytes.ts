import { sql } from 'kysely';

import { addIndex, ownedTable, required, zero, type Migrating } from './columns';

export async function up(db: Migrating): Promise<void> {
  await ownedTable(db, 'stamps').addColumn('count', 'bigint', required).execute();
  await addIndex(db, 'stamps', ['ownerId']);
  await db.schema.alterTable('blockedAddresses').addColumn('userId', 'text').execute();
  await db.schema.alterTable('users').addColumn('notesBytes', 'bigint', zero).execute();
  await sql`update users set "notesBytes" =
    (select coalesce(sum("sizeBytes"), 0) from notes where "ownerId" = users.id) +
    (select coalesce(sum(length(delta)), 0) from "noteEdits"
      join notes on notes.id = "noteId" where "ownerId" = users.id)`.execute(db);
}
