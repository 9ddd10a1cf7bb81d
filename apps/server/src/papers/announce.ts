import type { Context } from '../context';

/** After a change to a file. Devices read all their papers again, so only a paper's file counts. */
export async function announceIfPaper({ db, realtime }: Context, fileId: string): Promise<void> {
  const paper = await db
    .selectFrom('papers')
    .select('ownerId')
    .where('fileId', '=', fileId)
    .executeTakeFirst();
  if (paper) realtime.changed(paper.ownerId, 'papers');
}
