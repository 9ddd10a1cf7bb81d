import { readTree, type LocalFile } from '@docvault/core/drive';

export const fromBrowser = (file: File): LocalFile => ({
  name: file.name,
  mime: file.type,
  uri: '',
  sizeBytes: file.size,
  modifiedAt: file.lastModified,
  blob: file,
});

/** A browser gives them a hundred at a time. */
async function entriesIn(folder: FileSystemDirectoryEntry): Promise<FileSystemEntry[]> {
  const reader = folder.createReader();
  const entries: FileSystemEntry[] = [];
  for (;;) {
    const more = await new Promise<FileSystemEntry[]>((...settle) => reader.readEntries(...settle));
    if (more.length === 0) return entries;
    entries.push(...more);
  }
}

/** Call it within the drop event, after which the browser empties `items`. */
export function readDropped({ items }: DataTransfer): Promise<LocalFile[]> {
  // What is dragged out of another page or a mail is a file with no place on the disk.
  const dropped = Array.from(items).flatMap(
    (item): (FileSystemEntry | File)[] | FileSystemEntry | File =>
      item.webkitGetAsEntry() ?? item.getAsFile() ?? []
  );
  return readTree(dropped, {
    nameOf: ({ name }) => name,
    childrenOf: async (entry) =>
      'createReader' in entry ? entriesIn(entry as FileSystemDirectoryEntry) : undefined,
    fileOf: async (entry) =>
      fromBrowser(
        entry instanceof File
          ? entry
          : await new Promise((...settle) => (entry as FileSystemFileEntry).file(...settle))
      ),
  });
}
