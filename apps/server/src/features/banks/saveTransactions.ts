import { CalendarDate, Cents } from '@docvault/protocol';
import { setImmediate as otherWork } from 'node:timers/promises';
import { z } from 'zod';

import { categorise } from './categories';
import { idFor } from './ids';
import { openWording, sealWording } from './wording';
import { batches } from '../../platform/database/batches';
import type { Database, Row } from '../../platform/database/schema';
import type { SealingKey } from '../../platform/keys/sealingKey';

export const FetchedTransaction = z.object({
  /** The provider's id, unique within the account. */
  reference: z.string().min(1),
  /** The bank gives no id, so the reference is made from a label that it may yet change. */
  unnumbered: z.boolean().optional(),
  /** It only sums up other transactions, as a deferred card's monthly total does. */
  redundant: z.boolean().optional(),
  /** The day of the purchase, where the bank tells it from that of the debit. */
  date: CalendarDate,
  label: z.string(),
  /** Negative for a debit. */
  amountCents: Cents,
  category: z.string().nullish(),
});
export type FetchedTransaction = z.infer<typeof FetchedTransaction>;

/** What a bank has just listed for one account, by our ids. */
interface Statement {
  key: SealingKey;
  bankAccountId: string;
  listed: Map<string, FetchedTransaction>;
}

const figuresOf = ({ date, amountCents }: { date: string; amountCents: number }): string =>
  `${date} ${amountCents}`;

/** For each newcomer, a row of its day and amount that is no longer listed: itself, before a renaming. */
async function formerSelves(
  db: Database,
  { bankAccountId, listed }: Statement,
  newcomers: FetchedTransaction[]
): Promise<Map<FetchedTransaction, Row<'transactions'>>> {
  const selves = new Map<FetchedTransaction, Row<'transactions'>>();
  if (newcomers.length === 0) return selves;
  const sameDays = await db
    .selectFrom('transactions')
    .selectAll()
    .where('bankAccountId', '=', bankAccountId)
    .where('date', 'in', [...new Set(newcomers.map(({ date }) => date))])
    .execute();
  const unlisted = new Map<string, Row<'transactions'>[]>();
  for (const row of sameDays.filter(({ id }) => !listed.has(id)))
    unlisted.set(figuresOf(row), [...(unlisted.get(figuresOf(row)) ?? []), row]);
  for (const item of newcomers) {
    const self = unlisted.get(figuresOf(item))?.pop();
    if (self) selves.set(item, self);
  }
  return selves;
}

async function saveBatch(
  db: Database,
  statement: Statement,
  batch: [id: string, item: FetchedTransaction][]
): Promise<void> {
  const { key, bankAccountId } = statement;
  const ids = batch.map(([id]) => id);
  const known = await db.selectFrom('transactions').selectAll().where('id', 'in', ids).execute();
  const stored = new Map(known.map((row) => [row.id, { ...row, ...openWording(key, row) }]));

  const newcomers = batch.flatMap(([id, item]) => (item.unnumbered && !stored.has(id) ? item : []));
  const former = await formerSelves(db, statement, newcomers);
  const dropped = [
    ...Array.from(former.values(), ({ id }) => id),
    ...batch.flatMap(([id, item]) => (item.redundant ? id : [])),
  ];
  if (dropped.length > 0) await db.deleteFrom('transactions').where('id', 'in', dropped).execute();

  const rows = batch.flatMap(([id, item]): Row<'transactions'>[] => {
    const { date, label, amountCents } = item;
    const category = item.category || categorise(label, amountCents);
    const old = stored.get(id);
    const sameFigures = old?.date === date && old.amountCents === amountCents;
    if (item.redundant || (sameFigures && old.label === label && old.category === category))
      return [];
    const wording = sealWording(key, id, { label, category });
    const paperId = former.get(item)?.paperId ?? null;
    return [{ id, bankAccountId, date, amountCents, wording, paperId }];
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

export async function saveTransactions(
  db: Database,
  key: SealingKey,
  bankAccountId: string,
  fetched: FetchedTransaction[]
): Promise<void> {
  const listed = new Map<string, FetchedTransaction>();
  for (const batch of batches(fetched)) {
    for (const item of batch) listed.set(idFor(key, bankAccountId, item.reference), item);
    await otherWork();
  }
  for (const batch of batches([...listed])) {
    await saveBatch(db, { key, bankAccountId, listed }, batch);
    await otherWork();
  }
}
