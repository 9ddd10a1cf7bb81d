import { expect } from 'vitest';

import type { TestUser } from '../../../../apps/server/test/support/server';
import { createNotes, type NoteEditor } from '../../src/notes';
import { createDevice, type TestDevice } from '../support/device';

export const notesOf = (device: TestDevice) => device.account.feature(createNotes);

export async function goOnline(device: TestDevice) {
  device.setNetwork({ online: true });
  notesOf(device);
  device.account.live.connect();
  await expect.poll(() => device.account.live.socket.connected).toBe(true);
}

export async function onlineDevice(url: string, email?: string) {
  const device = await createDevice().signIn(url, email);
  await goOnline(device);
  return device;
}

export async function openNote(device: TestDevice, id: string, orCreate = false) {
  const editor = await notesOf(device).open(id, { orCreate });
  await editor.sync();
  return editor;
}

export const textIn = (editor: NoteEditor) => editor.state.getState().text;

export async function append(editor: NoteEditor, text: string) {
  editor.type(textIn(editor) + text);
  await editor.sync();
}

/** A user's own notes on the server, as sorted `[title, content]` pairs. */
export async function storedNotes(user: TestUser) {
  const { items } = (await user.get('/notes')).body;
  return items.map(({ title, content }) => [title, content]).sort();
}
