import type { DriveEntry } from './entry';
import { fold } from '../../basics/text';
import { hasWords, sortKey } from '../basics/names';

/** An entry, with what sorting and searching work out about it once. */
export class Slot {
  removed = false;
  /** Both are empty until the entry is first sorted. */
  folded = '';
  order = '';

  constructor(readonly entry: DriveEntry) {}
}

function withKeys(slot: Slot): Slot {
  slot.folded ||= fold(slot.entry.name);
  slot.order ||= (slot.entry.type === 'folder' ? '0' : '1') + sortKey(slot.folded);
  return slot;
}

const isCurrent = (slot: Slot): boolean => !slot.removed;
const byOrder = (a: Slot, b: Slot): number => (a.order < b.order ? -1 : Number(a.order > b.order));

/** Folders first, then by name. It sorts only when asked, and only what is new. */
export class SortedEntries {
  #sorted: Slot[] = [];
  #added: Slot[] = [];
  /** Undefined while `#sorted` is out of date. */
  #entries: DriveEntry[] | undefined;

  add(slot: Slot): void {
    this.#added.push(slot);
    this.#entries = undefined;
  }

  noteRemoval(): void {
    this.#entries = undefined;
  }

  /** The same array until something changes. */
  all(): DriveEntry[] {
    if (this.#entries) return this.#entries;
    const newcomers = this.#added.filter(isCurrent).map(withKeys).sort(byOrder);
    const merged: Slot[] = [];
    let taken = 0;
    for (const slot of this.#sorted) {
      for (let next; (next = newcomers[taken]) && next.order < slot.order; taken++)
        merged.push(next);
      if (isCurrent(slot)) merged.push(slot);
    }
    this.#sorted = merged.concat(newcomers.slice(taken));
    this.#added = [];
    this.#entries = this.#sorted.map((slot) => slot.entry);
    return this.#entries;
  }

  /** Whatever has every typed word in its name. */
  matching(typed: string): DriveEntry[] {
    const matches = hasWords(typed);
    return this.all().filter((_, index) => matches(this.#sorted[index]?.folded ?? ''));
  }
}

export function byName(entries: DriveEntry[]): DriveEntry[] {
  const sorted = new SortedEntries();
  for (const entry of entries) sorted.add(new Slot(entry));
  return sorted.all();
}
