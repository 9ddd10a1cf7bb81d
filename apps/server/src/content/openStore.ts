import path from 'node:path';

import type { ChunkStore } from './chunkStore';
import { FolderStore } from './folderStore';
import { S3Store } from './s3Store';
import type { Settings } from '../platform/basics/settings';

export function chunkFolder({ dataDir }: Pick<Settings, 'dataDir'>): string {
  return path.join(dataDir, 'chunks');
}

export function openChunkStore(settings: Settings): ChunkStore {
  return settings.s3
    ? new S3Store(settings.s3, settings.dataDir)
    : new FolderStore(chunkFolder(settings));
}
