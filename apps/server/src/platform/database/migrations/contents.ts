import { sql } from 'kysely';

import { addIndex, ownedTable, partOf, required, zero, type Migrating } from './columns';

/** It leaves out the rows where `sparse` is null, so that writing those costs nothing more. */
async function addPartialIndex(
  db: Migrating,
  table: string,
  sparse: string,
  columns: string[]
): Promise<void> {
  await db.schema
    .createIndex(`${table}_${sparse}`)
    .on(table)
    .columns(columns)
    .where(sql.ref(sparse), 'is not', null)
    .execute();
}

/** Each file's content takes the file's id and key, to which its chunks are already bound. */
async function splitContentsFromFiles(db: Migrating): Promise<void> {
  await ownedTable(db, 'contents')
    .addColumn('wrappedKey', 'bytea', required)
    .addColumn('sizeBytes', 'bigint', required)
    .addColumn('arrivedIn', 'text')
    .addColumn('madeFrom', 'text')
    .addColumn('queuedAs', 'text')
    .addColumn('readAfter', 'bigint', zero)
    .execute();
  await sql`insert into contents (id, "ownerId", "wrappedKey", "sizeBytes", "arrivedIn", "queuedAs")
    select id, "ownerId", "wrappedKey", "sizeBytes", id, 'backlog' from files`.execute(db);
  await addIndex(db, 'contents', ['ownerId']);
  await addPartialIndex(db, 'contents', 'madeFrom', ['madeFrom']);
  await addPartialIndex(db, 'contents', 'queuedAs', ['queuedAs', 'ownerId']);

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

async function addReadingsAndPreviews(db: Migrating): Promise<void> {
  await db.schema
    .createTable('readings')
    .addColumn('contentId', 'text', (column) => partOf('contents')(column).primaryKey())
    .addColumn('problem', 'text')
    .addColumn('text', 'bytea', required)
    .execute();
  await db.schema
    .createTable('previews')
    .addColumn('sourceId', 'text', partOf('contents'))
    .addColumn('size', 'text', required)
    .addColumn('page', 'bigint', required)
    .addColumn('pages', 'bigint', required)
    .addColumn('contentId', 'text', required)
    .addColumn('sizeBytes', 'bigint', required)
    .addColumn('mime', 'text', required)
    .addPrimaryKeyConstraint('previews_key', ['sourceId', 'size', 'page'])
    .execute();
  await db.schema.alterTable('files').addColumn('describedVersion', 'bigint').execute();
  await addPartialIndex(db, 'files', 'describedVersion', ['ownerId', 'describedVersion', 'id']);
}

/** Who gave an older paper's fields is not known, so all that has a value stands, but a fetched `other`. */
async function settlePapers(db: Migrating): Promise<void> {
  const papers = db.schema.alterTable('papers');
  await papers.addColumn('title', 'bytea').execute();
  await papers.addColumn('settled', 'text', (column) => required(column).defaultTo('')).execute();
  await sql`update papers set settled =
    case when slug is null or type != 'other' then 'type ' else '' end ||
    case when issuer is not null then 'issuer ' else '' end ||
    case when "amountCents" is not null then 'amountCents ' else '' end ||
    case when "amountCents" is not null or currency != 'EUR' then 'currency ' else '' end ||
    case when "issuedOn" is not null then 'issuedOn ' else '' end ||
    case when "expiresOn" is not null then 'expiresOn' else '' end`.execute(db);
}

export async function up(db: Migrating): Promise<void> {
  await splitContentsFromFiles(db);
  await addVersions(db);
  await addCounts(db);
  await addReadingsAndPreviews(db);
  await settlePapers(db);
  await db.schema.alterTable('uploads').addColumn('sessionId', 'text').execute();
}
