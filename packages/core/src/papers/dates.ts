import { DAY, type Paper } from '@docvault/protocol';

const NEW_FOR = 7 * DAY;
/** What is older than this when it arrives is history, such as a first run brings. */
const LATEST_BILL_AGE = 35 * DAY;
const EXPIRES_SOON_DAYS = 60;

/** Its own date or, with none, its arrival. */
export const dateOf = ({ issuedOn, createdAt }: Paper): string => issuedOn ?? createdAt;

export const latestFirst = (a: Paper, b: Paper): number =>
  Number(dateOf(a) < dateOf(b)) - Number(dateOf(a) > dateOf(b));

/** The recent invoices that arrived in the last 7 days, latest first. */
export function newInvoices(papers: Paper[], now: number): Paper[] {
  function isNew(paper: Paper): boolean {
    const arrival = Date.parse(paper.createdAt);
    return now - arrival <= NEW_FOR && arrival - Date.parse(dateOf(paper)) <= LATEST_BILL_AGE;
  }
  return papers.filter((paper) => paper.type === 'invoice' && isNew(paper)).sort(latestFirst);
}

export type Expiry = 'expired' | 'soon';

/** `today` is the device's calendar date. A paper is still good on its last day. */
export function expiryOf(
  { expiresOn }: Pick<Paper, 'expiresOn'>,
  today: string
): Expiry | undefined {
  if (!expiresOn) return undefined;
  const daysLeft = (Date.parse(expiresOn) - Date.parse(today)) / DAY;
  if (daysLeft < 0) return 'expired';
  return daysLeft <= EXPIRES_SOON_DAYS ? 'soon' : undefined;
}

/** Sorted papers under headings: `soon` for those about to expire, then each month, as `2026-03`. */
export function withMonths(papers: Paper[], today: string): (string | Paper)[] {
  const groups = new Map<string, Paper[]>([['soon', []]]);
  for (const paper of papers) {
    const heading = expiryOf(paper, today) === 'soon' ? 'soon' : dateOf(paper).slice(0, 7);
    if (!groups.get(heading)?.push(paper)) groups.set(heading, [paper]);
  }
  return [...groups].flatMap(([heading, group]) => (group.length > 0 ? [heading, ...group] : []));
}
