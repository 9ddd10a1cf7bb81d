import { sql, type ColumnDefinitionBuilder, type CreateTableBuilder } from 'kysely';

import { addIndex, ownedTable, partOf, required, type Migrating } from './columns';

// What outlives its folder, such as an item trashed on its own, falls back to the root.
const inFolder = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.references('folders.id').onDelete('set null');

function driveTable(db: Migrating, name: string): CreateTableBuilder<string, string> {
  return ownedTable(db, name)
    .addColumn('nameHash', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('trashedAt', 'bigint')
    .addColumn('trashedWith', 'text')
    .addColumn('version', 'bigint', required);
}

/** By owner and `column`. It leaves out the rows where `column` is null, so that writing those costs nothing more. */
async function addSparseIndex(db: Migrating, table: string, column: string): Promise<void> {
  await db.schema
    .createIndex(`${table}_${column}`)
    .on(table)
    .columns(['ownerId', column])
    .where(sql.ref(column), 'is not', null)
    .execute();
}

export async function up(db: Migrating): Promise<void> {
  await driveTable(db, 'folders')
    .addColumn('parentId', 'text', inFolder)
    .addColumn('name', 'bytea', required)
    .execute();
  await addIndex(db, 'folders', ['parentId', 'ownerId', 'createdAt', 'id']);
  await driveTable(db, 'files')
    .addColumn('folderId', 'text', inFolder)
    .addColumn('details', 'bytea', required)
    .addColumn('contentHash', 'text', required)
    .addColumn('wrappedKey', 'bytea', required)
    .addColumn('sizeBytes', 'bigint', required)
    .addColumn('source', 'text', required)
    .addColumn('connectorAccountId', 'text')
    .addColumn('updatedAt', 'bigint', required)
    .execute();
  await addIndex(db, 'files', ['folderId', 'ownerId', 'createdAt', 'id']);
  await addIndex(db, 'files', ['ownerId', 'createdAt']);
  await addIndex(db, 'files', ['contentHash']);
  await addSparseIndex(db, 'files', 'connectorAccountId');
  for (const table of ['folders', 'files']) {
    await addIndex(db, table, ['ownerId', 'version', 'id']);
    await addIndex(db, table, ['nameHash']);
    await addSparseIndex(db, table, 'trashedWith');
  }
  await ownedTable(db, 'deletedItems').addColumn('version', 'bigint', required).execute();
  await addIndex(db, 'deletedItems', ['ownerId', 'version', 'id']);
  await db.schema
    .createTable('driveVersions')
    .addColumn('ownerId', 'text', partOf('users'))
    .addColumn('version', 'bigint', required)
    .addColumn('mark', 'bigint', required)
    .addPrimaryKeyConstraint('driveVersions_key', ['ownerId', 'version'])
    .execute();

  await ownedTable(db, 'uploads')
    .addColumn('uploaderId', 'text', required)
    .addColumn('folderId', 'text')
    .addColumn('details', 'bytea', required)
    .addColumn('wrappedKey', 'bytea', required)
    .addColumn('sizeBytes', 'bigint', required)
    .addColumn('source', 'text', required)
    .addColumn('sourceRefHash', 'text')
    .addColumn('touchedAt', 'bigint', required)
    .execute();
  await addIndex(db, 'uploads', ['ownerId', 'sourceRefHash']);
  await ownedTable(db, 'sourceRefs').execute();
  await addIndex(db, 'sourceRefs', ['ownerId']);
  await ownedTable(db, 'chunks')
    .addColumn('fileId', 'text')
    .addColumn('position', 'bigint', required)
    .addColumn('content', 'bytea')
    .execute();
  await addIndex(db, 'chunks', ['fileId', 'position'], { unique: true });
  await addIndex(db, 'chunks', ['ownerId']);
}
