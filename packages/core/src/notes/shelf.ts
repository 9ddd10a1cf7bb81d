import { FIRST_NOTE_VERSION, limits, Role, startOf } from '@docvault/protocol';
import { Mutex } from 'async-mutex';
import { z } from 'zod';

import { editsOf, fitsInNote, hasEdits, Replica, textOf } from './replica';
import type { Account } from '../session/account';
import { CACHE, keysUnder } from '../storage/keys';
import { createStoredMap, type StoredMap } from '../storage/storedMap';

const COPIES = 'notes/';
const CONFLICT_MARK = ' (conflict)';

export const LocalNote = z.object({
  id: z.string(),
  title: z.string(),
  role: Role,
  /** The server may not have the note yet. */
  isNew: z.boolean(),
  /** The server may not have this title yet. */
  isRenamed: z.boolean(),
  /** The server was restored from a backup, and may have lost this version. */
  isInDoubt: z.boolean().optional(),
  /** Fingerprints of earlier texts and titles. */
  outgrown: z.array(z.number()).optional(),
  replica: Replica,
  updatedAt: z.string(),
});
export type LocalNote = z.infer<typeof LocalNote>;

export const hasUnsentWork = ({ isRenamed, isInDoubt, replica }: LocalNote): boolean =>
  isRenamed || isInDoubt || hasEdits(replica);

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
  private readonly slots: StoredMap<unknown>;

  constructor(private readonly account: Account) {
    this.slots = createStoredMap(account, 'noteDrafts', { prefix: 'notes/drafts/' });
  }

  async drafts(): Promise<{ slot: string; note: LocalNote }[]> {
    return [...(await this.slots.read())].flatMap(([slot, stored]) => {
      const note = LocalNote.safeParse(stored).data;
      return note ? [{ slot, note }] : [];
    });
  }

  async cachedIds(): Promise<string[]> {
    const prefix = CACHE + COPIES;
    const keys = await keysUnder(this.account.storage, prefix);
    return keys.map((key) => key.slice(prefix.length)).filter((id) => !id.includes('/'));
  }

  cached(id: string): Promise<LocalNote | undefined> {
    return this.writing.runExclusive(() => this.account.cache.read(COPIES + id, LocalNote));
  }

  cache(id: string, note: LocalNote | null): Promise<void> {
    return this.writing.runExclusive(() => this.account.cache.write(COPIES + id, note));
  }

  async keep(slot: string, note: LocalNote): Promise<void> {
    if (hasUnsentWork(note))
      return this.writing.runExclusive(() => this.slots.write([[slot, note]]));
    // Both are queued at once, so that no later draft can come between them.
    await Promise.all([note.isNew || this.cache(note.id, note), this.empty(slot)]);
  }

  empty(slot: string): Promise<void> {
    return this.writing.runExclusive(async () => {
      if (await this.slots.has(slot)) await this.slots.write([[slot, undefined]]);
    });
  }
}
