import { ApiError, type File } from '@docvault/protocol';

import { requireDestination } from './destination';
import type { ContentRow } from '../../content/content';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import type { Row } from '../../platform/database/schema';
import type { SealingKey } from '../../platform/keys/sealingKey';
import { requireAccess } from '../access/access';
import { findFile } from '../drive/files';
import type { Placement } from '../drive/placeContent';
import { presentFile } from '../drive/present';

/** An upload that has become a content, with the file that it went to as that now is. */
export type Completed = ContentRow & { file: File };

export const noSuchUpload = (): ApiError => new ApiError('notFound', 'No such upload');

export function sealPlacement(
  key: SealingKey,
  id: string,
  { name, mime, modifiedAt, replaces }: Placement
): Buffer {
  return key.seal('uploads.details', id, JSON.stringify({ name, mime, modifiedAt, replaces }));
}

export function openPlacement(
  key: SealingKey,
  { id, details, folderId, source }: Row<'uploads'>
): Placement {
  const sealed = JSON.parse(key.openText('uploads.details', id, details)) as Placement;
  return Object.assign(sealed, { folderId, source });
}

const selectUpload = prepared((db, { id, userId }: { id: string; userId: string }) =>
  db.selectFrom('uploads').selectAll().where('id', '=', id).where('uploaderId', '=', userId)
);

/**
 * The user's upload or, since a client may repeat any step after a lost reply, what it has become.
 * An editor loses both with their access.
 */
export async function requireUpload(
  context: Context,
  userId: string,
  id: string
): Promise<Row<'uploads'> | Completed> {
  const { db, keys } = context;
  const [upload] = (await selectUpload(db, { id, userId })).rows;
  if (upload && upload.ownerId !== userId) {
    const placement = openPlacement(await keys.of(db, upload.ownerId), upload);
    await requireDestination(context, userId, placement);
  }
  if (upload) return upload;

  const content = await db
    .selectFrom('contents')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  const file = content?.arrivedIn && (await findFile(context, content.arrivedIn));
  if (!content || !file) throw noSuchUpload();
  if (file.ownerId !== userId)
    await requireAccess(context, userId, { type: 'file', id: file.id }, 'write');
  return { ...content, file: presentFile(await keys.of(db, file.ownerId), file) };
}
