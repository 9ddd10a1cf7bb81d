import type { Context } from './context';

/** Clean-up that runs at start and then on a timer. Every node runs it, perhaps at the same time. */
export class Jobs {
  readonly #jobs: { everyMs: number; run: () => Promise<void> }[] = [];
  readonly #cancels = new Map<object, () => void>();
  readonly #running = new Set<Promise<void>>();
  #stopped = false;

  constructor(private readonly context: Pick<Context, 'clock' | 'log'>) {}

  add(everyMs: number, run: () => Promise<void>): void {
    this.#jobs.push({ everyMs, run });
  }

  start(): void {
    const { clock, log } = this.context;
    for (const job of this.#jobs) {
      const tick = (): void => {
        const running = job
          .run()
          .catch((error: unknown) => log.error({ err: error }, 'A clean-up job failed'))
          .finally(() => {
            this.#running.delete(running);
            if (!this.#stopped) this.#cancels.set(job, clock.after(job.everyMs, tick));
          });
        this.#running.add(running);
      };
      tick();
    }
  }

  async idle(): Promise<void> {
    await Promise.all(this.#running);
  }

  async stop(): Promise<void> {
    this.#stopped = true;
    for (const cancel of this.#cancels.values()) cancel();
    await this.idle();
  }
}
