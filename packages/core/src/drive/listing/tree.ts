import { limits } from '@docvault/protocol';

import type { DriveEntry } from './entry';
import { Slot, SortedEntries } from './sortedEntries';

type ParentId = string | null;

/** Ids are random, so their first two digits spread entries evenly. */
export const shardOf = (id: string): string => id.slice(0, 2);

/** The whole drive in memory, without the trash. Lists have folders first, then go by name. */
export class DriveTree {
  readonly shards = new Map<string, Map<string, Slot>>();
  #children = new Map<ParentId, SortedEntries>();
  /** Kept from the first search on, so that typing never sorts. */
  #everything: SortedEntries | undefined;

  get(id: string): DriveEntry | undefined {
    return this.shards.get(shardOf(id))?.get(id)?.entry;
  }

  put(entry: DriveEntry): void {
    this.remove(entry.id);
    const slot = new Slot(entry);
    const shard = this.shards.get(shardOf(entry.id)) ?? new Map<string, Slot>();
    this.shards.set(shardOf(entry.id), shard.set(entry.id, slot));
    this.#childrenOf(entry.parentId).add(slot);
    this.#everything?.add(slot);
  }

  remove(id: string): void {
    const shard = this.shards.get(shardOf(id));
    const slot = shard?.get(id);
    if (!slot) return;
    shard?.delete(id);
    slot.removed = true;
    this.#childrenOf(slot.entry.parentId).noteRemoval();
    this.#everything?.noteRemoval();
  }

  list(parentId: ParentId): DriveEntry[] {
    return this.#childrenOf(parentId).all();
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
    if (!this.#everything) {
      const everything = new SortedEntries();
      this.#forEach((slot) => everything.add(slot));
      this.#everything = everything;
    }
    return this.#everything.matching(typed);
  }

  recentFiles(count: number): DriveEntry[] {
    const recent: DriveEntry[] = [];
    this.#forEach(({ entry }) => {
      if (entry.type !== 'file' || entry.addedAt <= (recent[count - 1]?.addedAt ?? -1)) return;
      recent.unshift(entry);
      recent.sort((a, b) => b.addedAt - a.addedAt).splice(count);
    });
    return recent;
  }

  #forEach(visit: (slot: Slot) => void): void {
    this.shards.forEach((shard) => shard.forEach(visit));
  }

  #childrenOf(parentId: ParentId): SortedEntries {
    let children = this.#children.get(parentId);
    if (!children) this.#children.set(parentId, (children = new SortedEntries()));
    return children;
  }
}
