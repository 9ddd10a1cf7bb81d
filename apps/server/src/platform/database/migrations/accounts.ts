import { addIndex, ownedTable, primary, required, zero, type Migrating } from './columns';

export async function up(db: Migrating): Promise<void> {
  await db.schema
    .createTable('serverFacts')
    .addColumn('name', 'text', primary)
    .addColumn('value', 'text', required)
    .execute();
  await db.schema
    .createTable('users')
    .addColumn('id', 'text', primary)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('wrappedKey', 'bytea')
    .addColumn('quotaBytes', 'bigint', required)
    .addColumn('usedBytes', 'bigint', zero)
    .addColumn('reservedBytes', 'bigint', zero)
    .addColumn('changeCounter', 'bigint', zero)
    .addColumn('totpSecret', 'bytea')
    .addColumn('totpPendingSecret', 'bytea')
    .addColumn('totpLastStep', 'bigint', zero)
    .addColumn('totpFailures', 'bigint', zero)
    .addColumn('lockedUntil', 'bigint', zero)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('deletionRequestedAt', 'bigint')
    .addColumn('purgeClaimedUntil', 'bigint', zero)
    .execute();
  await db.schema
    .createTable('emailCodes')
    .addColumn('emailHash', 'text', primary)
    .addColumn('codeHash', 'text')
    .addColumn('expiresAt', 'bigint', required)
    .addColumn('tries', 'bigint', zero)
    .addColumn('sends', 'bigint', zero)
    .addColumn('sendsResetAt', 'bigint', required)
    .execute();
  await db.schema
    .createTable('blockedAddresses')
    .addColumn('emailHash', 'text', primary)
    .addColumn('until', 'bigint', required)
    .execute();
  await ownedTable(db, 'sessions')
    .addColumn('tokenHash', 'text', required)
    .addColumn('refreshedAt', 'bigint', required)
    .execute();
  await addIndex(db, 'sessions', ['ownerId']);
  await ownedTable(db, 'recoveryCodes').execute();
  await addIndex(db, 'recoveryCodes', ['ownerId']);
}
