import { amountsIn, CURRENCY, currenciesIn, type Money } from './money';
import { roleOf, type Role } from './sumLabels';
import { isItemHeading, neighbour, type Cell, type Line } from '../layout/lines';

export interface Sum {
  role: Role;
  cents: number;
  currency: string | undefined;
}

const NOT_WORDS = new RegExp(`${CURRENCY}|ttc|[^a-z]`, 'g');
const hasWords = (folded: string): boolean => folded.replace(NOT_WORDS, '').length > 1;

/** Of a row such as "Total 100.00 20.00 120.00", the sum that the others add up to. */
function totalOfRow(row: Money[], role: Role): Money | undefined {
  const [first] = row;
  const alike = row.filter(
    ({ currency }) => !currency || !first?.currency || currency === first.currency
  );
  const last = alike.at(-1);
  if (role === 'tax' || alike.every(({ cents }) => cents === last?.cents)) return last;
  const all = alike.reduce((sum, { cents }) => sum + cents, 0);
  return alike.find(({ cents }) => cents * 2 === all);
}

function toSum(label: string, row: Money[], context: string): Sum[] {
  const role = row.length > 0 ? roleOf(label) : undefined;
  const money = role && totalOfRow(row, role);
  if (!role || !money || money.hasOtherUnit) return [];
  return [{ role, cents: money.cents, currency: money.currency ?? currenciesIn(context)[0] }];
}

/** Each label of a line with the amounts that follow it, up to the next label. */
function sumsAlong(line: Line): Sum[] {
  const groups: { label: string; row: Money[]; context: string }[] = [];
  function take(words: string, money?: Money): void {
    const last = groups.at(-1);
    // "TTC" or "(incl. VAT)" may stand apart from its label.
    if (last?.row.length === 0 && /^\(|^(?:ht|ttc)\b/.test(words.trim())) last.label += ` ${words}`;
    else if (hasWords(words) || !last) groups.push({ label: words, row: [], context: '' });
    const group = groups.at(-1);
    if (group) group.context += ` ${words}`;
    if (money) group?.row.push(money);
  }
  for (const { folded } of line.cells) {
    const amounts = amountsIn(folded);
    amounts.forEach((money, nth) =>
      take(folded.slice(amounts[nth - 1]?.end ?? 0, money.start), money)
    );
    const rest = folded.slice(amounts.at(-1)?.end ?? 0);
    const last = groups.at(-1);
    if (last && amounts.length > 0 && /^ ?(?:ht|ttc)\b/.test(rest))
      last.label += ` ${rest.trim().split(' ')[0]}`;
    else if (last && amounts.length > 0 && /^ (?:due|paid) /.test(rest))
      last.label = `amount${rest}`;
    else take(rest);
  }
  return groups.flatMap(({ label, row, context }) => toSum(label, row, context));
}

const isFigure = ({ folded }: Cell): boolean => !hasWords(folded) && amountsIn(folded).length === 1;

const figuresOf = ({ cells }: Line): number => cells.filter(isFigure).length;

/** Labels that head a single amount, as in a box of totals. */
function sumsUnder(lines: Line[], line: Line, index: number): Sum[] {
  if (isItemHeading(line)) return [];
  return line.cells.flatMap((cell, column) => {
    const next = line.cells[column + 1];
    if (amountsIn(cell.folded).length > 0 || (next && isFigure(next))) return [];
    const below = neighbour(lines, index, cell, 1);
    if (!below || !isFigure(below.cell)) return [];
    const further = neighbour(lines, below.index, below.cell, 1);
    // The next row of a wide table may leave some columns empty.
    const enough = Math.min(figuresOf(below.line), 3);
    const isRowOfMany = further && isFigure(further.cell) && figuresOf(further.line) >= enough;
    if (isRowOfMany) return [];
    return toSum(cell.folded, amountsIn(below.cell.folded), cell.folded);
  });
}

/** Every amount whose label says what it is, in reading order. */
export function labelledSums(lines: Line[]): Sum[] {
  return lines.flatMap((line, index) => [...sumsAlong(line), ...sumsUnder(lines, line, index)]);
}
