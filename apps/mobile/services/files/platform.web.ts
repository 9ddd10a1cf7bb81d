import { inBatches } from '@docvault/core';
import type { DrivePlatform } from '@docvault/core/drive';
import { Failure, KiB, MiB } from '@docvault/protocol';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { clear, createStore, delMany, getMany, set, setMany } from 'idb-keyval';

import { createKeptCopies } from './keptCopies';

/** A browser gives each stored Blob a file of its own, which costs more than so few bytes do. */
const KEPT_AS_BYTES = 64 * KiB;
const HASHED_AT_ONCE = 2 * MiB;

type Copy = Blob | ArrayBuffer;

const asBlob = (copy: Copy): Blob => (copy instanceof Blob ? copy : new Blob([copy]));

async function hashOf(blob: Blob): Promise<string> {
  const hash = sha256.create();
  for (let start = 0; start < blob.size; start += HASHED_AT_ONCE)
    hash.update(new Uint8Array(await blob.slice(start, start + HASHED_AT_ONCE).arrayBuffer()));
  return bytesToHex(hash.digest());
}

/** The picked File goes into IndexedDB, so that the queue survives a reload. */
export function drivePlatform(userId: string): DrivePlatform {
  const store = createStore(`outbox-${userId}`, 'files');
  // A transaction costs far more than a small file in it does.
  const get = inBatches((ids: string[]) => getMany<Copy>(ids, store));
  const put = inBatches((copies: [string, Copy][]) => setMany(copies, store));

  async function stored(id: string, otherwise: 'notCopied' | 'sourceMissing'): Promise<Copy> {
    return (await get(id)) ?? Promise.reject(new Failure(otherwise));
  }

  return {
    keptCopies: createKeptCopies(userId),
    outbox: {
      async keep(id, { blob }) {
        if (!blob) return asBlob(await stored(id, 'notCopied')).size;
        try {
          if (blob.size <= KEPT_AS_BYTES) await put([id, await blob.arrayBuffer()]);
          else await set(id, blob, store);
          return blob.size;
        } catch (error) {
          const isFull = error instanceof DOMException && error.name === 'QuotaExceededError';
          throw new Failure(isFull ? 'deviceFull' : 'sourceMissing');
        }
      },
      async slice(id, start, length) {
        const data = (await stored(id, 'sourceMissing')).slice(start, start + length);
        // A request would report a file that cannot be read as a fault of the network.
        if (data instanceof Blob)
          await data
            .slice(0, 1)
            .arrayBuffer()
            .catch(() => Promise.reject(new Failure('sourceMissing')));
        return { data };
      },
      sha256: async ({ id = '', blob }) =>
        hashOf(blob ?? asBlob(await stored(id, 'sourceMissing'))),
      drop: inBatches((ids: string[]) => delMany(ids, store)),
      clear: () => clear(store),
    },
  };
}
