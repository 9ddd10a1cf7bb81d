import { sql } from 'kysely';

import { addIndex, partOf, required, zero, type Migrating } from './columns';

export async function up(db: Migrating): Promise<void> {
  await db.schema.alterTable('bankAccounts').addColumn('closed', 'bigint', zero).execute();

  const accounts = db.schema.alterTable('connectorAccounts');
  await accounts.addColumn('label', 'bytea').execute();
  await accounts.addColumn('disconnectedAt', 'bigint').execute();

  await db.schema
    .createTable('fileHolders')
    .addColumn('fileId', 'text', partOf('files'))
    .addColumn('connectorAccountId', 'text', partOf('connectorAccounts'))
    .addPrimaryKeyConstraint('fileHolders_key', ['fileId', 'connectorAccountId'])
    .execute();
  await addIndex(db, 'fileHolders', ['connectorAccountId']);
  await sql`
    insert into "fileHolders" ("fileId", "connectorAccountId")
    select id, "connectorAccountId" from files
    where "connectorAccountId" in (select id from "connectorAccounts")`.execute(db);

  await db.schema
    .createTable('suggestedServices')
    .addColumn('ownerId', 'text', partOf('users'))
    .addColumn('slug', 'text', required)
    .addColumn('dismissed', 'bigint', zero)
    .addPrimaryKeyConstraint('suggestedServices_key', ['ownerId', 'slug'])
    .execute();
}
