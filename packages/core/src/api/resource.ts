import type { Topic } from '@docvault/protocol';
import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { coalesce } from './coalesce';
import type { Live } from './live';
import type { Cache } from '../storage/cache';

export interface ResourceState<Value> {
  /** Undefined until the cache or the server has answered. */
  value: Value | undefined;
  /** Why the last read failed. `value` then holds the last copy. */
  error: unknown;
}

/** Something that the server holds: shown from the cache at once, and read again when it changes. */
export interface Resource<Value> {
  state: StoreApi<ResourceState<Value>>;
  /** Never rejects: a failure goes into the state. */
  refresh(): Promise<void>;
  /** Stops following changes. */
  close(): void;
}

interface ResourceDefinition<Value> {
  cacheKey: string;
  schema: z.ZodType<Value>;
  topics: Topic[];
  load(): Promise<Value>;
}

export function createResource<Value>(
  { cache, live }: { cache: Cache; live: Live },
  { cacheKey, schema, topics, load }: ResourceDefinition<Value>
): Resource<Value> {
  const state = createStore<ResourceState<Value>>(() => ({ value: undefined, error: undefined }));
  const cached = cache.read(cacheKey, schema).then((value) => state.setState({ value }));
  const refresh = coalesce(async () => {
    await cached;
    try {
      const value = await load();
      state.setState({ value, error: undefined });
      await cache.write(cacheKey, value);
    } catch (error) {
      state.setState({ error });
    }
  });
  const stops = topics.map((topic) => live.onChanged(topic, refresh));
  refresh();
  return { state, refresh, close: () => stops.forEach((stop) => stop()) };
}
