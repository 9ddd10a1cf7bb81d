import { Failure } from '@docvault/protocol';

import { CACHE, keysUnder, removeUnder } from './keys';
import type { KeyValueStore } from '../basics/platform';

/** One account's part of the device's storage. */
export function accountStorage(
  device: KeyValueStore,
  prefix: string,
  ended: AbortSignal
): KeyValueStore {
  const full = (key: string): string => prefix + key;
  return {
    get: (key) => device.get(full(key)),
    getMany: (keys) => device.getMany(keys.map(full)),
    remove: (keys) => device.remove(keys.map(full)),
    keys: async () => (await keysUnder(device, prefix)).map((key) => key.slice(prefix.length)),
    async set(key, value) {
      // A late reply must not write after the wipe.
      if (ended.aborted) throw new Failure('signedOut');
      await device
        .set(full(key), value)
        .catch(async (error: unknown) => {
          if (key.startsWith(CACHE)) throw error;
          await removeUnder(device, full(CACHE));
          await device.set(full(key), value);
        })
        .catch(() =>
          Promise.reject(new Failure('deviceFull', 'This device could not save the change'))
        );
    },
  };
}
