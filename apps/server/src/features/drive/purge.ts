import { ApiError, DAY } from '@docvault/protocol';
import { sql, type Expression, type SqlBool } from 'kysely';

import { editDrive, type DriveEdit } from './edit';
import { dropVersions, releaseContents } from './release';
import { findRemoved } from './removed';
import { addUsage } from './usage';
import type { Context } from '../../platform/context';
import { BATCH_ROWS, untilShortBatch } from '../../platform/database/batches';

const TRASH_LIFETIME = 30 * DAY;

async function deleteFiles(edit: DriveEdit, ids: string[]): Promise<void> {
  await dropVersions(edit, 'fileId', ids);
  const files = await edit.db
    .deleteFrom('files')
    .where('id', 'in', ids)
    .returning(['contentId', 'sizeBytes'])
    .execute();
  await releaseContents(edit, 'usedBytes', files);
}

async function deleteFolders(edit: DriveEdit, ids: string[]): Promise<void> {
  await edit.db.deleteFrom('folders').where('id', 'in', ids).execute();
  await addUsage(edit, { folderCount: -ids.length });
}

export async function deleteRows(
  edit: DriveEdit,
  table: 'files' | 'folders',
  ids: string[]
): Promise<void> {
  const { db, owner, version } = edit;
  await (table === 'files' ? deleteFiles : deleteFolders)(edit, ids);
  await db
    .insertInto('deletedItems')
    .values(ids.map((id) => ({ id, ownerId: owner.id, version })))
    .execute();
}

/** In short transactions, so that a huge trash does not hold up everyone else. */
async function purgeTrash(
  context: Context,
  ownerId: string,
  chosen: Expression<SqlBool>
): Promise<void> {
  for (const table of ['files', 'folders'] as const)
    await untilShortBatch(() =>
      // Papers and their links have been hidden since their files were trashed.
      editDrive(context, ownerId, ['drive', 'account'], async (edit) => {
        const rows = await edit.db
          .selectFrom(table)
          .select('id')
          .where('ownerId', '=', ownerId)
          .where('trashedWith', 'is not', null)
          .where(chosen)
          .limit(BATCH_ROWS)
          .execute();
        const ids = rows.map(({ id }) => id);
        if (ids.length > 0) await deleteRows(edit, table, ids);
        return ids.length;
      })
    );
}

export function emptyTrash(context: Context, ownerId: string): Promise<void> {
  return purgeTrash(context, ownerId, sql.lit(true));
}

export async function removeFromTrash(
  context: Context,
  ownerId: string,
  id: string
): Promise<void> {
  const item = await findRemoved(context, id);
  if (item?.ownerId !== ownerId || item.trashedWith !== id)
    throw new ApiError('notFound', 'Not in the trash');
  await purgeTrash(context, ownerId, sql`"trashedWith" = ${id}`);
}

export async function purgeOldTrash(context: Context): Promise<void> {
  const expired = sql<SqlBool>`"trashedAt" <= ${context.trustedTime.now() - TRASH_LIFETIME}`;
  const { rows } = await sql<{ id: string }>`
    select id from users where "deletionRequestedAt" is null and id in (
      select "ownerId" from files where "trashedWith" is not null and ${expired}
      union select "ownerId" from folders where "trashedWith" is not null and ${expired}
    )`.execute(context.db);
  for (const { id } of rows) await purgeTrash(context, id, expired);
}
