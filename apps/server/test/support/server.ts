import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';

import { TestClock } from './clock';
import { storesFor } from './sharedStores';
import { startServer } from '../../src/server';
import { readSettings } from '../../src/settings';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer['signIn']>>;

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

/** Plain HTTP, as any other client would speak it. A body is JSON unless it is bytes. */
export function httpClient(url: string, token: () => string | undefined = () => undefined) {
  async function send(
    method: string,
    route: string,
    body?: unknown,
    headers: Record<string, string> = {}
  ) {
    const raw = body instanceof Uint8Array;
    const response = await fetch(url + route, {
      method,
      redirect: 'manual',
      body: raw || body === undefined ? body : JSON.stringify(body),
      headers: {
        ...(body !== undefined && {
          'content-type': raw ? 'application/octet-stream' : 'application/json',
        }),
        ...(token() && { authorization: `Bearer ${token()}` }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson =
      response.headers.get('content-type')?.startsWith('application/json') && bytes.length > 0;
    const json = isJson ? JSON.parse(bytes.toString()) : undefined;
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: json,
      code: json?.error?.code,
    };
  }
  return {
    send,
    get: (route: string, headers?: Record<string, string>) =>
      send('GET', route, undefined, headers),
    post: (route: string, body?: unknown) => send('POST', route, body),
    put: (route: string, body?: unknown) => send('PUT', route, body),
    patch: (route: string, body?: unknown) => send('PATCH', route, body),
    delete: (route: string, body?: unknown) => send('DELETE', route, body),
  };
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
