import { limits } from '@docvault/protocol';
import { createHash } from 'node:crypto';

import type { Pieces } from './chunkCipher';
import { drawKey, wrapKey, type ContentRow } from './content';
import { abandonChunk, recordChunk, writeChunk } from './writeChunk';
import type { Context } from '../platform/context';
import { prepared } from '../platform/database/prepared';
import type { Row } from '../platform/database/schema';

export interface NewContent {
  id: string;
  ownerId: string;
  /** Their length need not be known. One chunk of them is held at a time. */
  bytes: Uint8Array | Pieces;
  /** Is told the size so far before each full chunk is stored, and throws to refuse the rest. */
  admit?: (sizeBytes: number) => Promise<void>;
}

export interface WrittenContent extends ContentRow {
  sha256: string;
  /** Those that have no row yet. */
  chunks: Row<'chunks'>[];
}

async function* inChunks(bytes: NewContent['bytes']): AsyncGenerator<Buffer[]> {
  const pieces =
    bytes instanceof Uint8Array
      ? [Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length)]
      : bytes;
  let parts: Buffer[] = [];
  let room = limits.chunkBytes;
  for await (let piece of pieces) {
    while (piece.length >= room) {
      yield [...parts, piece.subarray(0, room)];
      [piece, parts, room] = [piece.subarray(room), [], limits.chunkBytes];
    }
    parts.push(piece);
    room -= piece.length;
  }
  if (room < limits.chunkBytes) yield parts;
}

/**
 * Encrypts and stores a content, then calls `keep`, which passes it to `recordContent` in the
 * transaction that gives it a use. If anything fails, nothing stays.
 */
export async function writeContent<Result>(
  context: Context,
  { id, ownerId, bytes, admit }: NewContent,
  keep: (content: WrittenContent) => Promise<Result>
): Promise<Result> {
  const key = drawKey();
  const hash = createHash('sha256');
  const chunks: Row<'chunks'>[] = [];
  let sizeBytes = 0;
  try {
    for await (const parts of inChunks(bytes)) {
      for (const part of parts) {
        hash.update(part);
        sizeBytes += part.length;
      }
      if (sizeBytes % limits.chunkBytes === 0) await admit?.(sizeBytes);
      chunks.push(await writeChunk(context, { id, ownerId, key, sizeBytes }, chunks.length, parts));
    }
    const wrappedKey = wrapKey(await context.keys.of(context.db, ownerId), id, sizeBytes, key);
    return await keep({ id, ownerId, sizeBytes, wrappedKey, sha256: hash.digest('hex'), chunks });
  } catch (error) {
    for (const chunk of chunks) await abandonChunk(context, chunk);
    throw error;
  }
}

type NewRow = Omit<Row<'contents'>, 'readAfter'>;

const insertContent = prepared((db, row: NewRow) => db.insertInto('contents').values(row));

/** A content that was not made from another also joins the queue of those to be read. */
export async function recordContent(
  context: Context,
  { id, ownerId, sizeBytes, wrappedKey, chunks }: WrittenContent,
  { arrivedIn = null, madeFrom = null }: Partial<Pick<NewRow, 'arrivedIn' | 'madeFrom'>>
): Promise<void> {
  const queuedAs = madeFrom ? null : 'backlog';
  await insertContent(context.db, {
    id,
    ownerId,
    sizeBytes,
    wrappedKey,
    arrivedIn,
    madeFrom,
    queuedAs,
  });
  for (const chunk of chunks) await recordChunk(context, chunk);
}
