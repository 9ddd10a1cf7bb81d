import type { Sealed } from '@docvault/protocol';

import type { Damage, Login } from '../contract/types';
import type { Clocks, IndexEntry, Stamp } from '../keys/records';
import type { VaultKeys } from '../keys/vaultKeys';

/** A login's sealed form. It is made again wherever it is missing or under another key. */
export interface Row {
  sealed: Sealed;
  keys: VaultKeys;
}

export interface Item {
  listing: IndexEntry;
  /** Absent only with the damage `noCopy`. */
  login?: Login;
  row?: Row;
  damage?: Damage;
}

/** One state of the vault, opened. The rules in this folder make new ones and never change one. */
export interface Replica {
  items: ReadonlyMap<string, Item>;
  clocks: Clocks;
  retiredKeys: string[];
  /** Fields of the index that a later release added. */
  unknown: object;
}

export const emptyReplica = (): Replica => ({
  items: new Map(),
  clocks: {},
  retiredKeys: [],
  unknown: {},
});

/** The login of the very version that the index lists, where this side has it. */
export const listedLogin = ({ login, damage }: Item): Login | undefined =>
  damage === 'copyOutdated' ? undefined : login;

/** The listing gets its nonce when the item is sealed. */
export const written = (login: Login, stamp: Stamp, replaced?: Item): Item => ({
  listing: { ...replaced?.listing, nonce: '', stamp },
  login,
});
