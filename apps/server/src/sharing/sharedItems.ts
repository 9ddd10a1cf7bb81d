import type { File, Folder, Note } from '@docvault/protocol';

import { notFound, type Item } from './access';
import type { Context } from '../context';
import type { Row } from '../database/schema';
import { FILE_COLUMNS, presentFile, presentFolder } from '../drive/present';
import { readNote } from '../notes/notes';

export type SharedItem = { name: string } & (
  | { type: 'file'; file: File; row: Row<'files'> }
  | { type: 'folder'; folder: Folder }
  | { type: 'note'; note: Note }
);

export interface FolderContent {
  folders: Folder[];
  files: File[];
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

export async function readFolderContent(
  { db, keys }: Context,
  { id, ownerId }: Folder
): Promise<FolderContent> {
  const key = await keys.of(db, ownerId);
  const folders = await db
    .selectFrom('folders')
    .selectAll()
    .where('parentId', '=', id)
    .where('trashedAt', 'is', null)
    .execute();
  const files = await db
    .selectFrom('files')
    .select(FILE_COLUMNS)
    .where('folderId', '=', id)
    .where('trashedAt', 'is', null)
    .execute();
  return {
    folders: folders.map((row) => presentFolder(key, row)),
    files: files.map((row) => presentFile(key, row)),
  };
}
