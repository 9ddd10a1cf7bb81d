import { PaperType } from '@docvault/protocol';

import { genreOf, isCreditNote } from './genre';
import { readIssueDate } from './issueDate';
import { readIssuer } from './issuer';
import { hasMachineZone, readExpiry } from './machineZone';
import { sumsOf } from './sums';
import { readTotal, type Total } from './total';
import { BILL_RULES, INSURANCE_RULES, PAYSLIP_RULES, TAX_RULES } from './wording/sums';
import type { Genre } from './wording/types';
import { NO_FIELDS, type Hints, type Reading } from '../basics/reading';
import { layoutOf, type Layout } from '../layout/layout';
import type { Sheet } from '../layout/sheet';

export interface PageReading extends Pick<Reading, 'kind' | 'fields'> {
  isIssuerSure?: boolean;
}

const FORWARDED = /^\s*(?:fwd?|tr|wg)\s*:/i;

function totalOf(
  layout: Layout,
  genre: Genre | undefined,
  asBill: Total | undefined
): Total | undefined {
  if (genre === 'payslip') return readTotal(layout, sumsOf(layout, PAYSLIP_RULES, true));
  if (genre === 'insurance') return readTotal(layout, sumsOf(layout, INSURANCE_RULES));
  if (genre === 'tax') return readTotal(layout, sumsOf(layout, TAX_RULES));
  return genre === 'record' ? undefined : asBill;
}

/** Reads a document as a person would, by what its pages say and where. */
export function readPages(sheets: Sheet[], given: Hints): PageReading {
  // Whoever passes a document on did not issue it.
  const hints = FORWARDED.test(given.subject ?? '') ? { fileName: given.fileName } : given;
  const layout = layoutOf(sheets);
  const asBill = readTotal(layout, sumsOf(layout, BILL_RULES));
  const genre = genreOf(layout, asBill !== undefined, hints);
  const expiresOn = readExpiry(layout.text);
  if (genre === 'identity' || expiresOn || hasMachineZone(layout.text))
    return { kind: 'document', fields: { ...NO_FIELDS, type: 'identity', expiresOn } };
  const total = totalOf(layout, genre, asBill);
  const credits = genre === 'invoice' && isCreditNote(layout);
  const { issuer, isIssuerSure } = readIssuer(layout, hints, genre === 'payslip');
  return {
    isIssuerSure,
    kind: genre === 'boilerplate' ? genre : 'document',
    fields: {
      ...NO_FIELDS,
      ...total,
      ...(total && credits && { amountCents: -Math.abs(total.amountCents) }),
      type: PaperType.safeParse(genre).data ?? 'other',
      issuer,
      issuedOn:
        readIssueDate(layout, credits ? 'creditNote' : genre, hints.sentOn) ?? hints.sentOn ?? null,
    },
  };
}
