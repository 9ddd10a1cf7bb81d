import { amountsIn, currencyOf, type Money } from './money';
import { CARRIED, type Role } from './sumLabels';
import { labelledSums, type Sum } from './sums';
import { anyOf } from '../basics/text';
import { textOf, type Line } from '../layout/lines';

const TOTALS: Role[] = ['gross', 'total', 'due', 'paid'];
const INSTALMENTS = anyOf('mensualites?|en \\d+ fois|echeancier|install?ments?');
const NO_TAX = anyOf(
  'tva non applicable|autoliquidation|reverse charge|not (?:vat registered|subject to vat)'
);

/** What a document offers to decide on. Amounts are sizes: cents with no sign, never zero. */
interface Evidence {
  of(...roles: Role[]): number[];
  /** Every amount on its pages, with or without a label. */
  printed: number[];
  /** Whether what is to be paid may be only a part of the invoice, or more than it. */
  hasBalance: boolean;
  isUntaxed: boolean;
}

const sizes = (sums: { cents: number }[]): number[] => [
  ...new Set(sums.map(({ cents }) => Math.abs(cents)).filter((cents) => cents > 0)),
];
const addUp = (amounts: number[]): number => amounts.reduce((sum, cents) => sum + cents, 0);
const only = (amounts: number[]): number | undefined =>
  new Set(amounts).size === 1 ? amounts[0] : undefined;

/** Drops a total that a later one replaces, after delivery or a discount. */
function withoutInterimTotals(sums: Sum[]): Sum[] {
  return sums.filter(({ role, cents }, index) => {
    if (role !== 'gross' && role !== 'total') return true;
    let running = cents;
    for (let at = index + 1, next; (next = sums[at]); at++) {
      if (next.role === 'delivery') running += next.cents;
      else if (next.role === 'discount') running -= Math.abs(next.cents);
      else return running === cents || running !== next.cents;
    }
    return true;
  });
}

/** Where money carries its sign, a bare "Total" with none may count hours or kilowatts. */
function withoutQuantities(sums: Sum[], printed: Money[]): Sum[] {
  const signed = sizes(printed.filter(({ currency }) => currency));
  const othersAreBare = sums.some(
    ({ role, currency }) => role !== 'total' && role !== 'carried' && !currency
  );
  if (signed.length === 0 || othersAreBare) return sums;
  return sums.filter(
    ({ role, cents, currency }) => role !== 'total' || currency || signed.includes(Math.abs(cents))
  );
}

/** The printed amounts that are `net` plus tax. */
function withTax({ of, printed }: Evidence, net: number): number[] {
  return [...of('tax'), addUp(of('tax'))]
    .map((tax) => net + tax)
    .filter((cents) => cents > net && printed.includes(cents));
}

const computed = (evidence: Evidence): number[] =>
  evidence.of('net').flatMap((net) => withTax(evidence, net));

/** Sections have totals too. The whole is their sum, or the one that is to be paid. */
function wholeOf(evidence: Evidence, totals: number[]): number | undefined {
  const largest = Math.max(...totals);
  if (totals.length === 1 || largest * 2 === addUp(totals)) return largest;
  const settled = evidence.of('due', 'paid');
  return (
    only(settled.filter((cents) => totals.includes(cents) || cents === addUp(totals))) ??
    (computed(evidence).includes(largest) ? largest : undefined)
  );
}

function fromGross(evidence: Evidence): number | undefined {
  const gross = wholeOf(evidence, evidence.of('gross'));
  if (gross === undefined) return undefined;
  return evidence.hasBalance || evidence.of('due').every((due) => due <= gross) ? gross : undefined;
}

/** A bare "Total" may be before tax, or an earlier bill's: any gap to what is due must be explained. */
function fromTotal(evidence: Evidence): number | undefined {
  const { of, printed } = evidence;
  const confirmed = [...computed(evidence), ...of('due', 'paid')];
  const totals = of('total')
    .filter((cents) => !of('tax').includes(cents))
    .map((cents) =>
      confirmed.includes(cents) ? cents : (only(withTax(evidence, cents)) ?? cents)
    );
  const total = totals.length > 0 ? wholeOf(evidence, [...new Set(totals)]) : undefined;
  if (total === undefined || computed(evidence).includes(total)) return total;
  const gaps = [...printed, addUp(of('carried', 'paid'))];
  const isExplained = (due: number): boolean =>
    total % due === 0 || (evidence.hasBalance && gaps.includes(Math.abs(total - due)));
  return of('due').every(isExplained) ? total : undefined;
}

/** With no total as such, what is to be paid must agree with the arithmetic, or stand alone. */
function fromTheRest(evidence: Evidence): number | undefined {
  const { of, printed, hasBalance, isUntaxed } = evidence;
  const settled = of('due', 'paid');
  const sums = isUntaxed && of('tax').length === 0 ? of('net') : computed(evidence);
  const alone = hasBalance ? undefined : only(settled);
  return (
    only(sums.filter((cents) => settled.includes(cents))) ??
    (alone && [...of('net'), ...sums].every((cents) => cents <= alone) ? alone : undefined) ??
    only(
      sums.filter(
        (cents) => (hasBalance && settled.length > 0) || printed.every((other) => other <= cents)
      )
    )
  );
}

function chooseTotal(evidence: Evidence): number | undefined {
  if (evidence.of('gross').length > 0) return fromGross(evidence);
  return evidence.of('total').length > 0 ? fromTotal(evidence) : fromTheRest(evidence);
}

/** The total with tax, whatever was paid before or is left to pay. */
export function readTotal(
  lines: Line[],
  isCreditNote: boolean
): { amountCents: number; currency: string } | undefined {
  const document = textOf(lines);
  const printed = amountsIn(document);
  const all = withoutQuantities(labelledSums(lines), printed);
  // A conversion into a second currency comes after the invoice's own total.
  const written = all.find(({ role, currency }) => currency && TOTALS.includes(role))?.currency;
  const currency = currencyOf(written, document);
  const spellings = [undefined, currency, currencyOf('$', document) === currency && '$'];
  const sums = withoutInterimTotals(all.filter((sum) => spellings.includes(sum.currency)));
  const of: Evidence['of'] = (...roles) => sizes(sums.filter(({ role }) => roles.includes(role)));
  // A total with tax of 0.00 makes any other total an interim one.
  if (sums.some(({ role }) => role === 'gross') && of('gross', 'due', 'paid').length === 0)
    return undefined;
  // "Deposit: 0.00" settles the question that the word alone would leave open.
  const isCarried = sums.some(({ role }) => role === 'carried')
    ? of('carried').length > 0
    : CARRIED.test(document);
  const size = chooseTotal({
    of,
    printed: sizes(printed),
    hasBalance:
      isCarried || INSTALMENTS.test(document) || (of('paid').length > 0 && of('due').length > 0),
    isUntaxed: NO_TAX.test(document),
  });
  if (size === undefined || !currency) return undefined;
  // A payment is printed with a minus sign too, so one positive mention is enough.
  const isNegative = isCreditNote || !printed.some(({ cents }) => cents === size);
  return { amountCents: isNegative ? -size : size, currency };
}
