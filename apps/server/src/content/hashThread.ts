import { KiB } from '@docvault/protocol';
import type { Hash } from 'node:crypto';
import { once } from 'node:events';
import { Worker, type MessagePort } from 'node:worker_threads';

export const BATCH_BYTES = 512 * KiB;
/** In batches: enough to keep a thread at work while the main one is held up. */
const LONGEST_BACKLOG = 12;

/** The memory of `bytes` is lent, and goes back with the reply. */
type Request = { id: number; from: number; bytes?: Uint8Array<ArrayBuffer> } | { forget: number };

interface Reply {
  digest: string;
  memory: ArrayBuffer[];
}

/** The thread gets this function as text, so it can use nothing but its arguments. */
function serve(port: MessagePort, empty: Hash): void {
  const hashes = new Map<number, Hash>();
  port.on('message', (request: Request) => {
    if ('forget' in request) return hashes.delete(request.forget);
    const { id, from, bytes } = request;
    const hash = hashes.get(id) ?? (hashes.get(from) ?? empty).copy();
    hashes.set(id, bytes ? hash.update(bytes) : hash);
    const reply: Reply = { digest: hash.copy().digest('hex'), memory: bytes ? [bytes.buffer] : [] };
    port.postMessage(reply, reply.memory);
  });
}

const PROGRAM = `(${serve})(
  require('node:worker_threads').parentPort, require('node:crypto').createHash('sha256'))`;

const spareMemory: ArrayBuffer[] = [];

function packed(parts: Buffer[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(spareMemory.pop() ?? new ArrayBuffer(BATCH_BYTES));
  const length = parts.reduce((offset, part) => offset + part.copy(bytes, offset), 0);
  return bytes.subarray(0, length);
}

/** Keeps numbered SHA-256 hashes. Only while it is at work does it keep the process alive. */
export class HashThread {
  readonly #worker = new Worker(PROGRAM, { eval: true, execArgv: [] }).setMaxListeners(0);
  readonly #waiting: ((digest: string) => void)[] = [];

  constructor() {
    this.#worker.on('message', ({ digest, memory }: Reply) => {
      if (spareMemory.length < LONGEST_BACKLOG) spareMemory.push(...memory);
      this.#waiting.shift()!(digest);
      if (this.backlog === 0) this.#worker.unref();
    });
  }

  get backlog(): number {
    return this.#waiting.length;
  }

  /** Adds at most a batch to hash `id`, and gives its digest so far. A new one starts as `from` is. */
  update(id: number, parts: Buffer[], from = id): Promise<string> {
    const bytes = parts.length > 0 ? packed(parts) : undefined;
    this.#worker.ref();
    this.#worker.postMessage({ id, from, bytes } satisfies Request, bytes && [bytes.buffer]);
    return new Promise((resolve) => this.#waiting.push(resolve));
  }

  forget(id: number): void {
    this.#worker.postMessage({ forget: id } satisfies Request);
  }

  async hasRoom(): Promise<void> {
    while (this.backlog >= LONGEST_BACKLOG) await once(this.#worker, 'message');
  }
}
