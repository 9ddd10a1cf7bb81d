import wasm from 'libsodium-wrappers-sumo';

// The native halves of react-native-libsodium and react-native-argon2, over the WebAssembly build.
// Their real JavaScript entries run on top, so a function that phones lack fails here too.

export const nativeCryptoReady = wasm.ready;

/** What would read past a buffer in C++, where no `catch` could hide it. It fails the test. */
export const memoryFaults: string[] = [];

function bytes(input: unknown) {
  if (typeof input === 'string') return wasm.from_string(input);
  if (Object.prototype.toString.call(input) !== '[object ArrayBuffer]')
    throw new Error('must be a string or ArrayBuffer');
  return new Uint8Array(input as ArrayBuffer);
}

const buffer = (output: Uint8Array) => Uint8Array.from(output).buffer;

const jsiFunctions = {
  jsi_crypto_pwhash_SALTBYTES: 16,
  jsi_crypto_pwhash_ALG_ARGON2ID13: 2,
  jsi_crypto_pwhash: (length, password, salt, passes, memory, algorithm) =>
    buffer(wasm.crypto_pwhash(length, bytes(password), bytes(salt), passes, memory, algorithm)),
  jsi_randombytes_buf: (length) => buffer(wasm.randombytes_buf(length)),
  jsi_to_hex: (input) => wasm.to_hex(bytes(input)),
  jsi_to_base64: (input, variant) => wasm.to_base64(bytes(input), variant),
  jsi_from_base64_to_arraybuffer: (text, variant) => buffer(wasm.from_base64(text, variant)),
  jsi_crypto_kdf_derive_from_key(length, id, context, key) {
    if (context.length < 8 || key.byteLength < 32) memoryFaults.push('short context or key');
    return buffer(wasm.crypto_kdf_derive_from_key(length, id, context, bytes(key)));
  },
  jsi_crypto_aead_xchacha20poly1305_ietf_encrypt: (message, data, nonce, key) =>
    buffer(
      wasm.crypto_aead_xchacha20poly1305_ietf_encrypt(
        bytes(message),
        data,
        null,
        bytes(nonce),
        bytes(key)
      )
    ),
  jsi_crypto_aead_xchacha20poly1305_ietf_decrypt(cipher, data, nonce, key) {
    if (cipher.byteLength < 16) memoryFaults.push('ciphertext shorter than its tag');
    return buffer(
      wasm.crypto_aead_xchacha20poly1305_ietf_decrypt(
        null,
        bytes(cipher),
        data,
        bytes(nonce),
        bytes(key)
      )
    );
  },
};

export const Libsodium = { install: () => Object.assign(globalThis, jsiFunctions) };

export const RNArgon2 = {
  // The defaults are the library's own.
  async argon2(password, salt, options) {
    const { iterations = 2, memory = 32 * 1024, hashLength = 32, parallelism = 1 } = options;
    const { mode = 'argon2id', saltEncoding = 'utf8' } = options;
    if (typeof password !== 'string' || typeof salt !== 'string')
      throw new Error('Expected a string');
    if (mode !== 'argon2id' || parallelism !== 1) throw new Error('Not what the format asks for');
    const saltBytes = saltEncoding === 'hex' ? wasm.from_hex(salt) : wasm.from_string(salt);
    const { crypto_pwhash_ALG_ARGON2ID13: version } = wasm;
    const hash = wasm.crypto_pwhash(
      hashLength,
      password,
      saltBytes,
      iterations,
      memory * 1024,
      version
    );
    return { rawHash: wasm.to_hex(hash) };
  },
};
