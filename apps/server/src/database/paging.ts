import { ApiError, type Page } from '@docvault/protocol';
import type { z } from 'zod';

/** Reads the sort key of the last item that a client saw. */
export function readCursor<Key>(cursor: string | undefined, key: z.ZodType<Key>): Key | undefined {
  if (cursor === undefined) return undefined;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError('invalidRequest', 'cursor: not one that this list gave');
  }
}

export function writeCursor(key: unknown): string {
  return Buffer.from(JSON.stringify(key)).toString('base64url');
}

/** `rows` were selected with `limit + 1`: the extra one shows that more follow. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  sortKey: (row: Row) => unknown,
  present: (row: Row) => Item
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(present),
    nextCursor: last ? writeCursor(sortKey(last)) : null,
  };
}
