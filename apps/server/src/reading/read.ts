import { UNREAD, type Fields, type Hints, type Reading } from './basics/reading';
import { fieldsOfInvoice, type EInvoice } from './eInvoice/parse';
import { readPages } from './fields/readPages';
import { rowsOf } from './layout/lines';
import { pagesOf, scanFirstPage, type Pages } from './pages';
import { filledFrom, hidesFields, readsBetter, withLogo } from './secondLook';

export interface ReadRequest {
  bytes: Uint8Array;
  hints?: Hints;
}

const MOST_CHARACTERS = 200_000;
// A shop sign or a logo's slogan has fewer.
const WORDS_OF_A_DOCUMENT = 30;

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

export function interpret(pages: Pages, hints: Hints = {}): Reading {
  const { source, sheets, textBetween = [], invoice } = pages;
  const text = sheets
    .flatMap(({ runs, sideways }) => [...rowsOf(runs), ...sideways])
    .concat(textBetween)
    .join('\n')
    .slice(0, MOST_CHARACTERS);
  const seen = readPages(sheets, hints);
  const { kind, fields } = seen;
  if (invoice) return { ...UNREAD, text, fields: withInvoice(fields, invoice) };
  const isPicture =
    source === 'picture' &&
    fields.type === 'other' &&
    fields.amountCents === null &&
    (text.match(/\p{L}{4,}/gu) ?? []).length < WORDS_OF_A_DOCUMENT;
  if (isPicture) return { ...UNREAD, text, kind: 'picture' };
  return {
    ...UNREAD,
    text,
    kind,
    fields,
    needsOcr: source === 'text' && hidesFields(sheets[0], seen, text),
  };
}

export async function read({ bytes, hints }: ReadRequest): Promise<Reading> {
  const pages = await pagesOf(bytes, false);
  const reading = pages.source === 'picture' ? UNREAD : interpret(pages, hints);
  return pages.source === 'text' ? reading : { ...reading, needsOcr: true };
}

export async function readWithOcr({ bytes, hints }: ReadRequest): Promise<Reading> {
  const pages = await pagesOf(bytes, true);
  const written = interpret(pages, hints);
  const [first, ...others] = pages.sheets;
  if (!written.needsOcr || !first) return written;
  const scan = await scanFirstPage(bytes);
  const scanned = interpret({ source: 'scan', sheets: [scan] }, hints);
  if (readsBetter(scanned, written))
    return { ...filledFrom(scanned, written), text: `${scanned.text}\n${written.text}` };
  const { issuer } = interpret(
    { ...pages, sheets: [withLogo(first, scan), ...others] },
    hints
  ).fields;
  return filledFrom({ ...written, fields: { ...written.fields, issuer } }, scanned);
}
