import {
  CalendarDate,
  type BankAccount,
  type MonthSpending,
  type Page,
  type PageQuery,
  type Transaction,
} from '@docvault/protocol';

import { openWording } from './wording';
import { toTimestamp } from '../../platform/basics/clock';
import { notFound } from '../../platform/basics/refusals';
import type { Context } from '../../platform/context';
import { byId, inIdPage, inPage, toPage } from '../../platform/database/paging';
import type { Database } from '../../platform/database/schema';

const MONTHS_SHOWN = 6;

async function requireOwnAccount(db: Database, ownerId: string, id: string): Promise<void> {
  await db
    .selectFrom('bankAccounts')
    .select('id')
    .where('id', '=', id)
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow(notFound);
}

export async function listBankAccounts(
  { db, keys }: Context,
  ownerId: string,
  { cursor, limit }: PageQuery
): Promise<Page<BankAccount>> {
  const rows = await db
    .selectFrom('bankAccounts')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .$call(inIdPage({ cursor, limit }))
    .execute();
  const key = await keys.of(db, ownerId);
  return toPage(rows, limit, byId, (row) => ({
    ...row,
    label: key.openText('bankAccounts.label', row.id, row.label),
    ibanMasked: key.openText('bankAccounts.ibanMasked', row.id, row.ibanMasked),
    closed: row.closed === 1,
    updatedAt: toTimestamp(row.updatedAt),
  }));
}

export async function listTransactions(
  { db, keys }: Context,
  ownerId: string,
  bankAccountId: string,
  { cursor, limit }: PageQuery
): Promise<Page<Transaction>> {
  await requireOwnAccount(db, ownerId, bankAccountId);
  const rows = await db
    .selectFrom('transactions')
    .leftJoin('papers', 'papers.id', 'transactions.paperId')
    .leftJoin('files', 'files.id', 'papers.fileId')
    .selectAll('transactions')
    .select('files.trashedAt')
    .where('bankAccountId', '=', bankAccountId)
    .$call(inPage('transactions.date', { cursor, limit }, 'desc', CalendarDate))
    .execute();
  const key = await keys.of(db, ownerId);
  return toPage(
    rows,
    limit,
    ({ date, id }) => [date, id],
    ({ wording, trashedAt, ...row }) => ({
      ...row,
      ...openWording(key, { id: row.id, wording }),
      paperId: trashedAt === null ? row.paperId : null,
    })
  );
}

function monthsUpTo(date: string): string[] {
  const [year = 0, month = 0] = date.split('-').map(Number);
  return Array.from({ length: MONTHS_SHOWN }, (_, index) =>
    new Date(Date.UTC(year, month - MONTHS_SHOWN + index)).toISOString().slice(0, 7)
  );
}

export async function spendingByMonth(
  { db }: Context,
  ownerId: string,
  bankAccountId: string
): Promise<{ months: MonthSpending[] }> {
  await requireOwnAccount(db, ownerId, bankAccountId);
  const transactions = db.selectFrom('transactions').where('bankAccountId', '=', bankAccountId);
  const latest = await transactions
    .select('date')
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!latest) return { months: [] };
  const months = monthsUpTo(latest.date);
  const days = await transactions
    .select(({ fn }) => ['date', fn.sum<number>('amountCents').as('cents')])
    .where('date', '>=', `${months[0]}-01`)
    .where('amountCents', '<', 0)
    .groupBy('date')
    .execute();
  return {
    months: months.map((month) => ({
      month,
      spentCents: days.reduce(
        (sum, day) => (day.date.startsWith(month) ? sum - day.cents : sum),
        0
      ),
    })),
  };
}
