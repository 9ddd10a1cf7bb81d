import type { KdfParams } from '@docvault/protocol';

/** The part of libsodium that phones have too. On them, associated data must be a string. */
export interface Sodium {
  randombytes_buf(length: number): Uint8Array;
  crypto_kdf_derive_from_key(
    length: number,
    id: number,
    context: string,
    key: Uint8Array
  ): Uint8Array;
  crypto_aead_xchacha20poly1305_ietf_encrypt(
    message: Uint8Array,
    associatedData: string,
    secretNonce: null,
    nonce: Uint8Array,
    key: Uint8Array
  ): Uint8Array;
  crypto_aead_xchacha20poly1305_ietf_decrypt(
    secretNonce: null,
    cipher: Uint8Array,
    associatedData: string,
    nonce: Uint8Array,
    key: Uint8Array
  ): Uint8Array;
  /** Both default to base64url without padding. */
  to_base64(bytes: Uint8Array): string;
  from_base64(text: string): Uint8Array;
  to_string(bytes: Uint8Array): string;
}

/** What the vault needs from a device, beside `Platform`. */
export interface VaultPlatform {
  /** Resolves once the library is ready. */
  loadSodium(): Promise<Sodium>;
  /** Argon2id v1.3 of the password's UTF-8 bytes, 32 bytes long. The password is already normalised. */
  argon2id(password: string, salt: Uint8Array, params: KdfParams): Promise<Uint8Array>;
  /** Milliseconds on a clock that the user cannot set, such as `performance.now()`. */
  uptime(): number;
}
