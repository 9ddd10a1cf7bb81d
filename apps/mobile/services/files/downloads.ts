import type { Downloads } from '@docvault/core/drive';
import { Failure } from '@docvault/protocol';
import { Directory, File, Paths } from 'expo-file-system';

function remove(folder: Directory): void {
  if (folder.exists) folder.delete();
}

/** Other apps see this name. It is safe in an address, and within a file system's 255 bytes. */
export const localName = (name: string): string =>
  [...name.replace(/[^\p{L}\p{N} ().,_-]/gu, '_')].slice(-60).join('');

/** Each content has a folder of its own, so that it can have its file's name. */
export function downloadsIn(root: Directory): Downloads {
  const whole = (key: string): Directory => new Directory(root, key, 'whole');
  const drop = (key: string): void => remove(new Directory(root, key));
  return {
    drop,
    clear: () => remove(root),
    find(key, name) {
      const [copy] = whole(key).exists ? whole(key).list() : [];
      const named = new File(whole(key), localName(name));
      if (copy && !named.exists) copy.move(named);
      return copy && named.uri;
    },
    async save(key, { name, sizeBytes }, url) {
      if (Paths.availableDiskSpace < sizeBytes) throw new Failure('deviceFull');
      drop(key);
      whole(key).create({ intermediates: true });
      // Android leaves a partial file behind when a download fails.
      const partial = new File(root, key, 'partial');
      const arrived = await File.downloadFileAsync(url, partial).catch(() => undefined);
      if (arrived?.size !== sizeBytes) {
        drop(key);
        throw new Failure('offline');
      }
      const copy = new File(whole(key), localName(name));
      partial.move(copy);
      return copy.uri;
    },
  };
}

export const createDownloads = (userId: string): Downloads =>
  downloadsIn(new Directory(Paths.cache, 'opened', userId));
