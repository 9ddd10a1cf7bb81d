import { KiB } from '@docvault/protocol';
import { createHash } from 'node:crypto';

import { leastBusyThread, LONGEST_BACKLOG, type CryptoThread } from './cryptoThread';
import type { Pieces } from './pieces';

const BATCH_BYTES = 512 * KiB;
/** Up to here, a message costs more than the hash. */
const TINY_BYTES = 32 * KiB;

const spareMemory: ArrayBuffer[] = [];
let lastId = 0;

const unreachable = new FinalizationRegistry<[CryptoThread, number]>(([thread, id]) =>
  thread.run('forget', id)
);

async function hashBatch(thread: CryptoThread, id: number, parts: Buffer[]): Promise<string> {
  const bytes = new Uint8Array(spareMemory.pop() ?? new ArrayBuffer(BATCH_BYTES));
  const length = parts.reduce((offset, part) => offset + part.copy(bytes, offset), 0);
  const { result, memory } = await thread.run('hash', { id }, bytes.subarray(0, length));
  if (spareMemory.length < LONGEST_BACKLOG) spareMemory.push(memory);
  return result;
}

/** A SHA-256 on another thread. On the main one, it would be the larger part of an upload's work. */
export class ThreadedHash {
  readonly #id = ++lastId;
  #thread: CryptoThread | undefined;
  readonly #held: Buffer[] = [];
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
    this.#digest = hashBatch(thread, this.#id, this.#held);
    this.#held.length = 0;
    this.#heldBytes = 0;
  }

  /** In hexadecimal, of the bytes so far. More may follow. */
  async digest(): Promise<string> {
    if (this.#thread || this.#heldBytes > TINY_BYTES) this.flush();
    return this.#digest ?? createHash('sha256').update(Buffer.concat(this.#held)).digest('hex');
  }

  copy(): ThreadedHash {
    this.flush();
    const copy = new ThreadedHash();
    if (this.#thread)
      copy.#digest = copy
        .#settleOn(this.#thread)
        .run('hash', { id: copy.#id, from: this.#id })
        .then(({ result }) => result);
    return copy;
  }

  #settleOn(thread: CryptoThread): CryptoThread {
    unreachable.register(this, [thread, this.#id]);
    return (this.#thread = thread);
  }
}

export async function digestOf(pieces: Pieces): Promise<string> {
  const hash = new ThreadedHash();
  for await (const piece of pieces) await hash.update(piece);
  return hash.digest();
}
