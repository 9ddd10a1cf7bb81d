import {
  ItemType,
  type Page,
  type PageQuery,
  type ReceivedShare,
  type Share,
} from '@docvault/protocol';

import { presentShare } from './present';
import { notFound } from '../../platform/basics/refusals';
import type { Context } from '../../platform/context';
import { byCreation, inPage, toPage } from '../../platform/database/paging';
import type { Row } from '../../platform/database/schema';
import { locate, requireAccess } from '../access/access';
import { itemIdOf } from '../access/announce';
import { openFileDetails } from '../drive/present';

async function requireOwnItem(context: Context, userId: string, id: string): Promise<void> {
  const places = await Promise.all(
    ItemType.options.map((type) => locate(context.db, { type, id }))
  );
  if (places.some((place) => place?.ownerId === userId)) return;
  const type = ItemType.options[places.findIndex(Boolean)];
  if (!type) throw notFound();
  await requireAccess(context, userId, { type, id }, 'own');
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
    .selectAll()
    .where('ownerId', '=', userId)
    .where('revokedAt', 'is', null);
  if (itemId) {
    await requireOwnItem(context, userId, itemId);
    shares = shares.where((share) =>
      share.or(ItemType.options.map((type) => share(`${type}Id`, '=', itemId)))
    );
  }
  const rows = await shares.$call(inPage('shares.createdAt', { cursor, limit })).execute();
  const key = await keys.of(db, userId);
  return toPage(rows, limit, byCreation, (row) => presentShare(key, origin, row));
}

export async function listReceivedShares(
  { db, keys }: Context,
  userId: string,
  origin: string,
  { cursor, limit }: PageQuery
): Promise<Page<ReceivedShare>> {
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
    const facts = { name, mime: file?.mime ?? null, sizeBytes: row.sizeBytes };
    const share = { ...presentShare(key, origin, row), ...facts, ownerEmail: row.email };
    received.push({ ...row, share });
  }
  return toPage(received, limit, byCreation, ({ share }) => share);
}
