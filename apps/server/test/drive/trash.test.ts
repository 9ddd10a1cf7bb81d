import { DAY, HOUR, MiB } from '@docvault/protocol';
import { randomBytes, randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';

import { storeFile } from '../../src/features/drive/storeFile';
import {
  createFolder,
  namesAt,
  OBJECT_DELAY,
  startUpload,
  startWithUser,
  storedObjects,
  uploadFile,
} from '../support/drive';
import { onSharedStores } from '../support/sharedStores';

async function withTree() {
  const { server, user } = await startWithUser();
  const outer = await createFolder(user, 'Outer');
  const inner = await createFolder(user, 'Inner', outer.id);
  const kept = await uploadFile(user, 'kept.bin', randomBytes(MiB), { folderId: inner.id });
  const early = await uploadFile(user, 'early.txt', 'early', { folderId: inner.id });
  const usedBytes = async () => (await user.get('/me')).body.usedBytes;
  return { server, user, outer, inner, kept, early, usedBytes };
}

describe('trash', () => {
  test('a folder goes and comes back with what it held, but not with what was trashed before', async () => {
    const { user, outer, inner, kept, early, usedBytes } = await withTree();
    await user.delete(`/files/${early.id}`);
    await user.delete(`/folders/${outer.id}`);
    expect(await namesAt(user, '/trash')).toEqual(['Outer', 'early.txt']);
    expect(await namesAt(user, '/files/recent')).toEqual([]);
    expect((await user.get(`/files/${kept.id}/content`)).status).toBe(404);
    expect((await startUpload(user, 'new', 1, { folderId: inner.id })).status).toBe(404);
    expect(await usedBytes()).toBe(MiB + 5);

    await user.post(`/trash/${outer.id}/restore`);
    expect(await namesAt(user, `/files?folderId=${inner.id}`)).toEqual(['kept.bin']);
    expect(await namesAt(user, '/trash')).toEqual(['early.txt']);
  });

  test('an item returns to the root if its folder is gone, and under a number if its name is', async () => {
    const { user, outer, inner, early } = await withTree();
    await user.delete(`/files/${early.id}`);
    await user.delete(`/folders/${inner.id}`);
    await user.delete(`/trash/${inner.id}`);
    await user.delete(`/folders/${outer.id}`);
    await uploadFile(user, 'early.txt');
    await createFolder(user, 'Outer');
    for (let repeat = 0; repeat < 2; repeat++)
      for (const { id } of [early, outer])
        expect((await user.post(`/trash/${id}/restore`)).status).toBe(200);
    expect(await namesAt(user, '/files')).toEqual(['early (2).txt', 'early.txt']);
    expect(await namesAt(user, '/folders')).toEqual(['Outer', 'Outer (2)']);
    expect((await user.delete(`/trash/${early.id}`)).status).toBe(404);
  });

  test('emptying frees the quota at once and the store once no backup can need it', async () => {
    const { server, user, outer, kept, usedBytes } = await withTree();
    await uploadFile(user, 'stays', 'abc');
    await user.delete(`/folders/${outer.id}`);
    await user.delete('/trash');
    expect([await usedBytes(), await namesAt(user, '/trash')]).toEqual([3, []]);
    expect((await user.post(`/trash/${kept.id}/restore`)).status).toBe(404);
    expect((await startUpload(user, 'again', MiB, { id: kept.id })).code).toBe('conflict');
    if (onSharedStores) await server.advance(2 * DAY);
    expect(await storedObjects(server, user.id)).toHaveLength(1);
    await server.advance(OBJECT_DELAY);
    expect(await storedObjects(server, user.id)).toEqual([]);
    expect(await server.context.db.selectFrom('chunks').select('id').execute()).toHaveLength(1);
  });

  test('a delete whose reply was lost succeeds when it is repeated', async () => {
    const { user, outer, early } = await withTree();
    const routes = [`/files/${early.id}`, `/folders/${outer.id}`, `/trash/${early.id}`];
    for (const route of [...routes.flatMap((route) => [route, route]), ...routes])
      expect((await user.delete(route)).status, route).toBe(204);
    expect(await namesAt(user, '/trash')).toEqual(['Outer']);
    expect((await user.delete(`/files/${randomUUID()}`)).status).toBe(404);
  });

  test('each item is purged 30 days after it was trashed', async () => {
    const { server, user, outer, early, usedBytes } = await withTree();
    await user.delete(`/files/${early.id}`);
    await server.advance(DAY);
    await user.delete(`/folders/${outer.id}`);
    const page = (await user.get('/trash?limit=1')).body;
    expect(page.items).toMatchObject([{ type: 'folder', name: 'Outer' }]);
    expect(await namesAt(user, `/trash?cursor=${page.nextCursor}`)).toEqual(['early.txt']);
    await server.advance(29 * DAY + HOUR);
    expect([await usedBytes(), await namesAt(user, '/trash')]).toEqual([MiB, ['Outer']]);
    await server.advance(DAY);
    expect([await usedBytes(), await namesAt(user, '/trash')]).toEqual([0, []]);
  });
});

describe('objects without a file', () => {
  test('an orphan is logged and set aside for 30 days; a used one and a foreign one stay', async () => {
    const { server, user } = await withTree();
    const used = await storedObjects(server, user.id);
    async function plant(id = `${server.clock.now()}-${randomUUID()}`) {
      await server.context.chunks.write({ ownerId: user.id, id }, Buffer.of(1));
      return id;
    }
    const orphan = await plant();
    const foreign = await plant('notes.txt');
    server.clock.jump(DAY);
    const recent = await plant();
    await server.advance(HOUR);
    expect(server.printed.join()).toContain(orphan);
    expect(server.printed.join()).not.toContain(recent);
    await server.advance(29 * DAY);
    expect(await storedObjects(server, user.id)).toContain(orphan);
    await server.advance(DAY);
    expect((await storedObjects(server, user.id)).sort()).toEqual(
      [...used, foreign, recent].sort()
    );
  });

  test('storeFile keeps all or nothing, within the quota', async () => {
    const { server, user } = await startWithUser({ DOCVAULT_QUOTA_BYTES: String(MiB) });
    const bytes = randomBytes(MiB);
    const file = {
      ownerId: user.id,
      folderId: null,
      name: ' 01/02\n.pdf',
      mime: 'application/pdf',
      source: 'connector' as const,
      bytes,
    };
    await expect(
      storeFile(server.context, file, () => Promise.reject(new Error('No paper')))
    ).rejects.toThrow('No paper');
    expect(await namesAt(user, '/files')).toEqual([]);

    // The two share a commit, which the second's refusal must not undo.
    const outcomes = await Promise.allSettled([
      storeFile(server.context, file),
      storeFile(server.context, file),
    ]);
    expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    expect(await namesAt(user, '/files')).toEqual(['01_02_.pdf']);
    expect(await storedObjects(server, user.id)).toHaveLength(1);
  });
});
