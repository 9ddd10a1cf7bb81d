import { isSettled, knownFields, sealFields } from './fields';
import { paperChanged } from './hooks';
import { announce } from '../../platform/announce';
import type { Context } from '../../platform/context';
import type { Fields } from '../../reading/basics/reading';
import { readSoon } from '../readings/store';

/** After a change to a file. Devices read all their papers again, so only a paper's file counts. */
export async function followFile(
  context: Context,
  { fileId, newContentId }: { fileId: string; newContentId?: string }
): Promise<void> {
  const paper = await context.db
    .selectFrom('papers')
    .select('ownerId')
    .where('fileId', '=', fileId)
    .executeTakeFirst();
  if (!paper) return;
  if (newContentId) await readSoon(context, newContentId);
  announce(context, paper.ownerId, 'papers');
}

/** Gives the papers of a content what was read in it, but for the fields that someone has settled. */
export async function fillPapers(
  context: Context,
  { ownerId, contentId, fields }: { ownerId: string; contentId: string; fields: Fields }
): Promise<void> {
  const { db, keys } = context;
  const papers = await db
    .selectFrom('papers')
    .innerJoin('files', 'files.id', 'papers.fileId')
    .select(['papers.id', 'settled', 'amountCents'])
    .where('contentId', '=', contentId)
    .execute();
  // From a reader, `other` only means that it could not tell.
  const read = knownFields({ ...fields, type: fields.type === 'other' ? null : fields.type });
  for (const { id, settled, amountCents } of papers) {
    announce(context, ownerId, 'papers');
    const open = Object.entries(read).filter(([name]) => !isSettled(settled, name));
    if (open.length === 0) continue;
    const columns = sealFields(await keys.of(db, ownerId), id, Object.fromEntries(open));
    await db.updateTable('papers').set(columns).where('id', '=', id).execute();
    await paperChanged(context, { ownerId, amounts: [amountCents, fields.amountCents] });
  }
}
