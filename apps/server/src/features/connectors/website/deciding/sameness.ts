import { DAY } from '@docvault/protocol';

import type { Item } from './items';
import type { Marks } from './marks';
import { plain } from '../wording/phrases';

const BILLED_WITHIN = 7 * DAY;

/** What is kept of a document, to know it again in other words. */
export type Likeness = Pick<Item, 'identity' | 'kind' | 'marks' | 'contract'>;

/** Undefined where either lacks the mark. A month agrees with each of its days. */
function agreeOn(
  mark: keyof Marks,
  { marks: a }: Likeness,
  { marks: b }: Likeness
): boolean | undefined {
  const [short, long] = [a[mark], b[mark]].sort();
  if (!short || !long) return undefined;
  return mark === 'date' ? long.startsWith(short) : short === long;
}

const couldBeOne = (a: Likeness, b: Likeness): boolean =>
  a.kind === b.kind &&
  (a.contract === b.contract || !a.contract || !b.contract) &&
  agreeOn('amount', a, b) !== false;

/** Two of their marks agree, and none differs. */
export function looksTheSame(a: Likeness, b: Likeness): boolean {
  const verdicts = (['number', 'date', 'amount'] as const).map((mark) => agreeOn(mark, a, b));
  return couldBeOne(a, b) && !verdicts.includes(false) && verdicts.filter(Boolean).length > 1;
}

/** An invoice's row names its order, or else is dated soon after it. */
function isOrderOf(invoice: Item, order: Item): boolean {
  if (!order.isOrder || invoice.isOrder) return false;
  const { number, date = '' } = order.marks;
  const delay = Date.parse(invoice.marks.date ?? '') - Date.parse(date);
  return (
    (number !== undefined && invoice.wording.includes(plain(number))) ||
    (delay >= 0 && delay <= BILLED_WITHIN)
  );
}

/** Whether `item` is a document that this run has met before, perhaps in other words. */
export function repeats(item: Item, met: Item, inOnePlace: boolean): boolean {
  if (item.identity === met.identity) return true;
  const inOneList = inOnePlace && item.control.row?.shape === met.control.row?.shape;
  if ((inOneList && !item.isTeaser) || !couldBeOne(item, met)) return false;
  if (looksTheSame(item, met) || (item.control.href && item.control.href === met.control.href))
    return true;
  const [number, date, amount] = (['number', 'date', 'amount'] as const).map((mark) =>
    agreeOn(mark, item, met)
  );
  if (amount && !inOnePlace && isOrderOf(met, item)) return true;
  return date !== false && (number ?? (item.isTeaser || (date === true && met.isTeaser)));
}
