import type { Original, PickerCopies } from '@docvault/core/drive';
import { Directory, Paths } from 'expo-file-system';
import { deleteAsync } from 'expo-file-system/legacy';

/** The pickers leave their own copy of each picked file in these folders of the cache. */
const FOLDERS = ['DocumentPicker', 'ImagePicker'] as const;

export const pickerFolder = (name: (typeof FOLDERS)[number]): Directory =>
  new Directory(Paths.cache, name);

export const isPickerCopy = ({ uri }: Original): boolean =>
  FOLDERS.some((name) => uri.startsWith(pickerFolder(name).uri));

export const remove = ({ uri }: Original): Promise<void> => deleteAsync(uri, { idempotent: true });

export const pickerCopies: PickerCopies = {
  async drop(picked) {
    await Promise.all(picked.filter(isPickerCopy).map(remove));
  },
  async dropAllBut(needed) {
    // By name, since iOS lists a folder under /private/var and gives the pickers' files under /var.
    const names = new Set(needed.filter(isPickerCopy).map(({ uri }) => Paths.basename(uri)));
    const all = FOLDERS.map(pickerFolder).flatMap((folder) => (folder.exists ? folder.list() : []));
    await Promise.all(all.filter(({ name }) => !names.has(name)).map(remove));
  },
};
