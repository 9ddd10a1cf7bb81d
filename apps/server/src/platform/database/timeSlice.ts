import type { KyselyPlugin } from 'kysely';
import { setImmediate as otherWork } from 'node:timers/promises';

const SLICE_MS = 20;

/**
 * SQLite answers at once, so a long run of queries would never let another request in. Once a turn
 * of the event loop has had its share, this keeps results back until the next.
 */
export function timeSlices(): KyselyPlugin {
  let startedAt = 0;
  let nextTurn: Promise<void> | undefined;
  return {
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      while (nextTurn && performance.now() - startedAt > SLICE_MS) await nextTurn;
      if (!nextTurn) {
        startedAt = performance.now();
        nextTurn = otherWork().then(() => (nextTurn = undefined));
      }
      return result;
    },
  };
}
