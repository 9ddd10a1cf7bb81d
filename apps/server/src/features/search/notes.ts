import { limits, MiB, type FoundNote } from '@docvault/protocol';
import { setImmediate as otherWork } from 'node:timers/promises';

import { snippetOf, startsAWord, wordsOf } from './words';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { notesOpenTo } from '../notes/lists';
import { presentNote } from '../notes/notes';

/** Notes change at each keystroke, so they have no index: this much of the latest is read afresh. */
const SEARCHED_BYTES = 16 * MiB;

const selectNote = prepared((db, { id }: { id: string }) =>
  db.selectFrom('notes').selectAll().where('id', '=', id)
);

export async function searchNotes(
  context: Context,
  userId: string,
  q: string
): Promise<FoundNote[]> {
  const { db, keys } = context;
  const sought = wordsOf(q);
  if (sought.length === 0) return [];
  const latestFirst = notesOpenTo(db, userId)
    .select(['notes.id', 'sizeBytes'])
    .orderBy('updatedAt', 'desc');
  const found: FoundNote[] = [];
  let room = SEARCHED_BYTES;
  for (const { id, sizeBytes } of await latestFirst.execute()) {
    if ((room -= sizeBytes) < 0 || found.length === limits.foundBesideFiles) break;
    await otherWork();
    const [row] = (await selectNote(db, { id })).rows;
    if (!row) continue;
    const { title, content } = presentNote(await keys.of(db, row.ownerId), row);
    const words = [...new Set(wordsOf(`${title}\n${content}`))];
    if (!sought.every((start) => words.some((word) => word.startsWith(start)))) continue;
    const notInTitle = sought.filter((word) => !startsAWord(title, [word]));
    found.push({
      id,
      title,
      snippet: snippetOf(content, notInTitle.length > 0 ? notInTitle : sought),
    });
  }
  return found;
}
