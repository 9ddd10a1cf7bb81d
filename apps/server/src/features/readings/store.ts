import type { Context } from '../../platform/context';
import { lockOwner } from '../../platform/database/lockOwner';
import { defineHook } from '../../platform/hooks';
import type { SealingKey } from '../../platform/keys/sealingKey';
import type { Fields, Reading } from '../../reading/basics/reading';
import { findFile } from '../drive/files';

interface OwnedContent {
  ownerId: string;
  contentId: string;
}

/** Runs in the transaction that saves a reading. */
export const contentRead = defineHook<OwnedContent & { fields: Fields }>();

export const openText = (key: SealingKey, contentId: string, text: Buffer): string =>
  key.openText('readings.text', contentId, text);

/** Notes that the text or the paper of some files has changed, for every node's search. */
export async function markDescribed(
  { db }: Context,
  ownerId: string,
  column: 'id' | 'contentId',
  id: string
): Promise<void> {
  const { changeCounter } = await lockOwner(db, ownerId);
  await db
    .updateTable('files')
    .set({ describedVersion: changeCounter })
    .where(column, '=', id)
    .execute();
}

/** Takes a content out of the queue, with what it says. The owner must be locked. */
export async function saveReading(
  context: Context,
  { ownerId, contentId }: OwnedContent,
  { text, fields, problem }: Reading
): Promise<void> {
  const { db, keys } = context;
  await db.updateTable('contents').set({ queuedAs: null }).where('id', '=', contentId).execute();
  if (text || problem) {
    const sealed = (await keys.of(db, ownerId)).seal('readings.text', contentId, text);
    await db
      .insertInto('readings')
      .values({ contentId, problem, text: sealed })
      .onConflict((conflict) => conflict.column('contentId').doUpdateSet({ problem, text: sealed }))
      .execute();
    await markDescribed(context, ownerId, 'contentId', contentId);
  }
  await contentRead(context, { ownerId, contentId, fields });
}

/** For a file that was read before it was stored, so that it is not read twice. */
export async function keepReading(
  context: Context,
  fileId: string,
  reading: Reading
): Promise<void> {
  const file = await findFile(context, fileId);
  if (file) await saveReading(context, file, reading);
}

/** Has a content read, even once more, ahead of every backlog. */
export async function readSoon({ db }: Context, contentId: string): Promise<void> {
  await db
    .updateTable('contents')
    .set({ queuedAs: 'awaited', readAfter: 0 })
    .where('id', '=', contentId)
    .execute();
}
