import { DAY } from '@docvault/protocol';
import { sql } from 'kysely';

import { distanceToIssuer, LOOSEST_NAMING, wordsOf } from './issuerMatch';
import { openWording } from './wording';
import { announce } from '../../platform/announce';
import { inTransaction, type Context } from '../../platform/context';
import { mapInBatches } from '../../platform/database/batches';
import { lockOwner } from '../../platform/database/lockOwner';
import type { Database, Row } from '../../platform/database/schema';
import type { SealingKey } from '../../platform/keys/sealingKey';

const DAYS_APART = 5;

interface Fit {
  /** -1 where a debit pays an invoice, or a refund a credit note. */
  sign: number;
  naming: number;
  /** Days from the invoice to the payment. */
  offset: number;
}

const upTo = (last: number): number[] => [...Array(last + 1).keys()];
const OFFSETS = [...new Set(upTo(DAYS_APART).flatMap((days) => [days, -days]))];
/** Best first: the right sign, then the better name, then the nearer date. */
const FITS: Fit[] = [-1, 1].flatMap((sign) =>
  upTo(LOOSEST_NAMING).flatMap((naming) => OFFSETS.map((offset) => ({ sign, naming, offset })))
);

interface Invoice {
  id: string;
  issuer: Buffer;
  amountCents: number;
  currency: string;
  issuedOn: string;
  trashedAt: number | null;
  /** Made only for an invoice that has a payment of its amount near its date. */
  distance?: ReturnType<typeof distanceToIssuer>;
}
type Payment = Row<'transactions'> & { currency: string };

const dayOf = (date: string): number => Date.parse(date) / DAY;
const slot = (currency: string, cents: number, day: number): string =>
  `${currency} ${cents} ${day}`;

function invoicesOf(db: Database, ownerId: string, amounts?: number[]): Promise<Invoice[]> {
  return db
    .selectFrom('papers')
    .innerJoin('files', 'files.id', 'papers.fileId')
    .select(['papers.id', 'issuer', 'amountCents', 'currency', 'issuedOn', 'files.trashedAt'])
    .where('papers.ownerId', '=', ownerId)
    .where('papers.type', '=', 'invoice')
    .where('linkedByHand', '=', 0)
    .where('issuer', 'is not', null)
    .where('amountCents', 'is not', null)
    .where('issuedOn', 'is not', null)
    .where((row) => (amounts ? row('amountCents', 'in', amounts) : row.lit(true)))
    .orderBy('issuedOn')
    .orderBy('papers.id')
    .$castTo<Invoice>()
    .execute();
}

/**
 * The transactions of these amounts or, with none, those that are linked or have some paper's.
 * Those of closed accounts come last, since an account with a new id repeats them.
 */
function paymentsOf(db: Database, ownerId: string, amounts?: number[]): Promise<Payment[]> {
  const paperAmounts = db
    .selectFrom('papers')
    .select(sql<number>`abs(${sql.ref('papers.amountCents')})`.as('cents'))
    .where('papers.ownerId', '=', ownerId);
  return db
    .selectFrom('transactions')
    .innerJoin('bankAccounts', 'bankAccounts.id', 'transactions.bankAccountId')
    .leftJoin('papers as linked', 'linked.id', 'transactions.paperId')
    .selectAll('transactions')
    .select('bankAccounts.currency')
    .where('bankAccounts.ownerId', '=', ownerId)
    .where(({ fn, lit }) => fn.coalesce('linked.linkedByHand', lit(0)), '=', 0)
    .where((row) =>
      amounts
        ? row('transactions.amountCents', 'in', amounts)
        : row.or([
            row('paperId', 'is not', null),
            row(sql<number>`abs(${sql.ref('transactions.amountCents')})`, 'in', paperAmounts),
          ])
    )
    .orderBy('bankAccounts.closed')
    .orderBy('transactions.id')
    .execute();
}

/** Gives the invoice's id for each transaction's id: one to one, the best fits first. */
async function pair(
  key: SealingKey,
  invoices: Invoice[],
  payments: Payment[]
): Promise<Map<string, string>> {
  const slots = new Map<string, { payment: Payment; label?: string[] }[]>();
  await mapInBatches(payments, (payment) => {
    const name = slot(payment.currency, payment.amountCents, dayOf(payment.date));
    if (!slots.get(name)?.push({ payment })) slots.set(name, [{ payment }]);
  });
  const links = new Map<string, string>();

  function link(invoice: Invoice, { sign, naming, offset }: Fit): boolean {
    const { id, issuer, currency, amountCents, issuedOn } = invoice;
    const candidates = slots.get(slot(currency, sign * amountCents, dayOf(issuedOn) + offset));
    if (!candidates) return false;
    invoice.distance ??= distanceToIssuer(key.openText('papers.issuer', id, issuer));
    const { distance } = invoice;
    const index = candidates.findIndex(
      (candidate) =>
        distance((candidate.label ??= wordsOf(openWording(key, candidate.payment).label))) <= naming
    );
    const [found] = index < 0 ? [] : candidates.splice(index, 1);
    if (found) links.set(found.payment.id, id);
    return found !== undefined;
  }

  const paid = new Set(payments.map(({ amountCents }) => Math.abs(amountCents)));
  const payable = invoices.filter(({ amountCents }) => paid.has(Math.abs(amountCents)));
  // Trashed invoices choose last: they take nobody's payment, and come back linked if restored.
  for (const trashed of [false, true]) {
    let unlinked = payable.filter(({ trashedAt }) => (trashedAt !== null) === trashed);
    for (const fit of FITS) {
      const linked = await mapInBatches(unlinked, (invoice) => link(invoice, fit));
      unlinked = unlinked.filter((_invoice, index) => !linked[index]);
    }
  }
  return links;
}

/**
 * Works out an owner's links anew, so that they do not depend on what arrived first. Different
 * amounts never compete, so an edit needs `only` those that its paper had and has. What was linked
 * or unlinked by hand takes no part.
 */
export async function matchInvoices(
  context: Context,
  ownerId: string,
  only?: (number | null)[]
): Promise<void> {
  const amounts = only?.flatMap((cents) => (cents === null ? [] : [cents, -cents]));
  if (amounts?.length === 0) return;
  const changed = await inTransaction(context, async ({ db, keys }) => {
    await lockOwner(db, ownerId);
    const payments = await paymentsOf(db, ownerId, amounts);
    if (payments.length === 0) return false;
    const links = await pair(
      await keys.of(db, ownerId),
      await invoicesOf(db, ownerId, amounts),
      payments
    );
    const outdated = payments.filter(({ id, paperId }) => paperId !== (links.get(id) ?? null));
    for (const { id } of outdated)
      await db
        .updateTable('transactions')
        .set({ paperId: links.get(id) ?? null })
        .where('id', '=', id)
        .execute();
    return outdated.length > 0;
  });
  if (changed) announce(context, ownerId, 'banks', 'papers');
}
