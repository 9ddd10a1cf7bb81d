import {
  ItemType,
  type Page,
  type PageQuery,
  type ReceivedShare,
  type Share,
} from '@docvault/protocol';
import { expressionBuilder, type Expression, type SqlBool } from 'kysely';

import { isInForce } from './expiry';
import { presentShare } from './present';
import { notFound } from '../../platform/basics/refusals';
import type { Context } from '../../platform/context';
import { byCreation, inPage, toPage } from '../../platform/database/paging';
import type { Row, Tables } from '../../platform/database/schema';
import { lineageOf, locate, requireAccess } from '../access/access';
import { itemIdOf } from '../access/announce';
import { openFileDetails } from '../drive/present';

/** The folders whose shares cover one of the user's own items. */
async function foldersOver(context: Context, userId: string, id: string): Promise<string[]> {
  const places = await Promise.all(
    ItemType.options.map((type) => locate(context.db, { type, id }))
  );
  const own = places.find((place) => place?.ownerId === userId);
  if (own) return lineageOf(context.db, own.folderId);
  const type = ItemType.options[places.findIndex(Boolean)];
  // A member is told that it is not for them, and a stranger that it does not exist.
  if (type) await requireAccess(context, userId, { type, id }, 'own');
  throw notFound();
}

/** For a query on `shares`: those that give access to an item, or are the selection of that id. */
async function covering(
  context: Context,
  userId: string,
  id: string
): Promise<Expression<SqlBool>> {
  const { db } = context;
  const share = expressionBuilder<Tables, 'shares'>();
  const isSelection = share.and({
    'shares.id': id,
    'shares.ownerId': userId,
    itemType: 'selection',
  });
  if (await db.selectFrom('shares').select('id').where(isSelection).executeTakeFirst())
    return isSelection;
  const ids = [id, ...(await foldersOver(context, userId, id))];
  return share.or([
    share('fileId', '=', id),
    share('noteId', '=', id),
    share('folderId', 'in', ids),
    share(
      'shares.id',
      'in',
      db.selectFrom('selectedItems').select('shareId').where('itemId', 'in', ids)
    ),
  ]);
}

export async function listShares(
  context: Context,
  userId: string,
  origin: string,
  { itemId, cursor, limit }: PageQuery & { itemId?: string }
): Promise<Page<Share>> {
  const { db, keys } = context;
  let shares = db
    .selectFrom('shares')
    .leftJoin('folders', 'folders.id', 'shares.folderId')
    .selectAll('shares')
    .select('folders.name as folderName')
    .where('shares.ownerId', '=', userId)
    .where(isInForce(context));
  if (itemId) shares = shares.where(await covering(context, userId, itemId));
  const rows = await shares.$call(inPage('shares.createdAt', { cursor, limit })).execute();
  const key = await keys.of(db, userId);
  const page = await toPage(rows, limit, byCreation, async (row) => {
    const share = await presentShare(context, origin, row);
    const { itemId: id, selection } = share;
    if (!itemId || id === itemId) return share;
    const name = selection?.name ?? key.openText('folders.name', id, row.folderName!);
    return { ...share, inheritedFrom: { id, name } };
  });
  return { ...page, items: await Promise.all(page.items) };
}

export async function listReceivedShares(
  context: Context,
  userId: string,
  origin: string,
  { cursor, limit }: PageQuery
): Promise<Page<ReceivedShare>> {
  const { db, keys } = context;
  const rows = await db
    .selectFrom('shares')
    .innerJoin('users', 'users.id', 'shares.ownerId')
    .leftJoin('files', 'files.id', 'shares.fileId')
    .leftJoin('folders', 'folders.id', 'shares.folderId')
    .leftJoin('notes', 'notes.id', 'shares.noteId')
    .selectAll('shares')
    .select(['email', 'files.details', 'files.sizeBytes', 'folders.name', 'notes.title'])
    .where('inviteeUserId', '=', userId)
    .where('revokedAt', 'is', null)
    .where('deletionRequestedAt', 'is', null)
    .where('files.trashedAt', 'is', null)
    .where('folders.trashedAt', 'is', null)
    .$call(inPage('shares.createdAt', { cursor, limit }))
    .execute();

  const received: (Row<'shares'> & { share: ReceivedShare })[] = [];
  for (const row of rows) {
    const key = await keys.of(db, row.ownerId);
    const id = itemIdOf(row);
    const file = row.details && openFileDetails(key, { id, details: row.details });
    const name =
      file?.name ??
      (row.name
        ? key.openText('folders.name', id, row.name)
        : key.openText('notes.title', id, row.title!));
    const itemType = ItemType.parse(row.itemType);
    const facts = { itemType, name, mime: file?.mime ?? null, sizeBytes: row.sizeBytes };
    const share = {
      ...(await presentShare(context, origin, row)),
      ...facts,
      ownerEmail: row.email,
    };
    received.push({ ...row, share });
  }
  return toPage(received, limit, byCreation, ({ share }) => share);
}
