import { SECOND } from '@docvault/protocol';

import type { Platform } from '../basics/platform';

const MOST_REST_PER_WORK = 4;
const LONGEST_REST = 5 * SECOND;

/**
 * Runs `task` at once when asked. All that is asked meanwhile makes one further run, after a rest
 * that grows with each run in a row. So a short burst of changes shows without delay, and a long
 * stream keeps the device busy only part of the time.
 */
export function paced(
  clock: Platform['clock'],
  task: () => Promise<unknown>
): { ask(): void; stop(): void } {
  let busy = false;
  let asked = false;

  async function run(runsBefore = 0): Promise<void> {
    busy = true;
    asked = false;
    const start = clock.now();
    await task().catch(() => undefined);
    const rest = (clock.now() - start) * Math.min(runsBefore / 2, MOST_REST_PER_WORK);
    clock.after(Math.min(rest, LONGEST_REST), () => {
      busy = false;
      if (asked) run(runsBefore + 1);
    });
  }

  return {
    ask() {
      asked = true;
      if (!busy) run();
    },
    stop() {
      asked = false;
    },
  };
}
