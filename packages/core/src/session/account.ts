import { accountApi, User } from '@docvault/protocol';

import { createApi, type Api, type SignIn } from '../api/api';
import { createLive, type Live } from '../api/live';
import { createResource, type Resource } from '../api/resource';
import { createRollback, type Rollback } from '../api/rollback';
import { createTransport } from '../api/transport';
import type { KeyValueStore, Platform } from '../basics/platform';
import { accountStorage } from '../storage/accountStorage';
import { createCache, type Cache } from '../storage/cache';

export interface Identity {
  serverUrl: string;
  userId: string;
  email: string;
}

/** Why a server ended a sign-in. */
export type Ending = 'signedOut' | 'accountDeleted' | 'serverRestored';

/** A feature's part in signing out. */
export interface Leaving {
  /** How many changes exist on this device only. */
  unsent?(): number;
  /** Removes what the feature keeps outside `storage`. It runs only when the user chose to leave. */
  wipe?(): Promise<void>;
}

/** One sign-in on one device: what each feature of the core is built on. */
export interface Account extends Identity {
  platform: Platform;
  api: Api;
  live: Live;
  rollback: Rollback;
  /** Kept per server and user. It survives being signed out by the server. */
  storage: KeyValueStore;
  cache: Cache;
  profile: Resource<User>;
  /** Aborted when this sign-in ends, for any reason: stop work and drop keys. */
  ended: AbortSignal;
  /** The one instance that `create` gives for this sign-in. */
  feature<Feature>(create: (account: Account) => Feature): Feature;
  onLeaving(leaving: Leaving): void;
  unsent(): number;
}

export interface OpenAccount {
  account: Account;
  end(): void;
  wipeFeatures(): Promise<void>;
}

export const storagePrefix = ({ serverUrl, userId }: Identity): string => `${serverUrl}/${userId}/`;

export function openAccount(
  platform: Platform,
  signIn: Identity & SignIn,
  onRefused: (reason: Ending) => Promise<void>
): OpenAccount {
  const { serverUrl, userId, email } = signIn;
  const identity = { serverUrl, userId, email };
  const ending = new AbortController();
  const ended = ending.signal;
  const storage = accountStorage(platform.storage, storagePrefix(identity), ended);
  const rollback = createRollback(platform, storage, ended);
  const api = createApi({
    platform,
    send: createTransport(platform, identity.serverUrl, rollback),
    signIn,
    ended,
    onRefreshed: () => rollback.settle('signIn').catch(() => undefined),
    async onRefused(reason) {
      const wentBack = reason === 'signedOut' && (await rollback.isPending('signIn'));
      await onRefused(wentBack ? 'serverRestored' : reason);
    },
  });
  const live = createLive(platform, identity.serverUrl, api, ended);
  const cache = createCache({ storage, platform });
  const features = new Map<unknown, unknown>();
  const leavings: Leaving[] = [];

  const account: Account = {
    ...identity,
    platform,
    api,
    live,
    rollback,
    storage,
    cache,
    ended,
    profile: createResource(
      { cache, live },
      {
        cacheKey: 'profile',
        schema: User,
        topics: ['account', 'drive', 'notes'],
        load: () => api.call(accountApi.me, {}),
      }
    ),
    feature<Feature>(create: (account: Account) => Feature) {
      if (!features.has(create)) features.set(create, create(account));
      return features.get(create) as Feature;
    },
    onLeaving: (leaving) => leavings.push(leaving),
    unsent: () => leavings.reduce((count, leaving) => count + (leaving.unsent?.() ?? 0), 0),
  };
  return {
    account,
    end: () => ending.abort(),
    async wipeFeatures() {
      await Promise.all(leavings.map((leaving) => leaving.wipe?.()));
    },
  };
}
