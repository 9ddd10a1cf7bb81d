import { ApiError, limits, MiB } from '@docvault/protocol';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import type { Row } from '../../platform/database/schema';

/** Notes may pass the quota by this much, so that files which fill it do not stop anyone writing. */
const MARGIN = 2 * MiB;

export const hasRoom = ({ quotaBytes, usedBytes, notesBytes }: Row<'users'>): boolean =>
  notesBytes < Math.max(quotaBytes - usedBytes, 0) + MARGIN;

export const storageFull = (): ApiError => new ApiError('storageFull', 'Storage full');

export async function requireRoomForNote({ db }: Context, owner: Row<'users'>): Promise<void> {
  const { count } = await db
    .selectFrom('notes')
    .select((note) => note.fn.countAll<number>().as('count'))
    .where('ownerId', '=', owner.id)
    .executeTakeFirstOrThrow();
  if (count >= limits.notes)
    throw new ApiError('tooManyNotes', `An account holds at most ${limits.notes} notes`);
  if (!hasRoom(owner)) throw storageFull();
}

export async function addNotesBytes(
  { db }: Context,
  ownerId: string,
  bytes: number
): Promise<void> {
  await db
    .updateTable('users')
    .set((row) => ({ notesBytes: row('notesBytes', '+', bytes) }))
    .where('id', '=', ownerId)
    .execute();
}

/** Removes the edits that made the versions before `version`, and gives the bytes that they held. */
export async function removeEdits(
  { db }: Context,
  noteId: string,
  version: number
): Promise<number> {
  const removed = await db
    .deleteFrom('noteEdits')
    .where('noteId', '=', noteId)
    .where('version', '<', version)
    .returning(sql<number>`length(delta)`.as('bytes'))
    .execute();
  return removed.reduce((total, { bytes }) => total + bytes, 0);
}
