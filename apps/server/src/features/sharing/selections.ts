import { ApiError, type NewSelectionLink, type Share } from '@docvault/protocol';
import { randomUUID } from 'node:crypto';

import { expiryOf, isInForce } from './expiry';
import { newLinkColumns } from './linkTokens';
import { presentShare } from './present';
import { announce } from '../../platform/announce';
import { inTransaction, type Context } from '../../platform/context';
import { batches } from '../../platform/database/batches';
import { lockOwner } from '../../platform/database/lockOwner';
import type { Row } from '../../platform/database/schema';
import { idTaken } from '../drive/edit';
import { requireSelected } from '../drive/selected';

/** Over all of an account's links, since the list of its shares names each. */
const SELECTED_PER_OWNER = 50_000;

async function makeRoomFor(context: Context, ownerId: string, more: number): Promise<void> {
  const { db } = context;
  const own = db.selectFrom('shares').select('id').where('ownerId', '=', ownerId);
  const ended = own.where(({ not }) => not(isInForce(context)));
  await db.deleteFrom('selectedItems').where('shareId', 'in', ended).execute();
  const { held } = await db
    .selectFrom('selectedItems')
    .select(({ fn }) => fn.countAll<number>().as('held'))
    .where('shareId', 'in', own)
    .executeTakeFirstOrThrow();
  if (held + more > SELECTED_PER_OWNER)
    throw new ApiError(
      'tooManySelected',
      `Links name at most ${SELECTED_PER_OWNER} selected items in all; share their folder`
    );
}

async function insertSelection(
  context: Context,
  ownerId: string,
  { id = randomUUID(), name, expiresAt, fileIds, folderIds }: NewSelectionLink
): Promise<Row<'shares'>> {
  const { db, keys, clock } = context;
  await lockOwner(db, ownerId);
  const earlier = await db.selectFrom('shares').selectAll().where('id', '=', id).executeTakeFirst();
  if (earlier?.ownerId === ownerId && earlier.itemType === 'selection') return earlier;
  if (earlier) throw idTaken();

  const itemIds = [...new Set([...fileIds, ...folderIds])];
  await makeRoomFor(context, ownerId, itemIds.length);
  const key = await keys.of(db, ownerId);
  const row = await db
    .insertInto('shares')
    .values({
      id,
      ownerId,
      itemType: 'selection',
      selectionName: key.seal('shares.selectionName', id, name),
      role: 'viewer',
      ...newLinkColumns(context, key, id),
      expiresAt: expiryOf(context, expiresAt),
      createdAt: clock.now(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  for (const batch of batches(itemIds))
    await db
      .insertInto('selectedItems')
      .values(batch.map((itemId) => ({ shareId: id, itemId })))
      .execute();
  announce(context, ownerId, 'shares');
  return row;
}

export async function linkSelection(
  context: Context,
  userId: string,
  origin: string,
  wanted: NewSelectionLink
): Promise<Share> {
  await requireSelected(context, userId, wanted, 'own');
  const row = await inTransaction(context, (context) => insertSelection(context, userId, wanted));
  return presentShare(context, origin, row);
}
