import { DAY } from '@docvault/protocol';
import { hash } from 'node:crypto';

import type { Door } from './door';
import { clearView, Stuck, type Errand } from './errand';
import { Findings } from './findings';
import type { Ledger } from './ledger';
import { Taker, type Spot, type Taken } from './taker';
import { contractOf, lastStep, legsSince, placeOf, type Leg, type Trail } from './trail';
import { Walker } from './walker';
import { RunFailure } from '../../kit/connector';
import { isDocument } from '../browser/catcher';
import { isNewestFirst, itemsOf, type Item } from '../deciding/items';
import { isOwnMenu, LAST_SURE_RANK, leadsOf, type Lead } from '../deciding/leads';
import {
  contractsOf,
  freeControls,
  nextPage,
  periodsOf,
  searchButton,
  startOf,
  tabsOf,
} from '../deciding/lists';
import { listsRecords } from '../deciding/pages';
import { domainOf } from '../deciding/safety';
import type { Target } from '../deciding/steps';
import { isAboutDocuments } from '../deciding/subjects';
import type { Control } from '../view/view';

const SURVEY_EVERY = 30 * DAY;
const MOST_LEADS_IN_A_ROW = 4;
const MOST_MENUS = 3;
const MOST_PAGES_IN_VAIN = 25;
/** A list is given up when this many rows, or pages, have led to nothing. */
const BARREN = { rows: 8, pages: 3 };

interface Stop extends Spot {
  /** Of the lead that led here. */
  rank: number;
  isListing: boolean;
  items: Item[];
  controls: Control[];
}

type Finds = AsyncGenerator<Taken, void>;

/** Goes through a customer area. A survey follows every lead, and other runs go where it found something. */
export class Search {
  readonly #walker: Walker;
  readonly #taker: Taker;
  readonly #findings: Findings;
  /** Views, and the rows of each place. */
  readonly #seen = new Set<string>();
  /** For each place, the date of the newest document that an earlier run took. */
  readonly #knownUpTo = new Map<string, string>();
  readonly #count = { current: 0, total: 0 };
  #isSurvey = false;

  constructor(
    private readonly errand: Errand,
    private readonly door: Door,
    private readonly ledger: Ledger
  ) {
    this.#walker = new Walker(errand);
    this.#taker = new Taker(errand, this.#walker, ledger);
    this.#findings = new Findings(errand.memory, door);
  }

  /** `shown` is the trail of the page in use, if the user has just pointed to it. */
  async *documents(shown?: Trail): Finds {
    const { memory, clock, tab, entry } = this.errand;
    const { surveyedAt = -Infinity, home = tab.page.url() } = memory;
    memory.surveyedAt = undefined;
    this.#isSurvey = shown !== undefined || clock.now() - surveyedAt > SURVEY_EVERY;
    let hasMoved = false;
    for (const trail of [...memory.shown, ...memory.places]) {
      if (trail === shown || (await this.#walker.revisit(trail))) yield* this.#visit(trail, 0);
      else hasMoved = true;
    }
    if (!this.#isSurvey && (hasMoved || !this.#findings.isAnswered)) {
      this.#isSurvey = true;
      this.#seen.clear();
    }
    const root = this.#isSurvey && (await this.#walker.firstThatOpens([home, entry]));
    if (root) yield* this.#visit(root, Infinity);
    this.#findings.conclude();
    // An account that is still empty has not shown where its documents will be.
    if (this.#findings.hasDocuments) memory.surveyedAt = this.#isSurvey ? clock.now() : surveyedAt;
  }

  async *#visit(trail: Trail, rank: number): Finds {
    const stop = await this.#arrive(trail, rank);
    if (!stop) return;
    const { view, controls } = stop;
    const leads = this.#leadsFrom(stop);
    const sure = leads.filter((lead) => lead.rank <= LAST_SURE_RANK);
    // A home page shows a few documents in other words than their own list does.
    if (rank > LAST_SURE_RANK) yield* this.#followLeads(stop, sure);
    yield* this.#takeItems(stop);
    if (stop.isListing || stop.items.length > 1) yield* this.#goThroughList(stop);
    yield* this.#followLeads(stop, sure);
    for (const target of contractsOf(view, controls)) {
      const isLink = 'control' in target && target.control.href;
      yield* this.#follow(stop, target, 'contract', isLink ? '' : lastStep(trail, 'lead'));
    }
    yield* this.#followLeads(stop, leads.slice(sure.length));
    if (trail.legs.length === 0) yield* this.#lookInMenus(stop, leads);
  }

  /** The customer's own menu may hold sections that show nowhere else. */
  async *#lookInMenus(home: Stop, leads: Lead[]): Finds {
    for (const { control, rank } of leads
      .filter((lead) => isOwnMenu(lead.control))
      .slice(0, MOST_MENUS)) {
      const arrival = await this.#walker.followOnce(
        home,
        { control },
        'lead',
        lastStep(home.trail, 'contract')
      );
      const menu = typeof arrival === 'object' && (await this.#arrive(arrival.trail, rank));
      if (menu) yield* this.#followLeads(menu, this.#leadsFrom(menu));
    }
  }

  /** Undefined where there is nothing to do. */
  async #arrive(trail: Trail, rank: number): Promise<Stop | undefined> {
    if (!(await this.#getPastGate(rank))) return undefined;
    const view = await clearView(this.errand);
    const contract = contractOf(trail);
    if (!this.#isNew(view.url, view.text, view.controls.length, contract)) return undefined;
    const isListing = rank <= LAST_SURE_RANK || isAboutDocuments(view);
    const { taught } = this.errand.memory;
    const items = itemsOf(view, { aboutDocuments: isListing, inDetail: false, taught, contract });
    return { trail, view, rank, isListing, items, controls: freeControls(view, items) };
  }

  #isNew(...what: unknown[]): boolean {
    const { size } = this.#seen;
    return this.#seen.add(hash('sha256', JSON.stringify(what))).size > size;
  }

  /** A site may ask for the password, or a code, only at the documents. */
  async #getPastGate(rank: number): Promise<boolean> {
    if (!this.door.gateIn(await this.errand.tab.view())) return true;
    if (rank > LAST_SURE_RANK) return false;
    try {
      await this.door.pass();
      return true;
    } catch (error) {
      if (!(error instanceof Stuck)) throw error;
      if (!this.#findings.hasDocuments || error.obstacle === 'unclearSignIn')
        this.#findings.noteSetback(error);
      return false;
    }
  }

  async *#takeItems(stop: Stop): Finds {
    const { trail, rank, items } = stop;
    const { run } = this.errand;
    const place = placeOf(trail);
    const fresh: Item[] = [];
    for (const item of this.ledger.meet(items, place)) {
      if (await this.ledger.isKnown(item)) {
        this.#findings.noteDocument(trail, item);
        this.#knownUpTo.set(
          place,
          [this.#knownUpTo.get(place) ?? '', item.marks.date ?? ''].sort()[1]!
        );
      } else fresh.push(item);
    }
    this.#count.total += fresh.length;
    let [barren, missed] = [0, 0];
    for (const item of fresh) {
      this.#count.current++;
      const isWorthIt = barren < BARREN.rows || item.way === 'file';
      if (isWorthIt) await run.report({ step: 'fetching', ...this.#count });
      const outcome = isWorthIt ? yield* this.#taker.take(stop, item, place) : 'nothing';
      barren = outcome === 'nothing' ? barren + 1 : 0;
      missed = outcome === 'missed' ? missed + 1 : 0;
      if (missed === BARREN.rows) throw new RunFailure('incomplete');
      if (outcome === 'taken') this.#findings.noteDocument(trail, item);
      if (outcome === 'missed') this.#findings.noteSetback(new RunFailure('incomplete'));
      if (typeof outcome === 'object') yield* this.#visit(outcome.list, rank);
    }
    if (fresh.length > 0) await run.report({ step: 'looking' });
    if (barren === items.length && (stop.isListing || stop.view.status >= 429))
      this.#findings.noteBarren(stop, rank);
  }

  async *#goThroughList(stop: Stop): Finds {
    const { trail, view, items, controls, rank } = stop;
    const place = placeOf(trail);
    const page = legsSince(trail, 'lead', 'contract', 'tab', 'period', 'detail').length + 1;
    const newRows = items.filter(({ identity }) =>
      this.#isNew(place, lastStep(trail, 'period'), identity)
    );
    const goesOn =
      items.length > 0 ? newRows.length > 0 : page < BARREN.pages && listsRecords(view);
    const isCaughtUp = !this.#isSurvey && this.#knownUpTo.has(place) && isNewestFirst(items);
    if (goesOn && !isCaughtUp) {
      const control = nextPage(controls, page);
      if (control) yield* this.#follow(stop, { control }, 'page', String(this.#walker.pages));
      else if (await this.#walker.scrollsForMore(view)) yield* this.#visit(trail, rank);
    }
    const search = items.length === 0 && searchButton(controls);
    if (search) yield* this.#follow(stop, { control: search }, 'period', place);
    for (const period of periodsOf(view, controls)) {
      const known = this.#isSurvey ? undefined : this.#knownUpTo.get(place);
      if (known === undefined || startOf(period) > known)
        yield* this.#follow(stop, period, 'period', place);
    }
    const scope = lastStep(trail, 'lead') + lastStep(trail, 'contract');
    for (const tab of tabsOf(view, controls)) yield* this.#follow(stop, tab, 'tab', scope);
  }

  #leadsFrom({ trail, view, controls }: Stop): Lead[] {
    const { trust, memory } = this.errand;
    const legs = legsSince(trail, 'contract', 'tab');
    const isWithinList = legs.some(({ kind }) => kind !== 'lead');
    const isWanted = this.#isSurvey || legs.length < trail.legs.length;
    if (isWithinList || legs.length >= MOST_LEADS_IN_A_ROW || !isWanted) return [];
    const isInTab = legsSince(trail, 'contract').length > legs.length;
    const domains = [...trust.domains, domainOf(memory.home ?? view.url)];
    return leadsOf(controls, (address) => domains.includes(domainOf(address))).filter(
      ({ control }) =>
        control.href !== view.url &&
        (!isInTab || (control.zone === 'main' && control.role !== 'tab'))
    );
  }

  async *#followLeads(stop: Stop, leads: Lead[]): Finds {
    for (const { control, rank } of leads) {
      const isEnough = this.#findings.isLocated || this.#walker.pages >= MOST_PAGES_IN_VAIN;
      if (rank > LAST_SURE_RANK && isEnough) return;
      // Opening a menu leaves the page what it was.
      const from = control.opensMenu && !control.href ? stop : { ...stop, rank };
      yield* this.#follow(from, { control }, 'lead', lastStep(stop.trail, 'contract'));
    }
  }

  async *#follow(stop: Stop, target: Target, kind: Leg['kind'], scope: string): Finds {
    const { trail, view, rank } = stop;
    const arrival = await this.#walker.followOnce(stop, target, kind, scope);
    if (typeof arrival === 'string') {
      const isLost = arrival === 'gone' && kind === 'period' && startOf(target) !== '';
      if (isLost || kind === 'page') this.#findings.noteSetback(new RunFailure('incomplete'));
      return;
    }
    // "My certificate" may be a page, or the document itself.
    const file = arrival.files.find(isDocument);
    const controls =
      file && 'control' in target && this.errand.tab.page.url() === view.url
        ? [target.control]
        : [];
    const [item] = itemsOf(
      { ...view, controls },
      { aboutDocuments: true, inDetail: true, taught: [] }
    );
    if (!file || !item) return yield* this.#visit(arrival.trail, rank);
    this.#findings.noteDocument(trail, item);
    if (this.ledger.meet([item], placeOf(trail)).length > 0)
      yield { identity: this.ledger.identityOf(item), item, file };
  }
}
