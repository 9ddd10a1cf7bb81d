import { LONGEST_WRITE, writtenAt } from './write';
import type { Context } from '../platform/context';
import { BATCH_ROWS } from '../platform/database/batches';

/**
 * Detaches the chunks of these files or uploads, in the transaction that deletes them. An object
 * cannot be removed in a transaction, so its row stays as a reminder for `removeDiscardedChunks`.
 */
export async function discardChunks({ db }: Context, fileIds: string[]): Promise<void> {
  await db
    .deleteFrom('chunks')
    .where('fileId', 'in', fileIds)
    .where('content', 'is not', null)
    .execute();
  await db.updateTable('chunks').set({ fileId: null }).where('fileId', 'in', fileIds).execute();
}

export async function removeDiscardedChunks({ db, chunks }: Context): Promise<void> {
  for (;;) {
    const discarded = await db
      .selectFrom('chunks')
      .select(['id', 'ownerId'])
      .where('fileId', 'is', null)
      .limit(BATCH_ROWS)
      .execute();
    if (discarded.length === 0) return;
    for (const chunk of discarded) await chunks.remove(chunk);
    const ids = discarded.map(({ id }) => id);
    await db.deleteFrom('chunks').where('id', 'in', ids).execute();
  }
}

/**
 * Removes objects that a crash left without a row. It looks only under this database's own users,
 * so a server started on the wrong or an empty database removes nothing.
 */
export async function removeOrphanedChunks({ db, chunks, clock }: Context): Promise<void> {
  const before = clock.now() - 2 * LONGEST_WRITE;
  for (const { id: ownerId } of await db.selectFrom('users').select('id').execute()) {
    for await (const stored of chunks.list(ownerId)) {
      const old = new Set(stored.filter((id) => writtenAt(id) < before));
      if (old.size === 0) continue;
      const recorded = await db
        .selectFrom('chunks')
        .select('id')
        .where('id', 'in', [...old])
        .execute();
      for (const { id } of recorded) old.delete(id);
      for (const id of old) await chunks.remove({ ownerId, id });
    }
  }
}
