import { ApiError, KiB } from '@docvault/protocol';

import type { Item } from './target';
import type { Context } from '../../platform/context';
import type { SealingKey } from '../../platform/keys/sealingKey';
import type { DriveEdit } from '../drive/edit';

// They are outside the quota. Any item has room for what Explorer notes, and a few have more.
const SMALL_BYTES = KiB;
const LARGE_BYTES = 64 * KiB;
const MOST_LARGE = 500;

/** What clients have noted on an item: each property's element, by its tag's key. */
export type DeadProperties = Map<string, string>;
type Noted = Pick<Item, 'type' | 'id'>;

/** By item, for those that have any. */
export async function readProperties(
  { db }: Context,
  key: SealingKey,
  items: Noted[]
): Promise<Map<string, DeadProperties>> {
  if (items.length === 0) return new Map();
  const ids = items.map(({ id }) => id);
  const rows = db.selectFrom('davProperties').select(['id', 'properties']).where('id', 'in', ids);
  return new Map(
    (await rows.execute()).map(({ id, properties }) => {
      const json = key.openText('davProperties.properties', id, properties);
      return [id, new Map(JSON.parse(json) as [string, string][])];
    })
  );
}

async function hasRoomFor({ db, owner }: DriveEdit, sizeBytes: number): Promise<boolean> {
  if (sizeBytes <= SMALL_BYTES) return true;
  const large = db
    .selectFrom('davProperties')
    .select('sizeBytes')
    .where('ownerId', '=', owner.id)
    .where('sizeBytes', '>', SMALL_BYTES);
  return sizeBytes <= LARGE_BYTES && (await large.execute()).length < MOST_LARGE;
}

export async function writeProperties(
  edit: DriveEdit,
  { type, id }: Noted,
  noted: DeadProperties | undefined
): Promise<void> {
  const { db, owner, ownerKey } = edit;
  await db.deleteFrom('davProperties').where('id', '=', id).execute();
  if (!noted?.size) return;
  const properties = ownerKey.seal('davProperties.properties', id, JSON.stringify([...noted]));
  if (!(await hasRoomFor(edit, properties.length)))
    throw new ApiError('storageFull', 'There is no room for more properties');
  await db
    .insertInto('davProperties')
    .values({
      id,
      ownerId: owner.id,
      fileId: type === 'file' ? id : null,
      folderId: type === 'folder' && id !== owner.id ? id : null,
      properties,
      sizeBytes: properties.length,
    })
    .execute();
}

export async function copyProperties(edit: DriveEdit, from: Noted, to: Noted): Promise<void> {
  const noted = await readProperties(edit, edit.ownerKey, [from, to]);
  if (noted.size > 0) await writeProperties(edit, to, noted.get(from.id));
}
