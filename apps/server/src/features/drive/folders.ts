import { tidyName, type Folder, type foldersApi, type Page, type Parsed } from '@docvault/protocol';
import { randomUUID } from 'node:crypto';

import {
  editDrive,
  idTaken,
  isIdUsed,
  requireMove,
  requirePlace,
  survivingPlace,
  type DriveEdit,
} from './edit';
import { findFreeName, requireFreeName, type PlacedName } from './names';
import { presentFolder } from './present';
import { requireFewer } from './quota';
import { requireFit } from './tree';
import { addUsage } from './usage';
import type { Context } from '../../platform/context';
import { byCreation, inPage, toPage } from '../../platform/database/paging';
import type { Row } from '../../platform/database/schema';
import { requireAccess } from '../access/access';

type Call<Name extends keyof typeof foldersApi> = Parsed<(typeof foldersApi)[Name]>;

export async function requireFolder(
  context: Context,
  userId: string,
  id: string,
  right: 'read' | 'write'
): Promise<Row<'folders'>> {
  await requireAccess(context, userId, { type: 'folder', id }, right);
  return context.db
    .selectFrom('folders')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}

export async function getFolder(context: Context, userId: string, id: string): Promise<Folder> {
  const folder = await requireFolder(context, userId, id, 'read');
  return presentFolder(await context.keys.of(context.db, folder.ownerId), folder);
}

export async function listFolders(
  context: Context,
  userId: string,
  { parentId, cursor, limit }: Call<'list'>['query']
): Promise<Page<Folder>> {
  const { ownerId, folderId } = await requirePlace(context, userId, parentId, 'read');
  const key = await context.keys.of(context.db, ownerId);
  const rows = await context.db
    .selectFrom('folders')
    .selectAll()
    .where('parentId', folderId ? '=' : 'is', folderId)
    .where('ownerId', '=', ownerId)
    .where('trashedAt', 'is', null)
    .$call(inPage('createdAt', { cursor, limit }))
    .execute();
  return toPage(rows, limit, byCreation, (row) => presentFolder(key, row));
}

async function insertFolder(
  edit: DriveEdit,
  id: string,
  parentId: string | null,
  { name, nameHash }: PlacedName
): Promise<Folder> {
  requireFewer(edit.owner.folderCount, 'folders');
  await requireFit(edit, id, parentId);
  const row: Row<'folders'> = {
    id,
    ownerId: edit.owner.id,
    parentId,
    name: edit.ownerKey.seal('folders.name', id, name),
    nameHash,
    createdAt: edit.clock.now(),
    trashedAt: null,
    trashedWith: null,
    version: edit.version,
  };
  await edit.db.insertInto('folders').values(row).execute();
  await addUsage(edit, { folderCount: 1 });
  return presentFolder(edit.ownerKey, row);
}

export async function createFolder(
  context: Context,
  userId: string,
  { id = randomUUID(), name, parentId }: Call<'create'>['body']
): Promise<Folder> {
  const { ownerId } = await requirePlace(context, userId, parentId, 'write');
  return editDrive(context, ownerId, ['drive'], async (edit) => {
    // Asked again under the lock, since the parent may just have been trashed.
    const place = await requirePlace(edit, userId, parentId, 'write');
    if (await isIdUsed(edit, id)) {
      const repeated = await edit.db
        .selectFrom('folders')
        .selectAll()
        .where('id', '=', id)
        .where('ownerId', '=', ownerId)
        .executeTakeFirst();
      if (!repeated || (userId !== ownerId && repeated.parentId !== place.folderId))
        throw idTaken();
      return presentFolder(edit.ownerKey, repeated);
    }
    const nameHash = await requireFreeName(edit, place, name, id);
    return insertFolder(edit, id, place.folderId, { name, nameHash });
  });
}

/** The owner's folder of that name, made now if there is none outside the trash. */
export function ensureFolder(
  context: Context,
  ownerId: string,
  parentId: string | null,
  wanted: string
): Promise<Folder> {
  return editDrive(context, ownerId, ['drive'], async (edit) => {
    const place = await survivingPlace(edit, parentId);
    // Where a file has the name, the folder takes a number, and is found again by it.
    const free = await findFreeName(edit, place, tidyName(wanted), 'files');
    const existing = await edit.db
      .selectFrom('folders')
      .selectAll()
      .where('nameHash', '=', free.nameHash)
      .where('trashedAt', 'is', null)
      .executeTakeFirst();
    return existing
      ? presentFolder(edit.ownerKey, existing)
      : insertFolder(edit, randomUUID(), place.folderId, free);
  });
}

export async function updateFolder(
  context: Context,
  userId: string,
  id: string,
  change: Call<'update'>['body']
): Promise<Folder> {
  const { ownerId } = await requireFolder(context, userId, id, 'write');
  return editDrive(context, ownerId, ['drive'], async (edit) => {
    const folder = presentFolder(edit.ownerKey, await requireFolder(edit, userId, id, 'write'));
    const { name = folder.name, parentId = folder.parentId } = change;
    if (parentId !== folder.parentId) {
      await requireMove(edit, userId, parentId);
      await requireFit(edit, id, parentId);
    }
    const nameHash = await requireFreeName(edit, { ownerId, folderId: parentId }, name, id);
    await edit.db
      .updateTable('folders')
      .set({
        parentId,
        name: edit.ownerKey.seal('folders.name', id, name),
        nameHash,
        version: edit.version,
      })
      .where('id', '=', id)
      .execute();
    return { ...folder, name, parentId };
  });
}
