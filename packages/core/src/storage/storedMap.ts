import { keysUnder, removeUnder } from './keys';
import { ShardedStore, type Sections, type StoreHost } from './shardedStore';

const PAGE_CHARACTERS = 32_000;

/** An undefined value removes its key. */
export type Changes<Value> = Iterable<readonly [string, Value | undefined]>;

/** Records of any number and size. Each write is whole or absent, and keeps what other tabs wrote. */
export interface StoredMap<Value> {
  /** In the order in which the keys were added. */
  read(): Promise<Map<string, Value>>;
  get(key: string): Promise<Value | undefined>;
  has(key: string): Promise<boolean>;
  /** Writes that wait for the same turn share one. */
  write(changes: Changes<Value>): Promise<void>;
  /** Drops every other record. */
  replace(records: Changes<Value>): Promise<void>;
}

/** Where format 1 kept the records, under keys of their own. They move at the first write. */
interface Former<Value> {
  prefix: string;
  /** The records in one stored value. By default it is one record, named by the rest of its key. */
  recordsIn?(stored: unknown, name: string): [string, Value][];
}

/** The records are kept in pages, so that changing one rewrites little. */
export function createStoredMap<Value>(
  host: StoreHost,
  name: string,
  former?: Former<Value>
): StoredMap<Value> {
  const { storage, platform } = host;
  const store = new ShardedStore(host, name);
  const pageOf = new Map<string, string>();
  let pages: Sections = {};
  /** What storage held when `pages` last agreed with it. */
  let seen: Sections | undefined;
  let unmoved = former;
  let waiting: { changes: Map<string, Value | undefined>; done: Promise<void> } | undefined;

  // Each record ends with a comma, so that one can be added without reading its page.
  const textOf = (record: [string, Value]): string => `${JSON.stringify(record)},`;
  const recordsOn = (page: string): [string, Value][] =>
    JSON.parse(`[${pages[page]?.slice(0, -1) ?? ''}]`) as [string, Value][];

  function startFrom(sections: Sections): void {
    pages = { ...sections };
    pageOf.clear();
    for (const page of Object.keys(pages))
      for (const [key] of recordsOn(page)) pageOf.set(key, page);
  }

  function apply(changes: Changes<Value>): void {
    const changed = new Map(changes);
    const touched = new Set<string>();
    let last = Number(Object.keys(pages).at(-1) ?? 0);
    for (const [key, value] of changed) {
      const page = pageOf.get(key);
      if (page) touched.add(page);
      if (value === undefined) pageOf.delete(key);
      else if (!page) {
        if ((pages[last]?.length ?? 0) >= PAGE_CHARACTERS) last++;
        pages[last] = (pages[last] ?? '') + textOf([key, value]);
        pageOf.set(key, String(last));
      }
    }
    for (const page of touched) {
      const kept = recordsOn(page).flatMap(([key, old]) => {
        const value = changed.has(key) ? changed.get(key) : old;
        return value === undefined ? [] : textOf([key, value]);
      });
      if (kept.length > 0) pages[page] = kept.join('');
      else delete pages[page];
    }
  }

  async function formerRecords({ prefix, recordsIn }: Former<Value>): Promise<Changes<Value>> {
    const keys = await keysUnder(storage, prefix);
    const texts = await storage.getMany(keys);
    return keys.flatMap((key, position): [string, Value][] => {
      const [text, rest] = [texts[position], key.slice(prefix.length)];
      if (!text) return [];
      const stored: unknown = JSON.parse(text);
      return recordsIn?.(stored, rest) ?? [[rest, stored as Value]];
    });
  }

  async function catchUp(): Promise<void> {
    const stored = await store.read();
    if (stored === seen) return;
    startFrom(stored);
    if (unmoved && pageOf.size === 0) apply(await formerRecords(unmoved));
    seen = stored;
  }

  function inTurn<Result>(work: () => Result | Promise<Result>): Promise<Result> {
    return platform.exclusive(`store:${name}`, () => {
      waiting = undefined;
      return catchUp().then(work);
    });
  }

  function nextBatch(): NonNullable<typeof waiting> {
    const changes = new Map<string, Value | undefined>();
    return { changes, done: inTurn(() => commit(changes)) };
  }

  async function commit(changes: Changes<Value>): Promise<void> {
    seen = undefined;
    apply(changes);
    const sections = { ...pages };
    await store.write(sections);
    seen = sections;
    if (unmoved) await removeUnder(storage, unmoved.prefix);
    unmoved = undefined;
  }

  return {
    read: () => inTurn(() => new Map(Object.keys(pages).flatMap(recordsOn))),
    get: (key) => inTurn(() => new Map(recordsOn(pageOf.get(key) ?? '')).get(key)),
    has: (key) => inTurn(() => pageOf.has(key)),
    write(changes) {
      waiting ??= nextBatch();
      for (const [key, value] of changes) waiting.changes.set(key, value);
      return waiting.done;
    },
    replace(records) {
      waiting = undefined;
      return inTurn(() => {
        startFrom({});
        return commit(records);
      });
    },
  };
}
