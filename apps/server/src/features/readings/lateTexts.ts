import { isPlainText } from './examine';
import { readSoon } from './store';
import type { Context } from '../../platform/context';
import { openFileDetails } from '../drive/present';

/** Only a name or a type tells a plain text, and a content may get those after its reading. */
export async function readLateText(
  context: Context,
  { fileId }: { fileId: string }
): Promise<void> {
  const { db, keys } = context;
  const unread = await db
    .selectFrom('files')
    .leftJoin('readings', 'readings.contentId', 'files.contentId')
    .select(['id', 'ownerId', 'details', 'files.contentId'])
    .where('id', '=', fileId)
    .where('trashedAt', 'is', null)
    .where('readings.contentId', 'is', null)
    .executeTakeFirst();
  if (unread && isPlainText(openFileDetails(await keys.of(db, unread.ownerId), unread)))
    await readSoon(context, unread.contentId);
}
