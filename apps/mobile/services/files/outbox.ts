import type { Outbox } from '@docvault/core/drive';
import { Failure, limits } from '@docvault/protocol';
import { Directory, File, Paths } from 'expo-file-system';
import { copyAsync, getInfoAsync, moveAsync } from 'expo-file-system/legacy';

import { localFiles } from './localFiles';
import { isPickerCopy, remove } from './pickerCopies';
import { uploadFileAdapter } from './uploadFileAdapter';

// The native errors do not tell a full disk from other faults, least of all for the photo library.
async function whyNotCopied(uri: string): Promise<Failure> {
  const source = await getInfoAsync(uri).catch(() => undefined);
  const lacksRoom = source?.exists && Paths.availableDiskSpace < limits.fileBytes;
  return new Failure(lacksRoom ? 'deviceFull' : 'sourceMissing');
}

function readRange(file: File, start: number, length: number): Uint8Array {
  const handle = file.open();
  try {
    handle.offset = start;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

/** In the document folder, since the system may purge the cache. */
export function createOutbox(userId: string): Outbox {
  const outboxes = new Directory(Paths.document, 'outbox');
  const root = new Directory(outboxes, userId);
  const folderOf = (id: string): Directory => new Directory(root, id);
  // An iPhone's cloud backup would take the document folder with it.
  const keepOutOfBackups = (): void => localFiles().excludeFromBackup?.(outboxes.uri);
  if (outboxes.exists) keepOutOfBackups();

  // Format 1 wrote straight to `content`, which is whole only if the upload's record says so.
  const copyOf = (id: string): File | undefined =>
    ['whole', 'content'].map((name) => new File(folderOf(id), name)).find(({ exists }) => exists);

  return {
    async keep(id, original) {
      const folder = folderOf(id);
      const [partial, whole] = [new File(folder, 'partial'), new File(folder, 'whole')];
      if (whole.exists) return whole.size;
      try {
        await remove(folder);
        folder.create({ intermediates: true });
        keepOutOfBackups();
        const isOurs = isPickerCopy(original);
        if (!isOurs) await copyAsync({ from: original.uri, to: partial.uri });
        await moveAsync({ from: (isOurs ? original : partial).uri, to: whole.uri });
        return whole.size;
      } catch {
        const failure = await whyNotCopied(original.uri);
        await remove(folder);
        throw failure;
      }
    },
    async slice(id, start, length) {
      const copy = copyOf(id);
      if (!copy || copy.size < start + length) throw new Failure('sourceMissing');
      if (copy.size === length) return { data: copy.uri, adapter: uploadFileAdapter };
      // Through a file, so that memory holds one chunk at most, however many are on their way.
      const chunk = new File(folderOf(id), `chunk-${start}`);
      const bytes = readRange(copy, start, length);
      try {
        chunk.create({ overwrite: true });
        chunk.write(bytes);
      } catch {
        throw new Failure('deviceFull');
      }
      return { data: chunk.uri, adapter: uploadFileAdapter, release: () => remove(chunk) };
    },
    sha256: ({ id, uri }) => localFiles().sha256((id && copyOf(id)?.uri) || uri),
    drop: (id) => remove(folderOf(id)),
    clear: () => remove(root),
  };
}
