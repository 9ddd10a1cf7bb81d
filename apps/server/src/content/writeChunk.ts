import { ApiError, DAY, KiB } from '@docvault/protocol';
import { randomUUID } from 'node:crypto';

import { ChunkCipher, TAG_BYTES } from './chunkCipher';
import type { Content } from './content';
import { joinedIfShort, type Pieces } from './pieces';
import type { Context } from '../platform/context';
import { prepared } from '../platform/database/prepared';
import type { Row } from '../platform/database/schema';

/** Up to here, a row is cheaper than an object: it is synced by a commit that happens anyway. */
const INLINE_BYTES = 32 * KiB + TAG_BYTES;
/** Up to here, a chunk is stored in one write. A longer one is never held whole. */
const HELD_BYTES = 512 * KiB;

/** A chunk that took longer is refused, so that an older object with no row is surely an orphan. */
export const LONGEST_WRITE = DAY / 2;

/** When the writing of a chunk began, or NaN for a name that this server did not make. */
export function writtenAt(chunkId: string): number {
  return Number(/^(\d+)-[\da-f-]{36}$/.exec(chunkId)?.[1]);
}

/** Encrypts and stores a chunk. It counts for nothing until `recordChunk` commits. */
export async function writeChunk(
  context: Context,
  content: Pick<Content, 'id' | 'ownerId' | 'key'>,
  position: number,
  plain: Pieces
): Promise<Row<'chunks'>> {
  const id = `${context.clock.now()}-${randomUUID()}`;
  const chunk = {
    id,
    ownerId: content.ownerId,
    contentId: content.id,
    position,
    content: null,
    keptUntil: 0,
  };
  const sealing = new ChunkCipher(content.key, chunk).seal(plain);
  const sealed = await joinedIfShort(sealing, HELD_BYTES);
  if (Buffer.isBuffer(sealed) && sealed.length <= INLINE_BYTES)
    return { ...chunk, content: sealed };
  try {
    await context.chunks.write(chunk, sealed);
  } catch (error) {
    await sealing.return(undefined);
    await abandonChunk(context, chunk);
    throw error;
  }
  return chunk;
}

const insertChunk = prepared((db, row: Row<'chunks'>) =>
  db
    .insertInto('chunks')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
);

/** False when another chunk already has that place: the first write wins. */
export async function recordChunk({ db, clock }: Context, chunk: Row<'chunks'>): Promise<boolean> {
  if (clock.now() - writtenAt(chunk.id) > LONGEST_WRITE)
    throw new ApiError('conflict', 'The chunk took too long to arrive; send it again');
  return (await insertChunk(db, chunk)).numAffectedRows === 1n;
}

/** Frees the room of a chunk that was written and not recorded. */
export async function abandonChunk(
  { db, chunks, log }: Context,
  chunk: Row<'chunks'>
): Promise<void> {
  if (chunk.content) return;
  try {
    // A commit whose answer was lost may have gone through all the same.
    const recorded = await db
      .selectFrom('chunks')
      .select('id')
      .where('id', '=', chunk.id)
      .executeTakeFirst();
    if (!recorded) await chunks.remove(chunk);
  } catch (error) {
    log.warn({ err: error }, 'An unused chunk is left for the daily sweep');
  }
}
