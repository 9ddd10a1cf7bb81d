// A thread gets these functions as text, so they can use nothing but their arguments.
import type * as Crypto from 'node:crypto';

export interface Tools {
  crypto: typeof Crypto;
  hashes: Map<number, Crypto.Hash>;
}

/** Adds to hash `id`, which starts as a copy of `from`, and gives its digest so far. */
function hash(
  { crypto, hashes }: Tools,
  bytes: Uint8Array,
  { id, from = id }: { id: number; from?: number }
): string {
  const running = hashes.get(id) ?? hashes.get(from)?.copy() ?? crypto.createHash('sha256');
  hashes.set(id, running.update(bytes));
  return running.copy().digest('hex');
}

function forget({ hashes }: Tools, _bytes: Uint8Array, id: number): void {
  hashes.delete(id);
}

export interface Segments {
  key: Uint8Array;
  nonces: Uint8Array[];
  sealedBytes: number;
  tagBytes: number;
}

/** Writes the plain bytes over the sealed ones. It gives their length, or nothing if one is damaged. */
function open(
  { crypto }: Pick<Tools, 'crypto'>,
  bytes: Uint8Array,
  { key, nonces, sealedBytes, tagBytes }: Segments
): number | undefined {
  let length = 0;
  for (const [n, nonce] of nonces.entries()) {
    const sealed = bytes.subarray(n * sealedBytes, (n + 1) * sealedBytes);
    const decipher = crypto.createDecipheriv('aes-256-gcm', key, nonce);
    decipher.setAuthTag(sealed.subarray(-tagBytes));
    const plain = decipher.update(sealed.subarray(0, -tagBytes));
    try {
      decipher.final();
    } catch {
      return undefined;
    }
    bytes.set(plain, length);
    length += plain.length;
  }
  return length;
}

export const cryptoTasks = { hash, forget, open };
