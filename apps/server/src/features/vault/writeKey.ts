import type { KeyWrite } from '@docvault/protocol';

import { credentialColumns } from './credentialColumns';
import { readCredentials } from './read';
import { changeRows, stale } from './writeItems';
import { announce } from '../../platform/announce';
import { inTransaction, type Context } from '../../platform/context';
import { lockOwner } from '../../platform/database/lockOwner';

async function requireItemsCovered(
  { db }: Context,
  ownerId: string,
  write: KeyWrite
): Promise<void> {
  const covered = new Set([
    ...write.puts.map(({ id }) => id),
    ...write.deletes,
    ...write.unreadable,
  ]);
  const rows = await db
    .selectFrom('vaultItems')
    .select('id')
    .where('ownerId', '=', ownerId)
    .execute();
  if (!rows.every(({ id }) => covered.has(id))) throw stale();
}

/** Only the sealed bytes change: a refused login stays refused. */
async function resealCredentials(
  context: Context,
  ownerId: string,
  write: KeyWrite
): Promise<void> {
  const stored = await readCredentials(context, ownerId);
  const nonces = new Map(stored.map(({ id, nonce }) => [id, nonce]));
  const covered = new Set([...write.connectors.map(({ id }) => id), ...write.unreadable]);
  if (!stored.every(({ id }) => covered.has(id))) throw stale();

  for (const { id, baseNonce, ...sealed } of write.connectors) {
    if (nonces.get(id) !== baseNonce) throw stale();
    await context.db
      .updateTable('connectorAccounts')
      .set(credentialColumns(sealed))
      .where('id', '=', id)
      .execute();
  }
}

/** Creates the vault or replaces its key. No row may be left behind under the old key unknowingly. */
export async function writeKey(context: Context, ownerId: string, write: KeyWrite): Promise<void> {
  await inTransaction(context, async (transaction) => {
    const { db, keys } = transaction;
    await lockOwner(db, ownerId);
    const replaced = await db
      .deleteFrom('vaults')
      .where('ownerId', '=', ownerId)
      .returning('indexNonce')
      .executeTakeFirst();
    if ((replaced?.indexNonce ?? null) !== write.baseNonce) throw stale();

    await requireItemsCovered(transaction, ownerId, write);
    await resealCredentials(transaction, ownerId, write);
    await changeRows(transaction, ownerId, write);
    const ownerKey = await keys.of(db, ownerId);
    await db
      .insertInto('vaults')
      .values({
        ownerId,
        keyInfo: ownerKey.seal('vaults.keyInfo', ownerId, JSON.stringify(write.key)),
        keyNonce: write.key.nonce,
        indexCipher: write.index.cipher,
        indexNonce: write.index.nonce,
      })
      .execute();
  });
  announce(context, ownerId, 'vault', 'connectors');
}
