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

test('the first change is read at once, and the rest of a burst right after it', async () => {
  const { ask, reads, wait } = pacedRead(100);
  for (let event = 0; event < 200; event++) ask();
  await wait(0);
  await wait(60_000);
  expect(reads).toEqual([0, 100]);
});

test('rests grow during a stream of changes, and start from nothing after it', async () => {
  const { ask, reads, wait } = pacedRead(100);
  const rests = () => reads.slice(1).map((start, index) => start - reads[index] - 100);
  while (reads.length < 11) {
    ask();
    ask();
    await wait(reads.length > 1 ? 50 : 0);
  }
  expect(rests()).toEqual([0, 50, 100, 150, 200, 250, 300, 350, 400, 400]);

  await wait(60_000);
  ask();
  ask();
  await wait(0);
  expect(rests().at(-1)).toBe(0);
});

test('a rest lasts five seconds at most, and stopping forgets what was asked', async () => {
  const { ask, stop, reads, wait } = pacedRead(60_000);
  ask();
  for (const rest of [0, 5000]) {
    ask();
    await wait(rest);
  }
  ask();
  stop();
  await wait(5000);
  expect(reads).toEqual([0, 60_000, 125_000]);
});
