import type { KeptCopies } from '@docvault/core/drive';
import { Failure } from '@docvault/protocol';
import { Directory, File, Paths } from 'expo-file-system';

import { downloadsIn } from './downloads';
import { localFiles } from './localFiles';

/** In the document folder, since the system may purge the cache. */
export function createKeptCopies(userId: string): KeptCopies {
  const root = new Directory(Paths.document, 'kept', userId);
  const contents = downloadsIn(root);
  return {
    keys: async () => (root.exists ? root.list().map(({ name }) => name) : []),
    drop: async (key) => contents.drop(key),
    clear: async () => contents.clear(),
    async find(key, name) {
      const uri = contents.find(key, name);
      return uri ? { uri } : undefined;
    },
    async save(key, file, url) {
      if (!root.exists) root.create({ intermediates: true });
      // An iPhone's cloud backup would take the document folder with it.
      localFiles().excludeFromBackup?.(root.uri);
      await contents.save(key, file, url);
    },
    async findPicture(key, name) {
      const picture = new File(root, key, name);
      return picture.exists ? picture.uri : undefined;
    },
    async savePicture(key, name, bytes) {
      const partial = new File(root, key, 'partial');
      try {
        partial.create({ overwrite: true });
        partial.write(bytes);
        partial.move(new File(root, key, name));
      } catch {
        throw new Failure('deviceFull');
      }
    },
  };
}
