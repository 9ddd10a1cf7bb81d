import { applyDelta, limits, SECOND } from '@docvault/protocol';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { append, onlineDevice, openNote, storedNotes, textIn } from './support';
import { startTestServer } from '../../../../apps/server/test/support/server';
import { createNote } from '../../../../apps/server/test/support/sharing';
import { difference } from '../../src/notes/deltas';

async function twoDevices(content: string) {
  const server = await startTestServer();
  const owner = await server.signIn();
  const { id } = await createNote(owner, content);
  const [a, b] = [await onlineDevice(server.url), await onlineDevice(server.url)];
  return { owner, a, onA: await openNote(a, id), onB: await openNote(b, id) };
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
