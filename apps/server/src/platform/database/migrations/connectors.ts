import { addIndex, ownedTable, partOf, primary, required, zero, type Migrating } from './columns';

export async function up(db: Migrating): Promise<void> {
  await ownedTable(db, 'connectorAccounts')
    .addColumn('slug', 'text', required)
    .addColumn('encryptedCredentials', 'bytea')
    .addColumn('nonce', 'bytea')
    .addColumn('state', 'text', required)
    .addColumn('runId', 'text')
    .addColumn('aliveAt', 'bigint')
    .addColumn('failures', 'bigint', zero)
    .addColumn('nextRetryAt', 'bigint')
    .addColumn('lastRunAt', 'bigint')
    .addColumn('lastSuccessAt', 'bigint')
    .addColumn('lastError', 'text')
    .addColumn('challenge', 'bytea')
    .addColumn('savedState', 'bytea')
    .addColumn('docCount', 'bigint', zero)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await addIndex(db, 'connectorAccounts', ['ownerId']);
  await addIndex(db, 'connectorAccounts', ['state']);
  await db.schema
    .createTable('fetchedReferences')
    .addColumn('id', 'text', primary)
    .addColumn('connectorAccountId', 'text', partOf('connectorAccounts'))
    .execute();
  await addIndex(db, 'fetchedReferences', ['connectorAccountId']);
}
