import { KiB, limits, MiB } from '@docvault/protocol';
import fc from 'fast-check';
import { spawnSync } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { bundleServer } from '../../../../scripts/bundleServer';
import { chunkOf, sha256, startUpload, uploadFile } from '../support/drive';
import { httpClient, scratchFolder } from '../support/server';
import { startServerProcess } from '../support/serverProcess';
import { onSharedStores } from '../support/sharedStores';

type Client = ReturnType<typeof httpClient>;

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

  test(
    'kill -9 at 50 random moments loses no acknowledged chunk or file',
    { timeout: 300_000 },
    async () => {
      const env = { DOCVAULT_DATA_DIR: await scratchFolder() };
      const source = randomBytes(limits.chunkBytes + MiB);
      const finished = new Map<string, string>();
      const next = (size: number) => {
        const offset = finished.size;
        return {
          id: randomUUID(),
          bytes: source.subarray(offset, offset + size),
          acknowledged: [] as number[],
        };
      };
      // Content in a row, in one object, and in two. Each lane resumes where the kill left it.
      const lanes = [100 * KiB, 300 * KiB, limits.chunkBytes + 200 * KiB].map(next);
      let onAcknowledged = () => {};

      async function finishUpload(user: Client, lane: number) {
        const { id, bytes, acknowledged } = lanes[lane];
        const { received } = (await startUpload(user, 'same name', bytes.length, { id })).body;
        expect(received).toEqual(expect.arrayContaining(acknowledged));
        for (let n = 0; n * limits.chunkBytes < bytes.length; n++) {
          if (received.includes(n)) continue;
          expect((await user.put(`/uploads/${id}/chunks/${n}`, chunkOf(bytes, n))).status).toBe(
            204
          );
          acknowledged.push(n);
          onAcknowledged();
        }
        expect((await user.post(`/uploads/${id}/complete`)).status).toBe(200);
        finished.set(id, sha256(bytes));
        lanes[lane] = next(bytes.length);
      }

      let server = await startServerProcess(node, env);
      onTestFinished(() => server.stop('SIGKILL'));
      const token = await signIn(server.url);
      const client = () => httpClient(server.url, () => token);
      for (const delay of fc.sample(fc.noBias(fc.nat(100)), { seed: 9, numRuns: 50 })) {
        const user = client();
        const underWay = new Promise<void>((resolve) => (onAcknowledged = resolve));
        const uploading = Promise.all(
          lanes.map(async (_upload, lane) => {
            try {
              for (;;) await finishUpload(user, lane);
            } catch (error) {
              // What fetch throws when the connection dies.
              if (!(error instanceof TypeError && error.cause)) throw error;
            }
          })
        );
        await Promise.race([underWay.then(() => setTimeout(delay)), uploading]);
        await server.stop('SIGKILL');
        await uploading;
        server = await startServerProcess(node, env);
      }
      for (const lane of lanes.keys()) await finishUpload(client(), lane);
      await expectIntact(client(), finished);
    }
  );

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
