import type { DriveItem } from '@docvault/protocol';
import { z } from 'zod';

/** What a list shows of a file or folder. */
export const DriveEntry = z.object({
  type: z.enum(['file', 'folder']),
  id: z.string(),
  parentId: z.string().nullable(),
  name: z.string(),
  mime: z.string(),
  sizeBytes: z.number(),
  /** When it arrived, in epoch milliseconds. */
  addedAt: z.number(),
  /** Its own date. */
  modifiedAt: z.number(),
  /** A photo's, once the server has read it. */
  takenAt: z.number().optional(),
  /** Empty for a folder, and for a file that was last listed by a release that did not keep it. */
  sha256: z.string(),
});
export type DriveEntry = z.infer<typeof DriveEntry>;

export function entryOf(item: DriveItem): DriveEntry {
  const { type, id, name } = item;
  const addedAt = Date.parse(item.createdAt);
  if (item.type === 'folder') {
    const { parentId } = item;
    return {
      type,
      id,
      parentId,
      name,
      mime: '',
      sizeBytes: 0,
      addedAt,
      modifiedAt: addedAt,
      sha256: '',
    };
  }
  const { folderId: parentId, mime, sizeBytes, sha256 } = item;
  const modifiedAt = Date.parse(item.modifiedAt);
  const takenAt = item.takenAt ? Date.parse(item.takenAt) : undefined;
  return { type, id, parentId, name, mime, sizeBytes, addedAt, modifiedAt, takenAt, sha256 };
}

/** For reading a cache: format 1 knew only the date on which a file arrived. */
export function cached<Item>(schema: z.ZodType<Item>): z.ZodType<Item> {
  return z.preprocess(
    (item: { createdAt: string }) => ({ modifiedAt: item.createdAt, takenAt: null, ...item }),
    schema
  );
}
