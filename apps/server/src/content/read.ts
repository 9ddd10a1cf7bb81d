import { limits } from '@docvault/protocol';
import { Readable } from 'node:stream';

import { ChunkCipher } from './chunkCipher';
import { chunkLength, unlockContent, type Content } from './content';
import type { Context } from '../platform/context';
import { prepared } from '../platform/database/prepared';
import type { Row } from '../platform/database/schema';

/** Both ends are included, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

/** A file, a version or a preview. */
export interface ContentRef {
  contentId: string;
  sizeBytes: number;
}

const selectChunks = prepared(
  (db, { contentId, first, last }: { contentId: string; first: number; last: number }) =>
    db
      .selectFrom('chunks')
      .leftJoin('contents', 'contents.id', 'chunks.contentId')
      .selectAll('chunks')
      .select('wrappedKey')
      .where('contentId', '=', contentId)
      .where('position', '>=', first)
      .where('position', '<=', last)
);

export async function findChunk(
  { db }: Context,
  contentId: string,
  position: number
): Promise<Row<'chunks'> | undefined> {
  return (await selectChunks(db, { contentId, first: position, last: position })).rows[0];
}

export function readChunk(
  { chunks }: Context,
  content: Content,
  chunk: Row<'chunks'>,
  start = 0,
  end = Infinity
): AsyncGenerator<Buffer> {
  const length = chunkLength(content, chunk.position);
  return new ChunkCipher(content.key, { ...chunk, contentId: content.id }).open(
    (from, to) =>
      chunk.content ? [chunk.content.subarray(from, to)] : chunks.read(chunk, from, to),
    length,
    start,
    Math.min(end, length)
  );
}

async function* readRange(
  context: Context,
  { contentId: id, sizeBytes }: ContentRef,
  { start, end }: ByteRange
): AsyncGenerator<Buffer> {
  const { chunkBytes } = limits;
  const [first, last] = [Math.floor(start / chunkBytes), Math.floor(end / chunkBytes)];
  // All at once, so that a read that has begun outlasts the rows.
  const { rows } = await selectChunks(context.db, { contentId: id, first, last });
  let content: Content | undefined;
  for (let position = first; position <= last; position++) {
    const chunk = rows.find((row) => row.position === position);
    if (!chunk?.wrappedKey) throw new Error(`Chunk ${position} of content ${id} is missing`);
    const { ownerId, wrappedKey } = chunk;
    const offset = position * chunkBytes;
    try {
      content ??= await unlockContent(context, { id, ownerId, sizeBytes, wrappedKey });
      yield* readChunk(context, content, chunk, Math.max(start - offset, 0), end + 1 - offset);
    } catch (cause) {
      throw new Error(`Chunk ${position} of content ${id} cannot be read`, { cause });
    }
  }
}

/** A content's bytes. Nothing is read until the stream is, and damage ends it with an error. */
export function readContent(
  context: Context,
  content: ContentRef,
  range: ByteRange = { start: 0, end: content.sizeBytes - 1 }
): Readable {
  return Readable.from(readRange(context, content, range), { objectMode: false });
}
