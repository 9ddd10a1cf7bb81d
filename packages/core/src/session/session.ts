import {
  accountApi,
  authApi,
  Email,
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
import { isSameAccount, SignIns, type SignInRecord } from './signIns';
import { createTransport } from '../api/transport';
import { keystoreSlots, type KeystoreSlot, type Platform } from '../basics/platform';
import { removeUnder } from '../storage/keys';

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
  /** The accounts whose data is still on this device, though a server ended their sign-in. */
  leftBehind(): Promise<Identity[]>;
  /** Wipes one of those. `attach` makes the features that keep files, so that they can remove them. */
  erase(identity: Identity, attach: (account: Account) => unknown): Promise<void>;
}

export function createSession(platform: Platform): Session {
  const { storage, keystore } = platform;
  const state = createStore<SessionState>(() => ({ phase: 'starting' }));
  const signIns = new SignIns(storage);
  // Changes of who is signed in take turns, whether they come from the user, the server or a tab.
  const inTurn = (work: () => Promise<void>): Promise<void> => platform.exclusive('signIn', work);
  let current: (OpenAccount & { record: SignInRecord }) | undefined;

  async function forget(slots: readonly KeystoreSlot[]): Promise<void> {
    await Promise.all(slots.map((slot) => keystore.remove(slot)));
  }

  function open(record: SignInRecord, accessToken?: string): void {
    const opened = openAccount(platform, { ...record, accessToken }, (endedBy) =>
      change(async () => {
        if (current?.record !== record) return;
        // A server's word never wipes the device: it may be lying, and this may be the only copy.
        await close({ ...record, endedBy }, async () => {
          await signIns.save({ ...record, signedIn: false, secret: undefined, endedBy });
          await forget(['refreshToken', 'connectorKey']);
        });
      })
    );
    current = { ...opened, record };
    state.setState({ phase: 'signedIn', account: opened.account }, true);
  }

  async function close(
    { serverUrl, email, endedBy }: Omit<Extract<SessionState, { phase: 'signedOut' }>, 'phase'>,
    cleanUp?: () => Promise<void>
  ): Promise<void> {
    current?.end();
    current = undefined;
    try {
      await cleanUp?.();
    } finally {
      state.setState({ phase: 'signedOut', serverUrl, email, endedBy }, true);
    }
  }

  /** Takes up the sign-in that storage holds, which another tab may have changed. */
  async function follow(): Promise<void> {
    const last = await signIns.last();
    if (current) {
      if (last?.secret === current.record.secret) return;
      await close(last ?? {}, () => forget(keystoreSlots));
      return follow();
    }
    // iOS keeps keystore entries after the app is removed.
    if (!last) return close({}, () => forget(keystoreSlots));
    if (!last.signedIn) return close(last);
    if (last.secret || !platform.refreshTokenInCookie) return open(last);
    // A cookie of format 1 has no secret yet.
    await signIns.save({ ...last, secret: platform.randomId() });
    return follow();
  }

  /** Runs `work` once this tab has caught up with the others, and then tells them. */
  function change(work: () => Promise<void>): Promise<void> {
    return inTurn(async () => {
      if (current) await follow();
      await work().finally(() => platform.tabs?.tell());
    });
  }

  async function wipe({ account, wipeFeatures }: OpenAccount): Promise<void> {
    const last = await signIns.last();
    await signIns.forget(account);
    // The other tabs must stop writing.
    platform.tabs?.tell();
    await Promise.all([
      last && isSameAccount(last, account) && forget(keystoreSlots),
      wipeFeatures(),
      removeUnder(storage, storagePrefix(account)),
    ]);
  }

  function leave(leaving: OpenAccount): Promise<void> {
    const { serverUrl } = leaving.account;
    return change(() =>
      // Another tab may have signed someone else in meanwhile.
      current && !isSameAccount(current.account, leaving.account)
        ? wipe(leaving)
        : close({ serverUrl }, () => wipe(leaving))
    );
  }

  const restore = (): Promise<void> => inTurn(follow);
  platform.tabs?.onTold(restore);

  return {
    state,
    restore,
    leftBehind: () => signIns.leftBehind(),
    erase: (identity, attach) =>
      change(async () => {
        const leftBehind = await signIns.leftBehind();
        if (!leftBehind.some((left) => isSameAccount(left, identity))) return;
        const opened = openAccount(platform, identity, async () => undefined);
        attach(opened.account);
        opened.end();
        await wipe(opened);
        if (!current) await close({ serverUrl: identity.serverUrl });
      }),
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
      const secret = platform.randomId();
      const cookie = platform.refreshTokenInCookie;
      const former = (await signIns.leftBehind()).find(
        (left) => left.serverUrl === serverUrl && left.email === Email.safeParse(proof.email).data
      );
      const body = {
        ...proof,
        claim: former?.claim,
        cookie,
        cookieSecret: cookie ? secret : undefined,
      };
      // The late reply to another tab's refresh would put the old cookie back.
      const { accessToken, refreshToken, user, claim } = await platform.exclusive('refresh', () =>
        createTransport(platform, serverUrl)(authApi.verify, { body })
      );
      const record = {
        serverUrl,
        userId: user.id,
        email: user.email,
        signedIn: true,
        secret,
        claim,
      };
      await change(async () => {
        const last = await signIns.last();
        current?.end();
        if (!last || !isSameAccount(last, record)) await forget(keystoreSlots);
        if (refreshToken) await keystore.set('refreshToken', refreshToken);
        await signIns.save(record);
        open(record, accessToken);
      });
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
