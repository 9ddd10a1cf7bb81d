import { limits, MiB } from '@docvault/protocol';
import { randomBytes, randomUUID } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import { expect, test } from 'vitest';

import { storeFile } from '../../src/features/drive/storeFile';
import { capacities, LONGEST_QUEUE } from '../../src/platform/limits/load';
import {
  createFolder,
  namesAt,
  OBJECT_DELAY,
  replaceFile,
  sha256,
  startWithUser,
  storedObjects,
  uploadFile,
} from '../support/drive';
import { share } from '../support/sharing';

test('a copy stores no bytes, counts in the quota, and outlives its original', async () => {
  const { server, user } = await startWithUser({ DOCVAULT_QUOTA_BYTES: String(3 * MiB + 1) });
  const { id: folderId } = await createFolder(user, 'Trip');
  const file = await uploadFile(user, 'a.jpg', randomBytes(MiB), {
    folderId,
    modifiedAt: '2019-01-01T00:00:00Z',
  });
  const copy = (body?: object) => user.post(`/files/${file.id}/copy`, body);
  const id = randomUUID();
  for (let repeat = 0; repeat < 2; repeat++)
    expect(await copy({ id })).toMatchObject({
      status: 201,
      body: { ...file, id, name: 'a (2).jpg' },
    });
  expect((await copy({ folderId: null })).body).toMatchObject({ name: 'a.jpg', folderId: null });
  expect([(await copy()).code, (await copy({ id: file.id })).code]).toEqual([
    'storageFull',
    'conflict',
  ]);
  expect(await storedObjects(server, user.id)).toHaveLength(1);

  await replaceFile(user, file, 'x');
  await user.delete(`/files/${file.id}`);
  await user.delete('/trash');
  await server.advance(OBJECT_DELAY);
  expect(sha256((await user.get(`/files/${id}/content`)).bytes)).toBe(file.sha256);
  expect((await user.get('/me')).body).toMatchObject({ usedBytes: 2 * MiB, versionsBytes: 0 });
});

test("a viewer's copy is their own, and outlives the owner's file", async () => {
  const { server, user } = await startWithUser();
  const viewer = await server.signIn('viewer@example.org');
  const file = await uploadFile(user, 'film.mp4', randomBytes(limits.chunkBytes + 5));
  await share(user, 'file', file, viewer.email);
  const copy = (await viewer.post(`/files/${file.id}/copy`)).body;
  await user.delete(`/files/${file.id}`);
  await user.delete('/trash');
  await server.advance(OBJECT_DELAY);
  expect(copy).toMatchObject({ ownerId: viewer.id, name: 'film.mp4', sha256: file.sha256 });
  expect(sha256((await viewer.get(`/files/${copy.id}/content`)).bytes)).toBe(file.sha256);
  expect((await viewer.get('/me')).body.usedBytes).toBe(file.sizeBytes);
});

test('a copy into another drive counts as an upload, and one within a drive does not', async () => {
  const { server, user } = await startWithUser();
  const viewer = await server.signIn('viewer@example.org');
  const [shared, own] = [await uploadFile(user, 'shared'), await uploadFile(viewer, 'own')];
  await share(user, 'file', shared, viewer.email);
  const copy = async ({ id }) => (await viewer.post(`/files/${id}/copy`)).status;
  const others = new AbortController();
  const startOthers = (count: number) => {
    for (let n = 0; n < count; n++)
      server.context.load.waitFor('uploads', viewer.id, others.signal).catch(() => undefined);
  };
  startOthers(capacities.uploads.each - 1);
  expect([await copy(shared), await copy(shared)]).toEqual([201, 201]);
  setMaxListeners(0, others.signal);
  startOthers(1 + LONGEST_QUEUE);
  expect([await copy(shared), await copy(own)]).toEqual([429, 201]);
  others.abort();
});

test('a stream of unknown length is stored whole, or not at all if it is cut or endless', async () => {
  const { server, user } = await startWithUser({ DOCVAULT_QUOTA_BYTES: String(20 * MiB) });
  const piece = randomBytes(MiB);
  async function* pieces(count: number, failure?: Error) {
    for (let n = 0; n < count; n++) yield piece;
    if (failure) throw failure;
  }
  const file = {
    ownerId: user.id,
    folderId: null,
    name: 'a',
    mime: 'a/b',
    source: 'manual' as const,
  };
  const store = (bytes: AsyncIterable<Buffer>) => storeFile(server.context, { ...file, bytes });
  await expect(store(pieces(9, new Error('Cut')))).rejects.toThrow('Cut');
  await expect(store(pieces(Infinity))).rejects.toThrow('Storage full');
  expect([await namesAt(user, '/files'), await storedObjects(server, user.id)]).toEqual([[], []]);
  for (const count of [0, 8, 9]) {
    const stored = await store(pieces(count));
    expect(stored.sha256).toBe(sha256(Buffer.concat(Array(count).fill(piece))));
    expect(sha256((await user.get(`/files/${stored.id}/content`)).bytes)).toBe(stored.sha256);
  }
});
