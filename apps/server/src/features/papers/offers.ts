import { DEFAULT_CURRENCY, type Page, type PageQuery, type PaperOffer } from '@docvault/protocol';

import { ownFile } from './papers';
import { announce } from '../../platform/announce';
import { inTransaction, type Context } from '../../platform/context';
import { byCreation, inPage, toPage } from '../../platform/database/paging';
import { openFileDetails } from '../drive/present';
import { openPaperFields } from '../readings/store';

/** The files that read as a paper, unless they or their very bytes are one already. */
export async function listOffers(
  { db, keys }: Context,
  ownerId: string,
  { cursor, limit }: PageQuery
): Promise<Page<PaperOffer>> {
  const filed = db
    .selectFrom('papers')
    .innerJoin('files', 'files.id', 'papers.fileId')
    .select('contentHash')
    .where('papers.ownerId', '=', ownerId);
  const rows = await db
    .selectFrom('files')
    .innerJoin('readings', 'readings.contentId', 'files.contentId')
    .leftJoin('dismissedPapers', 'dismissedPapers.fileId', 'files.id')
    .select(['files.id', 'files.contentId', 'details', 'createdAt', 'paperFields'])
    .where('ownerId', '=', ownerId)
    .where('trashedAt', 'is', null)
    .where('paperFields', 'is not', null)
    .where('dismissedPapers.fileId', 'is', null)
    .where('contentHash', 'not in', filed.where('trashedAt', 'is', null))
    .$call(inPage('files.createdAt', { cursor, limit }, 'desc'))
    .execute();
  const key = await keys.of(db, ownerId);
  return toPage(rows, limit, byCreation, (row) => {
    const { name, mime, sha256 } = openFileDetails(key, row);
    const fields = openPaperFields(key, row.contentId, row.paperFields!);
    const currency = fields.currency ?? DEFAULT_CURRENCY;
    return { ...fields, currency, fileId: row.id, fileName: name, mime, sha256 };
  });
}

export function dismissOffer(context: Context, ownerId: string, fileId: string): Promise<void> {
  return inTransaction(context, async (context) => {
    await ownFile(context.db, ownerId, fileId);
    await context.db
      .insertInto('dismissedPapers')
      .values({ fileId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    announce(context, ownerId, 'paperOffers');
  });
}
