import {
  ApiError,
  ReadingProblem,
  type NewPaper,
  type Page,
  type Paper,
  type PaperFields,
  type PaperQuery,
} from '@docvault/protocol';
import type { SelectQueryBuilder } from 'kysely';

import { openFields, sealFields, settle } from './fields';
import { paperChanged } from './hooks';
import { insertPaper } from './insertPaper';
import { announce } from '../../platform/announce';
import { toTimestamp } from '../../platform/basics/clock';
import { notFound } from '../../platform/basics/refusals';
import { inTransaction, type Context } from '../../platform/context';
import { lockOwner } from '../../platform/database/lockOwner';
import { byCreation, inPage, toPage } from '../../platform/database/paging';
import type { Database, Row, Tables } from '../../platform/database/schema';
import type { SealingKey } from '../../platform/keys/sealingKey';
import { openFileDetails } from '../drive/present';
import { examine } from '../readings/examine';
import { markDescribed, readSoon, saveReading } from '../readings/store';

type PaperRow = Row<'papers'> &
  Pick<Row<'files'>, 'details'> &
  Pick<Row<'contents'>, 'queuedAs'> &
  Pick<Row<'readings'>, 'problem'>;

/** A paper whose file is in the trash is hidden with it. */
function visiblePapers(
  db: Database,
  ownerId: string
): SelectQueryBuilder<Tables, 'papers' | 'files' | 'contents', PaperRow> {
  return db
    .selectFrom('papers')
    .innerJoin('files', 'files.id', 'papers.fileId')
    .innerJoin('contents', 'contents.id', 'files.contentId')
    .selectAll('papers')
    .select(['files.details', 'queuedAs'])
    .select(({ selectFrom }) =>
      selectFrom('readings')
        .select('problem')
        .whereRef('readings.contentId', '=', 'contents.id')
        .as('problem')
    )
    .where('papers.ownerId', '=', ownerId)
    .where('files.trashedAt', 'is', null);
}

function presentPaper(
  key: SealingKey,
  { details, queuedAs, problem, settled: _, ...row }: PaperRow
): Paper {
  const { name, mime } = openFileDetails(key, { id: row.fileId, details });
  return {
    ...row,
    fileName: name,
    mime,
    ...openFields(key, row),
    reading: queuedAs !== null,
    problem: ReadingProblem.options.find((shown) => shown === problem) ?? null,
    createdAt: toTimestamp(row.createdAt),
  };
}

export async function listPapers(
  { db, keys }: Context,
  ownerId: string,
  { type, slug, cursor, limit }: PaperQuery
): Promise<Page<Paper>> {
  let query = visiblePapers(db, ownerId);
  if (type) query = query.where('papers.type', '=', type);
  if (slug) query = query.where('papers.slug', '=', slug);
  const rows = await query.$call(inPage('papers.createdAt', { cursor, limit }, 'desc')).execute();
  const key = await keys.of(db, ownerId);
  return toPage(rows, limit, byCreation, (row) => presentPaper(key, row));
}

export async function getPaper({ db, keys }: Context, ownerId: string, id: string): Promise<Paper> {
  const row = await visiblePapers(db, ownerId).where('papers.id', '=', id).executeTakeFirst();
  if (!row) throw notFound();
  return presentPaper(await keys.of(db, ownerId), row);
}

function ownFile(db: Database, ownerId: string, id: string): Promise<Row<'files'>> {
  return db
    .selectFrom('files')
    .selectAll()
    .where('id', '=', id)
    .where('ownerId', '=', ownerId)
    .where('trashedAt', 'is', null)
    .executeTakeFirstOrThrow(notFound);
}

/** Writes what a person gave, which no reading will then change. */
async function writeFields(
  context: Context,
  ownerId: string,
  id: string,
  given: PaperFields
): Promise<void> {
  const { db, keys } = context;
  const paper = db.selectFrom('papers').select(['fileId', 'settled']).where('id', '=', id);
  const { fileId, settled } = await paper.executeTakeFirstOrThrow();
  await db
    .updateTable('papers')
    .set({ ...sealFields(await keys.of(db, ownerId), id, given), settled: settle(settled, given) })
    .where('id', '=', id)
    .execute();
  await markDescribed(context, ownerId, 'id', fileId);
}

/** Runs `write` with the owner locked, then links anew the amounts that the paper had and has. */
async function changePaper(
  context: Context,
  ownerId: string,
  write: (transaction: Context) => Promise<{ id: string; formerCents: number | null }>
): Promise<Paper> {
  const { paper, formerCents } = await inTransaction(context, async (transaction) => {
    await lockOwner(transaction.db, ownerId);
    const { id, formerCents } = await write(transaction);
    return { paper: await getPaper(transaction, ownerId, id), formerCents };
  });
  await paperChanged(context, { ownerId, amounts: [formerCents, paper.amountCents] });
  announce(context, ownerId, 'papers');
  return paper;
}

/** A file is one paper: filing it again edits that paper, unless the same request is repeated. */
export async function createPaper(
  context: Context,
  ownerId: string,
  { id, fileId, ...given }: NewPaper
): Promise<Paper> {
  const file = await ownFile(context.db, ownerId, fileId);
  const details = openFileDetails(await context.keys.of(context.db, ownerId), file);
  const reading = await examine(context, { ...file, ...details });
  return changePaper(context, ownerId, async (context) => {
    const { contentId } = await ownFile(context.db, ownerId, fileId);
    const papers = context.db.selectFrom('papers').select(['id', 'amountCents as formerCents']);
    const filed = await papers.where('fileId', '=', fileId).executeTakeFirst();
    if (filed && filed.id !== id) await writeFields(context, ownerId, filed.id, given);
    if (filed) return filed;
    if (id && (await papers.where('id', '=', id).executeTakeFirst()))
      throw new ApiError('conflict', 'id: already names another paper');
    const paperId = await insertPaper(context, { id, ownerId, fileId });
    await writeFields(context, ownerId, paperId, given);
    const wasReplaced = contentId !== file.contentId;
    if (!wasReplaced) await saveReading(context, file, reading);
    if (wasReplaced || reading.needsOcr) await readSoon(context, contentId);
    return { id: paperId, formerCents: null };
  });
}

export function updatePaper(
  context: Context,
  ownerId: string,
  id: string,
  fields: PaperFields
): Promise<Paper> {
  return changePaper(context, ownerId, async (context) => {
    const { amountCents } = await getPaper(context, ownerId, id);
    await writeFields(context, ownerId, id, fields);
    return { id, formerCents: amountCents };
  });
}
