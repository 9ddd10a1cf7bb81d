import { MiB, SECOND } from '@docvault/protocol';
import { Semaphore } from 'async-mutex';
import { fork, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { UNREAD, type Reading } from './reading';
import { systemClock, type Clock } from '../platform/basics/clock';

const READERS = 2;
const START_WITHIN = 30 * SECOND;
const READ_WITHIN = 10 * SECOND;
const IDLE_FOR = 20 * SECOND;
const MEMORY_BYTES = 400 * MiB;

function launch(memoryBytes: number): ChildProcess {
  // The build puts `pdfReader.js` beside the bundled command. From source, tsx must compile it.
  const extension = path.extname(import.meta.url);
  const execArgv =
    extension === '.ts'
      ? ['--import', pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href]
      : [];
  return fork(new URL(`pdfReader${extension}`, import.meta.url), [String(memoryBytes)], {
    // It takes about a third off a reader's memory.
    execArgv: [...execArgv, '--optimize-for-size'],
    // A reader parses strangers' files: it gets none of the server's settings, and cannot log.
    env: {},
    stdio: 'ignore',
    serialization: 'advanced',
  });
}

/** The reader's next message, or undefined if it dies or is late. */
function nextMessage<Message>(
  reader: ChildProcess,
  clock: Clock,
  ms: number
): Promise<Message | undefined> {
  return new Promise((resolve) => {
    const settle = (message?: Message): void => {
      cancelTimer();
      reader.off('message', settle).off('exit', fail).off('error', fail);
      resolve(message);
    };
    const fail = (): void => settle();
    const cancelTimer = clock.after(ms, fail);
    reader.on('message', settle).on('exit', fail).on('error', fail);
  });
}

/**
 * A small pool of processes that read PDFs. Threads would not do: their memory limit leaves out
 * buffers, which is where a compressed stream swells.
 */
export class PdfReaders {
  readonly #turns = new Semaphore(READERS);
  readonly #alive = new Set<ChildProcess>();
  readonly #idle = new Map<ChildProcess, () => void>();
  #stopped = false;

  constructor(
    private readonly clock: Clock = systemClock,
    private readonly memoryBytes = MEMORY_BYTES
  ) {}

  get size(): number {
    return this.#alive.size;
  }

  /** A PDF that is damaged, locked, too slow or too large gives `UNREAD`. */
  read(pdf: Uint8Array): Promise<Reading> {
    return this.#turns.runExclusive(async () => {
      if (this.#stopped) throw new Error('The server is stopping');
      const reader = this.#takeIdle() ?? (await this.#start());
      reader.send(pdf);
      const reading = await nextMessage<Reading>(reader, this.clock, READ_WITHIN);
      if (this.#stopped) throw new Error('The server is stopping');
      if (reading) this.#rest(reader);
      else this.#end(reader);
      return reading ?? UNREAD;
    });
  }

  stop(): void {
    this.#stopped = true;
    for (const reader of this.#alive) this.#end(reader);
  }

  async #start(): Promise<ChildProcess> {
    const reader = launch(this.memoryBytes);
    this.#alive.add(reader);
    reader.on('exit', () => this.#end(reader)).on('error', () => this.#end(reader));
    if (await nextMessage(reader, this.clock, START_WITHIN)) return reader;
    this.#end(reader);
    throw new Error('The PDF reader did not start');
  }

  #takeIdle(): ChildProcess | undefined {
    const [reader] = this.#idle.keys();
    if (reader) this.#wake(reader);
    return reader;
  }

  #rest(reader: ChildProcess): void {
    this.#idle.set(
      reader,
      this.clock.after(IDLE_FOR, () => this.#end(reader))
    );
  }

  #wake(reader: ChildProcess): void {
    this.#idle.get(reader)?.();
    this.#idle.delete(reader);
  }

  #end(reader: ChildProcess): void {
    this.#wake(reader);
    this.#alive.delete(reader);
    reader.kill('SIGKILL');
  }
}

declare module '../platform/context' {
  interface Context {
    readers: PdfReaders;
  }
}
