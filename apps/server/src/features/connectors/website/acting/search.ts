import { DAY } from '@docvault/protocol';
import { hash } from 'node:crypto';

import type { Door } from './door';
import { clearView, Stuck, type Errand } from './errand';
import type { Leg, Trail } from './memory';
import { isDocument, Taker, type Spot, type Taken } from './taker';
import { Walker } from './walker';
import { RunFailure } from '../../kit/connector';
import { outageOf } from '../deciding/gates';
import { isNewestFirst, itemsOf, type Item } from '../deciding/items';
import {
  contractsOf,
  freeControls,
  LAST_SURE_RANK,
  leadsOf,
  nextPage,
  periodsOf,
  yearOf,
  type Lead,
} from '../deciding/moves';
import { isAboutDocuments } from '../deciding/offers';
import { listsRecords, saysThereIsNothing } from '../deciding/pages';
import { domainOf } from '../deciding/safety';
import { stepTo, type Target } from '../deciding/steps';
import { saying } from '../deciding/words';
import { LIMITS } from '../view/limits';
import type { Control } from '../view/view';

const SURVEY_EVERY = 30 * DAY;
const MOST_LEADS_IN_A_ROW = 4;
const MOST_DOUBTFUL_LEADS = 15;
/** A list whose rows lead to nothing this many times running is not one of documents. */
const MOST_BARREN_ROWS = 8;

interface Stop extends Spot {
  /** Of the lead that led here. */
  rank: number;
  items: Item[];
  controls: Control[];
}

type Finds = AsyncGenerator<Taken, void>;

function upTo(trail: Trail, ...kinds: Leg['kind'][]): Trail {
  return {
    ...trail,
    legs: trail.legs.slice(0, trail.legs.findLastIndex(({ kind }) => kinds.includes(kind)) + 1),
  };
}
const lastStep = (trail: Trail, ...kinds: Leg['kind'][]): string =>
  JSON.stringify(upTo(trail, ...kinds).legs.at(-1)?.step ?? '');
/** The pages and years of one list are one place. */
const placeOf = (trail: Trail): string =>
  `${trail.start} ${lastStep(trail, 'lead')} ${lastStep(trail, 'branch')}`;

/** Goes through a customer area. A survey follows every lead, and other runs go where it found something. */
export class Search {
  readonly #walker: Walker;
  readonly #taker: Taker;
  readonly #seenViews = new Set<string>();
  readonly #followed = new Set<string>();
  readonly #places = new Map<string, Trail>();
  /** For each place, the newest year in which it has a document that an earlier run took. */
  readonly #knownUpTo = new Map<string, number>();
  readonly #count = { pages: 0, doubtful: 0, current: 0, total: 0 };
  /** The best rank of a page that said it was empty, and of one that said nothing. */
  readonly #ranks = { empty: Infinity, mute: Infinity };
  #isSurvey = false;
  #hasFound = false;
  #setback: RunFailure | undefined;

  constructor(
    private readonly errand: Errand,
    private readonly door: Door,
    isFetched: (identity: string) => Promise<boolean>
  ) {
    this.#walker = new Walker(errand);
    this.#taker = new Taker(errand, this.#walker, isFetched);
  }

  /** `shown` is the trail of the page in use, if the user has just pointed to it. */
  async *documents(shown?: Trail): Finds {
    const { memory, clock, tab } = this.errand;
    const { surveyedAt = -Infinity, home } = memory;
    const isRoutine = clock.now() - surveyedAt < SURVEY_EVERY && !shown;
    memory.surveyedAt = undefined;
    this.#isSurvey = !isRoutine;
    if (shown) yield* this.#visit(shown, 0);
    for (const trail of [...memory.shown, ...memory.places].filter((each) => each !== shown))
      if (await this.#walker.revisit(trail)) yield* this.#visit(trail, 0);
      else this.#isSurvey = true;

    if (this.#isSurvey || !this.#isAnswered) {
      if (!this.#isSurvey || isRoutine) this.#seenViews.clear();
      this.#isSurvey = true;
      const root = { start: home ?? tab.page.url(), legs: [] };
      if (await this.#walker.revisit(root)) yield* this.#visit(root, Infinity);
    }
    if (this.#places.size > 0) memory.places = [...this.#places.values()];
    if (this.#setback)
      throw this.#hasFound && this.#setback instanceof Stuck
        ? new RunFailure('incomplete')
        : this.#setback;
    if (!this.#isAnswered) throw new Stuck('noDocuments');
    memory.surveyedAt = this.#isSurvey ? clock.now() : surveyedAt;
  }

  /** An empty list of credit notes does not explain a page of invoices that was not understood. */
  get #isAnswered(): boolean {
    return (
      this.#hasFound || (this.#ranks.empty < Infinity && this.#ranks.empty <= this.#ranks.mute)
    );
  }

  async *#visit(trail: Trail, rank: number): Finds {
    const stop = await this.#arrive(trail, rank);
    if (!stop) return;
    const leads = this.#leadsFrom(stop);
    const sure = leads.filter((lead) => lead.rank <= LAST_SURE_RANK);
    // A home page shows a few documents in other words than their own list does.
    if (rank > LAST_SURE_RANK) yield* this.#followLeads(stop, sure);
    yield* this.#goThroughList(stop);
    yield* this.#followLeads(stop, sure);
    for (const target of contractsOf(stop.view, stop.controls, this.#isListing(stop)))
      yield* this.#follow(
        stop,
        target,
        'branch',
        'control' in target && target.control.href ? '' : lastStep(trail, 'lead')
      );
    yield* this.#followLeads(stop, leads.slice(sure.length));
  }

  #isListing({ rank, view }: Pick<Stop, 'rank' | 'view'>): boolean {
    return rank <= LAST_SURE_RANK || isAboutDocuments(view);
  }

  /** Undefined where there is nothing to do. */
  async #arrive(trail: Trail, rank: number): Promise<Stop | undefined> {
    if (!(await this.#getPast(rank))) return undefined;
    const view = await clearView(this.errand);
    const state = [
      view.url,
      view.text,
      view.fields.map(({ options }) => options),
      view.controls.length,
    ];
    const signature = hash('sha256', JSON.stringify(state));
    if (this.#seenViews.has(signature)) return undefined;
    this.#seenViews.add(signature);

    const aboutDocuments = this.#isListing({ rank, view });
    const items = itemsOf(view, {
      aboutDocuments,
      inDetail: false,
      taught: this.errand.memory.taught,
    });
    const outage = items.length === 0 && outageOf(view);
    if (outage === 'rateLimited') throw new RunFailure(outage);
    if (outage && (rank <= LAST_SURE_RANK || (view.status >= 500 && trail.legs.length === 0)))
      this.#setback ??= new RunFailure(outage);
    else if (aboutDocuments && items.length === 0 && saysThereIsNothing(view)) {
      this.#ranks.empty = Math.min(this.#ranks.empty, rank, LAST_SURE_RANK + 1);
      this.#remember(trail);
    } else if (listsRecords(view)) this.#ranks.mute = Math.min(this.#ranks.mute, rank);
    return { trail, view, rank, items, controls: freeControls(view, items) };
  }

  /** A site may ask for the password, or a code, only at the documents. */
  async #getPast(rank: number): Promise<boolean> {
    const gate = this.door.gateIn(await this.errand.tab.view());
    if (!gate) return true;
    if (rank > LAST_SURE_RANK) return rank === Infinity;
    try {
      await this.door.pass();
      return true;
    } catch (error) {
      if (!(error instanceof Stuck)) throw error;
      if (!this.#hasFound || error.obstacle === 'unclearSignIn') this.#setback ??= error;
      return false;
    }
  }

  /** A site may keep the chosen contract in its session, so the way is remembered up to the choice. */
  #remember(trail: Trail): void {
    const end = trail.legs.findIndex(({ kind }) => kind === 'branch');
    const place = upTo({ ...trail, legs: end < 0 ? trail.legs : trail.legs.slice(0, end) }, 'lead');
    const key = JSON.stringify(place);
    if (!this.errand.memory.shown.some((shown) => JSON.stringify(shown) === key))
      this.#places.set(key, place);
    this.door.inDoubt = false;
  }

  #noteFind(trail: Trail): void {
    this.#hasFound = true;
    this.#remember(trail);
  }

  async *#goThroughList(stop: Stop): Finds {
    const { trail, view, items, controls, rank } = stop;
    const place = placeOf(trail);
    const hasNews = yield* this.#takeItems(stop);
    const isCaughtUp = !this.#isSurvey && this.#knownUpTo.has(place) && isNewestFirst(items);
    if ((hasNews || listsRecords(view)) && this.#isListing(stop) && !isCaughtUp) {
      const page = trail.legs.length - upTo(trail, 'lead', 'branch', 'period').legs.length + 1;
      const control = nextPage(controls, page);
      if (control) yield* this.#follow(stop, { control }, 'page', String(this.#count.pages));
      else if (await this.#grows(stop)) yield* this.#visit(trail, rank);
    }
    for (const target of this.#isListing(stop) ? periodsOf(view, controls) : [])
      if (this.#isSurvey || yearOf(target) > (this.#knownUpTo.get(place) ?? -1))
        yield* this.#follow(stop, target, 'period', place);
  }

  async #grows({ view }: Stop): Promise<boolean> {
    const { tab } = this.errand;
    await tab.goBackTo(view.url);
    if (tab.page.url() !== view.url) return false;
    await tab.scrollToEnd();
    const hasGrown = (await tab.view()).text !== view.text;
    if (hasGrown) this.#countPage();
    return hasGrown;
  }

  /** Tells whether the view has any row that this run had not met. */
  async *#takeItems(stop: Stop): AsyncGenerator<Taken, boolean> {
    const { trail, rank } = stop;
    const place = placeOf(trail);
    const unmet = this.#taker.meet(stop.items, place);
    const fresh: Item[] = [];
    for (const item of unmet) {
      if (!(await this.#taker.isKnown(item))) fresh.push(item);
      else {
        this.#noteFind(trail);
        this.#knownUpTo.set(
          place,
          Math.max(this.#knownUpTo.get(place) ?? 0, parseInt(item.marks.date ?? '0', 10))
        );
      }
    }
    const count = this.#count;
    count.total += fresh.length;
    let barren = 0;
    for (const item of fresh) {
      count.current++;
      if (barren >= MOST_BARREN_ROWS && item.way !== 'file') continue;
      await this.errand.run.report({
        step: 'fetching',
        current: count.current,
        total: count.total,
      });
      const outcome = yield* this.#taker.take(stop, item, place);
      barren = outcome === 'nothing' ? barren + 1 : 0;
      if (outcome === 'taken') this.#noteFind(trail);
      if (outcome === 'missed') this.#setback ??= new RunFailure('incomplete');
      if (typeof outcome === 'object') yield* this.#visit(outcome.list, rank);
    }
    if (fresh.length > 0) await this.errand.run.report({ step: 'looking' });
    return unmet.length > 0;
  }

  #leadsFrom({ trail, view, controls }: Stop): Lead[] {
    const kinds = trail.legs.map(({ kind }) => kind);
    const isWithinList = ['page', 'period'].includes(kinds.at(-1) ?? '');
    const depth = kinds.length - kinds.lastIndexOf('branch') - 1;
    if (
      isWithinList ||
      depth >= MOST_LEADS_IN_A_ROW ||
      !(this.#isSurvey || kinds.includes('branch'))
    )
      return [];
    const domains = [...this.errand.trust.domains, domainOf(this.errand.memory.home ?? view.url)];
    return leadsOf(controls, (address) => domains.includes(domainOf(address))).filter(
      ({ control }) => control.href !== view.url
    );
  }

  async *#followLeads(stop: Stop, leads: Lead[]): Finds {
    for (const { control, rank } of leads) {
      const isDoubtful = rank > LAST_SURE_RANK;
      if (
        isDoubtful &&
        (this.#hasFound || this.#count.doubtful >= MOST_DOUBTFUL_LEADS || this.#ranks.empty === 0)
      )
        return;
      yield* this.#follow({ ...stop, rank }, { control }, 'lead', lastStep(stop.trail, 'branch'));
    }
  }

  /** Each target is followed once within its `scope`. */
  async *#follow(
    { trail, view, rank }: Stop,
    target: Target,
    kind: Leg['kind'],
    scope: string
  ): Finds {
    const step = stepTo(target, view);
    const control = 'control' in target ? target.control : undefined;
    const id = JSON.stringify([
      kind,
      scope,
      control?.href ?? (control && kind === 'period' ? [saying(control), control.opensMenu] : step),
    ]);
    if (this.#followed.has(id)) return;
    this.#followed.add(id);
    this.#countPage();
    if (kind === 'lead' && rank > LAST_SURE_RANK) this.#count.doubtful++;
    const arrival = await this.#walker.step(trail, step, kind);
    if (!arrival) {
      if (kind === 'page') this.#setback ??= new RunFailure('incomplete');
      return;
    }
    // "My certificate" may be a page, or the document itself.
    const file = arrival.files.find(isDocument);
    const [item] =
      control && file && this.errand.tab.page.url() === view.url
        ? itemsOf(
            { ...view, controls: [control] },
            { aboutDocuments: true, inDetail: true, taught: [] }
          )
        : [];
    if (!file || !item) return yield* this.#visit(arrival.trail, rank);
    this.#noteFind(trail);
    if (this.#taker.meet([item], placeOf(trail)).length > 0)
      yield { identity: item.identity, item, file };
  }

  #countPage(): void {
    if (++this.#count.pages > LIMITS.pages) throw new RunFailure('limitReached');
  }
}
