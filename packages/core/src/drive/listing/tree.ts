import { limits } from '@docvault/protocol';

import type { DriveEntry } from './entry';
import { fold, sortKey } from '../names';

type ParentId = string | null;

/** The whole drive in memory, without the trash. Lists have folders first, then go by name. */
export class DriveTree {
  #entries = new Map<string, DriveEntry>();
  #children = new Map<ParentId, Set<DriveEntry>>();
  #sorted = new Map<ParentId, DriveEntry[]>();
  #keys = new WeakMap<DriveEntry, { folded: string; order: string }>();

  get(id: string): DriveEntry | undefined {
    return this.#entries.get(id);
  }

  all(): Iterable<DriveEntry> {
    return this.#entries.values();
  }

  put(entry: DriveEntry): void {
    this.remove(entry.id);
    this.#entries.set(entry.id, entry);
    const siblings = this.#children.get(entry.parentId) ?? new Set();
    this.#children.set(entry.parentId, siblings.add(entry));
    this.#sorted.delete(entry.parentId);
  }

  remove(id: string): void {
    const entry = this.#entries.get(id);
    if (!entry) return;
    this.#entries.delete(id);
    this.#children.get(entry.parentId)?.delete(entry);
    this.#sorted.delete(entry.parentId);
  }

  /** The same array for as long as the folder does not change. */
  list(parentId: ParentId): DriveEntry[] {
    const sorted =
      this.#sorted.get(parentId) ?? this.#sort([...(this.#children.get(parentId) ?? [])]);
    this.#sorted.set(parentId, sorted);
    return sorted;
  }

  /** From the top folder down to this one. */
  path(folderId: ParentId): DriveEntry[] {
    const path: DriveEntry[] = [];
    // Between two pages of the feed, moved folders can seem to hold each other.
    for (let id = folderId; id && path.length <= limits.folderDepth;) {
      const folder = this.#entries.get(id);
      if (!folder) break;
      path.unshift(folder);
      id = folder.parentId;
    }
    return path;
  }

  /** Whatever has every typed word in its name, in any folder. */
  search(typed: string): DriveEntry[] {
    const words = fold(typed).split(/\s+/);
    return this.#sort(
      [...this.all()].filter((entry) =>
        words.every((word) => this.#keysOf(entry).folded.includes(word))
      )
    );
  }

  recentFiles(count: number): DriveEntry[] {
    const recent: DriveEntry[] = [];
    for (const entry of this.all()) {
      if (entry.type !== 'file' || entry.addedAt < (recent[count - 1]?.addedAt ?? 0)) continue;
      recent.unshift(entry);
      recent.sort((a, b) => b.addedAt - a.addedAt).splice(count);
    }
    return recent;
  }

  #keysOf(entry: DriveEntry): { folded: string; order: string } {
    let keys = this.#keys.get(entry);
    if (!keys) {
      const folded = fold(entry.name);
      keys = { folded, order: (entry.type === 'folder' ? '0' : '1') + sortKey(folded) };
      this.#keys.set(entry, keys);
    }
    return keys;
  }

  #sort(entries: DriveEntry[]): DriveEntry[] {
    return entries
      .map((entry) => ({ entry, order: this.#keysOf(entry).order }))
      .sort((a, b) => Number(a.order > b.order) - Number(a.order < b.order))
      .map(({ entry }) => entry);
  }
}
