import { limits, SECOND } from '@docvault/protocol';
import { setTimeout as sleep } from 'node:timers/promises';
import type { BrowserContext, Frame, Request } from 'playwright-core';

import { ask, framesOf } from './agent';
import type { Catcher } from './catcher';
import type { Windows } from './windows';
import { within } from './within';
import { LIMITS } from '../view/limits';
import type { Activity } from '../view/view';

const POLL_MS = 50;
const AWAITED = ['document', 'script', 'stylesheet', 'xhr', 'fetch'];
const SCRIPT_REQUEST_MS = 10 * SECOND;

const endpointOf = (request: Request): string => request.url().split('?')[0]!;

/** Waits until the page has done what it was asked to. Pages run in real time, whatever the server's clock. */
export class Settling {
  readonly #pending = new Map<Request, number>();
  /** Addresses that a page keeps open to be told of news. */
  readonly #longPolls = new Set<string>();
  /** Each is cut short once a site has shown that it never stops. */
  readonly #patience = { loading: 10 * SECOND, stirring: 4 * SECOND };

  constructor(
    private readonly context: BrowserContext,
    private readonly windows: Windows,
    private readonly catcher: Catcher,
    private readonly halted: AbortSignal
  ) {
    context.on('request', (request) => {
      if (AWAITED.includes(request.resourceType()) && !this.#longPolls.has(endpointOf(request)))
        this.#pending.set(request, performance.now());
    });
    context.on('requestfinished', (request) => this.#pending.delete(request));
    context.on('requestfailed', (request) => this.#pending.delete(request));
  }

  /** `forFile`: a file is expected, which ends the wait, and which a site may be slow to make. */
  async after(act: () => Promise<unknown>, forFile = false): Promise<void> {
    this.#pending.clear();
    await act();
    const deadline = performance.now() + LIMITS.requestMs;
    let quietSince = performance.now();
    for (let calm = 0; calm < 2;) {
      await sleep(POLL_MS);
      this.halted.throwIfAborted();
      const signs = await this.collectFiles();
      if (forFile && this.catcher.hasFiles && !this.catcher.isBusy) return;
      if (performance.now() > deadline && !this.catcher.isBusy) return this.#stopLoading();
      const isFetching = this.catcher.isBusy || this.#isFetching(forFile);
      if (isFetching) quietSince = performance.now();
      calm = isFetching || this.#isWorking(signs, performance.now() - quietSince) ? 0 : calm + 1;
    }
  }

  #isFetching(forFile: boolean): boolean {
    for (const [request, since] of this.#pending) {
      if (forFile || request.isNavigationRequest() || performance.now() - since < SCRIPT_REQUEST_MS)
        continue;
      this.#longPolls.add(endpointOf(request));
      this.#pending.delete(request);
    }
    return this.#pending.size > 0;
  }

  #isWorking(signs: (Activity | undefined)[], quietMs: number): boolean {
    return (['loading', 'stirring'] as const).some((sign) => {
      // A frame that does not answer is between two pages.
      if (!signs.some((each) => each?.[sign] ?? true)) return false;
      if (quietMs < this.#patience[sign]) return true;
      this.#patience[sign] = SECOND;
      return false;
    });
  }

  /** Hands the catcher what pages have made by themselves, and gives what each frame is doing. */
  collectFiles(): Promise<(Activity | undefined)[]> {
    const hear = async (frame: Frame): Promise<Activity | undefined> => {
      const activity = await ask(frame, 'activity', [], { ms: SECOND });
      const most = limits.fetchedDocumentBytes;
      const file =
        activity?.hasFile && (await ask(frame, 'takeFile', [most], { mostBytes: 1.4 * most }));
      if (file) await within(LIMITS.requestMs, this.catcher.addFrom(file));
      return activity;
    };
    return Promise.all([this.windows.current, ...this.windows.fresh].flatMap(framesOf).map(hear));
  }

  async #stopLoading(): Promise<void> {
    const devtools = this.context.newCDPSession(this.windows.current);
    await within(
      5 * SECOND,
      devtools.then((page) => page.send('Page.stopLoading'))
    );
  }
}
