import { getDocumentProxy } from 'unpdf';

import { INVOICE_XML_NAME, readInvoiceXml } from './facturX';
import { linesOf, type Line } from './layout';
import { readPages } from './readPages';
import { UNREAD, type InvoiceFields, type Reading } from './reading';
import { plainRuns } from './typography';

type Pdf = Awaited<ReturnType<typeof getDocumentProxy>>;

const MOST_PAGES = 200;
// Totals stand at the start or at the end; between them are only more lines of detail.
const PAGES_AT_EACH_END = 4;

async function attachedInvoice(pdf: Pdf): Promise<InvoiceFields | undefined> {
  const attachments: Record<string, { filename: string; content: Uint8Array }> =
    (await pdf.getAttachments()) ?? {};
  const found = Object.entries(attachments).find(
    ([name, { filename }]) => INVOICE_XML_NAME.test(filename) || INVOICE_XML_NAME.test(name)
  );
  return found && readInvoiceXml(found[1].content);
}

async function linesOfPage(pdf: Pdf, number: number): Promise<Line[]> {
  const page = await pdf.getPage(number);
  const viewport = page.getViewport({ scale: 1 });
  const runs = (await page.getTextContent()).items.flatMap((item) => {
    if (!('str' in item) || !item.str.trim()) return [];
    const [a = 0, b = 0, c = 0, d = 0, e = 0, f = 0]: number[] = item.transform;
    const [x = 0, y = 0]: number[] = viewport.convertToViewportPoint(e, f);
    const [aheadX = 0, aheadY = 0]: number[] = viewport.convertToViewportPoint(e + a, f + b);
    const isLevel = Math.abs(aheadY - y) < 0.1 * (aheadX - x);
    return isLevel ? [{ text: item.str, x, y, width: item.width, size: Math.hypot(c, d) }] : [];
  });
  return linesOf(plainRuns(runs), number);
}

async function visibleLines(pdf: Pdf): Promise<Line[]> {
  const pages = Array.from({ length: pdf.numPages }, (_, index) => index + 1).filter(
    (number) => number <= PAGES_AT_EACH_END || number > pdf.numPages - PAGES_AT_EACH_END
  );
  return (await Promise.all(pages.map((number) => linesOfPage(pdf, number)))).flat();
}

/** Runs in a reader process only: a PDF can take any time and any memory. */
export async function readPdf(bytes: Uint8Array): Promise<Reading> {
  // unpdf refuses a Buffer, and detaches the array that it is given.
  const pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
  try {
    const attached = await attachedInvoice(pdf);
    if (attached && !Object.values(attached).includes(null))
      return { kind: 'invoice', ...attached };
    const seen = pdf.numPages > MOST_PAGES ? UNREAD : readPages(await visibleLines(pdf));
    if (!attached) return seen;
    const { amountCents, currency } = attached.amountCents === null ? seen : attached;
    return {
      kind: 'invoice',
      issuer: attached.issuer ?? seen.issuer,
      amountCents,
      currency,
      issuedOn: attached.issuedOn ?? seen.issuedOn,
    };
  } finally {
    await pdf.destroy();
  }
}
