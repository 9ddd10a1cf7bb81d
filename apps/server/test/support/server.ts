import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';

import { TestClock } from './clock';
import { httpClient } from './httpClient';
import { storesFor } from './sharedStores';
import { readSettings } from '../../src/platform/basics/settings';
import { Readers } from '../../src/reading/readers';
import { startServer } from '../../src/server';

export { httpClient };

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer['signIn']>>;

// Starting a reader costs more than most tests. Those also keep the cores busy, and would starve a
// backlog of low priority.
const readers = new Readers({ backlogNiceness: 0 });

export async function scratchFolder() {
  const folder = await mkdtemp(path.join(tmpdir(), 'docvault-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

export async function everyByteUnder(folder: string) {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  const files = entries.filter((entry) => entry.isFile());
  return Buffer.concat(
    await Promise.all(files.map((file) => readFile(path.join(file.parentPath, file.name))))
  );
}

/** The real server on loopback, with its own data, stopped when the test ends. */
export async function startTestServer(
  env: Record<string, string> = {},
  { clock = new TestClock(), webRoot }: { clock?: TestClock; webRoot?: string } = {}
) {
  const dataDir = env.DOCVAULT_DATA_DIR ?? (await scratchFolder());
  const stores = await storesFor(dataDir);
  const printed: string[] = [];
  const start = (port: number) =>
    startServer(
      readSettings({ DOCVAULT_DATA_DIR: dataDir, DOCVAULT_PORT: String(port), ...stores, ...env }),
      {
        clock,
        webRoot,
        readers,
        print: (text) => printed.push(text),
      }
    );

  let running = await start(0);
  let stopped: Promise<void> | undefined;
  const stop = () => (stopped ??= running.stop());
  onTestFinished(stop);
  const { port } = running;
  const url = `http://127.0.0.1:${port}`;
  const anonymous = httpClient(url);
  const renewals: (() => Promise<void>)[] = [];

  return {
    url,
    dataDir,
    clock,
    /** The log and the mail. */
    printed,
    anonymous,
    stop,
    get context() {
      return running.context;
    },
    get app() {
      return running.app;
    },

    async restart(whileStopped?: () => unknown) {
      await stop();
      await whileStopped?.();
      running = await start(port);
      stopped = undefined;
    },

    /** Moves the clock, waits for the jobs that fall due, and renews the users' access tokens. */
    async advance(ms: number) {
      await running.jobs.idle();
      clock.advance(ms);
      await running.jobs.idle();
      await Promise.all(renewals.map((renew) => renew()));
    },

    async signIn(email = 'owner@example.org') {
      await anonymous.post('/auth/code', { email });
      const { body } = await anonymous.post('/auth/verify', { email, code: '123456' });
      const tokens = { accessToken: body.accessToken, refreshToken: body.refreshToken };
      renewals.push(async () => {
        const renewed = await anonymous.post('/auth/refresh', {
          refreshToken: tokens.refreshToken,
        });
        if (renewed.status === 200) Object.assign(tokens, renewed.body);
      });
      return {
        id: body.user.id as string,
        email,
        tokens,
        ...httpClient(url, () => tokens.accessToken),
      };
    },
  };
}
