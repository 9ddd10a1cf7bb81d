import { hasCode, type File } from '@docvault/protocol';
import { randomUUID } from 'node:crypto';

import { editDrive, idTaken, isIdUsed, mayWriteIn, requirePlace } from './edit';
import { findFile, requireFile } from './files';
import { heldBy } from './held';
import type { Place } from './names';
import { insertFile, type WantedFile } from './placeContent';
import { openFileDetails, presentFile } from './present';
import { makeRoom } from './quota';
import { requireLikelyRoom, storeFile } from './storeFile';
import { readContent } from '../../content/read';
import type { Context } from '../../platform/context';
import type { Row } from '../../platform/database/schema';

type Copy = WantedFile & Place & { id: string };

function shareContent(
  context: Context,
  userId: string,
  original: Row<'files'>,
  copy: Copy
): Promise<File> {
  return editDrive(context, copy.ownerId, ['drive', 'account'], async (edit) => {
    const current = await requireFile(edit, userId, original.id, 'read');
    await requirePlace(edit, userId, copy.folderId, 'write');
    if (await isIdUsed(edit, copy.id)) throw idTaken();
    await makeRoom(edit, current.sizeBytes);
    return insertFile(edit, copy.id, copy, heldBy(edit.ownerKey, current));
  });
}

/** In another drive the bytes need its owner's key, or they would go with the first account. */
async function rewriteContent(
  context: Context,
  userId: string,
  original: Row<'files'>,
  copy: Copy
): Promise<File> {
  if (await isIdUsed(context, copy.id)) throw idTaken();
  await requireLikelyRoom(context, copy.ownerId, original.sizeBytes);
  const { mime, modifiedAt } = heldBy(
    await context.keys.of(context.db, original.ownerId),
    original
  );
  const file = { ...copy, mime, modifiedAt, bytes: readContent(context, original) };
  const release = await context.load.take('uploads', userId);
  return storeFile(context, file, (edit) =>
    requirePlace(edit, userId, copy.folderId, 'write')
  ).finally(release);
}

/** With no folder named, it goes beside the original, or to the root of one who may not write there. */
export async function copyFile(
  context: Context,
  userId: string,
  originalId: string,
  { id = randomUUID(), folderId, name }: Partial<Pick<Copy, 'id' | 'folderId' | 'name'>>
): Promise<File> {
  const { db, keys } = context;
  const original = await requireFile(context, userId, originalId, 'read');
  const beside = folderId === undefined && (await mayWriteIn(context, userId, original));
  const place = await requirePlace(context, userId, beside ? original.folderId : folderId, 'write');
  const details = openFileDetails(await keys.of(db, original.ownerId), original);
  name ??= details.name;
  const makeCopy = place.ownerId === original.ownerId ? shareContent : rewriteContent;
  try {
    return await makeCopy(context, userId, original, { ...place, id, name, source: 'manual' });
  } catch (error) {
    // An earlier try may have made it, and lost its reply.
    const earlier = hasCode(error, 'conflict') && (await findFile(context, id));
    if (!earlier || !(await mayWriteIn(context, userId, earlier))) throw error;
    const copy = presentFile(await keys.of(db, earlier.ownerId), earlier);
    if (copy.id === originalId || copy.sha256 !== details.sha256) throw error;
    return copy;
  }
}
