import { DAY } from '@docvault/protocol';

import { chargeOf, type Charge } from './charge';
import type { Letter } from './letter';
import * as words from './wording';
import { UNREAD, type Fields, type Reading } from '../basics/reading';
import { issuerOfSender, isWebmail } from '../basics/sender';
import { anyOf, ending, fold } from '../basics/text';
import { dateOrderOf, datesIn } from '../fields/dates';
import { amountsIn, currencyOf } from '../fields/money';

/** The lines in which a mail says what it is about. */
const OPENING_LINES = 12;
const LONGEST_ITEM = 80;
const CHATTING = anyOf(
  "i (?:paid|got|have|think|was|am|just|bought|owe|need|found|received|booked|ordered)|i'(?:m|ve|ll|d)",
  '(?:owe|pay|send|tell|let) me|(?:can|could|did) you (?!know)\\w+',
  "j'ai|je (?:te|t'\\w+|ne|pense|crois|viens|voudrais)|\\w+-tu|tu (?:peux|me|sais|as)|(?:pouvez|pourriez)-vous"
);
/** "We will tell you when it has shipped" says nothing of now. */
const CONDITION =
  /\b(?:when|once|if|as soon as|until|after|will|des que|lorsque|quand|une fois|si)\b[^.!]*|'ll [^.!]*/g;
const DISCLAIMER = /this is not a (?:payment )?receipt/;

const ISSUE_LABEL = ending(
  '(?:order|purchase|payment|transaction|invoice|receipt|billing|issue|booking) date|date (?:paid|ordered|issued|of (?:\\w+ )?(?:purchase|issue|order|payment))',
  '(?:placed|paid|ordered|purchased|issued|charged|booked)(?: on)?',
  "date d(?:e |e la |u |')(?:commande|factur\\w+|paiement|achat|emission|transaction)|(?:passee|payee?|emise?|effectuee?) le|(?:commande|facture) du"
);
const RECENT = 3 * DAY;

function isReceipt(subject: string, lines: string[], charge: Charge): boolean {
  const text = lines.join('\n');
  const opening = lines.slice(0, OPENING_LINES).join('\n');
  const hasDetails = words.SALE_DETAILS.test(text);
  const isConversation =
    /^re ?:|\?$/.test(subject) ||
    (CHATTING.test(opening) && (opening.includes('?') || !hasDetails));
  if (
    isConversation ||
    words.announcesNoReceipt(subject) ||
    words.NO_SALE.test(subject) ||
    DISCLAIMER.test(text)
  )
    return false;

  const news = lines
    .slice(0, Math.min(charge.row + 1, OPENING_LINES))
    .map((line) => line.replace(CONDITION, ''))
    .join('\n');
  if (words.NO_SALE.test(news) || words.BILL_IS_READY.test(subject)) return false;
  if (!hasDetails && words.PROMOTION.test(news.replace(/.*\d[.,]\d\d.*/g, ''))) return false;
  if (words.PURCHASE.test(subject)) return true;
  if (words.BASKET.test(text) || words.SHIPPING.test(news) || words.BILL_IS_READY.test(news))
    return false;
  return words.PURCHASE.test(opening) || (hasDetails && /total|paid|charged/.test(charge.label));
}

/** The date that is labelled as the sale's, or else one just before the mail: others are of trips or deliveries. */
function dateOfSale(lines: string[], sentOn: string | undefined): string | null {
  const text = lines.join('\n');
  const age = (date: string): number => (sentOn ? Date.parse(sentOn) - Date.parse(date) : Infinity);
  const order = dateOrderOf(text) ?? (text.includes('$') ? 'month' : 'day');
  const dates = datesIn(text, order).flatMap(({ date, start }) =>
    date
      ? {
          date,
          start,
          label: text
            .slice(Math.max(start - 60, 0), start)
            .replace(/(?:\W+(?:\w+day|mon|tue|wed|thu|fri|sat|sun|\w+di|dimanche))?\W*$/, ''),
        }
      : []
  );
  const past = dates.filter(({ date }) => age(date) >= 0);
  const openingEnd = lines.slice(0, OPENING_LINES).join('\n').length;
  const found =
    dates.find(({ label, date }) => ISSUE_LABEL.test(label) && age(date) >= -DAY) ??
    past.find(({ date }) => age(date) <= RECENT) ??
    past.find(
      ({ label, start }) =>
        label.endsWith('date') ||
        (start < openingEnd && !/(?:from|since|du|depuis le|period\w*|\d)$/.test(label))
    );
  return found?.date ?? sentOn ?? null;
}

/** Reads a mail that is itself a receipt. Promotions, notices and conversations give nothing. */
export function receiptIn({ hints, rows, site }: Letter): Reading | undefined {
  if (isWebmail(hints.senderAddress)) return undefined;
  const folded = rows.map((row) => row.map(fold));
  const lines = folded.map((row) => row.join(' | '));
  const subject = fold(hints.subject ?? '');
  const charge = chargeOf(folded);
  if (!charge || !isReceipt(subject, lines, charge)) return undefined;
  // Elsewhere, a country is more likely a trip's destination than the home of the dollar meant.
  const withSums = lines.filter((line) => amountsIn(line).length > 0 && line.length < LONGEST_ITEM);
  const currency = currencyOf(charge.currency, withSums.join('\n'));
  const cents = Math.abs(charge.cents) * (words.REFUND.test(`${subject} ${charge.label}`) ? -1 : 1);
  const text = rows.map((row) => row.join(' ')).join('\n');
  const fields: Fields = {
    type: 'invoice',
    issuer: issuerOfSender({ ...hints, senderAddress: hints.senderAddress ?? site }, text),
    amountCents: currency && !charge.disputed ? cents : null,
    currency,
    issuedOn: dateOfSale(lines, hints.sentOn),
    expiresOn: null,
  };
  return { ...UNREAD, fields, text };
}
