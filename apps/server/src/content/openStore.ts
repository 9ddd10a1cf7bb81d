import path from 'node:path';

import type { ChunkStore } from './chunkStore';
import { FolderStore } from './folderStore';
import { S3Store } from './s3Store';
import type { Settings } from '../platform/basics/settings';

export function chunkFolder({ dataDir }: Pick<Settings, 'dataDir'>): string {
  return path.join(dataDir, 'chunks');
}

export async function openChunkStore(settings: Settings): Promise<ChunkStore> {
  if (!settings.s3) return new FolderStore(chunkFolder(settings));
  const store = new S3Store(settings.s3, settings.dataDir);
  await store.requireUsable();
  return store;
}
