/** Rows for one statement: few enough that other requests get their turn. */
export const BATCH_ROWS = 500;

export function* batches<Item>(items: Item[]): Iterable<Item[]> {
  for (let start = 0; start < items.length; start += BATCH_ROWS)
    yield items.slice(start, start + BATCH_ROWS);
}
