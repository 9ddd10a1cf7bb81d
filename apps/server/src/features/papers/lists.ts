import { ReadingProblem, type Page, type Paper, type PaperQuery } from '@docvault/protocol';
import type { SelectQueryBuilder } from 'kysely';

import { openFields } from './fields';
import { toTimestamp } from '../../platform/basics/clock';
import { notFound } from '../../platform/basics/refusals';
import type { Context } from '../../platform/context';
import { batches } from '../../platform/database/batches';
import { byCreation, inPage, toPage } from '../../platform/database/paging';
import type { Database, Row, Tables } from '../../platform/database/schema';
import type { SealingKey } from '../../platform/keys/sealingKey';
import { openFileDetails } from '../drive/present';

type PaperRow = Row<'papers'> &
  Pick<Row<'files'>, 'details'> &
  Pick<Row<'contents'>, 'queuedAs'> &
  Pick<Row<'readings'>, 'problem'> &
  Pick<Paper, 'transactionId' | 'paidOn'>;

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
    .select(({ selectFrom }) => {
      const payment = selectFrom('transactions').whereRef('paperId', '=', 'papers.id').limit(1);
      return [
        selectFrom('readings')
          .select('problem')
          .whereRef('readings.contentId', '=', 'contents.id')
          .as('problem'),
        payment.select('transactions.id').as('transactionId'),
        payment.select('transactions.date').as('paidOn'),
      ];
    })
    .where('papers.ownerId', '=', ownerId)
    .where('files.trashedAt', 'is', null);
}

function presentPaper(key: SealingKey, row: PaperRow): Paper {
  const { details, queuedAs, problem, settled: _, linkedByHand: __, ...shown } = row;
  const { name, mime, sha256 } = openFileDetails(key, { id: row.fileId, details });
  return Object.assign(shown, openFields(key, row), {
    fileName: name,
    mime,
    sha256,
    reading: queuedAs !== null,
    problem: ReadingProblem.options.find((known) => known === problem) ?? null,
    createdAt: toTimestamp(row.createdAt),
  });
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

export async function papersOfFiles(
  { db, keys }: Context,
  ownerId: string,
  fileIds: string[]
): Promise<Paper[]> {
  const key = await keys.of(db, ownerId);
  const papers: Paper[] = [];
  for (const batch of batches(fileIds)) {
    const rows = await visiblePapers(db, ownerId).where('papers.fileId', 'in', batch).execute();
    papers.push(...rows.map((row) => presentPaper(key, row)));
  }
  return papers;
}
