import type { Sealed, VaultKeyInfo } from '@docvault/protocol';

import type { Cipher } from './cipher';
import { ConnectorKey } from './connectorKey';
import { associatedData, IndexRecord, LoginRecord } from './records';
import { VaultFailure } from '../contract/failure';
import type { Login } from '../contract/types';

const ITEMS_KEY_ID = 1;
const CONNECTOR_KEY_ID = 2;

/** One vault key and what derives from it. */
export class VaultKeys {
  #secrets: { vault: Uint8Array; items: Uint8Array } | undefined;

  constructor(
    private readonly cipher: Cipher,
    private readonly ownerId: string,
    /** The key as the server stores it. */
    readonly info: VaultKeyInfo,
    vaultKey: Uint8Array
  ) {
    this.#secrets = { vault: vaultKey, items: cipher.derive(vaultKey, ITEMS_KEY_ID) };
  }

  get wiped(): boolean {
    return !this.#secrets;
  }

  // Work that outlives a lock must fail, and never seal under a key of zeros.
  get #live(): { vault: Uint8Array; items: Uint8Array } {
    if (!this.#secrets) throw new VaultFailure('vaultLocked');
    return this.#secrets;
  }

  get encoded(): string {
    return this.cipher.encode(this.#live.vault);
  }

  connectorKey(): ConnectorKey {
    const key = this.cipher.derive(this.#live.vault, CONNECTOR_KEY_ID);
    return new ConnectorKey(this.cipher, this.ownerId, this.info.nonce, key);
  }

  sealItem(id: string, login: Login): Sealed {
    return this.cipher.sealJson(this.#live.items, associatedData('item', this.ownerId, id), login);
  }

  openItem(id: string, sealed: Sealed): Login | undefined {
    return this.cipher.openJson(
      this.#live.items,
      associatedData('item', this.ownerId, id),
      sealed,
      LoginRecord
    );
  }

  sealIndex(index: IndexRecord): Sealed {
    return this.cipher.sealJson(this.#live.items, associatedData('index', this.ownerId), index);
  }

  openIndex(sealed: Sealed): IndexRecord | undefined {
    return this.cipher.openJson(
      this.#live.items,
      associatedData('index', this.ownerId),
      sealed,
      IndexRecord
    );
  }

  wipe(): void {
    this.#secrets?.vault.fill(0);
    this.#secrets?.items.fill(0);
    this.#secrets = undefined;
  }
}
