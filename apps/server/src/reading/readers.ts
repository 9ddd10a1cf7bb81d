import { MiB, SECOND } from '@docvault/protocol';
import { constants } from 'node:os';

import { Pool } from './pool';
import { tasks, type InputOf, type OutputOf, type TaskName } from './tasks';
import { systemClock, type Clock } from '../platform/basics/clock';

export interface ReaderOptions {
  clock?: Clock;
  /** What one process may hold before it is killed. */
  memoryBytes?: number;
  backlogNiceness?: number;
}

// On a busy machine, a process of low priority gets about a tenth of a core.
const BACKLOG_PATIENCE = 10;

/** Runs the decoders. A backlog has a process of its own, so that a user never waits behind it. */
export class Readers {
  readonly #awaited: Pool;
  readonly #backlog: Pool;

  constructor({
    clock = systemClock,
    memoryBytes = 1024 * MiB,
    backlogNiceness = constants.priority.PRIORITY_BELOW_NORMAL,
  }: ReaderOptions = {}) {
    this.#awaited = new Pool({ clock, memoryBytes, processes: 2, niceness: 0 });
    this.#backlog = new Pool({ clock, memoryBytes, processes: 1, niceness: backlogNiceness });
  }

  get size(): number {
    return this.#awaited.size + this.#backlog.size;
  }

  /** Throws `Unreadable` for content that is damaged, locked, too slow or too large. */
  run<Name extends TaskName>(
    name: Name,
    input: InputOf<Name>,
    { backlog = false } = {}
  ): Promise<OutputOf<Name>> {
    const ms = tasks[name].seconds * SECOND;
    const output = backlog
      ? this.#backlog.ask({ name, input }, ms * BACKLOG_PATIENCE)
      : this.#awaited.ask({ name, input }, ms);
    return output as Promise<OutputOf<Name>>;
  }

  stop(): void {
    this.#awaited.stop();
    this.#backlog.stop();
  }
}

declare module '../platform/context' {
  interface Context {
    readers: Readers;
  }
}
