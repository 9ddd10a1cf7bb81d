import type { KeyValueStore } from '../basics/platform';

/** What is under this prefix is given up to make room, so a full cache never costs unsent work. */
export const CACHE = 'cache/';

export async function keysUnder(store: KeyValueStore, prefix: string): Promise<string[]> {
  return (await store.keys()).filter((key) => key.startsWith(prefix));
}

export async function removeUnder(store: KeyValueStore, prefix: string): Promise<void> {
  await store.remove(await keysUnder(store, prefix));
}
