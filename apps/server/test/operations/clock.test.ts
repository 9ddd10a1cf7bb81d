import { DAY, HOUR, MINUTE } from '@docvault/protocol';
import { expect, test } from 'vitest';

import { PROBATION, TrustedTime } from '../../src/platform/time/trustedTime';
import { TestClock } from '../support/clock';

const YEAR = 365 * DAY;

test('a leap ahead counts only once the clock has kept to it for a week', () => {
  const clock = new TestClock();
  const trusted = new TrustedTime(clock);
  const doubted = () => clock.now() - trusted.now();
  clock.advance(YEAR);
  clock.setWrongBy(HOUR);
  expect(doubted()).toBe(0);
  clock.setWrongBy(HOUR + YEAR);
  expect(doubted()).toBe(YEAR);
  clock.advance(PROBATION - MINUTE);
  expect(doubted()).toBe(YEAR);
  clock.advance(MINUTE);
  expect(doubted()).toBe(0);
});
