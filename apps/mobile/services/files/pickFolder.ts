import { readTree, type LocalFile } from '@docvault/core/drive';
import { Directory, type File } from 'expo-file-system';

import { localFiles } from './localFiles';

// Android's code, then iOS's.
const CANCELLED = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

/** A folder with all that it holds, or nothing when the user backs out. */
export async function pickFolder(): Promise<LocalFile[]> {
  const picked = await Directory.pickDirectoryAsync().catch((error: { code?: string }) =>
    CANCELLED.includes(error.code ?? '') ? undefined : Promise.reject(error)
  );
  return readTree<Directory | File>(picked ? [new Directory(picked.uri)] : [], {
    nameOf: async (entry) => (await localFiles().displayName?.(entry.uri)) ?? entry.name,
    childrenOf: async (entry) => (entry instanceof Directory ? entry.list() : undefined),
    async fileOf(entry) {
      const { uri, type, size, modificationTime } = entry as File;
      return { uri, mime: type ?? '', sizeBytes: size, modifiedAt: modificationTime ?? undefined };
    },
  });
}
