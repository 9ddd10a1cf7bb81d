import { MiB } from '@docvault/protocol';
import { setImmediate } from 'node:timers/promises';
import { getHeapStatistics, setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

export const HUGE_BYTES = 16 * MiB;
const TOLERATED_BYTES = 160 * MiB;

/** A full vault passes through four copies, and V8 would keep them all while it makes the next. */
export async function clearGarbage(): Promise<void> {
  // Until the caller's caller has returned, it still holds its copy.
  await setImmediate();
  const { used_heap_size: heap, external_memory: buffers } = getHeapStatistics();
  if (heap + buffers < TOLERATED_BYTES) return;
  setFlagsFromString('--expose-gc');
  runInNewContext('gc()');
}
