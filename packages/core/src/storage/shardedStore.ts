import { startOf } from '@docvault/protocol';

import { CACHE, keysUnder } from './keys';
import type { KeyValueStore, Platform } from '../basics/platform';

// Android reads at most 2 MB in a row. A character takes up to 3 bytes, and 4 once sealed.
const SHARD_CHARACTERS = 400_000;

/** The parts of an account that a store needs. */
export interface StoreHost {
  storage: KeyValueStore;
  platform: Pick<Platform, 'randomId' | 'exclusive'>;
}

export type Sections = Record<string, string>;
/** The keys of each section's shards. */
type Head = Record<string, string[]>;

interface Options {
  headKey?: string;
  /** Called when storage has lost a shard. Unless it throws, the whole sections are kept. */
  onDamage?(): void;
}

function parseHead(text: string | null | undefined): Head {
  const head = JSON.parse(text ?? '{}') as Head | string[];
  // In format 1, a cached value's head was the bare list of its shards.
  return Array.isArray(head) ? { value: head } : head;
}

const shardsOf = (head: Head): string[] => Object.values(head).flat();

/**
 * Named texts of any length that change together or not at all. Shards are never overwritten: a
 * write adds new ones and then switches the head, which is a single `set`. Callers take turns,
 * across tabs too.
 */
export class ShardedStore {
  readonly #storage: KeyValueStore;
  readonly #headKey: string;
  readonly #shardPrefix: string;
  #head: string | null | undefined;
  #sections: Sections = {};
  /** Whoever wrote last may have been killed halfway. */
  #mayHaveOrphans = false;

  constructor(
    private readonly host: StoreHost,
    name: string,
    private readonly options: Options = {}
  ) {
    this.#storage = host.storage;
    this.#headKey = options.headKey ?? `${name}/head`;
    this.#shardPrefix = `${name}/shard/`;
  }

  /** Gives the same object as last time unless another tab has written. */
  async read(): Promise<Sections> {
    const head = await this.#storage.get(this.#headKey);
    if (head === this.#head) return this.#sections;
    const known = parseHead(this.#head);
    const found = await Promise.all(
      Object.entries(parseHead(head)).map(async ([name, keys]) => {
        const text = known[name]?.[0] === keys[0] && this.#sections[name];
        const shards: (string | null)[] = text ? [text] : await this.#storage.getMany(keys);
        return shards.includes(null) ? undefined : ([name, shards.join('')] as const);
      })
    );
    const isDamaged = found.includes(undefined);
    if (isDamaged) this.options.onDamage?.();
    // Part of a cache would pass for all of it.
    const kept = isDamaged && this.#headKey.startsWith(CACHE) ? [] : found;
    this.#head = head;
    this.#mayHaveOrphans = true;
    return (this.#sections = Object.fromEntries(kept.filter((section) => section !== undefined)));
  }

  /** Replaces all sections, and stores only those that differ. */
  async write(sections: Sections): Promise<void> {
    const stored = await this.#storage.get(this.#headKey);
    const previous = parseHead(stored);
    const known = stored === this.#head ? this.#sections : {};
    const next: Head = {};
    try {
      for (const [name, text] of Object.entries(sections))
        next[name] = (text === known[name] && previous[name]) || (await this.#store(text));
      const head = JSON.stringify(next);
      await this.#storage.set(this.#headKey, head);
      this.#head = head;
      this.#sections = sections;
    } catch (error) {
      this.#mayHaveOrphans = true;
      throw error;
    } finally {
      await this.#sweep(previous).catch(() => (this.#mayHaveOrphans = true));
    }
  }

  async clear(): Promise<void> {
    await this.#storage.remove([this.#headKey]);
    this.#mayHaveOrphans = true;
    await this.#sweep({});
  }

  async #store(text: string): Promise<string[]> {
    const keys: string[] = [];
    for (let rest = text; rest.length > 0;) {
      // Native storage is UTF-8, which cannot hold half of a surrogate pair.
      const shard = startOf(rest, SHARD_CHARACTERS);
      const key = this.#shardPrefix + this.host.platform.randomId();
      await this.#storage.set(key, shard);
      keys.push(key);
      rest = rest.slice(shard.length);
    }
    return keys;
  }

  // It asks storage for the head, since a `set` that reported a failure may still have happened.
  async #sweep(previous: Head): Promise<void> {
    const used = new Set(shardsOf(parseHead(await this.#storage.get(this.#headKey))));
    const strays = this.#mayHaveOrphans ? await keysUnder(this.#storage, this.#shardPrefix) : [];
    await this.#storage.remove([...shardsOf(previous), ...strays].filter((key) => !used.has(key)));
    this.#mayHaveOrphans = false;
  }
}
