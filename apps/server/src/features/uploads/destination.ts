import type { NewUpload } from '@docvault/protocol';

import { notFound } from '../../platform/basics/refusals';
import type { Context } from '../../platform/context';
import { locate, requireAccess } from '../access/access';
import { requirePlace } from '../drive/edit';
import type { Place } from '../drive/names';
import type { Placement } from '../drive/placeContent';
import { findRemoved } from '../drive/removed';

/** Where an upload will land: with the file that it replaces or, if that is gone, in its own folder. */
export async function requireDestination(
  context: Context,
  userId: string,
  { folderId, replaces }: Pick<Placement, 'folderId' | 'replaces'>
): Promise<Place> {
  if (!replaces) return requirePlace(context, userId, folderId, 'write');
  const file = { type: 'file', id: replaces.fileId } as const;
  const beside = await locate(context.db, file);
  if (beside) {
    await requireAccess(context, userId, file, 'write');
    return beside;
  }
  const place = await requirePlace(context, userId, folderId, 'write');
  if ((await findRemoved(context, file.id))?.ownerId !== place.ownerId) throw notFound();
  return place;
}

export function placementOf(userId: string, upload: NewUpload): Placement {
  const { name, mime, source, folderId = null, modifiedAt, replaces } = upload;
  return {
    name,
    mime,
    source,
    folderId,
    modifiedAt: modifiedAt === undefined ? undefined : Date.parse(modifiedAt),
    replaces: replaces && { userId, ...replaces },
  };
}
