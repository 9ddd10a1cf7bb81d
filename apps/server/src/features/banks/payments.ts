import { DAY, type Paper, type Payment, type Payments } from '@docvault/protocol';

import { distanceToIssuer, wordsOf } from './issuerMatch';
import { matchInvoices } from './matching';
import { read, saying, transactionsOf, type Query } from './transactions';
import { announce } from '../../platform/announce';
import { toTimestamp } from '../../platform/basics/clock';
import { notFound } from '../../platform/basics/refusals';
import type { Context } from '../../platform/context';
import { getPaper } from '../papers/lists';

/** Days before and after an invoice. A bill is often debited weeks later, and seldom long before. */
const LIKELY = { before: 10, after: 90, shown: 3 };
const SEARCHED = { before: 366, after: 366, shown: 50 };
const ROWS_EACH_WAY = 2500;
const DAYS_AFTER_PER_DAY_BEFORE = 6;

/** The transactions around a paper's date, the nearest first. */
async function around(
  context: Context,
  { ownerId, issuedOn, createdAt }: Paper,
  { before, after }: typeof LIKELY,
  query: Query
): Promise<Payment[]> {
  const day = issuedOn ?? createdAt.slice(0, 10);
  const shifted = (days: number): string => toTimestamp(Date.parse(day) + days * DAY).slice(0, 10);
  const sides = [
    query.where('date', '>=', day).where('date', '<=', shifted(after)).orderBy('date'),
    query.where('date', '<', day).where('date', '>=', shifted(-before)).orderBy('date', 'desc'),
  ].map((side) => read(context, ownerId, side.orderBy('closed').limit(ROWS_EACH_WAY)));
  function distanceOf({ date }: Payment): number {
    const offset = Date.parse(date) - Date.parse(day);
    return offset < 0 ? -offset * DAYS_AFTER_PER_DAY_BEFORE : offset;
  }
  return (await Promise.all(sides))
    .flat()
    .map((payment) => ({ payment, distance: distanceOf(payment) }))
    .sort((a, b) => a.distance - b.distance)
    .map(({ payment }) => payment);
}

/** Free transactions of its amount: those that name its issuer or, since banks use aliases, any. */
async function likelyPayments(context: Context, paper: Paper): Promise<Payment[]> {
  const { db } = context;
  const { ownerId, amountCents, currency, issuer } = paper;
  if (!amountCents) return [];
  const free = transactionsOf(db, ownerId)
    .where('transactions.amountCents', '=', -amountCents)
    .where('bankAccounts.currency', '=', currency)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('papers')
            .innerJoin('files', 'files.id', 'papers.fileId')
            .select('papers.id')
            .whereRef('papers.id', '=', 'transactions.paperId')
            .where('trashedAt', 'is', null)
        )
      )
    );
  const payments = await around(context, paper, LIKELY, free);
  const distance = distanceToIssuer(issuer ?? '');
  const named = payments.filter(({ label }) => distance(wordsOf(label)) < Infinity);
  return (named.length > 0 ? named : payments).slice(0, LIKELY.shown);
}

async function searchPayments(context: Context, paper: Paper, typed: string): Promise<Payment[]> {
  const near = await around(context, paper, SEARCHED, transactionsOf(context.db, paper.ownerId));
  const fits = ({ amountCents, paperId }: Payment): boolean =>
    paperId === null && -amountCents === paper.amountCents;
  return near
    .filter(({ paperId }) => paperId !== paper.id)
    .filter(saying(typed))
    .sort((a, b) => Number(fits(b)) - Number(fits(a)))
    .slice(0, SEARCHED.shown);
}

export async function paymentsFor(
  context: Context,
  ownerId: string,
  paperId: string,
  typed: string | undefined
): Promise<Payments> {
  const paper = await getPaper(context, ownerId, paperId);
  const own = transactionsOf(context.db, ownerId).where('paperId', '=', paperId);
  const [linked = null] = await read(context, ownerId, own);
  if (typed !== undefined)
    return { linked, candidates: await searchPayments(context, paper, typed) };
  return { linked, candidates: linked ? [] : await likelyPayments(context, paper) };
}

/** From here on, matching leaves the paper and its payment alone. The owner is locked. */
export async function linkByHand(
  context: Context,
  { ownerId, id, transactionId }: Pick<Paper, 'ownerId' | 'id' | 'transactionId'>
): Promise<void> {
  const { db } = context;
  const concerned = await transactionsOf(db, ownerId)
    .where((row) => row.or({ paperId: id, 'transactions.id': transactionId ?? '' }))
    .execute();
  if (transactionId && !concerned.some((each) => each.id === transactionId)) throw notFound();
  await db.updateTable('papers').set({ linkedByHand: 1 }).where('id', '=', id).execute();
  for (const each of concerned)
    await db
      .updateTable('transactions')
      .set({ paperId: each.id === transactionId ? id : null })
      .where('id', '=', each.id)
      .execute();
  // What was freed, a payment or its former invoice, may fit another.
  await matchInvoices(
    context,
    ownerId,
    concerned.map(({ amountCents }) => amountCents)
  );
  announce(context, ownerId, 'banks');
}
