import { allPages, limits, MINUTE, type File } from '@docvault/protocol';
import type { FastifyReply } from 'fastify';
import type { Readable } from 'node:stream';
import { ZipFile } from 'yazl';

import { EntryPaths } from './entryPaths';
import { getUser } from './users';
import { callerOf } from '../auth/sessions';
import { listBankAccounts, listTransactions } from '../banks/banks';
import { readContent } from '../content/read';
import type { Context } from '../context';
import { presentFile, presentFolder } from '../drive/present';
import { ownNotes } from '../notes/lists';
import { listPapers } from '../papers/papers';

const TICKET_LIFETIME = 5 * MINUTE;
const limit = limits.pageItems;

/** Adds the files in their folders, to be read only when the archive gets to them. */
async function addDrive(
  context: Context,
  ownerId: string,
  zip: ZipFile,
  paths: EntryPaths
): Promise<(File & { path: string })[]> {
  const { db, keys } = context;
  const key = await keys.of(db, ownerId);
  const files = await db
    .selectFrom('files')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .orderBy('createdAt')
    .execute();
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
  return files.map((row) => {
    const file = presentFile(key, row);
    const path = paths.inside(placeOf(file.folderId, file.trashedAt !== null), file.name);
    // Photos, videos and PDFs are compressed already.
    zip.addReadStreamLazy(
      path,
      { compress: false, size: file.sizeBytes, mtime: new Date(file.updatedAt) },
      (give) => {
        reading = readContent(context, row).on('error', (error) => zip.emit('error', error));
        give(null, reading);
      }
    );
    return { ...file, path };
  });
}

async function bankData(context: Context, ownerId: string): Promise<object[]> {
  const accounts = await allPages((cursor) =>
    listBankAccounts(context, ownerId, { cursor, limit })
  );
  return Promise.all(
    accounts.map(async (account) => ({
      ...account,
      transactions: await allPages((cursor) =>
        listTransactions(context, ownerId, account.id, { cursor, limit })
      ),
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
  addJson(
    'papers.json',
    await allPages((cursor) => listPapers(context, userId, { cursor, limit }))
  );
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
