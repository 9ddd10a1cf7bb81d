import { SECOND, type SiteInput, type SiteScreen } from '@docvault/protocol';
import { Mutex } from 'async-mutex';
import { hash } from 'node:crypto';

import { Lesson } from './lesson';
import { Stuck, type Errand } from '../acting/errand';
import type { Trail } from '../acting/trail';
import { typeCredentials } from '../acting/typing';
import { ask, framesOf } from '../browser/agent';
import { within } from '../browser/within';
import { signInFormOf } from '../deciding/forms';
import { objectionTo } from '../deciding/safety';
import { LIMITS } from '../view/limits';

/** Under the five seconds that another node waits for an answer. */
const PATIENCE_MS = 4 * SECOND;

/** The run's browser, in the user's hands. */
export class TakeOver {
  readonly #lesson: Lesson;
  readonly #turns = new Mutex();
  #shot: Promise<Buffer | undefined> | undefined;
  /** Until then, a keyboard would only hide the page. */
  #hasTapped = false;
  #cancelIdleLimit: (() => void) | undefined;
  #end: (isDone: boolean) => void = () => undefined;

  constructor(private readonly errand: Errand) {
    this.#lesson = new Lesson(errand);
  }

  /** Gives the way to the page on which the user has said that the documents are. */
  async untilDone(halted: AbortSignal): Promise<Trail> {
    halted.throwIfAborted();
    const giveUp = (): void => this.#end(false);
    halted.addEventListener('abort', giveUp);
    const cancelLimit = this.errand.clock.after(LIMITS.takeOverMs, giveUp);
    this.#restartIdleLimit();
    const isDone = await new Promise<boolean>((resolve) => (this.#end = resolve));
    cancelLimit();
    this.#cancelIdleLimit?.();
    if (!isDone) throw new Stuck('takeOverEnded');
    // The last tap may still be at work.
    return this.#lesson.conclude(await this.errand.tab.linger(LIMITS.paceMs));
  }

  async look(knownTag = ''): Promise<SiteScreen> {
    const { tab, trust } = this.errand;
    if (tab.windows.fresh.length > 0) await tab.windows.tidy(true);
    const { page } = tab;
    // However many ask, one picture is taken at a time.
    this.#shot ??= within(
      PATIENCE_MS,
      page.screenshot({ type: 'jpeg', quality: 60, caret: 'initial', timeout: PATIENCE_MS })
    ).finally(() => (this.#shot = undefined));
    const [shot, focuses] = await Promise.all([
      this.#shot,
      Promise.all(framesOf(page).map((frame) => ask(frame, 'focus', [], { ms: SECOND }))),
    ]);
    const tag = shot ? hash('sha256', shot, 'base64url') : knownTag;
    return {
      address: page.url().slice(0, 2000),
      trusted: objectionTo([page.url()], trust) === undefined,
      focus:
        (['password', 'text'] as const).find((kind) => this.#hasTapped && focuses.includes(kind)) ??
        null,
      tag,
      picture: shot && tag !== knownTag ? shot.toString('base64') : null,
    };
  }

  /** Tells whether it could be done. */
  async act(input: SiteInput): Promise<boolean> {
    this.#restartIdleLimit();
    if (input.kind === 'cancel') this.#end(false);
    const acting = this.#turns.runExclusive(() => within(LIMITS.requestMs, this.#perform(input)));
    return (await within(PATIENCE_MS, acting)) !== false;
  }

  #restartIdleLimit(): void {
    this.#cancelIdleLimit?.();
    this.#cancelIdleLimit = this.errand.clock.after(LIMITS.takeOverIdleMs, () => this.#end(false));
  }

  async #perform(input: SiteInput): Promise<unknown> {
    const { tab } = this.errand;
    const { page } = tab;
    switch (input.kind) {
      case 'tap':
        this.#hasTapped = true;
        await this.#noteTap(input.x, input.y);
        return page.mouse.click(input.x, input.y);
      case 'scroll':
        await page.mouse.move(input.x, input.y);
        return page.mouse.wheel(input.right, input.down);
      case 'type':
        for (let count = 0; count < input.erase; count++) await page.keyboard.press('Backspace');
        return page.keyboard.type(input.text);
      case 'enter':
        this.#lesson.noteTap(await tab.glance(), undefined);
        return page.keyboard.press('Enter');
      case 'back':
        return (await tab.windows.leave()) || ask(page.mainFrame(), 'goBack', []);
      case 'fill':
        return this.#fill();
      case 'done':
        return this.#end(true);
    }
  }

  async #noteTap(x: number, y: number): Promise<void> {
    const { tab } = this.errand;
    await tab.collectFiles();
    const view = await tab.glance();
    const ids = (await ask(tab.page.mainFrame(), 'idsAt', [x, y])) ?? [];
    const [control] = ids.flatMap((id) => view.controls.find((each) => each.id === id) ?? []);
    this.#lesson.noteTap(view, control);
  }

  /** Under the same rules as in any run. */
  async #fill(): Promise<boolean> {
    const view = await this.errand.tab.glance();
    const form = signInFormOf(view);
    return form !== undefined && typeCredentials(this.errand, view, form).catch(() => false);
  }
}
