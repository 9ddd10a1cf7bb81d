import { announce } from '../../platform/announce';
import type { Caller } from '../../platform/basics/caller';
import { afterCommit, type Context } from '../../platform/context';
import type { Realtime } from '../../platform/sockets/realtime';

/**
 * A note has one room for each sign-in, and every broadcast names the rooms of those that the
 * database lists at that moment. So a revoked member or a signed-out device hears nothing more,
 * whichever node holds the socket.
 */
export const noteRoom = (noteId: string, sessionId: string): string =>
  `note:${noteId}:${sessionId}`;

/** The sign-ins of a note's owner and members. */
export function audienceOf({ db }: Context, noteId: string): Promise<Caller[]> {
  const users = db
    .selectFrom('shares')
    .select('inviteeUserId as userId')
    .where('noteId', '=', noteId)
    .where('revokedAt', 'is', null)
    .unionAll(db.selectFrom('notes').select('ownerId as userId').where('id', '=', noteId));
  return db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.ownerId')
    .select(['ownerId as userId', 'sessions.id as sessionId'])
    .where('ownerId', 'in', users)
    .where('deletionRequestedAt', 'is', null)
    .execute();
}

export const usersIn = (audience: Caller[]): Set<string> =>
  new Set(audience.map(({ userId }) => userId));

type Editors = ReturnType<Realtime['io']['to']>;

/** Has `send` emit to the open editors of a note. */
export function tellEditors(
  context: Context,
  noteId: string,
  audience: Caller[],
  send: (editors: Editors) => void
): void {
  // With no room at all, Socket.IO would send to everyone.
  if (audience.length === 0) return;
  const rooms = audience.map(({ sessionId }) => noteRoom(noteId, sessionId));
  afterCommit(context, ({ io }) => send(io.to(rooms)));
}

export function announceNoteChange(context: Context, audience: Caller[]): void {
  for (const userId of usersIn(audience)) announce(context, userId, 'notes');
}
