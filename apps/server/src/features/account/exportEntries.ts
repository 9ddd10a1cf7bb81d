import { allPages, type File, type Page, type PageQuery } from '@docvault/protocol';
import { setImmediate as otherWork } from 'node:timers/promises';

import { readContent } from '../../content/read';
import { EntryPaths } from '../../platform/archive/entryPaths';
import type { Entry } from '../../platform/archive/zip';
import type { Context } from '../../platform/context';
import { BATCH_ROWS, batches } from '../../platform/database/batches';
import { byCreation, inPage, toPage } from '../../platform/database/paging';
import { listBankAccounts, listTransactions } from '../banks/banks';
import { FILE_COLUMNS, presentFile, presentFolder } from '../drive/present';
import { ownNotes } from '../notes/lists';
import { listPapers } from '../papers/lists';
import { getUser } from '../users/users';

const json = (value: object): string => JSON.stringify(value, null, 2);

/** In batches, since the whole may run to tens of megabytes. */
function* jsonList(items: object[]): Generator<string> {
  yield '[';
  for (const [index, batch] of [...batches(items)].entries())
    yield (index > 0 ? ', ' : '') + batch.map(json).join(', ');
  yield ']';
}

/** In short pages, with a turn for other requests before each. */
function readAll<Item>(readPage: (query: PageQuery) => Promise<Page<Item>>): Promise<Item[]> {
  return allPages(async (cursor) => {
    await otherWork();
    return readPage({ cursor, limit: BATCH_ROWS });
  });
}

/** Trashed ones included. */
async function ownFiles(
  { db, keys }: Context,
  ownerId: string
): Promise<{ file: File; contentId: string }[]> {
  const key = await keys.of(db, ownerId);
  return readAll(async ({ cursor, limit }) => {
    const rows = await db
      .selectFrom('files')
      .select([...FILE_COLUMNS, 'contentId'])
      .where('ownerId', '=', ownerId)
      .$call(inPage('createdAt', { cursor, limit }))
      .execute();
    return toPage(rows, limit, byCreation, (row) => ({
      file: presentFile(key, row),
      contentId: row.contentId,
    }));
  });
}

async function* driveEntries(
  context: Context,
  ownerId: string,
  paths: EntryPaths
): AsyncGenerator<Entry> {
  const { db, keys } = context;
  const key = await keys.of(db, ownerId);
  const files = await ownFiles(context, ownerId);
  const folderRows = await db
    .selectFrom('folders')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .execute();
  const folders = new Map(folderRows.map((row) => [row.id, presentFolder(key, row)]));
  const folderPaths = new Map<string, string>();

  // An item that was trashed by itself sits at the top of the trash.
  function placeOf(parentId: string | null, trashed: boolean): string {
    const parent = folders.get(parentId ?? '');
    if (!parent || Boolean(parent.trashedAt) !== trashed) return trashed ? 'Trash' : 'Files';
    let path = folderPaths.get(parent.id);
    if (!path) {
      path = paths.folderIn(placeOf(parent.parentId, trashed), parent.name);
      folderPaths.set(parent.id, path);
    }
    return path;
  }
  const places = [...folders.values()].map(({ id, trashedAt }) => placeOf(id, trashedAt !== null));
  for (const name of new Set(places)) yield { name };

  const listed: (File & { path: string | null })[] = [];
  for (const { file, contentId } of files) {
    const path = paths.fileIn(placeOf(file.folderId, file.trashedAt !== null), file.name);
    // Small files come from SQLite with no pause of their own.
    await otherWork();
    const bytes = readContent(context, { contentId, ...file });
    let isMissing = false;
    yield { name: path, bytes, date: file.modifiedAt, onMissing: () => (isMissing = true) };
    listed.push(Object.assign(file, { path: isMissing ? null : path }));
  }
  yield { name: 'files.json', text: jsonList(listed) };
}

async function bankData(context: Context, ownerId: string): Promise<object[]> {
  const accounts = await readAll((query) => listBankAccounts(context, ownerId, query));
  return Promise.all(
    accounts.map(async (account) => ({
      ...account,
      transactions: await readAll((query) => listTransactions(context, ownerId, account.id, query)),
    }))
  );
}

/** All that an export holds. Each entry is read only when the archive gets to it. */
export async function* exportEntries(context: Context, userId: string): AsyncGenerator<Entry> {
  const paths = new EntryPaths();
  yield { name: 'account.json', text: [json(await getUser(context, userId))] };
  const papers = await readAll((query) => listPapers(context, userId, query));
  yield { name: 'papers.json', text: jsonList(papers) };
  yield { name: 'banks.json', text: jsonList(await bankData(context, userId)) };
  for await (const { title, content, updatedAt } of ownNotes(context, userId)) {
    const name = paths.fileIn('Notes', `${title || 'Untitled'}.txt`);
    yield { name, text: [content], date: updatedAt };
  }
  yield* driveEntries(context, userId, paths);
}
