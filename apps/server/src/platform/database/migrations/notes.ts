import { addIndex, ownedTable, partOf, required, type Migrating } from './columns';

export async function up(db: Migrating): Promise<void> {
  await ownedTable(db, 'notes')
    .addColumn('title', 'bytea', required)
    .addColumn('preview', 'bytea', required)
    .addColumn('sizeBytes', 'bigint', required)
    .addColumn('version', 'bigint', required)
    .addColumn('editBytes', 'bigint', required)
    .addColumn('updatedAt', 'bigint', required)
    // Last, because SQLite reads through a long value to reach the columns after it.
    .addColumn('content', 'bytea', required)
    .execute();
  await addIndex(db, 'notes', ['ownerId', 'id']);
  await db.schema
    .createTable('noteEdits')
    .addColumn('noteId', 'text', partOf('notes'))
    .addColumn('version', 'bigint', required)
    .addColumn('editId', 'text', required)
    .addColumn('editBytes', 'bigint', required)
    .addColumn('delta', 'bytea', required)
    .addPrimaryKeyConstraint('noteEdits_pkey', ['noteId', 'version'])
    .execute();
  await addIndex(db, 'noteEdits', ['noteId', 'editId'], { unique: true });
}
