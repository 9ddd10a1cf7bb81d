import { announce } from '../../platform/announce';
import type { Context } from '../../platform/context';

/** After a change to a file. Devices read all their papers again, so only a paper's file counts. */
export async function announceIfPaper(
  context: Context,
  { fileId }: { fileId: string }
): Promise<void> {
  const paper = await context.db
    .selectFrom('papers')
    .select('ownerId')
    .where('fileId', '=', fileId)
    .executeTakeFirst();
  if (paper) announce(context, paper.ownerId, 'papers');
}
