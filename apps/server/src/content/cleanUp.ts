import { DAY } from '@docvault/protocol';

import { LONGEST_WRITE, writtenAt } from './writeChunk';
import { toTimestamp } from '../platform/basics/clock';
import type { Context } from '../platform/context';
import { BATCH_ROWS, batches } from '../platform/database/batches';

/**
 * PostgreSQL and S3 are backed up in turn, the rows first, so objects must outlive their rows by as
 * long as that takes. `docvault backup` needs no such help.
 */
const LONGEST_BACKUP = 3 * DAY;
const ORPHAN_LIFETIME = 30 * DAY;

/**
 * Detaches the chunks of these contents or uploads, in the transaction that deletes them. An object
 * cannot be removed in a transaction, so its row stays as a reminder for `removeDiscardedChunks`.
 */
export async function discardChunks(
  { db, clock, settings }: Context,
  ids: string[]
): Promise<void> {
  const keptUntil = settings.databaseUrl || settings.s3 ? clock.now() + LONGEST_BACKUP : 0;
  await db
    .deleteFrom('chunks')
    .where('contentId', 'in', ids)
    .where('content', 'is not', null)
    .execute();
  await db
    .updateTable('chunks')
    .set({ contentId: null, keptUntil })
    .where('contentId', 'in', ids)
    .execute();
}

/** Deletes these contents, and those that were made from them. */
export async function deleteContents(context: Context, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  for (const column of ['madeFrom', 'id'] as const) {
    const deleted = await context.db
      .deleteFrom('contents')
      .where(column, 'in', ids)
      .returning('id')
      .execute();
    for (const batch of batches(deleted.map(({ id }) => id))) await discardChunks(context, batch);
  }
}

export async function removeDiscardedChunks({ db, chunks, trustedTime }: Context): Promise<void> {
  for (;;) {
    const discarded = await db
      .selectFrom('chunks')
      .select(['id', 'ownerId'])
      .where('contentId', 'is', null)
      .where('keptUntil', '<=', trustedTime.now())
      .limit(BATCH_ROWS)
      .execute();
    if (discarded.length === 0) return;
    for (const chunk of discarded) await chunks.remove(chunk);
    const ids = discarded.map(({ id }) => id);
    await db.deleteFrom('chunks').where('id', 'in', ids).execute();
  }
}

/**
 * Gives each object without a row that of a discarded chunk. A crash leaves such objects, but so does
 * restoring an older database, which the operator may want to undo. It looks only under this
 * database's own users, so a server started on the wrong or an empty one touches nothing.
 */
export async function setOrphansAside({ db, chunks, clock, log }: Context): Promise<void> {
  const before = clock.now() - 2 * LONGEST_WRITE;
  const keptUntil = clock.now() + ORPHAN_LIFETIME;
  const owners = db.selectFrom('users').select('id').where('deletionRequestedAt', 'is', null);
  for (const { id: ownerId } of await owners.execute()) {
    for await (const stored of chunks.list(ownerId)) {
      const orphans = new Set(stored.filter((id) => writtenAt(id) < before));
      if (orphans.size === 0) continue;
      const recorded = db
        .selectFrom('chunks')
        .select('id')
        .where('id', 'in', [...orphans]);
      for (const { id } of await recorded.execute()) orphans.delete(id);
      if (orphans.size === 0) continue;
      await db
        .insertInto('chunks')
        .values([...orphans].map((id) => ({ id, ownerId, position: 0, keptUntil })))
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      log.warn(
        { ownerId, objects: [...orphans], until: toTimestamp(keptUntil) },
        'Stored content has no row in the database, and is set aside for 30 days'
      );
    }
  }
}
