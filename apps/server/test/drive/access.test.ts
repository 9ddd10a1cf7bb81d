import { describe, expect, test } from 'vitest';

import { createFolder, namesAt, startUpload, startWithUser, uploadFile } from '../support/drive';
import { share } from '../support/sharing';

async function withGuest(role?: 'viewer' | 'editor') {
  const { server, user: owner } = await startWithUser({ DOCVAULT_QUOTA_BYTES: '100' });
  const guest = await server.signIn('guest@example.org');
  const folder = await createFolder(owner, 'Flat');
  const file = await uploadFile(owner, 'lease.pdf', 'lease', { folderId: folder.id });
  const membership = role && (await share(owner, 'folder', folder, guest.email, role));
  const writes = () =>
    Promise.all([
      startUpload(guest, 'x', 1, { folderId: folder.id }),
      guest.post('/folders', { name: 'x', parentId: folder.id }),
      guest.patch(`/files/${file.id}`, { name: 'x' }),
      guest.patch(`/folders/${folder.id}`, { name: 'x' }),
      guest.delete(`/files/${file.id}`),
      guest.delete(`/folders/${folder.id}`),
      guest.post(`/uploads/${file.id}/complete`),
      guest.put(`/uploads/${file.id}/chunks/0`, Buffer.from('lease')),
    ]);
  const reads = () =>
    Promise.all([
      guest.get(`/files?folderId=${folder.id}`),
      guest.get(`/folders?parentId=${folder.id}`),
      guest.get(`/folders/${folder.id}`),
      guest.get(`/files/${file.id}`),
      guest.get(`/files/${file.id}/content`),
      guest.post(`/files/${file.id}/ticket`),
    ]);
  return { server, owner, guest, folder, file, membership, reads, writes };
}

const statuses = (replies: { status: number }[]) => [
  ...new Set(replies.map(({ status }) => status)),
];

describe('access to the drive', () => {
  test('a stranger gets nothing and changes nothing', async () => {
    const { server, owner, guest, folder, file, reads, writes } = await withGuest();
    const upload = (await startUpload(owner, 'unfinished', 1)).body;
    const trashed = await uploadFile(owner, 'trashed');
    await owner.delete(`/files/${trashed.id}`);
    const before = (await owner.get('/changes')).body.changes;
    for (const route of ['/files', '/folders', '/files/recent', '/trash']) {
      expect(await namesAt(guest, route)).toEqual([]);
      expect((await server.anonymous.get(route)).status).toBe(401);
    }
    expect((await guest.get('/changes')).body.changes).toEqual([]);

    const own = await uploadFile(guest, 'own');
    expect(
      statuses([
        ...(await reads()),
        ...(await writes()),
        await guest.get(`/uploads/${upload.id}`),
        await guest.put(`/uploads/${upload.id}/chunks/0`, Buffer.of(1)),
        await guest.post(`/uploads/${upload.id}/complete`),
        await guest.delete(`/uploads/${upload.id}`),
        await guest.post(`/trash/${trashed.id}/restore`),
        await guest.delete(`/trash/${trashed.id}`),
        await guest.patch(`/files/${own.id}`, { folderId: folder.id }),
      ])
    ).toEqual([404]);
    for (const { id } of [upload, file, folder]) {
      expect((await startUpload(guest, 'x', 1, { id })).code).toBe('conflict');
      expect((await guest.post('/folders', { id, name: 'x' })).code).toBe('conflict');
    }
    await guest.delete('/trash');
    expect((await owner.get('/changes')).body.changes).toEqual(before);
    expect((await owner.get(`/uploads/${upload.id}`)).body.received).toEqual([]);
  });

  test('a viewer reads and cannot write', async () => {
    const { reads, writes } = await withGuest('viewer');
    expect([statuses(await reads()), statuses(await writes())]).toEqual([[200], [403]]);
  });

  test("an editor adds, renames and trashes at the owner's cost, and cannot move", async () => {
    const { owner, guest, folder, file } = await withGuest('editor');
    const inner = await createFolder(guest, 'Photos', folder.id);
    const added = await uploadFile(guest, 'door.jpg', Buffer.alloc(90), { folderId: inner.id });
    expect([inner.ownerId, added.ownerId]).toEqual([owner.id, owner.id]);
    expect([
      (await owner.get('/me')).body.usedBytes,
      (await guest.get('/me')).body.usedBytes,
    ]).toEqual([95, 0]);
    expect((await startUpload(guest, 'more', 6, { folderId: folder.id })).code).toBe('storageFull');
    expect((await guest.patch(`/files/${file.id}`, { folderId: null })).status).toBe(403);
    expect((await guest.patch(`/folders/${inner.id}`, { parentId: null })).status).toBe(403);
    await guest.patch(`/files/${file.id}`, { name: 'old lease.pdf' });
    await guest.delete(`/files/${file.id}`);
    expect([await namesAt(owner, '/trash'), await namesAt(guest, '/trash')]).toEqual([
      ['old lease.pdf'],
      [],
    ]);
  });

  test("revoking stops an editor's upload that has begun", async () => {
    const { owner, guest, folder, membership } = await withGuest('editor');
    const { id } = (await startUpload(guest, 'late', 1, { folderId: folder.id })).body;
    await guest.put(`/uploads/${id}/chunks/0`, Buffer.of(1));
    await owner.delete(`/shares/${membership.id}`);
    expect((await guest.post(`/uploads/${id}/complete`)).status).toBe(404);
    expect((await guest.delete(`/uploads/${id}`)).status).toBe(204);
    expect(await namesAt(owner, `/files?folderId=${folder.id}`)).toEqual(['lease.pdf']);
  });
});
