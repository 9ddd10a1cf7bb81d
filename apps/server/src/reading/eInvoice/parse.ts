import { CalendarDate, Cents, Currency, Issuer } from '@docvault/protocol';
import { XMLParser } from 'fast-xml-parser';

import { SYNTAXES, type Syntax } from './syntaxes';
import type { InvoiceFields } from '../basics/reading';
import { xmlText } from '../basics/xmlText';

/** An e-invoice's values as it writes them. What it leaves out is empty. */
export interface EInvoice extends Pick<Syntax, 'head' | 'sums'> {
  isCreditNote: boolean;
  notes: string[];
  seller: Syntax['party'];
  buyer: Syntax['party'];
  items: Syntax['item'][];
}

export const INVOICE_XML_NAME = /(?:^|[\\/])(?:factur-x|zugferd-invoice|xrechnung)\.xml$/i;

// The UNTDID 1001 codes that EN 16931 treats as credit notes. Their totals are written as positive.
const CREDIT_NOTES = '81 83 261 262 296 308 381 396 420 458 502 503 532'.split(' ');

function nodesAt(root: unknown, paths: string): unknown[] {
  const children = (nodes: unknown[], name: string): unknown[] =>
    nodes.flatMap((node) => (node as Record<string, unknown> | undefined)?.[name] ?? []);
  return paths.split(' ').flatMap((path) => path.split('/').reduce(children, [root]));
}

const textsAt = (root: unknown, paths: string): string[] =>
  nodesAt(root, paths).filter((node): node is string => typeof node === 'string' && node !== '');

function valuesAt<Paths extends Record<string, string>>(root: unknown, paths: Paths): Paths {
  const entries = Object.entries(paths).map(([key, path]) => [key, textsAt(root, path)[0] ?? '']);
  return Object.fromEntries(entries) as Paths;
}

function parseXml(xml: Uint8Array): unknown {
  const parser = new XMLParser({ removeNSPrefix: true, parseTagValue: false, htmlEntities: true });
  try {
    return parser.parse(xmlText(xml));
  } catch {
    return undefined;
  }
}

/** Undefined for XML that is damaged, or is no e-invoice. */
export function parseInvoice(xml: Uint8Array): EInvoice | undefined {
  const document = parseXml(xml);
  for (const [name, syntax] of Object.entries(SYNTAXES)) {
    const [root] = nodesAt(document, name);
    const [seller] = nodesAt(root, syntax.seller);
    if (!seller) continue;
    const head = valuesAt(root, syntax.head);
    return {
      head,
      isCreditNote: name === 'CreditNote' || CREDIT_NOTES.includes(head.type),
      notes: textsAt(root, syntax.notes),
      sums: valuesAt(root, syntax.sums),
      seller: valuesAt(seller, syntax.party),
      buyer: valuesAt(nodesAt(root, syntax.buyer)[0], syntax.party),
      items: nodesAt(root, syntax.items).map((item) => valuesAt(item, syntax.item)),
    };
  }
  return undefined;
}

export const calendarDateOf = (written: string): string | null =>
  CalendarDate.safeParse(written.replace(/^(\d{4})-?(\d\d)-?(\d\d).*/, '$1-$2-$3')).data ?? null;

export function fieldsOfInvoice({ head, sums, seller, isCreditNote }: EInvoice): InvoiceFields {
  const currency = Currency.safeParse(head.currency).data ?? null;
  const cents = Math.round((isCreditNote ? -100 : 100) * Number(sums.total)) + 0;
  return {
    issuer: Issuer.safeParse(seller.name).data || null,
    amountCents: sums.total && currency ? (Cents.safeParse(cents).data ?? null) : null,
    currency,
    issuedOn: calendarDateOf(head.date),
  };
}
