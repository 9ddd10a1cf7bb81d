/** What an invoice says of itself. Whatever could not be read with confidence is null. */
export interface InvoiceFields {
  issuer: string | null;
  amountCents: number | null;
  currency: string | null;
  issuedOn: string | null;
}

export interface Reading extends InvoiceFields {
  /** `boilerplate` is what nobody files: terms and conditions, brochures and the like. */
  kind: 'invoice' | 'other' | 'boilerplate';
}

export const UNREAD: Readonly<Reading> = {
  kind: 'other',
  issuer: null,
  amountCents: null,
  currency: null,
  issuedOn: null,
};
