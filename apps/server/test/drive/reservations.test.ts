import { limits } from '@docvault/protocol';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import {
  createFolder,
  namesAt,
  putWhole,
  startUpload,
  startWithUser,
  uploadFile,
} from '../support/drive';
import { share } from '../support/sharing';

async function withEditor() {
  const { server, user: owner } = await startWithUser();
  const editor = await server.signIn('editor@example.org');
  const reserved = async () => (await owner.get('/me')).body.reservedBytes;
  async function sendToNewFolder(name: string, sizeBytes: number) {
    const folder = await createFolder(owner, name);
    const membership = await share(owner, 'folder', folder, editor.email, 'editor');
    const upload = (await startUpload(editor, name, sizeBytes, { folderId: folder.id })).body;
    return { folder, membership, upload };
  }
  return { server, owner, editor, reserved, sendToNewFolder };
}

test('room returns when the device that was sending signs out', async () => {
  const { server, editor, reserved, sendToNewFolder } = await withEditor();
  const [phone, tablet] = [await server.signIn(), await server.signIn()];
  await startUpload(phone, 'left', 1);
  const { id } = (await startUpload(phone, 'taken over', 10)).body;
  await startUpload(tablet, 'taken over', 10, { id });
  await sendToNewFolder('shared', 100);
  expect(await reserved()).toBe(111);
  await phone.post('/auth/logout');
  await editor.post('/auth/logout');
  expect(await reserved()).toBe(10);
});

test('room returns when an editor is revoked, demoted or leaves, for that folder only', async () => {
  const { owner, editor, reserved, sendToNewFolder } = await withEditor();
  const [revoked, demoted, left] = [
    await sendToNewFolder('revoked', 1),
    await sendToNewFolder('demoted', 10),
    await sendToNewFolder('left', 100),
  ];
  await owner.delete(`/shares/${revoked.membership.id}`);
  expect(await reserved()).toBe(110);
  await share(owner, 'folder', demoted.folder, editor.email, 'viewer');
  expect(await reserved()).toBe(100);
  await editor.delete(`/shares/${left.membership.id}`);
  expect(await reserved()).toBe(0);
});

test("the owner lists and frees reserved room, an editor's too", async () => {
  const { owner, editor, reserved, sendToNewFolder } = await withEditor();
  const { upload } = await sendToNewFolder('theirs', 100);
  await startUpload(owner, 'mine', 1);
  expect([await namesAt(owner, '/uploads'), await namesAt(editor, '/uploads')]).toEqual([
    ['mine', 'theirs'],
    [],
  ]);
  await owner.delete(`/uploads/${upload.id}`);
  expect(await reserved()).toBe(1);
  await owner.delete('/uploads');
  expect(await reserved()).toBe(0);
});

test('files, folders and unfinished uploads stop at their limits, even empty ones', async () => {
  const { server, user } = await startWithUser();
  const { db } = server.context;
  await startUpload(user, 'empty', 0);
  const upload = await db.selectFrom('uploads').selectAll().executeTakeFirstOrThrow();
  const more = Array.from({ length: limits.uploads - 1 }, () => ({ ...upload, id: randomUUID() }));
  await db.insertInto('uploads').values(more).execute();
  expect((await startUpload(user, 'empty', 0)).code).toBe('tooManyItems');
  await db.deleteFrom('uploads').execute();

  await db
    .updateTable('users')
    .set({ fileCount: limits.files - 1, folderCount: limits.folders - 1 })
    .execute();
  const folder = await createFolder(user, 'last');
  const file = await uploadFile(user, 'last', '', { folderId: folder.id });
  const addMore = async () => [
    (await user.post('/folders', { name: 'more' })).code,
    (await putWhole(user, 'more', '')).code,
  ];
  expect(await addMore()).toEqual(['tooManyItems', 'tooManyItems']);
  expect((await user.post(`/files/${file.id}/copy`)).code).toBe('tooManyItems');
  await user.delete(`/folders/${folder.id}`);
  await user.delete('/trash');
  expect(await addMore()).toEqual([undefined, undefined]);
});
