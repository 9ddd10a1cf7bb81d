import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { blake2b } from '@noble/hashes/blake2.js';
import { Buffer } from 'buffer/';

// The native half of react-native-libsodium. Its calls answer at once, so Node cannot make them.

const bytes = (input: string | ArrayBuffer) => Uint8Array.from(Buffer.from(input as string));
const buffer = (output: Uint8Array) => Uint8Array.from(output).buffer;
const padded = (start: Iterable<number>) => Uint8Array.from({ ...[...start], length: 16 });
const box = (data: string, nonce: ArrayBuffer, key: ArrayBuffer) =>
  xchacha20poly1305(bytes(key), bytes(nonce), bytes(data));

const jsiFunctions = {
  jsi_randombytes_buf: (length) => Uint8Array.from({ length }, () => Math.random() * 256).buffer,
  jsi_to_hex: (input) => Buffer.from(input).toString('hex'),
  jsi_to_base64: (input) =>
    Buffer.from(input)
      .toString('base64')
      .replace(/[+/=]/g, (sign) => ({ '+': '-', '/': '_', '=': '' })[sign]),
  jsi_from_base64_to_arraybuffer: (text) => buffer(Buffer.from(text, 'base64')),
  jsi_crypto_kdf_derive_from_key: (dkLen, id, context, key) =>
    buffer(
      blake2b(new Uint8Array(), {
        dkLen,
        key: bytes(key),
        salt: padded([id]),
        personalization: padded(bytes(context)),
      })
    ),
  jsi_crypto_aead_xchacha20poly1305_ietf_encrypt: (message, data, nonce, key) =>
    buffer(box(data, nonce, key).encrypt(bytes(message))),
  jsi_crypto_aead_xchacha20poly1305_ietf_decrypt: (cipher, data, nonce, key) =>
    buffer(box(data, nonce, key).decrypt(bytes(cipher))),
};

export const Libsodium = { install: () => Object.assign(globalThis, jsiFunctions) };
