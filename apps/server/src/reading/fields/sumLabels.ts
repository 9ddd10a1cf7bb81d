import { areClose, headsItems, withLineAbove } from './labels';
import { amountsIn, type Money } from './money';
import { wordingOf } from './sumRole';
import { SAID_AFTER } from './wording/sums';
import { addUp } from '../basics/numbers';
import { walk, type Cell } from '../layout/layout';

const LONGEST_ROW = 8;
const HIGHEST_TAX = 1.28;
const LONGEST_LABEL = 50;
export const LARGE = 1.25;
// A code or a speck beside an amount, which does not make it part of a sentence.
const STRAY_LETTERS = 3;
// The second line of a label, which says only when or how.
const CONTINUATION = /^(?:\(|(?:by|on|if|after|before|au|le|avant|due|ttc|ht|a payer|en)\b|\d)/;
// A column's heading that leaves the naming to its table's.
const THIS_PERIOD = 'this period';

const hasWords = (folded: string): boolean =>
  /[a-z]{2}/.test(wordingOf(folded).replace(/\b(?:ttc|cr)\b/, ''));
const isFigure = ({ folded }: Cell): boolean => !hasWords(folded) && amountsIn(folded).length === 1;
const endsInAmount = ({ folded }: Cell): boolean =>
  amountsIn(folded).some(({ end }) => !hasWords(folded.slice(end)));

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

/** The nearest words on a figure's left, unless they end in an amount of their own. */
function labelBeside(figure: Cell, money: Money, takesFirst: boolean): Cell | undefined {
  const label = walk(figure, 'before', LONGEST_ROW).find(({ folded }) =>
    /[a-z]{2}/.test(wordingOf(folded))
  );
  return label && !endsInAmount(label) && speaksForRow(money, label, takesFirst)
    ? label
    : undefined;
}

/** The cell over a figure, as in a box of totals, unless it heads a whole column of them. */
function headingOf(figure: Cell, takesFirst: boolean): Cell | undefined {
  const { above, below } = figure;
  if (!above || headsItems(above) || above.folded.length > LONGEST_LABEL) return undefined;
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
  return previous?.line.length === 1 &&
    figure.line.length === 1 &&
    areClose(previous, figure) &&
    !endsInAmount(previous)
    ? previous
    : undefined;
}

/** A large figure may have its label as a caption. */
function captionOf(figure: Cell): Cell | undefined {
  const { below, prominence } = figure;
  if (!below || prominence < LARGE || !areClose(figure, below)) return undefined;
  const isTaken = [below.after, below.below].some((next) => next && endsInAmount(next));
  return isTaken || /\d/.test(below.folded) ? undefined : below;
}

/** The ways to read a label that may span two lines, the likeliest first. */
function readingsOf(label: Cell): string[] {
  const { above, before, folded } = label;
  const isFree =
    above && amountsIn(above.folded).length === 0 && !(above.after && isFigure(above.after));
  const joined = isFree ? withLineAbove(label) : undefined;
  if (before && wordingOf(folded) === THIS_PERIOD) return [before.folded, folded];
  if (!CONTINUATION.test(folded)) return [folded];
  const begunBefore =
    before && /^(?:\(|ht|ttc)/.test(folded) ? `${before.folded} ${folded}` : undefined;
  return [begunBefore ?? [], joined ?? [], folded].flat();
}

/** What may be the label of an amount, the likeliest first. */
export function labelsOf(
  [previous, cell]: [Cell | undefined, Cell],
  money: Money,
  lead: string,
  takesFirst: boolean
): string[] {
  const tail = cell.folded.slice(money.end);
  const suffix = /^ ?(ht|ttc)\b/.exec(tail)?.[0] ?? '';
  const said = SAID_AFTER.find(([, words]) => words.test(tail))?.[0];
  const suffixed = (label: string): string[] => (suffix ? [`${label} ${suffix}`, label] : [label]);
  const own = hasWords(lead) ? suffixed(lead) : [];
  if (said) return [...own, said];
  if (wordingOf(lead).length > STRAY_LETTERS) return own;
  // A label after its figure is set off by a dash, unlike the rest of a sentence.
  if (wordingOf(tail).length > 2 * STRAY_LETTERS) return tail.startsWith(' - ') ? [tail] : own;
  const beside = labelBeside(cell, money, takesFirst) ?? labelOnLineBefore(cell, previous);
  const heading = headingOf(cell, takesFirst);
  // Terms of payment often run down the side of the totals.
  const around =
    beside && beside.folded.length > LONGEST_LABEL ? [heading, beside] : [beside, heading];
  const readings = [...around, lead ? undefined : captionOf(cell)].flatMap((label) =>
    label ? readingsOf(label) : []
  );
  return [...own, ...readings.flatMap(suffixed)];
}
