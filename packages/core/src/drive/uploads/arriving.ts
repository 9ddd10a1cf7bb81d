import type { QueuedUpload } from './records';
import { fold } from '../../basics/text';
import { hasWords, sortKey } from '../basics/names';
import type { DriveTree } from '../listing/tree';

const SHOWN = 30;
const URGENCY = ['failed', 'uploading', 'preparing', 'pending'] as const;

/** The few that a list shows of a long queue: those that need the user, then those that are moving. */
export function mostTelling(uploads: QueuedUpload[]): QueuedUpload[] {
  const orderOf = ({ state, name }: QueuedUpload): string =>
    (state === 'failed' ? '0' : '1') + sortKey(fold(name));
  return URGENCY.flatMap((state) => uploads.filter((each) => each.state === state).slice(0, SHOWN))
    .slice(0, SHOWN)
    .sort((a, b) => (orderOf(a) < orderOf(b) ? -1 : 1));
}

/** The uploads that show in a folder. One whose own folder is not made yet shows in the nearest that is. */
export function uploadsIn(
  uploads: QueuedUpload[],
  tree: DriveTree,
  folderId: string | null
): QueuedUpload[] {
  const nearest = new Map<string, string | null>();
  function reach(from: string | null, [name, ...rest]: string[]): string | null {
    const next = name === undefined ? undefined : tree.named(from, name);
    return next?.type === 'folder' ? reach(next.id, rest) : from;
  }
  return uploads.filter(({ id, folderId: from, path = [] }) => {
    const way = path.length === 0 ? (from ?? '') : [from, ...path].join('/');
    if (!nearest.has(way)) nearest.set(way, reach(from, path));
    return nearest.get(way) === folderId && !tree.get(id);
  });
}

export function uploadsNamed(
  uploads: QueuedUpload[],
  tree: DriveTree,
  typed: string
): QueuedUpload[] {
  const matches = hasWords(typed);
  return uploads.filter(({ id, name }) => matches(fold(name)) && !tree.get(id));
}
