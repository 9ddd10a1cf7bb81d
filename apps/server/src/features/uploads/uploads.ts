import { ApiError, limits, type NewUpload, type Upload } from '@docvault/protocol';
import { randomUUID } from 'node:crypto';

import { placementOf, requireDestination } from './destination';
import { requireUpload, sealPlacement } from './rows';
import { hashSourceRef, knownSourceRefs } from './sourceRefs';
import { drawKey, wrapKey } from '../../content/content';
import type { Caller } from '../../platform/basics/caller';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import type { Row } from '../../platform/database/schema';
import { editDrive, idTaken, isIdUsed } from '../drive/edit';
import { makeRoom, requireFewer } from '../drive/quota';
import { addUsage } from '../drive/usage';

const insertUpload = prepared((db, row: Row<'uploads'>) => db.insertInto('uploads').values(row));

const countUploads = prepared((db, { ownerId }: { ownerId: string }) =>
  db
    .selectFrom('uploads')
    .select(db.fn.countAll<number>().as('count'))
    .where('ownerId', '=', ownerId)
);

async function receivedChunks({ db }: Context, id: string): Promise<number[]> {
  const chunks = await db
    .selectFrom('chunks')
    .select('position')
    .where('contentId', '=', id)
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
  { userId, sessionId }: Caller,
  id: string,
  sizeBytes: number
): Promise<Upload> {
  const started = await requireUpload(context, userId, id).catch((error: unknown) => {
    throw error instanceof ApiError ? idTaken() : error;
  });
  if (started.sizeBytes !== sizeBytes) throw idTaken();
  if ('sessionId' in started && started.sessionId !== sessionId)
    await context.db.updateTable('uploads').set({ sessionId }).where('id', '=', id).execute();
  return presentUpload(id, await receivedChunks(context, id));
}

export async function startUpload(
  context: Context,
  caller: Caller,
  request: NewUpload
): Promise<Upload | { skipped: true }> {
  const { userId, sessionId } = caller;
  const { id = randomUUID(), sizeBytes, source, sourceRef } = request;
  const isRepeat = async (within: Context): Promise<boolean> =>
    request.id !== undefined && isIdUsed(within, id);
  if (sourceRef && (await knownSourceRefs(context, userId, [sourceRef])).length > 0)
    return { skipped: true };
  // Before the folder is looked at: an upload that has begun outlives its folder.
  if (await isRepeat(context)) return resumeUpload(context, caller, id, sizeBytes);

  const placement = placementOf(userId, request);
  const { ownerId, folderId } = await requireDestination(context, userId, placement);
  return editDrive(context, ownerId, [], async (edit) => {
    const { db, ownerKey } = edit;
    if (await isRepeat(edit)) return resumeUpload(edit, caller, id, sizeBytes);
    // An editor who was revoked meanwhile must hold no room.
    if (ownerId !== userId) await requireDestination(edit, userId, placement);
    requireFewer((await countUploads(db, { ownerId })).rows[0]!.count, 'uploads');
    await makeRoom(edit, sizeBytes);
    await insertUpload(db, {
      id,
      ownerId,
      uploaderId: userId,
      sessionId,
      folderId,
      details: sealPlacement(ownerKey, id, placement),
      wrappedKey: wrapKey(ownerKey, id, sizeBytes, drawKey()),
      sizeBytes,
      source,
      sourceRefHash: sourceRef ? await hashSourceRef(edit, userId, sourceRef) : null,
      touchedAt: edit.clock.now(),
    });
    await addUsage(edit, { reservedBytes: sizeBytes });
    return presentUpload(id, []);
  });
}
