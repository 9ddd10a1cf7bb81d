import { DAY } from '@docvault/protocol';
import { expect, test } from 'vitest';

import { INVITATIONS_PER_DAY } from '../../src/features/sharing/invitations';
import { createFolder, namesAt, uploadFile } from '../support/drive';
import { startHostedSurroundings } from '../support/hosted';
import { httpClient, startTestServer } from '../support/server';
import { createNote, share } from '../support/sharing';
import { connectSocket } from '../support/socket';

async function twoUsers() {
  const server = await startTestServer();
  return { server, owner: await server.signIn(), friend: await server.signIn('ana@example.org') };
}

async function hostedOwner() {
  const hosted = await startHostedSurroundings();
  const server = await startTestServer(hosted.env);
  return { hosted, server, owner: await hosted.signIn(server.url) };
}

test('"Shared with me" names each item and its owner, and hides what is trashed', async () => {
  const { server, owner, friend } = await twoUsers();
  const folder = await createFolder(owner, 'Taxes');
  const file = await uploadFile(owner, 'lease.pdf', 'lease', { folderId: folder.id });
  await share(owner, 'file', file, ' Ana@Example.org ');
  await share(owner, 'folder', folder, friend.email, 'editor');
  await share(owner, 'note', await createNote(owner), friend.email);
  expect(server.printed.join()).not.toContain('invitation');

  const first = (await friend.get('/shares/with-me?limit=2')).body;
  const rest = (await friend.get(`/shares/with-me?cursor=${first.nextCursor}`)).body;
  expect([...first.items, ...rest.items].sort((a, b) => (a.name < b.name ? -1 : 1))).toMatchObject([
    { name: 'Plans', itemType: 'note', ownerEmail: owner.email, role: 'viewer' },
    { name: 'Taxes', itemId: folder.id, role: 'editor' },
    { name: 'lease.pdf', sizeBytes: 5 },
  ]);
  const socket = await connectSocket(server.url, friend);
  await owner.delete(`/folders/${folder.id}`);
  expect(await namesAt(friend, '/shares/with-me')).toEqual(['Plans']);
  await expect.poll(() => socket.heard('changed')).toContainEqual({ topic: 'shares' });
  await owner.post(`/trash/${folder.id}/restore`);
  expect(await namesAt(friend, '/shares/with-me')).toHaveLength(3);
});

test('a folder share covers what is inside, at the best role, until it is moved out', async () => {
  const { owner, friend } = await twoUsers();
  const top = await createFolder(owner, 'Top');
  const inner = await createFolder(owner, 'Inner', top.id);
  const file = await uploadFile(owner, 'a.txt', 'a', { folderId: inner.id });
  await share(owner, 'folder', top, friend.email, 'editor');
  await share(owner, 'folder', inner, friend.email, 'viewer');

  expect((await friend.patch(`/files/${file.id}`, { name: 'b.txt' })).status).toBe(200);
  await owner.patch(`/files/${file.id}`, { folderId: null });
  expect((await friend.get(`/files/${file.id}`)).status).toBe(404);
});

test("sharing a note opens nothing else that has the note's id", async () => {
  const { server, owner, friend } = await twoUsers();
  const folder = await createFolder(owner, 'Private');
  const accomplice = await server.signIn('accomplice@example.org');
  await friend.post('/notes', { id: folder.id, title: '', content: '' });
  await share(friend, 'note', folder, accomplice.email, 'editor');
  expect((await accomplice.get(`/folders/${folder.id}`)).status).toBe(404);
  expect((await owner.get(`/shares?itemId=${folder.id}`)).body.items).toEqual([]);
});

test('inviting again changes the role; revoking is repeatable and stops tickets at once', async () => {
  const { owner, friend } = await twoUsers();
  const file = await uploadFile(owner, 'film.mp4');
  const { id } = await share(owner, 'file', file, friend.email);
  await share(owner, 'file', file, friend.email, 'editor');
  expect((await owner.get(`/shares?itemId=${file.id}`)).body.items).toMatchObject([
    { id, role: 'editor', inviteeUserId: friend.id, url: null },
  ]);
  const ticket = httpClient((await friend.post(`/files/${file.id}/ticket`)).body.url);
  expect((await ticket.get('')).status).toBe(200);

  expect((await owner.delete(`/shares/${id}`)).status).toBe(204);
  expect((await ticket.get('')).status).toBe(404);
  expect((await owner.delete(`/shares/${id}`)).status).toBe(204);
  expect((await owner.get(`/shares?itemId=${file.id}`)).body.items).toEqual([]);
  expect((await friend.get('/shares/with-me')).body.items).toEqual([]);
});

test('an editor link, a bad address and inviting oneself are refused', async () => {
  const { owner } = await twoUsers();
  const item = { itemType: 'note', itemId: (await createNote(owner)).id, role: 'editor' };
  for (const inviteeEmail of [undefined, '', 'a@example.org\r\nBcc: b@example.org', owner.email])
    expect((await owner.post('/shares', { ...item, inviteeEmail })).code).toBe('invalidRequest');
});

test('an address with no account gets a plain-text mail each time, and the item at its first sign-in', async () => {
  const { hosted, server, owner } = await hostedOwner();
  const note = await createNote(owner, 'text', '<a href="x">Hi</a>\r\nBcc: x@example.org');
  expect((await share(owner, 'note', note, 'new@example.org')).inviteeUserId).toBeNull();
  await share(owner, 'note', note, 'new@example.org');

  expect(hosted.mails).toHaveLength(3);
  const mail = hosted.mails[1]!;
  expect(mail).toMatchObject({ to: [{ address: 'new@example.org' }] });
  expect([mail.html, mail.bcc]).toEqual([undefined, undefined]);
  expect(mail.text).toContain('“<a href="x">Hi</a> Bcc: x@example.org”');
  expect(mail.text).toContain('https://vault.example.org/app');
  const invited = await hosted.signIn(server.url, 'new@example.org');
  expect((await invited.get(`/notes/${note.id}`)).body.content).toBe('text');
});

test('invitations are limited per day, and deleting the item does not reset the count', async () => {
  const { hosted, server, owner } = await hostedOwner();
  const first = await createNote(owner);
  await Promise.all(
    Array.from({ length: INVITATIONS_PER_DAY }, (_, n) =>
      share(owner, 'note', first, `guest${n}@example.org`)
    )
  );
  await owner.delete(`/notes/${first.id}`);
  const { id: itemId } = await createNote(owner);
  const more = { itemType: 'note', itemId, role: 'viewer', inviteeEmail: 'more@example.org' };
  expect((await owner.post('/shares', more)).body.error).toMatchObject({
    code: 'tooManyRequests',
    retryAt: new Date(server.clock.now() + DAY).toISOString(),
  });
  await server.advance(DAY);
  expect((await (await hosted.signIn(server.url)).post('/shares', more)).status).toBe(201);
});

test('an invitation that cannot be mailed says so, lists no member and does not count', async () => {
  const { hosted, owner } = await hostedOwner();
  const { id: itemId } = await createNote(owner);
  hosted.relay.refuses = true;
  const invitation = { itemType: 'note', itemId, role: 'viewer', inviteeEmail: 'new@example.org' };
  const replies = await Promise.all(
    Array.from({ length: INVITATIONS_PER_DAY }, () => owner.post('/shares', invitation))
  );
  expect(new Set(replies.map(({ code }) => code))).toEqual(new Set(['mailFailed']));
  expect((await owner.get('/shares')).body.items).toEqual([]);

  hosted.relay.refuses = false;
  expect((await owner.post('/shares', invitation)).status).toBe(201);
  hosted.relay.refuses = true;
  expect((await owner.post('/shares', invitation)).code).toBe('mailFailed');
  expect((await owner.get('/shares')).body.items).toHaveLength(1);
});

test('an editor cannot delete the shared item itself, but can leave it', async () => {
  const server = await startTestServer();
  const [owner, editor] = [await server.signIn(), await server.signIn('editor@example.org')];
  const top = await createFolder(owner, 'Top');
  const folder = await createFolder(owner, 'Flat', top.id);
  const inner = await createFolder(owner, 'Inner', folder.id);
  const file = await uploadFile(owner, 'alone.txt');
  const membership = await share(owner, 'folder', folder, editor.email, 'editor');
  await share(owner, 'file', file, editor.email, 'editor');
  const routes = [
    `/folders/${folder.id}`,
    `/files/${file.id}`,
    `/folders/${inner.id}`,
    `/shares/${membership.id}`,
  ];
  const statuses = [];
  for (const route of routes)
    statuses.push([(await editor.delete(route)).status, (await editor.delete(route)).status]);
  expect(statuses).toEqual([403, 403, 204, 204].map((status) => [status, status]));
  expect(await namesAt(editor, '/shares/with-me')).toEqual(['alone.txt']);
  expect((await editor.get(`/folders/${folder.id}`)).status).toBe(404);
  expect(await namesAt(owner, '/trash')).toEqual(['Inner']);
});

test('the shares of an item include those of the folders above it, with their source', async () => {
  const owner = await (await startTestServer()).signIn();
  const top = await createFolder(owner, 'Top');
  const folder = await createFolder(owner, 'Flat', top.id);
  const file = await uploadFile(owner, 'lease.pdf', '', { folderId: folder.id });
  const link = await share(owner, 'folder', top);
  const member = await share(owner, 'folder', folder, 'friend@example.org');
  const direct = await share(owner, 'file', file);
  const sharesOf = async ({ id }) => new Set((await owner.get(`/shares?itemId=${id}`)).body.items);
  const inheritedLink = { ...link, inheritedFrom: { id: top.id, name: 'Top' } };
  expect(await sharesOf(folder)).toEqual(new Set([inheritedLink, member]));
  expect(await sharesOf(file)).toEqual(
    new Set([inheritedLink, { ...member, inheritedFrom: { id: folder.id, name: 'Flat' } }, direct])
  );
});
