import { FIRST_NOTE_VERSION, limits, Role, startOf } from '@docvault/protocol';
import { Mutex } from 'async-mutex';
import { z } from 'zod';

import { editsOf, fitsInNote, hasEdits, Replica, textOf } from './replica';
import type { Account } from '../session/account';
import { keysUnder } from '../storage/keys';

const DRAFTS = 'notes/drafts/';
const CONFLICT_MARK = ' (conflict)';

export const LocalNote = z.object({
  id: z.string(),
  title: z.string(),
  role: Role,
  /** The server may not have the note yet. */
  isNew: z.boolean(),
  /** The server may not have this title yet. */
  isRenamed: z.boolean(),
  replica: Replica,
  updatedAt: z.string(),
});
export type LocalNote = z.infer<typeof LocalNote>;

export const hasUnsentWork = ({ isRenamed, replica }: LocalNote): boolean =>
  isRenamed || hasEdits(replica);

export const blankNote = (id: string, updatedAt: string): LocalNote => ({
  id,
  title: '',
  role: 'owner',
  isNew: true,
  isRenamed: false,
  replica: { version: FIRST_NOTE_VERSION, base: '' },
  updatedAt,
});

/** Where others' additions have taken the text past the limit, only what this user wrote fits. */
function textToKeep(replica: Replica): string {
  const text = textOf(replica);
  if (fitsInNote(text)) return text;
  return editsOf(replica)
    .map((operation) => ('insert' in operation ? operation.insert : ''))
    .join('');
}

/** A new note, private to this user, with the text as this device has it. */
export function conflictCopyOf(note: LocalNote, id: string): LocalNote {
  const blank = blankNote(id, note.updatedAt);
  const title = startOf(note.title, limits.nameCharacters - CONFLICT_MARK.length) + CONFLICT_MARK;
  const unsent = { editId: id, delta: [{ insert: textToKeep(note.replica) }], madeOffline: false };
  return { ...blank, title: title.trim(), replica: { ...blank.replica, unsent } };
}

/**
 * Notes on the device. One with unsent work is a draft, kept in a slot; the others are only cached.
 * A conflict copy takes over its original's slot in one write, so a crash leaves exactly one of them.
 */
export class Shelf {
  private readonly writing = new Mutex();

  constructor(private readonly account: Account) {}

  async drafts(): Promise<{ slot: string; note: LocalNote }[]> {
    const { storage } = this.account;
    const keys = await keysUnder(storage, DRAFTS);
    const values = await storage.getMany(keys);
    return keys.flatMap((key, index) => {
      const note = LocalNote.safeParse(JSON.parse(values[index] ?? 'null')).data;
      return note ? [{ slot: key.slice(DRAFTS.length), note }] : [];
    });
  }

  cached(id: string): Promise<LocalNote | undefined> {
    return this.writing.runExclusive(() => this.account.cache.read(`notes/${id}`, LocalNote));
  }

  cache(id: string, note: LocalNote | null): Promise<void> {
    return this.writing.runExclusive(() => this.account.cache.write(`notes/${id}`, note));
  }

  async keep(slot: string, note: LocalNote): Promise<void> {
    if (hasUnsentWork(note)) {
      const draft = JSON.stringify(note);
      return this.writing.runExclusive(() => this.account.storage.set(DRAFTS + slot, draft));
    }
    // Both are queued at once, so that no later draft can come between them.
    await Promise.all([note.isNew || this.cache(note.id, note), this.empty(slot)]);
  }

  empty(slot: string): Promise<void> {
    return this.writing.runExclusive(() => this.account.storage.remove([DRAFTS + slot]));
  }
}
