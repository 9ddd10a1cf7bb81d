import { announce } from '../../platform/announce';
import { afterCommit, type Context } from '../../platform/context';
import type { Realtime } from '../../platform/sockets/realtime';

/**
 * A note has one room for each user, and every broadcast names the rooms of those whom the database
 * lists at that moment. So a revoked member hears nothing more, whichever node holds their socket.
 */
export const noteRoom = (noteId: string, userId: string): string => `note:${noteId}:${userId}`;

/** The ids of a note's owner and members. */
export async function audienceOf({ db }: Context, noteId: string): Promise<string[]> {
  const users = await db
    .selectFrom('notes')
    .select((note) => note.ref('ownerId').$castTo<string | null>().as('userId'))
    .where('id', '=', noteId)
    .unionAll(
      db
        .selectFrom('shares')
        .select('inviteeUserId as userId')
        .where('noteId', '=', noteId)
        .where('revokedAt', 'is', null)
    )
    .execute();
  return users.flatMap(({ userId }) => userId ?? []);
}

type Editors = ReturnType<Realtime['io']['to']>;

/** Has `send` emit to the open editors of a note. */
export function tellEditors(
  context: Context,
  noteId: string,
  audience: string[],
  send: (editors: Editors) => void
): void {
  // With no room at all, Socket.IO would send to everyone.
  const rooms = ['nobody', ...audience].map((userId) => noteRoom(noteId, userId));
  afterCommit(context, ({ io }) => send(io.to(rooms)));
}

export function announceNoteChange(context: Context, audience: string[]): void {
  for (const userId of audience) announce(context, userId, 'notes');
}
