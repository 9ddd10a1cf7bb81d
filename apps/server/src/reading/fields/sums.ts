import { areClose, headsItems, withLineAbove } from './labels';
import { amountsIn, currenciesIn, type Money } from './money';
import { roleOf, wordingOf } from './sumRole';
import type { Role, Rules } from './wording/sums';
import { addUp } from '../basics/numbers';
import { walk, type Cell, type Layout } from '../layout/layout';

/** An amount on a page, with what its label says of it. */
export interface Sum {
  role: Role | undefined;
  /** In cents, with no sign. */
  size: number;
  isNegative: boolean;
  currency: string | undefined;
  cell: Cell;
}

const LONGEST_ROW = 8;
const HIGHEST_TAX = 1.28;
const LONGEST_HEADING = 60;
// A code or a speck beside an amount, which does not make it part of a sentence.
const STRAY_LETTERS = 3;
// The second line of a label, which says only when or how.
const CONTINUATION = /^(?:\(|(?:by|on|if|after|before|au|le|avant|due|ttc|ht|a payer|en)\b|\d)/;

const hasWords = (folded: string): boolean =>
  /[a-z]{2}/.test(wordingOf(folded).replace(/\b(?:ttc|cr)\b/, ''));
const isFigure = ({ folded }: Cell): boolean => !hasWords(folded) && amountsIn(folded).length === 1;

/** Of a row such as "100.00 20.00 120.00", the sum of the others or the one with tax; else either end. */
function totalsOfRow(sizes: number[]): number[] {
  const [first = 0, last = 0] = [sizes[0], sizes.at(-1)];
  const whole = sizes.find((size) => size * 2 === addUp(sizes));
  if (whole !== undefined) return [whole];
  return first <= last && last <= first * HIGHEST_TAX ? [last] : [first, last];
}

function speaksForRow(money: Money, label: Cell, takesFirst: boolean): boolean {
  const following = walk(label, 'after', LONGEST_ROW);
  const end = following.findIndex(({ folded }) => hasWords(folded));
  const sizes = following
    .slice(0, end < 0 ? undefined : end)
    .flatMap(({ folded }) => amountsIn(folded))
    .filter(
      ({ currency }, _, [first]) => !currency || !first?.currency || currency === first.currency
    )
    .map(({ cents }) => Math.abs(cents));
  const chosen = takesFirst ? sizes.slice(0, 1) : totalsOfRow(sizes);
  return sizes.length === 0 || chosen.includes(Math.abs(money.cents));
}

/** The cell over a figure, as in a box of totals, unless it heads a whole column of them. */
function headingOf(figure: Cell, takesFirst: boolean): Cell | undefined {
  const { above, below } = figure;
  if (!above || headsItems(above) || above.folded.length > LONGEST_HEADING) return undefined;
  if (amountsIn(above.folded).length > 0 || (above.after && isFigure(above.after)))
    return undefined;
  const figuresOf = ({ line }: Cell): number => line.filter(isFigure).length;
  // The next row of a wide table may leave some columns empty.
  const isRowOfMany =
    below &&
    isFigure(below) &&
    areClose(figure, below) &&
    figuresOf(below) >= Math.min(figuresOf(figure), 3);
  return isRowOfMany && !takesFirst ? undefined : above;
}

/** A narrow receipt may have no room for a label and its figure on one line. */
function labelOnLineBefore(figure: Cell, previous: Cell | undefined): Cell | undefined {
  return previous?.line.length === 1 && figure.line.length === 1 && areClose(previous, figure)
    ? previous
    : undefined;
}

/** The ways to read a label that may span two lines, the likeliest first. */
function readingsOf(label: Cell): string[] {
  const { above, before, folded } = label;
  const isFree =
    above && amountsIn(above.folded).length === 0 && !(above.after && isFigure(above.after));
  const joined = isFree ? withLineAbove(label) : undefined;
  if (!CONTINUATION.test(folded)) return [folded];
  const begunBefore =
    before && /^(?:\(|ht|ttc)/.test(folded) ? `${before.folded} ${folded}` : undefined;
  return [begunBefore ?? [], joined ?? [], folded].flat();
}

/** What may be the label of an amount, the likeliest first. */
function labelsOf(
  [previous, cell]: [Cell | undefined, Cell],
  money: Money,
  lead: string,
  takesFirst: boolean
): string[] {
  const tail = cell.folded.slice(money.end);
  const suffix = /^ ?(ht|ttc)\b/.exec(tail)?.[0] ?? '';
  const verb = /^(?: [a-z]{3})? (?:was |is )?(due|paid)\b/.exec(tail)?.[1];
  const own = hasWords(lead) ? [`${lead} ${suffix}`, lead] : [];
  if (verb) return [...own, `amount ${verb}`];
  if (wordingOf(lead).length > STRAY_LETTERS) return own;
  // A label after its figure is set off by a dash, unlike the rest of a sentence.
  if (wordingOf(tail).length > 2 * STRAY_LETTERS) return tail.startsWith(' - ') ? [tail] : own;
  const beside =
    walk(cell, 'before', LONGEST_ROW).find(({ folded }) => /[a-z]{2}/.test(wordingOf(folded))) ??
    labelOnLineBefore(cell, previous);
  const isOwn =
    beside && amountsIn(beside.folded).every(({ end }) => end < beside.folded.length - 4);
  const heading = headingOf(cell, takesFirst);
  const around = [
    ...(isOwn && speaksForRow(money, beside, takesFirst) ? readingsOf(beside) : []),
    ...(heading ? readingsOf(heading) : []),
  ].flatMap((label) => (suffix ? [`${label} ${suffix}`, label] : label));
  return [...own, ...around];
}

/** Every amount, in reading order. `takesFirst` is for rows that go on with the year's running total. */
export function sumsOf({ cells }: Layout, rules: Rules, takesFirst = false): Sum[] {
  return cells.flatMap((cell, index) =>
    amountsIn(cell.folded).flatMap((money, nth, all) => {
      if (money.hasOtherUnit) return [];
      const lead = cell.folded.slice(all[nth - 1]?.end ?? 0, money.start);
      const labels =
        nth > 0 && !hasWords(lead)
          ? []
          : labelsOf([cells[index - 1], cell], money, lead, takesFirst);
      const roles = labels.map((label) => roleOf(label, rules));
      const found = roles.findIndex(Boolean);
      return {
        role: roles[found],
        size: Math.abs(money.cents),
        isNegative: money.cents < 0,
        currency: money.currency ?? currenciesIn(labels[found] ?? '')[0],
        cell,
      };
    })
  );
}
