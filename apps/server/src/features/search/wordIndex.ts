import { MiB } from '@docvault/protocol';

import { wordsOf } from './words';

/** How large an index may be, and still take in each part of another file. */
const ROOM_FOR = { name: 256 * MiB, paper: 256 * MiB, text: 96 * MiB };
// What V8 takes to hold one, besides its letters or its words.
const WORD_BYTES = 80;
const ENTRY_BYTES = 450;

export interface Searchable {
  id: string;
  folderId: string | null;
  createdAt: number;
  name: string;
  /** Its paper's fields, which only the owner may search. */
  paper: string;
  text: string;
}

// A word in a file is one number. From its high bits down: the shelf of its initial, its place on that
// shelf, and the part of the file that has it. Sorted, a file's words with one initial lie together.
const SHELF_SHIFT = 24;
const PLACE_SHIFT = 2;
const PART_MASK = 0b11;
const PARTS = { name: 0, paper: 1, text: 2 };

const shelfOf = (word: string): number => word.charCodeAt(0) % 128;

interface Entry extends Pick<Searchable, 'id' | 'folderId' | 'createdAt'> {
  words: Int32Array;
}

export interface Hit {
  entry: Entry;
  /** How many of the sought words are only in the text. */
  inText: number;
}

function firstAtLeast(sorted: Int32Array, value: number): number {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (sorted[middle]! < value) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** A bit for each part of a file that has one of the shelf's fitting words. */
function partsWith(words: Int32Array, shelf: number, fits: boolean[]): number {
  const first = shelf << SHELF_SHIFT;
  let parts = 0;
  for (let at = firstAtLeast(words, first); at < words.length; at++) {
    const word = words[at]!;
    if (word >> SHELF_SHIFT !== shelf) break;
    if (fits[(word - first) >> PLACE_SHIFT]) parts |= 1 << (word & PART_MASK);
  }
  return parts;
}

/**
 * The words of one owner's files, at four bytes each. A search library's inverted index takes
 * several times that, and memory decides how many users stay warm.
 */
export class WordIndex {
  sizeBytes = 1;
  readonly #numbers = new Map<string, number>();
  readonly #shelves: string[][] = [];
  readonly #entries = new Map<string, Entry>();

  set({ id, folderId, createdAt, ...file }: Searchable): void {
    this.delete(id);
    const numbers = new Set<number>();
    for (const part of ['name', 'paper', 'text'] as const)
      if (this.sizeBytes < ROOM_FOR[part])
        for (const word of wordsOf(file[part]))
          numbers.add((this.#numbers.get(word) ?? this.#learn(word)) | PARTS[part]);
    const words = new Int32Array([...numbers]).sort();
    this.#entries.set(id, { id, folderId, createdAt, words });
    this.sizeBytes += ENTRY_BYTES + words.byteLength;
  }

  delete(id: string): void {
    const entry = this.#entries.get(id);
    if (entry) this.sizeBytes -= ENTRY_BYTES + entry.words.byteLength;
    this.#entries.delete(id);
  }

  /** The files in which each of `sought` starts a word. */
  find(sought: string[], { withPapers }: { withPapers: boolean }): Hit[] {
    const hidden = withPapers ? 0 : 1 << PARTS.paper;
    let hits = Array.from(this.#entries.values(), (entry) => ({ entry, inText: 0 }));
    for (const start of sought) {
      const shelf = shelfOf(start);
      const fits = this.#shelves[shelf]?.map((word) => word.startsWith(start)) ?? [];
      hits = hits.filter((hit) => {
        const parts = partsWith(hit.entry.words, shelf, fits) & ~hidden;
        if (parts === 1 << PARTS.text) hit.inText++;
        return parts !== 0;
      });
    }
    return hits;
  }

  #learn(slice: string): number {
    // A copy, because V8 keeps the whole text for as long as a slice of it lives.
    const word = Buffer.from(slice).toString();
    const shelf = shelfOf(word);
    const place = (this.#shelves[shelf] ??= []).push(word) - 1;
    const number = (shelf << SHELF_SHIFT) | (place << PLACE_SHIFT);
    this.#numbers.set(word, number);
    this.sizeBytes += WORD_BYTES + word.length;
    return number;
  }
}
