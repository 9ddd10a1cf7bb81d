import type { KeyValueStore } from '@docvault/core';
import AsyncStorage from '@react-native-async-storage/async-storage';

export const deviceStorage: KeyValueStore = {
  get: (key) => AsyncStorage.getItem(key),
  getMany: async (keys) =>
    keys.length === 0 ? [] : (await AsyncStorage.multiGet(keys)).map(([, value]) => value),
  set: (key, value) => AsyncStorage.setItem(key, value),
  // Android refuses an empty list of keys.
  remove: async (keys) => (keys.length === 0 ? undefined : AsyncStorage.multiRemove(keys)),
  keys: async () => [...(await AsyncStorage.getAllKeys())],
};
