import type { Row } from './rows';
import { anyOf, ending } from '../basics/text';
import { amountsIn, type Money } from '../fields/money';

export interface Charge extends Money {
  label: string;
  row: number;
  /** The mail confirms several orders, each with its own total. */
  disputed?: boolean;
}

const LONGEST_LABEL = 60;
const PARTIAL = anyOf(
  'sub ?-?total|sous[ -]total|before|excl\\w*|pre-?tax|ht|hors|sav(?:ed?|ings?)|discounts?|points|miles|rewards?',
  'per[ -](?:person|passenger|night|month)|(?:items?(?:\\(s\\))?|products?|merchandise|tax|shipping|line) total',
  '^total (?:des |de la )?(?:tax(?:es)?|vat|tva|fees|shipping|items?|produits|articles|frais)',
  'economie\\w*|remises?|reductions?|previous|original|next|prochaine?|value'
);
/** Surest first. */
const LABELS = [
  anyOf(
    '(?:grand|order|final|new|invoice|purchase|trip|payment) total|total (?:ttc|general|de (?:la|votre) commande)',
    'total (?:\\w+ )?(?:paid|charged|billed|refund\\w*|paye|regle|debite)'
  ),
  anyOf('total'),
  anyOf(
    'amount (?:paid|charged|billed|refunded)|(?:payment|refund) amount|montant (?:paye|regle|debite|preleve|ttc)'
  ),
  ending(
    '(?:paid|charged|billed|donated|refunded|renewed)(?: for)?|(?:payment|charge|amount|donation|refund)(?: of)?',
    '(?:amount|balance) due|paye|regle|(?:paiement|montant|somme|reglement|debitee?|remboursement)(?: de)?|a payer'
  ),
  /^(?:visa|master ?card|amex|american express|discover|(?:apple|google) pay|paypal|venmo|carte|cb)\b[^.]*$/,
  /^(?:price|prix)$/,
];

const bare = (text: string): string => text.replace(/^[\s|]+|[\s|:*.=-]+$/g, '');

/** A sum's label is before it, or else above it. */
function chargesIn(rows: Row[], row: number): Charge[] {
  const cells = rows[row] ?? [];
  const text = cells.join(' | ');
  const above = rows[row - 1] ?? [];
  const sums = amountsIn(text).filter(({ hasOtherUnit }) => !hasOtherUnit);
  return sums.map((sum, index) => {
    const column = text.slice(0, sum.start).split(' | ').length - 1;
    const heading = above.length === cells.length ? above[column] : above.join(' | ');
    const isHeading = cells.length <= 3 && amountsIn(heading ?? '').length === 0;
    const before = bare(text.slice(sums[index - 1]?.end ?? 0, sum.start));
    const label = before || bare((isHeading && heading) || '');
    // In a sentence, only the last words say what the sum is.
    return {
      ...sum,
      row,
      label: label.length > LONGEST_LABEL ? label.split(' ').slice(-3).join(' ') : label,
    };
  });
}

/** Among totals that disagree: the sum of the others, what a discount leaves, or the one that was paid. */
function settle(totals: Charge[], all: Charge[], payments: Charge[]): Charge | undefined {
  const sumOfAll = totals.reduce((sum, { cents }) => sum + cents, 0);
  const isLeftOf = (later: Charge, earlier?: Charge): boolean =>
    all.some(
      ({ row, cents }) =>
        earlier &&
        row > earlier.row &&
        row < later.row &&
        Math.abs(cents) === earlier.cents - later.cents &&
        cents !== 0
    );
  return (
    totals.findLast((total, index) => isLeftOf(total, totals[index - 1])) ??
    totals.find(({ cents }) => 2 * cents === sumOfAll) ??
    totals.findLast(({ cents }) => payments.some((payment) => payment.cents === cents))
  );
}

/** What a mail says was charged, from its folded rows. */
export function chargeOf(rows: Row[]): Charge | undefined {
  const all = rows.flatMap((_, row) => chargesIn(rows, row));
  const whole = all.filter(({ label, cents }) => cents !== 0 && !PARTIAL.test(label));
  const [totals = [], ...lesser] = LABELS.map((_, rank) =>
    whole.filter(({ label }) => LABELS.findIndex((words) => words.test(label)) === rank)
  ).filter((charges) => charges.length > 0);
  const [largest] = totals.toSorted((a, b) => b.cents - a.cents);
  if (!largest || totals.every(({ cents }) => cents === largest.cents)) return largest;
  const disputed = totals.filter(({ label }) => /order|commande/.test(label)).length > 1;
  return settle(totals, all, lesser.flat()) ?? { ...largest, disputed };
}
