import { Cents, Currency } from '@docvault/protocol';
import { z } from 'zod';

import { idFor } from './ids';
import { FetchedTransaction, saveTransactions } from './saveTransactions';
import { announce } from '../../platform/announce';
import { inTransaction, type Context } from '../../platform/context';
import { lockOwner } from '../../platform/database/lockOwner';

const FetchedBankAccount = z.object({
  /** The provider's id. */
  reference: z.string().min(1),
  label: z.string(),
  /** In full; only a masked form is stored. */
  iban: z.string().nullish(),
  balanceCents: Cents,
  currency: Currency,
  closed: z.boolean().optional(),
  /** Any of the account's transactions: those left out are kept. */
  transactions: z.array(FetchedTransaction),
});
export type FetchedBankAccount = z.infer<typeof FetchedBankAccount>;

function maskIban(iban: string): string {
  const compact = iban.replace(/\s/g, '').toUpperCase();
  return compact.length > 8 ? `${compact.slice(0, 4)} •••• ${compact.slice(-4)}` : '';
}

/** Adds or updates an account and gives its id. Call `matchInvoices` once the run is over. */
export async function saveBankData(
  context: Context,
  { ownerId, connectorAccountId, slug }: Record<'ownerId' | 'connectorAccountId' | 'slug', string>,
  fetched: FetchedBankAccount
): Promise<string> {
  const { reference, label, iban, balanceCents, currency, closed, transactions } =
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
    closed: closed ? 1 : 0,
    updatedAt: context.clock.now(),
  };
  await inTransaction(context, async (context) => {
    await lockOwner(context.db, ownerId);
    await context.db
      .insertInto('bankAccounts')
      .values({ id, ownerId, ...latest })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(latest))
      .execute();
    await saveTransactions(context.db, key, id, transactions);
  });
  return id;
}

/** Closes a connection's other accounts, once its bank has listed all that it has. */
export async function closeUnlisted(
  context: Context,
  connectorAccountId: string,
  listedIds: string[]
): Promise<void> {
  const closed = await context.db
    .updateTable('bankAccounts')
    .set({ closed: 1 })
    .where('connectorAccountId', '=', connectorAccountId)
    .where('closed', '=', 0)
    .$if(listedIds.length > 0, (query) => query.where('id', 'not in', listedIds))
    .returning('ownerId')
    .executeTakeFirst();
  if (closed) announce(context, closed.ownerId, 'banks');
}

export async function deleteBankData({ db }: Context, connectorAccountId: string): Promise<void> {
  await db
    .deleteFrom('bankAccounts')
    .where('connectorAccountId', '=', connectorAccountId)
    .execute();
}
