import { expect, test } from 'vitest';

import { read } from '../../src/reading/read';
import { drawPdf } from '../support/pages';

const nest = (path: string, content: string) =>
  path.split('/').reduceRight((inner, name) => `<x:${name}>${inner}</x:${name}>`, content);
const header = (type: string) =>
  nest('TypeCode', type) + nest('IssueDateTime/DateTimeString', '20260304');
const SELLER = 'Sel &amp; Caf&#233;';

function facturX(type: string, total: string) {
  const sums = nest('GrandTotalAmount', total) + nest('DuePayableAmount', '0.00');
  const settlement =
    nest('InvoiceCurrencyCode', 'EUR') +
    nest('SpecifiedTradeSettlementHeaderMonetarySummation', sums);
  const trade =
    nest('ApplicableHeaderTradeAgreement/SellerTradeParty/Name', SELLER) +
    nest('ApplicableHeaderTradeSettlement', settlement);
  return nest(
    'CrossIndustryInvoice',
    nest('ExchangedDocument', header(type)) + nest('SupplyChainTradeTransaction', trade)
  );
}

const zugferd1 = facturX('380', '19.9')
  .replaceAll('CrossIndustryInvoice', 'CrossIndustryDocument')
  .replaceAll('ExchangedDocument', 'HeaderExchangedDocument')
  .replaceAll('SupplyChainTradeTransaction', 'SpecifiedSupplyChainTradeTransaction')
  .replaceAll('ApplicableHeader', 'ApplicableSupplyChain')
  .replaceAll('HeaderMonetary', 'Monetary');

const ubl = nest(
  'Invoice',
  nest('IssueDate', '2026-03-04') +
    nest('DocumentCurrencyCode', 'EUR') +
    nest('AccountingSupplierParty/Party/PartyLegalEntity/RegistrationName', SELLER) +
    nest('LegalMonetaryTotal/TaxInclusiveAmount', '19.90')
);

test.each([
  ['Factur-X', 'factur-x.xml', facturX('380', '19.90'), 1990],
  ['a credit note', 'FACTUR-X.XML', facturX('381', '19.90'), -1990],
  ['a negative invoice', 'factur-x.xml', facturX('380', '-19.90'), -1990],
  ['ZUGFeRD 1', 'ZUGFeRD-invoice.xml', zugferd1, 1990],
  ['XRechnung in UBL', 'xrechnung.xml', ubl, 1990],
  [
    'XML with an unknown encoding name',
    'factur-x.xml',
    `<?xml version="1.0" encoding="UTF8x"?>${facturX('380', '19.90')}`,
    1990,
  ],
])('%s outweighs the page, among other attachments', async (_, name, xml, amountCents) => {
  const pdf = await drawPdf('Total TTC | 1,00 €', { 'a.xml': '<a/>', [name]: xml });
  expect((await read({ bytes: pdf })).fields).toEqual({
    type: 'invoice',
    expiresOn: null,
    issuer: 'Sel & Café',
    amountCents,
    currency: 'EUR',
    issuedOn: '2026-03-04',
  });
});

test.each(['<x:Cross', facturX('380', 'n/a')])(
  'the page fills in for unusable XML %#',
  async (xml) => {
    const pdf = await drawPdf('# Facture\nTotal TTC | 1,00 €', { 'factur-x.xml': xml });
    expect((await read({ bytes: pdf })).fields).toMatchObject({
      type: 'invoice',
      amountCents: 100,
    });
  }
);

const declared = (encoding: string, xml: string) =>
  `<?xml version="1.0" encoding="${encoding}"?>${xml}`;
const wide = Buffer.from(`\ufeff${declared('UTF-16', ubl.replace(SELLER, 'Cœur'))}`, 'utf16le');

test.each([
  ['UBL in UTF-16', wide],
  ['UBL in big-endian UTF-16', Buffer.from(wide).swap16()],
  [
    'CII in ISO-8859-15',
    Buffer.from(
      declared('ISO-8859-15', facturX('380', '19.90').replace(SELLER, 'C\xbdur')),
      'latin1'
    ),
  ],
])('%s, with no PDF, gives its fields and a page to read', async (_, bytes) => {
  const { fields, text } = await read({ bytes });
  expect(fields).toMatchObject({
    type: 'invoice',
    issuer: 'Cœur',
    amountCents: 1990,
    issuedOn: '2026-03-04',
  });
  expect(text).toMatch(/Cœur[^]*19\.90 EUR/);
});
