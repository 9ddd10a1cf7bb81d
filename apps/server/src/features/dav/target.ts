import { ApiError } from '@docvault/protocol';

import type { Path } from './paths';
import { notFound } from '../../platform/basics/refusals';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import type { Row } from '../../platform/database/schema';
import type { SealingKey } from '../../platform/keys/sealingKey';
import type { Holder } from '../appPasswords/passwords';
import { hashName } from '../drive/names';
import { openFileDetails, type FileDetails } from '../drive/present';

export interface FileItem<Columns = Row<'files'>> extends FileDetails {
  type: 'file';
  id: string;
  row: Columns;
}

export interface FolderItem {
  type: 'folder';
  /** The root goes by its owner's id. */
  id: string;
  /** What the items inside it have as their folder: null for the root. */
  folderId: string | null;
  name: string;
  row: Pick<Row<'folders'>, 'createdAt' | 'nameHash'>;
}

export type Item = FileItem | FolderItem;

/** What a path leads to in its holder's own drive. */
export interface Target extends Path {
  name: string;
  nameHash: string;
  /** The keyed hash of each name on the way, and a slash after each. It says what is inside what. */
  trail: string;
  /** Absent for the root, and where a folder on the way is missing. */
  parent?: FolderItem;
  item?: Item;
  /** What has the name in another case. It is not the item: rclone deletes what it failed to send. */
  namesake?: Item;
}

export function fileItem<Columns extends Pick<Row<'files'>, 'id' | 'details'>>(
  key: SealingKey,
  row: Columns
): FileItem<Columns> {
  const { name, mime, sha256, checksum } = openFileDetails(key, row);
  return { type: 'file', id: row.id, row, name, mime, sha256, checksum };
}

export function folderItem(key: SealingKey, row: Row<'folders'>): FolderItem {
  const { id } = row;
  return {
    type: 'folder',
    id,
    folderId: id,
    name: key.openText('folders.name', id, row.name),
    row,
  };
}

const selectFile = prepared((db, { nameHash }: { nameHash: string }) =>
  db.selectFrom('files').selectAll().where('nameHash', '=', nameHash).where('trashedAt', 'is', null)
);

const selectFolder = prepared((db, { nameHash }: { nameHash: string }) =>
  db
    .selectFrom('folders')
    .selectAll()
    .where('nameHash', '=', nameHash)
    .where('trashedAt', 'is', null)
);

/** Names are hashed with their owner's key, so this finds nobody else's. */
export async function itemNamed(
  { db }: Context,
  key: SealingKey,
  nameHash: string
): Promise<Item | undefined> {
  const [folder] = (await selectFolder(db, { nameHash })).rows;
  if (folder) return folderItem(key, folder);
  const [file] = (await selectFile(db, { nameHash })).rows;
  return file && fileItem(key, file);
}

export async function resolve(
  context: Context,
  { userId: ownerId, joinedAt }: Holder,
  { names, href }: Path
): Promise<Target> {
  const key = await context.keys.of(context.db, ownerId);
  const row = { createdAt: joinedAt, nameHash: '' };
  const root: FolderItem = { type: 'folder', id: ownerId, folderId: null, name: '', row };
  let target: Target = { names, href, name: '', nameHash: '', trail: '', item: root };
  for (const name of names) {
    const parent = target.item;
    if (parent?.type !== 'folder')
      return { names, href, name, nameHash: '', trail: `${target.trail}/` };
    const nameHash = await hashName(context, { ownerId, folderId: parent.folderId }, name);
    const found = await itemNamed(context, key, nameHash);
    target = { names, href, name, nameHash, trail: `${target.trail}${nameHash}/`, parent };
    target[found?.name === name ? 'item' : 'namesake'] = found;
  }
  return target;
}

export function requireItem({ item }: Target): Item {
  if (!item) throw notFound();
  return item;
}

/** An item that can leave its place, which the root cannot. */
export function requireMember(target: Target): Item {
  if (target.names.length === 0) throw new ApiError('forbidden', 'Not allowed on the whole drive');
  return requireItem(target);
}

/** The folder in which to put something at `target`. An item that is `moved` may change its case. */
export function requireParent({ parent, namesake }: Target, moved?: Item): string | null {
  if (!parent) throw new ApiError('conflict', 'The folder that would hold it does not exist');
  if (namesake && namesake.id !== moved?.id)
    throw new ApiError(
      'nameTaken',
      `Its name differs only in case from that of "${namesake.name}"`
    );
  return parent.folderId;
}

export const hrefOf = ({ href, item }: Target): string =>
  item?.type === 'folder' ? `${href}/` : href;

export const etagOf = ({ sha256 }: { sha256: string }): string => `"${sha256}"`;
