import { limits } from '@docvault/protocol';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { ownNotes } from '../../src/features/notes/lists';
import { everyByteUnder, startTestServer } from '../support/server';
import { createNote, share } from '../support/sharing';
import { connectSocket } from '../support/socket';

test('a note is created once, listed, renamed and deleted', async () => {
  const server = await startTestServer();
  const owner = await server.signIn();
  const id = randomUUID();
  const created = await owner.post('/notes', { id, title: ' Trip ', content: 'Lyon\n\u0000😀' });
  expect(created.body).toMatchObject({ id, title: 'Trip', content: 'Lyon\n\u0000😀', version: 1 });
  const repeated = await owner.post('/notes', { id, title: 'Other', content: 'other' });
  expect(repeated.body).toEqual(created.body);
  const stranger = await server.signIn('stranger@example.org');
  expect((await stranger.post('/notes', { id, title: '', content: '' })).code).toBe('conflict');

  await owner.patch(`/notes/${id}`, { title: 'Holiday' });
  expect((await owner.get('/notes')).body.items).toEqual([{ ...created.body, title: 'Holiday' }]);
  expect((await owner.delete(`/notes/${id}`)).status).toBe(204);
  expect((await owner.get('/notes')).body.items).toEqual([]);
});

test('summaries hold own and shared notes with the role, a page at a time', async () => {
  const server = await startTestServer();
  const [owner, friend] = [await server.signIn(), await server.signIn('friend@example.org')];
  await createNote(owner, 'private');
  await createNote(friend, 'mine');
  await share(owner, 'note', await createNote(owner, '\n first\n\nsecond'), friend.email);

  const first = (await friend.get('/notes/summaries?limit=1')).body;
  const second = (await friend.get(`/notes/summaries?limit=1&cursor=${first.nextCursor}`)).body;
  expect(second.nextCursor).toBeNull();
  expect([...first.items, ...second.items].map((n) => [n.preview, n.role]).sort()).toEqual([
    ['first second', 'viewer'],
    ['mine', 'owner'],
  ]);
});

test('a note holds 1 MiB of UTF-8, and long notes come in bounded pages', async () => {
  const server = await startTestServer();
  const owner = await server.signIn();
  const full = 'é'.repeat(limits.noteBytes / 2);
  expect((await owner.post('/notes', { title: '', content: `${full}!` })).code).toBe('tooLarge');
  for (let count = 0; count < 9; count++) await createNote(owner, full);

  expect((await owner.get('/notes')).body.items).toHaveLength(8);
  const exported = new Set();
  for await (const note of ownNotes(server.context, owner.id)) exported.add(note.id);
  expect(exported.size).toBe(9);
});

test('titles, text, edits and link tokens are not stored in the clear', async () => {
  const server = await startTestServer();
  const owner = await server.signIn();
  const note = await createNote(owner, 'secret-text', 'secret-title');
  const { linkToken } = await share(owner, 'note', note);
  const socket = await connectSocket(server.url, owner);
  expect(await socket.edit(note.id, 1, [{ insert: 'secret-edit' }])).toEqual({ version: 2 });

  const stored = await everyByteUnder(server.dataDir);
  for (const secret of ['secret-text', 'secret-title', 'secret-edit', linkToken])
    expect(stored.includes(secret)).toBe(false);
});

test('an account holds a limited number of notes, and may still repeat a create', async () => {
  const server = await startTestServer();
  const owner = await server.signIn();
  const { id } = await createNote(owner);
  const { db } = server.context;
  const row = await db.selectFrom('notes').selectAll().executeTakeFirstOrThrow();
  const twins = Array.from({ length: limits.notes - 1 }, () => ({ ...row, id: randomUUID() }));
  while (twins.length > 0) await db.insertInto('notes').values(twins.splice(0, 1000)).execute();

  expect((await owner.post('/notes', { title: '', content: '' })).code).toBe('tooManyNotes');
  expect((await owner.post('/notes', { id, title: '', content: '' })).status).toBe(201);
});
