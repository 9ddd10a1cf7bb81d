import { KiB, limits, MiB } from '@docvault/protocol';
import fc from 'fast-check';
import { spawnSync } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { bundleServer } from '../../../../scripts/bundleServer';
import { gate } from '../support/connectors';
import { watchDisk } from '../support/disk';
import { chunkOf, sha256, startUpload, uploadFile } from '../support/drive';
import { httpClient, scratchFolder, startTestServer } from '../support/server';
import { startServerProcess } from '../support/serverProcess';
import { onSharedStores } from '../support/sharedStores';

type Client = ReturnType<typeof httpClient>;

const MASTER_KEY = { DOCVAULT_MASTER_KEY: randomBytes(32).toString('hex') };
const OWN_MOUNTS = ['--map-root-user', '--mount'];
const canMount = spawnSync('unshare', [...OWN_MOUNTS, 'true']).status === 0;

async function signIn(url: string): Promise<string> {
  const email = 'owner@example.org';
  await httpClient(url).post('/auth/code', { email });
  return (await httpClient(url).post('/auth/verify', { email, code: '123456' })).body.accessToken;
}

async function expectIntact(user: Client, hashes: Map<string, string>) {
  const files = (await user.get('/files')).body.items;
  expect(files.map(({ id }: { id: string }) => id).sort()).toEqual([...hashes.keys()].sort());
  let total = 0;
  for (const file of files) {
    const { bytes } = await user.get(`/files/${file.id}/content`);
    expect([file.sha256, sha256(bytes)]).toEqual([hashes.get(file.id), hashes.get(file.id)]);
    total += bytes.length;
  }
  expect((await user.get('/me')).body.usedBytes).toBe(total);
}

/** Uploads through `crashes` crashes at random moments. `crash` gives the next server's address. */
async function expectNoLoss(url: string, crashes: number, crash: () => Promise<string>) {
  const token = await signIn(url);
  const source = randomBytes(limits.chunkBytes + MiB);
  const finished = new Map<string, string>();
  const next = (size: number) => ({
    id: randomUUID(),
    bytes: source.subarray(finished.size, finished.size + size),
    acknowledged: [] as number[],
  });
  // Content in a row, in one object, in a streamed one, and in two. Each lane resumes where it was cut.
  const lanes = [10 * KiB, 300 * KiB, 600 * KiB, limits.chunkBytes + 200 * KiB].map(next);

  async function finishUpload(lane: number, heard: () => void) {
    const user = httpClient(url, () => token);
    const { id, bytes, acknowledged } = lanes[lane];
    const started = await startUpload(user, 'same name', bytes.length, { id }).finally(heard);
    expect(started.status).toBe(201);
    expect(started.body.received).toEqual(expect.arrayContaining(acknowledged));
    for (let n = 0; n * limits.chunkBytes < bytes.length; n++) {
      if (started.body.received.includes(n)) continue;
      const sent = await user.put(`/uploads/${id}/chunks/${n}`, chunkOf(bytes, n)).finally(heard);
      expect(sent.status).toBe(204);
      acknowledged.push(n);
    }
    expect((await user.post(`/uploads/${id}/complete`).finally(heard)).status).toBe(200);
    finished.set(id, sha256(bytes));
    lanes[lane] = next(bytes.length);
  }

  // So many replies, and then so many milliseconds: a busy machine gets as far as an idle one.
  const moment = fc.noBias(fc.tuple(fc.nat(15), fc.nat(5), fc.constantFrom(3, 3, 3, 3, 4)));
  for (const [replies, delay, busyLanes] of fc.sample(moment, { seed: 9, numRuns: crashes })) {
    let replied = 0;
    const crashed = new AbortController();
    const underWay = gate();
    // A reply that comes after the crash is one that a dead server would not have sent.
    function heard() {
      crashed.signal.throwIfAborted();
      if (replied++ === replies) underWay.open();
    }
    const uploading = Promise.all(
      // The last lane costs more than all the rest, so it joins one time in five.
      lanes.slice(0, busyLanes).map(async (_upload, lane) => {
        try {
          for (;;) await finishUpload(lane, heard);
        } catch (error) {
          if (error !== crashed.signal.reason) throw error;
        }
      })
    );
    await Promise.race([underWay.opened.then(() => setTimeout(delay)), uploading]);
    crashed.abort();
    [url] = await Promise.all([crash(), uploading]);
  }
  for (const lane of lanes.keys()) await finishUpload(lane, () => undefined);
  await expectIntact(
    httpClient(url, () => token),
    finished
  );
}

test.skipIf(onSharedStores).each([
  ['kill', 50],
  ['powerCut', 25],
] as const)(
  'a %s at %i random moments loses no acknowledged chunk or file',
  { timeout: 200_000 },
  async (event, crashes) => {
    const disk = await watchDisk();
    const start = () => startTestServer({ DOCVAULT_DATA_DIR: disk.folder, ...MASTER_KEY });
    let server = await start();
    await expectNoLoss(server.url, crashes, async () => {
      await disk[event](server.stop);
      server = await start();
      return server.url;
    });
  }
);

describe.skipIf(onSharedStores)('the bundled server', () => {
  let bundle: string;
  let node: string[];
  beforeAll(async () => {
    await mkdir('.cache', { recursive: true });
    bundle = await mkdtemp('.cache/server-');
    await bundleServer(bundle);
    node = [process.execPath, path.join(bundle, 'docvault.js')];
  });
  afterAll(() => rm(bundle, { recursive: true }));

  test('a real kill -9 loses nothing either, and frees the data folder', async () => {
    const env = { DOCVAULT_DATA_DIR: await scratchFolder() };
    let server = await startServerProcess(node, env);
    onTestFinished(() => server.stop('SIGKILL'));
    await expect(startServerProcess(node, env)).rejects.toThrow('is in use');
    await expectNoLoss(server.url, 3, async () => {
      await server.stop('SIGKILL');
      server = await startServerProcess(node, env);
      return server.url;
    });
  });

  // The server gets a 12 MiB disk that only it can see.
  test.skipIf(!canMount)('a full disk gives a clear error and damages nothing', async () => {
    const disk = await scratchFolder();
    const script = 'mount -t tmpfs -o size=12m tmpfs "$DOCVAULT_DATA_DIR" && exec "$@"';
    const server = await startServerProcess(
      ['unshare', ...OWN_MOUNTS, 'sh', '-c', script, 'sh', ...node],
      { DOCVAULT_DATA_DIR: disk }
    );
    onTestFinished(() => server.stop());
    const token = await signIn(server.url);
    const user = httpClient(server.url, () => token);
    const before = await uploadFile(user, 'before', randomBytes(MiB));
    const waiting = await Promise.all(
      [4 * MiB, 128 * KiB, 32 * KiB].map(async (size) => ({
        bytes: randomBytes(size),
        id: (await startUpload(user, `${size}`, size)).body.id,
      }))
    );
    const put = ({ id, bytes }: (typeof waiting)[number]) =>
      user.put(`/uploads/${id}/chunks/0`, bytes);

    const ballast = `/proc/${server.pid}/root${disk}/ballast`;
    await expect(writeFile(ballast, Buffer.alloc(12 * MiB))).rejects.toThrow('ENOSPC');
    for (const upload of waiting) {
      const refused = await put(upload);
      expect(refused, server.output()).toMatchObject({ status: 507, code: 'serverDiskFull' });
      expect((await user.get(`/uploads/${upload.id}`)).body.received).toEqual([]);
    }
    const hashes = new Map([[before.id, before.sha256]]);
    await expectIntact(user, hashes);

    await rm(ballast);
    for (const upload of waiting) {
      await put(upload);
      await user.post(`/uploads/${upload.id}/complete`);
      hashes.set(upload.id, sha256(upload.bytes));
    }
    await expectIntact(user, hashes);
  });
});
