import { Mutex } from 'async-mutex';
import axios, { AxiosError } from 'axios';
import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';

import { TestClock } from '../../../../apps/server/test/support/clock';
import { createSession, type Account, type NetworkState, type Platform } from '../../src';

export type TestDevice = ReturnType<typeof createDevice>;

/** A phone, with its storage and keystore in memory. It talks real HTTP. */
export function createDevice(clock = new TestClock()) {
  const stored = new Map<string, string>();
  const secrets = new Map<string, string>();
  const listeners = new Set<(state: NetworkState) => void>();
  const http = axios.getAdapter('http');
  let network: NetworkState = { online: true, unmetered: true };

  /** One run of the app. Once killed, nothing that it still has under way reaches storage or the server. */
  function launch() {
    const locks = new Map<string, Mutex>();
    const process = { alive: true };
    const whileAlive = <Result>(work: () => Result): Promise<Result> =>
      process.alive ? Promise.resolve().then(work) : new Promise(() => {});
    const platform: Platform = {
      clock: {
        now: clock.now,
        after: (ms, task) => clock.after(ms, () => process.alive && task()),
      },
      storage: {
        get: (key) => whileAlive(() => stored.get(key) ?? null),
        getMany: (keys) => whileAlive(() => keys.map((key) => stored.get(key) ?? null)),
        set: (key, value) => whileAlive(() => void stored.set(key, value)),
        remove: (keys) => whileAlive(() => keys.forEach((key) => stored.delete(key))),
        keys: () => whileAlive(() => [...stored.keys()]),
      },
      keystore: {
        get: (slot) => whileAlive(() => secrets.get(slot) ?? null),
        set: (slot, value) => whileAlive(() => void secrets.set(slot, value)),
        remove: (slot) => whileAlive(() => void secrets.delete(slot)),
      },
      network: {
        current: () => network,
        subscribe(listener) {
          listeners.add(listener);
          return () => listeners.delete(listener);
        },
      },
      randomId: randomUUID,
      exclusive: (name, task) =>
        (locks.get(name) ?? locks.set(name, new Mutex()).get(name)!).runExclusive(task),
      retryDelayMs: () => 0,
      refreshTokenInCookie: false,
      allowsPrivateHttp: false,
      httpAdapter: async (config) => {
        await whileAlive(() => undefined);
        if (!network.online) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
        return http(config);
      },
    };
    const session = createSession(platform);
    function kill() {
      process.alive = false;
      listeners.clear();
      const state = session.state.getState();
      if (state.phase === 'signedIn') state.account.live.socket.disconnect();
    }
    return { platform, session, kill };
  }

  let app = launch();
  onTestFinished(() => app.kill());

  const device = {
    clock,
    stored,
    secrets,
    get platform() {
      return app.platform;
    },
    get session() {
      return app.session;
    },
    get account(): Account {
      const state = app.session.state.getState();
      if (state.phase !== 'signedIn') throw new Error(`The device is ${state.phase}`);
      return state.account;
    },
    setNetwork(change: Partial<NetworkState>) {
      network = { ...network, ...change };
      for (const listener of listeners) listener(network);
    },
    async signIn(serverUrl: string, email = 'owner@example.org') {
      await app.session.restore();
      await app.session.sendCode(serverUrl, email);
      await app.session.signIn(serverUrl, { email, code: '123456' });
      return device;
    },
    /** Kills the app and starts it again on the same storage. */
    async relaunch() {
      app.kill();
      app = launch();
      await app.session.restore();
    },
  };
  return device;
}
