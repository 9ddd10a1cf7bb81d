import { PaperType } from '@docvault/protocol';

import { amountOf, readBillTotal } from './amount';
import { genreOf, isCreditNote } from './genre';
import { readIssueDate } from './issueDate';
import { readIssuer } from './issuer';
import { hasMachineZone, readExpiry } from './machineZone';
import { NO_FIELDS, type Hints, type Reading } from '../basics/reading';
import { layoutOf } from '../layout/layout';
import type { Sheet } from '../layout/sheet';

export interface PageReading extends Pick<Reading, 'kind' | 'fields'> {
  isIssuerSure?: boolean;
}

const FORWARDED = /^\s*(?:fwd?|tr|wg)\s*:/i;

/** Reads a document as a person would, by what its pages say and where. */
export function readPages(sheets: Sheet[], given: Hints): PageReading {
  // Whoever passes a document on did not issue it.
  const hints = FORWARDED.test(given.subject ?? '') ? { fileName: given.fileName } : given;
  const layout = layoutOf(sheets);
  const asBill = readBillTotal(layout);
  const genre = genreOf(layout, asBill !== undefined, hints);
  const expiresOn = readExpiry(layout.text);
  if (genre === 'identity' || expiresOn || hasMachineZone(layout.text))
    return { kind: 'document', fields: { ...NO_FIELDS, type: 'identity', expiresOn } };
  const total = amountOf(layout, genre, asBill);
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
