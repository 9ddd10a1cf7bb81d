import type { DrivePlatform } from '@docvault/core/drive';
import { Failure } from '@docvault/protocol';
import { clear, createStore, del, get, set } from 'idb-keyval';

/** The picked File goes into IndexedDB, so that the queue survives a reload. */
export function drivePlatform(userId: string): DrivePlatform {
  const store = createStore(`outbox-${userId}`, 'files');
  return {
    outbox: {
      async keep(id, { blob }) {
        if (!blob) throw new Failure('sourceMissing');
        await set(id, blob, store).catch((error: unknown) => {
          const isFull = error instanceof DOMException && error.name === 'QuotaExceededError';
          throw new Failure(isFull ? 'deviceFull' : 'sourceMissing');
        });
        return blob.size;
      },
      async slice(id, start, length) {
        const data = (await get<Blob>(id, store))?.slice(start, start + length);
        // A request would report a file that cannot be read as a fault of the network.
        const firstByte = await data
          ?.slice(0, 1)
          .arrayBuffer()
          .catch(() => undefined);
        if (!firstByte) throw new Failure('sourceMissing');
        return { data };
      },
      drop: (id) => del(id, store),
      clear: () => clear(store),
    },
  };
}
