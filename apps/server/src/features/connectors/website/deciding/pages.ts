import { marksIn } from './marks';
import { linesOf, lineWith } from './words';
import type { View } from '../view/view';
import { FAILED, NOTHING_HERE } from '../wording/documents';
import { OUTAGE } from '../wording/signIn';

/** It only tells, or asks, one thing. */
export const isShort = ({ text }: View): boolean => text.length < 1500;

export const saysThereIsNothing = (view: View): boolean =>
  lineWith(linesOf(view), NOTHING_HERE) !== undefined;

export const saysItFailed = (view: View): boolean => lineWith(linesOf(view), FAILED) !== undefined;

export const countDates = (view: View): number =>
  linesOf(view).filter((line) => /\d/.test(line) && (marksIn([line]).date ?? '').length > 4).length;

/** It has dated rows, whether or not they are understood. */
export const listsRecords = (view: View): boolean => countDates(view) > 1;

/** Why a page that offers nothing else is of no use for now. */
export function outageOf(view: View): 'rateLimited' | 'unreachable' | undefined {
  if (view.status === 429) return 'rateLimited';
  const prominent = isShort(view) ? linesOf(view) : view.headings;
  return view.status >= 500 || lineWith([view.title, ...prominent], OUTAGE)
    ? 'unreachable'
    : undefined;
}
