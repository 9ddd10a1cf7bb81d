import { partOf, required, type Migrating } from './columns';

export async function up(db: Migrating): Promise<void> {
  await db.schema
    .createTable('vaults')
    .addColumn('ownerId', 'text', (column) => partOf('users')(column).primaryKey())
    .addColumn('keyNonce', 'text', required)
    .addColumn('indexNonce', 'text', required)
    .addColumn('keyInfo', 'bytea', required)
    .addColumn('indexCipher', 'text', required)
    .execute();
  // Clients make the ids, so one user's must not be able to collide with another's.
  await db.schema
    .createTable('vaultItems')
    .addColumn('ownerId', 'text', partOf('users'))
    .addColumn('id', 'text', required)
    .addColumn('sizeBytes', 'bigint', required)
    .addColumn('updatedAt', 'bigint', required)
    .addColumn('nonce', 'text', required)
    .addColumn('cipher', 'text', required)
    .addPrimaryKeyConstraint('vaultItems_key', ['ownerId', 'id'])
    .execute();
}
