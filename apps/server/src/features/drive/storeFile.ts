import { tidyName, type File } from '@docvault/protocol';
import { randomUUID } from 'node:crypto';

import { editDrive, idTaken, isIdUsed, type DriveEdit } from './edit';
import { placeContent, type Placement } from './placeContent';
import { makeRoom, requireRoom } from './quota';
import { writeContent, type NewContent, type WrittenContent } from '../../content/write';
import { notFound } from '../../platform/basics/refusals';
import type { Context } from '../../platform/context';

/** Its `name` may be any text: it is made into a valid and free one. */
export interface NewFile extends Placement, Pick<NewContent, 'ownerId' | 'bytes'> {
  id?: string;
}

/** Refuses bytes that could not fit, before they are taken in. Only a locked drive has the last word. */
export async function requireLikelyRoom(
  context: Context,
  ownerId: string,
  sizeBytes: number
): Promise<void> {
  const owner = context.db.selectFrom('users').selectAll().where('id', '=', ownerId);
  await requireRoom(context, await owner.executeTakeFirstOrThrow(notFound), sizeBytes);
}

type Alongside = (edit: DriveEdit, stored: File) => Promise<unknown>;

/** Gives a content that was just written to a file. */
export function keepAsFile(
  context: Context,
  content: WrittenContent,
  placement: Placement,
  alongside?: Alongside
): Promise<File> {
  return editDrive(context, content.ownerId, ['drive', 'account'], async (edit) => {
    if (await isIdUsed(edit, content.id)) throw idTaken();
    await makeRoom(edit, content.sizeBytes);
    const name = tidyName(placement.name);
    const stored = await placeContent(edit, content, { ...placement, name });
    await alongside?.(edit, stored);
    return stored;
  });
}

/**
 * Stores bytes, or a stream of any length, within the owner's quota. `alongside` runs in the
 * transaction that adds or replaces the file, with the owner locked; if it throws, nothing is kept.
 */
export function storeFile(context: Context, file: NewFile, alongside?: Alongside): Promise<File> {
  const { ownerId, bytes, id = randomUUID() } = file;
  const admit = (sizeBytes: number): Promise<void> =>
    requireLikelyRoom(context, ownerId, sizeBytes);
  return writeContent(context, { id, ownerId, bytes, admit }, (content) =>
    keepAsFile(context, content, file, alongside)
  );
}
