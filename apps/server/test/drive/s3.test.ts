import { DAY, limits, MiB } from '@docvault/protocol';
import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';

import { startProxy } from '../../../../packages/core/test/support/proxy';
import { chunkFolder } from '../../src/content/openStore';
import { readSettings } from '../../src/platform/basics/settings';
import { chunkOf, sha256, startUpload, storedObjects, uploadFile } from '../support/drive';
import { hasPrograms } from '../support/programs';
import { startSeaweed } from '../support/seaweed';
import { startTestServer } from '../support/server';
import { onSharedStores } from '../support/sharedStores';

test('S3 settings come together or not at all', () => {
  expect(() => readSettings({ DOCVAULT_S3_BUCKET: 'papers' })).toThrow(
    /DOCVAULT_S3_ENDPOINT: is required/
  );
});

describe.skipIf(onSharedStores || !hasPrograms('weed'))('on an S3 store', () => {
  let seaweed: Awaited<ReturnType<typeof startSeaweed>>;
  beforeAll(async () => {
    seaweed = await startSeaweed();
  });
  afterAll(() => seaweed.stop());

  test('a file goes up out of order, comes down whole and by range, and is removed', async () => {
    const server = await startTestServer(seaweed.env);
    const user = await server.signIn();
    const bytes = randomBytes(limits.chunkBytes + MiB);
    const { id } = (await startUpload(user, 'film.mp4', bytes.length)).body;
    expect((await user.put(`/uploads/${id}/chunks/1`, Buffer.alloc(5))).status).toBe(400);
    for (const n of [1, 0]) await user.put(`/uploads/${id}/chunks/${n}`, chunkOf(bytes, n));
    expect((await user.post(`/uploads/${id}/complete`)).body.sha256).toBe(sha256(bytes));
    expect(sha256((await user.get(`/files/${id}/content`)).bytes)).toBe(sha256(bytes));
    const part = await user.get(`/files/${id}/content`, { range: 'bytes=8000000-8999999' });
    expect(sha256(part.bytes)).toBe(sha256(bytes.subarray(8e6, 9e6)));
    expect(await storedObjects(server, user.id)).toHaveLength(2);
    expect(existsSync(chunkFolder(server))).toBe(false);

    await user.delete(`/files/${id}`);
    await user.delete('/trash');
    await server.advance(3 * DAY);
    expect(await storedObjects(server, user.id)).toEqual([]);
  });

  test("removing an owner takes every page of their objects, and nobody else's", async () => {
    const server = await startTestServer(seaweed.env);
    const other = await server.signIn();
    await uploadFile(other, 'kept', randomBytes(MiB));
    const ownerId = randomUUID();
    const lane = async () => {
      for (let n = 0; n < 101; n++)
        await server.context.chunks.write({ ownerId, id: randomUUID() }, Buffer.of(1));
    };
    await Promise.all(Array.from({ length: 10 }, lane));
    expect(await storedObjects(server, ownerId)).toHaveLength(1010);
    await server.context.chunks.removeOwner(ownerId);
    expect(await storedObjects(server, ownerId)).toEqual([]);
    expect(await storedObjects(server, other.id)).toHaveLength(1);
  });

  test('a write that the store fails for a moment is sent again, whole', async () => {
    const proxy = await startProxy(seaweed.env.DOCVAULT_S3_ENDPOINT);
    const setbacks = [{ status: 500 }, 'drop' as const, { status: 503 }];
    proxy.handle = ({ method, forward }) =>
      method === 'PUT' && setbacks.length > 0 ? setbacks.shift() : forward();
    const server = await startTestServer({ ...seaweed.env, DOCVAULT_S3_ENDPOINT: proxy.url });
    const user = await server.signIn();
    const bytes = randomBytes(MiB + 7);
    const { id } = await uploadFile(user, 'scan.pdf', bytes);
    expect(setbacks).toEqual([]);
    expect(sha256((await user.get(`/files/${id}/content`)).bytes)).toBe(sha256(bytes));
    expect(readdirSync(server.dataDir).join()).not.toContain('sending');
  });

  test.each([
    [{ DOCVAULT_S3_BUCKET: 'mistyped' }, '404 NoSuchBucket'],
    [{ DOCVAULT_S3_SECRET_ACCESS_KEY: 'mistyped' }, '403 SignatureDoesNotMatch'],
  ])('the server does not start with %o', async (wrong, reason) => {
    await expect(startTestServer({ ...seaweed.env, ...wrong })).rejects.toThrow(reason);
  });

  test('a wrong region is refused at start, with the right one', async () => {
    const proxy = await startProxy(seaweed.env.DOCVAULT_S3_ENDPOINT);
    const body = '<Error><Code>AuthorizationHeaderMalformed</Code><Region>fr-par</Region></Error>';
    proxy.handle = () => ({ status: 400, body });
    await expect(
      startTestServer({ ...seaweed.env, DOCVAULT_S3_ENDPOINT: proxy.url })
    ).rejects.toThrow('its region is fr-par');
  });

  test('a read that is cut goes on from where it was', async () => {
    const { chunks } = (await startTestServer(seaweed.env)).context;
    const [address, bytes] = [{ ownerId: randomUUID(), id: randomUUID() }, randomBytes(1000)];
    await chunks.write(address, Readable.from([bytes]));
    async function* cut() {
      yield bytes.subarray(100, 300);
      throw new TypeError('terminated');
    }
    vi.spyOn(globalThis, 'fetch').mockResolvedValueOnce(new Response(cut(), { status: 206 }));
    expect(await buffer(chunks.read(address, 100, 900))).toEqual(bytes.subarray(100, 900));
  });

  test('a store that refuses gives an error, and the chunk is not counted', async () => {
    const proxy = await startProxy(seaweed.env.DOCVAULT_S3_ENDPOINT);
    const server = await startTestServer({ ...seaweed.env, DOCVAULT_S3_ENDPOINT: proxy.url });
    proxy.handle = () => ({ status: 403, body: '<Error><Code>AccessDenied</Code></Error>' });
    const user = await server.signIn();
    const { id } = (await startUpload(user, 'a.bin', MiB)).body;
    expect((await user.put(`/uploads/${id}/chunks/0`, randomBytes(MiB))).code).toBe('internal');
    expect((await user.get(`/uploads/${id}`)).body.received).toEqual([]);
    expect(server.printed.join()).toContain('403 AccessDenied');
  });
});
