import type { Selection } from '@docvault/protocol';
import { setImmediate as otherWork } from 'node:timers/promises';

import { notFound } from '../../platform/basics/refusals';
import type { Context } from '../../platform/context';
import { batches } from '../../platform/database/batches';
import type { Row } from '../../platform/database/schema';
import { requireAccess, type Right } from '../access/access';

export interface Selected {
  files: Row<'files'>[];
  folders: Row<'folders'>[];
}

async function liveRows<Table extends keyof Selected>(
  { db }: Context,
  table: Table,
  ids: string[]
): Promise<Selected[Table]> {
  const rows: unknown[] = [];
  for (const batch of batches([...new Set(ids)])) {
    const found = db.selectFrom<keyof Selected>(table).selectAll().where('id', 'in', batch);
    rows.push(...(await found.where('trashedAt', 'is', null).execute()));
    await otherWork();
  }
  return rows as Selected[Table];
}

/** Those that exist outside the trash. The caller checks access. */
export async function findSelected(
  context: Context,
  { fileIds, folderIds }: Selection
): Promise<Selected> {
  return {
    files: await liveRows(context, 'files', fileIds),
    folders: await liveRows(context, 'folders', folderIds),
  };
}

/** Refuses the whole unless the user has `right` to each item. */
export async function requireSelected(
  context: Context,
  userId: string,
  selection: Selection,
  right: Right
): Promise<Selected> {
  const selected = await findSelected(context, selection);
  for (const type of ['file', 'folder'] as const) {
    const rows = selected[`${type}s`];
    if (rows.length < new Set(selection[`${type}Ids`]).size) throw notFound();
    for (const { id, ownerId } of rows) {
      if (ownerId === userId) continue;
      await requireAccess(context, userId, { type, id }, right);
      await otherWork();
    }
  }
  return selected;
}
