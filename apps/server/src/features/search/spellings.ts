import { randomInt } from 'node:crypto';

/** Secret, so that nobody can write a document whose words collide. */
const SEEDS = [randomInt(2 ** 30), randomInt(2 ** 30)] as const;
/** A slot is the two halves of a fingerprint, the first never 0, and then a number. */
const SLOT = 3;

/**
 * A number for each spelling, found by a 63-bit fingerprint straight from the text that has it. A
 * `Map` needs a string cut out for every word of every document, which takes several times as long.
 */
export class Spellings {
  #slots = new Int32Array(SLOT * 64);
  #count = 0;
  #high = 0;
  #low = 0;

  get sizeBytes(): number {
    return this.#slots.byteLength;
  }

  get(text: string, start = 0, end = text.length): number | undefined {
    this.#fingerprint(text, start, end);
    const at = this.#slotOf(this.#high, this.#low);
    return this.#slots[at] === 0 ? undefined : this.#slots[at + 2];
  }

  /** For a spelling that is not in yet. */
  add(spelling: string, number: number): void {
    if (++this.#count * SLOT > this.#slots.length * 0.7) this.#grow();
    this.#fingerprint(spelling, 0, spelling.length);
    this.#put(this.#high, this.#low, number);
  }

  #fingerprint(text: string, start: number, end: number): void {
    let high = SEEDS[0];
    let low = SEEDS[1];
    for (let at = start; at < end; at++) {
      const unit = text.charCodeAt(at);
      high = Math.imul(high ^ unit, 0x85ebca6b);
      high ^= high >>> 13;
      low = Math.imul(low ^ unit, 0xc2b2ae35);
      low ^= low >>> 16;
    }
    this.#high = high | 1;
    this.#low = low;
  }

  #slotOf(high: number, low: number): number {
    const slots = this.#slots;
    let at = (low & (slots.length / SLOT - 1)) * SLOT;
    while (slots[at] !== 0 && (slots[at] !== high || slots[at + 1] !== low))
      at = (at + SLOT) % slots.length;
    return at;
  }

  #put(high: number, low: number, number: number): void {
    this.#slots.set([high, low, number], this.#slotOf(high, low));
  }

  #grow(): void {
    const old = this.#slots;
    this.#slots = new Int32Array(old.length * 2);
    for (let at = 0; at < old.length; at += SLOT)
      if (old[at] !== 0) this.#put(old[at]!, old[at + 1]!, old[at + 2]!);
  }
}
