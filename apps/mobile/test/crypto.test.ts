import { checkDevice } from '@docvault/core/vault';
import { KDF_PARAMS } from '@docvault/protocol';
import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';

import { Cipher } from '../../../packages/core/src/vault/keys/cipher';
import vectors from '../../../packages/core/test/fixtures/crypto-vectors.json';

import { argon2id } from '~/services/argon2';
import { sodium } from '~/services/sodium';
import { vaultPlatform } from '~/services/vault';

const fromHex = (hex: string) => Uint8Array.from(Buffer.from(hex, 'hex'));

test('these tests go through the native entry, which is smaller and stricter than the types say', () => {
  expect([sodium.from_hex, sodium.from_string, sodium.memzero, sodium.pad]).toEqual(
    Array(4).fill(undefined)
  );
  const [{ plaintextHex, aadHex, nonceHex, keyHex }] = vectors.xchacha20poly1305.vectors;
  const [plain, data, nonce, key] = [plaintextHex, aadHex, nonceHex, keyHex].map(fromHex);
  expect(() =>
    sodium.crypto_aead_xchacha20poly1305_ietf_encrypt(plain, data, null, nonce, key)
  ).toThrow('not yet implemented');
});

test.each(vectors.argon2id.vectors)('Argon2id: $name', async ({ password, saltHex, keyHex }) => {
  expect(await argon2id(password, fromHex(saltHex), KDF_PARAMS)).toEqual(fromHex(keyHex));
});

test('only Android links react-native-argon2, whose symbols clash with libsodium’s on iOS', () => {
  const autolinking = require.resolve('expo/bin/autolinking');
  const command = [autolinking, 'react-native-config', '--json', '--platform', Platform.OS];
  const { dependencies } = JSON.parse(String(execFileSync(process.execPath, command)));
  expect(dependencies).toHaveProperty('react-native-libsodium');
  expect('react-native-argon2' in dependencies).toBe(Platform.OS === 'android');
});

describe('XChaCha20-Poly1305', () => {
  const { keyHex, nonceHex, associatedData, plaintext, ciphertextAndTagHex } = vectors.deviceCheck;
  const [key, nonce, sealed] = [keyHex, nonceHex, ciphertextAndTagHex].map(fromHex);

  test('seals to the known answer', () => {
    const plain = Uint8Array.from(Buffer.from(plaintext));
    expect(
      sodium.crypto_aead_xchacha20poly1305_ietf_encrypt(plain, associatedData, null, nonce, key)
    ).toEqual(sealed);
  });

  test('opens the known answer, and never hands native code a ciphertext cut below its tag', () => {
    const cipher = new Cipher(sodium);
    const open = (bytes: Uint8Array) =>
      cipher.open(key, associatedData, {
        cipher: cipher.encode(bytes),
        nonce: cipher.encode(nonce),
      });
    expect(sodium.to_string(open(sealed)!)).toBe(plaintext);
    for (let length = 0; length < sealed.length; length++)
      expect(open(sealed.slice(0, length))).toBeUndefined();
  });
});

test('the check before a first vault passes, and fails with a library that weakens Argon2id', async () => {
  await checkDevice(vaultPlatform);
  const weakened = (password, salt, params) =>
    argon2id(password, salt, { ...params, memoryKiB: 64 });
  await expect(checkDevice({ ...vaultPlatform, argon2id: weakened })).rejects.toThrow(
    'deviceCheckFailed'
  );
});
