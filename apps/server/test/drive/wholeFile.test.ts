import { KiB, limits } from '@docvault/protocol';
import { randomBytes, randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import {
  createFolder,
  namesAt,
  putWhole,
  sha256,
  startUpload,
  storedObjects,
} from '../support/drive';
import { startTestServer } from '../support/server';

test('a small file is stored in one call, and repeats of it, even at once, store nothing more', async () => {
  const server = await startTestServer();
  const user = await server.signIn();
  const folder = await createFolder(user, 'Photos');
  const [id, bytes] = [randomUUID(), randomBytes(500_000)];
  const send = (content = bytes) =>
    putWhole(user, 'Été 🥐.jpg', content, { id, folderId: folder.id });
  const replies = await Promise.all([send(), send(), send()]);
  expect(replies.map(({ body }) => body)).toMatchObject(
    Array(3).fill({ id, name: 'Été 🥐.jpg', folderId: folder.id, sha256: sha256(bytes) })
  );
  expect((await send(randomBytes(500_000))).code).toBe('conflict');
  expect(sha256((await user.get(`/files/${id}/content`)).bytes)).toBe(sha256(bytes));
  expect((await user.get('/me')).body.usedBytes).toBe(500_000);
  expect(await storedObjects(server, user.id)).toHaveLength(1);

  await user.delete(`/folders/${folder.id}`);
  expect((await send()).body.id).toBe(id);
});

test('any size up to a chunk goes in one call, and each of many at once gets its own hash', async () => {
  const user = await (await startTestServer()).signIn();
  const edges = [0, 32 * KiB, 256 * KiB, 512 * KiB, limits.chunkBytes - 1];
  const sizes = edges.flatMap((size) => [size, size + 1]);
  await Promise.all(
    sizes.map(async (size) => {
      const bytes = randomBytes(size);
      const file = (await putWhole(user, `${size}`, bytes)).body;
      const stored = (await user.get(`/files/${file.id}/content`)).bytes;
      expect([file.sha256, stored.equals(bytes)]).toEqual([sha256(bytes), true]);
    })
  );
});

test('a known sourceRef is skipped', async () => {
  const user = await (await startTestServer()).signIn();
  await putWhole(user, 'a.jpg', 'a', { sourceRef: 'photo' });
  expect((await putWhole(user, 'a.jpg', 'a', { sourceRef: 'photo' })).body).toEqual({
    skipped: true,
  });
  expect(await namesAt(user, '/files')).toEqual(['a.jpg']);
});

test('one original sent several ways at once is stored once', async () => {
  const user = await (await startTestServer()).signIn();
  const original = { sourceRef: 'photo' };
  const chunked = (await startUpload(user, 'a.jpg', 0, original)).body;
  const replies = await Promise.all(
    [1, 2, 3].map(() => putWhole(user, 'a.jpg', randomBytes(500_000), original))
  );
  expect(replies.filter(({ body }) => body.skipped)).toHaveLength(2);
  expect((await user.post(`/uploads/${chunked.id}/complete`)).status).toBe(404);
  expect(await namesAt(user, '/files')).toEqual(['a.jpg']);
});

test('twenty racing for the last of the quota never exceed it', async () => {
  const user = await (await startTestServer({ DOCVAULT_QUOTA_BYTES: '35' })).signIn();
  const replies = await Promise.all(
    Array.from({ length: 20 }, (_, n) => putWhole(user, `${n}`, '0123456789'))
  );
  expect(replies.filter(({ code }) => code === 'storageFull')).toHaveLength(17);
  expect((await user.get('/me')).body.usedBytes).toBe(30);
});

test("bad input, or a stranger's id, is refused and changes nothing", async () => {
  const server = await startTestServer();
  const [user, stranger] = [await server.signIn(), await server.signIn('stranger@example.org')];
  const { id } = (await putWhole(stranger, 'theirs', 'same')).body;
  const refusals = await Promise.all([
    user.put(`/uploads/${randomUUID()}`, Buffer.from('no header')),
    putWhole(user, 'a/b', 'x'),
    putWhole(user, 'short', 'x', { sizeBytes: 2 }),
    putWhole(user, 'large', Buffer.alloc(limits.chunkBytes + 1)),
    putWhole(user, 'theirs', 'same', { id }),
  ]);
  expect(refusals.map(({ code }) => code)).toEqual([
    'invalidRequest',
    'invalidRequest',
    'invalidRequest',
    'tooLarge',
    'conflict',
  ]);
  expect(await namesAt(user, '/files')).toEqual([]);
});
