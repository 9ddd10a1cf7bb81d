import { MINUTE } from '@docvault/protocol';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { append, goOnline, notesOf, onlineDevice, openNote, storedNotes } from './support';
import { startTestServer } from '../../../../apps/server/test/support/server';
import { createNote } from '../../../../apps/server/test/support/sharing';
import { connectSocket } from '../../../../apps/server/test/support/socket';
import { backUpServer } from '../support/backup';
import type { TestDevice } from '../support/device';

async function write(device: TestDevice, id: string, title: string, text: string) {
  const editor = await openNote(device, id, title === 'Ideas');
  editor.rename(title);
  await append(editor, text);
  editor.close();
}

/** After the backup, a phone edits and renames one note and starts another. */
async function writtenSinceBackup() {
  const server = await startTestServer();
  const owner = await server.signIn();
  const { id } = await createNote(owner, 'bread', 'Plans');
  await createNote(owner, 'as it was', 'Untouched');
  const [phone, tablet] = [await onlineDevice(server.url), await onlineDevice(server.url)];
  const onTablet = await openNote(tablet, id);
  const restore = await backUpServer(server);
  await write(phone, id, 'Shopping', ', jam');
  const ideas = randomUUID();
  await write(phone, ideas, 'Ideas', 'A garden');
  await openNote(tablet, ideas);
  await expect
    .poll(onTablet.state.getState)
    .toMatchObject({ text: 'bread, jam', title: 'Shopping' });
  for (const device of [phone, tablet]) {
    await notesOf(device).refresh();
    device.setNetwork({ online: false });
  }
  return { server, owner, id, phone, tablet, onTablet, restore };
}

async function recovered(device: TestDevice) {
  await goOnline(device);
  const { account } = device;
  await account.profile.refresh();
  await expect
    .poll(async () => (await account.rollback.isPending('notes')) || account.unsent())
    .toBe(0);
}

const WHOLE = [
  ['Ideas', 'A garden'],
  ['Shopping', 'bread, jam'],
  ['Untouched', 'as it was'],
];

test('two devices send their newer notes back to a restored server, once', async () => {
  const { owner, phone, tablet, restore } = await writtenSinceBackup();
  await restore();
  await Promise.all([phone, tablet].map(recovered));
  expect(await storedNotes(owner)).toEqual(WHOLE);
});

test('notes are sent back after the sign-in that the restore forces', async () => {
  const { server, phone, restore } = await writtenSinceBackup();
  phone.setNetwork({ online: true });
  await phone.signIn(server.url);
  await phone.account.profile.refresh();
  await restore();
  await server.advance(16 * MINUTE);
  await phone.account.profile.refresh();
  expect(phone.session.state.getState()).toMatchObject({ endedBy: 'serverRestored' });

  await phone.relaunch();
  await recovered(await phone.signIn(server.url));
  expect(await storedNotes(await server.signIn())).toEqual(WHOLE);
});

test('what was typed offline on a lost version is sent on top of it', async () => {
  const { owner, tablet, onTablet, restore } = await writtenSinceBackup();
  await append(onTablet, ', tea');
  await restore();
  await recovered(tablet);
  expect(await storedNotes(owner)).toEqual(WHOLE.with(1, ['Shopping', 'bread, jam, tea']));
});

test('where someone has written since the restore, both texts are kept', async () => {
  const { server, owner, id, phone, restore } = await writtenSinceBackup();
  await restore();
  const socket = await connectSocket(server.url, owner);
  for (const version of [1, 2, 3]) await socket.edit(id, version, [{ insert: '!' }]);
  await recovered(phone);
  expect(await storedNotes(owner)).toEqual(
    WHOLE.toSpliced(1, 1, ['Shopping (conflict)', 'bread, jam'], ['Shopping', '!!!bread'])
  );
});

test('an account that is newer than the backup comes back with its notes', async () => {
  const server = await startTestServer();
  const restore = await backUpServer(server);
  const phone = await onlineDevice(server.url);
  await write(phone, randomUUID(), 'Ideas', 'A garden');
  await restore();
  await phone.account.profile.refresh();
  await expect.poll(() => phone.session.state.getState().phase).toBe('signedOut');

  await recovered(await phone.signIn(server.url));
  expect(await storedNotes(await server.signIn())).toEqual([['Ideas', 'A garden']]);
});
