import { SECOND } from '@docvault/protocol';

import type { Clock } from '../../basics/platform';

const MOST = 200;
const LONGEST_WAIT = SECOND;

/** Holds uploads that have arrived, so that many share one reading of the feed and one write. */
export interface Gathering {
  join(): Promise<void>;
  release(): void;
}

export function createGathering(clock: Clock): Gathering {
  const waiting: (() => void)[] = [];
  let stopTimer: (() => void) | undefined;

  function release(): void {
    stopTimer?.();
    stopTimer = undefined;
    for (const goOn of waiting.splice(0)) goOn();
  }

  return {
    release,
    join: () =>
      new Promise((resolve) => {
        stopTimer ??= clock.after(LONGEST_WAIT, release);
        if (waiting.push(resolve) >= MOST) release();
      }),
  };
}
