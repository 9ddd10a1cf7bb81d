import { z } from 'zod';

import type { Endpoints } from './endpoint';
import { ById, CalendarDate, Id, pageOf, PageQuery, Sought, Timestamp } from './primitives';

export const BankAccount = z.object({
  id: Id,
  ownerId: Id,
  connectorAccountId: Id,
  label: z.string(),
  /** Empty for an account that has no IBAN. */
  ibanMasked: z.string(),
  balanceCents: z.number(),
  currency: z.string(),
  /** The bank no longer lists it. It keeps its history, and counts in no total. */
  closed: z.boolean().default(false),
  updatedAt: Timestamp,
});
export type BankAccount = z.infer<typeof BankAccount>;

export const Category = z.enum([
  'groceries',
  'dining',
  'transport',
  'travel',
  'energy',
  'telecom',
  'insurance',
  'health',
  'housing',
  'taxes',
  'subscriptions',
  'shopping',
  'cash',
  'fees',
  'transfer',
  'income',
  'other',
]);
export type Category = z.infer<typeof Category>;

export const Transaction = z.object({
  id: Id,
  bankAccountId: Id,
  date: CalendarDate,
  label: z.string(),
  /** Negative for a debit. */
  amountCents: z.number(),
  /** A `Category`, or the bank's own word. */
  category: z.string(),
  paperId: Id.nullable(),
});
export type Transaction = z.infer<typeof Transaction>;

export const Payment = Transaction.extend({ currency: z.string() });
export type Payment = z.infer<typeof Payment>;

export const Payments = z.object({ linked: Payment.nullable(), candidates: z.array(Payment) });
export type Payments = z.infer<typeof Payments>;

export const MonthSpending = z.object({ month: z.string(), spentCents: z.number() });
export type MonthSpending = z.infer<typeof MonthSpending>;

export const banksApi = {
  list: {
    method: 'GET',
    path: '/banks',
    summary: 'Bank accounts',
    query: PageQuery,
    reply: pageOf(BankAccount),
  },
  transactions: {
    method: 'GET',
    path: '/banks/:id/transactions',
    summary: 'An account’s transactions, latest first',
    params: ById,
    query: PageQuery,
    reply: pageOf(Transaction),
  },
  search: {
    method: 'GET',
    path: '/search/transactions',
    summary: 'The latest transactions whose label or amount has every word of q',
    query: Sought,
    reply: z.object({ items: z.array(Payment) }),
  },
  spending: {
    method: 'GET',
    path: '/banks/:id/spending',
    summary: 'The debits of each of the six months up to the latest transaction',
    params: ById,
    reply: z.object({ months: z.array(MonthSpending) }),
  },
  payments: {
    method: 'GET',
    path: '/papers/:id/payments',
    summary:
      'A paper’s payment or its likely ones; with q, those near its date that have these words',
    params: ById,
    query: Sought.partial(),
    reply: Payments,
  },
} satisfies Endpoints;
