import type { Source } from './stored';
import { notFound } from '../../platform/basics/refusals';
import type { Context } from '../../platform/context';
import { isGranted, requireAccess } from '../access/access';
import { requireFile } from '../drive/files';
import { hashContent } from '../drive/held';
import { versionsOf } from '../drive/versions';

/** What the file holds or, with `sha256`, those very bytes, which may be a version by now. */
export async function requireSource(
  context: Context,
  userId: string,
  id: string,
  { sha256 }: { sha256?: string }
): Promise<Source> {
  const file = await requireFile(context, userId, id, 'read');
  if (!sha256) return file;
  const { ownerId } = file;
  const contentHash = hashContent(await context.keys.of(context.db, ownerId), sha256);
  if (contentHash === file.contentHash) return file;
  if (!(await isGranted(requireAccess(context, userId, { type: 'file', id }, 'write'))))
    throw notFound();
  const version = await versionsOf(context, id)
    .where('contentHash', '=', contentHash)
    .executeTakeFirstOrThrow(notFound);
  return { ...version, ownerId };
}
