import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { setFlagsFromString } from 'node:v8';
import { Worker, type MessagePort } from 'node:worker_threads';

import { cryptoTasks, type Tools } from './cryptoTasks';

const MOST_THREADS = Math.min(availableParallelism(), 2);
/** Enough tasks to keep a thread at work while the main one is held up. */
export const LONGEST_BACKLOG = 12;

type Tasks = typeof cryptoTasks;

interface Reply<Result> {
  result: Result;
  memory: ArrayBuffer;
}

function serve(port: MessagePort, tools: Tools, tasks: Tasks): void {
  let opened = 0;
  port.on('message', ([name, bytes, input]: [keyof Tasks, Uint8Array<ArrayBuffer>, never]) => {
    const reply: Reply<unknown> = {
      result: tasks[name](tools, bytes, input),
      memory: bytes.buffer,
    };
    port.postMessage(reply, [reply.memory]);
    // Opening leaves buffers and little else, of which V8 would let 30 MB pile up.
    if (name === 'open' && ++opened % 8 === 0) gc!({ type: 'minor' });
  });
}

setFlagsFromString('--expose-gc');

// As text, it runs the same from the bundle and from the sources.
const PROGRAM = `(${serve})(
  require('node:worker_threads').parentPort,
  { crypto: require('node:crypto'), hashes: new Map() },
  { ${Object.entries(cryptoTasks).map(([name, task]) => `${name}: ${task}`)} })`;

/** Runs tasks in the order given. Only while it is at work does it keep the process alive. */
export class CryptoThread {
  readonly #waiting: ((reply: Reply<never>) => void)[] = [];
  readonly #worker = new Worker(PROGRAM, { eval: true, execArgv: [] });

  constructor() {
    this.#worker.setMaxListeners(0).on('message', (reply: Reply<never>) => {
      this.#waiting.shift()!(reply);
      if (this.backlog === 0) this.#worker.unref();
    });
  }

  get backlog(): number {
    return this.#waiting.length;
  }

  /** The whole memory of `bytes` moves to the thread, uncopied, and comes back in the reply. */
  run<Name extends keyof Tasks>(
    name: Name,
    input: Parameters<Tasks[Name]>[2],
    bytes: Uint8Array = new Uint8Array()
  ): Promise<Reply<ReturnType<Tasks[Name]>>> {
    this.#worker.ref();
    this.#worker.postMessage([name, bytes, input], [bytes.buffer as ArrayBuffer]);
    return new Promise((resolve) => this.#waiting.push(resolve));
  }

  async hasRoom(): Promise<void> {
    while (this.backlog >= LONGEST_BACKLOG) await once(this.#worker, 'message');
  }
}

const threads: CryptoThread[] = [];

export function leastBusyThread(): CryptoThread {
  if (threads.length < MOST_THREADS && threads.every(({ backlog }) => backlog > 1))
    threads.push(new CryptoThread());
  return threads.reduce((best, thread) => (thread.backlog < best.backlog ? thread : best));
}
