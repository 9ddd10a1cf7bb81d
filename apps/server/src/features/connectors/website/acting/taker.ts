import { DAY, SECOND } from '@docvault/protocol';
import { hash } from 'node:crypto';

import { clearView, type Errand } from './errand';
import type { Trail } from './memory';
import type { Walker } from './walker';
import { RunFailure } from '../../kit/connector';
import type { Caught } from '../browser/catcher';
import { gateOf, outageOf } from '../deciding/gates';
import { itemsOf, repeats, type Item } from '../deciding/items';
import { WAYS } from '../deciding/offers';
import { dialogCloser } from '../deciding/overlays';
import { isDocumentItself } from '../deciding/pages';
import { stepTo } from '../deciding/steps';
import { LIMITS } from '../view/limits';
import type { View } from '../view/view';

export interface Taken {
  identity: string;
  item: Item;
  file: Caught;
}

export interface Spot {
  trail: Trail;
  view: View;
}

/** `list`: the row led to a list of its own. */
type Outcome = 'taken' | 'nothing' | 'missed' | { list: Trail };

/** An order's page, the invoice's page, and then its file. */
const DEEPEST = 2;
const MOST_SETTLED = 5000;
/** After this, an order that has no invoice will get none. */
const SETTLES_AFTER = 90 * DAY;
const SLOW_FILE_SECONDS = 4;

const digest = (text: string): string => hash('sha256', text, 'base64url').slice(0, 12);
const startOf = ({ content }: Caught): string => content.toString('latin1', 0, 1024);
export const isDocument = (file: Caught): boolean =>
  file.content === 'tooLarge' || startOf(file).includes('%PDF-');
const isErrorPage = (file: Caught): boolean => /^\s*($|<!doctype|<html|\{)/i.test(startOf(file));

/** Takes the document behind each row, once. */
export class Taker {
  readonly #met: { item: Item; place: string }[] = [];
  readonly #served = new Map<string, string>();
  #presses = 0;

  constructor(
    private readonly errand: Errand,
    private readonly walker: Walker,
    private readonly isFetched: (identity: string) => Promise<boolean>
  ) {}

  /** Those that this run has not met before, in these words or others. */
  meet(items: Item[], place: string): Item[] {
    return items.filter(
      (item) =>
        !this.#met.some((met) => repeats(item, met.item, met.place === place)) &&
        this.#met.push({ item, place })
    );
  }

  async isKnown(item: Item): Promise<boolean> {
    if (this.errand.memory.settled.includes(this.#digestOf(item))) return true;
    // Behind any other row there may by now be a second document.
    return (item.way === 'file' || item.way === 'named') && this.isFetched(this.#identityOf(item));
  }

  async *take(spot: Spot, item: Item, place: string): AsyncGenerator<Taken, Outcome> {
    if (++this.#presses > LIMITS.documents) throw new RunFailure('limitReached');
    const outcome = yield* this.#open(spot, item, {
      place,
      list: spot.view,
      row: item,
      identity: this.#identityOf(item),
      depth: 0,
    });
    const { memory, clock, tab } = this.errand;
    const closer =
      item.way !== 'file' && typeof outcome === 'string' && dialogCloser(await tab.view());
    if (closer) await tab.press(closer);
    const isOld = Date.parse(item.marks.date ?? '') < clock.now() - SETTLES_AFTER;
    if (
      outcome === 'taken' ||
      (outcome === 'nothing' && isOld && item.way === 'view' && this.#served.size > 0)
    )
      memory.settled = [...memory.settled.slice(1 - MOST_SETTLED), this.#digestOf(item)];
    return outcome;
  }

  /** "Your latest bill", with no date, is another document each month. */
  #identityOf({ identity, isTeaser, marks }: Item): string {
    const month = new Date(this.errand.clock.now()).toISOString().slice(0, 7);
    return isTeaser && !marks.date && !marks.number ? `${identity}|${month}` : identity;
  }

  #digestOf(item: Item): string {
    return digest(`${this.#identityOf(item)} ${item.way === 'file' ? '' : item.wording}`);
  }

  async *#open(
    { trail, view }: Spot,
    item: Item,
    descent: Descent
  ): AsyncGenerator<Taken, Outcome> {
    const { tab } = this.errand;
    const { identity, list, row, depth } = descent;
    const step = stepTo(item, view);
    const target = (await tab.stillHas(item.control))
      ? item
      : await this.walker.find(trail, step, 'detail');
    if (!target || 'list' in target) return 'missed';
    const before = target === item ? view : await tab.view();
    let files = await tab.press(target.control, true);
    for (
      let waited = 0;
      files.length === 0 && item.way === 'file' && waited < SLOW_FILE_SECONDS;
      waited++
    ) {
      if (
        this.#offeredIn(await tab.view(), before, descent).length > 0 ||
        (await tab.view()).status >= 400
      )
        break;
      files = await tab.linger(SECOND, true);
    }
    const described = {
      ...row,
      type: item.type ?? row.type,
      name: item.kind === row.kind ? row.name : item.name,
    };
    const file = files.find(isDocument);
    if (file) {
      if (!this.#wasServed(file, descent.place)) yield { identity, item: described, file };
      return 'taken';
    }
    if (files.length > 0) return files.some(isErrorPage) ? 'missed' : 'nothing';

    const opened = {
      trail: this.walker.extend(trail, step, 'detail'),
      view: await clearView(this.errand),
    };
    if (opened.view.status >= 400 || gateOf(opened.view, false)?.kind === 'signIn') return 'missed';
    const inner = depth < DEEPEST ? this.#offeredIn(opened.view, before, descent) : [];
    const dates = new Set(
      inner.filter(({ kind }) => kind === inner[0]!.kind).map(({ marks }) => marks.date)
    );
    if (depth === 0 && dates.size > 2) return { list: opened.trail };
    if (inner.length > 0) return yield* this.#openEach(opened, inner, descent);
    if (
      isDocumentItself(list, opened.view) &&
      (item.way !== 'file' || opened.view.url !== before.url)
    ) {
      yield { identity, item: described, file: { content: await tab.print() } };
      return 'taken';
    }
    return item.way === 'file' || outageOf(opened.view) ? 'missed' : 'nothing';
  }

  /** The row's own document has the row's identity, whichever way it is reached. */
  async *#openEach(opened: Spot, items: Item[], descent: Descent): AsyncGenerator<Taken, Outcome> {
    const own =
      items.find(({ kind }) => kind === descent.row.kind) ??
      (descent.depth > 0 ? items[0] : undefined);
    const outcomes: Outcome[] = [];
    for (const item of items) {
      const identity = item === own ? descent.identity : `${descent.identity}>${item.identity}`;
      const deeper = { ...descent, identity, depth: descent.depth + 1 };
      const { href } = item.control;
      const isElsewhere =
        href &&
        this.#met.some((met) => met.place !== descent.place && met.item.control.href === href);
      outcomes.push(
        isElsewhere || (await this.isFetched(identity))
          ? 'taken'
          : yield* this.#open(opened, item, deeper)
      );
    }
    return (['missed', 'taken'] as const).find((each) => outcomes.includes(each)) ?? 'nothing';
  }

  /** What a press has brought up, without the other documents that the page goes on listing. */
  #offeredIn(view: View, before: View, { row }: Descent): Item[] {
    const { taught } = this.errand.memory;
    const shownBefore = new Map(before.controls.map((each) => [each.id, each]));
    const controls = view.controls.filter(({ id, visible, around, href }) => {
      const old = shownBefore.get(id);
      // One dialog often serves every row.
      return !old || (visible && (!old.visible || old.around !== around || old.href !== href));
    });
    const isListed = (item: Item): boolean =>
      this.#met.some(({ item: met }) =>
        met === row
          ? view.url === before.url &&
            item.identity === met.identity &&
            item.control.text === met.control.text
          : item.identity === met.identity && item.control.row?.shape === met.control.row?.shape
      );
    const items = itemsOf(
      { ...view, controls },
      { aboutDocuments: true, inDetail: true, taught }
    ).filter((item) => !isListed(item) && !item.isTeaser);
    const rank = ({ way }: Item): number => WAYS.indexOf(way);
    return items.filter(
      (item) => !items.some((other) => other.kind === item.kind && rank(other) < rank(item))
    );
  }

  /** An order and the list of invoices may each give the same file, made anew each time. */
  #wasServed({ name = '' }: Caught, place: string): boolean {
    const servedAt = this.#served.get(name) ?? place;
    this.#served.set(name, servedAt);
    return (
      servedAt !== place && /\d{3}/.test(name.replace(/20\d\d[-_]?\d\d([-_]?\d\d)?(?!\d)/, ''))
    );
  }
}

/** The way down from one row of a list. */
interface Descent {
  place: string;
  list: View;
  row: Item;
  identity: string;
  depth: number;
}
