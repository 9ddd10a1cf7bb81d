import { LRUCache } from 'lru-cache';
import { createHash, type Hash } from 'node:crypto';

import { chunkCount, type Content } from '../content/content';
import { findChunk, readChunk } from '../content/read';
import type { Context } from '../context';

/**
 * The SHA-256 of an upload's first chunks. It is only a cache: after a reorder, a restart or a
 * move to another node, it catches up by reading the stored chunks back.
 */
export class RunningHash {
  #hash = createHash('sha256');
  #hashedChunks = 0;
  #turn: Promise<unknown> = Promise.resolve();

  /** A copy to feed the arriving chunk to, if it is the one that comes next. */
  fork(position: number): Hash | undefined {
    return position === this.#hashedChunks ? this.#hash.copy() : undefined;
  }

  /** Takes over a fork whose chunk has been committed. */
  adopt(position: number, fork: Hash): void {
    if (position !== this.#hashedChunks) return;
    this.#hash = fork;
    this.#hashedChunks++;
  }

  /** Hashes stored chunks as far as the first gap, and says whether that was all of them. */
  catchUp(context: Context, content: Content): Promise<boolean> {
    const run = async (): Promise<boolean> => {
      while (this.#hashedChunks < chunkCount(content)) {
        const position = this.#hashedChunks;
        const fork = this.#hash.copy();
        const chunk = await findChunk(context, content.id, position);
        if (!chunk) return false;
        for await (const piece of readChunk(context, content, chunk)) fork.update(piece);
        this.adopt(position, fork);
      }
      return true;
    };
    const caughtUp = this.#turn.then(run, run);
    this.#turn = caughtUp;
    return caughtUp;
  }

  digest(): string {
    return this.#hash.copy().digest('hex');
  }
}

export class RunningHashes {
  readonly #hashes = new LRUCache<string, RunningHash>({
    max: 1000,
    memoMethod: () => new RunningHash(),
  });

  // By key, not id: an upload that is cancelled and started again keeps its id but not its bytes.
  of({ wrappedKey }: Content): RunningHash {
    return this.#hashes.memo(wrappedKey.toString('base64'));
  }
}
