import { MINUTE } from '@docvault/protocol';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { append, goOnline, notesOf, onlineDevice, openNote, storedNotes, textIn } from './support';
import { startTestServer } from '../../../../apps/server/test/support/server';
import { createNote, share } from '../../../../apps/server/test/support/sharing';
import type { TestDevice } from '../support/device';
import { startProxy } from '../support/proxy';

/** Ana, on device A, edits Ben's note. Ben is on device B. */
async function twoEditors() {
  const server = await startTestServer();
  const proxy = await startProxy(server.url);
  const [ana, ben] = [await server.signIn('ana@example.org'), await server.signIn()];
  const note = await createNote(ben, 'bread');
  const membership = await share(ben, 'note', note, ana.email, 'editor');
  const [a, b] = [await onlineDevice(proxy.url, ana.email), await onlineDevice(server.url)];
  const [onA, onB] = [await openNote(a, note.id), await openNote(b, note.id)];
  return { proxy, ana, ben, note, membership, a, b, onA, onB };
}

const listOn = (device: TestDevice) => notesOf(device).state.getState().value;

async function allSent(device: TestDevice) {
  await expect
    .poll(() => {
      device.clock.advance(MINUTE / 10);
      return device.account.unsent();
    })
    .toBe(0);
}

/** The server takes the device's next edit, and the connection ends before the answer. */
function loseNextAnswer(device: TestDevice) {
  const { socket } = device.account.live;
  const emit = socket.emit.bind(socket);
  socket.emit = (event, payload, answer) =>
    emit(
      event,
      payload,
      event === 'note:update' ? () => device.setNetwork({ online: false }) : answer
    );
}

test('N1: offline and live edits both survive a restart and a lost reply, with one copy', async () => {
  const { proxy, ana, ben, note, a, onA, onB } = await twoEditors();
  a.setNetwork({ online: false });
  await append(onA, ', jam');
  await append(onB, ', milk');
  await a.relaunch();
  expect(textIn(await openNote(a, note.id))).toBe('bread, jam');

  proxy.handle = async ({ method, path, forward }) => {
    const answer = await forward();
    if (`${method} ${path}` !== 'POST /notes') return answer;
    proxy.behave();
    return 'drop';
  };
  await goOnline(a);
  await expect.poll(() => storedNotes(ana)).toHaveLength(1);
  await a.relaunch();
  await goOnline(a);
  await expect.poll(() => storedNotes(ana)).toEqual([['Plans (conflict)', 'bread, jam']]);
  await allSent(a);

  expect(await storedNotes(ana)).toHaveLength(1);
  expect(await storedNotes(ben)).toEqual([['Plans', 'bread, milk']]);
  expect(textIn(await openNote(a, note.id))).toBe('bread, milk');
});

test('N2: only viewing a note offline makes no copy', async () => {
  const { ana, a, onA, onB } = await twoEditors();
  a.setNetwork({ online: false });
  await append(onB, ', milk');
  await goOnline(a);
  await expect.poll(() => textIn(onA)).toBe('bread, milk');
  expect(a.account.unsent()).toBe(0);
  expect(await storedNotes(ana)).toEqual([]);
});

test.each(['deletes the note', 'revokes A', 'makes A a viewer'])(
  'N3: B %s while A edits offline, and A keeps the text as a private copy',
  async (action) => {
    const { ana, ben, note, membership, a, b, onA } = await twoEditors();
    a.setNetwork({ online: false });
    await append(onA, ', jam');
    if (action === 'deletes the note') await notesOf(b).remove(note.id);
    if (action === 'revokes A') await ben.delete(`/shares/${membership.id}`);
    if (action === 'makes A a viewer') await share(ben, 'note', note, ana.email, 'viewer');
    await goOnline(a);

    await expect.poll(() => storedNotes(ana)).toEqual([['Plans (conflict)', 'bread, jam']]);
    const { copyId } = onA.state.getState();
    expect((await ben.get(`/notes/${copyId}`)).status).toBe(404);
    expect(onA.state.getState()).toMatchObject(
      action === 'makes A a viewer'
        ? { role: 'viewer', text: 'bread' }
        : { phase: 'gone', text: '' }
    );
    expect(() => onA.type('more')).toThrow('forbidden');
  }
);

test('offline edits to a note that nobody else changed are simply sent', async () => {
  const { ana, a, onA, onB } = await twoEditors();
  a.setNetwork({ online: false });
  onA.rename('Shopping');
  await append(onA, ', jam');
  await a.relaunch();
  await goOnline(a);
  await expect.poll(onB.state.getState).toMatchObject({ title: 'Shopping', text: 'bread, jam' });
  expect(await storedNotes(ana)).toEqual([]);
});

test('a live edit whose answer is lost is applied once, with no copy', async () => {
  const { ana, ben, note, a, onA, onB } = await twoEditors();
  loseNextAnswer(a);
  await append(onA, ', jam');
  await expect.poll(() => textIn(onB)).toBe('bread, jam');
  await append(onB, ', milk');
  await a.relaunch();
  await goOnline(a);

  expect(textIn(await openNote(a, note.id))).toBe('bread, jam, milk');
  expect(await storedNotes(ben)).toEqual([['Plans', 'bread, jam, milk']]);
  expect(await storedNotes(ana)).toEqual([]);
});

test('a note made offline is listed, survives a restart and arrives once; a blank one leaves nothing', async () => {
  const server = await startTestServer();
  const device = await onlineDevice(server.url);
  device.setNetwork({ online: false });
  (await openNote(device, randomUUID(), true)).close();
  const editor = await openNote(device, randomUUID(), true);
  editor.rename('Ideas');
  await append(editor, 'A garden 🌱');
  await device.relaunch();
  await expect.poll(() => listOn(device)).toMatchObject([{ title: 'Ideas', hasUnsentWork: true }]);
  expect(device.account.unsent()).toBe(1);

  await goOnline(device);
  await expect
    .poll(() => listOn(device))
    .toMatchObject([{ title: 'Ideas', preview: 'A garden 🌱', hasUnsentWork: false }]);
  expect(await storedNotes(await server.signIn())).toEqual([['Ideas', 'A garden 🌱']]);
});

test('a note never opened here is readable offline, and leaves the device when revoked', async () => {
  const server = await startTestServer();
  const [owner, ana] = [await server.signIn(), await server.signIn('ana@example.org')];
  const note = await createNote(owner, `${' '.repeat(200)}door code`);
  const { id } = await share(owner, 'note', note, ana.email);
  const device = await onlineDevice(server.url, ana.email);
  const holds = (text: string) => [...device.stored.values()].some((value) => value.includes(text));
  await expect.poll(() => holds(note.content)).toBe(true);
  device.setNetwork({ online: false });
  const editor = await openNote(device, note.id);
  expect(editor.state.getState()).toMatchObject({ text: note.content, role: 'viewer' });
  editor.close();

  await owner.delete(`/shares/${id}`);
  await goOnline(device);
  await expect.poll(() => holds('door code')).toBe(false);
});

test('deleting a note with unsent edits leaves no copy, and offline it fails and loses nothing', async () => {
  const { ben, note, b, onB } = await twoEditors();
  b.setNetwork({ online: false });
  await append(onB, ', milk');
  await expect(notesOf(b).remove(note.id)).rejects.toMatchObject({ code: 'offline' });
  expect(textIn(onB)).toBe('bread, milk');
  b.setNetwork({ online: true });
  await notesOf(b).remove(note.id);
  await allSent(b);
  expect(await storedNotes(ben)).toEqual([]);
  expect(listOn(b)).toEqual([]);
});

test('text that the server has no room for stays on the device, and is sent once it has', async () => {
  const server = await startTestServer();
  const owner = await server.signIn();
  const note = await createNote(owner, 'bread');
  const device = await onlineDevice(server.url);
  const editor = await openNote(device, note.id);
  const hold = (notesBytes: number) =>
    server.context.db.updateTable('users').set({ notesBytes }).execute();
  await hold(2 ** 40);
  await append(editor, ', jam');
  expect(editor.state.getState().saveError).toMatchObject({ code: 'storageFull' });

  await device.relaunch();
  await hold(0);
  await goOnline(device);
  await expect.poll(() => storedNotes(owner)).toEqual([['Plans', 'bread, jam']]);
});
