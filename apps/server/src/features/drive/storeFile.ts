import { limits, tidyName, type File, type FileSource } from '@docvault/protocol';
import { createHash, randomUUID } from 'node:crypto';

import { editDrive, idTaken, isIdUsed, survivingPlace, type DriveEdit } from './edit';
import { findFreeName } from './names';
import { describeFile, sealFileDetails, type FileDetails } from './present';
import { addUsage, requireRoom } from './quota';
import { chunkCount, drawFileKey, type ContentRow } from '../../content/content';
import { abandonChunk, recordChunk, writeChunk } from '../../content/write';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import type { Row } from '../../platform/database/schema';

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
  { id, ownerId, wrappedKey, sizeBytes }: ContentRow,
  origin: Origin,
  { name: wanted, mime, sha256 }: FileDetails
): Promise<File> {
  const { db, ownerKey, clock } = edit;
  const place = await survivingPlace(edit, origin.folderId);
  const { name, nameHash } = await findFreeName(edit, place, wanted);
  const details = { name, mime, sha256 };
  const row: Row<'files'> = {
    id,
    ownerId,
    folderId: place.folderId,
    nameHash,
    details: sealFileDetails(ownerKey, id, details),
    contentHash: ownerKey.hash('content', sha256),
    wrappedKey,
    sizeBytes,
    source: origin.source,
    connectorAccountId: origin.connectorAccountId ?? null,
    createdAt: clock.now(),
    updatedAt: clock.now(),
    trashedAt: null,
    trashedWith: null,
    version: edit.version,
  };
  await insertRow(db, row);
  return describeFile(row, details);
}

/**
 * Stores bytes that the server already holds, within the owner's quota. `alongside` runs in the
 * transaction that adds the file, with the owner locked; if it throws, nothing is kept.
 */
export async function storeFile(
  context: Context,
  file: NewFile,
  alongside?: (edit: DriveEdit, stored: File) => Promise<unknown>
): Promise<File> {
  const { ownerId, bytes, mime, id = randomUUID() } = file;
  const sizeBytes = bytes.length;
  const { key, wrappedKey } = drawFileKey(
    await context.keys.of(context.db, ownerId),
    id,
    sizeBytes
  );
  const content = { id, ownerId, sizeBytes, wrappedKey, key };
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
      const stored = await insertFile(edit, content, file, { name, mime, sha256 });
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
