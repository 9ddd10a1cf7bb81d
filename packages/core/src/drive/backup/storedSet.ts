import type { StoreHost } from '../../storage/shardedStore';
import { createStoredMap } from '../../storage/storedMap';

export interface StoredSet {
  loaded: Promise<void>;
  has(item: string): boolean;
  add(items: string[]): Promise<void>;
  clear(): Promise<void>;
}

/** A set of tens of thousands of strings, which answers from memory once it is loaded. */
export function createStoredSet(host: StoreHost, name: string): StoredSet {
  const recordsIn = (items: unknown): [string, 1][] => (items as string[]).map((item) => [item, 1]);
  const stored = createStoredMap(host, `${name}-2`, { prefix: `${name}/`, recordsIn });
  const items = new Set<string>();
  const loaded = stored.read().then((records) => records.forEach((_, item) => items.add(item)));

  return {
    loaded,
    has: (item) => items.has(item),
    async add(added) {
      await loaded;
      const fresh = added.filter((item) => !items.has(item));
      for (const item of fresh) items.add(item);
      if (fresh.length > 0) await stored.write(recordsIn(fresh));
    },
    async clear() {
      await loaded;
      items.clear();
      await stored.replace([]);
    },
  };
}
