import { sealing, type Sealed } from '@docvault/protocol';
import type { z } from 'zod';

import type { Sodium } from '../contract/platform';

const BLOCK_BYTES = 512;
const SPACE = 0x20;
const KDF_CONTEXT = 'docvault';

export const utf8 = (text: string): Uint8Array => new TextEncoder().encode(text);

/** Padding hides the length of a password. JSON ignores the spaces, so opening needs no step for it. */
function padded(value: unknown): Uint8Array {
  const json = utf8(JSON.stringify(value));
  const bytes = new Uint8Array(Math.ceil(json.length / BLOCK_BYTES) * BLOCK_BYTES).fill(SPACE);
  bytes.set(json);
  return bytes;
}

/** The only code that calls libsodium. */
export class Cipher {
  readonly #sodium: Sodium;

  constructor(sodium: Sodium) {
    this.#sodium = sodium;
  }

  random(length: number): Uint8Array {
    return this.#sodium.randombytes_buf(length);
  }

  encode(bytes: Uint8Array): string {
    return this.#sodium.to_base64(bytes);
  }

  decode(text: string): Uint8Array {
    return this.#sodium.from_base64(text);
  }

  derive(key: Uint8Array, id: number): Uint8Array {
    // The phone's library would read past the end of a short key.
    if (key.length !== sealing.keyBytes) throw new RangeError('A key has 32 bytes');
    return this.#sodium.crypto_kdf_derive_from_key(sealing.keyBytes, id, KDF_CONTEXT, key);
  }

  /** It draws the nonce itself, so that no caller can reuse one. */
  seal(key: Uint8Array, associatedData: string, plain: Uint8Array): Sealed {
    const nonce = this.random(sealing.nonceBytes);
    const cipher = this.#sodium.crypto_aead_xchacha20poly1305_ietf_encrypt(
      plain,
      associatedData,
      null,
      nonce,
      key
    );
    return { cipher: this.encode(cipher), nonce: this.encode(nonce) };
  }

  /** Undefined for anything that was not sealed with this key and this associated data. */
  open(key: Uint8Array, associatedData: string, sealed: Sealed): Uint8Array | undefined {
    try {
      const cipher = this.decode(sealed.cipher);
      const nonce = this.decode(sealed.nonce);
      // The phone's library subtracts the tag's length without checking that there is one.
      if (cipher.length < sealing.tagBytes || nonce.length !== sealing.nonceBytes) return undefined;
      return this.#sodium.crypto_aead_xchacha20poly1305_ietf_decrypt(
        null,
        cipher,
        associatedData,
        nonce,
        key
      );
    } catch {
      return undefined;
    }
  }

  sealJson(key: Uint8Array, associatedData: string, value: unknown): Sealed {
    return this.seal(key, associatedData, padded(value));
  }

  openJson<Value>(
    key: Uint8Array,
    associatedData: string,
    sealed: Sealed,
    schema: z.ZodType<Value>
  ): Value | undefined {
    const plain = this.open(key, associatedData, sealed);
    try {
      return plain && schema.parse(JSON.parse(this.#sodium.to_string(plain)));
    } catch {
      // A parser's message would quote the plaintext.
      return undefined;
    }
  }
}
