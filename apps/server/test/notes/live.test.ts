import { limits, MINUTE } from '@docvault/protocol';
import { expect, test } from 'vitest';

import { KEPT_EDITS } from '../../src/features/notes/edits';
import { startTestServer } from '../support/server';
import { createNote, share } from '../support/sharing';
import { connectSocket } from '../support/socket';

async function sharedNote(content: string) {
  const server = await startTestServer();
  const [owner, friend] = [await server.signIn(), await server.signIn('friend@example.org')];
  const note = await createNote(owner, content);
  const membership = await share(owner, 'note', note, friend.email, 'editor');
  const [a, b] = [await connectSocket(server.url, owner), await connectSocket(server.url, friend)];
  for (const socket of [a, b])
    expect(await socket.ask('note:join', { noteId: note.id })).toMatchObject({
      version: 1,
      content,
    });
  const text = async () => (await owner.get(`/notes/${note.id}`)).body.content;
  return { server, owner, friend, noteId: note.id, membership, a, b, text };
}

test('an edit is transformed against those that its sender had not seen', async () => {
  const { noteId, a, b, text } = await sharedNote('bread');
  await a.edit(noteId, 1, [{ insert: 'milk, ' }]);
  expect(await b.edit(noteId, 1, [{ retain: 5 }, { insert: ', jam' }])).toEqual({ version: 3 });
  await a.flush();

  expect(await text()).toBe('milk, bread, jam');
  expect(a.heard('note:update')).toMatchObject([
    { noteId, version: 3, delta: [{ retain: 11 }, { insert: ', jam' }] },
  ]);
});

test('a repeated editId is applied once, even in parallel and after a restart', async () => {
  const { server, owner, noteId, a, b, text } = await sharedNote('');
  const send = (socket: typeof a) => socket.edit(noteId, 1, [{ insert: 'once' }], 'edit-1');
  expect(await Promise.all([send(a), send(a)])).toEqual([{ version: 2 }, { version: 2 }]);
  await b.flush();
  expect(b.heard('note:update')).toHaveLength(1);

  await server.restart();
  expect(await send(await connectSocket(server.url, owner))).toEqual({ version: 2 });
  expect(await text()).toBe('once');
});

test('a bad edit is refused with its reason and changes nothing', async () => {
  const { noteId, a, text } = await sharedNote('a😀b');
  const malformed = [
    [{ retain: 2 }, { insert: 'x' }],
    [{ retain: 1 }, { delete: 1 }],
    [{ insert: '\ud83d' }],
    [{ retain: 5 }, { insert: 'x' }],
    [{ delete: -1 }],
    [{ retain: 1.5 }],
    [{ insert: { image: 'x' } }],
    [{ insert: 'x', attributes: { bold: true } }],
    'text',
  ];
  for (const delta of malformed)
    expect((await a.edit(noteId, 1, delta)).error.code).toBe('invalidRequest');
  expect((await a.ask('note:update', null)).error.code).toBe('invalidRequest');
  expect((await a.edit(noteId, 7, [{ insert: 'x' }])).error.code).toBe('stale');
  const tooLong = [{ insert: '\u0001'.repeat(limits.noteBytes) }];
  expect((await a.edit(noteId, 1, tooLong)).error.code).toBe('tooLarge');
  a.socket.emit('note:update');
  a.socket.emit('note:join', { noteId }, 'not a function');
  await a.flush();
  expect(await text()).toBe('a😀b');
});

test('history is bounded by count, and an edit from before it is stale and not applied again', async () => {
  const { server, noteId, a, text } = await sharedNote('');
  await a.edit(noteId, 1, [{ insert: 'x' }], 'first');
  // Stands for a thousand keystrokes.
  await server.context.db
    .updateTable('notes')
    .set({ version: KEPT_EDITS + 1 })
    .execute();
  await a.edit(noteId, KEPT_EDITS + 1, [{ insert: 'y' }]);

  expect((await a.edit(noteId, 1, [{ insert: 'x' }], 'first')).error.code).toBe('stale');
  expect(await text()).toBe('yx');
});

test('history is bounded by size', async () => {
  const { noteId, a } = await sharedNote('x'.repeat(limits.noteBytes));
  const replaceAll = [{ insert: 'y'.repeat(limits.noteBytes) }, { delete: limits.noteBytes }];
  for (let version = 1; version <= 10; version++) await a.edit(noteId, version, replaceAll);
  expect((await a.ask('note:history', { noteId, since: 1 })).error.code).toBe('stale');
  expect((await a.ask('note:history', { noteId, since: 9 })).revisions).toHaveLength(2);
});

test('cursors carry who the server knows the sender to be, and go when they leave', async () => {
  const { friend, noteId, a, b } = await sharedNote('hello');
  await b.ask('note:cursor', { noteId, version: 1, index: 2, email: 'boss@example.org' });
  const peerId = b.socket.id;
  b.socket.disconnect();
  await expect.poll(() => a.heard('note:left')).toEqual([{ noteId, peerId }]);
  expect(a.heard('note:cursor')).toEqual([
    { noteId, version: 1, index: 2, length: 0, peerId, userId: friend.id, email: friend.email },
  ]);
});

test('revoking stops an open socket at once, both ways', async () => {
  const { owner, noteId, membership, a, b, text } = await sharedNote('');
  await owner.delete(`/shares/${membership.id}`);
  await a.edit(noteId, 1, [{ insert: 'private' }]);
  await a.ask('note:cursor', { noteId, index: 1 });
  await owner.patch(`/notes/${noteId}`, { title: 'Private' });

  expect((await b.edit(noteId, 1, [{ insert: 'late' }])).error.code).toBe('notFound');
  expect(b.heard('share:revoked')).toEqual([{ itemType: 'note', itemId: noteId }]);
  expect(['note:update', 'note:cursor', 'note:renamed'].flatMap(b.heard)).toEqual([]);
  expect(await text()).toBe('private');
});

test('an editor who is made a viewer still follows, and can no longer write', async () => {
  const { owner, friend, noteId, a, b } = await sharedNote('');
  await share(owner, 'note', { id: noteId }, friend.email, 'viewer');
  await a.edit(noteId, 1, [{ insert: 'news' }]);
  expect((await b.edit(noteId, 2, [{ insert: 'x' }])).error.code).toBe('forbidden');
  expect(b.heard('note:update')).toHaveLength(1);
});

test('a socket whose sign-in ended on another node can do nothing and hears nothing', async () => {
  const server = await startTestServer();
  const [owner, ended] = [await server.signIn(), await server.signIn()];
  const { id: noteId } = await createNote(owner);
  const [here, there] = await Promise.all(
    [owner, ended].map((by) => connectSocket(server.url, by))
  );
  await there.ask('note:join', { noteId });
  const [sessionId] = ended.tokens.refreshToken.split('.');
  await server.context.db.deleteFrom('sessions').where('id', '=', sessionId).execute();

  await here.edit(noteId, 1, [{ insert: 'private' }]);
  expect((await there.edit(noteId, 2, [{ insert: 'x' }])).error.code).toBe('unauthorized');
  for (const event of ['note:join', 'note:history'])
    expect((await there.ask(event, { noteId, since: 1 })).error.code).toBe('unauthorized');
  expect(there.heard('note:update')).toEqual([]);
  await server.advance(MINUTE);
  await expect.poll(() => there.socket.connected).toBe(false);
  expect(here.socket.connected).toBe(true);
});
