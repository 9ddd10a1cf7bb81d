import { MINUTE } from '@docvault/protocol';
import { createHash, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

import { compileForHermes, startHermes } from './hermes';
import { nativeCryptoReady, RNArgon2 } from '../../../apps/mobile/test/support/nativeCrypto';
import type { TestServer } from '../../../apps/server/test/support/server';

export type Android = Awaited<ReturnType<typeof installOnAndroid>>;

/** Where `scripts/checkPhones.ts` leaves its export. */
const EXPORT = new URL('../../../.cache/phone/bundles/', import.meta.url);

async function readBundle() {
  const { fileMetadata } = JSON.parse(await readFile(new URL('metadata.json', EXPORT), 'utf8'));
  return readFile(new URL(fileMetadata.android.bundle, EXPORT), 'utf8');
}

/**
 * A fresh install of the Android bundle, which runs under Hermes. An uncaught error, a logged one or
 * a call to another host fails the test.
 */
export async function installOnAndroid(server: Pick<TestServer, 'url' | 'clock'>) {
  const [bundle, native] = await Promise.all([
    readBundle(),
    compileForHermes(fileURLToPath(new URL('native/index.ts', import.meta.url))),
    nativeCryptoReady,
  ]);
  const tables = { storage: {}, keystore: {}, files: {}, tasks: {} };
  const faults: string[] = [];
  const sockets = new Map<number, WebSocket>();
  let app: ReturnType<typeof startHermes>;

  async function kill() {
    await app?.kill();
    for (const socket of sockets.values()) socket.terminate();
  }

  async function start({ online, hasScreen }: { online: boolean; hasScreen: boolean }) {
    await kill();
    function mayReach(url: string) {
      const isOurs = new URL(url).host === new URL(server.url).host;
      if (!isOurs) faults.push(`Request to ${url}`);
      return isOurs && online;
    }
    const emit = (name: string, event: object) => void started.call('emit', name, event);
    const started = startHermes({
      fault: (text) => faults.push(text),
      sleep: (ms) => sleep(ms, undefined, { ref: false }),
      store: (table, key, value) => void (tables[table][key] = value),
      erase: (table, key) => delete tables[table][key],
      argon2: RNArgon2.argon2,
      sha256: (content) => createHash('sha256').update(content, 'base64').digest('hex'),
      async request({ url, body, ...options }) {
        if (!mayReach(url)) throw new Error('Unable to resolve host');
        const reply = await fetch(url, { ...options, body: body && Buffer.from(body, 'base64') });
        return {
          status: reply.status,
          headers: Object.fromEntries(reply.headers),
          body: Buffer.from(await reply.arrayBuffer()).toString('base64'),
        };
      },
      openSocket(id, url) {
        if (!mayReach(url)) return emit('websocketFailed', { id });
        const socket = new WebSocket(url)
          .on('open', () => emit('websocketOpen', { id }))
          .on('message', (data) => emit('websocketMessage', { id, data: String(data) }))
          .on('close', (code) => emit('websocketClosed', { id, code }))
          .on('error', () => emit('websocketFailed', { id }));
        sockets.set(id, socket);
      },
      sendOnSocket: (id, text) => sockets.get(id)?.send(text),
      closeSocket: (id) => sockets.get(id)?.close(),
    });
    app = started;
    app.evaluate(
      `launch = ${JSON.stringify({ tables, online, hasScreen, now: server.clock.now() })}`
    );
    app.evaluate(native);
    app.evaluate(bundle);
  }

  onTestFinished(async () => {
    await kill();
    expect(faults).toEqual([]);
  });

  const poll = (message: string, ask: () => Promise<unknown>) =>
    expect.poll(ask, { message, interval: 100, timeout: MINUTE });
  const screen = () => poll('The screen', () => app.call('read'));
  /** A failure shows what was on the screen instead. */
  const until = (command: string, ...args: string[]) =>
    poll(
      `${command} ${args[0]}`,
      async () => (await app.call(command, ...args)) || app.call('read')
    ).toBe(true);
  const write = (uri: string, content: Buffer) =>
    app.call('writeFile', uri, content.toString('base64'));
  const tell = (name: string, event?: object) =>
    app.call('emit', name, event).then(() => app.call('settle'));
  const roomsFor = (route: string, name: string, screenY: number) =>
    poll(`Views of ${route} that leave room after ${name}`, async () => {
      await tell(name, { endCoordinates: { screenY } });
      return app.call('countPaddedFrom', screenY);
    });

  return {
    /** All that the app keeps on the phone. */
    tables,
    /** A cold start. It kills the app if it is running. */
    async launch({ online = true } = {}) {
      await start({ online, hasScreen: true });
      await app.call('showScreen');
    },
    /** The system starts the app for its task alone, with no screen and no timers. */
    async runInBackground() {
      await start({ online: true, hasScreen: false });
      await app.call('runBackgroundTasks');
    },
    /** What `ReceiveActivity` does with a file that another app shares. */
    async share(name: string, mime: string, content: Buffer) {
      const folder = `file:///cache/Inbox/${randomUUID()}`;
      await tell('appStateDidChange', { app_state: 'background' });
      await write(`${folder}/content`, content);
      await write(`${folder}/about.json`, Buffer.from(JSON.stringify({ name, mime })));
      await tell('appStateDidChange', { app_state: 'active' });
    },
    /** What the user will choose in the system's picker of documents. */
    willPick: (name: string, content: Buffer) =>
      write(`content://documents/${encodeURIComponent(name)}`, content),
    follow: (route: string) => tell('url', { url: `docvault://${route}` }),
    back: () => tell('hardwareBackPress'),
    async expectRoomForKeyboard(route: string) {
      await roomsFor(route, 'keyboardDidShow', 501).toBe(1);
      // With no keyboard, Android reports the height between the system's bars.
      await roomsFor(route, 'keyboardDidHide', 791).toBe(0);
    },
    press: (name: string) => until('press', name),
    fill: (label: string, text: string) => until('fill', label, text),
    see: (words: string) => screen().toContain(words),
    gone: (words: string) => screen().not.toContain(words),
  };
}
