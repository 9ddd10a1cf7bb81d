import {
  accountApi,
  authApi,
  SECOND,
  serverApi,
  type Input,
  type ServerInfo,
} from '@docvault/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  openAccount,
  storagePrefix,
  type Account,
  type Ending,
  type Identity,
  type OpenAccount,
} from './account';
import { parseServerAddress } from './serverAddress';
import { createTransport } from '../api/transport';
import { keystoreSlots, type KeystoreSlot, type Platform } from '../basics/platform';
import { removeUnder } from '../storage/keys';

const LAST_SIGN_IN = 'lastSignIn';

interface LastSignIn extends Identity {
  signedIn: boolean;
}

export type SessionState =
  | { phase: 'starting' }
  | { phase: 'signedIn'; account: Account }
  /** `endedBy` is set when the server, not the user, ended the sign-in. */
  | {
      phase: 'signedOut';
      serverUrl?: string;
      email?: string;
      endedBy?: Ending;
    };

export interface Session {
  state: StoreApi<SessionState>;
  /** Reopens the last sign-in from the device alone, without waiting for the server. */
  restore(): Promise<void>;
  /** Checks an address as a person typed it. */
  findServer(typed: string): Promise<ServerInfo & { serverUrl: string }>;
  sendCode(serverUrl: string, email: string): Promise<void>;
  signIn(serverUrl: string, proof: { email: string; code: string; totp?: string }): Promise<void>;
  /** Wipes keys, caches and unsent work: warn first if `account.unsent()` is not zero. */
  signOut(): Promise<void>;
  deleteAccount(proof: Input<typeof accountApi.remove>['body']): Promise<void>;
}

export function createSession(platform: Platform): Session {
  const { storage, keystore } = platform;
  const state = createStore<SessionState>(() => ({ phase: 'starting' }));
  let current: OpenAccount | undefined;
  let restoring: Promise<void> | undefined;

  const readLast = async (): Promise<LastSignIn | null> =>
    JSON.parse((await storage.get(LAST_SIGN_IN)) ?? 'null') as LastSignIn | null;
  const saveLast = (last: LastSignIn): Promise<void> =>
    storage.set(LAST_SIGN_IN, JSON.stringify(last));

  async function forget(slots: readonly KeystoreSlot[]): Promise<void> {
    await Promise.all(slots.map((slot) => keystore.remove(slot)));
  }

  function open(identity: Identity, accessToken?: string): void {
    // A server's word never wipes the device: it may be lying, and this may be the only copy.
    const opened = openAccount(platform, identity, accessToken, async (endedBy) => {
      if (current !== opened) return;
      await close({ ...identity, endedBy }, async () => {
        await saveLast({ ...identity, signedIn: false });
        await forget(['refreshToken', 'connectorKey']);
      });
    });
    current = opened;
    state.setState({ phase: 'signedIn', account: opened.account }, true);
  }

  async function close(
    { serverUrl, email, endedBy }: Omit<Extract<SessionState, { phase: 'signedOut' }>, 'phase'>,
    cleanUp: () => Promise<void>
  ): Promise<void> {
    current?.end();
    current = undefined;
    try {
      await cleanUp();
    } finally {
      state.setState({ phase: 'signedOut', serverUrl, email, endedBy }, true);
    }
  }

  function leave({ account, wipeFeatures }: OpenAccount): Promise<void> {
    return close({ serverUrl: account.serverUrl }, async () => {
      await storage.remove([LAST_SIGN_IN]);
      await Promise.all([
        forget(keystoreSlots),
        wipeFeatures(),
        removeUnder(storage, storagePrefix(account)),
      ]);
    });
  }

  async function restore(): Promise<void> {
    const last = await readLast();
    if (last?.signedIn)
      return open({ serverUrl: last.serverUrl, userId: last.userId, email: last.email });
    await close(last ?? {}, async () => {
      // iOS keeps keystore entries after the app is removed.
      if (!last) await forget(keystoreSlots);
    });
  }

  return {
    state,
    restore: () => (restoring ??= restore()),
    async findServer(typed) {
      const serverUrl = parseServerAddress(typed, platform.allowsPrivateHttp);
      return {
        ...(await createTransport(platform, serverUrl)(
          serverApi.info,
          {},
          { timeout: 10 * SECOND }
        )),
        serverUrl,
      };
    },
    sendCode: (serverUrl, email) =>
      createTransport(platform, serverUrl)(authApi.sendCode, { body: { email } }),
    async signIn(serverUrl, proof) {
      const body = { ...proof, cookie: platform.refreshTokenInCookie };
      const { accessToken, refreshToken, user } = await createTransport(platform, serverUrl)(
        authApi.verify,
        { body }
      );
      const identity = { serverUrl, userId: user.id, email: user.email };
      const last = await readLast();
      if (!last || storagePrefix(last) !== storagePrefix(identity)) await forget(keystoreSlots);
      if (refreshToken) await keystore.set('refreshToken', refreshToken);
      await saveLast({ ...identity, signedIn: true });
      current?.end();
      open(identity, accessToken);
    },
    async signOut() {
      const leaving = current;
      if (!leaving) return;
      // Signing out works offline too; "Sign out other devices" can end what the server keeps.
      await leaving.account.api
        .call(authApi.logout, { body: {} }, { timeout: 5 * SECOND })
        .catch(() => undefined);
      await leave(leaving);
    },
    async deleteAccount(body) {
      const leaving = current;
      if (!leaving) return;
      await leaving.account.api.call(accountApi.remove, { body });
      await leave(leaving);
    },
  };
}
