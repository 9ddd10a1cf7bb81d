import { linesOf, type Phrase } from './lines';
import type { Sheet } from './sheet';
import { median } from '../basics/numbers';
import { fold } from '../basics/text';

/** A phrase, with those that a reader's eye goes to from it. */
export interface Cell extends Phrase {
  /** From 1. Pages with next to nothing on them are not counted. */
  page: number;
  /** How far down its page's text it stands, from 0 to 1. */
  depth: number;
  /** Its size over the usual size on its page. */
  prominence: number;
  line: Cell[];
  /** How many lines its page has above it. */
  row: number;
  before?: Cell;
  after?: Cell;
  above?: Cell;
  below?: Cell;
}

export interface Layout {
  /** In reading order. */
  cells: Cell[];
  /** Lines that are printed sideways. */
  margins: string[];
  /** All of it, folded, with " | " between the cells of a line. */
  text: string;
  isScanned: boolean;
}

// Distances, in font sizes.
const NEXT_ROW = 4;
const ROUGHLY_LEVEL = 0.95;
// Columns interleave, so a cell's neighbour may be this many lines away.
const LINES_AROUND = 8;
// A cover sheet has only an address.
const FEWEST_LINES = 7;

function link(cell: Cell, lines: Cell[][]): void {
  const higher = lines
    .slice(Math.max(cell.row - LINES_AROUND, 0), cell.row)
    .reverse()
    .flat();
  const lower = lines.slice(cell.row + 1, cell.row + 1 + LINES_AROUND).flat();
  const distance = (other: Cell): number =>
    Math.abs(other.y - cell.y) / Math.max(other.size, cell.size);
  const isInColumn = (other: Cell): boolean =>
    other.left < cell.right && other.right > cell.left && distance(other) <= NEXT_ROW;
  cell.above = higher.find(isInColumn);
  cell.below = lower.find(isInColumn);
  const column = cell.line.indexOf(cell);
  cell.after = cell.line[column + 1];
  // A large figure is seldom on the baseline of its label, and nothing is in a photo.
  const inLine = cell.line[column - 1];
  const [offLine] = [...higher, ...lower]
    .filter((other) => other.right <= cell.left && other.left > (inLine?.right ?? -Infinity))
    .filter((other) => distance(other) < ROUGHLY_LEVEL)
    .filter(({ line }) => !line.some((other) => other.left < cell.right && other.right > cell.left))
    .sort((a, b) => distance(a) - distance(b));
  cell.before = offLine ?? inLine;
}

function cellsOf(phrases: Phrase[][], page: number): Cell[][] {
  const all = phrases.flat();
  const usualSize = median(all.map(({ size }) => size));
  const [top, bottom] = [all[0]?.y ?? 0, all.at(-1)?.y ?? 0];
  const lines = phrases.map((phrasesOfLine, row) => {
    const line: Cell[] = [];
    for (const phrase of phrasesOfLine) {
      const depth = (phrase.y - top) / Math.max(bottom - top, 1);
      line.push({ ...phrase, page, depth, prominence: phrase.size / usualSize, line, row });
    }
    return line;
  });
  for (const cell of lines.flat()) link(cell, lines);
  return lines;
}

export function layoutOf(sheets: Sheet[]): Layout {
  const pages = sheets.map(({ runs }) => linesOf(runs));
  const first = pages.findIndex(({ length }) => length >= FEWEST_LINES);
  const lines = pages.flatMap((page, index) =>
    cellsOf(page, Math.max(index - Math.max(first, 0), 0) + 1)
  );
  const margins = sheets.flatMap(({ sideways }) => sideways);
  const rows = lines.map((line) => line.map(({ folded }) => folded).join(' | '));
  return {
    cells: lines.flat(),
    margins,
    text: [...rows, ...margins.map(fold)].join('\n'),
    isScanned: sheets.some(({ runs }) => runs[0]?.confidence !== undefined),
  };
}

/** The next cells in one direction, nearest first. */
export function walk(
  from: Cell,
  way: 'above' | 'below' | 'before' | 'after',
  count: number
): Cell[] {
  const next = from[way];
  return next && count > 0 ? [next, ...walk(next, way, count - 1)] : [];
}
