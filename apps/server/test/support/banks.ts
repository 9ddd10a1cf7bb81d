import { randomUUID } from 'node:crypto';

import { matchInvoices } from '../../src/features/banks/matching';
import { saveBankData, type FetchedBankAccount } from '../../src/features/banks/saveBankData';
import type { Context } from '../../src/platform/context';

export type Payment = [date: string, label: string, amountCents: number];

/** A bank connection, and a function that does what one of its runs does. */
export async function connectBank(context: Context, ownerId: string) {
  const source = { ownerId, connectorAccountId: randomUUID(), slug: 'demo-bank' };
  await context.db
    .insertInto('connectorAccounts')
    .values({
      id: source.connectorAccountId,
      ownerId,
      slug: source.slug,
      state: 'ok',
      createdAt: 0,
    })
    .execute();
  return async (payments: Payment[], account: Partial<FetchedBankAccount> = {}) => {
    await saveBankData(context, source, {
      reference: 'main',
      label: 'Compte courant',
      iban: 'FR76 3000 6000 0112 3456 7890 189',
      balanceCents: 150_000,
      currency: 'EUR',
      transactions: payments.map(([date, label, amountCents], index) => ({
        reference: String(index),
        date,
        label,
        amountCents,
      })),
      ...account,
    });
    await matchInvoices(context, ownerId);
  };
}
