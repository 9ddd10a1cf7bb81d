import type { PaperType } from '@docvault/protocol';

import type { Problem } from './unreadable';

/** What an invoice says of itself. Whatever could not be read with confidence is null. */
export interface InvoiceFields {
  issuer: string | null;
  amountCents: number | null;
  currency: string | null;
  issuedOn: string | null;
}

export interface Fields extends InvoiceFields {
  type: PaperType;
  expiresOn: string | null;
}

/** What is known of a document besides its bytes. It backs up the page, and never overrules it. */
export interface Hints {
  fileName?: string;
  senderName?: string;
  senderAddress?: string;
  subject?: string;
  /** The mail's calendar date, in its sender's time zone. */
  sentOn?: string;
}

export interface Reading {
  /**
   * Nobody files `boilerplate` (terms, brochures) or a `picture` (a logo, a holiday photo). Only OCR
   * tells a picture from a document.
   */
  kind: 'document' | 'boilerplate' | 'picture';
  fields: Fields;
  text: string;
  /** A scan or a picture that was read without OCR. */
  needsOcr: boolean;
  problem: Problem | null;
}

export const NO_FIELDS: Readonly<Fields> = {
  type: 'other',
  issuer: null,
  amountCents: null,
  currency: null,
  issuedOn: null,
  expiresOn: null,
};

export const UNREAD: Readonly<Reading> = {
  kind: 'document',
  fields: NO_FIELDS,
  text: '',
  needsOcr: false,
  problem: null,
};
