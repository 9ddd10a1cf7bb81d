import type { Page, PageQuery } from '@docvault/protocol';
import { setImmediate } from 'node:timers/promises';

import { fileItem, folderItem, type FileItem, type FolderItem } from './target';
import type { Context } from '../../platform/context';
import { BATCH_ROWS } from '../../platform/database/batches';
import { byCreation, inPage, toPage } from '../../platform/database/paging';
import type { Row } from '../../platform/database/schema';
import type { Place } from '../drive/names';
import { subtree } from '../drive/tree';

/** How many files, and how many folders, one request may copy or list at every depth. */
export const TREE_ITEMS = 10_000;

const LISTED = ['id', 'details', 'nameHash', 'sizeBytes', 'createdAt', 'modifiedAt'] as const;

export type Listed = FolderItem | FileItem<Pick<Row<'files'>, (typeof LISTED)[number]>>;

async function* pagesOf<Item>(
  limit: number,
  read: (query: PageQuery) => Promise<Page<Item>>
): AsyncGenerator<Item[]> {
  let cursor: string | undefined;
  do {
    const page = await read({ cursor, limit });
    if (page.items.length > 0) yield page.items;
    cursor = page.nextCursor ?? undefined;
    if (cursor) await setImmediate();
  } while (cursor);
}

/** What is directly in a folder, a batch at a time. */
export async function* membersOf(
  { db, keys }: Context,
  { ownerId, folderId }: Place,
  limit = BATCH_ROWS
): AsyncGenerator<Listed[]> {
  const key = await keys.of(db, ownerId);
  const folders = db
    .selectFrom('folders')
    .selectAll()
    .where('parentId', folderId ? '=' : 'is', folderId)
    .where('ownerId', '=', ownerId)
    .where('trashedAt', 'is', null);
  yield* pagesOf(limit, async (query) => {
    const rows = await folders.$call(inPage('createdAt', query)).execute();
    return toPage(rows, query.limit, byCreation, (row) => folderItem(key, row));
  });
  const files = db
    .selectFrom('files')
    .select(LISTED)
    .where('folderId', folderId ? '=' : 'is', folderId)
    .where('ownerId', '=', ownerId)
    .where('trashedAt', 'is', null);
  yield* pagesOf(limit, async (query) => {
    const rows = await files.$call(inPage('createdAt', query)).execute();
    return toPage(rows, query.limit, byCreation, (row) => fileItem(key, row));
  });
}

export async function isHugeTree({ db }: Context, { ownerId, folderId }: Place): Promise<boolean> {
  for (const table of ['folders', 'files'] as const) {
    const oneTooMany = await db
      .selectFrom(table)
      .select('id')
      .where('ownerId', '=', ownerId)
      .where('trashedAt', 'is', null)
      .$if(folderId !== null, (items) =>
        items.where(table === 'files' ? 'folderId' : 'parentId', 'in', subtree(folderId!))
      )
      .limit(1)
      .offset(TREE_ITEMS)
      .executeTakeFirst();
    if (oneTooMany) return true;
  }
  return false;
}
