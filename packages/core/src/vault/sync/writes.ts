import { vaultApi, WellFormedKeyInfo, type ItemsWrite, type KeyWrite } from '@docvault/protocol';

import type { Remote } from './remote';
import type { Parts } from '../device/parts';
import { isRevoked, readPreferences } from '../device/preferences';
import type { VaultKeys } from '../keys/vaultKeys';
import type { Replica } from '../rules/replica';
import { isSameSealed, type Snapshot } from '../rules/snapshot';

/** The rows that `next` adds to `stored`. A damaged item's stand-in is never among them. */
function putsOf({ replica }: Snapshot, stored?: Replica): ItemsWrite['puts'] {
  return [...replica.items].flatMap(([id, { row, damage }]) => {
    const there = stored?.items.get(id);
    const isThere = row && !there?.damage && isSameSealed(row.sealed, there?.row?.sealed);
    return !row || damage || isThere ? [] : [{ id, ...row.sealed }];
  });
}

const deletesOf = ({ replica }: Snapshot, stored?: Replica): string[] =>
  [...(stored?.items.keys() ?? [])].filter((id) => !replica.items.has(id));

/** Replaces `stored`, the server's state, with `next` under the same key. */
export function sendItems({ account }: Parts, next: Snapshot, stored: Snapshot): Promise<void> {
  return account.api.call(vaultApi.writeItems, {
    body: {
      baseNonce: stored.index.nonce,
      index: next.index,
      puts: putsOf(next, stored.replica),
      deletes: deletesOf(next, stored.replica),
    },
  });
}

async function resealCredentials(
  { account }: Parts,
  from: VaultKeys,
  to: VaultKeys
): Promise<Pick<KeyWrite, 'connectors' | 'unreadable'>> {
  const { items } = await account.api.call(vaultApi.credentials, {});
  const preferences = await readPreferences(account);
  const [oldKey, newKey] = [from.connectorKey(), to.connectorKey()];
  const connectors: KeyWrite['connectors'] = [];
  const unreadable: string[] = [];
  for (const stored of items) {
    const credentials = oldKey.open(stored);
    if (credentials && !isRevoked(preferences, stored.id, credentials)) {
      const { encryptedCredentials, nonce } = newKey.seal(stored, credentials);
      connectors.push({ id: stored.id, baseNonce: stored.nonce, encryptedCredentials, nonce });
    } else unreadable.push(stored.id);
  }
  return { connectors, unreadable };
}

/**
 * Sends `next` whole, with its key. `remote` is what the server holds, if anything, and `stored`
 * that state opened, if it opens.
 */
export async function sendKey(
  parts: Parts,
  next: Snapshot,
  remote?: Remote,
  stored?: Snapshot
): Promise<void> {
  const puts = putsOf(next);
  const deletes = deletesOf(next, stored?.replica);
  const covered = new Set([...puts.map(({ id }) => id), ...deletes]);
  const carriedOver = [...(remote?.rows.keys() ?? [])].filter((id) => !covered.has(id));
  const { connectors, unreadable } = remote
    ? await resealCredentials(parts, (stored ?? next).keys, next.keys)
    : { connectors: [], unreadable: [] };
  await parts.account.api.call(vaultApi.writeKey, {
    body: {
      baseNonce: remote?.index.nonce ?? null,
      key: WellFormedKeyInfo.parse(next.keys.info),
      index: next.index,
      puts,
      deletes,
      connectors,
      unreadable: [...carriedOver, ...unreadable],
    },
  });
}
