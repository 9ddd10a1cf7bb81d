import type { Migrating } from './columns';

export async function up(db: Migrating): Promise<void> {
  await db.schema.alterTable('users').dropColumn('purgeClaimedUntil').execute();
}
