import { setImmediate as settle } from 'node:timers/promises';
import { expect, test } from 'vitest';

import { TestClock } from '../../../../apps/server/test/support/clock';
import { paced } from '../../src/api/paced';

function pacedRead(takesMs: number) {
  const clock = new TestClock();
  const reads: number[] = [];
  const start = clock.now();
  const pace = paced(clock, async () => {
    reads.push(clock.now() - start);
    clock.jump(takesMs);
    throw new Error('A failed read is paced like any other');
  });
  async function wait(ms: number) {
    await settle();
    clock.advance(ms);
    await settle();
  }
  return { ...pace, reads, wait };
}

test('the first change is read at once, and a burst once more after a rest', async () => {
  const { ask, reads, wait } = pacedRead(100);
  for (let event = 0; event < 200; event++) ask();
  await wait(399);
  expect(reads).toEqual([0]);
  await wait(1);
  await wait(60_000);
  expect(reads).toEqual([0, 500]);
});

test('a rest lasts five seconds at most, and stopping forgets what was asked', async () => {
  const { ask, stop, reads, wait } = pacedRead(60_000);
  ask();
  ask();
  await wait(5000);
  ask();
  stop();
  await wait(5000);
  expect(reads).toEqual([0, 65_000]);
});
