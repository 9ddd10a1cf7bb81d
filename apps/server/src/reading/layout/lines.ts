import type { Run } from './sheet';
import { anyOf, fold } from '../basics/text';

/** Words that a reader sees as one piece: a label, a value, a sentence. */
export interface Cell {
  text: string;
  folded: string;
  left: number;
  right: number;
  size: number;
}

export interface Line {
  page: number;
  y: number;
  cells: Cell[];
  folded: string;
}

// Gaps, in font sizes.
const SAME_LINE = 0.45;
const SPACE = 0.14;
const NEW_CELL = 1;
const NEXT_ROW = 4;

function cellsOf(runs: Run[]): Cell[] {
  const cells: Omit<Cell, 'folded'>[] = [];
  let previous: Run | undefined;
  for (const run of runs.toSorted((a, b) => a.x - b.x)) {
    // Some generators make bold text by drawing it twice.
    if (previous?.text === run.text && run.x - previous.x < 1) continue;
    previous = run;
    const cell = cells.at(-1);
    const gap = cell ? (run.x - cell.right) / Math.min(run.size, cell.size) : Infinity;
    if (cell && gap < NEW_CELL) {
      cell.text += (gap > SPACE ? ' ' : '') + run.text;
      cell.right = Math.max(cell.right, run.x + run.width);
    } else cells.push({ text: run.text, left: run.x, right: run.x + run.width, size: run.size });
  }
  return cells.map((cell) => ({ ...cell, folded: fold(cell.text) }));
}

/** Rebuilds a page's lines from positions, since a PDF may draw its text in any order. */
export function linesOf(runs: Run[], page: number): Line[] {
  const rows: { y: number; size: number; runs: Run[] }[] = [];
  for (const run of runs.toSorted((a, b) => a.y - b.y)) {
    const row = rows.at(-1);
    if (row && run.y - row.y <= SAME_LINE * Math.min(run.size, row.size)) row.runs.push(run);
    else rows.push({ y: run.y, size: run.size, runs: [run] });
  }
  return rows.map((row) => {
    const cells = cellsOf(row.runs);
    return { page, y: row.y, cells, folded: cells.map(({ folded }) => folded).join(' | ') };
  });
}

/** The plain text of each line. */
export function rowsOf(runs: Run[]): string[] {
  return linesOf(runs, 1).map(({ cells }) => cells.map(({ text }) => text).join(' '));
}

/** The nearest cell in the same column, one row down (1) or up (-1). */
export function neighbour(
  lines: Line[],
  index: number,
  cell: Cell,
  direction: 1 | -1
): { cell: Cell; line: Line; index: number } | undefined {
  const from = lines[index];
  for (let at = index + direction; from; at += direction) {
    const line = lines[at];
    if (line?.page !== from.page) break;
    const found = line.cells.find(({ left, right }) => left < cell.right && right > cell.left);
    const reach = NEXT_ROW * Math.max(cell.size, found?.size ?? 0);
    if (Math.abs(line.y - from.y) > reach) break;
    if (found) return { cell: found, line, index: at };
  }
  return undefined;
}

export function textOf(lines: Line[]): string {
  return lines.map(({ folded }) => folded).join('\n');
}

const ITEM_COLUMNS = anyOf(
  'description|designation|libelle|produits?|products?|articles?|items?|prestations?',
  'qte|qty|quantite|quantity|prix unitaire|unit price|p\\.u|menge|bezeichnung|aantal|omschrijving'
);

/** Whether a line heads the table of items, whose "Date" and "Total" are those of one item. */
export function isItemHeading(line: Line): boolean {
  return line.cells.length > 1 && ITEM_COLUMNS.test(line.folded);
}
