import { SECOND } from '@docvault/protocol';
import { Semaphore } from 'async-mutex';
import type { ChildProcess } from 'node:child_process';

import { Unreadable } from './basics/unreadable';
import { launch, nextMessage, START_WITHIN, type Answer, type Request } from './readerProcess';
import type { Clock } from '../platform/basics/clock';

export interface PoolOptions {
  clock: Clock;
  processes: number;
  memoryBytes: number;
  niceness: number;
}

const IDLE_FOR = 30 * SECOND;

/** A few reader processes, started when needed, that do one task at a time each. */
export class Pool {
  readonly #turns: Semaphore;
  readonly #alive = new Set<ChildProcess>();
  readonly #idle = new Map<ChildProcess, () => void>();
  #stopped = false;

  constructor(private readonly options: PoolOptions) {
    this.#turns = new Semaphore(options.processes);
  }

  get size(): number {
    return this.#alive.size;
  }

  ask(request: Request, withinMs: number): Promise<unknown> {
    return this.#turns.runExclusive(async () => {
      this.#refuseIfStopped();
      const reader = this.#takeIdle() ?? (await this.#start());
      reader.send(request);
      const answer = await nextMessage<Answer>(reader, this.options.clock, withinMs);
      this.#refuseIfStopped();
      // WebAssembly never gives memory back, and the next task must not pay for this one's.
      if (answer && answer.memoryBytes < this.options.memoryBytes / 2) this.#rest(reader);
      else this.#end(reader);
      if (!answer || 'problem' in answer) throw new Unreadable(answer?.problem ?? 'tooLarge');
      return answer.output;
    });
  }

  stop(): void {
    this.#stopped = true;
    for (const reader of this.#alive) this.#end(reader);
  }

  #refuseIfStopped(): void {
    if (this.#stopped) throw new Error('The server is stopping');
  }

  async #start(): Promise<ChildProcess> {
    const reader = launch(this.options.memoryBytes, this.options.niceness);
    this.#alive.add(reader);
    reader.on('exit', () => this.#end(reader)).on('error', () => this.#end(reader));
    if (await nextMessage(reader, this.options.clock, START_WITHIN)) return reader;
    this.#end(reader);
    throw new Error('The reader process did not start');
  }

  /** The one that worked last, whose decoders are the likeliest to be loaded. */
  #takeIdle(): ChildProcess | undefined {
    const reader = [...this.#idle.keys()].at(-1);
    if (reader) this.#wake(reader);
    return reader;
  }

  #rest(reader: ChildProcess): void {
    this.#idle.set(
      reader,
      this.options.clock.after(IDLE_FOR, () => this.#end(reader))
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
