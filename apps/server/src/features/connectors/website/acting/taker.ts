import { DAY, SECOND } from '@docvault/protocol';

import { clearView, type Errand } from './errand';
import type { Ledger } from './ledger';
import type { Trail } from './trail';
import type { Walker } from './walker';
import { RunFailure } from '../../kit/connector';
import { isDocument, isErrorPage, type Caught } from '../browser/catcher';
import {
  hasFailed,
  hasReplaced,
  isBeingPrepared,
  isDocumentItself,
  isListOfItsOwn,
  itemsBroughtUp,
} from '../deciding/details';
import { gateOf } from '../deciding/gates';
import type { Item } from '../deciding/items';
import { isMarked } from '../deciding/marks';
import { dialogCloser } from '../deciding/overlays';
import { outageOf } from '../deciding/pages';
import { stepTo } from '../deciding/steps';
import { kindIn } from '../deciding/subjects';
import { saying } from '../deciding/words';
import { LIMITS } from '../view/limits';
import type { View } from '../view/view';

export interface Taken {
  identity: string;
  item: Pick<Item, 'name' | 'type'>;
  file: Caught;
}

export interface Spot {
  trail: Trail;
  view: View;
}

/** `list`: the row led to a list of its own. */
type Outcome = 'taken' | 'nothing' | 'missed' | { list: Trail };
type Taking = AsyncGenerator<Taken, Outcome>;

/** The way down from one row of a list. */
interface Descent {
  place: string;
  list: View;
  row: Item;
  identity: string;
  depth: number;
}

/** An order's page, the invoice's page, and then its file. */
const DEEPEST = 2;
/** After this, an order that has no invoice will get none. */
const SETTLES_AFTER = 90 * DAY;
const SECONDS_FOR_A_FILE = { silent: 3, announced: 20 };

/** Takes what is behind a row: a file, the files on its page, or that page itself. */
export class Taker {
  #rows = 0;
  #hasTaken = false;

  constructor(
    private readonly errand: Errand,
    private readonly walker: Walker,
    private readonly ledger: Ledger
  ) {}

  async *take(spot: Spot, row: Item, place: string): Taking {
    if (++this.#rows > LIMITS.documents) throw new RunFailure('limitReached');
    const { clock, tab } = this.errand;
    const identity = this.ledger.identityOf(row);
    const outcome = yield* this.#open(spot, row, {
      place,
      list: spot.view,
      row,
      identity,
      depth: 0,
    });
    if (typeof outcome === 'object') return outcome;
    const closer = row.way !== 'file' && dialogCloser(await tab.view());
    if (closer) await tab.press(closer);

    this.#hasTaken ||= outcome === 'taken';
    const isOld = Date.parse(row.marks.date ?? '') < clock.now() - SETTLES_AFTER;
    const isFinal =
      outcome === 'taken'
        ? row.way === 'file' || isMarked(row.marks)
        : outcome === 'nothing' && isOld && this.#hasTaken;
    if (isFinal) this.ledger.settle(row, outcome === 'taken');
    return outcome;
  }

  async *#open({ trail, view }: Spot, item: Item, descent: Descent): Taking {
    const { tab } = this.errand;
    const { identity, list, row, place, depth } = descent;
    const step = stepTo(item, view);
    const target = (await tab.stillHas(item.control))
      ? item
      : await this.walker.find(trail, step, 'detail');
    if (!target || 'list' in target) return 'missed';
    const before = target === item ? view : await tab.view();
    let files = await tab.press(target.control, true);
    if (files.length === 0 && item.way === 'file') files = await this.#awaitFile(before, descent);

    const described = {
      type: item.type ?? row.type,
      name: item.kind === row.kind && !item.marks.number ? row.name : item.name,
    };
    const file = files.find(isDocument);
    if (file) {
      if (!this.ledger.wasServedElsewhere(file.name, row, place))
        yield { identity, item: described, file };
      return 'taken';
    }
    if (files.length > 0) return files.some(isErrorPage) ? 'missed' : 'nothing';

    const opened = await clearView(this.errand);
    if (opened.status === 429) throw new RunFailure('rateLimited');
    if (opened.status >= 400 || gateOf(opened, false)?.kind === 'signIn') return 'missed';
    const onward = this.walker.extend(trail, step, 'detail');
    const inner = depth < DEEPEST ? this.#broughtUp(before, opened, descent) : [];
    if (depth === 0 && isListOfItsOwn(before, opened, inner)) return { list: onward };
    if (inner.length > 0)
      return yield* this.#openEach({ trail: onward, view: opened }, inner, descent);
    const mayBePage = item.way !== 'file' || opened.url !== before.url || item.prints;
    if (mayBePage && hasReplaced(opened, row.control) && isDocumentItself(list, opened)) {
      yield { identity, item: described, file: { content: await tab.print() } };
      return 'taken';
    }
    const wasPromised = item.way === 'file' && isMarked(row.marks);
    return wasPromised || hasFailed(list, opened) || outageOf(opened) ? 'missed' : 'nothing';
  }

  async #awaitFile(before: View, descent: Descent): Promise<Caught[]> {
    const { tab } = this.errand;
    for (let waited = 0; ; waited++) {
      const view = await tab.view();
      const isOver =
        waited >= SECONDS_FOR_A_FILE[isBeingPrepared(before, view) ? 'announced' : 'silent'];
      if (isOver || view.status >= 400 || this.#broughtUp(before, view, descent).length > 0)
        return [];
      const files = await tab.linger(SECOND, true);
      if (files.length > 0) return files;
    }
  }

  /** The row's own document has the row's identity, whichever way it is reached. */
  async *#openEach(opened: Spot, items: Item[], descent: Descent): Taking {
    const { row, place, depth } = descent;
    const own =
      items.find(({ kind }) => kind === row.kind) ??
      items.find(({ control }) => depth > 0 || !kindIn(saying(control)));
    const outcomes: Outcome[] = [];
    for (const item of items) {
      const inherits = item === own && (isMarked(row.marks) || !isMarked(item.marks));
      const identity = inherits ? descent.identity : `${descent.identity}>${item.identity}`;
      const isElsewhere = (this.ledger.whereMet(item, place)?.place ?? place) !== place;
      const isHad = isElsewhere || (await this.ledger.isFetched(identity));
      outcomes.push(
        isHad
          ? 'taken'
          : yield* this.#open(opened, item, { ...descent, identity, depth: depth + 1 })
      );
    }
    return (['missed', 'taken'] as const).find((each) => outcomes.includes(each)) ?? 'nothing';
  }

  /** Without the list's other documents, which a page may go on showing, or show again. */
  #broughtUp(before: View, after: View, { row, place }: Descent): Item[] {
    return itemsBroughtUp(before, after, this.errand.memory.taught).filter((item) => {
      const met = this.ledger.whereMet(item, place);
      if (met?.item === row)
        return after.url !== before.url || item.control.text !== row.control.text;
      // A panel inside a list may seem to belong to the row beside it.
      const isItsOwn = item.control.text === met?.item.control.text || /\d/.test(item.control.text);
      return met?.place !== place || (after.url === before.url && !isItsOwn);
    });
  }
}
