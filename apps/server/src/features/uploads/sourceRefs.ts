import type { Context } from '../../platform/context';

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

export async function rememberSourceRef(
  { db }: Context,
  userId: string,
  sourceRefHash: string
): Promise<void> {
  await db
    .insertInto('sourceRefs')
    .values({ id: sourceRefHash, ownerId: userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
