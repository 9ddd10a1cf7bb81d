import { CalendarDate, Cents, Currency } from '@docvault/protocol';
import { setImmediate as otherWork } from 'node:timers/promises';
import { z } from 'zod';

import { categorise } from './categories';
import { openWording, sealWording } from './wording';
import { inTransaction, type Context } from '../../platform/context';
import { batches } from '../../platform/database/batches';
import { lockOwner } from '../../platform/database/lockOwner';
import type { Row } from '../../platform/database/schema';
import type { SealingKey } from '../../platform/keys/sealingKey';

const FetchedTransaction = z.object({
  /** The provider's id, unique within the account. */
  reference: z.string().min(1),
  date: CalendarDate,
  label: z.string(),
  /** Negative for a debit. */
  amountCents: Cents,
  category: z.string().nullish(),
});
export type FetchedTransaction = z.infer<typeof FetchedTransaction>;

const FetchedBankAccount = z.object({
  /** The provider's id. */
  reference: z.string().min(1),
  label: z.string(),
  iban: z.string().nullish(),
  balanceCents: Cents,
  currency: Currency,
  /** Any of the account's transactions: those left out are kept. */
  transactions: z.array(FetchedTransaction),
});
export type FetchedBankAccount = z.infer<typeof FetchedBankAccount>;

/** The provider's id as one of ours, so that what is fetched again lands on the same row. */
function idFor(key: SealingKey, scope: string, reference: string): string {
  return Buffer.from(key.hash(scope, reference), 'base64url')
    .toString('hex')
    .replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

function maskIban(iban: string): string {
  const compact = iban.replace(/\s/g, '').toUpperCase();
  return compact.length > 8 ? `${compact.slice(0, 4)} •••• ${compact.slice(-4)}` : '';
}

async function saveTransactions(
  { db }: Context,
  key: SealingKey,
  bankAccountId: string,
  fetched: FetchedTransaction[]
): Promise<void> {
  const byId = new Map(fetched.map((item) => [idFor(key, bankAccountId, item.reference), item]));
  const known = await db
    .selectFrom('transactions')
    .selectAll()
    .where('id', 'in', [...byId.keys()])
    .execute();
  const stored = new Map(known.map((row) => [row.id, { ...row, ...openWording(key, row) }]));
  const rows = [...byId].flatMap(([id, item]): Row<'transactions'>[] => {
    const { date, label, amountCents } = item;
    const category = item.category || categorise(label, amountCents);
    const old = stored.get(id);
    const sameFigures = old?.date === date && old.amountCents === amountCents;
    if (sameFigures && old.label === label && old.category === category) return [];
    const wording = sealWording(key, id, { label, category });
    return [{ id, bankAccountId, date, amountCents, wording, paperId: null }];
  });
  if (rows.length === 0) return;
  await db
    .insertInto('transactions')
    .values(rows)
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(({ ref }) => ({
        date: ref('excluded.date'),
        amountCents: ref('excluded.amountCents'),
        wording: ref('excluded.wording'),
      }))
    )
    .execute();
}

/** Adds or updates one account and its transactions. Call `matchInvoices` once the run is over. */
export async function saveBankData(
  context: Context,
  { ownerId, connectorAccountId, slug }: Record<'ownerId' | 'connectorAccountId' | 'slug', string>,
  fetched: FetchedBankAccount
): Promise<void> {
  const { reference, label, iban, balanceCents, currency, transactions } =
    FetchedBankAccount.parse(fetched);
  const key = await context.keys.of(context.db, ownerId);
  // By service, so that a bank that is connected again takes over the accounts that were kept.
  const id = idFor(key, slug, reference);
  const latest = {
    connectorAccountId,
    label: key.seal('bankAccounts.label', id, label),
    ibanMasked: key.seal('bankAccounts.ibanMasked', id, maskIban(iban ?? '')),
    balanceCents,
    currency,
    updatedAt: context.clock.now(),
  };
  await inTransaction(context, async (context) => {
    await lockOwner(context.db, ownerId);
    await context.db
      .insertInto('bankAccounts')
      .values({ id, ownerId, ...latest })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(latest))
      .execute();
    for (const batch of batches(transactions)) {
      await saveTransactions(context, key, id, batch);
      await otherWork();
    }
  });
}

export async function deleteBankData({ db }: Context, connectorAccountId: string): Promise<void> {
  await db
    .deleteFrom('bankAccounts')
    .where('connectorAccountId', '=', connectorAccountId)
    .execute();
}
