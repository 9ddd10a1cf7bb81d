import { DAY, type Page, type PageQuery, type UnfinishedUpload } from '@docvault/protocol';

import { requireDestination } from './destination';
import { noSuchUpload, openPlacement } from './rows';
import { discardChunks } from '../../content/cleanUp';
import { announce } from '../../platform/announce';
import { toTimestamp } from '../../platform/basics/clock';
import type { Context } from '../../platform/context';
import { byId, inIdPage, toPage } from '../../platform/database/paging';
import { isGranted } from '../access/access';
import { editDrive, isIdUsed, type DriveEdit } from '../drive/edit';
import { addUsage } from '../drive/usage';

const IDLE_LIFETIME = 7 * DAY;

type Condition =
  | ['id' | 'ownerId' | 'sourceRefHash', '=', string]
  | ['sessionId', 'in', string[]]
  | ['touchedAt', '<=', number];

/** Drops those of the owner's uploads that meet the condition, and returns their room. */
export async function discardUploads(
  edit: DriveEdit,
  ...[column, operator, value]: Condition
): Promise<void> {
  const discarded = await edit.db
    .deleteFrom('uploads')
    .where('ownerId', '=', edit.owner.id)
    .where(column, operator, value)
    .returning(['id', 'sizeBytes'])
    .execute();
  for (const { id, sizeBytes } of discarded) {
    await discardChunks(edit, [id]);
    await addUsage(edit, { reservedBytes: -sizeBytes });
  }
  if (discarded.length > 0) announce(edit, edit.owner.id, 'account');
}

/** The same, in every drive that has any. */
async function discardEverywhere(context: Context, ...condition: Condition): Promise<void> {
  const [column, operator, value] = condition;
  const owners = await context.db
    .selectFrom('uploads')
    .innerJoin('users', 'users.id', 'uploads.ownerId')
    .select('ownerId')
    .distinct()
    .where(`uploads.${column}`, operator, value)
    .where('deletionRequestedAt', 'is', null)
    .execute();
  for (const { ownerId } of owners)
    await editDrive(context, ownerId, [], (edit) => discardUploads(edit, ...condition));
}

export async function listUploads(
  { db, keys }: Context,
  ownerId: string,
  query: PageQuery
): Promise<Page<UnfinishedUpload>> {
  const key = await keys.of(db, ownerId);
  const uploads = db.selectFrom('uploads').selectAll().where('ownerId', '=', ownerId);
  return toPage(await uploads.$call(inIdPage(query)).execute(), query.limit, byId, (row) => ({
    id: row.id,
    name: openPlacement(key, row).name,
    sizeBytes: row.sizeBytes,
    folderId: row.folderId,
    uploaderId: row.uploaderId,
    touchedAt: toTimestamp(row.touchedAt),
  }));
}

/** For its sender, or for the owner whose room it holds. Cancelling it again is harmless. */
export async function cancelUpload(context: Context, userId: string, id: string): Promise<void> {
  const upload = await context.db
    .selectFrom('uploads')
    .select(['ownerId', 'uploaderId'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (upload?.ownerId === userId || upload?.uploaderId === userId)
    await discardEverywhere(context, 'id', '=', id);
  // It is someone else's, or it has become a file.
  if (await isIdUsed(context, id)) throw noSuchUpload();
}

export function cancelAllUploads(context: Context, ownerId: string): Promise<void> {
  return discardEverywhere(context, 'ownerId', '=', ownerId);
}

export function discardIdleUploads(context: Context): Promise<void> {
  return discardEverywhere(context, 'touchedAt', '<=', context.trustedTime.now() - IDLE_LIFETIME);
}

export function discardSignedOutUploads(
  context: Context,
  { sessionIds }: { sessionIds: string[] }
): Promise<void> {
  return discardEverywhere(context, 'sessionId', 'in', sessionIds);
}

/** Drops what a member was sending to an owner's drive and may no longer finish. */
export async function discardForbiddenUploads(
  context: Context,
  ownerId: string,
  memberId: string
): Promise<void> {
  const { db, keys } = context;
  const uploads = await db
    .selectFrom('uploads')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .where('uploaderId', '=', memberId)
    .execute();
  for (const upload of uploads) {
    const placement = openPlacement(await keys.of(db, ownerId), upload);
    if (!(await isGranted(requireDestination(context, memberId, placement))))
      await discardEverywhere(context, 'id', '=', upload.id);
  }
}
