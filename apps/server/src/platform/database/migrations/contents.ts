import { sql } from 'kysely';

import { addIndex, ownedTable, partOf, required, zero, type Migrating } from './columns';

/** Each file's content takes the file's id and key, to which its chunks are already bound. */
async function splitContentsFromFiles(db: Migrating): Promise<void> {
  await ownedTable(db, 'contents')
    .addColumn('wrappedKey', 'bytea', required)
    .addColumn('sizeBytes', 'bigint', required)
    .addColumn('arrivedIn', 'text')
    .execute();
  await sql`insert into contents (id, "ownerId", "wrappedKey", "sizeBytes", "arrivedIn")
    select id, "ownerId", "wrappedKey", "sizeBytes", id from files`.execute(db);
  await addIndex(db, 'contents', ['ownerId']);

  const files = db.schema.alterTable('files');
  await files.dropColumn('wrappedKey').execute();
  await files.addColumn('contentId', 'text', (column) => required(column).defaultTo('')).execute();
  await files.addColumn('modifiedAt', 'bigint', zero).execute();
  await files.addColumn('takenAt', 'bigint').execute();
  await sql`update files set "contentId" = id, "modifiedAt" = "createdAt"`.execute(db);
  await addIndex(db, 'files', ['contentId']);

  const chunks = db.schema.alterTable('chunks');
  await chunks.renameColumn('fileId', 'contentId').execute();
  await chunks.addColumn('keptUntil', 'bigint', zero).execute();
}

async function addVersions(db: Migrating): Promise<void> {
  await ownedTable(db, 'fileVersions')
    .addColumn('fileId', 'text', partOf('files'))
    .addColumn('contentId', 'text', required)
    .addColumn('contentHash', 'text', required)
    .addColumn('details', 'bytea', required)
    .addColumn('sizeBytes', 'bigint', required)
    .addColumn('modifiedAt', 'bigint', required)
    .addColumn('takenAt', 'bigint')
    .addColumn('replacedAt', 'bigint', required)
    .addColumn('replacedBy', 'text', required)
    .addColumn('sequence', 'bigint', required)
    .execute();
  await addIndex(db, 'fileVersions', ['fileId', 'sequence']);
  await addIndex(db, 'fileVersions', ['ownerId', 'sequence']);
  await addIndex(db, 'fileVersions', ['contentId']);
}

async function addCounts(db: Migrating): Promise<void> {
  for (const column of ['versionsBytes', 'fileCount', 'folderCount'])
    await db.schema.alterTable('users').addColumn(column, 'bigint', zero).execute();
  await sql`update users set
    "fileCount" = (select count(*) from files where "ownerId" = users.id),
    "folderCount" = (select count(*) from folders where "ownerId" = users.id)`.execute(db);
}

export async function up(db: Migrating): Promise<void> {
  await splitContentsFromFiles(db);
  await addVersions(db);
  await addCounts(db);
  await db.schema.alterTable('uploads').addColumn('sessionId', 'text').execute();
}
