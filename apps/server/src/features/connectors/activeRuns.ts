import { RunFailure, type Held, type Run } from './kit/connector';

/** A run's right to write to an account, for as long as the account's row names `runId`. */
export interface Claim {
  runId: string;
  accountId: string;
  ownerId: string;
}

/** The runs under way on this node, and what ended runs hold for the answer to a challenge. */
export class ActiveRuns {
  readonly #runs = new Map<Claim, AbortController>();
  readonly #held = new Map<Claim, Held>();
  readonly #pending = new Set<Promise<void>>();

  /** `work` must not reject. It is handed what the account's last run held, and may leave its own. */
  start(claim: Claim, work: (ending: AbortController, held: Run['held']) => Promise<void>): void {
    const ending = new AbortController();
    const [value] = this.#takeHeld(({ accountId }) => accountId === claim.accountId);
    const held = { value };
    this.#runs.set(claim, ending);
    this.#track(
      work(ending, held).finally(async () => {
        this.#runs.delete(claim);
        if (ending.signal.aborted) await held.value?.close();
        else if (held.value) this.#held.set(claim, held.value);
      })
    );
  }

  claims(): Claim[] {
    return [...this.#runs.keys()];
  }

  holders(): Claim[] {
    return [...this.#held.keys()];
  }

  abort(matches: (claim: Claim) => boolean): void {
    for (const [claim, ending] of this.#runs)
      if (matches(claim)) ending.abort(new RunFailure('interrupted'));
    for (const held of this.#takeHeld(matches)) this.#track(held.close());
  }

  async idle(): Promise<void> {
    await Promise.all(this.#pending);
  }

  #takeHeld(matches: (claim: Claim) => boolean): Held[] {
    const taken = [...this.#held].filter(([claim]) => matches(claim));
    for (const [claim] of taken) this.#held.delete(claim);
    return taken.map(([, held]) => held);
  }

  #track(work: Promise<void>): void {
    this.#pending.add(work);
    work.finally(() => this.#pending.delete(work));
  }
}

declare module '../../platform/context' {
  interface Context {
    runs: ActiveRuns;
  }
}
