import { limits } from '@docvault/protocol';

import type { DriveEntry } from './entry';
import { fold, sortKey } from '../names';

type ParentId = string | null;

interface Children {
  sorted: DriveEntry[];
  /** Not in `sorted` yet. Undefined while that is up to date. */
  added?: DriveEntry[];
}

/** Ids are random, so their first two digits spread entries evenly. */
export const shardOf = (id: string): string => id.slice(0, 2);

/** The whole drive in memory, without the trash. Lists have folders first, then go by name. */
export class DriveTree {
  readonly shards = new Map<string, Map<string, DriveEntry>>();
  #children = new Map<ParentId, Children>();
  #keys = new WeakMap<DriveEntry, { folded: string; order: string }>();

  get(id: string): DriveEntry | undefined {
    return this.shards.get(shardOf(id))?.get(id);
  }

  put(entry: DriveEntry): void {
    this.remove(entry.id);
    const shard = this.shards.get(shardOf(entry.id)) ?? new Map<string, DriveEntry>();
    this.shards.set(shardOf(entry.id), shard.set(entry.id, entry));
    this.#changesTo(entry.parentId).push(entry);
  }

  remove(id: string): void {
    const entry = this.get(id);
    if (!entry) return;
    this.shards.get(shardOf(id))?.delete(id);
    this.#changesTo(entry.parentId);
  }

  /** Merges what is new into what was sorted, since backup adds to a large folder all the time. */
  list(parentId: ParentId): DriveEntry[] {
    const { sorted = [], added } = this.#children.get(parentId) ?? {};
    if (!added) return sorted;
    const isCurrent = (entry: DriveEntry): boolean => this.get(entry.id) === entry;
    const newcomers = this.#sort(added.filter(isCurrent));
    const merged: DriveEntry[] = [];
    let taken = 0;
    for (const entry of sorted.filter(isCurrent)) {
      for (let next; (next = newcomers[taken]) && this.#compare(next, entry) < 0; taken++)
        merged.push(next);
      merged.push(entry);
    }
    const listed = merged.concat(newcomers.slice(taken));
    this.#children.set(parentId, { sorted: listed });
    return listed;
  }

  /** From the top folder down to this one. */
  path(folderId: ParentId): DriveEntry[] {
    const path: DriveEntry[] = [];
    // Between two pages of the feed, moved folders can seem to hold each other.
    for (let id = folderId; id && path.length <= limits.folderDepth;) {
      const folder = this.get(id);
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
      this.#all().filter((entry) =>
        words.every((word) => this.#keysOf(entry).folded.includes(word))
      )
    );
  }

  recentFiles(count: number): DriveEntry[] {
    const recent: DriveEntry[] = [];
    for (const entry of this.#all()) {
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

  #compare(a: DriveEntry, b: DriveEntry): number {
    const [first, second] = [this.#keysOf(a).order, this.#keysOf(b).order];
    return Number(first > second) - Number(first < second);
  }

  #sort(entries: DriveEntry[]): DriveEntry[] {
    return entries.sort((a, b) => this.#compare(a, b));
  }

  #all(): DriveEntry[] {
    return [...this.shards.values()].flatMap((shard) => [...shard.values()]);
  }

  #changesTo(parentId: ParentId): DriveEntry[] {
    const children = this.#children.get(parentId) ?? { sorted: [] };
    this.#children.set(parentId, children);
    return (children.added ??= []);
  }
}
