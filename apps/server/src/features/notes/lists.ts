import {
  limits,
  MiB,
  type Note,
  type NoteSummary,
  type Page,
  type PageQuery,
  type ShareRole,
} from '@docvault/protocol';
import type { SelectQueryBuilder } from 'kysely';

import { presentNote } from './notes';
import { toTimestamp } from '../../platform/basics/clock';
import type { Context } from '../../platform/context';
import { byId, inIdPage, toPage } from '../../platform/database/paging';
import type { Database, Tables } from '../../platform/database/schema';

const PAGE_BYTES = 8 * MiB;

/** A page ends early once it holds 8 MiB of text. */
export async function listNotes(
  { db, keys }: Context,
  ownerId: string,
  { cursor, limit }: PageQuery
): Promise<Page<Note>> {
  const remaining = db
    .selectFrom('notes')
    .where('ownerId', '=', ownerId)
    .$call(inIdPage({ cursor, limit }));
  const sizes = await remaining.select('sizeBytes').limit(limit).execute();
  let total = 0;
  const overflow = sizes.findIndex(({ sizeBytes }) => (total += sizeBytes) > PAGE_BYTES);
  const count = overflow < 0 ? limit : overflow;
  const rows = await remaining
    .selectAll()
    .limit(count + 1)
    .execute();
  const key = await keys.of(db, ownerId);
  return toPage(rows, count, byId, (row) => presentNote(key, row));
}

/** Every note of an owner, with one page in memory at a time. */
export async function* ownNotes(context: Context, ownerId: string): AsyncGenerator<Note> {
  let cursor: string | undefined;
  do {
    const page = await listNotes(context, ownerId, { cursor, limit: limits.pageItems });
    yield* page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

/** A user's own notes, whose `role` is null, and those shared with them. */
export function notesOpenTo(
  db: Database,
  userId: string
): SelectQueryBuilder<Tables, 'notes', { role: ShareRole | null }> {
  const received = db
    .selectFrom('shares')
    .where('inviteeUserId', '=', userId)
    .where('revokedAt', 'is', null);
  return db
    .selectFrom('notes')
    .innerJoin('users', 'users.id', 'notes.ownerId')
    .leftJoin(received.select(['noteId', 'role']).as('share'), 'share.noteId', 'notes.id')
    .select('role')
    .where(
      'notes.id',
      'in',
      received
        .select('noteId')
        .union(db.selectFrom('notes').select('id as noteId').where('ownerId', '=', userId))
    )
    .where('deletionRequestedAt', 'is', null);
}

export async function listSummaries(
  { db, keys }: Context,
  userId: string,
  { cursor, limit }: PageQuery
): Promise<Page<NoteSummary>> {
  const rows = await notesOpenTo(db, userId)
    .select(['notes.id', 'ownerId', 'title', 'preview', 'version', 'updatedAt'])
    .$call(inIdPage({ cursor, limit }, 'notes.id'))
    .execute();

  const summaries: NoteSummary[] = [];
  for (const row of rows) {
    const key = await keys.of(db, row.ownerId);
    summaries.push({
      ...row,
      title: key.openText('notes.title', row.id, row.title),
      preview: key.openText('notes.preview', row.id, row.preview),
      role: row.role ?? 'owner',
      updatedAt: toTimestamp(row.updatedAt),
    });
  }
  return toPage(summaries, limit, byId, (summary) => summary);
}
