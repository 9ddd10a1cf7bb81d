import type { ColumnBuilderCallback } from 'kysely';

import { addIndex, ownedTable, required, type Migrating } from './columns';

const goesWith =
  (table: string): ColumnBuilderCallback =>
  (column) =>
    column.references(`${table}.id`).onDelete('cascade');

export async function up(db: Migrating): Promise<void> {
  await ownedTable(db, 'shares')
    .addColumn('itemType', 'text', required)
    .addColumn('fileId', 'text', goesWith('files'))
    .addColumn('folderId', 'text', goesWith('folders'))
    .addColumn('noteId', 'text', goesWith('notes'))
    .addColumn('inviteeEmail', 'text')
    .addColumn('inviteeUserId', 'text', goesWith('users'))
    .addColumn('linkHash', 'text', (column) => column.unique())
    .addColumn('linkToken', 'bytea')
    .addColumn('role', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('revokedAt', 'bigint')
    .execute();
  const lookups = ['ownerId', 'fileId', 'folderId', 'noteId', 'inviteeEmail', 'inviteeUserId'];
  for (const column of lookups) await addIndex(db, 'shares', [column]);
  await ownedTable(db, 'invitationMails').addColumn('sentAt', 'bigint', required).execute();
  await addIndex(db, 'invitationMails', ['ownerId']);
}
