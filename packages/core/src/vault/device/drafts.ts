import type { Sealed } from '@docvault/protocol';

import type { DeviceCopy } from './deviceCopy';
import type { Account } from '../../session/account';
import { createStoredMap, type StoredMap } from '../../storage/storedMap';
import type { Draft } from '../contract/types';
import type { VaultKeys } from '../keys/vaultKeys';

interface SealedDraft {
  id?: string;
  typed: Sealed;
  original: Sealed;
}

// It stands for an item's id in the associated data, and no item can have it.
const placeOf = (id = 'new'): string => `draft:${id}`;

function open(keys: VaultKeys, { id, ...sealed }: SealedDraft): Draft[] {
  const typed = keys.openItem(placeOf(id), sealed.typed);
  const original = keys.openItem(placeOf(id), sealed.original);
  return typed && original ? [{ id, typed, original }] : [];
}

/** Forms that were neither saved nor discarded. They are sealed like items, and never sent. */
export class Drafts {
  readonly #stored: StoredMap<SealedDraft>;

  constructor(
    account: Account,
    private readonly copy: DeviceCopy
  ) {
    this.#stored = createStoredMap(account, 'loginDrafts');
  }

  async keep({ id, typed, original }: Draft): Promise<void> {
    const { keys } = this.copy.requireOpened().snapshot;
    const place = placeOf(id);
    const sealed = { typed: keys.sealItem(place, typed), original: keys.sealItem(place, original) };
    await this.#stored.write([[place, { id, ...sealed }]]);
  }

  drop(id?: string): Promise<void> {
    return this.#stored.write([[placeOf(id), undefined]]);
  }

  async read(): Promise<Draft[]> {
    const drafts = [...(await this.#stored.read()).values()];
    if (drafts.length === 0) return [];
    const { keys, replica } = this.copy.requireOpened().snapshot;
    // The master password may have changed since.
    const earlier = replica.retiredKeys.map((key) => this.copy.keyring.adopt(key, keys.info));
    const everyKey = [keys, ...(await Promise.all(earlier))];
    return drafts.flatMap((draft) => everyKey.flatMap((each) => open(each, draft)));
  }

  clear(): Promise<void> {
    return this.#stored.replace([]);
  }
}
