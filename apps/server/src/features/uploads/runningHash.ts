import { LRUCache } from 'lru-cache';
import { EventEmitter, once } from 'node:events';

import { chunkCount, unlockContent, type ContentRow } from '../../content/content';
import { findChunk, readChunk } from '../../content/read';
import { ThreadedHash } from '../../content/threadedHash';
import type { Context } from '../../platform/context';

/**
 * How long a chunk waits for the one before it, so as to be hashed as it arrives. On a fast link
 * that saves reading it back; on a slow one the other chunks use the link meanwhile.
 */
const PATIENCE_MS = 200;

/** Follows one attempt to send a chunk. */
export interface Arrival {
  update(piece: Buffer): Promise<void> | undefined;
  /** The last byte has come, so the next chunk may go on from here while this one is synced. */
  received(): void;
  settle(committed: boolean): void;
}

/**
 * The SHA-256 of an upload's first chunks. It is only a cache: after a reorder, a restart or a
 * move to another node, it catches up by reading the stored chunks back.
 */
export class RunningHash {
  #hash = new ThreadedHash();
  #hashedChunks = 0;
  /** By position, the likely state before a chunk: it rests on chunks that may yet fail. */
  readonly #likely = new Map<number, ThreadedHash>();
  /** By position, committed chunks. A step counts only if it began from the true state. */
  readonly #steps = new Map<number, { from: ThreadedHash; to: ThreadedHash }>();
  readonly #arriving = new Set<{ position: number }>();
  readonly #events = new EventEmitter().setMaxListeners(0);
  #turn: Promise<unknown> = Promise.resolve();

  async follow(position: number): Promise<Arrival> {
    const attempt = { position };
    this.#arriving.add(attempt);
    if (!this.#before(position) && [...this.#arriving].some((other) => other.position < position)) {
      const signal = AbortSignal.timeout(PATIENCE_MS);
      await once(this.#events, String(position), { signal }).catch(() => undefined);
    }
    const before = this.#before(position);
    const hash = before?.copy();
    return {
      update: (piece) => hash?.update(piece),
      received: () => hash && this.#expect(position + 1, hash),
      settle: (committed) => {
        this.#arriving.delete(attempt);
        if (committed && before && hash) this.#steps.set(position, { from: before, to: hash });
      },
    };
  }

  /** Hashes committed chunks as far as the first gap, and says whether that was all of them. */
  catchUp(context: Context, upload: ContentRow): Promise<boolean> {
    const run = async (): Promise<boolean> => {
      while (this.#hashedChunks < chunkCount(upload)) {
        const position = this.#hashedChunks;
        const step = this.#steps.get(position);
        const follows = step && (await step.from.digest()) === (await this.digest());
        const next = follows ? step.to : await this.#readBack(context, upload);
        if (!next) return false;
        this.#steps.delete(position);
        this.#hash = next;
        this.#expect(++this.#hashedChunks, next);
        this.#likely.delete(this.#hashedChunks);
      }
      return true;
    };
    const caughtUp = this.#turn.then(run, run);
    this.#turn = caughtUp;
    return caughtUp;
  }

  digest(): Promise<string> {
    return this.#hash.digest();
  }

  #before(position: number): ThreadedHash | undefined {
    return position === this.#hashedChunks ? this.#hash : this.#likely.get(position);
  }

  #expect(position: number, before: ThreadedHash): void {
    before.flush();
    this.#likely.set(position, before);
    this.#events.emit(String(position));
  }

  async #readBack(context: Context, upload: ContentRow): Promise<ThreadedHash | undefined> {
    const chunk = await findChunk(context, upload.id, this.#hashedChunks);
    if (!chunk) return undefined;
    const content = await unlockContent(context, upload);
    const hash = this.#hash.copy();
    for await (const piece of readChunk(context, content, chunk)) await hash.update(piece);
    return hash;
  }
}

export class RunningHashes {
  readonly #hashes = new LRUCache<string, RunningHash>({
    max: 1000,
    memoMethod: () => new RunningHash(),
  });

  // By key, not id: an upload that is cancelled and started again keeps its id but not its bytes.
  of({ wrappedKey }: ContentRow): RunningHash {
    return this.#hashes.memo(wrappedKey.toString('base64'));
  }

  forget({ wrappedKey }: ContentRow): void {
    this.#hashes.delete(wrappedKey.toString('base64'));
  }
}
