import { ApiError, DAY, heldBytes, limits } from '@docvault/protocol';

import type { DriveEdit } from './edit';
import { dropVersions } from './release';
import type { Context } from '../../platform/context';
import type { Row } from '../../platform/database/schema';

/** Long enough to notice a mistake. Until then a version never gives way to an upload. */
const VERSION_KEPT_AT_LEAST = 7 * DAY;

const COUNTED = { files: 'files and versions', folders: 'folders', uploads: 'unfinished uploads' };

export function requireFewer(count: number, kind: keyof typeof COUNTED): void {
  if (count >= limits[kind])
    throw new ApiError('tooManyItems', `An account holds at most ${limits[kind]} ${COUNTED[kind]}`);
}

export const freeBytes = (owner: Row<'users'>): number => owner.quotaBytes - heldBytes(owner);

/** Refuses a new content that cannot fit, or gives the ids of the versions that must go for it. */
export async function requireRoom(
  { db, trustedTime }: Context,
  owner: Row<'users'>,
  sizeBytes: number
): Promise<string[]> {
  if (sizeBytes > limits.fileBytes)
    throw new ApiError('fileTooLarge', 'A file must be smaller than 2 GiB');
  requireFewer(owner.fileCount, 'files');
  let lacking = sizeBytes - freeBytes(owner);
  if (lacking <= 0) return [];
  const spare = await db
    .selectFrom('fileVersions')
    .select(['id', 'sizeBytes'])
    .where('ownerId', '=', owner.id)
    // What an editor replaced may be the only copy of the owner's work.
    .where('replacedBy', '=', owner.id)
    .where('replacedAt', '<=', trustedTime.now() - VERSION_KEPT_AT_LEAST)
    .orderBy('sequence')
    .execute();
  const last = spare.findIndex((version) => (lacking -= version.sizeBytes) <= 0);
  if (last < 0) throw new ApiError('storageFull', 'Storage full');
  return spare.slice(0, last + 1).map(({ id }) => id);
}

export async function makeRoom(edit: DriveEdit, sizeBytes: number): Promise<void> {
  await dropVersions(edit, 'id', await requireRoom(edit, edit.owner, sizeBytes));
}
