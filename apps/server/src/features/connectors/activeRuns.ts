import { RunFailure } from './kit/connector';

/** A run's right to write to an account, for as long as the account's row names `runId`. */
export interface Claim {
  runId: string;
  accountId: string;
  ownerId: string;
}

/** The runs under way on this node. */
export class ActiveRuns {
  readonly #runs = new Map<Claim, { ending: AbortController; done: Promise<void> }>();

  /** `work` must not reject. */
  start(claim: Claim, work: (ending: AbortController) => Promise<void>): void {
    const ending = new AbortController();
    this.#runs.set(claim, { ending, done: work(ending).finally(() => this.#runs.delete(claim)) });
  }

  claims(): Claim[] {
    return [...this.#runs.keys()];
  }

  abort(matches: (claim: Claim) => boolean): void {
    for (const [claim, { ending }] of this.#runs)
      if (matches(claim)) ending.abort(new RunFailure('interrupted'));
  }

  async idle(): Promise<void> {
    await Promise.all([...this.#runs.values()].map(({ done }) => done));
  }
}

declare module '../../platform/context' {
  interface Context {
    runs: ActiveRuns;
  }
}
