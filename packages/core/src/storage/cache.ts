import type { z } from 'zod';

import { CACHE } from './keys';
import { ShardedStore, type StoreHost } from './shardedStore';

/** Copies of what the server holds. Any of them may vanish, and failing to write one is no error. */
export interface Cache {
  read<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | undefined>;
  write(key: string, value: unknown): Promise<void>;
}

export function createCache(host: StoreHost): Cache {
  const storeOf = (key: string): ShardedStore =>
    new ShardedStore(host, CACHE + key, { headKey: CACHE + key });

  return {
    read: (key, schema) =>
      storeOf(key)
        .read()
        .then(({ value = '' }) => schema.parse(JSON.parse(value)))
        .catch(() => undefined),
    write: (key, value) =>
      storeOf(key)
        .write({ value: JSON.stringify(value) })
        .catch(() => undefined),
  };
}
