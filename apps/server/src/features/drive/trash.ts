import {
  ApiError,
  hasCode,
  type DriveItem,
  type Page,
  type PageQuery,
  type Topic,
} from '@docvault/protocol';

import { editDrive, mayWriteIn, survivingPlace, type DriveEdit } from './edit';
import { requireFile } from './files';
import { requireFolder } from './folders';
import { fileChanged } from './hooks';
import { findFreeName } from './names';
import { editFileDetails, presentItem, type ItemRow } from './present';
import { findRemoved } from './removed';
import { subtree } from './tree';
import { notFound } from '../../platform/basics/refusals';
import type { Context } from '../../platform/context';
import { batches } from '../../platform/database/batches';
import { inPage, toPage } from '../../platform/database/paging';

const TABLES = ['files', 'folders'] as const;

/** One of the owner's files or folders, trashed or not. */
async function requireOwnItem({ db }: Context, ownerId: string, id: string): Promise<ItemRow> {
  for (const table of TABLES) {
    const row = await db
      .selectFrom(table)
      .selectAll()
      .where('id', '=', id)
      .where('ownerId', '=', ownerId)
      .executeTakeFirst();
    if (row) return row as ItemRow;
  }
  throw notFound();
}

const parentOf = (row: ItemRow): string | null => ('details' in row ? row.folderId : row.parentId);

/** Marks an item, and what is under it and in the same state. The rest keeps its own fate. */
async function markTrashed(
  { db, version, clock }: DriveEdit,
  item: ItemRow,
  trashed: boolean
): Promise<void> {
  const marks = trashed
    ? { trashedAt: clock.now(), trashedWith: item.id, version }
    : { trashedAt: null, trashedWith: null, version };
  if ('details' in item) {
    await db.updateTable('files').set(marks).where('id', '=', item.id).execute();
    return;
  }
  for (const table of TABLES) {
    const rows = await db
      .selectFrom(table)
      .select('id')
      .where(table === 'files' ? 'folderId' : 'id', 'in', subtree(item.id))
      .where('trashedWith', item.trashedWith ? '=' : 'is', item.trashedWith)
      .execute();
    for (const ids of batches(rows.map(({ id }) => id)))
      await db.updateTable(table).set(marks).where('id', 'in', ids).execute();
  }
}

/** Trashing takes an item out of its folder, so an editor cannot trash the very item that is shared. */
async function requireRemovable(
  context: Context,
  userId: string,
  type: DriveItem['type'],
  id: string
): Promise<ItemRow> {
  const item = await (type === 'file' ? requireFile : requireFolder)(context, userId, id, 'write');
  if (!(await mayWriteIn(context, userId, { ownerId: item.ownerId, folderId: parentOf(item) })))
    throw new ApiError(
      'forbidden',
      'Only its owner can delete a shared item; a member can leave it'
    );
  return item;
}

export async function trashItem(
  context: Context,
  userId: string,
  type: DriveItem['type'],
  id: string
): Promise<void> {
  const topics: Topic[] = type === 'file' ? ['drive', 'shares'] : ['drive', 'papers', 'shares'];
  try {
    const { ownerId } = await requireRemovable(context, userId, type, id);
    await editDrive(context, ownerId, topics, async (edit) =>
      markTrashed(edit, await requireRemovable(edit, userId, type, id), true)
    );
  } catch (error) {
    // An earlier try may have done it, and lost its reply.
    const removed = hasCode(error, 'notFound') && (await findRemoved(context, id));
    if (!removed || !(await mayWriteIn(context, userId, removed))) throw error;
  }
  await fileChanged(context, { fileId: id });
}

/** Trashes those of the owner's files that are not yet. It may run inside a transaction. */
export function trashFiles(context: Context, ownerId: string, ids: string[]): Promise<void> {
  return editDrive(context, ownerId, ['drive', 'papers', 'shares'], async (edit) => {
    const { db, clock, version } = edit;
    for (const batch of batches(ids))
      await db
        .updateTable('files')
        .set((file) => ({ trashedAt: clock.now(), trashedWith: file.ref('id'), version }))
        .where('id', 'in', batch)
        .where('trashedAt', 'is', null)
        .execute();
  });
}

export function restoreItem(context: Context, ownerId: string, id: string): Promise<DriveItem> {
  return editDrive(context, ownerId, ['drive', 'papers', 'shares'], async (edit) => {
    const { db, ownerKey } = edit;
    const row = await requireOwnItem(edit, ownerId, id);
    const item = presentItem(ownerKey, row);
    if (row.trashedAt === null) return item;

    const place = await survivingPlace(edit, parentOf(row));
    const { folderId } = place;
    const { name, nameHash } = await findFreeName(edit, place, item.name);
    await markTrashed(edit, row, false);
    const placed =
      'details' in row
        ? db
            .updateTable('files')
            .set({ folderId, nameHash, details: editFileDetails(ownerKey, row, { name }) })
            .where('id', '=', id)
        : db
            .updateTable('folders')
            .set({ parentId: folderId, nameHash, name: ownerKey.seal('folders.name', id, name) })
            .where('id', '=', id);
    await placed.execute();
    return presentItem(ownerKey, await requireOwnItem(edit, ownerId, id));
  });
}

export async function listTrash(
  { db, keys }: Context,
  ownerId: string,
  { cursor, limit }: PageQuery
): Promise<Page<DriveItem>> {
  const key = await keys.of(db, ownerId);
  const found = await Promise.all(
    TABLES.map((table) =>
      db
        .selectFrom(table)
        .selectAll()
        .where('ownerId', '=', ownerId)
        .where('trashedWith', 'is not', null)
        .whereRef('trashedWith', '=', 'id')
        .$call(inPage('trashedAt', { cursor, limit }, 'desc'))
        .execute()
    )
  );
  const rows = (found.flat() as ItemRow[]).sort(
    (a, b) => Number(b.trashedAt) - Number(a.trashedAt) || (a.id < b.id ? 1 : -1)
  );
  return toPage(
    rows,
    limit,
    (row) => [row.trashedAt, row.id],
    (row) => presentItem(key, row)
  );
}
