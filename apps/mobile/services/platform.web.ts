import type { Keystore, KeystoreSlot, Network, Platform, Tabs } from '@docvault/core';

import { deviceStorage } from './deviceStorage';
import { backoffMs, clock, createLocks, uuidFrom } from './platformParts';
import { randomBytes } from './sodium';

// A browser has no safe place for a key, so none outlives the page.
const secrets = new Map<KeystoreSlot, string>();
const keystore: Keystore = {
  get: async (slot) => secrets.get(slot) ?? null,
  async set(slot, value) {
    secrets.set(slot, value);
  },
  async remove(slot) {
    secrets.delete(slot);
  },
};

const network: Network = {
  current: () => ({ online: navigator.onLine, unmetered: true }),
  subscribe(listener) {
    const stop = new AbortController();
    for (const event of ['online', 'offline'])
      window.addEventListener(event, () => listener(network.current()), { signal: stop.signal });
    return () => stop.abort();
  },
};

const channel = new BroadcastChannel('docvault-sign-in');
const tabs: Tabs = {
  tell: () => channel.postMessage(null),
  onTold(listener) {
    channel.addEventListener('message', listener);
    // A page that the browser had put aside has heard nothing meanwhile.
    window.addEventListener('pageshow', listener);
  },
};

export const platform: Platform = {
  storage: deviceStorage,
  keystore,
  clock,
  network,
  tabs,
  // A page from `serve --lan` is not a secure context: it has no `randomUUID` and no Web Locks.
  randomId: () => uuidFrom(randomBytes(16)),
  exclusive: window.isSecureContext
    ? async (name, task) => await navigator.locks.request(name, task)
    : createLocks(),
  retryDelayMs: backoffMs,
  refreshTokenInCookie: true,
  allowsPrivateHttp: window.location.protocol === 'http:',
};
