import {
  ApiError,
  applyDelta,
  MiB,
  SECOND,
  type NotePayload,
  type Revision,
  type TextDelta,
} from '@docvault/protocol';
import Delta from 'quill-delta';

import { announceNoteChange, tellEditors } from './audience';
import { changeNote, noteRow, sealContent } from './notes';
import { addNotesBytes, hasRoom, removeEdits, storageFull } from './room';
import type { Context } from '../../platform/context';
import type { Row } from '../../platform/database/schema';
import type { SealingKey } from '../../platform/keys/sealingKey';
import type { CallerSocket } from '../../platform/sockets/realtime';
import { requireAccess } from '../access/access';

export const KEPT_EDITS = 1000;
const KEPT_EDIT_BYTES = 8 * MiB;
/** Lists hear of the first edit after such a pause, and not of each keystroke. */
const PAUSE = 10 * SECOND;

type Update = NotePayload<'note:update'>;

interface Applied {
  version: number;
  /** Absent where the edit had been applied before. */
  delta?: TextDelta;
  endsPause?: boolean;
}

/** Refuses with `stale` unless the history still holds every edit from `since` to `current`. */
async function revisionsSince(
  { db }: Context,
  key: SealingKey,
  noteId: string,
  since: number,
  current: number
): Promise<Revision[]> {
  const rows = await db
    .selectFrom('noteEdits')
    .select(['version', 'editId', 'delta'])
    .where('noteId', '=', noteId)
    .where('version', '>', since)
    .where('version', '<=', current)
    .orderBy('version')
    .execute();
  if (rows.length !== current - since)
    throw new ApiError('stale', "That version is not in the note's history; join again");
  return rows.map(({ version, editId, delta }) => ({
    version,
    editId,
    delta: JSON.parse(key.openText('noteEdits.delta', `${noteId}:${version}`, delta)) as TextDelta,
  }));
}

export async function readHistory(
  context: Context,
  userId: string,
  { noteId, since }: NotePayload<'note:history'>
): Promise<Revision[]> {
  const { db, keys } = context;
  const { ownerId } = await requireAccess(context, userId, { type: 'note', id: noteId }, 'read');
  const note = await db
    .selectFrom('notes')
    .select('version')
    .where('id', '=', noteId)
    .executeTakeFirst();
  return revisionsSince(context, await keys.of(db, ownerId), noteId, since, note?.version ?? 0);
}

// A repeat of an edit that was cut from the history names a version that was cut too, so it is
// refused as stale and never applied twice.
async function cutHistory(
  transaction: Context,
  noteId: string,
  { version, editBytes }: { version: number; editBytes: number },
  keptEdits: number
): Promise<number> {
  const oldestKept = await transaction.db
    .selectFrom('noteEdits')
    .select('version')
    .where('noteId', '=', noteId)
    .where('version', '>', version - keptEdits)
    .where('editBytes', '>', editBytes - KEPT_EDIT_BYTES)
    .orderBy('version')
    .limit(1)
    .executeTakeFirstOrThrow();
  return removeEdits(transaction, noteId, oldestKept.version);
}

async function applyEdit(
  transaction: Context,
  key: SealingKey,
  owner: Row<'users'>,
  update: Update
): Promise<Applied> {
  const { db, clock } = transaction;
  const { noteId, editId } = update;
  const repeated = await db
    .selectFrom('noteEdits')
    .select('version')
    .where('noteId', '=', noteId)
    .where('editId', '=', editId)
    .executeTakeFirst();
  if (repeated) return repeated;

  const note = await noteRow(transaction, noteId);
  const unseen = await revisionsSince(transaction, key, noteId, update.version, note.version);
  if (update.ifLatest && unseen.length > 0) throw new ApiError('stale', 'The note has changed');
  const delta = unseen.reduce(
    (edit, earlier) => new Delta(earlier.delta).transform(edit, !update.winsTies),
    new Delta(update.delta.filter((operation) => Delta.Op.length(operation) > 0))
  ).ops as TextDelta;
  const content = applyDelta(key.openText('notes.content', noteId, note.content), delta);
  const text = sealContent(key, noteId, content);
  const growth = text.sizeBytes - note.sizeBytes;
  if (growth > 0 && !hasRoom(owner)) throw storageFull();

  const version = note.version + 1;
  const sealed = key.seal('noteEdits.delta', `${noteId}:${version}`, JSON.stringify(delta));
  const head = { version, editBytes: note.editBytes + sealed.length };
  await db
    .updateTable('notes')
    .set({ ...head, ...text, updatedAt: clock.now() })
    .where('id', '=', noteId)
    .execute();
  await db
    .insertInto('noteEdits')
    .values({ ...head, noteId, editId, delta: sealed })
    .execute();
  const freed = await cutHistory(transaction, noteId, head, hasRoom(owner) ? KEPT_EDITS : 1);
  await addNotesBytes(transaction, owner.id, growth + sealed.length - freed);
  return { version, delta, endsPause: clock.now() - note.updatedAt > PAUSE };
}

/** Applies an edit once, passes it on to the other editors, and gives the version that it made. */
export async function editNote(
  context: Context,
  sender: CallerSocket,
  update: Update
): Promise<number> {
  const { noteId, editId } = update;
  const { result, audience } = await changeNote(
    context,
    { userId: sender.data.userId, id: noteId, right: 'write' },
    (transaction, key, owner) => applyEdit(transaction, key, owner, update)
  );
  const { version, delta, endsPause } = result;
  if (delta)
    tellEditors(context, noteId, audience, (editors) =>
      editors.except(sender.id).emit('note:update', { noteId, version, delta, editId })
    );
  if (endsPause) announceNoteChange(context, audience);
  return version;
}
