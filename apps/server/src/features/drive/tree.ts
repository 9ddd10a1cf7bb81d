import { ApiError, limits } from '@docvault/protocol';
import { sql, type RawBuilder } from 'kysely';

import type { Context } from '../../platform/context';
import { lineageOf } from '../access/access';

function descent(folderId: string): RawBuilder<unknown> {
  return sql`with recursive below(id, level) as (
    select id, 1 from folders where id = ${folderId}
    union all
    select folders.id, level + 1 from below join folders on "parentId" = below.id
  )`;
}

/** A subquery for a folder and all the folders under it. */
export function subtree(folderId: string): RawBuilder<string> {
  return sql`(${descent(folderId)} select id from below)`;
}

/** Refuses to put a folder, new or not, inside itself or too deep. The owner must be locked. */
export async function requireFit(
  context: Context,
  folderId: string,
  parentId: string | null
): Promise<void> {
  const above = await lineageOf(context.db, parentId);
  if (above.includes(folderId))
    throw new ApiError('folderCycle', 'A folder cannot be moved into itself');
  const { rows } = await sql<{ height: number | null }>`
    ${descent(folderId)} select max(level) as height from below`.execute(context.db);
  if (above.length + (rows[0]?.height ?? 1) > limits.folderDepth)
    throw new ApiError('tooDeep', `Folders nest at most ${limits.folderDepth} deep`);
}
