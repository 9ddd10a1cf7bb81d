import { SECOND } from '@docvault/protocol';
import { setTimeout as sleep } from 'node:timers/promises';
import type { BrowserContext, ElementHandle, Frame, Page } from 'playwright-core';

import { addressOf, ask, elementOf, framesOf, readFrames } from './agent';
import type { Catcher, Caught } from './catcher';
import type { Gateway } from './gateway';
import { Settling } from './settling';
import type { Windows } from './windows';
import { within } from './within';
import { connectionFailure, RunFailure } from '../../kit/connector';
import { LIMITS } from '../view/limits';
import type { Control, Field, View } from '../view/view';

const MOST_CONTROLS = 3000;

/** A person's hands and eyes on a website. It decides nothing. */
export class Tab {
  readonly #settling: Settling;
  readonly #frames = new WeakMap<Control | Field, Frame>();
  readonly #statuses = new WeakMap<Frame, number>();
  #view: View | undefined;
  #lastRead: Control[] = [];
  /** What the page has said in a dialog since the last act. */
  #alert = '';
  #lastAct = -Infinity;

  constructor(
    context: BrowserContext,
    readonly windows: Windows,
    readonly catcher: Catcher,
    private readonly gateway: Gateway,
    private readonly halted: AbortSignal
  ) {
    this.#settling = new Settling(context, windows, catcher, halted);
    context.on('dialog', (dialog) => {
      this.#alert = dialog.message();
      // Dismissing "Leave this page?" would mean staying on it.
      within(SECOND, dialog.type() === 'beforeunload' ? dialog.accept() : dialog.dismiss());
    });
    context.on('page', (page) => {
      page.on('download', (download) => within(LIMITS.requestMs, catcher.addFrom(download.url())));
      page.on('response', (response) => {
        if (response.request().isNavigationRequest() && response.status() !== 204)
          this.#statuses.set(response.frame(), response.status());
      });
    });
  }

  get page(): Page {
    return this.windows.current;
  }

  /** The page as it was after the last act. */
  async view(): Promise<View> {
    return (this.#view ??= await this.glance());
  }

  async glance(): Promise<View> {
    const { page } = this;
    const frames = framesOf(page);
    const parts = await readFrames(frames);
    this.halted.throwIfAborted();
    for (const part of parts.flatMap(({ controls, fields }) => [...controls, ...fields]))
      this.#frames.set(part, frames[part.frame]!);
    this.#lastRead = parts.flatMap(({ controls }) => controls).slice(0, MOST_CONTROLS);
    return {
      url: page.url(),
      status: page.url().startsWith('chrome-error:')
        ? 502
        : (this.#statuses.get(page.mainFrame()) ?? 200),
      frames: frames.map(addressOf),
      title: parts[0]?.title ?? '',
      text: [...parts.map(({ text }) => text), this.#alert].join('\n'),
      headings: parts.flatMap(({ headings }) => headings),
      controls: this.#lastRead,
      fields: parts.flatMap(({ fields }) => fields),
      widgets: parts.flatMap(({ widgets }) => widgets),
    };
  }

  /** Does something, at a person's pace, and waits for what follows. Gives the files that came. */
  async act(work: () => Promise<unknown>, forFile = false): Promise<Caught[]> {
    await sleep(Math.max(0, this.#lastAct + LIMITS.paceMs - performance.now()));
    this.#lastAct = performance.now();
    this.#alert = '';
    await this.collectFiles();
    this.catcher.take();
    await this.windows.tidy(false);
    return this.#outcomeOf(work, forFile);
  }

  async collectFiles(): Promise<void> {
    await this.#settling.collectFiles();
  }

  /** Gives the page more time. */
  linger(ms: number, forFile = false): Promise<Caught[]> {
    return this.#outcomeOf(() => sleep(ms), forFile);
  }

  async #outcomeOf(work: () => Promise<unknown>, forFile: boolean): Promise<Caught[]> {
    const before = this.page.url();
    await this.#settling.after(work, forFile);
    const files = this.catcher.take();
    const hasStayed = this.page.url() === before;
    // A window that opens beside a new page is an advertisement.
    await this.windows.tidy(hasStayed && files.length === 0);
    this.#view = undefined;
    return files;
  }

  async goto(url: string): Promise<void> {
    let failure: RunFailure | undefined;
    await this.act(() =>
      this.page.goto(url, { waitUntil: 'commit', timeout: LIMITS.requestMs }).then(
        (response) =>
          (failure = response?.status() === 502 ? this.#refusalOf(response.url()) : undefined),
        (error: Error) =>
          (failure =
            this.#refusalOf(url) ?? connectionFailure(/ERR_\w+/.exec(error.message)?.[0] ?? ''))
      )
    );
    if (failure) throw failure;
  }

  #refusalOf(url: string): RunFailure | undefined {
    return this.gateway.refusalOf(new URL(url).hostname);
  }

  /** Spares reading a long list again after each of its files. */
  async stillHas(control: Control): Promise<boolean> {
    const frame = this.#frames.get(control)!;
    return (
      frame.page() === this.page &&
      this.#lastRead.includes(control) &&
      ((await ask(frame, 'isUnchanged', [control.id])) ?? false)
    );
  }

  press(control: Control, forFile = false): Promise<Caught[]> {
    const frame = this.#frames.get(control)!;
    return this.act(async () => {
      const aim = await ask(frame, 'aim', [control.id]);
      // What is covered, or in a closed menu, is told of the click, so that nothing else is hit.
      if (aim !== 'clear' || frame.parentFrame()) return ask(frame, 'click', [control.id]);
      return this.#use(control, (element) => element.click({ force: true, noWaitAfter: true }));
    }, forFile);
  }

  choose(list: Field, label: string): Promise<Caught[]> {
    return this.act(() =>
      this.#use(list, (element) => element.selectOption({ label }, { force: true }))
    );
  }

  /** Tells whether the field took the text. */
  async fill(field: Field, text: string): Promise<boolean> {
    this.#view = undefined;
    const value = await this.#use(field, async (element) => {
      // Some fields are read-only until they have the focus, and some forms listen only for keys.
      await element.focus();
      await element.fill(text.length > 1 ? text : '');
      await element.press(text.length > 1 ? 'End' : text, { noWaitAfter: true });
      return element.inputValue();
    });
    return Boolean(value);
  }

  async tick(box: Field): Promise<void> {
    await ask(this.#frames.get(box)!, 'click', [box.id]);
  }

  pressEnter(field: Field): Promise<Caught[]> {
    return this.act(() =>
      this.#use(field, (element) => element.press('Enter', { noWaitAfter: true }))
    );
  }

  /** Tells whether there was anything to scroll. */
  async scrollToEnd(): Promise<boolean> {
    let moved = false;
    await this.#outcomeOf(async () => {
      moved = (
        await Promise.all(framesOf(this.page).map((frame) => ask(frame, 'scrollToEnd', [])))
      ).includes(true);
    }, false);
    return moved;
  }

  /** By closing windows, or through the history, which keeps a single-page app alive. */
  async goBackTo(url: string): Promise<void> {
    if (await this.windows.returnTo(url)) this.#view = undefined;
    else if (this.page.url() !== url)
      await this.#outcomeOf(() => ask(this.page.mainFrame(), 'goBackTo', [url]), false);
  }

  print(): Promise<Buffer> {
    return this.page.pdf({ format: 'A4', printBackground: true });
  }

  /** It is never tried again: an act that seems to have failed may have been done. */
  async #use<Result>(
    part: Control | Field,
    work: (element: ElementHandle) => Promise<Result>
  ): Promise<Result | undefined> {
    const element = await elementOf(this.#frames.get(part)!, part.id);
    return element && within(LIMITS.requestMs, work(element));
  }
}
