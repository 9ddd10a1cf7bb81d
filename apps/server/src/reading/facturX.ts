import { CalendarDate, Cents, Currency, Issuer } from '@docvault/protocol';
import { XMLParser } from 'fast-xml-parser';

import type { InvoiceFields } from './reading';

export const INVOICE_XML_NAME = /(?:^|[\\/])(?:factur-x|zugferd-invoice|xrechnung)\.xml$/i;

// The UNTDID 1001 codes that EN 16931 treats as credit notes. Their totals are written as positive.
const CREDIT_NOTES = '81 83 261 262 296 308 381 396 420 458 502 503 532'.split(' ');

/** Where each syntax keeps each field, under its root element. */
type Paths = Record<'type' | 'issuer' | 'total' | 'currency' | 'date', string>;

const CII_SETTLEMENT = 'SupplyChainTradeTransaction/ApplicableHeaderTradeSettlement';
const V1_TRADE = 'SpecifiedSupplyChainTradeTransaction';
const V1_SETTLEMENT = `${V1_TRADE}/ApplicableSupplyChainTradeSettlement`;
const UBL = {
  issuer: 'AccountingSupplierParty/Party/PartyLegalEntity/RegistrationName',
  total: 'LegalMonetaryTotal/TaxInclusiveAmount',
  currency: 'DocumentCurrencyCode',
  date: 'IssueDate',
};
const SYNTAXES: Record<string, Paths> = {
  // Factur-X, ZUGFeRD 2 and XRechnung
  CrossIndustryInvoice: {
    type: 'ExchangedDocument/TypeCode',
    issuer: 'SupplyChainTradeTransaction/ApplicableHeaderTradeAgreement/SellerTradeParty/Name',
    total: `${CII_SETTLEMENT}/SpecifiedTradeSettlementHeaderMonetarySummation/GrandTotalAmount`,
    currency: `${CII_SETTLEMENT}/InvoiceCurrencyCode`,
    date: 'ExchangedDocument/IssueDateTime/DateTimeString',
  },
  // ZUGFeRD 1
  CrossIndustryDocument: {
    type: 'HeaderExchangedDocument/TypeCode',
    issuer: `${V1_TRADE}/ApplicableSupplyChainTradeAgreement/SellerTradeParty/Name`,
    total: `${V1_SETTLEMENT}/SpecifiedTradeSettlementMonetarySummation/GrandTotalAmount`,
    currency: `${V1_SETTLEMENT}/InvoiceCurrencyCode`,
    date: 'HeaderExchangedDocument/IssueDateTime/DateTimeString',
  },
  // XRechnung's other syntax
  Invoice: { ...UBL, type: 'InvoiceTypeCode' },
  CreditNote: { ...UBL, type: 'CreditNoteTypeCode' },
};

function child(node: unknown, name: string): unknown {
  const found = (node as Record<string, unknown> | undefined)?.[name];
  return Array.isArray(found) ? found[0] : found;
}

function textAt(root: unknown, path: string): string {
  const value = path.split('/').reduce(child, root);
  return typeof value === 'string' ? value : '';
}

function decode(xml: Uint8Array): string {
  const prolog = Buffer.from(xml.subarray(0, 100)).toString('latin1');
  return new TextDecoder(
    /encoding=["'](?:iso-8859|windows)/i.test(prolog) ? 'latin1' : 'utf-8'
  ).decode(xml);
}

function readSyntax(root: unknown, paths: Paths): InvoiceFields {
  const total = textAt(root, paths.total);
  const sign = CREDIT_NOTES.includes(textAt(root, paths.type)) ? -1 : 1;
  const currency = Currency.safeParse(textAt(root, paths.currency)).data ?? null;
  const cents = Cents.safeParse(Math.round(sign * Number(total) * 100) + 0).data;
  const date = textAt(root, paths.date).replace(/^(\d{4})-?(\d\d)-?(\d\d).*/, '$1-$2-$3');
  return {
    issuer: Issuer.safeParse(textAt(root, paths.issuer)).data || null,
    amountCents: total && currency ? (cents ?? null) : null,
    currency,
    issuedOn: CalendarDate.safeParse(date).data ?? null,
  };
}

/** The fields of an e-invoice's XML, or undefined if it is not one. */
export function readInvoiceXml(xml: Uint8Array): InvoiceFields | undefined {
  const parser = new XMLParser({ removeNSPrefix: true, parseTagValue: false, htmlEntities: true });
  try {
    const document: unknown = parser.parse(decode(xml));
    const [found] = Object.entries(SYNTAXES).filter(([name]) => child(document, name));
    return found && readSyntax(child(document, found[0]), found[1]);
  } catch {
    return undefined;
  }
}
