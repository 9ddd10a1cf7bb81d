// What a PDF's text lacks may show on its page: a name in a logo, or a scan that a scanner misread.
import type { Fields, Reading } from './basics/reading';
import type { PageReading } from './fields/readPages';
import { scaled, type Run, type Sheet } from './layout/sheet';

const MOST_OF_A_PAGE = 0.6;
const LETTERHEAD = 0.25;
const LEGIBLE = 0.6;
// A long text with none of these may come from a font whose letters are in an order of its own.
const LONG_TEXT = 500;
const EVERYDAY_WORDS = /\b(?:the|and|for|your|total|date|les|des|pour|votre|und|der|van|del)\b/i;
// A scanner that tries every alphabet strews its text with their letters.
const OTHER_ALPHABET = /(?![\p{Script=Latin}\p{Script=Common}])\p{L}/u;

const foundIn = ({ fields }: Reading): Partial<Fields> =>
  Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== null && value !== 'other')
  );

/** Whether OCR of the first page is likely to tell more than its text did. */
export function hidesFields(
  first: Sheet | undefined,
  { kind, fields, isIssuerSure }: PageReading,
  text: string
): boolean {
  if (kind !== 'document') return false;
  if (fields.type === 'other' && text.length > LONG_TEXT && !EVERYDAY_WORDS.test(text)) return true;
  if (!first?.pictured) return false;
  if (fields.type === 'identity') return fields.expiresOn === null;
  const isUnknown = fields.type === 'other' && fields.amountCents === null;
  if (first.pictured > MOST_OF_A_PAGE && (isUnknown || OTHER_ALPHABET.test(text))) return true;
  const isPartial = fields.type === 'invoice' && (fields.amountCents === null || !fields.issuedOn);
  return !isUnknown && (!isIssuerSure || isPartial);
}

export function readsBetter(scanned: Reading, written: Reading): boolean {
  const gain = Object.keys(foundIn(scanned)).length - Object.keys(foundIn(written)).length;
  return gain > 1 || (gain >= 0 && OTHER_ALPHABET.test(written.text));
}

export function filledFrom(reading: Reading, other: Reading): Reading {
  return { ...reading, needsOcr: false, fields: { ...other.fields, ...foundIn(reading) } };
}

/** The page, with the words that only its scan has in the letterhead. */
export function withLogo(page: Sheet, scan: Sheet): Sheet {
  const scale = page.width / scan.width;
  const isWritten = (word: Run): boolean =>
    page.runs.some(
      ({ x, y, width, size }) =>
        x < word.x + word.width && word.x < x + width && Math.abs(y - word.y) < size
    );
  const logo = scan.runs
    .filter(({ confidence = 1, y }) => confidence > LEGIBLE && y < LETTERHEAD * scan.height)
    .map((run) => scaled(run, scale))
    .filter((word) => !isWritten(word));
  return { ...page, runs: [...page.runs, ...logo] };
}
