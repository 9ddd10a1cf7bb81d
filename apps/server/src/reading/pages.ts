import type { PDFDocument } from 'mupdf';

import { formatOf } from './basics/format';
import { Unreadable } from './basics/unreadable';
import { invoiceAsPdf } from './eInvoice/asPdf';
import { INVOICE_XML_NAME, parseInvoice, type EInvoice } from './eInvoice/parse';
import type { Sheet } from './layout/sheet';
import { attachmentOf, withPdf } from './pdf/open';
import { sheetOf } from './pdf/sheets';

/** What a document holds, before anything is made of it. */
export interface Pages {
  source: 'text' | 'scan' | 'picture';
  sheets: Sheet[];
  invoice?: EInvoice;
}

const PAGES_AT_EACH_END = 50;
const SCANNED_PAGES_AT_EACH_END = 3;
const SCAN_PIXELS = 2400;
// A scanner or a signing service may stamp a line of text on each page.
const FEWEST_WORDS = 12;

const indexesOf = (pdf: PDFDocument): number[] => [...Array(pdf.countPages()).keys()];

/** What matters stands at the start or at the end; between them are only more lines of detail. */
export function bothEnds<Page>(pages: Page[], count: number): Page[] {
  return pages.filter((_, index) => index < count || index >= pages.length - count);
}

/** False too where a font has no table of its characters, and its text comes out as noise. */
function hasText({ runs }: Sheet): boolean {
  const text = runs.map((run) => run.text).join(' ');
  const words = text.match(/\p{L}{2,}|\d+/gu) ?? [];
  const noise = text.match(/[\uFFFD\p{Co}]/gu) ?? [];
  return (
    (words.length >= FEWEST_WORDS || /\d[.,]\d\d(?![.\d])/.test(text)) &&
    noise.length < text.length / 3
  );
}

async function scanPage(pdf: PDFDocument, index: number): Promise<Sheet> {
  const { recognize } = await import('./ocr/recognize');
  const { drawPage } = await import('./pdf/draw');
  return recognize(drawPage(pdf, index, SCAN_PIXELS));
}

export const scanFirstPage = (bytes: Uint8Array): Promise<Sheet> =>
  withPdf(bytes, (pdf) => scanPage(pdf, 0));

async function scannedSheets(pdf: PDFDocument): Promise<Sheet[]> {
  const sheets: Sheet[] = [];
  for (const index of bothEnds(indexesOf(pdf), SCANNED_PAGES_AT_EACH_END)) {
    const own = sheetOf(pdf, index);
    sheets.push(hasText(own) ? own : await scanPage(pdf, index));
  }
  return sheets;
}

function pagesOfPdf(bytes: Uint8Array, ocr: boolean): Promise<Pages> {
  return withPdf(bytes, async (pdf): Promise<Pages> => {
    const xml = attachmentOf(pdf, INVOICE_XML_NAME);
    const invoice = xml && parseInvoice(xml);
    const sheets = bothEnds(indexesOf(pdf), PAGES_AT_EACH_END).map((index) => sheetOf(pdf, index));
    if (invoice || sheets.slice(0, 1).every(hasText)) return { source: 'text', sheets, invoice };
    return { source: 'scan', sheets: ocr ? await scannedSheets(pdf) : sheets };
  });
}

export async function pagesOf(bytes: Uint8Array, ocr: boolean): Promise<Pages> {
  const format = await formatOf(bytes);
  if (!format) throw new Unreadable('unsupported');
  if (format.kind === 'pdf') return pagesOfPdf(bytes, ocr);
  if (format.kind === 'xml') {
    const { sheets } = await pagesOfPdf(invoiceAsPdf({ bytes }), false);
    return { source: 'text', sheets, invoice: parseInvoice(bytes) };
  }
  if (!ocr) return { source: 'picture', sheets: [] };
  const { recognize } = await import('./ocr/recognize');
  const { openPicture } = await import('./pictures/open');
  return { source: 'picture', sheets: [await recognize(await openPicture(bytes, format))] };
}
