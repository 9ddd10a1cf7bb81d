import { readIssueDate } from './issueDate';
import { readIssuer } from './issuer';
import { isCreditNote, kindOf } from './kind';
import { textOf, type Line } from './layout';
import { amountsIn } from './money';
import { UNREAD, type Reading } from './reading';
import { readTotal } from './total';

/** Reads a document as a person would, by what its pages say and where. */
export function readPages(lines: Line[]): Reading {
  const credits = isCreditNote(lines);
  const total = readTotal(lines, credits);
  return {
    ...UNREAD,
    ...total,
    kind: kindOf(lines, total !== undefined, amountsIn(textOf(lines)).length > 0),
    issuer: readIssuer(lines),
    issuedOn: readIssueDate(lines, credits),
  };
}
