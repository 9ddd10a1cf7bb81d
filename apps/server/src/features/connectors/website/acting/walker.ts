import { clearView, type Errand } from './errand';
import { tailOf, urlOf, type Leg, type Trail } from './trail';
import { RunFailure } from '../../kit/connector';
import type { Caught } from '../browser/catcher';
import { dialogCloser, wayBack } from '../deciding/overlays';
import { countDates } from '../deciding/pages';
import { filterButton, stepTo, targetOf, type Step, type Target } from '../deciding/steps';
import { fieldWords, newLines, saying } from '../deciding/words';
import { LIMITS } from '../view/limits';
import type { View } from '../view/view';

const MOST_SCROLLS = 30;

/** Moves between a site's views, and finds its way back to those that it has left. */
export class Walker {
  pages = 0;
  readonly #followed = new Set<string>();

  constructor(private readonly errand: Errand) {}

  /** Once within `scope`. */
  async followOnce(
    { trail, view }: { trail: Trail; view: View },
    wanted: Target,
    kind: Leg['kind'],
    scope: string
  ): Promise<{ trail: Trail; files: Caught[] } | 'followed' | 'gone'> {
    const step = stepTo(wanted, view);
    const control = 'control' in wanted ? wanted.control : undefined;
    // By its words too, since an address may hold a token that is new on each page.
    const words = control && kind === 'period' ? [saying(control), control.opensMenu] : step;
    const names = [words, control?.href ?? words].map((name) =>
      JSON.stringify([kind, scope, name])
    );
    if (names.some((name) => this.#followed.has(name))) return 'followed';
    for (const name of names) this.#followed.add(name);
    this.#countPage();
    const target = await this.find(trail, step, kind);
    if (!target) return 'gone';
    return { files: await this.#use(target), trail: this.extend(trail, step, kind) };
  }

  /** Whether a list gets longer when it is scrolled to its end. */
  async scrollsForMore(view: View): Promise<boolean> {
    const { url } = view;
    const { tab } = this.errand;
    await tab.goBackTo(url);
    if (tab.page.url() !== url) return false;
    await tab.scrollToEnd();
    const hasGrown = countDates(await tab.view()) > countDates(view);
    if (hasGrown) this.#countPage();
    return hasGrown;
  }

  #countPage(): void {
    if (++this.pages > LIMITS.pages) throw new RunFailure('limitReached');
  }

  async firstThatOpens(addresses: string[]): Promise<Trail | undefined> {
    for (const start of addresses)
      if (await this.revisit({ start, legs: [] })) return { start, legs: [] };
    return undefined;
  }

  /** The trail with a step that has just been taken. */
  extend({ start, legs }: Trail, step: Step, kind: Leg['kind']): Trail {
    return { start, legs: [...legs, { step, kind, url: this.errand.tab.page.url() }] };
  }

  /** Goes to the end of a trail, as far as is needed to have a step's control at hand. */
  async find(trail: Trail, step: Step, kind: Leg['kind']): Promise<Target | undefined> {
    const { tab } = this.errand;
    // A menu's entry is the same on every page, where "Next" is not.
    const isLocal = kind === 'page' || kind === 'detail';
    const atHand = async (): Promise<Target | undefined> =>
      targetOf(step, await tab.view(), kind === 'detail');
    if (isLocal) await tab.goBackTo(urlOf(trail));
    let target = !isLocal || tab.page.url() === urlOf(trail) ? await atHand() : undefined;
    for (const attempt of this.#waysBackTo(trail)) {
      if (target) break;
      if (await attempt()) target = await atHand();
      // A list that grows as it is scrolled has shrunk again.
      for (let count = 0; !target && kind === 'detail' && count < MOST_SCROLLS; count++) {
        if (tab.page.url() !== urlOf(trail) || !(await tab.scrollToEnd())) break;
        target = await atHand();
      }
    }
    return target;
  }

  /** Goes to a view that an earlier run found. Tells whether the way there still exists. */
  async revisit(trail: Trail): Promise<boolean> {
    const isThere = this.errand.tab.page.url() === urlOf(trail);
    if (isThere && (await this.#replay(tailOf(trail)))) return true;
    return (
      (await this.#replayFromMenu(trail)) ||
      (await this.#load(urlOf(trail), tailOf(trail))) ||
      this.#load(trail.start, trail.legs)
    );
  }

  /** The gentlest first: loading an address signs a visitor out of some single-page apps. */
  #waysBackTo(trail: Trail): (() => Promise<boolean>)[] {
    const { tab } = this.errand;
    const url = urlOf(trail);
    return [
      async () => {
        await tab.goBackTo(url);
        return tab.page.url() === url;
      },
      async () => {
        const view = await tab.view();
        const control = dialogCloser(view) ?? wayBack(view);
        if (control) await tab.press(control);
        return tab.page.url() === url;
      },
      async () =>
        tab.page.url() === url && this.#replay(tailOf(trail).filter(({ kind }) => kind !== 'lead')),
      () => this.#replayFromMenu(trail),
      () => this.#load(url, tailOf(trail)),
      () => this.#load(trail.start, trail.legs),
    ];
  }

  async #replayFromMenu({ legs }: Trail): Promise<boolean> {
    const view = await this.errand.tab.view();
    const from = legs.findLastIndex(
      ({ step, kind }) => (kind === 'lead' || kind === 'contract') && targetOf(step, view)
    );
    return from >= 0 && this.#replay(legs.slice(from));
  }

  async #load(url: string, legs: Leg[]): Promise<boolean> {
    if (!url.startsWith('http')) return false;
    await this.errand.tab.goto(url);
    return (await clearView(this.errand)).status < 400 && this.#replay(legs);
  }

  /** A step that is gone is passed over, since a banner or an open menu may have needed it. */
  async #replay(legs: Leg[]): Promise<boolean> {
    let isOnTrack = true;
    for (const { step, kind } of legs) {
      const target = targetOf(step, await clearView(this.errand), kind === 'detail');
      isOnTrack = target !== undefined;
      if (target) await this.#use(target);
    }
    return isOnTrack;
  }

  async #use(target: Target): Promise<Caught[]> {
    const { tab, run } = this.errand;
    run.progress();
    if ('control' in target) return tab.press(target.control);
    const before = await tab.view();
    await tab.choose(target.list, target.option);
    const after = await tab.view();
    const list = after.fields.find((field) => fieldWords(field) === fieldWords(target.list));
    const button =
      list &&
      newLines(before, after).every((line) => line === target.option) &&
      filterButton(list, after);
    return button ? tab.press(button) : [];
  }
}
