import { KDF_PARAMS, sealing, WellFormedKeyInfo, type VaultKeyInfo } from '@docvault/protocol';

import { Cipher } from './cipher';
import { ConnectorKey } from './connectorKey';
import { checkNewPassword, normalisePassword } from './password';
import { associatedData } from './records';
import { VaultKeys } from './vaultKeys';
import { VaultFailure } from '../contract/failure';
import type { VaultPlatform } from '../contract/platform';

export const isWellFormed = (info: VaultKeyInfo): boolean =>
  WellFormedKeyInfo.safeParse(info).success;

export const isSameKey = (ours: VaultKeyInfo, theirs: VaultKeyInfo): boolean =>
  isWellFormed(theirs) &&
  (['nonce', 'salt', 'wrappedKey'] as const).every((field) => ours[field] === theirs[field]);

/**
 * Makes and owns every vault key between two locks. Closing it wipes them all, and fails an unlock
 * that was still hashing.
 */
export class Keyring {
  readonly #held: VaultKeys[] = [];
  #closed = false;

  constructor(
    private readonly platform: VaultPlatform,
    private readonly ownerId: string
  ) {}

  /** A new vault key under a new salt. */
  async generate(password: string): Promise<VaultKeys> {
    checkNewPassword(password);
    const cipher = await this.#cipher();
    const salt = cipher.random(sealing.saltBytes);
    const vaultKey = cipher.random(sealing.keyBytes);
    const { cipher: wrappedKey, nonce } = await this.#withWrappingKey(
      password,
      salt,
      (key, bound) => cipher.seal(key, bound, vaultKey)
    );
    const info = { salt: cipher.encode(salt), kdfParams: KDF_PARAMS, wrappedKey, nonce };
    return this.#hold(cipher, info, vaultKey);
  }

  async unwrap(password: string, info: VaultKeyInfo): Promise<VaultKeys> {
    if (!isWellFormed(info)) throw new VaultFailure('unsafeKey');
    const cipher = await this.#cipher();
    const vaultKey = await this.#withWrappingKey(password, cipher.decode(info.salt), (key, bound) =>
      cipher.open(key, bound, { cipher: info.wrappedKey, nonce: info.nonce })
    );
    if (!vaultKey) throw new VaultFailure('wrongPassword');
    return this.#hold(cipher, info, vaultKey);
  }

  /** For a key from the keystore, or from an index's `retiredKeys`. */
  async adopt(encoded: string, info: VaultKeyInfo): Promise<VaultKeys> {
    const cipher = await this.#cipher();
    return this.#hold(cipher, info, cipher.decode(encoded));
  }

  async adoptConnectorKey(encoded: string, keyNonce: string): Promise<ConnectorKey> {
    const cipher = await this.#cipher();
    return new ConnectorKey(cipher, this.ownerId, keyNonce, cipher.decode(encoded));
  }

  close(): void {
    this.#closed = true;
    for (const keys of this.#held) keys.wipe();
  }

  async #cipher(): Promise<Cipher> {
    return new Cipher(await this.platform.loadSodium());
  }

  async #withWrappingKey<Result>(
    password: string,
    salt: Uint8Array,
    work: (wrappingKey: Uint8Array, bound: string) => Result
  ): Promise<Result> {
    const wrappingKey = await this.platform.argon2id(normalisePassword(password), salt, KDF_PARAMS);
    try {
      return work(wrappingKey, associatedData('key', this.ownerId));
    } finally {
      wrappingKey.fill(0);
    }
  }

  #hold(cipher: Cipher, info: VaultKeyInfo, vaultKey: Uint8Array): VaultKeys {
    const keys = new VaultKeys(cipher, this.ownerId, info, vaultKey);
    if (this.#closed) {
      keys.wipe();
      throw new VaultFailure('vaultLocked');
    }
    this.#held.push(keys);
    return keys;
  }
}
