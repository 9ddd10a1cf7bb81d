import { Failure, limits } from '@docvault/protocol';
import { isJunk } from 'junk';

import type { LocalFile } from '../basics/platform';

export const MOST_PICKED = 50_000;

/** How a platform reads its folders. */
export interface FolderReader<Entry> {
  nameOf(entry: Entry): string | Promise<string>;
  /** Nothing for a file. */
  childrenOf(entry: Entry): Promise<Entry[] | undefined>;
  fileOf(entry: Entry): Promise<Omit<LocalFile, 'name'>>;
}

/** What systems leave in folders, and the locks of open office documents. */
const isClutter = (name: string): boolean => isJunk(name) || /^(~\$|\.~lock\.)/.test(name);

function emptyFolder(parts: string[]): LocalFile {
  return { isFolder: true, name: parts.at(-1) ?? '', path: parts.slice(0, -1), mime: '', uri: '' };
}

/** A file that is picked alone is meant, and a folder that holds only clutter still arrives. */
export function withoutClutter(picked: LocalFile[]): LocalFile[] {
  return picked.flatMap((item) => {
    const parts = [...(item.path ?? []), item.name];
    const first = parts.findIndex(isClutter);
    if (first === -1 || (picked.length === 1 && parts.length === 1)) return item;
    return first === 0 ? [] : emptyFolder(parts.slice(0, first));
  });
}

/** Every file and empty folder among and under `entries`. */
export async function readTree<Entry>(
  entries: Entry[],
  reader: FolderReader<Entry>
): Promise<LocalFile[]> {
  const found: LocalFile[] = [];
  async function visit(entry: Entry, path: string[]): Promise<void> {
    if (found.length >= MOST_PICKED) throw new Failure('pickTooLarge');
    if (path.length > limits.folderDepth) throw new Failure('tooDeep');
    const name = await reader.nameOf(entry);
    const children = await reader.childrenOf(entry);
    if (!children) found.push({ ...(await reader.fileOf(entry)), name, path });
    else if (children.length === 0) found.push(emptyFolder([...path, name]));
    else for (const child of children) await visit(child, [...path, name]);
  }
  for (const entry of entries) await visit(entry, []);
  return found;
}
