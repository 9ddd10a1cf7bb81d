/** Where a syntax keeps each thing. A space separates the paths of a value that has several homes. */
export interface Syntax {
  head: Record<'type' | 'number' | 'date' | 'dueDate' | 'currency' | 'iban', string>;
  notes: string;
  sums: Record<'net' | 'tax' | 'total' | 'due', string>;
  seller: string;
  buyer: string;
  /** Under `seller` and `buyer`. */
  party: Record<'name' | 'street' | 'postcode' | 'town' | 'taxNumber', string>;
  items: string;
  /** Under each of `items`. */
  item: Record<'name' | 'quantity' | 'price' | 'net', string>;
}

/** ZUGFeRD 1 is an earlier draft of CII, with longer names for the same things. */
function crossIndustry(isDraft: boolean): Syntax {
  const document = isDraft ? 'HeaderExchangedDocument' : 'ExchangedDocument';
  const trade = `${isDraft ? 'Specified' : ''}SupplyChainTradeTransaction`;
  const header = `${trade}/Applicable${isDraft ? 'SupplyChain' : 'Header'}Trade`;
  const line = `Specified${isDraft ? 'SupplyChain' : 'Line'}Trade`;
  const summation = (of: string): string =>
    `Settlement/SpecifiedTradeSettlement${isDraft ? '' : of}MonetarySummation`;
  const sums = header + summation('Header');
  return {
    head: {
      type: `${document}/TypeCode`,
      number: `${document}/ID`,
      date: `${document}/IssueDateTime/DateTimeString`,
      dueDate: `${header}Settlement/SpecifiedTradePaymentTerms/DueDateDateTime/DateTimeString`,
      currency: `${header}Settlement/InvoiceCurrencyCode`,
      iban: `${header}Settlement/SpecifiedTradeSettlementPaymentMeans/PayeePartyCreditorFinancialAccount/IBANID`,
    },
    notes: `${document}/IncludedNote/Content`,
    sums: {
      net: `${sums}/TaxBasisTotalAmount`,
      tax: `${sums}/TaxTotalAmount`,
      total: `${sums}/GrandTotalAmount`,
      due: `${sums}/DuePayableAmount`,
    },
    seller: `${header}Agreement/SellerTradeParty`,
    buyer: `${header}Agreement/BuyerTradeParty`,
    party: {
      name: 'Name',
      street: 'PostalTradeAddress/LineOne',
      postcode: 'PostalTradeAddress/PostcodeCode',
      town: 'PostalTradeAddress/CityName',
      taxNumber: 'SpecifiedTaxRegistration/ID',
    },
    items: `${trade}/IncludedSupplyChainTradeLineItem`,
    item: {
      name: 'SpecifiedTradeProduct/Name',
      quantity: `${line}Delivery/BilledQuantity`,
      price: `${line}Agreement/NetPriceProductTradePrice/ChargeAmount`,
      net: `${line}${summation('Line')}/LineTotalAmount`,
    },
  };
}

function ubl(root: string, quantity: string): Syntax {
  return {
    head: {
      type: `${root}TypeCode`,
      number: 'ID',
      date: 'IssueDate',
      dueDate: 'DueDate PaymentMeans/PaymentDueDate',
      currency: 'DocumentCurrencyCode',
      iban: 'PaymentMeans/PayeeFinancialAccount/ID',
    },
    notes: 'Note',
    sums: {
      net: 'LegalMonetaryTotal/TaxExclusiveAmount',
      tax: 'TaxTotal/TaxAmount',
      total: 'LegalMonetaryTotal/TaxInclusiveAmount LegalMonetaryTotal/PayableAmount',
      due: 'LegalMonetaryTotal/PayableAmount',
    },
    seller: 'AccountingSupplierParty/Party',
    buyer: 'AccountingCustomerParty/Party',
    party: {
      name: 'PartyLegalEntity/RegistrationName PartyName/Name',
      street: 'PostalAddress/StreetName',
      postcode: 'PostalAddress/PostalZone',
      town: 'PostalAddress/CityName',
      taxNumber: 'PartyTaxScheme/CompanyID',
    },
    items: `${root}Line`,
    item: { name: 'Item/Name', quantity, price: 'Price/PriceAmount', net: 'LineExtensionAmount' },
  };
}

/** By root element. Factur-X, ZUGFeRD, XRechnung and Peppol each use one of these. */
export const SYNTAXES: Record<string, Syntax> = {
  CrossIndustryInvoice: crossIndustry(false),
  CrossIndustryDocument: crossIndustry(true),
  Invoice: ubl('Invoice', 'InvoicedQuantity'),
  CreditNote: ubl('CreditNote', 'CreditedQuantity'),
};
