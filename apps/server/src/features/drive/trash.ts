import type { DriveItem, Page, PageQuery, Topic } from '@docvault/protocol';

import { editDrive, survivingPlace, type DriveEdit } from './edit';
import { requireFile } from './files';
import { requireFolder } from './folders';
import { fileChanged } from './hooks';
import { findFreeName } from './names';
import { presentItem, sealFileDetails, type ItemRow } from './present';
import { subtree } from './tree';
import { notFound } from '../../platform/basics/refusals';
import type { Context } from '../../platform/context';
import { inPage, toPage } from '../../platform/database/paging';

const TABLES = ['files', 'folders'] as const;

/** One of the owner's files or folders, trashed or not. */
export async function requireOwnItem(
  { db }: Context,
  ownerId: string,
  id: string
): Promise<ItemRow> {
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
    await db
      .updateTable(table)
      .set(marks)
      .where(table === 'files' ? 'folderId' : 'id', 'in', subtree(item.id))
      .where('trashedWith', item.trashedWith ? '=' : 'is', item.trashedWith)
      .execute();
  }
}

export async function trashItem(
  context: Context,
  userId: string,
  type: DriveItem['type'],
  id: string
): Promise<void> {
  const requireItem = type === 'file' ? requireFile : requireFolder;
  const { ownerId } = await requireItem(context, userId, id, 'write');
  const topics: Topic[] = type === 'file' ? ['drive', 'shares'] : ['drive', 'papers', 'shares'];
  await editDrive(context, ownerId, topics, async (edit) => {
    const item = await requireItem(edit, userId, id, 'write');
    await markTrashed(edit, item, true);
  });
  await fileChanged(context, { fileId: id });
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
    if (item.type === 'file') {
      const details = sealFileDetails(ownerKey, id, { ...item, name });
      await db
        .updateTable('files')
        .set({ folderId, nameHash, details })
        .where('id', '=', id)
        .execute();
      return { ...item, name, folderId, trashedAt: null };
    }
    await db
      .updateTable('folders')
      .set({ parentId: folderId, nameHash, name: ownerKey.seal('folders.name', id, name) })
      .where('id', '=', id)
      .execute();
    return { ...item, name, parentId: folderId, trashedAt: null };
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
