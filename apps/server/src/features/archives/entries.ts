import { setImmediate as otherWork } from 'node:timers/promises';

import { readContent } from '../../content/read';
import { EntryPaths } from '../../platform/archive/entryPaths';
import type { Entry } from '../../platform/archive/zip';
import { toTimestamp } from '../../platform/basics/clock';
import type { Context } from '../../platform/context';
import { BATCH_ROWS } from '../../platform/database/batches';
import { byCreation, inPage, toPage } from '../../platform/database/paging';
import type { Row } from '../../platform/database/schema';
import { openFileDetails, presentFolder } from '../drive/present';
import type { Selected } from '../drive/selected';

export type ItemEntry = Entry & { fileId?: string };

async function* filesIn({ db }: Context, folder: Row<'folders'>): AsyncGenerator<Row<'files'>> {
  let cursor: string | undefined;
  do {
    const rows = await db
      .selectFrom('files')
      .selectAll()
      .where('ownerId', '=', folder.ownerId)
      .where('folderId', '=', folder.id)
      .where('trashedAt', 'is', null)
      .$call(inPage('createdAt', { cursor, limit: BATCH_ROWS }))
      .execute();
    const page = await toPage(rows, BATCH_ROWS, byCreation, (row) => row);
    yield* page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

/** The items at the top of an archive, with all that is in them. The caller has checked access. */
export function entriesOf(
  context: Context,
  selected: Selected,
  paths = new EntryPaths()
): AsyncGenerator<ItemEntry> {
  const { db, keys } = context;

  async function* under(
    parent: string,
    files: Iterable<Row<'files'>> | AsyncIterable<Row<'files'>>,
    folders: Row<'folders'>[]
  ): AsyncGenerator<ItemEntry> {
    for await (const file of files) {
      const { name } = openFileDetails(await keys.of(db, file.ownerId), file);
      // Small files come from SQLite with no pause of their own.
      await otherWork();
      yield {
        fileId: file.id,
        name: paths.fileIn(parent, name),
        bytes: readContent(context, file),
        date: toTimestamp(file.modifiedAt),
      };
    }
    for (const folder of folders) {
      const { name } = presentFolder(await keys.of(db, folder.ownerId), folder);
      const path = paths.folderIn(parent, name);
      if (path !== parent) yield { name: path };
      const inner = await db
        .selectFrom('folders')
        .selectAll()
        .where('parentId', '=', folder.id)
        .where('trashedAt', 'is', null)
        .execute();
      yield* under(path, filesIn(context, folder), inner);
    }
  }

  return under('', selected.files, selected.folders);
}
