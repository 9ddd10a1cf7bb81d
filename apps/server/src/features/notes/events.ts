import {
  ApiError,
  limits,
  noteEvents,
  type NoteAnswers,
  type NoteEvent,
  type NotePayload,
} from '@docvault/protocol';

import { announceNoteChange, audienceOf, tellEditors, noteRoom } from './audience';
import { editNote, readHistory } from './edits';
import { readNote } from './notes';
import { notFound } from '../../platform/basics/refusals';
import type { Context } from '../../platform/context';
import type { CallerSocket } from '../../platform/sockets/realtime';
import { serveEvent } from '../../platform/sockets/serveEvent';
import { requireAccess } from '../access/access';
import { callerOf } from '../auth/sessions';
import { getUser } from '../users/users';

type Handlers = {
  [Event in NoteEvent]: (payload: NotePayload<Event>) => Promise<NoteAnswers[Event]>;
};

interface Presence {
  email: string;
  hasEdited: boolean;
}

const ANSWER_BYTES: Partial<Record<NoteEvent, number>> = {
  'note:join': limits.noteBytes,
  'note:history': 8 * limits.noteBytes,
};

function parse<Event extends NoteEvent>(event: Event, payload: unknown): NotePayload<Event> {
  const parsed = noteEvents[event].safeParse(payload);
  if (parsed.success) return parsed.data as NotePayload<Event>;
  const [problem] = parsed.error.issues;
  throw new ApiError('invalidRequest', `${problem?.path.join('.') || event}: ${problem?.message}`);
}

/** Serves one socket. The sign-in and access are checked at every event: joining grants nothing. */
export function serveNoteEvents(context: Context, socket: CallerSocket): void {
  const { userId, sessionId } = socket.data;
  const joined = new Map<string, Presence>();
  const requireReader = (id: string): ReturnType<typeof requireAccess> =>
    requireAccess(context, userId, { type: 'note', id }, 'read');

  async function leave(noteId: string): Promise<void> {
    const presence = joined.get(noteId);
    if (!presence) return;
    joined.delete(noteId);
    await socket.leave(noteRoom(noteId, sessionId));
    const audience = await audienceOf(context, noteId);
    tellEditors(context, noteId, audience, (editors) =>
      editors.emit('note:left', { noteId, peerId: socket.id })
    );
    if (presence.hasEdited) announceNoteChange(context, audience);
  }

  const handlers: Handlers = {
    async 'note:join'({ noteId }) {
      const { role } = await requireReader(noteId);
      const { email } = await getUser(context, userId);
      joined.set(noteId, joined.get(noteId) ?? { email, hasEdited: false });
      // Before reading, so that no edit falls between the text and the first broadcast.
      await socket.join(noteRoom(noteId, sessionId));
      const { version, content, title } = await readNote(context, noteId);
      return { version, content, title, role };
    },
    async 'note:leave'({ noteId }) {
      await leave(noteId);
      return {};
    },
    'note:history': async (payload) => ({ revisions: await readHistory(context, userId, payload) }),
    async 'note:update'(update) {
      const version = await editNote(context, socket, update);
      const presence = joined.get(update.noteId);
      if (presence) presence.hasEdited = true;
      return { version };
    },
    async 'note:cursor'(cursor) {
      const { noteId } = cursor;
      const email = joined.get(noteId)?.email;
      if (!email) throw notFound();
      await requireReader(noteId);
      tellEditors(context, noteId, await audienceOf(context, noteId), (editors) =>
        editors
          .except(socket.id)
          .emit('note:cursor', { ...cursor, peerId: socket.id, userId, email })
      );
      return {};
    },
  };

  async function answer<Event extends NoteEvent>(event: Event, payload: unknown): Promise<object> {
    // Word of a sign-out on another node can be late or lost.
    if (event !== 'note:leave') await callerOf(context, { sessionId });
    return handlers[event](parse(event, payload));
  }

  for (const event of Object.keys(handlers) as NoteEvent[])
    serveEvent(context, socket, { event, answerBytes: ANSWER_BYTES[event] }, (payload) =>
      answer(event, payload)
    );

  socket.on('disconnect', (reason) => {
    // The server is stopping, and its database with it.
    if (reason === 'forced close') return;
    for (const noteId of joined.keys())
      leave(noteId).catch((err: unknown) => context.log.error({ err }, 'A note was not left'));
  });
}
