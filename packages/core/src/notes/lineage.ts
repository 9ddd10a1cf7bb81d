import { applyDelta, hasCode, type NoteAnswers, type Revision } from '@docvault/protocol';

import { ask } from './channel';
import type { LocalNote } from './shelf';
import type { Account } from '../session/account';

const REMEMBERED = 200;

export type ServerNote = NoteAnswers['note:join'];

/** FNV-1a. It tells a few hundred texts apart, and guards nothing. */
function fingerprint(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++)
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return hash;
}

/**
 * The `outgrown` of a note that becomes `next`. What lasted only from one keystroke to the next
 * never pushes out older texts, which a backup is far likelier to hold.
 */
export function outgrownBy(
  { outgrown = [], replica, title, isRenamed }: LocalNote,
  next: LocalNote,
  wasBrief = false
): number[] {
  const skipsText = wasBrief && outgrown.length >= REMEMBERED;
  const left = [
    ...(skipsText || replica.base === next.replica.base ? [] : [replica.base]),
    ...(isRenamed || title === next.title ? [] : [title]),
  ];
  return left.length > 0 ? [...outgrown, ...left.map(fingerprint)].slice(-REMEMBERED) : outgrown;
}

/** Whether the note once had this text or title, so that the device's is the later one. */
export const hasOutgrown = ({ outgrown = [] }: LocalNote, text: string): boolean =>
  outgrown.includes(fingerprint(text));

/**
 * The revisions that lead from the device's copy to the server's. `tooOld`: the history no longer
 * reaches that far. `wentBack`: the server has lost the version that the device has.
 */
export async function pathTo(
  account: Account,
  { id: noteId, replica: { version, base } }: LocalNote,
  server: ServerNote
): Promise<Revision[] | 'tooOld' | 'wentBack'> {
  if (server.version === version && server.content === base) return [];
  if (server.version <= version) return 'wentBack';
  try {
    const { revisions } = await ask(account, 'note:history', { noteId, since: version });
    const replayed = revisions
      .filter((revision) => revision.version <= server.version)
      .reduce((text, { delta }) => applyDelta(text, delta), base);
    return replayed === server.content ? revisions : 'wentBack';
  } catch (error) {
    if (hasCode(error, 'stale')) return 'tooOld';
    if (hasCode(error, 'invalidRequest')) return 'wentBack';
    throw error;
  }
}
