import { MiB } from '@docvault/protocol';

import { wordsOf } from './words';

/** Past this, further files are found by their names and papers only. */
const LARGEST_WITH_TEXT = 96 * MiB;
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

interface Entry extends Pick<Searchable, 'id' | 'folderId' | 'createdAt'> {
  /** The numbers of the paper's words, then of the name's, then of the text's. */
  words: Uint32Array;
  nameStart: number;
  textStart: number;
}

export interface Hit {
  entry: Entry;
  /** How many of the sought words are only in the text. */
  inText: number;
}

/**
 * The words of one owner's files. A search scans them all, as numbers. An inverted index would take
 * several times the memory, which decides how many users stay warm.
 */
export class WordIndex {
  sizeBytes = 1;
  readonly #numbers = new Map<string, number>();
  readonly #entries = new Map<string, Entry>();

  set({ id, folderId, createdAt, ...file }: Searchable): void {
    this.delete(id);
    const [paper, name] = [this.#number(file.paper), this.#number(file.name)];
    const text = this.sizeBytes < LARGEST_WITH_TEXT ? this.#number(file.text) : [];
    const words = new Uint32Array([...paper, ...name, ...text]);
    const [nameStart, textStart] = [paper.length, paper.length + name.length];
    this.#entries.set(id, { id, folderId, createdAt, words, nameStart, textStart });
    this.sizeBytes += ENTRY_BYTES + words.byteLength;
  }

  delete(id: string): void {
    const entry = this.#entries.get(id);
    if (entry) this.sizeBytes -= ENTRY_BYTES + entry.words.byteLength;
    this.#entries.delete(id);
  }

  /** The files in which each of `sought` starts a word. */
  find(sought: string[], { withPapers }: { withPapers: boolean }): Hit[] {
    let hits = Array.from(this.#entries.values(), (entry) => ({ entry, inText: 0 }));
    for (const start of sought) {
      if (hits.length === 0) break;
      const fits = this.#wordsStarting(start);
      hits = hits.filter((hit) => {
        const { words, nameStart, textStart } = hit.entry;
        let at = withPapers ? 0 : nameStart;
        while (at < words.length && !fits[words[at]!]) at++;
        if (at >= textStart) hit.inText++;
        return at < words.length;
      });
    }
    return hits;
  }

  /** 1 at the number of each such word. */
  #wordsStarting(start: string): Uint8Array {
    const fits = new Uint8Array(this.#numbers.size);
    this.#numbers.forEach((number, word) => (fits[number] = Number(word.startsWith(start))));
    return fits;
  }

  #number(text: string): number[] {
    return [...new Set(wordsOf(text).map((word) => this.#numbers.get(word) ?? this.#learn(word)))];
  }

  #learn(word: string): number {
    const number = this.#numbers.size;
    // A copy, because V8 keeps the whole text for as long as a slice of it lives.
    this.#numbers.set(Buffer.from(word).toString(), number);
    this.sizeBytes += WORD_BYTES + word.length;
    return number;
  }
}
