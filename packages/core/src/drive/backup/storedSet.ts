import { Mutex } from 'async-mutex';

import type { KeyValueStore } from '../../basics/platform';
import { keysUnder, removeUnder } from '../../storage/keys';

const PAGE_ITEMS = 500;

export interface StoredSet {
  loaded: Promise<void>;
  has(item: string): boolean;
  add(items: string[]): Promise<void>;
  clear(): Promise<void>;
}

/** A set of tens of thousands of strings, in pages, so that adding one rewrites only the last. */
export function createStoredSet(storage: KeyValueStore, prefix: string): StoredSet {
  const items = new Set<string>();
  const turns = new Mutex();
  let last: { number: number; items: string[] } = { number: 0, items: [] };

  const loaded = turns.runExclusive(async () => {
    const keys = await keysUnder(storage, prefix);
    for (const [position, text] of (await storage.getMany(keys)).entries()) {
      const page = {
        number: Number(keys[position]?.slice(prefix.length)),
        items: JSON.parse(text ?? '[]') as string[],
      };
      for (const item of page.items) items.add(item);
      if (page.number >= last.number) last = page;
    }
  });

  async function add(added: string[]): Promise<void> {
    const fresh = added.filter((item) => !items.has(item));
    for (const item of fresh) items.add(item);
    while (fresh.length > 0) {
      if (last.items.length >= PAGE_ITEMS) last = { number: last.number + 1, items: [] };
      last.items.push(...fresh.splice(0, PAGE_ITEMS - last.items.length));
      await storage.set(prefix + last.number, JSON.stringify(last.items));
    }
  }

  return {
    loaded,
    has: (item) => items.has(item),
    add: (added) => turns.runExclusive(() => add(added)),
    clear: () =>
      turns.runExclusive(async () => {
        await removeUnder(storage, prefix);
        items.clear();
        last = { number: 0, items: [] };
      }),
  };
}
