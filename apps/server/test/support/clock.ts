/** A clock that moves only when told to. */
export class TestClock {
  #now: number;
  #error = 0;
  #timers = new Set<{ at: number; task: () => void }>();

  constructor(now = Date.parse('2027-01-06T09:00:00Z')) {
    this.#now = now;
  }

  now = () => this.#now + this.#error;

  uptime = () => this.#now;

  /** Makes it show the wrong time, though none passes. */
  setWrongBy(ms: number) {
    this.#error = ms;
  }

  after = (ms: number, task: () => void) => {
    const timer = { at: this.#now + ms, task };
    this.#timers.add(timer);
    if (ms <= 0) setImmediate(() => this.#timers.delete(timer) && task());
    return () => void this.#timers.delete(timer);
  };

  /** Moves the time while timers stay frozen, as for an app in the background. */
  jump(ms: number) {
    this.#now += ms;
  }

  advance(ms: number) {
    this.jump(ms);
    const due = [...this.#timers].filter(({ at }) => at <= this.#now).sort((a, b) => a.at - b.at);
    for (const timer of due) if (this.#timers.delete(timer)) timer.task();
  }
}
