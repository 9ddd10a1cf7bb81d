import { SECOND } from '@docvault/protocol';

import type { Clock } from '../../basics/platform';

/** So many setbacks in a row are the server's or the network's: the other uploads would fare no better. */
const SETBACKS_BEFORE_LULL = 10;
const LULL = 10 * SECOND;

/** Which upload goes next. No step costs more with a longer queue. */
export class Turns {
  readonly #due = new Set<string>();
  readonly #cancellations = new Set<string>();
  readonly #resting = new Map<string, () => void>();
  /** By the upload that they wait for. */
  readonly #followers = new Map<string, string[]>();
  #setbacksInARow = 0;
  #cancelLull: (() => void) | undefined;

  constructor(
    private readonly clock: Clock,
    /** Called with an upload whose wait is over, or with none at the end of a lull. */
    private readonly onReady: (id?: string) => void
  ) {}

  line(id: string, isCancellation: boolean): void {
    (isCancellation ? this.#cancellations : this.#due).add(id);
  }

  /** Cancellations free room, so they go first, and even while the queue is held. */
  next(isHeld: boolean): string | undefined {
    if (this.#cancelLull) return undefined;
    const line = isHeld || this.#cancellations.size > 0 ? this.#cancellations : this.#due;
    const [id] = line;
    if (id) line.delete(id);
    return id;
  }

  follow(id: string, leader: string): void {
    this.#followers.set(leader, [...(this.#followers.get(leader) ?? []), id]);
  }

  rest(id: string, milliseconds: number): void {
    const end = (): unknown => this.#resting.delete(id) && this.onReady(id);
    this.#resting.set(id, this.clock.after(milliseconds, end));
    if (++this.#setbacksInARow < SETBACKS_BEFORE_LULL) return;
    this.#cancelLull ??= this.clock.after(LULL, () => this.wake([]));
  }

  isResting(id: string): boolean {
    return this.#resting.has(id);
  }

  /** Ends the lull, and the rest of these uploads or of all. */
  wake(ids = [...this.#resting.keys()]): void {
    this.#cancelLull?.();
    this.#cancelLull = undefined;
    this.#setbacksInARow = 0;
    for (const id of ids) {
      this.#resting.get(id)?.();
      this.#resting.delete(id);
      this.onReady(id);
    }
    this.onReady();
  }

  /** The upload has left the queue. */
  finish(id: string): void {
    const followers = this.#followers.get(id) ?? [];
    this.#followers.delete(id);
    this.wake(followers);
  }
}
