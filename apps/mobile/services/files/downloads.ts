import type { Downloads } from '@docvault/core/drive';
import { Failure } from '@docvault/protocol';
import { Directory, File, Paths } from 'expo-file-system';

function remove(folder: Directory): void {
  if (folder.exists) folder.delete();
}

/** Other apps see this name. It is safe in an address, and within a file system's 255 bytes. */
const localName = (name: string): string =>
  [...name.replace(/[^\p{L}\p{N} ().,_-]/gu, '_')].slice(-60).join('');

/** Each file has a folder of its own, so that it keeps its name. */
export function createDownloads(userId: string): Downloads {
  const root = new Directory(Paths.cache, 'opened', userId);
  const whole = (id: string): Directory => new Directory(root, id, 'whole');
  const drop = (id: string): void => remove(new Directory(root, id));
  return {
    drop,
    clear: () => remove(root),
    find: (id) => (whole(id).exists ? whole(id).list()[0]?.uri : undefined),
    async save({ id, name, sizeBytes }, url) {
      if (Paths.availableDiskSpace < sizeBytes) throw new Failure('deviceFull');
      drop(id);
      whole(id).create({ intermediates: true });
      // Android leaves a partial file behind when a download fails.
      const partial = new File(root, id, 'partial');
      const arrived = await File.downloadFileAsync(url, partial).catch(() => undefined);
      if (arrived?.size !== sizeBytes) {
        drop(id);
        throw new Failure('offline');
      }
      const copy = new File(whole(id), localName(name));
      partial.move(copy);
      return copy.uri;
    },
  };
}
