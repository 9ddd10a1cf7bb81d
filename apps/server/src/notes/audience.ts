import type { Context } from '../context';
import type { Realtime } from '../realtime';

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

/** The open editors of a note. */
export function editorsOf(
  { realtime }: Context,
  noteId: string,
  audience: string[]
): ReturnType<Realtime['io']['to']> {
  // With no room at all, Socket.IO would send to everyone.
  return realtime.io.to(['nobody', ...audience].map((userId) => noteRoom(noteId, userId)));
}

export function announceNoteChange({ realtime }: Context, audience: string[]): void {
  for (const userId of audience) realtime.changed(userId, 'notes');
}
