import type { Run } from './sheet';
import { repaired } from './spelling';
import { median } from '../basics/numbers';
import { fold } from '../basics/text';

/** Words that a reader sees as one piece: a label, a value, a sentence. */
export interface Phrase {
  text: string;
  folded: string;
  left: number;
  right: number;
  y: number;
  size: number;
  confidence: number;
}

// Gaps, in font sizes.
const SAME_LINE = 0.45;
const SPACE = 0.14;
const NEW_PHRASE = 1;
const OVERLAP = -0.6;
// The height of the bands, in points, in which a run looks for the phrase that it continues.
const BAND = 12;
const SURE = 0.7;

const gapBetween = (a: Run, b: Run): number => (b.x - a.x - a.width) / Math.min(a.size, b.size);

/** In print, a small raised run is a footnote's mark. In a scan, sizes are too rough to tell. */
const lineHeight = (a: Run, b: Run): number => (a.confidence ? Math.max : Math.min)(a.size, b.size);

/** Chains each run to the one on its left, so that a line may slope or bend, as in a photo. */
function chainsOf(runs: Run[]): Run[][] {
  const bands = new Map<number, Run[][]>();
  for (const run of runs.toSorted((a, b) => a.x - b.x)) {
    const band = Math.round(run.y / BAND);
    const near = [band, band - 1, band + 1]
      .flatMap((at) => bands.get(at) ?? [])
      .map((chain) => ({ chain, last: chain.at(-1)! }))
      .filter(({ last }) => Math.abs(run.y - last.y) <= SAME_LINE * lineHeight(run, last));
    // Some generators make bold text by drawing it twice.
    if (near.some(({ last }) => last.text === run.text && run.x - last.x < 1)) continue;
    const continued = near.find(({ last }) => {
      const gap = gapBetween(last, run);
      return OVERLAP < gap && gap < NEW_PHRASE;
    });
    if (continued) continued.chain.push(run);
    else bands.set(band, [...(bands.get(band) ?? []), [run]]);
  }
  return [...bands.values()].flat();
}

function phraseOf(chain: Run[]): Phrase {
  const [first, last] = [chain[0]!, chain.at(-1)!];
  const isScanned = first.confidence !== undefined;
  const pieces = chain.map((run, index) =>
    index > 0 && (isScanned || gapBetween(chain[index - 1]!, run) > SPACE)
      ? ` ${run.text}`
      : run.text
  );
  const text = repaired(pieces.join(''), isScanned);
  const longest = chain.reduce((a, b) => (b.text.length > a.text.length ? b : a));
  return {
    text,
    folded: fold(text),
    left: first.x,
    right: last.x + last.width,
    y: longest.y,
    size: longest.size,
    confidence: median(chain.map(({ confidence = 1 }) => confidence)),
  };
}

/** OCR makes short, doubtful words out of grain, creases and the emblem of a logo. */
const isSpeck = ({ text, confidence = 1 }: Run): boolean =>
  confidence < SURE && /^[^\d\p{Sc}<&]{1,2}$/u.test(text);

function isLegible({ text, confidence }: Phrase): boolean {
  if (confidence === 1) return text !== '';
  return (
    /\d\W?\d|<</.test(text) || (confidence > SURE ? /\w{2}|\d|\p{Sc}/u : /\p{L}{4}/u).test(text)
  );
}

/** Rebuilds a page's lines from positions, since a PDF may draw its text in any order. */
export function linesOf(runs: Run[]): Phrase[][] {
  const lines: Phrase[][] = [];
  const phrases = chainsOf(runs.filter((run) => !isSpeck(run))).map(phraseOf);
  for (const phrase of phrases.filter(isLegible).sort((a, b) => a.y - b.y)) {
    const line = lines.at(-1);
    const first = line?.[0];
    if (first && phrase.y - first.y <= SAME_LINE * Math.min(phrase.size, first.size))
      line.push(phrase);
    else lines.push([phrase]);
  }
  return lines.map((line) => line.sort((a, b) => a.left - b.left));
}

/** The plain text of each line. */
export function rowsOf(runs: Run[]): string[] {
  return linesOf(runs).map((line) => line.map(({ text }) => text).join(' '));
}
