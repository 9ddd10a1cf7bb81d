import { MiB } from '@docvault/protocol';

import { Spellings } from './spellings';
import { ENDS_A_WORD, wordsOf } from './words';

/** How large an index may be, and still take in each part of another file. */
const ROOM_FOR = { name: 256 * MiB, paper: 256 * MiB, text: 96 * MiB };
// What V8 takes to hold one, besides its letters or its words.
const WORD_BYTES = 40;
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
  /** Lowest for those found by their name or their paper, and among equals for the latest. */
  rank: number;
}

function distinct(sorted: Int32Array): Int32Array {
  let count = 0;
  for (const value of sorted)
    if (count === 0 || value !== sorted[count - 1]) sorted[count++] = value;
  return sorted.slice(0, count);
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
  #heldBytes = 0;
  readonly #numbers = new Spellings();
  readonly #shelves: string[][] = [];
  readonly #entries = new Map<string, Entry>();

  get sizeBytes(): number {
    return this.#heldBytes + this.#numbers.sizeBytes;
  }

  set({ id, folderId, createdAt, ...file }: Searchable): void {
    this.delete(id);
    const numbers: number[] = [];
    for (const part of ['name', 'paper', 'text'] as const)
      if (this.sizeBytes < ROOM_FOR[part]) this.#collect(file[part], PARTS[part], numbers);
    const words = distinct(new Int32Array(numbers).sort());
    this.#entries.set(id, { id, folderId, createdAt, words });
    this.#heldBytes += ENTRY_BYTES + words.byteLength;
  }

  delete(id: string): void {
    const entry = this.#entries.get(id);
    if (entry) this.#heldBytes -= ENTRY_BYTES + entry.words.byteLength;
    this.#entries.delete(id);
  }

  /** The files in which each of `sought` starts a word. */
  find(sought: string[], { withPapers }: { withPapers: boolean }): Hit[] {
    const hidden = withPapers ? 0 : 1 << PARTS.paper;
    const wanted = sought.map((start) => {
      const shelf = shelfOf(start);
      return { shelf, fits: this.#shelves[shelf]?.map((word) => word.startsWith(start)) ?? [] };
    });
    const hits: Hit[] = [];
    for (const entry of this.#entries.values()) {
      let inText = 0;
      const hasAll = wanted.every(({ shelf, fits }) => {
        const parts = partsWith(entry.words, shelf, fits) & ~hidden;
        if (parts === 1 << PARTS.text) inText++;
        return parts !== 0;
      });
      if (hasAll) hits.push({ entry, rank: inText * 2 ** 43 - entry.createdAt });
    }
    return hits;
  }

  #collect(text: string, part: number, numbers: number[]): void {
    for (let start = 0, end = 0; start < text.length; start = ++end) {
      while (end < text.length && !ENDS_A_WORD[text.charCodeAt(end)]) end++;
      if (start === end) continue;
      const known = this.#numbers.get(text, start, end);
      if (known !== undefined) numbers.push(known | part);
      else for (const number of this.#decipher(text.slice(start, end))) numbers.push(number | part);
    }
  }

  /** Dropping case and accents is slow, so a word's spelling goes through it only once. */
  #decipher(spelling: string): number[] {
    const words = wordsOf(spelling);
    const numbers = words.map((word) => this.#numbers.get(word) ?? this.#learn(word));
    if (words.length === 1 && words[0] !== spelling) this.#numbers.add(spelling, numbers[0]!);
    return numbers;
  }

  #learn(slice: string): number {
    // A copy, because V8 keeps the whole text for as long as a slice of it lives.
    const word = Buffer.from(slice).toString();
    const shelf = shelfOf(word);
    const place = (this.#shelves[shelf] ??= []).push(word) - 1;
    const number = (shelf << SHELF_SHIFT) | (place << PLACE_SHIFT);
    this.#numbers.add(word, number);
    this.#heldBytes += WORD_BYTES + word.length;
    return number;
  }
}
