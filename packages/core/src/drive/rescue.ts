import { foldersApi, hasCode } from '@docvault/protocol';

import type { Backup } from './backup/backup';
import type { DriveEntry } from './listing/entry';
import type { Reset } from './listing/listing';
import type { Notices } from './notices';
import type { NewUpload, UploadQueue } from './uploads/queue';
import type { Viewer } from './viewing/viewer';
import type { Api } from '../api/api';

interface RescueParts {
  api: Api;
  queue: UploadQueue;
  viewer: Viewer;
  backup: Backup | undefined;
  notices: Notices;
}

/**
 * Gives a server that was restored from a backup what this device still has of all that it lost.
 * Items keep their ids, so that several devices doing this make each of them once.
 */
export async function rescue(
  parts: RescueParts,
  { before, after, knownIds }: Reset
): Promise<void> {
  const { api, queue, viewer, backup, notices } = parts;
  const remade = new Set<string>();
  const homeOf = ({ parentId }: DriveEntry): string | null =>
    before
      .path(parentId)
      .reverse()
      .find(({ id }) => after.get(id) || remade.has(id))?.id ?? null;

  const lost = before.all().filter(({ id, sha256 }) => {
    const present = after.get(id)?.sha256;
    return !knownIds.has(id) || (present && sha256 && present !== sha256);
  });

  const depthOf = ({ id }: DriveEntry): number => before.path(id).length;
  const folders = lost.filter(({ type }) => type === 'folder');
  for (const folder of folders.sort((a, b) => depthOf(a) - depthOf(b))) {
    const body = { id: folder.id, name: folder.name, parentId: homeOf(folder) };
    try {
      remade.add((await api.call(foldersApi.create, { body })).id);
    } catch (error) {
      if (!hasCode(error, 'nameTaken', 'notFound', 'conflict', 'tooDeep')) throw error;
    }
  }

  const resent: NewUpload[] = [];
  const missing: DriveEntry[] = [];
  const comesFromCamera = backup?.willSendAgain(before);
  for (const file of lost) {
    if (file.type === 'folder' || queue.get(file.id) || comesFromCamera?.(file)) continue;
    const { id, name, mime, sizeBytes, modifiedAt } = file;
    const copy = await viewer.localCopy(file);
    const sha256 = after.get(id)?.sha256;
    const target = sha256 ? { replaces: { fileId: id, sha256 } } : { id };
    if (!copy) missing.push(file);
    else
      resent.push({
        ...target,
        ...copy,
        name,
        mime,
        sizeBytes,
        modifiedAt,
        folderId: homeOf(file),
      });
  }
  await queue.add(resent, null);
  await notices.tell('lost', missing);
}
