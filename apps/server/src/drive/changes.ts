import type { Change, Changes, PageQuery } from '@docvault/protocol';
import { sql, type SqlBool } from 'kysely';
import { z } from 'zod';

import { presentItem, type ItemRow } from './present';
import type { Context } from '../context';
import { readCursor } from '../database/paging';
import type { Row } from '../database/schema';

/** A version and, when a page ended among the rows of that version, the last id sent. */
const Position = z.tuple([z.number().int().min(0), z.guid().nullable()]);
type Position = z.infer<typeof Position>;
const BEGINNING: Position = [0, null];

const toCursor = (position: Position): string =>
  Buffer.from(JSON.stringify(position)).toString('base64url');

async function rowsBetween(
  { db }: Context,
  ownerId: string,
  [version, lastId]: Position,
  latest: number,
  limit: number
): Promise<(ItemRow | Row<'deletedItems'>)[]> {
  const unseen = lastId
    ? sql<SqlBool>`(version, id) > (${version}, ${lastId})`
    : sql<SqlBool>`version > ${version}`;
  const found = await Promise.all(
    (['folders', 'files', 'deletedItems'] as const).map((table) =>
      db
        .selectFrom(table)
        .selectAll()
        .where('ownerId', '=', ownerId)
        .where(unseen)
        // The three reads are not one snapshot: what commits meanwhile waits for the next call.
        .where('version', '<=', latest)
        .orderBy('version')
        .orderBy('id')
        .limit(limit)
        .execute()
    )
  );
  return found.flat().sort((a, b) => a.version - b.version || (a.id < b.id ? -1 : 1));
}

export async function listChanges(
  context: Context,
  ownerId: string,
  { cursor, limit }: PageQuery
): Promise<Changes> {
  const { db, keys } = context;
  const seen = readCursor(cursor, Position) ?? BEGINNING;
  const { changeCounter: latest } = await db
    .selectFrom('users')
    .select('changeCounter')
    .where('id', '=', ownerId)
    .executeTakeFirstOrThrow();
  const reset = seen[0] > latest;
  const rows =
    seen[0] === latest && seen[1] === null
      ? []
      : await rowsBetween(context, ownerId, reset ? BEGINNING : seen, latest, limit + 1);
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  const key = await keys.of(db, ownerId);
  return {
    changes: rows
      .slice(0, limit)
      .map((row): Change =>
        'nameHash' in row ? presentItem(key, row) : { type: 'deleted', id: row.id }
      ),
    cursor: toCursor(last ? [last.version, last.id] : [latest, null]),
    hasMore: last !== undefined,
    reset,
  };
}
