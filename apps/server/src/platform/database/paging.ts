import { ApiError, Id, type Page, type PageQuery } from '@docvault/protocol';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';

import { mapInBatches } from './batches';

/** Reads the sort key of the last item that a client saw. */
export function readCursor<Key>(cursor: string | undefined, key: z.ZodType<Key>): Key | undefined {
  if (cursor === undefined) return undefined;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError('invalidRequest', 'cursor: not one that this list gave');
  }
}

type Narrowing = <Tables, Name extends keyof Tables, Row>(
  rows: SelectQueryBuilder<Tables, Name, Row>
) => SelectQueryBuilder<Tables, Name, Row>;

/** For `$call`: one page's rows and one more, sorted by id alone. */
export function inIdPage({ cursor, limit }: PageQuery, column = 'id'): Narrowing {
  const id = sql.ref(column);
  return (rows) =>
    rows
      .where(id, '>', readCursor(cursor, Id) ?? '')
      .orderBy(id)
      .limit(limit + 1);
}

/** For `$call`: one page's rows and one more, sorted by `column` and then by its table's id. */
export function inPage(
  column: string,
  { cursor, limit }: PageQuery,
  order: 'asc' | 'desc' = 'asc',
  value: z.ZodType = z.int()
): Narrowing {
  const last = readCursor(cursor, z.tuple([value, Id]));
  const [sorted, id] = [sql.ref(column), sql.ref(column.replace(/\w+$/, 'id'))];
  const past = order === 'asc' ? sql`>` : sql`<`;
  return (rows) =>
    (last ? rows.where(sql<SqlBool>`(${sorted}, ${id}) ${past} (${last[0]}, ${last[1]})`) : rows)
      .orderBy(sorted, order)
      .orderBy(id, order)
      .limit(limit + 1);
}

export function writeCursor(key: unknown): string {
  return Buffer.from(JSON.stringify(key)).toString('base64url');
}

export const byId = ({ id }: { id: string }): unknown => id;
export const byCreation = (row: { createdAt: number; id: string }): unknown => [
  row.createdAt,
  row.id,
];

/** `rows` were selected with `limit + 1`: the extra one shows that more follow. */
export async function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  sortKey: (row: Row) => unknown,
  present: (row: Row) => Item
): Promise<Page<Item>> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: await mapInBatches(rows.slice(0, limit), present),
    nextCursor: last ? writeCursor(sortKey(last)) : null,
  };
}
