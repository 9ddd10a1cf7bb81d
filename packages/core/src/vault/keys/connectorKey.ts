import { sealing, type SealedCredentials, type StoredCredentials } from '@docvault/protocol';

import type { Cipher } from './cipher';
import { associatedData, CredentialsRecord } from './records';
import type { Credentials } from '../contract/types';

type ConnectorPlace = Pick<StoredCredentials, 'id' | 'slug'>;

/** Seals credentials and nothing else, so that it can stay on a phone whose vault is locked. */
export class ConnectorKey {
  readonly #key: Uint8Array;

  constructor(
    private readonly cipher: Cipher,
    private readonly ownerId: string,
    readonly keyNonce: string,
    key: Uint8Array
  ) {
    this.#key = key;
  }

  get encoded(): string {
    return this.cipher.encode(this.#key);
  }

  /** For new or edited fields: what the worker saved under the last `stateKey` no longer applies. */
  sealNew(place: ConnectorPlace, fields: Credentials['fields'], since?: number): SealedCredentials {
    return this.seal(place, {
      fields,
      since,
      stateKey: this.cipher.encode(this.cipher.random(sealing.keyBytes)),
    });
  }

  seal(place: ConnectorPlace, credentials: Credentials): SealedCredentials {
    const { cipher, nonce } = this.cipher.sealJson(this.#key, this.#bound(place), credentials);
    return { encryptedCredentials: cipher, nonce, keyNonce: this.keyNonce };
  }

  open(stored: StoredCredentials): Credentials | undefined {
    const sealed = { cipher: stored.encryptedCredentials, nonce: stored.nonce };
    return this.cipher.openJson(this.#key, this.#bound(stored), sealed, CredentialsRecord);
  }

  #bound({ id, slug }: ConnectorPlace): string {
    return associatedData('connector', this.ownerId, id, slug);
  }
}
