import type { VaultPlatform } from '@docvault/core/vault';
import { sealing } from '@docvault/protocol';
import argon2 from 'react-native-argon2';

import { sodium } from './sodium';

export const argon2id: VaultPlatform['argon2id'] = async (password, salt, params) => {
  // Every option is given, because the library's defaults are weaker and read the salt as text.
  const { rawHash } = await argon2(password, sodium.to_hex(salt), {
    mode: 'argon2id',
    memory: params.memoryKiB,
    iterations: params.iterations,
    parallelism: params.parallelism,
    hashLength: sealing.keyBytes,
    saltEncoding: 'hex',
  });
  // Phones have no `from_hex`.
  return Uint8Array.from(rawHash.match(/../g) ?? [], (pair) => parseInt(pair, 16));
};
