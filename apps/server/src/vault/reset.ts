import type { Parsed, vaultApi } from '@docvault/protocol';

import { requireFreshProof } from '../auth/signIn';
import { disconnected } from '../connectors/states';
import { inTransaction, type Context } from '../context';
import { lockOwner } from '../database/lockOwner';

/** Erases all that the master password guarded. Files and papers stay. */
export async function resetVault(
  context: Context,
  ownerId: string,
  proof: Parsed<typeof vaultApi.reset>['body']
): Promise<void> {
  await requireFreshProof(context, ownerId, proof);
  await inTransaction(context, async ({ db }) => {
    await lockOwner(db, ownerId);
    await db.deleteFrom('vaultItems').where('ownerId', '=', ownerId).execute();
    await db.deleteFrom('vaults').where('ownerId', '=', ownerId).execute();
    await db
      .updateTable('connectorAccounts')
      .set(disconnected)
      .where('ownerId', '=', ownerId)
      .execute();
  });
  context.runs.abort((claim) => claim.ownerId === ownerId);
  context.realtime.changed(ownerId, 'vault');
  context.realtime.changed(ownerId, 'connectors');
}
