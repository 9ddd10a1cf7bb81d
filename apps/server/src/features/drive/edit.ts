import { ApiError, type Topic } from '@docvault/protocol';

import { recordVersion } from './changes';
import type { Place } from './names';
import { announce } from '../../platform/announce';
import { inTransaction, type Context } from '../../platform/context';
import { lockOwner } from '../../platform/database/lockOwner';
import { prepared } from '../../platform/database/prepared';
import type { Row } from '../../platform/database/schema';
import type { SealingKey } from '../../platform/keys/sealingKey';
import { isGranted, requireAccess } from '../access/access';
import { announceToMembers } from '../access/announce';

/** A transaction in which one owner's drive is locked. */
export interface DriveEdit extends Context {
  owner: Row<'users'>;
  ownerKey: SealingKey;
  /** What every row that changes is stamped with, for the change feed. */
  version: number;
}

/**
 * Runs `work` with the owner's drive locked, then tells their devices about `topics`. Work that
 * changes a file or a folder must name `drive` among them, to reach the change feed.
 */
export async function editDrive<Result>(
  context: Context,
  ownerId: string,
  topics: Topic[],
  work: (edit: DriveEdit) => Promise<Result>
): Promise<Result> {
  const result = await inTransaction(context, async (transaction) => {
    const owner = await lockOwner(transaction.db, ownerId);
    const ownerKey = await context.keys.of(transaction.db, ownerId);
    const version = owner.changeCounter;
    if (topics.includes('drive')) await recordVersion(transaction, ownerId, version);
    // On Node 20, fields that follow a spread take ten times as long to add.
    return work(Object.assign({}, transaction, { owner, ownerKey, version }));
  });
  announce(context, ownerId, ...topics);
  if (topics.includes('drive')) await announceToMembers(context, ownerId, ['file', 'folder']);
  return result;
}

/** The folder that a user names, which may be someone else's, or their own root. */
export async function requirePlace(
  context: Context,
  userId: string,
  folderId: string | null | undefined,
  right: 'read' | 'write' | 'own'
): Promise<Place> {
  if (!folderId) return { ownerId: userId, folderId: null };
  const { ownerId } = await requireAccess(context, userId, { type: 'folder', id: folderId }, right);
  return { ownerId, folderId };
}

export async function mayWriteIn(
  context: Context,
  userId: string,
  { ownerId, folderId }: Place
): Promise<boolean> {
  if (ownerId === userId || folderId === null) return ownerId === userId;
  return isGranted(requirePlace(context, userId, folderId, 'write'));
}

/** A move changes who can see an item, so like sharing it is for the owner, within their drive. */
export async function requireMove(
  edit: DriveEdit,
  userId: string,
  destinationId: string | null
): Promise<void> {
  if (userId !== edit.owner.id) throw new ApiError('forbidden', 'Only the owner can move this');
  await requirePlace(edit, userId, destinationId, 'own');
}

const selectLiveFolder = prepared(
  (db, { folderId, ownerId }: { folderId: string; ownerId: string }) =>
    db
      .selectFrom('folders')
      .select('id')
      .where('id', '=', folderId)
      .where('ownerId', '=', ownerId)
      .where('trashedAt', 'is', null)
);

/** `folderId`, or the root if that folder has been trashed or deleted meanwhile. */
export async function survivingPlace(
  { db, owner }: DriveEdit,
  folderId: string | null
): Promise<Place> {
  const ownerId = owner.id;
  const survives =
    folderId !== null && (await selectLiveFolder(db, { folderId, ownerId })).rows.length > 0;
  return { ownerId, folderId: survives ? folderId : null };
}

const selectUsesOfId = prepared((db, { id }: { id: string }) =>
  (['files', 'folders', 'uploads', 'contents', 'deletedItems'] as const)
    .map((table) => db.selectFrom(table).select('id').where('id', '=', id))
    .reduce((all, more) => all.unionAll(more))
);

export async function isIdUsed({ db }: Context, id: string): Promise<boolean> {
  return (await selectUsesOfId(db, { id })).rows.length > 0;
}

/** An id is never given twice, or a new item could inherit what pointed at an old one. */
export const idTaken = (): ApiError => new ApiError('conflict', 'This id is already in use');
