import { limits, type File, type FileSource } from '@docvault/protocol';
import { createHash, randomUUID } from 'node:crypto';

import { editDrive, idTaken, isIdUsed, survivingPlace, type DriveEdit } from './edit';
import { findFreeName, tidyName } from './names';
import { presentFile, sealFileDetails, type FileDetails } from './present';
import { addUsage, requireRoom } from './quota';
import { chunkCount, drawFileKey, unlockContent, type ContentRow } from '../content/content';
import { abandonChunk, recordChunk, writeChunk } from '../content/write';
import type { Context } from '../context';
import { prepared } from '../database/prepared';
import type { Row } from '../database/schema';

interface Origin {
  folderId: string | null;
  source: FileSource;
  connectorAccountId?: string | null;
}

export interface NewFile extends Origin {
  id?: string;
  ownerId: string;
  /** Any text: it is made into a valid and free name. */
  name: string;
  mime: string;
  bytes: Uint8Array;
}

const insertRow = prepared((db, row: Row<'files'>) => db.insertInto('files').values(row));

/** Adds the row of a file whose chunks are recorded. The caller counts its bytes. */
export async function insertFile(
  edit: DriveEdit,
  file: ContentRow & Origin & FileDetails
): Promise<File> {
  const { db, ownerKey, clock } = edit;
  const place = await survivingPlace(edit, file.folderId);
  const { name, nameHash } = await findFreeName(edit, place, file.name);
  const row: Row<'files'> = {
    id: file.id,
    ...place,
    nameHash,
    details: sealFileDetails(ownerKey, file.id, { ...file, name }),
    contentHash: ownerKey.hash('content', file.sha256),
    wrappedKey: file.wrappedKey,
    sizeBytes: file.sizeBytes,
    source: file.source,
    connectorAccountId: file.connectorAccountId ?? null,
    createdAt: clock.now(),
    updatedAt: clock.now(),
    trashedAt: null,
    trashedWith: null,
    version: edit.version,
  };
  await insertRow(db, row);
  return presentFile(ownerKey, row);
}

/**
 * Stores bytes that the server already holds, within the owner's quota. `alongside` runs in the
 * transaction that adds the file, with the owner locked; if it throws, nothing is kept.
 */
export async function storeFile(
  context: Context,
  { bytes, ...file }: NewFile,
  alongside?: (edit: DriveEdit, stored: File) => Promise<unknown>
): Promise<File> {
  const { ownerId, id = randomUUID() } = file;
  const sizeBytes = bytes.length;
  const wrappedKey = drawFileKey(await context.keys.of(context.db, ownerId), id, sizeBytes);
  const content = await unlockContent(context, { id, ownerId, sizeBytes, wrappedKey });
  const plain = Buffer.from(bytes.buffer, bytes.byteOffset, sizeBytes);
  const sha256 = createHash('sha256').update(plain).digest('hex');

  const written: Row<'chunks'>[] = [];
  try {
    for (let position = 0; position < chunkCount(content); position++) {
      const part = plain.subarray(position * limits.chunkBytes, (position + 1) * limits.chunkBytes);
      written.push(await writeChunk(context, content, position, [part]));
    }
    return await editDrive(context, ownerId, ['drive', 'account'], async (edit) => {
      if (await isIdUsed(edit, id)) throw idTaken();
      requireRoom(edit.owner, sizeBytes);
      for (const chunk of written) await recordChunk(edit, chunk);
      await addUsage(edit, ownerId, { used: sizeBytes });
      const name = tidyName(file.name);
      const stored = await insertFile(edit, { ...file, ...content, name, sha256 });
      await alongside?.(edit, stored);
      return stored;
    });
  } catch (error) {
    for (const chunk of written) await abandonChunk(context, chunk);
    throw error;
  }
}

/** Whether the owner has a file, trashed or not, with this hexadecimal SHA-256. */
export async function hasContent(
  { db, keys }: Context,
  ownerId: string,
  sha256: string
): Promise<boolean> {
  const contentHash = (await keys.of(db, ownerId)).hash('content', sha256);
  const file = await db
    .selectFrom('files')
    .select('id')
    .where('contentHash', '=', contentHash)
    .limit(1)
    .executeTakeFirst();
  return file !== undefined;
}
