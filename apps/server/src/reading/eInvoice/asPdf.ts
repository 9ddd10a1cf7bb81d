import { calendarDateOf, parseInvoice, type EInvoice } from './parse';
import { Unreadable } from '../basics/unreadable';
import { escapeHtml, pdfFromHtml } from '../pdf/fromHtml';

const STYLE = `
  @page { margin: 40pt }
  body { font-family: sans-serif; margin: 0 }
  table { width: 100%; border-collapse: collapse; margin-top: 14pt }
  td, th { padding: 3pt; text-align: left; vertical-align: top }
  th { border-bottom: 1pt solid #888 }
  .figures td + td, .figures th + th { text-align: right }`;

const row = (cells: string[], tag = 'td'): string =>
  `<tr>${cells.map((cell) => `<${tag}>${escapeHtml(cell).replaceAll('\n', '<br>')}</${tag}>`).join('')}</tr>`;

/** A row for each label that has a value. */
const labelled = (values: Record<string, string | null>, unit = ''): string =>
  Object.entries(values)
    .map(([label, value]) => (value ? row([label, `${value} ${unit}`]) : ''))
    .join('');

const addressOf = ({ name, street, postcode, town, taxNumber }: EInvoice['seller']): string =>
  [name, street, `${postcode} ${town}`.trim(), taxNumber].filter(Boolean).join('\n');

/** Its labels are in both of the app's languages, since one PDF serves whoever it is shared with. */
function htmlOf({ head, sums, seller, buyer, items, notes, isCreditNote }: EInvoice): string {
  const references = labelled({
    'Numéro / Number': head.number,
    Date: calendarDateOf(head.date),
    'Échéance / Due date': calendarDateOf(head.dueDate),
    IBAN: head.iban,
  });
  const totals = {
    'Total HT / Before tax': sums.net,
    'TVA / Tax': sums.tax,
    'Total TTC / Total': sums.total,
    'À payer / Amount due': sums.due,
  };
  return `<!doctype html><meta charset="utf-8"><style>${STYLE}</style>
    <h1>${isCreditNote ? 'Avoir / Credit note' : 'Facture / Invoice'}</h1>
    <table>${references}</table>
    <table>
      ${row(['Vendeur / Seller', 'Client / Buyer'], 'th')}
      ${row([seller, buyer].map(addressOf))}
    </table>
    <table class="figures">
      ${row(['Article / Item', 'Quantité / Quantity', 'Prix / Price', 'HT / Net'], 'th')}
      ${items.map(({ name, quantity, price, net }) => row([name, quantity, price, net])).join('')}
    </table>
    <table class="figures">${labelled(totals, head.currency)}</table>
    ${notes.map((note) => `<p>${escapeHtml(note)}</p>`).join('')}`;
}

/** A page that a person can read, from an e-invoice that is only XML. */
export function invoiceAsPdf(bytes: Uint8Array): Uint8Array {
  const invoice = parseInvoice(bytes);
  if (!invoice) throw new Unreadable('unsupported');
  return pdfFromHtml(htmlOf(invoice));
}
