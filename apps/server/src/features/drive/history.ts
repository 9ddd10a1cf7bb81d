import { limits } from '@docvault/protocol';
import { setImmediate as otherWork } from 'node:timers/promises';

import type { Context } from '../../platform/context';
import { BATCH_ROWS, untilShortBatch } from '../../platform/database/batches';

/** How many rows one account keeps in the tables that outlive its files. */
const KEPT_ROWS = { driveVersions: 100_000, deletedItems: 100_000, sourceRefs: 2 * limits.files };
type History = keyof typeof KEPT_ROWS;

/** `sourceRefs` have no age, so any of them may go. */
const orderOf = (table: History): 'id' | 'version' => (table === 'sourceRefs' ? 'id' : 'version');

async function lastInExcess(
  { db }: Context,
  ownerId: string,
  table: History,
  kept: number
): Promise<string | number | undefined> {
  const row = await db
    .selectFrom(table)
    .select(orderOf(table))
    .where('ownerId', '=', ownerId)
    .orderBy(orderOf(table), 'desc')
    .limit(1)
    .offset(kept)
    .executeTakeFirst();
  return row?.[orderOf(table)];
}

function deleteUpTo(
  { db }: Context,
  ownerId: string,
  table: History,
  last: string | number
): Promise<void> {
  const key = table === 'driveVersions' ? 'version' : 'id';
  const batch = db
    .selectFrom(table)
    .select(key)
    .where('ownerId', '=', ownerId)
    .where(orderOf(table), '<=', last)
    .limit(BATCH_ROWS);
  const deletion = db
    .deleteFrom(table)
    .where(key, 'in', batch)
    .$if(key === 'version', (rows) => rows.where('ownerId', '=', ownerId));
  return untilShortBatch(async () => (await deletion.executeTakeFirstOrThrow()).numDeletedRows);
}

async function trimFeed(context: Context, ownerId: string, kept: typeof KEPT_ROWS): Promise<void> {
  for (const table of ['driveVersions', 'deletedItems'] as const) {
    const last = Number((await lastInExcess(context, ownerId, table, kept[table])) ?? 0);
    if (last === 0) continue;
    // First, so that no device reads a feed with a gap and takes it for whole.
    await context.db
      .updateTable('users')
      .set({ forgottenUpTo: last })
      .where('id', '=', ownerId)
      .where('forgottenUpTo', '<', last)
      .execute();
    await deleteUpTo(context, ownerId, table, last);
  }
}

/** Without this, an account that adds and deletes files for ever would fill the disk within its quota. */
export async function trimHistories(context: Context, kept = KEPT_ROWS): Promise<void> {
  for (const { id } of await context.db.selectFrom('users').select('id').execute()) {
    await trimFeed(context, id, kept);
    const last = await lastInExcess(context, id, 'sourceRefs', kept.sourceRefs);
    if (last) await deleteUpTo(context, id, 'sourceRefs', last);
    await otherWork();
  }
}
