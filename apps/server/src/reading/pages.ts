import type { PDFDocument } from 'mupdf';

import { formatOf } from './basics/format';
import { Unreadable } from './basics/unreadable';
import { invoiceAsPdf } from './eInvoice/asPdf';
import { INVOICE_XML_NAME, parseInvoice, type EInvoice } from './eInvoice/parse';
import { hasLargePicture, type Sheet } from './layout/sheet';
import { attachmentOf, withPdf } from './pdf/open';
import { plainTextOf, sheetOf } from './pdf/sheets';

/** What a document holds, before anything is made of it. */
export interface Pages {
  source: 'text' | 'scan' | 'picture';
  /** Its first and last pages, and the text of the others. */
  sheets: Sheet[];
  textBetween?: string[];
  invoice?: EInvoice;
}

// What matters stands at the start or at the end; between them are only more lines of detail.
const PAGES_AT_EACH_END = 4;
const MOST_PAGES_BETWEEN = 100;
const SCAN_PIXELS = 2400;
// A scanner or a signing service may stamp a line of text on each page.
const FEWEST_WORDS = 20;
const PRICE = /\d[.,]\d\d(?![.\d])/;

const wordsOn = ({ runs }: Sheet): string[] =>
  runs.flatMap(({ text }) => text.match(/\p{L}{2,}|\d+/gu) ?? []);

/** Whether a page has its words in a picture, as outlines, or in a font with no table of its characters. */
function needsScanning(sheet: Sheet): boolean {
  const text = sheet.runs.map((run) => run.text).join(' ');
  const noise = text.match(/[\uFFFD\p{Co}]/gu) ?? [];
  if (noise.length >= text.length / 3) return true;
  return hasLargePicture(sheet) && wordsOn(sheet).length < FEWEST_WORDS && !PRICE.test(text);
}

async function scanPage(pdf: PDFDocument, index: number): Promise<Sheet> {
  const { recognize } = await import('./ocr/recognize');
  const { drawPage } = await import('./pdf/draw');
  return recognize(drawPage(pdf, index, SCAN_PIXELS));
}

export const scanFirstPage = (bytes: Uint8Array): Promise<Sheet> =>
  withPdf(bytes, (pdf) => scanPage(pdf, 0));

function pagesOfPdf(bytes: Uint8Array, ocr: boolean): Promise<Pages> {
  return withPdf(bytes, async (pdf): Promise<Pages> => {
    const xml = attachmentOf(pdf, INVOICE_XML_NAME);
    const invoice = xml && parseInvoice(xml);
    const ends = [...Array(pdf.countPages()).keys()];
    const textBetween = ends
      .splice(PAGES_AT_EACH_END, ends.length - 2 * PAGES_AT_EACH_END)
      .slice(0, MOST_PAGES_BETWEEN)
      .map((index) => plainTextOf(pdf, index));
    const sheets = ends.map((index) => sheetOf(pdf, index));
    const isScan = !invoice && sheets.slice(0, 1).some(needsScanning);
    if (isScan && ocr)
      for (const [at, sheet] of sheets.entries()) {
        const scanned = needsScanning(sheet) ? await scanPage(pdf, ends[at]!) : sheet;
        if (scanned.runs.length > 0) sheets[at] = scanned;
      }
    return { source: isScan ? 'scan' : 'text', sheets, textBetween, invoice };
  });
}

export async function pagesOf(bytes: Uint8Array, ocr: boolean): Promise<Pages> {
  const format = await formatOf(bytes);
  if (!format) throw new Unreadable('unsupported');
  if (format.kind === 'pdf') return pagesOfPdf(bytes, ocr);
  if (format.kind === 'xml')
    return { ...(await pagesOfPdf(invoiceAsPdf(bytes), false)), invoice: parseInvoice(bytes) };
  if (!ocr) return { source: 'picture', sheets: [] };
  const { recognize } = await import('./ocr/recognize');
  const { openPicture } = await import('./pictures/open');
  return { source: 'picture', sheets: [await recognize(await openPicture(bytes, format))] };
}
