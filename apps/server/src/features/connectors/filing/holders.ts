import type { Context } from '../../../platform/context';
import { batches } from '../../../platform/database/batches';
import { editDrive } from '../../drive/edit';
import { trashFiles } from '../../drive/trash';

// A fetched file belongs to one account, and others may hold it too. One that belongs to none was
// discarded on a disconnection. A file that the user stored belongs to none, and is never touched.

export async function addHolder(
  { db }: Context,
  fileId: string,
  connectorAccountId: string
): Promise<void> {
  await db
    .insertInto('fileHolders')
    .values({ fileId, connectorAccountId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function countDocuments(
  { db }: Context,
  accountId: string,
  added: number
): Promise<void> {
  await db
    .updateTable('connectorAccounts')
    .set((row) => ({ docCount: row('docCount', '+', added) }))
    .where('id', '=', accountId)
    .execute();
}

/** Makes fetched files, and their papers, those of an account or of none. */
export function handOver(
  context: Context,
  ownerId: string,
  fileIds: string[],
  accountId: string | null
): Promise<void> {
  return editDrive(context, ownerId, ['drive', 'papers', 'connectors'], async (edit) => {
    const { db, version } = edit;
    for (const batch of batches(fileIds)) {
      await db
        .updateTable('files')
        .set({ connectorAccountId: accountId, version })
        .where('id', 'in', batch)
        .execute();
      if (!accountId) continue;
      const slug = db.selectFrom('connectorAccounts').select('slug').where('id', '=', accountId);
      await db.updateTable('papers').set({ slug }).where('fileId', 'in', batch).execute();
      await countDocuments(edit, accountId, batch.length);
    }
  });
}

/** Trashes what only this account holds. The rest passes to another holder. */
export async function discardFetched(
  context: Context,
  ownerId: string,
  accountId: string
): Promise<void> {
  const { db } = context;
  // Whoever connects the service again expects its documents again.
  for (const table of ['fetchedReferences', 'fileHolders'] as const)
    await db.deleteFrom(table).where('connectorAccountId', '=', accountId).execute();
  const files = await db
    .selectFrom('files')
    .leftJoin('fileHolders', 'fileHolders.fileId', 'files.id')
    .select(({ fn }) => [
      'files.id',
      fn.min<string | null>('fileHolders.connectorAccountId').as('heir'),
    ])
    .where('files.ownerId', '=', ownerId)
    .where('files.connectorAccountId', '=', accountId)
    .groupBy('files.id')
    .execute();
  for (const heir of new Set(files.map((file) => file.heir))) {
    const ids = files.flatMap((file) => (file.heir === heir ? file.id : []));
    await handOver(context, ownerId, ids, heir);
    if (!heir) await trashFiles(context, ownerId, ids);
  }
}
