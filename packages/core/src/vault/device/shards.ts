import { Failure } from '@docvault/protocol';

import type { KeyValueStore } from '../../basics/platform';

const HEAD = 'vault/head';
const SHARD = 'vault/shard/';
// Android reads at most 2 MB in a row. The text is ASCII, so it can be cut anywhere.
const SHARD_CHARACTERS = 500_000;

export type Sections = Record<string, string>;
type Head = Record<string, string[]>;

const parseHead = (text: string | null): Head => JSON.parse(text ?? '{}') as Head;

/**
 * Named texts that change together or not at all. Shards are never overwritten: a write adds new
 * ones and then switches the head, which is a single `set`. Callers take turns, across tabs too.
 */
export class ShardedStore {
  #head: string | null = null;
  #sections: Sections = {};

  constructor(
    private readonly storage: KeyValueStore,
    private readonly randomId: () => string
  ) {}

  /** Gives the same object as last time unless another tab has written. */
  async read(): Promise<Sections> {
    const head = await this.storage.get(HEAD);
    if (head === this.#head) return this.#sections;
    const sections: Sections = {};
    for (const [name, keys] of Object.entries(parseHead(head))) {
      const shards = await this.storage.getMany(keys);
      if (shards.includes(null))
        throw new Failure('vaultTampered', 'Part of the stored vault is gone');
      sections[name] = shards.join('');
    }
    this.#head = head;
    return (this.#sections = sections);
  }

  /** Replaces all sections, and stores only those that differ. */
  async write(sections: Sections): Promise<void> {
    const previous = parseHead(this.#head);
    const next: Head = {};
    try {
      for (const [name, text] of Object.entries(sections))
        next[name] = (text === this.#sections[name] && previous[name]) || (await this.#store(text));
      const head = JSON.stringify(next);
      await this.storage.set(HEAD, head);
      this.#head = head;
      this.#sections = sections;
    } finally {
      // The next write sweeps again.
      await this.#sweep().catch(() => undefined);
    }
  }

  async clear(): Promise<void> {
    await this.storage.remove([HEAD]);
    await this.#sweep();
  }

  async #store(text: string): Promise<string[]> {
    const keys: string[] = [];
    for (let start = 0; start < text.length; start += SHARD_CHARACTERS) {
      const key = SHARD + this.randomId();
      await this.storage.set(key, text.slice(start, start + SHARD_CHARACTERS));
      keys.push(key);
    }
    return keys;
  }

  // It asks storage for the head, since a `set` that reported a failure may still have happened.
  async #sweep(): Promise<void> {
    const used = new Set(Object.values(parseHead(await this.storage.get(HEAD))).flat());
    const keys = await this.storage.keys();
    await this.storage.remove(keys.filter((key) => key.startsWith(SHARD) && !used.has(key)));
  }
}
