import type { Sealed } from '@docvault/protocol';

import type { Item, Replica, Row } from './replica';
import type { Damage, Login } from '../contract/types';
import type { IndexRecord } from '../keys/records';
import type { VaultKeys } from '../keys/vaultKeys';

/** A replica with its sealed form, all under one key. */
export interface Snapshot {
  keys: VaultKeys;
  index: Sealed;
  replica: Replica;
}

export interface SealedVault {
  index: Sealed;
  rows: ReadonlyMap<string, Sealed>;
  /** In a device's own copy: the rows that stand in for damaged ones, under other nonces. */
  damage?: Record<string, Damage>;
}

export const isSameSealed = (first: Sealed, second: Sealed | undefined): boolean =>
  first.nonce === second?.nonce && first.cipher === second.cipher;

function openItems(
  keys: VaultKeys,
  listings: IndexRecord['items'],
  { rows, damage = {} }: SealedVault,
  known: Replica | undefined
): Map<string, Item> {
  const items = new Map<string, Item>();
  const loginOf = (id: string, sealed: Sealed): Login | undefined => {
    const held = known?.items.get(id);
    return held?.row?.keys === keys && isSameSealed(sealed, held.row.sealed)
      ? held.login
      : keys.openItem(id, sealed);
  };
  for (const [id, listing] of Object.entries(listings)) {
    const sealed = rows.get(id);
    // The nonce pins the version: an older row would open just as well.
    const login = sealed && (sealed.nonce === listing.nonce || damage[id]) && loginOf(id, sealed);
    items.set(
      id,
      login
        ? { listing, login, row: { sealed, keys }, damage: damage[id] }
        : { listing, damage: 'noCopy' }
    );
  }
  return items;
}

/** Undefined unless the index opens. Rows that it does not list are ignored; `known` saves work. */
export function openSnapshot(
  keys: VaultKeys,
  vault: SealedVault,
  known?: Replica
): Snapshot | undefined {
  const index = keys.openIndex(vault.index);
  if (!index) return undefined;
  const { items: listings, clocks, retiredKeys, ...unknown } = index;
  const items = openItems(keys, listings, vault, known);
  return { keys, index: vault.index, replica: { items, clocks, retiredKeys, unknown } };
}

/** Seals a login again only if it is new or under another key. */
export function withRow<Holder extends { login?: Login; row?: Row }>(
  keys: VaultKeys,
  id: string,
  holder: Holder
): Holder {
  if (!holder.login || holder.row?.keys === keys) return holder;
  return { ...holder, row: { sealed: keys.sealItem(id, holder.login), keys } };
}

/** Seals what needs it, under a new index. A damaged item keeps the listing that it had. */
export function sealSnapshot(keys: VaultKeys, replica: Replica): Snapshot {
  const { clocks, retiredKeys, unknown } = replica;
  const items = new Map<string, Item>();
  const listings: IndexRecord['items'] = {};
  replica.items.forEach((unsealed, id) => {
    const item = withRow(keys, id, unsealed);
    const nonce = item.row && !item.damage ? item.row.sealed.nonce : item.listing.nonce;
    const listing = { ...item.listing, nonce };
    listings[id] = listing;
    items.set(id, { ...item, listing });
  });
  const index = keys.sealIndex({ ...unknown, items: listings, clocks, retiredKeys });
  return { keys, index, replica: { ...replica, items } };
}
