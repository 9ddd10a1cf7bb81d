import type { Row } from './rows';
import { anyOf, ending } from '../basics/text';
import { amountsIn, type Money } from '../fields/money';

export interface Charge extends Money {
  label: string;
  row: number;
  /** The mail confirms several orders, each with its own total. */
  disputed?: boolean;
}

const MOST_SUMS = 500;
const LONGEST_LABEL = 60;
/** Such as "includes all fees and discounts", between a total and its label. */
const ASIDE = /\((?:incl|dont)[^)]*\)|\b(?:incl(?:udes|uding)?|after)\b[^\d$£€]*$/g;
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
    'amounting to|(?:amount|balance) due|paye|regle|(?:paiement|montant|somme|reglement|debitee?|remboursement)(?: de)?|a payer'
  ),
  /^(?:visa|master ?card|amex|american express|discover|(?:apple|google) pay|paypal|venmo|carte|cb)\b[^.]*$/,
  /^(?:price|prix)$/,
];

const bare = (text: string): string => text.replace(/^[\s|]+|[\s|:*.=-]+$/g, '');

/** A sum's label is before it, or else above it. */
function chargesIn(rows: Row[], row: number): Charge[] {
  const cells = rows[row] ?? [];
  const text = cells.join(' | ');
  const above = rows.slice(Math.max(row - 2, 0), row).findLast((each) => each.length > 0) ?? [];
  const sums = amountsIn(text).filter(({ hasOtherUnit }) => !hasOtherUnit);
  return sums.map((sum, index) => {
    const heading = (above.length === cells.length ? above[index] : above.join(' | ')) ?? '';
    const isHeading = sums.length === cells.length && amountsIn(heading).length === 0;
    const before = bare(text.slice(sums[index - 1]?.end ?? 0, sum.start));
    const label = before || (isHeading ? bare(heading) : '');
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
  const discounts = all.filter(({ cents }) => cents < 0);
  const isDiscounted = (total: Charge): boolean =>
    totals.some((full) =>
      discounts.some(({ row, cents }) => row > full.row && full.cents + cents === total.cents)
    );
  return (
    totals.findLast(isDiscounted) ??
    totals.find(({ cents }) => 2 * cents === sumOfAll) ??
    totals.findLast(({ cents }) => payments.some((payment) => payment.cents === cents))
  );
}

/** What a mail says was charged, from its folded rows. */
export function chargeOf(rows: Row[]): Charge | undefined {
  const plain = rows.map((cells) => cells.map((cell) => cell.replace(ASIDE, '')).filter(Boolean));
  const all = plain.flatMap((_, row) => chargesIn(plain, row)).slice(0, MOST_SUMS);
  const whole = all.filter(({ label, cents }) => cents !== 0 && !PARTIAL.test(label));
  const [totals = [], ...lesser] = LABELS.map((_, rank) =>
    whole.filter(({ label }) => LABELS.findIndex((words) => words.test(label)) === rank)
  ).filter((charges) => charges.length > 0);
  const [largest] = totals.toSorted((a, b) => b.cents - a.cents);
  if (!largest || totals.every(({ cents }) => cents === largest.cents)) return largest;
  const disputed = totals.filter(({ label }) => /order|commande/.test(label)).length > 1;
  return settle(totals, all, lesser.flat()) ?? { ...largest, disputed };
}
