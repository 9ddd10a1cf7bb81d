import type { Change, Changes, PageQuery } from '@docvault/protocol';
import { sql, type SqlBool } from 'kysely';
import { randomInt } from 'node:crypto';
import { z } from 'zod';

import { presentItem, type ItemRow } from './present';
import type { Context } from '../../platform/context';
import { mapInBatches } from '../../platform/database/batches';
import { readCursor, writeCursor } from '../../platform/database/paging';
import { prepared } from '../../platform/database/prepared';
import type { Row } from '../../platform/database/schema';

/** A version and, when a page ended among the rows of that version, the last id sent. */
const Position = z.tuple([z.int(), z.guid().nullable()]);
type Position = z.infer<typeof Position>;

/** The latest version when a cursor was given. A restore from backup either keeps it or does not. */
const Witness = z.object({ version: z.int(), mark: z.int() });
type Witness = z.infer<typeof Witness>;

/** Its last member is the version up to which the feed had been trimmed when it was given. */
const Cursor = z.tuple([Position, Witness, z.int().optional()]);
type Cursor = z.infer<typeof Cursor>;
const [BEGINNING, NO_VERSION]: Cursor = [[0, null], { version: 0, mark: 0 }];

const insertVersion = prepared((db, row: Row<'driveVersions'>) =>
  db.insertInto('driveVersions').values(row)
);

export async function recordVersion(
  { db }: Context,
  ownerId: string,
  version: number
): Promise<void> {
  await insertVersion(db, { ownerId, version, mark: randomInt(2 ** 47) });
}

const selectForgotten = prepared((db, { id }: { id: string }) =>
  db.selectFrom('users').select('forgottenUpTo').where('id', '=', id)
);

const selectLatest = prepared((db, { ownerId, upTo }: { ownerId: string; upTo: number }) =>
  db
    .selectFrom('driveVersions')
    .select(['version', 'mark'])
    .where('ownerId', '=', ownerId)
    .where('version', '<=', upTo)
    .orderBy('version', 'desc')
    // SQLite would plan the query again at each call for a limit that is a parameter.
    .limit(sql.lit(1))
);

async function latestVersion(
  { db }: Context,
  ownerId: string,
  upTo = Number.MAX_SAFE_INTEGER
): Promise<Witness> {
  return (await selectLatest(db, { ownerId, upTo })).rows[0] ?? NO_VERSION;
}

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
  const [seen, witness, forgottenBefore = 0] = readCursor(cursor, Cursor) ?? [
    BEGINNING,
    NO_VERSION,
  ];
  const latest = await latestVersion(context, ownerId);
  const quiet = latest.mark === witness.mark;
  const reset =
    !quiet && (await latestVersion(context, ownerId, witness.version)).mark !== witness.mark;
  const isCurrent = quiet && seen[1] === null;
  const rows = isCurrent
    ? []
    : await rowsBetween(context, ownerId, reset ? BEGINNING : seen, latest.version, limit + 1);
  // After the rows, so that a trim that ran meanwhile is noticed.
  const forgotten = (await selectForgotten(db, { id: ownerId })).rows[0]?.forgottenUpTo ?? 0;
  if (cursor && !isCurrent && forgotten > forgottenBefore && seen[0] <= forgotten)
    return { ...(await listChanges(context, ownerId, { limit })), reset: true, expired: true };
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  const key = await keys.of(db, ownerId);
  return {
    changes: await mapInBatches(rows.slice(0, limit), (row): Change =>
      'nameHash' in row ? presentItem(key, row) : { type: 'deleted', id: row.id }
    ),
    cursor: writeCursor([
      last ? [last.version, last.id] : [latest.version, null],
      latest,
      forgotten,
    ] satisfies Cursor),
    hasMore: last !== undefined,
    reset,
  };
}
