import type { VaultPlatform } from '@docvault/core/vault';
import { KiB, sealing } from '@docvault/protocol';

import { loadSodium } from './sodium';

/**
 * For browsers and iOS, where react-native-argon2 is not linked: it defines the same symbols as
 * libsodium. libsodium always uses one lane, which is what the format asks for.
 */
export const argon2id: VaultPlatform['argon2id'] = async (password, salt, params) => {
  const sodium = await loadSodium();
  return sodium.crypto_pwhash(
    sealing.keyBytes,
    password,
    salt,
    params.iterations,
    params.memoryKiB * KiB,
    sodium.crypto_pwhash_ALG_ARGON2ID13
  );
};
