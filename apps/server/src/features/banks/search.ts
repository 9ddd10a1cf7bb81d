import { CalendarDate, limits, type Payment } from '@docvault/protocol';
import { setImmediate as otherWork } from 'node:timers/promises';

import { read, saying, transactionsOf } from './transactions';
import type { Context } from '../../platform/context';
import { inPage, toPage } from '../../platform/database/paging';

/** Labels are sealed, so the latest 50,000 are opened, a page at a time. */
const SEARCHED = { pages: 50, limit: 1000 };

export async function searchTransactions(
  context: Context,
  ownerId: string,
  q: string
): Promise<Payment[]> {
  if (!/[\p{L}\d]/u.test(q)) return [];
  const { pages, limit } = SEARCHED;
  const found: Payment[] = [];
  let cursor: string | undefined;
  for (let page = 0; page < pages && found.length < limits.foundBesideFiles; page++) {
    const query = transactionsOf(context.db, ownerId).$call(
      inPage('transactions.date', { cursor, limit }, 'desc', CalendarDate)
    );
    const { items, nextCursor } = await toPage(
      await read(context, ownerId, query),
      limit,
      ({ date, id }) => [date, id],
      (payment) => payment
    );
    found.push(...items.filter(saying(q)));
    if (!nextCursor) break;
    cursor = nextCursor;
    await otherWork();
  }
  return found.slice(0, limits.foundBesideFiles);
}
