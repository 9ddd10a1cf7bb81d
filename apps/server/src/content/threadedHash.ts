import { KiB } from '@docvault/protocol';
import { createHash } from 'node:crypto';
import { availableParallelism } from 'node:os';

import { BATCH_BYTES, HashThread } from './hashThread';
import type { Pieces } from './pieces';

const MOST_THREADS = Math.min(availableParallelism(), 2);
/** Up to here, a message costs more than the hash. */
const TINY_BYTES = 32 * KiB;

const threads: HashThread[] = [];
let lastId = 0;

function leastBusyThread(): HashThread {
  if (threads.length < MOST_THREADS && threads.every(({ backlog }) => backlog > 1))
    threads.push(new HashThread());
  return threads.reduce((best, thread) => (thread.backlog < best.backlog ? thread : best));
}

const unreachable = new FinalizationRegistry<[HashThread, number]>(([thread, id]) =>
  thread.forget(id)
);

/** A SHA-256 on another thread. On the main one, it would be the larger part of an upload's work. */
export class ThreadedHash {
  readonly #id = ++lastId;
  #thread: HashThread | undefined;
  #held: Buffer[] = [];
  #heldBytes = 0;
  #digest: Promise<string> | undefined;

  /** Waits only if the thread is far behind. */
  async update(piece: Buffer): Promise<void> {
    for (let start = 0; start < piece.length; start += BATCH_BYTES) {
      const part = piece.subarray(start, start + BATCH_BYTES);
      if (this.#heldBytes + part.length > BATCH_BYTES) {
        await this.#thread?.hasRoom();
        this.flush();
      }
      this.#held.push(part);
      this.#heldBytes += part.length;
    }
  }

  /** Lets go of the bytes that were waiting to fill a batch. */
  flush(): void {
    if (this.#heldBytes === 0) return;
    const thread = this.#thread ?? this.#settleOn(leastBusyThread());
    this.#digest = thread.update(this.#id, this.#held);
    [this.#held, this.#heldBytes] = [[], 0];
  }

  /** In hexadecimal, of the bytes so far. More may follow. */
  async digest(): Promise<string> {
    if (this.#thread || this.#heldBytes > TINY_BYTES) this.flush();
    return this.#digest ?? createHash('sha256').update(Buffer.concat(this.#held)).digest('hex');
  }

  copy(): ThreadedHash {
    this.flush();
    const copy = new ThreadedHash();
    if (this.#thread) copy.#digest = copy.#settleOn(this.#thread).update(copy.#id, [], this.#id);
    return copy;
  }

  #settleOn(thread: HashThread): HashThread {
    unreachable.register(this, [thread, this.#id]);
    return (this.#thread = thread);
  }
}

export async function digestOf(pieces: Pieces): Promise<string> {
  const hash = new ThreadedHash();
  for await (const piece of pieces) await hash.update(piece);
  return hash.digest();
}
