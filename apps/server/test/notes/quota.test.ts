import { MiB } from '@docvault/protocol';
import { expect, test } from 'vitest';

import { startUpload, uploadFile } from '../support/drive';
import { startTestServer } from '../support/server';
import { createNote, share } from '../support/sharing';
import { connectSocket } from '../support/socket';

async function withQuota(quotaBytes: number) {
  const server = await startTestServer();
  const owner = await server.signIn();
  const { db } = server.context;
  await db.updateTable('users').set({ quotaBytes }).execute();
  async function expectCounted() {
    const texts = await db.selectFrom('notes').select('sizeBytes as length').execute();
    const edits = await db.selectFrom('noteEdits').select('delta').execute();
    const held = [...texts, ...edits.map(({ delta }) => delta)];
    const notesBytes = held.reduce((sum, { length }) => sum + length, 0);
    expect((await owner.get('/me')).body).toMatchObject({ notesBytes });
    return notesBytes;
  }
  return { server, owner, expectCounted };
}

test("a note and its history use their owner's quota until the note is deleted", async () => {
  const { server, owner, expectCounted } = await withQuota(3000);
  const editor = await server.signIn('editor@example.org');
  const note = await createNote(owner, 'é'.repeat(500));
  await owner.post('/notes', { id: note.id, title: '', content: 'a repeat' });
  await share(owner, 'note', note, editor.email, 'editor');
  await (await connectSocket(server.url, editor)).edit(note.id, 1, [{ insert: 'x'.repeat(500) }]);
  expect(await expectCounted()).toBeGreaterThan(2000);
  expect((await owner.get('/me')).body.usedBytes).toBe(0);
  expect((await startUpload(owner, 'a.txt', 1000)).code).toBe('storageFull');

  await owner.delete(`/notes/${note.id}`);
  expect(await expectCounted()).toBe(0);
  expect((await startUpload(owner, 'a.txt', 3000)).status).toBe(201);
});

test('a full quota leaves a margin to write in, past which notes can only shrink', async () => {
  const { server, owner, expectCounted } = await withQuota(5);
  await uploadFile(owner, 'a.txt', Buffer.from('12345'));
  const { id } = await createNote(owner, '');
  const { edit } = await connectSocket(server.url, owner);
  expect(await edit(id, 1, [{ insert: 'x'.repeat(MiB - 1) }])).toEqual({ version: 2 });

  expect((await edit(id, 2, [{ insert: 'y' }])).error.code).toBe('storageFull');
  expect((await owner.post('/notes', { title: '', content: 'more' })).code).toBe('storageFull');
  expect(await edit(id, 2, [{ delete: 10 }])).toEqual({ version: 3 });
  expect(await expectCounted()).toBeLessThan(MiB + 100);
  expect(await edit(id, 3, [{ insert: 'y' }])).toEqual({ version: 4 });
});
