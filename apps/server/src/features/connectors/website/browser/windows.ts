import type { BrowserContext, CDPSession, Page } from 'playwright-core';

import { LIMITS } from '../view/limits';

/** The window in use, and those that it was opened from. */
export class Windows {
  #stack: Page[] = [];
  /** By target. Playwright does not see a window that was opened for a file. */
  readonly #addresses = new Map<string, string>();

  constructor(
    private readonly context: BrowserContext,
    private readonly devtools: CDPSession
  ) {}

  async start(overLimit: () => void): Promise<void> {
    for (const event of ['Target.targetCreated', 'Target.targetInfoChanged'] as const)
      this.devtools.on(event, ({ targetInfo: { targetId, url } }) => {
        if (this.#addresses.set(targetId, url).size > LIMITS.windows) overLimit();
      });
    this.devtools.on('Target.targetDestroyed', ({ targetId }) => this.#addresses.delete(targetId));
    await this.devtools.send('Target.setDiscoverTargets', {
      discover: true,
      filter: [{ type: 'page' }],
    });
    this.#stack = [await this.context.newPage()];
  }

  get current(): Page {
    return this.#stack.findLast((page) => !page.isClosed()) ?? this.#stack[0]!;
  }

  /** Those that pages have opened since the last tidying. */
  get fresh(): Page[] {
    return this.context.pages().filter((page) => !this.#stack.includes(page) && page.url() !== '');
  }

  /** Closes the fresh windows, but for the first if it is to be used from now on. */
  async tidy(enterFresh: boolean): Promise<void> {
    const { fresh } = this;
    if (enterFresh) this.#stack.push(...fresh.splice(0, 1));
    const blank = [...this.#addresses].filter(([, url]) => url === '');
    await Promise.allSettled([
      ...fresh.map((page) => page.close()),
      ...blank.map(([targetId]) => this.devtools.send('Target.closeTarget', { targetId })),
    ]);
  }

  /** Closes the window in use, unless it is the first. Tells whether it did. */
  async leave(): Promise<boolean> {
    if (this.current === this.#stack[0]) return false;
    await this.current.close();
    return true;
  }

  /** Closes the windows that were opened from the one at `url`. Tells whether there were any. */
  async returnTo(url: string): Promise<boolean> {
    const index = this.#stack.findIndex((page) => page.url() === url);
    const above = index < 0 ? [] : this.#stack.splice(index + 1);
    await Promise.allSettled(above.map((page) => page.close()));
    return above.length > 0;
  }
}
