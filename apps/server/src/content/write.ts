import { KiB, limits } from '@docvault/protocol';

import { drawKey, wrapKey, type ContentRow } from './content';
import { inRuns, type Pieces, type Run } from './pieces';
import { ThreadedHash } from './threadedHash';
import { abandonChunk, recordChunk, writeChunk } from './writeChunk';
import type { Context } from '../platform/context';
import { prepared } from '../platform/database/prepared';
import type { Row } from '../platform/database/schema';

export interface NewContent {
  id: string;
  ownerId: string;
  /** Their length need not be known. They are stored as they come. */
  bytes: Uint8Array | Pieces;
  /** Is told the size so far after each chunk but the last, and throws to refuse the rest. */
  admit?: (sizeBytes: number) => Promise<void>;
}

export interface WrittenContent extends ContentRow {
  sha256: string;
  /** Those that have no row yet. */
  chunks: Row<'chunks'>[];
}

/** A whole number of these make a chunk. */
const RUN_BYTES = 256 * KiB;

/** Hands out bytes a chunk at a time, and counts and hashes them on the way. */
class Intake {
  readonly hash = new ThreadedHash();
  sizeBytes = 0;
  isOver = false;
  readonly #runs: AsyncGenerator<Run>;

  constructor(bytes: NewContent['bytes']) {
    const pieces =
      bytes instanceof Uint8Array
        ? [Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length)]
        : bytes;
    this.#runs = inRuns(pieces, RUN_BYTES);
  }

  async *nextChunk(onEnd: () => void): AsyncGenerator<Buffer> {
    do {
      const { parts, isLast }: Run = (await this.#runs.next()).value;
      this.isOver = isLast;
      for (const part of parts) {
        await this.hash.update(part);
        this.sizeBytes += part.length;
      }
      yield* parts;
    } while (!this.isOver && this.sizeBytes % limits.chunkBytes > 0);
    onEnd();
  }

  async close(): Promise<void> {
    await this.#runs.return(undefined);
  }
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
  const intake = new Intake(bytes);
  const writes: Promise<Row<'chunks'>>[] = [];
  try {
    while (!intake.isOver) {
      if (writes.length > 0) await admit?.(intake.sizeBytes);
      // One chunk is synced while the next comes in.
      await new Promise<void>((resolve, reject) => {
        const plain = intake.nextChunk(resolve);
        const write = writeChunk(context, { id, ownerId, key }, writes.length, plain);
        writes.push(write);
        write.catch(reject);
      });
      await writes.at(-2);
    }
    const { sizeBytes, hash } = intake;
    const [sha256, ...chunks] = await Promise.all([hash.digest(), ...(sizeBytes ? writes : [])]);
    const wrappedKey = wrapKey(await context.keys.of(context.db, ownerId), id, sizeBytes, key);
    return await keep({ id, ownerId, sizeBytes, wrappedKey, sha256, chunks });
  } catch (error) {
    for (const write of await Promise.allSettled(writes))
      if (write.status === 'fulfilled') await abandonChunk(context, write.value);
    await intake.close();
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
