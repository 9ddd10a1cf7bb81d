import { MINUTE, type ArchiveTicket, type NewArchive } from '@docvault/protocol';
import type { FastifyReply } from 'fastify';
import { randomUUID } from 'node:crypto';

import { entriesOf } from './entries';
import { EntryPaths } from '../../platform/archive/entryPaths';
import { sendArchive } from '../../platform/archive/sendArchive';
import type { Entry } from '../../platform/archive/zip';
import type { Caller } from '../../platform/basics/caller';
import { toTimestamp } from '../../platform/basics/clock';
import { notFound } from '../../platform/basics/refusals';
import { inTransaction, type Context } from '../../platform/context';
import { lockOwner } from '../../platform/database/lockOwner';
import type { Exchange } from '../../platform/router';
import { callerOf } from '../auth/sessions';
import { presentFolder } from '../drive/present';
import { requireSelected, type Selected } from '../drive/selected';
import { papersOfFiles } from '../papers/lists';

const TICKET_LIFETIME = 5 * MINUTE;
const TICKETS_PER_USER = 32;

type Wanted = Required<NewArchive>;

async function nameOf({ db, keys, clock }: Context, { files, folders }: Selected): Promise<string> {
  const [folder] = folders;
  return folder && files.length + folders.length === 1
    ? `${presentFolder(await keys.of(db, folder.ownerId), folder).name}.zip`
    : `documents-${toTimestamp(clock.now()).slice(0, 10)}.zip`;
}

/** Thousands of ids do not fit in an address, so they wait in the database, where any node finds them. */
export async function issueArchiveTicket(
  context: Context,
  { userId: ownerId, sessionId }: Caller,
  origin: string,
  wanted: Wanted
): Promise<ArchiveTicket> {
  const name = await nameOf(context, await requireSelected(context, ownerId, wanted, 'read'));
  const id = randomUUID();
  await inTransaction(context, async ({ db, clock }) => {
    const { changeCounter: sequence } = await lockOwner(db, ownerId);
    await db
      .insertInto('archives')
      .values({ id, ownerId, sequence, wanted: JSON.stringify(wanted), createdAt: clock.now() })
      .execute();
    const latest = db
      .selectFrom('archives')
      .select('id')
      .where('ownerId', '=', ownerId)
      .orderBy('sequence', 'desc')
      .limit(TICKETS_PER_USER);
    await db
      .deleteFrom('archives')
      .where('ownerId', '=', ownerId)
      .where('id', 'not in', latest)
      .execute();
  });
  const ticket = await context.tokens.sign('archive', { sessionId, itemId: id }, TICKET_LIFETIME);
  return { url: `${origin}/archives/${ticket}`, name };
}

async function* entriesAndTable(
  context: Context,
  userId: string,
  selected: Selected,
  { language }: Wanted
): AsyncGenerator<Entry> {
  const { DIALECTS, tableOf } = await import('./table');
  const paths = new EntryPaths();
  const names = new Map<string, string>();
  for await (const entry of entriesOf(context, selected, paths)) {
    if (entry.fileId) names.set(entry.fileId, entry.name);
    yield entry;
  }
  const papers = await papersOfFiles(context, userId, [...names.keys()]);
  const rows = papers.map((paper) => ({ ...paper, fileName: names.get(paper.fileId)! }));
  yield { name: paths.fileIn('', DIALECTS[language].fileName), text: [tableOf(rows, language)] };
}

/** A ticket gives no more than its holder's sign-in and access still do. */
export async function sendArchiveByTicket(
  context: Context,
  ticket: string,
  exchange: Exchange
): Promise<FastifyReply> {
  const grant = await context.tokens.read('archive', ticket);
  const { userId } = await callerOf(context, grant);
  const row = await context.db
    .selectFrom('archives')
    .select('wanted')
    .where('id', '=', grant?.itemId ?? '')
    .executeTakeFirstOrThrow(notFound);
  const wanted = JSON.parse(row.wanted) as Wanted;
  const selected = await requireSelected(context, userId, wanted, 'read');
  const entries = wanted.withTable
    ? entriesAndTable(context, userId, selected, wanted)
    : entriesOf(context, selected);
  return sendArchive(exchange, userId, await nameOf(context, selected), entries);
}

export async function forgetOldArchives({ db, clock }: Context): Promise<void> {
  await db
    .deleteFrom('archives')
    .where('createdAt', '<', clock.now() - TICKET_LIFETIME)
    .execute();
}
