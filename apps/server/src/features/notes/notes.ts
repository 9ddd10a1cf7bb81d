import {
  ApiError,
  FIRST_NOTE_VERSION,
  limits,
  previewOf,
  type Note,
  type notesApi,
  type Parsed,
} from '@docvault/protocol';
import { randomUUID } from 'node:crypto';

import { announceNoteChange, audienceOf, tellEditors, usersIn } from './audience';
import { addNotesBytes, removeEdits, requireRoomForNote } from './room';
import { announce } from '../../platform/announce';
import type { Caller } from '../../platform/basics/caller';
import { toTimestamp } from '../../platform/basics/clock';
import { notFound } from '../../platform/basics/refusals';
import { inTransaction, type Context } from '../../platform/context';
import { lockOwner } from '../../platform/database/lockOwner';
import type { Row } from '../../platform/database/schema';
import type { SealingKey } from '../../platform/keys/sealingKey';
import { requireAccess, type Right } from '../access/access';
import { announceRevoked } from '../access/announce';

export function presentNote(key: SealingKey, row: Row<'notes'>): Note {
  return {
    id: row.id,
    ownerId: row.ownerId,
    title: key.openText('notes.title', row.id, row.title),
    content: key.openText('notes.content', row.id, row.content),
    version: row.version,
    updatedAt: toTimestamp(row.updatedAt),
  };
}

/** The columns that follow from a note's text. */
export function sealContent(
  key: SealingKey,
  id: string,
  content: string
): Pick<Row<'notes'>, 'content' | 'preview' | 'sizeBytes'> {
  const bytes = Buffer.from(content);
  if (bytes.length > limits.noteBytes) throw new ApiError('tooLarge', 'A note holds at most 1 MiB');
  return {
    content: key.seal('notes.content', id, bytes),
    preview: key.seal('notes.preview', id, previewOf(content)),
    sizeBytes: bytes.length,
  };
}

export const noteRow = ({ db }: Context, id: string): Promise<Row<'notes'>> =>
  db.selectFrom('notes').selectAll().where('id', '=', id).executeTakeFirstOrThrow(notFound);

/** The caller has checked access. */
export async function readNote(context: Context, id: string): Promise<Note> {
  const row = await noteRow(context, id);
  return presentNote(await context.keys.of(context.db, row.ownerId), row);
}

/** Runs `change` in turn with every other change to the note and to its shares, on any node. */
export async function changeNote<Result>(
  context: Context,
  { userId, id, right }: { userId: string; id: string; right: Right },
  change: (transaction: Context, key: SealingKey, owner: Row<'users'>) => Promise<Result>
): Promise<{ result: Result; audience: Caller[] }> {
  const note = { type: 'note', id } as const;
  return inTransaction(context, async (transaction) => {
    const { ownerId, role } = await requireAccess(transaction, userId, note, right);
    const owner = await lockOwner(transaction.db, ownerId);
    // A revocation may have held the lock.
    if (role !== 'owner') await requireAccess(transaction, userId, note, right);
    const audience = await audienceOf(transaction, id);
    const key = await transaction.keys.of(transaction.db, ownerId);
    return { audience, result: await change(transaction, key, owner) };
  });
}

export async function getNote(context: Context, userId: string, id: string): Promise<Note> {
  await requireAccess(context, userId, { type: 'note', id }, 'read');
  return readNote(context, id);
}

const idInUse = (): ApiError => new ApiError('conflict', 'This id is in use');

export async function createNote(
  context: Context,
  ownerId: string,
  { id = randomUUID(), title, content }: Parsed<typeof notesApi.create>['body']
): Promise<Note> {
  const key = await context.keys.of(context.db, ownerId);
  const row = await inTransaction(context, async (transaction) => {
    const { db, clock } = transaction;
    const owner = await lockOwner(db, ownerId);
    const existing = await db
      .selectFrom('notes')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    if (existing) return existing;
    await requireRoomForNote(transaction, owner);
    const created = await db
      .insertInto('notes')
      .values({
        id,
        ownerId,
        title: key.seal('notes.title', id, title),
        ...sealContent(key, id, content),
        version: FIRST_NOTE_VERSION,
        editBytes: 0,
        updatedAt: clock.now(),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(idInUse);
    await addNotesBytes(transaction, ownerId, created.sizeBytes);
    return created;
  });
  if (row.ownerId !== ownerId) throw idInUse();
  announce(context, ownerId, 'notes');
  return presentNote(key, row);
}

export async function renameNote(
  context: Context,
  userId: string,
  id: string,
  title: string
): Promise<Note> {
  const { result, audience } = await changeNote(
    context,
    { userId, id, right: 'write' },
    async ({ db, clock }, key) => {
      const row = await db
        .updateTable('notes')
        .set({ title: key.seal('notes.title', id, title), updatedAt: clock.now() })
        .where('id', '=', id)
        .returningAll()
        .executeTakeFirstOrThrow(notFound);
      return presentNote(key, row);
    }
  );
  tellEditors(context, id, audience, (editors) =>
    editors.emit('note:renamed', { noteId: id, title })
  );
  announceNoteChange(context, audience);
  return result;
}

export async function deleteNote(context: Context, userId: string, id: string): Promise<void> {
  const { audience } = await changeNote(
    context,
    { userId, id, right: 'own' },
    async (transaction) => {
      const history = await removeEdits(transaction, id, Number.MAX_SAFE_INTEGER);
      const { sizeBytes } = await transaction.db
        .deleteFrom('notes')
        .where('id', '=', id)
        .returning('sizeBytes')
        .executeTakeFirstOrThrow(notFound);
      await addNotesBytes(transaction, userId, -(sizeBytes + history));
    }
  );
  const item = { itemType: 'note', noteId: id, fileId: null, folderId: null } as const;
  for (const inviteeUserId of usersIn(audience))
    announceRevoked(context, { ...item, inviteeUserId });
  announceNoteChange(context, audience);
}
