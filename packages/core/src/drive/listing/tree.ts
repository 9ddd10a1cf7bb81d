import { limits, nameKey } from '@docvault/protocol';

import type { DriveEntry } from './entry';
import { Slot, SortedEntries } from './sortedEntries';

type ParentId = string | null;

const placeOf = (parentId: ParentId, name: string): string => `${parentId}/${nameKey(name)}`;

/** The whole drive in memory, without the trash. Lists have folders first, then go by name. */
export class DriveTree {
  /** What the feed has told to be in the trash since the app started. */
  readonly trashedIds = new Set<string>();
  #slots = new Map<string, Slot>();
  #children = new Map<ParentId, SortedEntries>();
  /** Kept from the first search on, so that typing never sorts. */
  #everything: SortedEntries | undefined;
  /** Kept from the first look-up on. */
  #byPlace: Map<string, DriveEntry> | undefined;

  get(id: string): DriveEntry | undefined {
    return this.#slots.get(id)?.entry;
  }

  all(): DriveEntry[] {
    return Array.from(this.#slots.values(), ({ entry }) => entry);
  }

  /** What holds this name in a folder, in any case and any spelling of its accents. */
  named(parentId: ParentId, name: string): DriveEntry | undefined {
    this.#byPlace ??= new Map(this.all().map((each) => [placeOf(each.parentId, each.name), each]));
    return this.#byPlace.get(placeOf(parentId, name));
  }

  put(entry: DriveEntry): void {
    this.remove(entry.id);
    const slot = new Slot(entry);
    this.#slots.set(entry.id, slot);
    this.#childrenOf(entry.parentId).add(slot);
    this.#everything?.add(slot);
    this.#byPlace?.set(placeOf(entry.parentId, entry.name), entry);
  }

  remove(id: string): void {
    const slot = this.#slots.get(id);
    if (!slot) return;
    const { parentId, name } = slot.entry;
    this.#slots.delete(id);
    slot.removed = true;
    this.#childrenOf(parentId).noteRemoval();
    this.#everything?.noteRemoval();
    // The feed may bring a name's new holder before it takes the old one away.
    if (this.#byPlace && this.named(parentId, name) === slot.entry)
      this.#byPlace.delete(placeOf(parentId, name));
  }

  list(parentId: ParentId): DriveEntry[] {
    return this.#childrenOf(parentId).all();
  }

  /** In a folder and all those inside it, in no order. */
  filesUnder(folderId: ParentId): DriveEntry[] {
    const inside = new Set(
      [...this.#children.keys()].filter(
        (parentId) => !folderId || this.path(parentId).some(({ id }) => id === folderId)
      )
    );
    return this.all().filter(({ type, parentId }) => type === 'file' && inside.has(parentId));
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
      this.#everything = new SortedEntries();
      for (const slot of this.#slots.values()) this.#everything.add(slot);
    }
    return this.#everything.matching(typed);
  }

  recentFiles(count: number): DriveEntry[] {
    const recent: DriveEntry[] = [];
    for (const { entry } of this.#slots.values()) {
      if (entry.type !== 'file' || entry.addedAt <= (recent[count - 1]?.addedAt ?? -1)) continue;
      recent.unshift(entry);
      recent.sort((a, b) => b.addedAt - a.addedAt).splice(count);
    }
    return recent;
  }

  #childrenOf(parentId: ParentId): SortedEntries {
    let children = this.#children.get(parentId);
    if (!children) this.#children.set(parentId, (children = new SortedEntries()));
    return children;
  }
}
