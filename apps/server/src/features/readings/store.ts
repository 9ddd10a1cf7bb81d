import { announce } from '../../platform/announce';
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

export const openPaperFields = (key: SealingKey, contentId: string, sealed: Buffer): Fields =>
  JSON.parse(key.openText('readings.paperFields', contentId, sealed)) as Fields;

/** Undefined unless the content has been read, and as a paper. */
export async function paperFieldsOf(
  { db, keys }: Context,
  { ownerId, contentId }: OwnedContent
): Promise<Fields | undefined> {
  const reading = db.selectFrom('readings').select('paperFields');
  const sealed = (await reading.where('contentId', '=', contentId).executeTakeFirst())?.paperFields;
  return sealed ? openPaperFields(await keys.of(db, ownerId), contentId, sealed) : undefined;
}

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
  { kind, text, fields, problem }: Reading
): Promise<void> {
  const { db, keys } = context;
  await db.updateTable('contents').set({ queuedAs: null }).where('id', '=', contentId).execute();
  if (text || problem) {
    const key = await keys.of(db, ownerId);
    const isPaper = kind === 'document' && fields.type !== 'other';
    const row = {
      problem,
      text: key.seal('readings.text', contentId, text),
      paperFields: isPaper
        ? key.seal('readings.paperFields', contentId, JSON.stringify(fields))
        : null,
    };
    await db
      .insertInto('readings')
      .values({ contentId, ...row })
      .onConflict((conflict) => conflict.column('contentId').doUpdateSet(row))
      .execute();
    await markDescribed(context, ownerId, 'contentId', contentId);
    if (isPaper) announce(context, ownerId, 'paperOffers');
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
