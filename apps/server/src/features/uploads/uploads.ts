import { ApiError, DAY, limits, type NewUpload, type Upload } from '@docvault/protocol';
import { randomUUID } from 'node:crypto';

import { hashSourceRef, knownSourceRefs, rememberSourceRef } from './sourceRefs';
import { discardChunks } from '../../content/cleanUp';
import { drawFileKey } from '../../content/content';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import type { Row } from '../../platform/database/schema';
import { requireAccess } from '../access/access';
import { editDrive, idTaken, isIdUsed, requirePlace, type DriveEdit } from '../drive/edit';
import { addUsage, requireRoom } from '../drive/quota';

const IDLE_LIFETIME = 7 * DAY;

export type UploadDetails = Pick<NewUpload, 'name' | 'mime'>;

export const noSuchUpload = (): ApiError => new ApiError('notFound', 'No such upload');

const selectUpload = prepared((db, { id, userId }: { id: string; userId: string }) =>
  db.selectFrom('uploads').selectAll().where('id', '=', id).where('uploaderId', '=', userId)
);
const insertUpload = prepared((db, row: Row<'uploads'>) => db.insertInto('uploads').values(row));

/**
 * The user's upload or, since a client may repeat any step after a lost reply, the file that it
 * has become. An editor loses both with their access to the folder.
 */
export async function requireUpload(
  context: Context,
  userId: string,
  id: string
): Promise<Row<'uploads'> | Row<'files'>> {
  const [upload] = (await selectUpload(context.db, { id, userId })).rows;
  if (upload) {
    if (upload.ownerId !== userId) await requirePlace(context, userId, upload.folderId, 'write');
    return upload;
  }
  const file = await context.db
    .selectFrom('files')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (!file) throw noSuchUpload();
  if (file.ownerId !== userId) await requireAccess(context, userId, { type: 'file', id }, 'write');
  return file;
}

async function receivedChunks({ db }: Context, id: string): Promise<number[]> {
  const chunks = await db
    .selectFrom('chunks')
    .select('position')
    .where('fileId', '=', id)
    .orderBy('position')
    .execute();
  return chunks.map(({ position }) => position);
}

const presentUpload = (id: string, received: number[]): Upload => ({
  id,
  chunkBytes: limits.chunkBytes,
  received,
});

export async function getUpload(context: Context, userId: string, id: string): Promise<Upload> {
  await requireUpload(context, userId, id);
  return presentUpload(id, await receivedChunks(context, id));
}

async function resumeUpload(
  context: Context,
  userId: string,
  id: string,
  sizeBytes: number
): Promise<Upload> {
  const started = await requireUpload(context, userId, id).catch((error: unknown) => {
    throw error instanceof ApiError ? idTaken() : error;
  });
  if (started.sizeBytes !== sizeBytes) throw idTaken();
  return presentUpload(id, await receivedChunks(context, id));
}

export async function startUpload(
  context: Context,
  userId: string,
  request: NewUpload
): Promise<Upload | { skipped: true }> {
  const { id = randomUUID(), name, mime, sizeBytes, source, sourceRef } = request;
  const isRepeat = async (within: Context): Promise<boolean> =>
    request.id !== undefined && isIdUsed(within, id);
  if (sourceRef && (await knownSourceRefs(context, userId, [sourceRef])).length > 0)
    return { skipped: true };
  // Before the folder is looked at: an upload that has begun outlives its folder.
  if (await isRepeat(context)) return resumeUpload(context, userId, id, sizeBytes);

  const { ownerId, folderId } = await requirePlace(context, userId, request.folderId, 'write');
  return editDrive(context, ownerId, [], async (edit) => {
    if (await isRepeat(edit)) return resumeUpload(edit, userId, id, sizeBytes);
    requireRoom(edit.owner, sizeBytes);
    const details: UploadDetails = { name, mime };
    await insertUpload(edit.db, {
      id,
      ownerId,
      uploaderId: userId,
      folderId,
      details: edit.ownerKey.seal('uploads.details', id, JSON.stringify(details)),
      wrappedKey: drawFileKey(edit.ownerKey, id, sizeBytes).wrappedKey,
      sizeBytes,
      source,
      sourceRefHash: sourceRef ? await hashSourceRef(edit, userId, sourceRef) : null,
      touchedAt: edit.clock.now(),
    });
    await addUsage(edit, ownerId, { reserved: sizeBytes });
    return presentUpload(id, []);
  });
}

/** Drops the owner's uploads for which `column` compares so, and releases their quota. */
export async function discardUploads(
  edit: DriveEdit,
  ...condition: ['id' | 'sourceRefHash', '=', string] | ['touchedAt', '<=', number]
): Promise<void> {
  const [column, operator, value] = condition;
  const discarded = await edit.db
    .deleteFrom('uploads')
    .where('ownerId', '=', edit.owner.id)
    .where(column, operator, value)
    .returning(['id', 'sizeBytes'])
    .execute();
  for (const { id, sizeBytes } of discarded) {
    await discardChunks(edit, [id]);
    await addUsage(edit, edit.owner.id, { reserved: -sizeBytes });
  }
}

/** Records that an original has arrived. Another upload of it, as from before a reinstall, would double it. */
export async function settleOriginal(
  edit: DriveEdit,
  userId: string,
  sourceRefHash: string
): Promise<void> {
  await rememberSourceRef(edit, userId, sourceRefHash);
  await discardUploads(edit, 'sourceRefHash', '=', sourceRefHash);
}

export async function cancelUpload(context: Context, userId: string, id: string): Promise<void> {
  const [upload] = (await selectUpload(context.db, { id, userId })).rows;
  if (!upload) throw noSuchUpload();
  await editDrive(context, upload.ownerId, [], (edit) => discardUploads(edit, 'id', '=', id));
}

export async function discardIdleUploads(context: Context): Promise<void> {
  const idleSince = context.clock.now() - IDLE_LIFETIME;
  const owners = await context.db
    .selectFrom('uploads')
    .innerJoin('users', 'users.id', 'uploads.ownerId')
    .select('ownerId')
    .distinct()
    .where('touchedAt', '<=', idleSince)
    .where('deletionRequestedAt', 'is', null)
    .execute();
  for (const { ownerId } of owners)
    await editDrive(context, ownerId, [], (edit) =>
      discardUploads(edit, 'touchedAt', '<=', idleSince)
    );
}
