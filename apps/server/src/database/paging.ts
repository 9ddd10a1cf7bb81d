import { ApiError, Id, type Page } from '@docvault/protocol';
import { sql, type Expression, type SqlBool } from 'kysely';
import { z } from 'zod';

/** Reads the sort key of the last item that a client saw. */
export function readCursor<Key>(cursor: string | undefined, key: z.ZodType<Key>): Key | undefined {
  if (cursor === undefined) return undefined;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError('invalidRequest', 'cursor: not one that this list gave');
  }
}

/** The id that the page starts after, in a list sorted by id. */
export function idBefore(cursor: string | undefined): string {
  return readCursor(cursor, Id) ?? '';
}

/** The rows that follow a page's cursor, in a list sorted by `column` and then by its table's id. */
export function pastCursor(
  column: string,
  cursor: string | undefined,
  order: 'asc' | 'desc' = 'asc',
  value: z.ZodType = z.int()
): Expression<SqlBool> {
  const last = readCursor(cursor, z.tuple([value, Id]));
  if (!last) return sql.lit(true);
  const id = sql.ref(column.replace(/\w+$/, 'id'));
  return sql`(${sql.ref(column)}, ${id}) ${order === 'asc' ? sql`>` : sql`<`} (${last[0]}, ${last[1]})`;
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
