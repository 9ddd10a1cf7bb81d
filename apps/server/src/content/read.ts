import { limits } from '@docvault/protocol';
import { Readable } from 'node:stream';

import { ChunkCipher } from './chunkCipher';
import { chunkLength, unlockContent, type Content, type ContentRow } from './content';
import type { Context } from '../platform/context';
import { prepared } from '../platform/database/prepared';
import type { Row } from '../platform/database/schema';

/** Both ends are included, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

const selectChunk = prepared((db, { fileId, position }: { fileId: string; position: number }) =>
  db.selectFrom('chunks').selectAll().where('fileId', '=', fileId).where('position', '=', position)
);

export async function findChunk(
  { db }: Context,
  fileId: string,
  position: number
): Promise<Row<'chunks'> | undefined> {
  return (await selectChunk(db, { fileId, position })).rows[0];
}

export function readChunk(
  { chunks }: Context,
  content: Content,
  chunk: Row<'chunks'>,
  start = 0,
  end = Infinity
): AsyncGenerator<Buffer> {
  const length = chunkLength(content, chunk.position);
  return new ChunkCipher(content.key, { ...chunk, fileId: content.id }, length).open(
    (from, to) =>
      chunk.content ? [chunk.content.subarray(from, to)] : chunks.read(chunk, from, to),
    start,
    Math.min(end, length)
  );
}

async function* readRange(
  context: Context,
  file: ContentRow,
  { start, end }: ByteRange
): AsyncGenerator<Buffer> {
  const content = await unlockContent(context, file);
  const { chunkBytes } = limits;
  for (let position = Math.floor(start / chunkBytes); position * chunkBytes <= end; position++) {
    const chunk = await findChunk(context, file.id, position);
    if (!chunk) throw new Error(`Chunk ${position} of file ${file.id} is missing`);
    const offset = position * chunkBytes;
    try {
      yield* readChunk(context, content, chunk, Math.max(start - offset, 0), end + 1 - offset);
    } catch (cause) {
      throw new Error(`Chunk ${position} of file ${file.id} cannot be read`, { cause });
    }
  }
}

/** A file's bytes. Nothing is read until the stream is, and damage ends it with an error. */
export function readContent(
  context: Context,
  file: ContentRow,
  range: ByteRange = { start: 0, end: file.sizeBytes - 1 }
): Readable {
  return Readable.from(readRange(context, file, range), { objectMode: false });
}
