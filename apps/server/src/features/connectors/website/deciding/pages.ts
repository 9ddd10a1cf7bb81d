import { marksIn } from './marks';
import { kindIn } from './offers';
import { linesOf, lineWith, newLines } from './words';
import type { View } from '../view/view';
import { CHANGES } from '../wording/danger';
import { NOT_READY, NOTHING_HERE, ORDER, TOTAL } from '../wording/documents';
import { plain } from '../wording/phrases';

const LONGEST_TITLE = 60;

export const saysThereIsNothing = (view: View): boolean =>
  lineWith(linesOf(view), NOTHING_HERE) !== undefined;

/** It has dated rows, whether or not they are understood. */
export const listsRecords = (view: View): boolean =>
  linesOf(view).filter((line) => /\d/.test(line) && (marksIn([line]).date ?? '').length > 4)
    .length > 1;

/** The page that was opened from a list is itself the invoice, and not an order that awaits one. */
export function isDocumentItself(list: View, opened: View): boolean {
  const lines = newLines(list, opened);
  const headings = opened.headings.filter((heading) => !list.headings.includes(heading));
  const title = [...headings, ...lines]
    .map(plain)
    .filter((line) => line.length <= LONGEST_TITLE && !CHANGES.test(line))
    .find((line) => kindIn(line) ?? ORDER.test(line));
  const kind = kindIn(title?.split(ORDER)[0] ?? '');
  if (!kind || lineWith(lines, NOT_READY)) return false;
  const all = linesOf(opened);
  return (
    kind.type !== 'invoice' ||
    (lineWith(all, TOTAL) !== undefined && marksIn(all).amount !== undefined)
  );
}
