import { allPages, MINUTE, type File, type Page, type PageQuery } from '@docvault/protocol';
import type { FastifyReply } from 'fastify';
import type { Readable } from 'node:stream';
import { setImmediate as otherWork } from 'node:timers/promises';
import { ZipFile } from 'yazl';

import { EntryPaths } from './entryPaths';
import { getUser } from './users';
import { callerOf } from '../auth/sessions';
import { listBankAccounts, listTransactions } from '../banks/banks';
import { readContent } from '../content/read';
import type { Context } from '../context';
import { BATCH_ROWS } from '../database/batches';
import { byCreation, inPage, toPage } from '../database/paging';
import { FILE_COLUMNS, presentFile, presentFolder } from '../drive/present';
import { ownNotes } from '../notes/lists';
import { listPapers } from '../papers/papers';

const TICKET_LIFETIME = 5 * MINUTE;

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
): Promise<{ file: File; wrappedKey: Buffer }[]> {
  const key = await keys.of(db, ownerId);
  return readAll(async ({ cursor, limit }) => {
    const rows = await db
      .selectFrom('files')
      .select([...FILE_COLUMNS, 'wrappedKey'])
      .where('ownerId', '=', ownerId)
      .$call(inPage('createdAt', { cursor, limit }))
      .execute();
    return toPage(rows, limit, byCreation, (row) => ({
      file: presentFile(key, row),
      wrappedKey: row.wrappedKey,
    }));
  });
}

/** Adds the files in their folders, to be read only when the archive gets to them. */
async function addDrive(
  context: Context,
  ownerId: string,
  zip: ZipFile,
  paths: EntryPaths
): Promise<(File & { path: string })[]> {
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
      path = paths.inside(placeOf(parent.parentId, trashed), parent.name);
      folderPaths.set(parent.id, path);
      zip.addEmptyDirectory(path);
    }
    return path;
  }
  for (const { id, trashedAt } of folders.values()) placeOf(id, trashedAt !== null);

  let reading: Readable | undefined;
  zip.outputStream.on('close', () => reading?.destroy());
  return files.map(({ file, wrappedKey }) => {
    const path = paths.inside(placeOf(file.folderId, file.trashedAt !== null), file.name);
    // Photos, videos and PDFs are compressed already.
    zip.addReadStreamLazy(
      path,
      { compress: false, size: file.sizeBytes, mtime: new Date(file.updatedAt) },
      async (give) => {
        // Small files come from SQLite with no pause of their own.
        await otherWork();
        if ((zip.outputStream as Readable).destroyed) return;
        reading = readContent(context, { ...file, wrappedKey }).on('error', (error) =>
          zip.emit('error', error)
        );
        give(null, reading);
      }
    );
    return Object.assign(file, { path });
  });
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

/** Streams the archive, so it takes no room on the server and works at full quota. */
export async function sendExport(
  context: Context,
  userId: string,
  reply: FastifyReply
): Promise<FastifyReply> {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  // A broken download must not pass for a whole archive.
  zip.on('error', (error: Error) => output.destroy(error));
  output.on('error', (error) => context.log.error({ err: error }, 'An export failed'));
  const paths = new EntryPaths();
  const addJson = (name: string, value: unknown): void =>
    zip.addBuffer(Buffer.from(JSON.stringify(value, null, 2)), name);

  addJson('account.json', await getUser(context, userId));
  addJson('papers.json', await readAll((query) => listPapers(context, userId, query)));
  addJson('banks.json', await bankData(context, userId));
  for await (const { title, content, updatedAt } of ownNotes(context, userId)) {
    zip.addBuffer(Buffer.from(content), paths.inside('Notes', `${title || 'Untitled'}.txt`), {
      mtime: new Date(updatedAt),
    });
  }
  addJson('files.json', await addDrive(context, userId, zip, paths));
  zip.end();

  const day = new Date(context.clock.now()).toISOString().slice(0, 10);
  return reply
    .type('application/zip')
    .header('content-disposition', `attachment; filename="document-vault-${day}.zip"`)
    .send(output);
}

export async function exportPath({ tokens }: Context, sessionId: string): Promise<string> {
  return `/exports/${await tokens.sign('export', { sessionId }, TICKET_LIFETIME)}`;
}

export async function sendExportByTicket(
  context: Context,
  ticket: string,
  reply: FastifyReply
): Promise<FastifyReply> {
  const { userId } = await callerOf(context, await context.tokens.read('export', ticket));
  return sendExport(context, userId, reply);
}
