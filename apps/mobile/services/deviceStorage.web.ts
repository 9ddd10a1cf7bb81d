import type { KeyValueStore } from '@docvault/core';
import { createStore, delMany, get, getMany, keys, set } from 'idb-keyval';

// AsyncStorage would use localStorage, which holds about 5 MB.
const store = createStore('docvault', 'text');

export const deviceStorage: KeyValueStore = {
  get: async (key) => (await get<string>(key, store)) ?? null,
  getMany: async (wanted) => (await getMany<string>(wanted, store)).map((value) => value ?? null),
  set: (key, value) => set(key, value, store),
  remove: (unwanted) => delMany(unwanted, store),
  keys: () => keys<string>(store),
};
