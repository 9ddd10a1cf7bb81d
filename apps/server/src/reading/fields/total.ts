import { Ledger } from './ledger';
import { currencyOf } from './money';
import { LARGE } from './sumLabels';
import type { Sum } from './sums';
import { heaviest, weigh, type Signs } from './weighing';
import { INSTALMENTS, NO_TAX, type Role } from './wording/sums';
import type { Layout } from '../layout/layout';

export interface Total {
  amountCents: number;
  currency: string;
}

const WEIGHTS = {
  gross: 9,
  due: 7,
  current: 6,
  total: 5.5,
  paid: 4,
  someTotal: 1.5,
  netWithNoTax: 5,
  dueLessCarried: 6,
  netPlusTax: 4,
  addsUp: 1.5,
  repeated: 0.5,
  large: 1,
  largest: 1,
  onFirstPage: 2,
  onLaterPageOnly: -7,
  isTax: -4,
  wasDueBefore: -9,
  isPart: -9,
  isBalance: -15,
  doubtfulPrint: -5,
};
const ENOUGH = 6;
const LEAD = 1.5;
const MOST_REPEATS = 3;
const MOST_CANDIDATES = 40;
const SURE_PRINT = 0.8;

const OWN_TOTALS: Role[] = ['gross', 'current', 'total', 'someTotal', 'net'];
const NAMED_TOTALS: Role[] = ['gross', 'current', 'due'];
const TOTALS: Role[] = [...NAMED_TOTALS, 'total'];

/** A scanned figure that nothing repeats, if OCR was unsure of it or it is below its own subtotal. */
function isDoubtful([only, ...others]: Sum[], ledger: Ledger): boolean {
  if (!only || others.length > 0 || only.cell.confidence === 1) return false;
  const isBelowNet =
    ledger.of('net').some((net) => net > only.size) && ledger.of('discount').length === 0;
  return only.cell.confidence < SURE_PRINT || isBelowNet;
}

function signsOf(size: number, ledger: Ledger, document: string): Signs<typeof WEIGHTS> {
  const mentions = ledger.mentions(size);
  const has = (role: Role): boolean => mentions.some((sum) => sum.role === role);
  const totals = ledger.of(...TOTALS);
  const summary = ledger.sums.find(
    (sum) => sum.size > 0 && sum.role && NAMED_TOTALS.includes(sum.role)
  );
  const onFirstPage = mentions.some(({ cell }) => cell.page <= (summary?.cell.page ?? 1));
  const { carried, withTax } = ledger;
  const isOnlyDue = has('due') && !OWN_TOTALS.some(has);
  const isUntaxed =
    ledger.of('tax').length === 0 &&
    (NO_TAX.test(document) ||
      (totals.length === 0 &&
        mentions.length > 1 &&
        ledger.mentions(0).some(({ role }) => role === 'tax')));
  const netPlusTax = withTax.includes(size);
  const addsUp = mentions.some((sum) => sum.role && ledger.addendsOf(sum).length > 0);
  return {
    gross: has('gross'),
    due: has('due'),
    current: has('current'),
    total: has('total'),
    paid: has('paid'),
    someTotal: has('someTotal'),
    netWithNoTax: has('net') && isUntaxed,
    dueLessCarried: ledger.dueLessCarried.includes(size),
    netPlusTax,
    addsUp,
    repeated: Math.min(mentions.length - 1, MOST_REPEATS),
    large: mentions.some(({ cell }) => cell.prominence > LARGE),
    largest: totals.every((other) => other <= size),
    onFirstPage,
    onLaterPageOnly: summary && !onFirstPage,
    isTax: has('tax') && !netPlusTax,
    wasDueBefore:
      (has('received') || has('paid')) &&
      !has('gross') &&
      !has('current') &&
      ledger.of('due', 'current').some((other) => other !== size),
    isPart: [...totals, ...withTax].some((other) => ledger.isPartOf(size, other)),
    isBalance:
      totals.some(
        (other) => ledger.isBalanceAfter(size, other) && !ledger.of('due').includes(other)
      ) ||
      (isOnlyDue &&
        !netPlusTax &&
        (carried > 0 || INSTALMENTS.test(document) || ledger.isInstalment(size))),
    doubtfulPrint: !netPlusTax && !addsUp && isDoubtful(mentions, ledger),
  };
}

/** The document's own total with tax, whatever was owed or paid before, or is left to pay. */
export function readTotal({ text }: Layout, all: Sum[]): Total | undefined {
  // A conversion into a second currency comes after the document's own total.
  const written = all.find(
    ({ role, currency }) => currency && role && TOTALS.includes(role)
  )?.currency;
  const currency = currencyOf(written, text);
  const spellings = [undefined, currency, currencyOf('$', text) === currency && '$'];
  const ledger = new Ledger(all.filter((sum) => spellings.includes(sum.currency)));
  // A total with tax of 0.00 makes any other total an interim one.
  const isNothing =
    ledger.mentions(0).some(({ role }) => role === 'gross') &&
    ledger.of('gross', 'due', 'paid').length === 0;
  if (!currency || isNothing) return undefined;
  const candidates = new Set([
    ...ledger.of(...TOTALS, 'paid'),
    ...ledger.withTax,
    ...ledger.dueLessCarried,
    ...ledger.of('someTotal', 'net'),
  ]);
  const weighed = [...candidates]
    .slice(0, MOST_CANDIDATES)
    .map((value) => ({ value, weight: weigh(WEIGHTS, signsOf(value, ledger, text)) }));
  const size = heaviest(weighed, { enough: ENOUGH, lead: LEAD });
  if (size === undefined) return undefined;
  // A payment is printed with a minus sign too, so one positive mention is enough.
  const isCredit = ledger.mentions(size).every(({ isNegative }) => isNegative);
  return { amountCents: isCredit ? -size : size, currency };
}
