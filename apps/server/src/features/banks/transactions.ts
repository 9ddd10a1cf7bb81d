import type { Payment } from '@docvault/protocol';
import type { SelectQueryBuilder } from 'kysely';

import { openWording } from './wording';
import type { Context } from '../../platform/context';
import { mapInBatches } from '../../platform/database/batches';
import type { Database, Row, Tables } from '../../platform/database/schema';
import { fold } from '../../reading/basics/text';

export type Query = SelectQueryBuilder<
  Tables,
  'transactions' | 'bankAccounts',
  Row<'transactions'> & { currency: string }
>;

export function transactionsOf(db: Database, ownerId: string): Query {
  return db
    .selectFrom('transactions')
    .innerJoin('bankAccounts', 'bankAccounts.id', 'transactions.bankAccountId')
    .selectAll('transactions')
    .select('bankAccounts.currency')
    .where('bankAccounts.ownerId', '=', ownerId);
}

export async function read(
  { db, keys }: Context,
  ownerId: string,
  query: Query
): Promise<Payment[]> {
  const key = await keys.of(db, ownerId);
  return mapInBatches(await query.execute(), ({ wording, ...row }) =>
    Object.assign(row, openWording(key, { id: row.id, wording }))
  );
}

/** Tests a label and an amount for every typed word. */
export function saying(typed: string): (payment: Payment) => boolean {
  const words =
    fold(typed)
      .replaceAll(',', '.')
      .match(/[\p{L}\d.]+/gu) ?? [];
  return ({ label, amountCents }) => {
    const text = `${fold(label)} ${(amountCents / 100).toFixed(2)}`;
    return words.every((word) => text.includes(word));
  };
}
