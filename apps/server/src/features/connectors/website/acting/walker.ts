import { clearView, type Errand } from './errand';
import { urlOf, type Leg, type Trail } from './memory';
import type { Caught } from '../browser/catcher';
import { dialogCloser, wayBack } from '../deciding/overlays';
import { filterButton, targetOf, type Step, type Target } from '../deciding/steps';
import { fieldWords } from '../deciding/words';

const MOST_SCROLLS = 30;

/** Finds its way back to views that it has left. */
export class Walker {
  constructor(private readonly errand: Errand) {}

  /** Takes a step from the end of a trail. Undefined if the way there, or the step, is gone. */
  async step(
    trail: Trail,
    step: Step,
    kind: Leg['kind']
  ): Promise<{ trail: Trail; files: Caught[] } | undefined> {
    const target = await this.find(trail, step, kind);
    if (!target) return undefined;
    const files = await this.#use(target);
    return { files, trail: this.extend(trail, step, kind) };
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
      ({ step, kind }) => (kind === 'lead' || kind === 'branch') && targetOf(step, view)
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
    const button = list && after.text === before.text && filterButton(list, after);
    return button ? tab.press(button) : [];
  }
}

/** The steps that were taken after the address last changed. */
function tailOf(trail: Trail): Leg[] {
  const { start, legs } = trail;
  return legs.slice(
    legs.findLastIndex(({ url }, index) => url !== (legs[index - 1]?.url ?? start)) + 1
  );
}
