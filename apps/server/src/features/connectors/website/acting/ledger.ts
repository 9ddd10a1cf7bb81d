import { hash } from 'node:crypto';

import type { Errand } from './errand';
import type { Item } from '../deciding/items';
import { looksTheSame, repeats } from '../deciding/sameness';

const MOST_SETTLED = 5000;
const MOST_RECENT = 300;

/** Knows which documents have been seen, in this run and in earlier ones. */
export class Ledger {
  readonly #met: { item: Item; place: string }[] = [];
  readonly #served = new Map<string, { item: Item; place: string }>();

  constructor(
    private readonly errand: Errand,
    readonly isFetched: (identity: string) => Promise<boolean>
  ) {}

  /** Those that this run has not met before, in these words or others. */
  meet(items: Item[], place: string): Item[] {
    return items.filter((item) => {
      const met = this.whereMet(item, place)?.item;
      if (!met) return this.#met.push({ item, place });
      // It cannot stand for a second contract's document too.
      met.contract ||= item.contract;
      // A later run may come upon this wording alone.
      if (met.identity !== item.identity) this.settle(item, false);
      return false;
    });
  }

  whereMet(item: Item, place: string): { item: Item; place: string } | undefined {
    return this.#met.find((met) => repeats(item, met.item, met.place === place));
  }

  /** "Your latest bill", with no date, is another document each month. */
  identityOf({ identity, isTeaser, marks }: Item): string {
    const month = new Date(this.errand.clock.now()).toISOString().slice(0, 7);
    return isTeaser && !marks.date && !marks.number ? `${identity}|${month}` : identity;
  }

  /** Whether an earlier run has dealt with it. */
  async isKnown(item: Item): Promise<boolean> {
    const { settled, recent } = this.errand.memory;
    if (settled.includes(this.#digestOf(item))) return true;
    // Behind a row that reads differently, there may by now be a second document.
    if (await this.isFetched(this.identityOf(item)))
      return item.way === 'file' || item.way === 'named';
    // This month's bill has a card of its own, and next month a row in the history.
    return recent.some(
      (old) =>
        looksTheSame(item, old) && !this.#met.some((met) => met.item.identity === old.identity)
    );
  }

  /** Later runs need not open it, while it reads the same. */
  settle(item: Item, gaveDocument: boolean): void {
    const { memory } = this.errand;
    const { identity, kind, marks, contract } = item;
    memory.settled = [...new Set(memory.settled).add(this.#digestOf(item))].slice(-MOST_SETTLED);
    if (!gaveDocument) return;
    memory.recent = [{ identity, kind, marks, contract }, ...memory.recent]
      .sort((a, b) => (b.marks.date ?? '9').localeCompare(a.marks.date ?? '9'))
      .slice(0, MOST_RECENT);
  }

  /** An order and the list of invoices may each give one numbered file, made anew each time. */
  wasServedElsewhere(fileName: string | undefined, item: Item, place: string): boolean {
    if (!fileName || !/\d{3}/.test(fileName.replace(/20\d\d[-_]?\d\d([-_]?\d\d)?(?!\d)/, '')))
      return false;
    const first = this.#served.get(fileName) ?? { item, place };
    // A name that one list gives twice is not a document's own.
    this.#served.set(
      fileName,
      first.place === place && first.item !== item ? { item, place: '' } : first
    );
    const [mine, theirs] = [item.marks.amount, first.item.marks.amount];
    return first.place !== '' && first.place !== place && (mine === theirs || !mine || !theirs);
  }

  #digestOf(item: Item): string {
    const text = `${this.identityOf(item)} ${item.way === 'file' ? '' : item.wording}`;
    return hash('sha256', text, 'base64url').slice(0, 12);
  }
}
