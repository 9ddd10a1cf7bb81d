import { limits } from '@docvault/protocol';
import { randomBytes } from 'node:crypto';

import type { Context } from '../platform/context';
import type { Row } from '../platform/database/schema';
import { KEY_BYTES, type SealingKey } from '../platform/keys/sealingKey';

/** What a content and the upload that becomes it have in common. */
export type ContentRow = Pick<Row<'contents'>, 'id' | 'ownerId' | 'sizeBytes' | 'wrappedKey'>;

/** A content, with the key that reads and writes it. */
export interface Content extends ContentRow {
  key: Buffer;
}

/** Part of the stored format: keys were first kept in that column. */
const KEY_COLUMN = 'files.wrappedKey';

// With the size bound in, a content cannot be cut at a chunk's edge by editing a row.
const keyPlace = (id: string, sizeBytes: number): string => `${id}:${sizeBytes}`;

export const drawKey = (): Buffer => randomBytes(KEY_BYTES);

export function wrapKey(ownerKey: SealingKey, id: string, sizeBytes: number, key: Buffer): Buffer {
  return ownerKey.seal(KEY_COLUMN, keyPlace(id, sizeBytes), key);
}

export async function unlockContent(
  { db, keys }: Context,
  { id, ownerId, sizeBytes, wrappedKey }: ContentRow
): Promise<Content> {
  const ownerKey = await keys.of(db, ownerId);
  const key = ownerKey.open(KEY_COLUMN, keyPlace(id, sizeBytes), wrappedKey);
  return { id, ownerId, sizeBytes, wrappedKey, key };
}

export function chunkCount({ sizeBytes }: Pick<ContentRow, 'sizeBytes'>): number {
  return Math.ceil(sizeBytes / limits.chunkBytes);
}

export function chunkLength(
  { sizeBytes }: Pick<ContentRow, 'sizeBytes'>,
  position: number
): number {
  return Math.min(limits.chunkBytes, sizeBytes - position * limits.chunkBytes);
}
