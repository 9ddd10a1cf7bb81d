import { Id } from '@docvault/protocol';
import { sql, type Expression, type SqlBool } from 'kysely';
import { z } from 'zod';

import { readCursor } from '../database/paging';

/** The lists of the drive are sorted by a number, then by id. */
const SortKey = z.tuple([z.number().int(), Id]);

/** The rows that follow a page's cursor, in a list sorted by `column` and id. */
export function pastCursor(
  column: string,
  cursor: string | undefined,
  order: 'asc' | 'desc' = 'asc'
): Expression<SqlBool> {
  const last = readCursor(cursor, SortKey);
  if (!last) return sql.lit(true);
  return sql`(${sql.ref(column)}, id) ${order === 'asc' ? sql`>` : sql`<`} (${last[0]}, ${last[1]})`;
}
