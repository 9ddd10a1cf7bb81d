import { setImmediate as otherWork } from 'node:timers/promises';

/** Rows for one statement: few enough that other requests get their turn. */
export const BATCH_ROWS = 500;

export function* batches<Item>(items: Item[]): Iterable<Item[]> {
  for (let start = 0; start < items.length; start += BATCH_ROWS)
    yield items.slice(start, start + BATCH_ROWS);
}

/** Like `map`, but other requests get their turn between two batches. */
export async function mapInBatches<Item, Result>(
  items: Item[],
  map: (item: Item) => Result
): Promise<Result[]> {
  const results: Result[] = [];
  for (const batch of batches(items)) {
    if (results.length > 0) await otherWork();
    for (const item of batch) results.push(map(item));
  }
  return results;
}

/** Repeats work on `BATCH_ROWS` rows at most, which gives their number, until none can be left. */
export async function untilShortBatch(work: () => Promise<number | bigint>): Promise<void> {
  while ((await work()) >= BATCH_ROWS) await otherWork();
}
