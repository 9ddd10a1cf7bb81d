import { ApiError, hasCode, type ItemType, type Role } from '@docvault/protocol';
import type { SelectQueryBuilder } from 'kysely';

import { notFound } from '../../platform/basics/refusals';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import type { Database, Tables } from '../../platform/database/schema';

export interface Item {
  type: ItemType;
  id: string;
}

export type Right = 'read' | 'write' | 'own';

export interface Access {
  ownerId: string;
  role: Role;
}

interface Place {
  ownerId: string;
  /** The nearest folder whose shares cover the item. For a folder, that is itself. */
  folderId: string | null;
}

const ROLES_WITH: Record<Right, Role[]> = {
  read: ['owner', 'editor', 'viewer'],
  write: ['owner', 'editor'],
  own: ['owner'],
};

const owners = (db: Database): SelectQueryBuilder<Tables, 'users', object> =>
  db.selectFrom('users').where('deletionRequestedAt', 'is', null);

const selectPlace = {
  note: prepared((db, { id }: { id: string }) =>
    owners(db)
      .innerJoin('notes', 'notes.ownerId', 'users.id')
      .select(['ownerId', (row) => row.lit(null).as('folderId')])
      .where('notes.id', '=', id)
  ),
  file: prepared((db, { id }: { id: string }) =>
    owners(db)
      .innerJoin('files', 'files.ownerId', 'users.id')
      .select(['ownerId', 'folderId'])
      .where('files.id', '=', id)
      .where('trashedAt', 'is', null)
  ),
  folder: prepared((db, { id }: { id: string }) =>
    owners(db)
      .innerJoin('folders', 'folders.ownerId', 'users.id')
      .select(['ownerId', 'folders.id as folderId'])
      .where('folders.id', '=', id)
      .where('trashedAt', 'is', null)
  ),
};

/** Undefined for an item that is absent or trashed, or whose owner has deleted their account. */
export async function locate(db: Database, { type, id }: Item): Promise<Place | undefined> {
  return (await selectPlace[type](db, { id })).rows[0];
}

/** The ids of a folder and of all the folders above it. */
export async function lineageOf(db: Database, folderId: string | null): Promise<string[]> {
  if (folderId === null) return [];
  const lineage = await db
    .withRecursive('lineage(id, parentId)', (query) =>
      query
        .selectFrom('folders')
        .select(['id', 'parentId'])
        .where('id', '=', folderId)
        .union(
          query
            .selectFrom('folders')
            .innerJoin('lineage', 'lineage.parentId', 'folders.id')
            .select(['folders.id', 'folders.parentId'])
        )
    )
    .selectFrom('lineage')
    .select('id')
    .execute();
  return lineage.map(({ id }) => id);
}

async function grantedRole(
  db: Database,
  userId: string,
  item: Item,
  place: Place
): Promise<Role | undefined> {
  const lineage = await lineageOf(db, place.folderId);
  const shares = await db
    .selectFrom('shares')
    .select('role')
    .where('inviteeUserId', '=', userId)
    .where('revokedAt', 'is', null)
    .where((share) =>
      share.or([
        share(`${item.type}Id`, '=', item.id),
        ...(lineage.length > 0 ? [share('folderId', 'in', lineage)] : []),
      ])
    )
    .execute();
  return (shares.find(({ role }) => role === 'editor') ?? shares[0])?.role;
}

/** Decides what a user may do with an item. What they may not see is `notFound`. */
export async function requireAccess(
  { db }: Context,
  userId: string,
  item: Item,
  right: Right
): Promise<Access> {
  const place = await locate(db, item);
  if (!place) throw notFound();
  const role = place.ownerId === userId ? 'owner' : await grantedRole(db, userId, item, place);
  if (!role) throw notFound();
  if (!ROLES_WITH[right].includes(role))
    throw new ApiError('forbidden', `Not allowed to the item's ${role}s`);
  return { ownerId: place.ownerId, role };
}

/** Whether a check of access passes. */
export async function isGranted(check: Promise<unknown>): Promise<boolean> {
  try {
    await check;
    return true;
  } catch (error) {
    if (hasCode(error, 'notFound', 'forbidden')) return false;
    throw error;
  }
}
