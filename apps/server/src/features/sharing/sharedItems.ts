import type { File, Folder, Note } from '@docvault/protocol';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

import { notFound } from '../../platform/basics/refusals';
import type { Context } from '../../platform/context';
import { byCreation, inPage, toPage } from '../../platform/database/paging';
import type { Row } from '../../platform/database/schema';
import type { Item } from '../access/access';
import { pageOfFiles } from '../drive/files';
import { presentFile, presentFolder } from '../drive/present';
import { readNote } from '../notes/notes';

// Anyone who holds a link can ask for its page, which must therefore stay cheap.
const FILES_PER_PAGE = 1000;

export type SharedItem = { name: string } & (
  | { type: 'file'; file: File; row: Row<'files'> }
  | { type: 'folder'; folder: Folder }
  | { type: 'note'; note: Note }
);

export interface FolderContent {
  folders: Folder[];
  files: File[];
  nextCursor: string | null;
}

/** The caller has checked access. */
export async function readItem(
  context: Context,
  ownerId: string,
  { type, id }: Item
): Promise<SharedItem> {
  const { db, keys } = context;
  if (type === 'note') {
    const note = await readNote(context, id);
    return { type, name: note.title, note };
  }
  const key = await keys.of(db, ownerId);
  if (type === 'file') {
    const row = await db
      .selectFrom('files')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow(notFound);
    const file = presentFile(key, row);
    return { type, name: file.name, file, row };
  }
  const row = await db
    .selectFrom('folders')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  const folder = presentFolder(key, row);
  return { type, name: folder.name, folder };
}

/** Names are sealed, so files are paged in order of arrival. The first page has the folders. */
export async function readFolderContent(
  context: Context,
  { id, ownerId }: Folder,
  cursor: string | undefined
): Promise<FolderContent> {
  const { db, keys } = context;
  const key = await keys.of(db, ownerId);
  const folders = cursor
    ? []
    : await db
        .selectFrom('folders')
        .selectAll()
        .where('parentId', '=', id)
        .where('trashedAt', 'is', null)
        .execute();
  const { items, nextCursor } = await pageOfFiles(context, { ownerId, folderId: id }, 'asc', {
    cursor,
    limit: FILES_PER_PAGE,
  });
  return { folders: folders.map((row) => presentFolder(key, row)), files: items, nextCursor };
}

/** For a query on files or folders: those of a selection that are not in the trash. */
export const selectedIn = (shareId: string): RawBuilder<SqlBool> =>
  sql`("trashedAt" is null and id in (select "itemId" from "selectedItems" where "shareId" = ${shareId}))`;

export async function readSelectionContent(
  { db, keys }: Context,
  { id, ownerId }: Row<'shares'>,
  cursor: string | undefined
): Promise<FolderContent> {
  const key = await keys.of(db, ownerId);
  const folders = cursor
    ? []
    : await db.selectFrom('folders').selectAll().where(selectedIn(id)).execute();
  const rows = await db
    .selectFrom('files')
    .selectAll()
    .where(selectedIn(id))
    .$call(inPage('createdAt', { cursor, limit: FILES_PER_PAGE }))
    .execute();
  const page = await toPage(rows, FILES_PER_PAGE, byCreation, (row) => presentFile(key, row));
  return {
    folders: folders.map((row) => presentFolder(key, row)),
    files: page.items,
    nextCursor: page.nextCursor,
  };
}
