import { zero, type Migrating } from './columns';

export async function up(db: Migrating): Promise<void> {
  for (const column of ['forgottenUpTo', 'previewBytes'])
    await db.schema.alterTable('users').addColumn(column, 'bigint', zero).execute();
}
