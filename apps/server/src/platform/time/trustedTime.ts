import { DAY } from '@docvault/protocol';

import type { Clock } from '../basics/clock';

const LONGEST_CORRECTION = DAY;
/** Nothing tells a server that was off from a clock that leapt meanwhile. */
const LONGEST_STOP = 45 * DAY;
export const PROBATION = 7 * DAY;

/** What was known of the clock when it was last read. */
export interface ClockRecord {
  seenAt: number;
  doubtedMs: number;
  doubtedUntil: number;
}

/** The time, less any leap forward that the clock has not yet kept to for a week. */
export class TrustedTime {
  #record: ClockRecord;
  #uptime: number;

  constructor(private readonly clock: Clock) {
    this.#record = { seenAt: clock.now(), doubtedMs: 0, doubtedUntil: 0 };
    this.#uptime = clock.uptime();
  }

  now(): number {
    const { seenAt, doubtedMs } = this.observe();
    return seenAt - doubtedMs;
  }

  /** Goes on from what the server knew before it stopped. */
  resume(record: ClockRecord): void {
    this.#record = record;
    this.observe(LONGEST_STOP);
  }

  observe(believableLeap = LONGEST_CORRECTION): ClockRecord {
    const [now, uptime] = [this.clock.now(), this.clock.uptime()];
    let { doubtedMs, doubtedUntil } = this.#record;
    const leap = Math.round(now - this.#record.seenAt - (uptime - this.#uptime));
    if (leap > believableLeap || leap < -LONGEST_CORRECTION) {
      doubtedMs = Math.max(0, doubtedMs + leap);
      doubtedUntil = now + PROBATION;
    }
    this.#uptime = uptime;
    this.#record = { seenAt: now, doubtedMs: now < doubtedUntil ? doubtedMs : 0, doubtedUntil };
    return this.#record;
  }
}
