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
});
export type DriveEntry = z.infer<typeof DriveEntry>;

export function entryOf(item: DriveItem): DriveEntry {
  const common = {
    type: item.type,
    id: item.id,
    name: item.name,
    addedAt: Date.parse(item.createdAt),
  };
  return item.type === 'file'
    ? { ...common, parentId: item.folderId, mime: item.mime, sizeBytes: item.sizeBytes }
    : { ...common, parentId: item.parentId, mime: '', sizeBytes: 0 };
}
