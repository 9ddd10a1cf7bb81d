import { discardUploads } from './reservations';
import type { Context } from '../../platform/context';
import type { DriveEdit } from '../drive/edit';

export async function hashSourceRef(
  { db, keys }: Context,
  userId: string,
  sourceRef: string
): Promise<string> {
  return (await keys.of(db, userId)).hash('sourceRef', sourceRef);
}

/** Those of `sourceRefs` that this user ever uploaded, even if the file has since been deleted. */
export async function knownSourceRefs(
  context: Context,
  userId: string,
  sourceRefs: string[]
): Promise<string[]> {
  if (sourceRefs.length === 0) return [];
  const hashes = await Promise.all(sourceRefs.map((ref) => hashSourceRef(context, userId, ref)));
  const rows = await context.db
    .selectFrom('sourceRefs')
    .select('id')
    .where('id', 'in', hashes)
    .execute();
  const known = new Set<string | undefined>(rows.map(({ id }) => id));
  return sourceRefs.filter((_ref, index) => known.has(hashes[index]));
}

/** Records that an original has arrived. Another upload of it, as from before a reinstall, would double it. */
export async function settleOriginal(
  edit: DriveEdit,
  userId: string,
  sourceRefHash: string
): Promise<void> {
  await edit.db
    .insertInto('sourceRefs')
    .values({ id: sourceRefHash, ownerId: userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await discardUploads(edit, 'sourceRefHash', '=', sourceRefHash);
}
