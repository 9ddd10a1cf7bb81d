import type { Parsed, vaultApi } from '@docvault/protocol';

import { announce } from '../../platform/announce';
import { inTransaction, type Context } from '../../platform/context';
import { lockOwner } from '../../platform/database/lockOwner';
import { defineHook } from '../../platform/hooks';
import { requireFreshProof } from '../auth/signIn';

export const vaultReset = defineHook<{ ownerId: string }>();

/** Erases all that the master password guarded. Files and papers stay. */
export async function resetVault(
  context: Context,
  ownerId: string,
  proof: Parsed<typeof vaultApi.reset>['body']
): Promise<void> {
  await requireFreshProof(context, ownerId, proof);
  await inTransaction(context, async (transaction) => {
    const { db } = transaction;
    await lockOwner(db, ownerId);
    await db.deleteFrom('vaultItems').where('ownerId', '=', ownerId).execute();
    await db.deleteFrom('vaults').where('ownerId', '=', ownerId).execute();
    await vaultReset(transaction, { ownerId });
  });
  announce(context, ownerId, 'vault');
}
