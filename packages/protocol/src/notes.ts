import { z } from 'zod';

import type { Endpoints } from './endpoint';
import type { ErrorReply } from './errors';
import { ApiError } from './failures';
import { KiB, limits } from './limits';
import { ById, Id, pageOf, PageQuery, Timestamp } from './primitives';
import { Role } from './sharing';

export const FIRST_NOTE_VERSION = 1;
/** JSON spends up to six bytes on one character. */
export const NOTE_MESSAGE_BYTES = 6 * limits.noteBytes + 64 * KiB;
const OPERATIONS_PER_EDIT = 2000;

/** With the `u` flag, this matches only a surrogate that has lost its other half. */
export const LONE_SURROGATE = /[\ud800-\udfff]/gu;
const WholeText = z
  .string()
  .refine((text) => text.search(LONE_SURROGATE) < 0, 'Holds half of a surrogate pair');
const Title = WholeText.trim().max(limits.nameCharacters);
const Version = z.int().min(0);
const Count = z.int().min(0).max(limits.noteBytes);

export const Note = z.object({
  id: Id,
  ownerId: Id,
  title: z.string(),
  content: z.string(),
  version: Version,
  updatedAt: Timestamp,
});
export type Note = z.infer<typeof Note>;

export const NoteSummary = Note.omit({ content: true }).extend({ preview: z.string(), role: Role });
export type NoteSummary = z.infer<typeof NoteSummary>;

/** quill-delta operations over plain text. Lengths count UTF-16 code units. */
export const TextDelta = z.array(
  z.union([
    z.strictObject({ insert: WholeText }),
    z.strictObject({ retain: Count }),
    z.strictObject({ delete: Count }),
  ])
);
export type TextDelta = z.infer<typeof TextDelta>;

export const notesApi = {
  create: {
    method: 'POST',
    path: '/notes',
    summary: 'Creates a note',
    body: z.object({ id: Id.optional(), title: Title, content: WholeText }),
    bodyLimit: NOTE_MESSAGE_BYTES,
    reply: Note,
    status: 201,
  },
  list: {
    method: 'GET',
    path: '/notes',
    summary: "The user's own notes, with their text",
    query: PageQuery,
    reply: pageOf(Note),
  },
  summaries: {
    method: 'GET',
    path: '/notes/summaries',
    summary: "The first words of the user's notes and of those shared with them",
    query: PageQuery,
    reply: pageOf(NoteSummary),
  },
  get: { method: 'GET', path: '/notes/:id', summary: 'One note', params: ById, reply: Note },
  rename: {
    method: 'PATCH',
    path: '/notes/:id',
    summary: "Changes a note's title",
    params: ById,
    body: z.object({ title: Title }),
    reply: Note,
  },
  remove: { method: 'DELETE', path: '/notes/:id', summary: 'Deletes a note', params: ById },
} satisfies Endpoints;

const OfNote = z.object({ noteId: Id });
const Selection = z.object({ index: Count, length: Count.default(0) });

/** The payload of each event that a client may send. */
export const noteEvents = {
  'note:join': OfNote,
  'note:leave': OfNote,
  'note:history': OfNote.extend({ since: Version }),
  'note:update': OfNote.extend({
    version: Version,
    delta: TextDelta.max(OPERATIONS_PER_EDIT),
    editId: z.string().regex(/^[\w.:-]{1,128}$/),
    /** Its insertions go before those that others made at the same place meanwhile. */
    winsTies: z.boolean().optional(),
    /** Refused as `stale` unless `version` is the note's latest. */
    ifLatest: z.boolean().optional(),
  }),
  'note:cursor': OfNote.extend({ version: Version.optional(), ...Selection.shape }),
};
export type NoteEvent = keyof typeof noteEvents;
export type NotePayload<Event extends NoteEvent> = z.output<(typeof noteEvents)[Event]>;

/** The edit that made `version`. */
export interface Revision {
  version: number;
  delta: TextDelta;
  editId: string;
}

export interface NoteAnswers {
  'note:join': Pick<Note, 'version' | 'content' | 'title'> & { role: Role };
  'note:leave': object;
  'note:history': { revisions: Revision[] };
  'note:update': { version: number };
  'note:cursor': object;
}

export type NoteClientEvents = {
  [Event in NoteEvent]: (
    payload: NotePayload<Event>,
    answer?: (answer: NoteAnswers[Event] | ErrorReply) => void
  ) => void;
};

/** One open editor. A user may have several. */
export interface Peer {
  peerId: string;
  userId: string;
  email: string;
}

export interface NoteServerEvents {
  'note:update': (event: Revision & { noteId: string }) => void;
  'note:cursor': (event: NotePayload<'note:cursor'> & Peer) => void;
  'note:renamed': (event: { noteId: string; title: string }) => void;
  'note:left': (event: { noteId: string; peerId: string }) => void;
}

export const splitsPair = (text: string, index: number): boolean =>
  (text.codePointAt(index - 1) ?? 0) > 0xffff;

/** At most `length` code units from the start of `text`, without half a character. */
export const startOf = (text: string, length: number): string =>
  text.slice(0, splitsPair(text, length) ? length - 1 : length);

export const previewOf = (content: string): string =>
  startOf(content.trimStart(), 160).replace(/\s+/g, ' ');

export function applyDelta(text: string, delta: TextDelta): string {
  let result = '';
  let index = 0;
  for (const operation of delta) {
    if ('insert' in operation) {
      result += operation.insert;
      continue;
    }
    const end = index + ('retain' in operation ? operation.retain : operation.delete);
    if (end > text.length) throw new ApiError('invalidRequest', 'delta: runs past the text');
    if (splitsPair(text, end)) throw new ApiError('invalidRequest', 'delta: splits a character');
    if ('retain' in operation) result += text.slice(index, end);
    index = end;
  }
  return result + text.slice(index);
}
