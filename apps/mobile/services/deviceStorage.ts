import type { KeyValueStore } from '@docvault/core';
import { sealedStorage } from '@docvault/core/sealing';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { loadSodium } from './sodium';

const KEY_SLOT = 'storageSecret';

/** For the secrets that background work needs while the phone is locked. */
export const afterFirstUnlock: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

const plainStorage: KeyValueStore = {
  get: (key) => AsyncStorage.getItem(key),
  getMany: async (keys) =>
    keys.length === 0 ? [] : (await AsyncStorage.multiGet(keys)).map(([, value]) => value),
  set: (key, value) => AsyncStorage.setItem(key, value),
  // Android refuses an empty list of keys.
  remove: async (keys) => (keys.length === 0 ? undefined : AsyncStorage.multiRemove(keys)),
  keys: async () => [...(await AsyncStorage.getAllKeys())],
};

export const deviceStorage = sealedStorage(
  plainStorage,
  {
    get: () => SecureStore.getItemAsync(KEY_SLOT, afterFirstUnlock),
    set: (key) => SecureStore.setItemAsync(KEY_SLOT, key, afterFirstUnlock),
  },
  loadSodium
);
