import { limits } from '@docvault/protocol';
import { randomBytes } from 'node:crypto';

import type { Context } from '../platform/context';
import type { Row } from '../platform/database/schema';
import { KEY_BYTES, type SealingKey } from '../platform/keys/sealingKey';

/** What a file and the upload that becomes it have in common. */
export type ContentRow = Pick<Row<'files'>, 'id' | 'ownerId' | 'sizeBytes' | 'wrappedKey'>;

/** A file's content, with the key that reads and writes it. */
export interface Content extends ContentRow {
  key: Buffer;
}

// With the size bound in, a file cannot be cut at a chunk's edge by editing its row.
const keyPlace = (id: string, sizeBytes: number): string => `${id}:${sizeBytes}`;

export function drawFileKey(
  ownerKey: SealingKey,
  id: string,
  sizeBytes: number
): Pick<Content, 'key' | 'wrappedKey'> {
  const key = randomBytes(KEY_BYTES);
  return { key, wrappedKey: ownerKey.seal('files.wrappedKey', keyPlace(id, sizeBytes), key) };
}

export async function unlockContent(
  { db, keys }: Context,
  { id, ownerId, sizeBytes, wrappedKey }: ContentRow
): Promise<Content> {
  const ownerKey = await keys.of(db, ownerId);
  const key = ownerKey.open('files.wrappedKey', keyPlace(id, sizeBytes), wrappedKey);
  return { id, ownerId, sizeBytes, wrappedKey, key };
}

export function chunkCount({ sizeBytes }: Pick<ContentRow, 'sizeBytes'>): number {
  return Math.ceil(sizeBytes / limits.chunkBytes);
}

export function chunkLength({ sizeBytes }: ContentRow, position: number): number {
  return Math.min(limits.chunkBytes, sizeBytes - position * limits.chunkBytes);
}
