import { addIndex, ownedTable, partOf, primary, required, type Migrating } from './columns';

export async function up(db: Migrating): Promise<void> {
  await ownedTable(db, 'papers')
    .addColumn('fileId', 'text', partOf('files'))
    .addColumn('type', 'text', required)
    .addColumn('issuer', 'bytea')
    .addColumn('amountCents', 'bigint')
    .addColumn('currency', 'text', required)
    .addColumn('issuedOn', 'text')
    .addColumn('expiresOn', 'text')
    .addColumn('slug', 'text')
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await addIndex(db, 'papers', ['ownerId', 'createdAt', 'id']);
  await addIndex(db, 'papers', ['fileId'], { unique: true });

  await ownedTable(db, 'bankAccounts')
    .addColumn('connectorAccountId', 'text', partOf('connectorAccounts'))
    .addColumn('label', 'bytea', required)
    .addColumn('ibanMasked', 'bytea', required)
    .addColumn('balanceCents', 'bigint', required)
    .addColumn('currency', 'text', required)
    .addColumn('updatedAt', 'bigint', required)
    .execute();
  await addIndex(db, 'bankAccounts', ['ownerId']);
  await addIndex(db, 'bankAccounts', ['connectorAccountId']);

  await db.schema
    .createTable('transactions')
    .addColumn('id', 'text', primary)
    .addColumn('bankAccountId', 'text', partOf('bankAccounts'))
    .addColumn('date', 'text', required)
    .addColumn('amountCents', 'bigint', required)
    .addColumn('wording', 'bytea', required)
    .addColumn('paperId', 'text', (column) => column.references('papers.id').onDelete('set null'))
    .execute();
  await addIndex(db, 'transactions', ['bankAccountId', 'date', 'id']);
  await addIndex(db, 'transactions', ['bankAccountId', 'amountCents']);
  await addIndex(db, 'transactions', ['paperId']);
}
