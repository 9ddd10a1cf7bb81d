import { allPages, File, filesApi, Folder, foldersApi } from '@docvault/protocol';
import { z } from 'zod';

import { cached, entryOf, type DriveEntry } from './entry';
import { byName } from './sortedEntries';
import type { Api } from '../../api/api';

export const FolderContents = z.object({ folders: z.array(Folder), files: z.array(cached(File)) });
export type FolderContents = z.infer<typeof FolderContents>;

/** For a folder of someone else's. The change feed holds only the user's own, so it is read whole. */
export async function readFolder(api: Api, id: string): Promise<FolderContents> {
  const [folders, files] = await Promise.all([
    allPages((cursor) => api.call(foldersApi.list, { query: { parentId: id, cursor } })),
    allPages((cursor) => api.call(filesApi.list, { query: { folderId: id, cursor } })),
  ]);
  return { folders, files };
}

/** In the order of the user's own folders. */
export function entriesOf({ folders, files }: FolderContents): DriveEntry[] {
  return byName([
    ...folders.map((folder) => entryOf({ ...folder, type: 'folder' })),
    ...files.map((file) => entryOf({ ...file, type: 'file' })),
  ]);
}
