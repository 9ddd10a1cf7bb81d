import { ApiError, itemBytes, limits, type ItemsWrite } from '@docvault/protocol';

import { currentNonces } from './currentKey';
import { announce } from '../../platform/announce';
import { inTransaction, type Context } from '../../platform/context';
import { batches } from '../../platform/database/batches';
import { lockOwner } from '../../platform/database/lockOwner';

export const stale = (): ApiError => new ApiError('stale', 'The vault has changed: read it again');

export async function measureItems(
  { db }: Context,
  ownerId: string
): Promise<{ items: number; bytes: number }> {
  const { items, bytes } = await db
    .selectFrom('vaultItems')
    .select(({ fn }) => [
      fn.countAll<number>().as('items'),
      fn.sum<number | null>('sizeBytes').as('bytes'),
    ])
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow();
  return { items, bytes: bytes ?? 0 };
}

async function requireWithinLimits(context: Context, ownerId: string): Promise<void> {
  const { items, bytes } = await measureItems(context, ownerId);
  if (items > limits.vaultItems || bytes > limits.vaultBytes)
    throw new ApiError('vaultFull', 'A vault holds at most 10,000 items and 64 MiB');
}

/** Call it in the transaction that replaces the index. */
export async function changeRows(
  context: Context,
  ownerId: string,
  { puts, deletes }: Pick<ItemsWrite, 'puts' | 'deletes'>
): Promise<void> {
  const { db, clock } = context;
  const touched = [...puts.map(({ id }) => id), ...deletes];
  if (new Set(touched).size < touched.length)
    throw new ApiError('invalidRequest', 'An item is named twice');

  const updatedAt = clock.now();
  for (const ids of batches(touched))
    await db
      .deleteFrom('vaultItems')
      .where('ownerId', '=', ownerId)
      .where('id', 'in', ids)
      .execute();
  const rows = puts.map((put) => ({
    ...put,
    ownerId,
    updatedAt,
    sizeBytes: itemBytes(put.cipher),
  }));
  for (const batch of batches(rows)) await db.insertInto('vaultItems').values(batch).execute();
  await requireWithinLimits(context, ownerId);
}

export async function writeItems(
  context: Context,
  ownerId: string,
  write: ItemsWrite
): Promise<void> {
  await inTransaction(context, async (transaction) => {
    await lockOwner(transaction.db, ownerId);
    if ((await currentNonces(transaction, ownerId)).indexNonce !== write.baseNonce) throw stale();
    await changeRows(transaction, ownerId, write);
    await transaction.db
      .updateTable('vaults')
      .set({ indexCipher: write.index.cipher, indexNonce: write.index.nonce })
      .where('ownerId', '=', ownerId)
      .execute();
  });
  announce(context, ownerId, 'vault');
}
