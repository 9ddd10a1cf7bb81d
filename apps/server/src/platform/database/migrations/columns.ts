import type { ColumnDefinitionBuilder, CreateTableBuilder, Kysely } from 'kysely';

// Types that mean the same in SQLite and PostgreSQL: `text`, `bigint` (counts, 0/1, epoch
// milliseconds) and `bytea`.

export type Migrating = Kysely<unknown>;

export const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull();
export const primary = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull().primaryKey();
export const zero = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull().defaultTo(0);

/** A row that goes when the row of `table` that it names goes. */
export const partOf =
  (table: string) =>
  (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
    column.notNull().references(`${table}.id`).onDelete('cascade');

/** A table with an `id` and an `ownerId`, whose rows are purged with their owner. */
export function ownedTable(db: Migrating, name: string): CreateTableBuilder<string, string> {
  return db.schema
    .createTable(name)
    .addColumn('id', 'text', primary)
    .addColumn('ownerId', 'text', partOf('users'));
}

export async function addIndex(
  db: Migrating,
  table: string,
  columns: string[],
  { unique = false } = {}
): Promise<void> {
  const index = db.schema
    .createIndex([table, ...columns].join('_'))
    .on(table)
    .columns(columns);
  await (unique ? index.unique() : index).execute();
}
