import { addIndex, ownedTable, partOf, required, type Migrating } from './columns';

export async function up(db: Migrating): Promise<void> {
  await ownedTable(db, 'appPasswords')
    .addColumn('passwordHash', 'text', required)
    .addColumn('label', 'bytea', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('lastUsedAt', 'bigint')
    .execute();
  await addIndex(db, 'appPasswords', ['ownerId']);
  await addIndex(db, 'appPasswords', ['passwordHash'], { unique: true });

  await ownedTable(db, 'davLocks')
    .addColumn('appPasswordId', 'text', partOf('appPasswords'))
    .addColumn('trail', 'text', required)
    .addColumn('scope', 'text', required)
    .addColumn('depth', 'text', required)
    .addColumn('details', 'bytea', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await addIndex(db, 'davLocks', ['ownerId']);
  await addIndex(db, 'davLocks', ['appPasswordId']);

  await ownedTable(db, 'davProperties')
    .addColumn('fileId', 'text', (column) => column.references('files.id').onDelete('cascade'))
    .addColumn('folderId', 'text', (column) => column.references('folders.id').onDelete('cascade'))
    .addColumn('properties', 'bytea', required)
    .addColumn('sizeBytes', 'bigint', required)
    .execute();
  await addIndex(db, 'davProperties', ['ownerId', 'sizeBytes']);
  await addIndex(db, 'davProperties', ['fileId']);
  await addIndex(db, 'davProperties', ['folderId']);

  await db.schema
    .createTable('davRenames')
    .addColumn('id', 'text', (column) => partOf('files')(column).primaryKey())
    .addColumn('nameHash', 'text', required)
    .addColumn('renamedAt', 'bigint', required)
    .execute();
}
