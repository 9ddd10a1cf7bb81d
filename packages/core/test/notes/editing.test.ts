import { applyDelta, limits, SECOND } from '@docvault/protocol';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { append, goOnline, onlineDevice, openNote, storedNotes, textIn } from './support';
import { startTestServer } from '../../../../apps/server/test/support/server';
import { createNote } from '../../../../apps/server/test/support/sharing';
import { difference } from '../../src/notes/deltas';
import type { TestDevice } from '../support/device';

async function twoDevices(content: string) {
  const server = await startTestServer();
  const owner = await server.signIn();
  const { id } = await createNote(owner, content);
  const [a, b] = [await onlineDevice(server.url), await onlineDevice(server.url)];
  return { owner, id, a, b, onA: await openNote(a, id), onB: await openNote(b, id) };
}

test('carets stay by their letters while others type, and go when their editor closes', async () => {
  const { onA, onB } = await twoDevices('bread and jam');
  onA.select({ start: 6, end: 9 });
  await expect.poll(() => onB.state.getState().cursors).toMatchObject([{ start: 6, end: 9 }]);
  onB.type('rye bread and jam');
  expect(onB.state.getState().cursors).toMatchObject([{ start: 10, end: 13 }]);

  await expect.poll(onA.state.getState).toMatchObject({
    selection: { start: 10, end: 13 },
    cursors: [{ email: 'owner@example.org', start: 4, end: 4 }],
  });
  onB.close();
  await expect.poll(() => onA.state.getState().cursors).toEqual([]);
});

test("an input that has not yet shown a collaborator's edit does not undo it", async () => {
  const { a, onA, onB } = await twoDevices('bread');
  onB.type('rye bread');
  await expect.poll(() => textIn(onA)).toBe('rye bread');
  onA.type('bread,');
  onA.type('bread, jam');
  expect(textIn(onA)).toBe('rye bread, jam');

  a.clock.advance(SECOND);
  onA.type('bread, jam');
  await expect.poll(() => textIn(onB)).toBe('bread, jam');
});

test('typing past the limit is refused, and two edits that only together pass it lose nothing', async () => {
  const almostFull = 'x'.repeat(limits.noteBytes - 3);
  const { owner, onA, onB } = await twoDevices(almostFull);
  expect(() => onA.type(`${almostFull}😀`)).toThrow('at most 1 MiB');
  expect(textIn(onA)).toHaveLength(almostFull.length);

  await Promise.all([append(onA, 'aa'), append(onB, 'bb')]);
  await expect
    .poll(async () => (await storedNotes(owner)).map(([, text]) => text.slice(-2)).sort())
    .toEqual(['aa', 'bb']);
});

test('the difference of two texts rebuilds the second and splits no character', () => {
  const text = fc.string({ unit: fc.constantFrom('a', 'b', '😀', '😁', '🈀', '🨀'), maxLength: 6 });
  fc.assert(
    fc.property(text, text, fc.integer({ min: -2, max: 12 }), (before, after, near) => {
      const delta = difference(before, after, near);
      expect(applyDelta(before, delta)).toBe(after);
      expect(JSON.stringify(delta)).not.toContain('\\ud');
    }),
    { seed: 7, numRuns: 2000 }
  );
});

/** Keeps a device's edits from the server until the function that this gives is called. */
function delayEdits({ account: { live } }: TestDevice) {
  const emit = live.socket.emit.bind(live.socket);
  let release: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  live.socket.emit = (...message) =>
    message[0] === 'note:update' ? released.then(() => emit(...message)) : emit(...message);
  return release;
}

test('words typed at one spot stay whole when their letters arrive in turns', async () => {
  const { a, b, onA, onB } = await twoDevices('');
  const releaseA = delayEdits(a);
  onA.type('I');
  await append(onB, 'w');
  const releaseB = delayEdits(b);
  onB.type('we');
  releaseA();
  await onA.sync();
  releaseB();
  await expect.poll(() => [onA, onB].map(textIn)).toEqual(['Iwe', 'Iwe']);
});

test.each(['', ' or'])('the caret stays after a lost network, with "%s" typed', async (typed) => {
  const { a, onA, onB } = await twoDevices('bread and jam');
  onA.select({ start: 9, end: 9 });
  a.setNetwork({ online: false });
  onA.type(`bread and${typed} jam`);
  onB.type('rye bread and jam');
  await append(onB, ' today');
  await goOnline(a);
  await expect.poll(() => textIn(onA)).toBe('rye bread and jam today');
  expect(onA.state.getState().selection).toEqual({ start: 13, end: 13 });
});

test("a long note's draft is cut into rows that Android can read", async () => {
  const { a, onA, id } = await twoDevices('"'.repeat(limits.noteBytes));
  a.setNetwork({ online: false });
  const rewritten = '\n'.repeat(limits.noteBytes);
  onA.type(rewritten);
  await onA.sync();
  for (const row of a.stored.values()) expect(Buffer.byteLength(row)).toBeLessThan(1_500_000);
  await a.relaunch();
  expect(textIn(await openNote(a, id)) === rewritten).toBe(true);
});
