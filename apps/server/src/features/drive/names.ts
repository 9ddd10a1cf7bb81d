import { ApiError, nameKey, numberedName } from '@docvault/protocol';

import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';

/** A folder of one owner; a null `folderId` is their root. */
export interface Place {
  ownerId: string;
  folderId: string | null;
}

export interface PlacedName {
  name: string;
  nameHash: string;
}

export async function hashName({ db, keys }: Context, place: Place, name: string): Promise<string> {
  const key = await keys.of(db, place.ownerId);
  return key.hash('name', `${place.folderId ?? ''}/${nameKey(name)}`);
}

const selectHolders = prepared((db, nameHashes: { files: string; folders: string }) =>
  (['files', 'folders'] as const)
    .map((table) =>
      db
        .selectFrom(table)
        .select('id')
        .where('nameHash', '=', nameHashes[table])
        .where('trashedAt', 'is', null)
    )
    .reduce((all, more) => all.unionAll(more))
);

/** Files and folders share their names, as they do on the disk that an export is unpacked to. */
async function holderOf(
  { db }: Context,
  nameHash: string,
  only?: 'files'
): Promise<string | undefined> {
  const { rows } = await selectHolders(db, { files: nameHash, folders: only ? '' : nameHash });
  return rows[0]?.id;
}

/** For item `id` to take exactly this name. The owner must be locked. */
export async function requireFreeName(
  context: Context,
  place: Place,
  name: string,
  id: string
): Promise<string> {
  const nameHash = await hashName(context, place, name);
  if (((await holderOf(context, nameHash)) ?? id) !== id)
    throw new ApiError('nameTaken', 'This folder already holds something of that name');
  return nameHash;
}

/** `wanted` or, if that is taken, "wanted (2).ext" and so on. The owner must be locked. */
export async function findFreeName(
  context: Context,
  place: Place,
  wanted: string,
  avoidOnly?: 'files'
): Promise<PlacedName> {
  // Doubling, then halving: the thousandth "image.jpg" costs twenty lookups, not a thousand.
  let taken = 0;
  let free: (PlacedName & { number: number }) | undefined;
  while (free?.number !== taken + 1) {
    const number = free ? Math.floor((taken + free.number) / 2) : Math.max(2 * taken, 1);
    const name = numberedName(wanted, number);
    const nameHash = await hashName(context, place, name);
    if (await holderOf(context, nameHash, avoidOnly)) taken = number;
    else free = { name, nameHash, number };
  }
  return free;
}
