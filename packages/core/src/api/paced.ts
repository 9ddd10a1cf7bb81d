import { SECOND } from '@docvault/protocol';

import type { Platform } from '../platform';

const REST_PER_WORK = 4;
const LONGEST_REST = 5 * SECOND;

/**
 * Runs `task` at once when asked, then rests for longer than it took. All that is asked meanwhile
 * makes one further run, so a stream of changes keeps the device busy only part of the time.
 */
export function paced(
  clock: Platform['clock'],
  task: () => Promise<unknown>
): { ask(): void; stop(): void } {
  let busy = false;
  let asked = false;

  async function run(): Promise<void> {
    busy = true;
    asked = false;
    const start = clock.now();
    await task().catch(() => undefined);
    clock.after(Math.min((clock.now() - start) * REST_PER_WORK, LONGEST_REST), () => {
      busy = false;
      if (asked) run();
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
