import { DAY, type File, type FileVersion, type Page, type PageQuery } from '@docvault/protocol';
import type { SelectQueryBuilder } from 'kysely';

import { editDrive } from './edit';
import { requireFile } from './files';
import { heldBy } from './held';
import { replaceContent } from './placeContent';
import { presentFile } from './present';
import { freeBytes, requireFewer } from './quota';
import { dropVersions } from './release';
import { toTimestamp } from '../../platform/basics/clock';
import { notFound } from '../../platform/basics/refusals';
import type { Context } from '../../platform/context';
import { BATCH_ROWS } from '../../platform/database/batches';
import { inPage, toPage } from '../../platform/database/paging';
import type { Row, Tables } from '../../platform/database/schema';
import type { SealingKey } from '../../platform/keys/sealingKey';

const VERSION_LIFETIME = 30 * DAY;

/** Only those who may write a file may see these. */
export function versionsOf(
  { db }: Context,
  fileId: string
): SelectQueryBuilder<Tables, 'fileVersions', Row<'fileVersions'>> {
  return db.selectFrom('fileVersions').selectAll().where('fileId', '=', fileId);
}

function presentVersion(key: SealingKey, row: Row<'fileVersions'>): FileVersion {
  const { mime, sha256, sizeBytes } = heldBy(key, row);
  const [modifiedAt, replacedAt] = [toTimestamp(row.modifiedAt), toTimestamp(row.replacedAt)];
  return { id: row.id, mime, sha256, sizeBytes, modifiedAt, replacedAt };
}

export async function listVersions(
  context: Context,
  userId: string,
  fileId: string,
  query: PageQuery
): Promise<Page<FileVersion>> {
  const { ownerId } = await requireFile(context, userId, fileId, 'write');
  const key = await context.keys.of(context.db, ownerId);
  return toPage(
    await versionsOf(context, fileId)
      .$call(inPage('sequence', query, 'desc'))
      .execute(),
    query.limit,
    (row) => [row.sequence, row.id],
    (row) => presentVersion(key, row)
  );
}

export async function restoreVersion(
  context: Context,
  userId: string,
  fileId: string,
  id: string
): Promise<File> {
  const { ownerId } = await requireFile(context, userId, fileId, 'write');
  return editDrive(context, ownerId, ['drive', 'account'], async (edit) => {
    const { owner, ownerKey } = edit;
    const file = await requireFile(edit, userId, fileId, 'write');
    const version = await versionsOf(edit, fileId)
      .where('id', '=', id)
      .executeTakeFirstOrThrow(notFound);
    if (version.contentHash === file.contentHash) return presentFile(ownerKey, file);
    requireFewer(owner.fileCount, 'files');
    const restored = await replaceContent(edit, userId, file, heldBy(ownerKey, version));
    // A full quota must not stand in the way of undoing a mistake: the two then trade places.
    if (version.sizeBytes > freeBytes(owner)) await dropVersions(edit, 'id', [id]);
    return restored;
  });
}

/** All of a file's versions, or the one with `id`. */
export async function deleteVersions(
  context: Context,
  userId: string,
  fileId: string,
  id?: string
): Promise<void> {
  await requireFile(context, userId, fileId, 'own');
  await editDrive(context, userId, ['drive', 'account'], async (edit) => {
    if (id === undefined) await dropVersions(edit, 'fileId', [fileId]);
    else if (await versionsOf(edit, fileId).where('id', '=', id).executeTakeFirst())
      await dropVersions(edit, 'id', [id]);
  });
}

/** All of an owner's versions, or those replaced up to a time. In short transactions, as for the trash. */
export async function purgeVersions(
  context: Context,
  ownerId: string,
  replacedUpTo = Number.MAX_SAFE_INTEGER
): Promise<void> {
  for (;;) {
    const batch = await context.db
      .selectFrom('fileVersions')
      .select('id')
      .where('ownerId', '=', ownerId)
      .where('replacedAt', '<=', replacedUpTo)
      .limit(BATCH_ROWS)
      .execute();
    if (batch.length === 0) return;
    const ids = batch.map(({ id }) => id);
    await editDrive(context, ownerId, ['drive', 'account'], (edit) =>
      dropVersions(edit, 'id', ids)
    );
  }
}

export async function purgeOldVersions(context: Context): Promise<void> {
  const expiredUpTo = context.trustedTime.now() - VERSION_LIFETIME;
  const owners = await context.db
    .selectFrom('fileVersions')
    .innerJoin('users', 'users.id', 'ownerId')
    .select('ownerId')
    .distinct()
    .where('replacedAt', '<=', expiredUpTo)
    .where('deletionRequestedAt', 'is', null)
    .execute();
  for (const { ownerId } of owners) await purgeVersions(context, ownerId, expiredUpTo);
}
