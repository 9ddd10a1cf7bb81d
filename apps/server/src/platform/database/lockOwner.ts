import { prepared } from './prepared';
import type { Database, Row } from './schema';
import { notFound } from '../basics/refusals';

const raiseCounter = prepared((db, { ownerId }: { ownerId: string }) =>
  db
    .updateTable('users')
    .set((row) => ({ changeCounter: row('changeCounter', '+', 1) }))
    .where('id', '=', ownerId)
    .where('deletionRequestedAt', 'is', null)
    .returningAll()
);

/**
 * Makes transactions on one owner's data take turns. Call it first in any that checks and then
 * writes: SQLite runs one at a time anyway, but PostgreSQL does not.
 */
export async function lockOwner(transaction: Database, ownerId: string): Promise<Row<'users'>> {
  const [owner] = (await raiseCounter(transaction, { ownerId })).rows;
  if (!owner) throw notFound();
  return owner;
}
