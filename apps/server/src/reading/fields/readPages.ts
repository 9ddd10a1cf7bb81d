import { readIssueDate } from './issueDate';
import { readIssuer } from './issuer';
import { isBoilerplateName, isCreditNote, kindOf } from './kind';
import { amountsIn } from './money';
import { readTotal } from './total';
import { NO_FIELDS, type Hints, type Reading } from '../basics/reading';
import { linesOf, textOf } from '../layout/lines';
import type { Sheet } from '../layout/sheet';

/** Reads a document as a person would, by what its pages say and where. */
export function readPages(sheets: Sheet[], hints: Hints): Pick<Reading, 'kind' | 'fields'> {
  const lines = sheets.flatMap(({ runs }, index) => linesOf(runs, index + 1));
  const credits = isCreditNote(lines);
  const total = readTotal(lines, credits);
  const kind = kindOf(lines, total !== undefined, amountsIn(textOf(lines)).length > 0);
  const isBoilerplate =
    kind === 'boilerplate' || (kind === 'other' && isBoilerplateName(hints.fileName ?? ''));
  return {
    kind: isBoilerplate ? 'boilerplate' : 'document',
    fields: {
      ...NO_FIELDS,
      ...total,
      type: kind === 'invoice' ? kind : 'other',
      issuer: readIssuer(lines),
      issuedOn: readIssueDate(lines, credits),
    },
  };
}
