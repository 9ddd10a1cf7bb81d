import {
  ApiError,
  type NewPaper,
  type Paper,
  type PaperEdit,
  type PaperFields,
} from '@docvault/protocol';

import { sealFields, settle } from './fields';
import { fillPapers } from './followFiles';
import { paperChanged, paymentChosen } from './hooks';
import { insertPaper } from './insertPaper';
import { getPaper } from './lists';
import { announce } from '../../platform/announce';
import { notFound } from '../../platform/basics/refusals';
import { inTransaction, type Context } from '../../platform/context';
import { lockOwner } from '../../platform/database/lockOwner';
import type { Database, Row } from '../../platform/database/schema';
import type { Reading } from '../../reading/basics/reading';
import { openFileDetails } from '../drive/present';
import { examine } from '../readings/examine';
import { markDescribed, paperFieldsOf, readSoon, saveReading } from '../readings/store';

export function ownFile(db: Database, ownerId: string, id: string): Promise<Row<'files'>> {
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
  return getPaper(context, ownerId, paper.id);
}

/** Fills a new paper from what its file is known to say, or has the file read. */
async function describePaper(
  context: Context,
  file: Row<'files'>,
  reading: (Reading & { contentId: string }) | undefined
): Promise<void> {
  const { ownerId, contentId } = file;
  const isCurrent = reading?.contentId === contentId;
  if (isCurrent && !reading.needsOcr) return saveReading(context, file, reading);
  const fields = await paperFieldsOf(context, file);
  if (fields) return fillPapers(context, { ownerId, contentId, fields });
  // What its own text says need not wait for OCR.
  if (isCurrent) await saveReading(context, file, reading);
  await readSoon(context, contentId);
}

/** A file is one paper: filing it again edits that paper, unless the same request is repeated. */
export function filePaper(
  context: Context,
  ownerId: string,
  { id, fileId, ...given }: NewPaper,
  reading?: Reading & { contentId: string }
): Promise<Paper> {
  return changePaper(context, ownerId, async (context) => {
    const file = await ownFile(context.db, ownerId, fileId);
    const papers = context.db.selectFrom('papers').select(['id', 'amountCents as formerCents']);
    const filed = await papers.where('fileId', '=', fileId).executeTakeFirst();
    if (filed && filed.id !== id) await writeFields(context, ownerId, filed.id, given);
    if (filed) return filed;
    if (id && (await papers.where('id', '=', id).executeTakeFirst()))
      throw new ApiError('conflict', 'id: already names another paper');
    const paperId = await insertPaper(context, { id, ownerId, fileId });
    await writeFields(context, ownerId, paperId, given);
    await describePaper(context, file, reading);
    return { id: paperId, formerCents: null };
  });
}

/** Files a paper, having first read all that needs no OCR. */
export async function createPaper(
  context: Context,
  ownerId: string,
  paper: NewPaper
): Promise<Paper> {
  const file = await ownFile(context.db, ownerId, paper.fileId);
  const details = openFileDetails(await context.keys.of(context.db, ownerId), file);
  const reading = await examine(context, { ...file, ...details });
  return filePaper(context, ownerId, paper, { ...reading, contentId: file.contentId });
}

export function updatePaper(
  context: Context,
  ownerId: string,
  id: string,
  { transactionId, ...fields }: PaperEdit
): Promise<Paper> {
  return changePaper(context, ownerId, async (context) => {
    const { amountCents } = await getPaper(context, ownerId, id);
    await writeFields(context, ownerId, id, fields);
    if (transactionId !== undefined) await paymentChosen(context, { ownerId, id, transactionId });
    return { id, formerCents: amountCents };
  });
}
