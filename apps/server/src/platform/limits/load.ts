import { ApiError, MiB, SECOND } from '@docvault/protocol';

import { toTimestamp, type Clock } from '../basics/clock';

interface Capacity {
  each: number;
  all: number;
  /** What a user may have even on a node that others have filled. */
  assured?: number;
}

/** How much of each kind of costly work a node takes on at once: for one user, and for all. */
export const capacities = {
  /** JSON bodies, replies and socket messages that are in memory. */
  bytes: { each: 32 * MiB, all: 128 * MiB, assured: MiB },
  lists: { each: 8, all: 32 },
  uploads: { each: 32, all: 96 },
  downloads: { each: 64, all: 256 },
  archives: { each: 2, all: 6 },
  /** Requests that change many items. */
  bulks: { each: 1, all: 3 },
  /** Requests that wait for a document to be read. */
  readings: { each: 2, all: 4 },
  /** Search indexes that are being built. */
  indexes: { each: 1, all: 2 },
  sockets: { each: 64, all: 4096 },
  /** Connector runs that were accepted, and those among them that are at work. */
  runs: { each: 50, all: 500 },
  fetches: { each: 3, all: 8 },
} satisfies Record<string, Capacity>;

export type Work = keyof typeof capacities;
/** May be called more than once. */
export type Release = () => void;

export const PATIENCE = 10 * SECOND;
export const LONGEST_QUEUE = 128;
const RETRY_AFTER = 2 * SECOND;

interface Waiter {
  amount: number;
  admit(): void;
}

/** One kind of work: who holds how much of it, and who waits. */
class Pool {
  readonly queues = new Map<string, Set<Waiter>>();
  readonly #held = new Map<string, number>();
  #total = 0;

  constructor(private readonly capacity: Capacity) {}

  /** Past a first piece, nobody takes more than they leave, so a few users cannot take it all. */
  hasRoom(who: string, amount: number): boolean {
    if (this.#isAssured(who, amount)) return true;
    const held = this.#held.get(who);
    const left = this.capacity.all - this.#total - amount;
    return held ? held + amount <= Math.min(this.capacity.each, left) : left >= 0;
  }

  isOverdrawn(who: string, amount: number): boolean {
    if (this.#isAssured(who, amount)) return false;
    const { each, all } = this.capacity;
    return (this.#held.get(who) ?? 0) >= Math.min(2 * each, all - this.#total);
  }

  take(who: string, amount: number): Release {
    this.#add(who, amount);
    return () => {
      this.#add(who, -amount);
      amount = 0;
      for (const [next, queue] of this.queues)
        for (const waiter of queue) if (this.hasRoom(next, waiter.amount)) waiter.admit();
    };
  }

  #isAssured(who: string, amount: number): boolean {
    return (this.#held.get(who) ?? 0) + amount <= (this.capacity.assured ?? 0);
  }

  #add(who: string, amount: number): void {
    const held = (this.#held.get(who) ?? 0) + amount;
    if (held > 0) this.#held.set(who, held);
    else this.#held.delete(who);
    this.#total += amount;
  }
}

/** Shares a node's memory between its users. `who` is a user's id, or else an IP address. */
export class Load {
  readonly #pools = Object.fromEntries(
    Object.entries(capacities).map(([work, capacity]) => [work, new Pool(capacity)])
  ) as Record<Work, Pool>;

  constructor(private readonly clock: Clock) {}

  /** Waits a short while for room, so that a burst is served in turn, and then refuses. */
  async take(work: Work, who: string, amount = 1): Promise<Release> {
    const pool = this.#pools[work];
    if (pool.hasRoom(who, amount)) return pool.take(who, amount);
    if ((pool.queues.get(who)?.size ?? 0) >= LONGEST_QUEUE) throw this.refusal();
    const patience = new AbortController();
    const cancel = this.clock.after(PATIENCE, () => patience.abort(this.refusal()));
    return this.waitFor(work, who, patience.signal, amount).finally(cancel);
  }

  /** For work in the background, which waits as long as it takes. */
  async waitFor(work: Work, who: string, signal: AbortSignal, amount = 1): Promise<Release> {
    signal.throwIfAborted();
    const pool = this.#pools[work];
    if (pool.hasRoom(who, amount)) return pool.take(who, amount);
    return new Promise((resolve, reject) => {
      const waiter = { amount, admit };
      const queue = (pool.queues.get(who) ?? new Set<Waiter>()).add(waiter);
      pool.queues.set(who, queue);
      signal.addEventListener('abort', giveUp);

      function leave(): void {
        signal.removeEventListener('abort', giveUp);
        queue.delete(waiter);
        if (queue.size === 0) pool.queues.delete(who);
      }
      function admit(): void {
        leave();
        resolve(pool.take(who, amount));
      }
      function giveUp(): void {
        leave();
        reject(signal.reason);
      }
    });
  }

  /** Counts bytes that are in memory already, and so cannot wait. Undefined means: drop them. */
  count(who: string, bytes: number): Release | undefined {
    const pool = this.#pools.bytes;
    return pool.isOverdrawn(who, bytes) ? undefined : pool.take(who, bytes);
  }

  refusal(): ApiError {
    const retryAt = toTimestamp(this.clock.now() + RETRY_AFTER);
    return new ApiError('tooManyRequests', 'Too much is under way at once', retryAt);
  }
}
