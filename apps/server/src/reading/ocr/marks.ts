import type { Grey } from './grey';

/** A patch of ink that may be a letter, by its centre. */
export interface Mark {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Letter extends Mark {
  /** Whether the next letter is beside it, and not above or below. */
  isLevel: boolean;
}

const INK = 170;
const SMALLEST_LETTER = 6;
const LARGEST_LETTER = 150;
// A page of small print has fewer. Past this, the rest is grain.
const MOST_MARKS = 20_000;

const sizeOf = ({ width, height }: Mark): number => Math.max(width, height);

/** Lifts the patch that holds the pixel `start` off `ink`. */
function liftPatch(ink: Uint8Array, start: number, pageWidth: number): Mark {
  let [left, right, bottom] = [pageWidth, 0, 0];
  const steps = [-1, 1, -pageWidth, pageWidth];
  const waiting = [start];
  ink[start] = 0;
  for (let at; (at = waiting.pop()) !== undefined;) {
    left = Math.min(left, at % pageWidth);
    right = Math.max(right, at % pageWidth);
    bottom = Math.max(bottom, Math.floor(at / pageWidth));
    for (const step of steps)
      if (ink[at + step]) {
        ink[at + step] = 0;
        waiting.push(at + step);
      }
  }
  const top = Math.floor(start / pageWidth);
  const [width, height] = [right - left + 1, bottom - top + 1];
  return { x: left + width / 2, y: top + height / 2, width, height };
}

function marksOf({ pixels, width }: Grey): Mark[] {
  const ink = new Uint8Array(pixels.length);
  for (let at = 0; at < ink.length; at++) ink[at] = Number(pixels[at]! < INK);
  const marks: Mark[] = [];
  for (let at = ink.indexOf(1); at >= 0 && marks.length < MOST_MARKS; at = ink.indexOf(1, at)) {
    const mark = liftPatch(ink, at, width);
    const size = sizeOf(mark);
    const isBar = size > 3 * Math.min(mark.width, mark.height);
    if (size >= SMALLEST_LETTER && size <= LARGEST_LETTER && !isBar) marks.push(mark);
  }
  return marks;
}

/** The marks that stand next to another of their size, as letters do and specks do not. */
export function lettersOf(grey: Grey): Letter[] {
  const marks = marksOf(grey).sort((a, b) => a.x - b.x);
  return marks.flatMap((mark, index) => {
    const size = sizeOf(mark);
    let [reach, nearest]: [number, Mark?] = [1.3 * size];
    for (const step of [-1, 1])
      for (let at = index + step, other; (other = marks[at]); at += step) {
        if (Math.abs(other.x - mark.x) > reach) break;
        const distance = Math.sqrt((other.x - mark.x) ** 2 + (other.y - mark.y) ** 2);
        if (distance < reach && Math.abs(sizeOf(other) - size) < 0.4 * size)
          [reach, nearest] = [distance, other];
      }
    if (!nearest) return [];
    return { ...mark, isLevel: Math.abs(nearest.x - mark.x) > Math.abs(nearest.y - mark.y) };
  });
}
