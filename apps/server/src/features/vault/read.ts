import type { StoredCredentials, VaultContents, VaultKeyInfo } from '@docvault/protocol';

import { currentNonces, noVault } from './currentKey';
import { measureItems } from './writeItems';
import { toTimestamp } from '../../platform/basics/clock';
import type { Context } from '../../platform/context';
import { mapInBatches } from '../../platform/database/batches';

export async function readKey({ db, keys }: Context, ownerId: string): Promise<VaultKeyInfo> {
  const { keyInfo } = await db
    .selectFrom('vaults')
    .select('keyInfo')
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow(noVault);
  const key = await keys.of(db, ownerId);
  return JSON.parse(key.openText('vaults.keyInfo', ownerId, keyInfo)) as VaultKeyInfo;
}

/** An item's ids, nonce and date, as JSON. */
const ITEM_OVERHEAD = 200;
const ITEMS_PER_PIECE = 32;

/** About how long `readContents` is as JSON. */
export async function contentsLength(context: Context, ownerId: string): Promise<number> {
  const { items, bytes } = await measureItems(context, ownerId);
  const { index } = await context.db
    .selectFrom('vaults')
    .select(({ fn }) => fn<number>('length', ['indexCipher']).as('index'))
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow(noVault);
  return index + items * ITEM_OVERHEAD + Math.ceil((bytes * 4) / 3);
}

export async function readContents(context: Context, ownerId: string): Promise<VaultContents> {
  const { db } = context;
  const { keyNonce, indexCipher, indexNonce } = await db
    .selectFrom('vaults')
    .select(['keyNonce', 'indexCipher', 'indexNonce'])
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow(noVault);
  const rows = await db
    .selectFrom('vaultItems')
    .select(['id', 'cipher', 'nonce', 'updatedAt'])
    .where('ownerId', '=', ownerId)
    .execute();
  // Every write replaces the index, so an unchanged nonce shows that the rows belong to it.
  if ((await currentNonces(context, ownerId)).indexNonce !== indexNonce)
    return readContents(context, ownerId);
  return {
    keyNonce,
    index: { cipher: indexCipher, nonce: indexNonce },
    items: await mapInBatches(rows, ({ id, cipher, nonce, updatedAt }) => ({
      id,
      cipher,
      nonce,
      ownerId,
      updatedAt: toTimestamp(updatedAt),
    })),
  };
}

/** As one string, a full vault would be copied three more times on its way out. */
export function* inPieces({ items, ...head }: VaultContents): Generator<string> {
  yield `${JSON.stringify(head).slice(0, -1)},"items":[`;
  for (let start = 0; start < items.length; start += ITEMS_PER_PIECE) {
    const piece = JSON.stringify(items.slice(start, start + ITEMS_PER_PIECE)).slice(1, -1);
    yield start > 0 ? `,${piece}` : piece;
  }
  yield ']}';
}

export async function readCredentials(
  { db }: Context,
  ownerId: string
): Promise<StoredCredentials[]> {
  const rows = await db
    .selectFrom('connectorAccounts')
    .select(['id', 'slug', 'encryptedCredentials', 'nonce'])
    .where('ownerId', '=', ownerId)
    .where('nonce', 'is not', null)
    .$narrowType<{ encryptedCredentials: Buffer; nonce: Buffer }>()
    .execute();
  return rows.map((row) => ({
    ...row,
    encryptedCredentials: row.encryptedCredentials.toString('base64url'),
    nonce: row.nonce.toString('base64url'),
  }));
}
