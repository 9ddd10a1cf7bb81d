import type { Outbox } from '@docvault/core/drive';
import { Failure, limits } from '@docvault/protocol';
import { Directory, File, Paths } from 'expo-file-system';
import { copyAsync, deleteAsync, getInfoAsync } from 'expo-file-system/legacy';

import { uploadFileAdapter } from './uploadFileAdapter';

// The pickers leave their own copy of each picked file in these.
const PICKER_CACHES = ['DocumentPicker', 'ImagePicker'];

const remove = ({ uri }: File | Directory): Promise<void> => deleteAsync(uri, { idempotent: true });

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
  const root = new Directory(Paths.document, 'outbox', userId);
  const folderOf = (id: string): Directory => new Directory(root, id);
  return {
    async keep(id, { uri }) {
      const folder = folderOf(id);
      const copy = new File(folder, 'content');
      try {
        await remove(folder);
        folder.create({ intermediates: true });
        await copyAsync({ from: uri, to: copy.uri });
        return copy.size;
      } catch {
        const failure = await whyNotCopied(uri);
        await remove(folder);
        throw failure;
      }
    },
    async slice(id, start, length) {
      const copy = new File(folderOf(id), 'content');
      // On Android, `open()` would create a missing file.
      if (!copy.exists || copy.size < start + length) throw new Failure('sourceMissing');
      if (copy.size === length) return { data: copy.uri, adapter: uploadFileAdapter };
      const chunk = new File(folderOf(id), 'chunk');
      const bytes = readRange(copy, start, length);
      try {
        chunk.create({ overwrite: true });
        chunk.write(bytes);
      } catch {
        throw new Failure('deviceFull');
      }
      return { data: chunk.uri, adapter: uploadFileAdapter };
    },
    drop: (id) => remove(folderOf(id)),
    async clear() {
      await remove(root);
      for (const name of PICKER_CACHES) await remove(new Directory(Paths.cache, name));
    },
  };
}
