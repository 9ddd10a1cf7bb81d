import { Failure } from '@docvault/protocol';
import type { z } from 'zod';

import { keysUnder, removeUnder } from './keys';
import type { KeyValueStore } from '../basics/platform';

const CACHE = 'cache/';
// Android reads at most 2 MB in a row, and a character takes up to 3 bytes.
const SHARD_CHARACTERS = 400_000;

/** Copies of what the server holds. Any of them may vanish, and failing to write one is no error. */
export interface Cache {
  read<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | undefined>;
  write(key: string, value: unknown): Promise<void>;
}

/**
 * One account's part of the device's storage. Keys under `cache/` are given up to make room for the
 * others, so that a full cache never costs unsent work.
 */
export function accountStorage(
  device: KeyValueStore,
  prefix: string,
  ended: AbortSignal
): KeyValueStore {
  const full = (key: string): string => prefix + key;
  return {
    get: (key) => device.get(full(key)),
    getMany: (keys) => device.getMany(keys.map(full)),
    remove: (keys) => device.remove(keys.map(full)),
    keys: async () => (await keysUnder(device, prefix)).map((key) => key.slice(prefix.length)),
    async set(key, value) {
      // A late reply must not write after the wipe.
      if (ended.aborted) throw new Failure('signedOut');
      await device
        .set(full(key), value)
        .catch(async (error: unknown) => {
          if (key.startsWith(CACHE)) throw error;
          await removeUnder(device, full(CACHE));
          await device.set(full(key), value);
        })
        .catch(() =>
          Promise.reject(new Failure('deviceFull', 'This device could not save the change'))
        );
    },
  };
}

export function createCache(storage: KeyValueStore, randomId: () => string): Cache {
  // The head names the shards of one whole write, so that a torn write is never read.
  const shardsOf = async (key: string): Promise<string[]> =>
    JSON.parse((await storage.get(CACHE + key)) ?? '[]') as string[];

  return {
    async read(key, schema) {
      try {
        const shards = await storage.getMany(await shardsOf(key));
        return shards.includes(null) ? undefined : schema.parse(JSON.parse(shards.join('')));
      } catch {
        return undefined;
      }
    },
    async write(key, value) {
      const text = JSON.stringify(value);
      const version = randomId();
      const shards: string[] = [];
      try {
        const previous = await shardsOf(key);
        for (let start = 0; start < text.length;) {
          // Native storage is UTF-8, which cannot hold half of a surrogate pair.
          const piece = text.slice(start, start + SHARD_CHARACTERS).replace(/[\ud800-\udbff]$/, '');
          const shard = `${CACHE}${key}/${version}/${shards.length}`;
          shards.push(shard);
          await storage.set(shard, piece);
          start += piece.length;
        }
        await storage.set(CACHE + key, JSON.stringify(shards));
        await storage.remove(previous);
      } catch {
        await storage.remove(shards).catch(() => undefined);
      }
    },
  };
}
