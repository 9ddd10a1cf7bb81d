import { DAY, GiB, KiB, limits, MiB } from '@docvault/protocol';
import { randomBytes, randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';

import {
  chunkOf,
  createFolder,
  namesAt,
  OBJECT_DELAY,
  sha256,
  startUpload,
  startWithUser,
  storedObjects,
  uploadFile,
} from '../support/drive';

const threeChunks = randomBytes(2 * limits.chunkBytes + 1234);

describe('uploads', () => {
  test('check 2: a 3 MB file arrives synced, and usedBytes grows by its size', async () => {
    const { user } = await startWithUser();
    const bytes = randomBytes(3 * MiB);
    const file = await uploadFile(user, 'lease.pdf', bytes, { mime: 'Application/PDF; q=1' });
    expect(file).toMatchObject({
      name: 'lease.pdf',
      mime: 'application/pdf',
      sizeBytes: 3 * MiB,
      sha256: sha256(bytes),
      syncState: 'synced',
      source: 'manual',
      folderId: null,
    });
    expect((await user.get('/files')).body).toEqual({ items: [file], nextCursor: null });
    expect((await user.get('/me')).body.usedBytes).toBe(3 * MiB);
    expect(sha256((await user.get(`/files/${file.id}/content`)).bytes)).toBe(file.sha256);
  });

  test('sizes at the edges of segments and chunks come back whole', async () => {
    const { user } = await startWithUser();
    for (const size of [
      0,
      1,
      64 * KiB,
      64 * KiB + 1,
      32 * KiB,
      32 * KiB + 1,
      512 * KiB,
      8 * MiB,
      8 * MiB + 1,
    ]) {
      const bytes = threeChunks.subarray(0, size);
      const file = await uploadFile(user, `${size}.bin`, bytes);
      expect(file.sha256).toBe(sha256(bytes));
      expect(sha256((await user.get(`/files/${file.id}/content`)).bytes)).toBe(file.sha256);
    }
  });

  test('F2: chunks arrive in any order, across a restart, and nothing is listed before the end', async () => {
    const { server, user } = await startWithUser();
    const id = randomUUID();
    await startUpload(user, 'film.mp4', threeChunks.length, { id });
    await user.put(`/uploads/${id}/chunks/2`, chunkOf(threeChunks, 2));
    await user.put(`/uploads/${id}/chunks/0`, chunkOf(threeChunks, 0));
    expect((await user.post(`/uploads/${id}/complete`)).code).toBe('chunksMissing');
    expect(await namesAt(user, '/files')).toEqual([]);

    await server.restart();
    const resumed = await startUpload(user, 'film.mp4', threeChunks.length, { id });
    expect(resumed.body).toEqual({ id, chunkBytes: 8 * MiB, received: [0, 2] });
    await user.put(`/uploads/${id}/chunks/1`, chunkOf(threeChunks, 1));
    expect((await user.post(`/uploads/${id}/complete`)).body.sha256).toBe(sha256(threeChunks));
  });

  test('every step may be repeated, even at once, and gives one file', async () => {
    const { server, user } = await startWithUser();
    const id = randomUUID();
    const bytes = randomBytes(MiB);
    const thrice = <T>(step: () => Promise<T>) => Promise.all([step(), step(), step()]);
    for (let round = 0; round < 2; round++) {
      const starts = await thrice(() => startUpload(user, 'a.bin', MiB, { id }));
      const puts = await thrice(() => user.put(`/uploads/${id}/chunks/0`, bytes));
      const ends = await thrice(() => user.post(`/uploads/${id}/complete`));
      expect([...starts, ...puts].map(({ status }) => status)).toEqual([
        201, 201, 201, 204, 204, 204,
      ]);
      for (const { body } of ends)
        expect(body).toMatchObject({ id, name: 'a.bin', sha256: sha256(bytes) });
    }
    expect((await user.get('/me')).body.usedBytes).toBe(MiB);
    expect(await storedObjects(server, user.id)).toHaveLength(1);
  });

  test('of two different chunks for one place, the first wins and the hash is its own', async () => {
    const { user } = await startWithUser();
    const rivals = [randomBytes(MiB), randomBytes(MiB)];
    const { id } = (await startUpload(user, 'a.bin', MiB)).body;
    const puts = await Promise.all(
      rivals.map((bytes) => user.put(`/uploads/${id}/chunks/0`, bytes))
    );
    expect(puts.map(({ code }) => code).sort()).toEqual(['chunkMismatch', undefined]);
    const winner = sha256(rivals[puts.findIndex(({ status }) => status === 204)]);
    expect((await user.post(`/uploads/${id}/complete`)).body.sha256).toBe(winner);
    expect(sha256((await user.get(`/files/${id}/content`)).bytes)).toBe(winner);
  });

  test('the hash is right when rival chunks, and those after them, all arrive at once', async () => {
    const { user } = await startWithUser();
    const { id } = (await startUpload(user, 'film.mp4', threeChunks.length)).body;
    const put = (n: number, bytes = chunkOf(threeChunks, n)) =>
      user.put(`/uploads/${id}/chunks/${n}`, bytes);
    await Promise.all([put(0), put(0, chunkOf(threeChunks, 1)), put(1), put(2)]);
    const file = (await user.post(`/uploads/${id}/complete`)).body;
    expect(sha256((await user.get(`/files/${id}/content`)).bytes)).toBe(file.sha256);
  });

  test('an upload cancelled and started again under its id forgets the first bytes', async () => {
    const { user } = await startWithUser();
    const { id } = (await startUpload(user, 'a.txt', 3)).body;
    await user.put(`/uploads/${id}/chunks/0`, Buffer.from('old'));
    await user.delete(`/uploads/${id}`);
    expect((await uploadFile(user, 'a.txt', 'new', { id })).sha256).toBe(
      sha256(Buffer.from('new'))
    );
  });

  test('a wrong length or place is refused and stores nothing', async () => {
    const { server, user } = await startWithUser();
    const { id } = (await startUpload(user, 'a.bin', MiB)).body;
    for (const [n, size] of [
      [0, MiB - 1],
      [0, MiB + 1],
      [0, 0],
      [1, MiB],
      [-1, MiB],
      ['x', 1],
    ] as const)
      expect((await user.put(`/uploads/${id}/chunks/${n}`, Buffer.alloc(size))).status).toBe(400);
    for (const size of [MiB - 1, 3 * MiB]) {
      const undeclared = await fetch(`${server.url}/uploads/${id}/chunks/0`, {
        method: 'PUT',
        headers: {
          authorization: `Bearer ${user.tokens.accessToken}`,
          'content-type': 'application/octet-stream',
        },
        body: new Blob([Buffer.alloc(size)]).stream(),
        duplex: 'half',
      });
      expect(undeclared.status).toBe(400);
    }
    expect((await user.get(`/uploads/${id}`)).body.received).toEqual([]);
    expect(await storedObjects(server, user.id)).toEqual([]);
  });

  test('a chunk is taken as it is, whatever type the client gives it', async () => {
    const { user } = await startWithUser();
    for (const type of ['application/json', 'text/plain', 'image/jpeg']) {
      const { id } = (await startUpload(user, 'a', 2)).body;
      const put = await user.send('PUT', `/uploads/${id}/chunks/0`, Buffer.from('{}'), {
        'content-type': type,
      });
      expect(put.status, type).toBe(204);
    }
  });

  test('a malformed start is refused with its cause', async () => {
    const { user } = await startWithUser();
    for (const name of [
      '',
      ' ',
      '\u200b',
      '\u3164\ufeff',
      '.',
      '..',
      'a/b',
      'a\0b',
      'a\nb',
      'é'.repeat(256),
    ])
      expect((await startUpload(user, name, 1)).body.error.message).toMatch(/^name:/);
    for (const size of [-1, 1.5, '3', null])
      expect((await startUpload(user, 'a', size as number)).body.error.message).toMatch(
        /^sizeBytes:/
      );
    expect((await startUpload(user, 'a', 1, { source: 'connector' })).status).toBe(400);
    expect((await startUpload(user, 'a', 2 * GiB)).code).toBe('fileTooLarge');
    expect((await startUpload(user, 'a', 2 * GiB - 1)).status).toBe(201);
  });

  test('F6: a taken name gets a number, and nothing is overwritten', async () => {
    const { user } = await startWithUser();
    await createFolder(user, 'Notes');
    await Promise.all(
      Array.from({ length: 6 }, (_, n) => uploadFile(user, 'IMG.jpg', `photo ${n}`))
    );
    expect(await namesAt(user, '/files')).toEqual([
      ...[2, 3, 4, 5, 6].map((n) => `IMG (${n}).jpg`),
      'IMG.jpg',
    ]);
    const nameOf = async (name: string) => (await uploadFile(user, name)).name;
    expect(await nameOf('img.JPG')).toBe('img (7).JPG');
    expect(await nameOf('notes')).toBe('notes (2)');
    expect([await nameOf('e\u0301te\u0301'), await nameOf('ÉTÉ')]).toEqual(['été', 'ÉTÉ (2)']);
    expect([await nameOf('.env'), await nameOf('.env')]).toEqual(['.env', '.env (2)']);
    expect([await nameOf('a.tar.gz'), await nameOf('a.tar.gz')]).toEqual([
      'a.tar.gz',
      'a (2).tar.gz',
    ]);
    const longest = `${'😀'.repeat(251)}.pdf`;
    expect([await nameOf(longest), await nameOf(longest)]).toEqual([
      longest,
      `${'😀'.repeat(247)} (2).pdf`,
    ]);
  });

  test('an upload whose folder is trashed meanwhile lands in the root', async () => {
    const { user } = await startWithUser();
    const folder = await createFolder(user, 'Trip');
    const { id } = (await startUpload(user, 'a.txt', 0, { folderId: folder.id })).body;
    await user.delete(`/folders/${folder.id}`);
    expect((await user.post(`/uploads/${id}/complete`)).body).toMatchObject({
      folderId: null,
      trashedAt: null,
    });
  });
});

describe('quota', () => {
  test('twenty uploads racing for the last of the quota never exceed it', async () => {
    const { user } = await startWithUser({ DOCVAULT_QUOTA_BYTES: '1000' });
    await uploadFile(user, 'first', Buffer.alloc(650));
    const outcomes = await Promise.all(
      Array.from({ length: 20 }, async (_, n) => {
        const { status, body } = await startUpload(user, `racer ${n}`, 100);
        if (status !== 201) return `${status} ${body.error.message}`;
        await user.put(`/uploads/${body.id}/chunks/0`, Buffer.alloc(100));
        return (await user.post(`/uploads/${body.id}/complete`)).body.syncState;
      })
    );
    expect(outcomes.sort()).toEqual([
      ...Array(17).fill('413 Storage full'),
      ...Array(3).fill('synced'),
    ]);
    expect((await user.get('/me')).body.usedBytes).toBe(950);
    await uploadFile(user, 'exactly the rest', Buffer.alloc(50));
  });

  test('a reservation and its chunks go on cancel, or after seven idle days', async () => {
    const { server, user } = await startWithUser({ DOCVAULT_QUOTA_BYTES: String(MiB) });
    const reserve = () => startUpload(user, 'a.bin', MiB);
    const cancelled = (await reserve()).body;
    await user.put(`/uploads/${cancelled.id}/chunks/0`, randomBytes(MiB));
    expect((await reserve()).code).toBe('storageFull');
    expect((await user.delete(`/uploads/${cancelled.id}`)).status).toBe(204);

    const idle = (await reserve()).body;
    await server.advance(6 * DAY);
    await user.put(`/uploads/${idle.id}/chunks/0`, randomBytes(MiB));
    await server.advance(6 * DAY);
    expect((await user.get(`/uploads/${idle.id}`)).body.received).toEqual([0]);
    await server.advance(DAY);
    await server.advance(OBJECT_DELAY);
    expect((await user.get(`/uploads/${idle.id}`)).status).toBe(404);
    expect(await storedObjects(server, user.id)).toEqual([]);
    expect((await reserve()).status).toBe(201);
  });
});

describe('sourceRef', () => {
  const backup = { source: 'cameraBackup', sourceRef: 'phone-1:asset-7' };

  test('F4, F5: a backed-up photo is skipped, even once deleted, but can be uploaded by hand', async () => {
    const { server, user } = await startWithUser();
    const photo = await uploadFile(user, 'IMG.jpg', 'photo', backup);
    await user.delete(`/files/${photo.id}`);
    await user.delete('/trash');
    expect(await startUpload(user, 'IMG.jpg', 5, backup)).toMatchObject({
      status: 200,
      body: { skipped: true },
    });
    const sourceRefs = ['phone-1:asset-6', backup.sourceRef];
    expect((await user.post('/uploads/known', { sourceRefs })).body.known).toEqual([
      backup.sourceRef,
    ]);
    const stranger = await server.signIn('stranger@example.org');
    expect((await stranger.post('/uploads/known', { sourceRefs })).body.known).toEqual([]);
    expect((await uploadFile(user, 'IMG.jpg', 'photo')).name).toBe('IMG.jpg');
  });

  test('an unfinished upload does not count, and is dropped when another finishes', async () => {
    const { user } = await startWithUser({ DOCVAULT_QUOTA_BYTES: '10' });
    const before = (await startUpload(user, 'IMG.jpg', 5, backup)).body;
    await user.put(`/uploads/${before.id}/chunks/0`, Buffer.from('photo'));
    await uploadFile(user, 'IMG.jpg', 'photo', backup);
    expect((await user.post(`/uploads/${before.id}/complete`)).status).toBe(404);
    expect(await namesAt(user, '/files')).toEqual(['IMG.jpg']);
    expect((await startUpload(user, 'other', 5)).status).toBe(201);
  });
});
