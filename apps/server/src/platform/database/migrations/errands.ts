import { addIndex, ownedTable, partOf, required, zero, type Migrating } from './columns';

export async function up(db: Migrating): Promise<void> {
  await db.schema.alterTable('shares').addColumn('expiresAt', 'bigint').execute();
  await db.schema.alterTable('shares').addColumn('selectionName', 'bytea').execute();
  await db.schema
    .createTable('selectedItems')
    .addColumn('shareId', 'text', partOf('shares'))
    .addColumn('itemId', 'text', required)
    .addPrimaryKeyConstraint('selectedItems_key', ['shareId', 'itemId'])
    .execute();
  await addIndex(db, 'selectedItems', ['itemId']);

  await ownedTable(db, 'archives')
    .addColumn('wanted', 'text', required)
    .addColumn('sequence', 'bigint', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await addIndex(db, 'archives', ['ownerId']);

  await db.schema.alterTable('papers').addColumn('linkedByHand', 'bigint', zero).execute();
  await db.schema.alterTable('readings').addColumn('paperFields', 'bytea').execute();
  await db.schema
    .createTable('dismissedPapers')
    .addColumn('fileId', 'text', (column) => partOf('files')(column).primaryKey())
    .execute();
}
