import type { DriveEntry } from './entry';
import type { DriveTree } from './tree';
import { kindOf } from '../basics/kinds';

export const orders = ['name', 'date', 'size'] as const;
export type Order = (typeof orders)[number];

/** Takes a list by name, which then breaks ties. Folders stay first; then the latest, or the largest. */
export function inOrder(byName: DriveEntry[], order: Order): DriveEntry[] {
  if (order === 'name') return byName;
  const field = order === 'date' ? 'modifiedAt' : 'sizeBytes';
  return [...byName].sort(
    (a, b) => Number(a.type === 'file') - Number(b.type === 'file') || b[field] - a[field]
  );
}

export const dateTaken = ({ takenAt, modifiedAt }: DriveEntry): number => takenAt ?? modifiedAt;

/** The photos and videos of a folder and of all those in it, the last taken first. */
export function photosUnder(tree: DriveTree, folderId: string | null): DriveEntry[] {
  return tree
    .filesUnder(folderId)
    .filter((file) => ['picture', 'video'].includes(kindOf(file) ?? ''))
    .sort((a, b) => dateTaken(b) - dateTaken(a));
}

/** A month's first instant, in local time, or one line of its photos. */
export type GridRow = number | DriveEntry[];

export function gridOf(latestFirst: DriveEntry[], columns: number): GridRow[] {
  const rows: GridRow[] = [];
  let month = Infinity;
  for (const photo of latestFirst) {
    if (dateTaken(photo) < month) {
      const date = new Date(dateTaken(photo));
      rows.push((month = new Date(date.getFullYear(), date.getMonth()).getTime()));
    }
    const line = rows.at(-1);
    if (Array.isArray(line) && line.length < columns) line.push(photo);
    else rows.push([photo]);
  }
  return rows;
}
