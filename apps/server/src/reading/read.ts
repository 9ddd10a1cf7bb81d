import { UNREAD, type Fields, type Hints, type Reading } from './basics/reading';
import { fieldsOfInvoice, type EInvoice } from './eInvoice/parse';
import { readPages } from './fields/readPages';
import { rowsOf } from './layout/lines';
import { pagesOf, scanFirstPage, type Pages } from './pages';

export interface ReadRequest {
  bytes: Uint8Array;
  hints?: Hints;
}

const MOST_CHARACTERS = 200_000;
// A shop sign or a logo's slogan has fewer.
const WORDS_OF_A_DOCUMENT = 40;
const MOST_OF_A_PAGE = 0.6;
// A long text with none of these may come from a font whose letters are in an order of its own.
const LONG_TEXT = 500;
const EVERYDAY_WORDS = /\b(?:the|and|for|your|total|date|les|des|pour|votre|und|der|van|del)\b/i;

/** An e-invoice's own data comes before what its page seems to say. */
function withInvoice(seen: Fields, invoice: EInvoice): Fields {
  const stated = fieldsOfInvoice(invoice);
  const { amountCents, currency } = stated.amountCents === null ? seen : stated;
  return {
    type: 'invoice',
    issuer: stated.issuer ?? seen.issuer,
    amountCents,
    currency,
    issuedOn: stated.issuedOn ?? seen.issuedOn,
    expiresOn: null,
  };
}

export function interpret({ source, sheets, textBetween = [], invoice }: Pages, hints: Hints = {}): Reading {
  const text = sheets
    .flatMap(({ runs, sideways }) => [...rowsOf(runs), ...sideways])
    .concat(textBetween)
    .join('\n')
    .slice(0, MOST_CHARACTERS);
  const { kind, fields } = readPages(sheets, hints);
  if (invoice) return { ...UNREAD, text, fields: withInvoice(fields, invoice) };
  const isPicture =
    source === 'picture' &&
    fields.type === 'other' &&
    (text.match(/\p{L}{3,}/gu) ?? []).length < WORDS_OF_A_DOCUMENT;
  return isPicture ? { ...UNREAD, text, kind: 'picture' } : { ...UNREAD, text, kind, fields };
}

const foundIn = (fields: Fields): Partial<Fields> =>
  Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== null && value !== 'other')
  );

/** What a PDF's text lacks may be in a picture: a name in a logo, or all of a scan that a scanner misread. */
function hidesFields({ source, sheets: [first] }: Pages, { kind, fields, text }: Reading): boolean {
  if (source !== 'text' || kind !== 'document') return false;
  if (fields.type === 'other' && text.length > LONG_TEXT && !EVERYDAY_WORDS.test(text)) return true;
  if (!first?.pictured) return false;
  if (fields.type === 'identity') return fields.expiresOn === null;
  if (fields.type === 'other' && fields.amountCents === null)
    return first.pictured > MOST_OF_A_PAGE;
  return (
    fields.issuer === null ||
    (fields.type === 'invoice' && (fields.amountCents === null || !fields.issuedOn))
  );
}

export async function read({ bytes, hints }: ReadRequest): Promise<Reading> {
  const pages = await pagesOf(bytes, false);
  const reading = pages.source === 'picture' ? UNREAD : interpret(pages, hints);
  return { ...reading, needsOcr: pages.source !== 'text' || hidesFields(pages, reading) };
}

export async function readWithOcr({ bytes, hints }: ReadRequest): Promise<Reading> {
  const pages = await pagesOf(bytes, true);
  const reading = interpret(pages, hints);
  if (!hidesFields(pages, reading)) return reading;
  const written = foundIn(reading.fields);
  const scanned = interpret({ source: 'scan', sheets: [await scanFirstPage(bytes)] }, hints);
  const seen = foundIn(scanned.fields);
  const isTextPoor = Object.keys(seen).length > Object.keys(written).length + 1;
  return isTextPoor
    ? {
        ...reading,
        text: `${scanned.text}\n${reading.text}`,
        fields: { ...reading.fields, ...seen },
      }
    : { ...reading, fields: { ...scanned.fields, ...written } };
}
