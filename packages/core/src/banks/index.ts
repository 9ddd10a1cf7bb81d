import {
  allPages,
  BankAccount,
  banksApi,
  limits,
  MonthSpending,
  Transaction,
  type Payment,
} from '@docvault/protocol';
import { z } from 'zod';

import { createResource, type Resource } from '../api/resource';
import { totalsOf, type Total } from '../basics/totals';
import type { Account } from '../session/account';

const FIRST_TRANSACTIONS = 100;
const ACCOUNTS_KEY = 'banks';
const statementKey = (id: string): string => `statement/${id}`;

export function createBankAccounts(account: Account): Resource<BankAccount[]> {
  return createResource(account, {
    cacheKey: ACCOUNTS_KEY,
    schema: z.array(BankAccount),
    topics: ['banks'],
    async load() {
      const accounts = await allPages((cursor) =>
        account.api.call(banksApi.list, { query: { cursor } })
      );
      return accounts.sort(
        (a, b) => Number(a.closed) - Number(b.closed) || a.label.localeCompare(b.label)
      );
    },
  });
}

export type { Total };

export const openAccounts = (accounts: BankAccount[]): BankAccount[] =>
  accounts.filter(({ closed }) => !closed);

export const totalBalances = (accounts: BankAccount[]): Total[] =>
  totalsOf(
    openAccounts(accounts).map(({ currency, balanceCents }) => ({
      currency,
      amountCents: balanceCents,
    }))
  );

const Statement = z.object({
  months: z.array(MonthSpending),
  transactions: z.array(Transaction),
  hasMore: z.boolean(),
});
export type Statement = z.infer<typeof Statement>;

export interface OpenStatement extends Resource<Statement> {
  showMore(): Promise<void>;
}

/** One account's spending and latest transactions. Close it when it leaves the screen. */
export function openStatement(account: Account, id: string): OpenStatement {
  const { call } = account.api;
  const params = { id };
  let wanted = FIRST_TRANSACTIONS;

  async function latest(): Promise<Omit<Statement, 'months'>> {
    let transactions: Transaction[] = [];
    let cursor: string | undefined;
    do {
      const limit = Math.min(wanted - transactions.length, limits.pageItems);
      const page = await call(banksApi.transactions, { params, query: { cursor, limit } });
      transactions = transactions.concat(page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor && transactions.length < wanted);
    return { transactions, hasMore: cursor !== undefined };
  }

  const resource = createResource(account, {
    cacheKey: statementKey(id),
    schema: Statement,
    // A link is hidden while its invoice is in the trash.
    topics: ['banks', 'papers'],
    async load() {
      const [spending, shown] = await Promise.all([call(banksApi.spending, { params }), latest()]);
      return { ...spending, ...shown };
    },
  });

  return {
    ...resource,
    async showMore() {
      const { value } = resource.state.getState();
      if (!value?.hasMore) return;
      // Each read starts from the top, so that links stay fresh; doubling keeps that linear.
      wanted = Math.max(wanted, value.transactions.length * 2);
      await resource.refresh();
    },
  };
}

/** The transactions that this device has shown, latest first. */
export async function savedPayments({ cache }: Account): Promise<Payment[]> {
  const accounts = (await cache.read(ACCOUNTS_KEY, z.array(BankAccount))) ?? [];
  const statements = accounts.map(async ({ id, currency }) => {
    const statement = await cache.read(statementKey(id), Statement);
    return statement?.transactions.map((each) => ({ ...each, currency })) ?? [];
  });
  return (await Promise.all(statements)).flat().sort((a, b) => b.date.localeCompare(a.date));
}

/** The transactions, with each day's date before the first of that day. */
export function withDays(transactions: Transaction[]): (string | Transaction)[] {
  return transactions.flatMap((transaction, index) =>
    transaction.date === transactions[index - 1]?.date
      ? [transaction]
      : [transaction.date, transaction]
  );
}
