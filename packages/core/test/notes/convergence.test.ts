import { SECOND } from '@docvault/protocol';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { notesOf, onlineDevice, openNote, textIn } from './support';
import { startTestServer } from '../../../../apps/server/test/support/server';
import { createNote, share } from '../../../../apps/server/test/support/sharing';
import type { NoteEditor } from '../../src/notes';
import { HEARTBEAT } from '../../src/notes/peers';
import type { TestDevice } from '../support/device';

type Message = () => unknown;

/** Holds back a device's edits, their answers and the others' broadcasts, for the test to deliver. */
function holdMessages({ account: { live } }: TestDevice, held: Message[]) {
  const emit = live.socket.emit.bind(live.socket);
  live.socket.emit = (event, payload, answer) => {
    if (event !== 'note:update') return emit(event, payload, answer);
    held.push(async () => {
      const reply = await new Promise((resolve) => emit(event, payload, resolve));
      held.push(() => answer(reply));
    });
    return live.socket;
  };
  const [receive] = live.socket.listeners('note:update');
  live.socket.off('note:update').on('note:update', (event) => held.push(() => receive(event)));
}

/** Replaces up to `remove` characters with `word`, and gives those that it removed. */
function typeIn(editor: NoteEditor, at: number, remove: number, word: string) {
  const characters = [...textIn(editor)];
  const removed = characters.splice(at % (characters.length + 1), remove, word);
  editor.type(characters.join(''));
  return removed;
}

const step = fc.record({
  action: fc.constantFrom('type', 'type', 'type', 'deliver', 'deliver', 'repeat', 'lose'),
  pick: fc.nat(),
  at: fc.nat(),
  remove: fc.nat(2),
});

test('three editors with delayed, repeated and lost messages end with the same text', async () => {
  const server = await startTestServer();
  const owner = await server.signIn();
  const emails = [owner.email, 'ana@example.org', 'ben@example.org'];
  const held: Message[] = [];
  const devices = await Promise.all(emails.map((email) => onlineDevice(server.url, email)));
  for (const device of devices) holdMessages(device, held);
  const roundTrip = (noteId: string) =>
    Promise.all(
      devices.map(({ account }) =>
        account.live.socket.emitWithAck('note:history', { noteId, since: 1 })
      )
    );

  const property = fc.asyncProperty(
    fc.array(step, { minLength: 40, maxLength: 60 }),
    async (steps) => {
      const note = await createNote(owner, 'a😀b');
      for (const email of emails.slice(1)) await share(owner, 'note', note, email, 'editor');
      const editors = await Promise.all(devices.map((device) => openNote(device, note.id)));
      // Each typed character is unique, so one that is lost or doubled shows.
      const alive = new Set(note.content);

      for (const [index, { action, pick, at, remove }] of steps.entries()) {
        if (action === 'type') {
          const word = String.fromCodePoint(0x1f601 + index, 0x100 + index);
          devices[pick % 3].clock.jump(SECOND);
          for (const character of word) alive.add(character);
          for (const character of typeIn(editors[pick % 3], at, remove, word))
            alive.delete(character);
        } else if (held.length > 0) {
          const chosen = pick % held.length;
          const [message] = action === 'repeat' ? [held[chosen]] : held.splice(chosen, 1);
          if (action !== 'lose') await message();
        }
        await new Promise(setImmediate);
        if (action !== 'type') await roundTrip(note.id);
      }

      await expect
        .poll(async () => {
          while (held.length > 0) await held.pop()();
          await roundTrip(note.id);
          const stored = (await owner.get(`/notes/${note.id}`)).body.content;
          const isDone = (editor: NoteEditor) =>
            textIn(editor) === stored && !editor.state.getState().hasUnsentWork;
          if (held.length === 0) for (const { clock } of devices) clock.advance(HEARTBEAT);
          return editors.every(isDone);
        })
        .toBe(true);
      expect([...textIn(editors[0])].sort()).toEqual([...alive].sort());
      for (const editor of editors) expect(editor.state.getState().copyId).toBeUndefined();
      for (const editor of editors) editor.close();
      await notesOf(devices[0]).remove(note.id);
    }
  );
  await fc.assert(property, { seed: 7, numRuns: 15, endOnFailure: true });
});
