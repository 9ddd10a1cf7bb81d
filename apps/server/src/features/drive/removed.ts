import { sql } from 'kysely';

import type { Place } from './names';
import type { Context } from '../../platform/context';

interface Removed extends Place {
  trashedWith: string;
}

/** Where an item was before it was trashed. Of one deleted for good, only the owner is known. */
export async function findRemoved({ db }: Context, id: string): Promise<Removed | undefined> {
  const trashed = sql`id = ${id} and "trashedAt" is not null`;
  const { rows } = await sql<Removed>`
    select "ownerId", "folderId", "trashedWith" from files where ${trashed}
    union all select "ownerId", "parentId", "trashedWith" from folders where ${trashed}
    union all select "ownerId", null, id from "deletedItems" where id = ${id}`.execute(db);
  return rows[0];
}
