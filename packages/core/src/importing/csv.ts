import { Failure, KiB } from '@docvault/protocol';
import Papa from 'papaparse';

import { columnsOf, isHeader } from './columns';
import type { Reading } from './entry';
import { requireImportableCount } from './limits';

const DELIMITERS = [',', ';', '\t', '|'];
/** The header is looked for in this much of the file, since a title may stand above it. */
const OPENING_CHARACTERS = 8 * KiB;
const TITLE_CELLS = 3;
const MAX_COLUMNS = 500;
/** What a spreadsheet makes of a long number, or of text that starts like a formula. */
const SPOILT =
  /^(-?\d([.,]\d+)?E\+\d{2,3}|#(NAME|NOM)\?|#(VALUE|VALEUR|REF|ERROR|DIV\/0)!|Err ?:\d{3})$/;

interface Row {
  position: number;
  cells: string[];
  /** As written in the file. */
  raw: string;
  hasBadQuotes: boolean;
}

const isFilled = (cell: string): boolean => cell.trim() !== '';

function rowsOf(text: string, delimiter: string): Row[] {
  const rows: Row[] = [];
  let [position, start] = [0, 0];
  Papa.parse<string[]>(text, {
    delimiter,
    // Never "\r\n": a file that was added to by hand has both endings.
    newline: /\r\n?|\n/.exec(text)?.[0] === '\r' ? '\r' : '\n',
    // It would split the whole file at once, before any limit could stop it.
    fastMode: false,
    step({ data: cells, errors, meta: { cursor } }) {
      const raw = text.slice(start, cursor);
      [position, start] = [position + 1, cursor];
      if (!cells.some(isFilled)) return;
      requireImportableCount(rows.length);
      // The "\r" of a line's end is then in its last cell, unless that was quoted.
      if (!raw.trimEnd().endsWith('\r"')) cells.push(cells.pop()!.replace(/\r$/, ''));
      rows.push({ position, cells, raw, hasBadQuotes: errors.length > 0 });
    },
  });
  return rows;
}

/** Only a title may stand above it: a row of logins that holds the word "password" is no header. */
function headerAmong(rows: Row[]): Row | undefined {
  const top = rows.find(
    ({ cells }) => isHeader(cells) || cells.filter(isFilled).length > TITLE_CELLS
  );
  return top && top.cells.length <= MAX_COLUMNS && isHeader(top.cells) ? top : undefined;
}

/** For a file with a space after each delimiter. One between quotes is part of its value. */
function withoutPadding(row: Row): Row {
  const isPadded = (cell: string, place: number): boolean =>
    place > 0 && cell.startsWith(' ') && !row.raw.includes(`"${cell.replaceAll('"', '""')}"`);
  return {
    ...row,
    cells: row.cells.map((cell, place) => (isPadded(cell, place) ? cell.slice(1) : cell)),
    hasBadQuotes: row.hasBadQuotes || row.cells.some((cell) => cell.startsWith(' "')),
  };
}

/** Reads any table whose header names a password column. */
export function readCsv(text: string): Reading[] {
  const opening = text.slice(0, OPENING_CHARACTERS);
  // Passwords are full of punctuation, so the header alone says which delimiter is meant.
  const delimiter = DELIMITERS.find((each) => headerAmong(rowsOf(opening, each)));
  const all = delimiter ? rowsOf(text, delimiter) : [];
  const header = headerAmong(all);
  if (!header) throw new Failure('importUnknown');

  const { read, passwordColumn } = columnsOf(header.cells);
  const isPadded = header.cells.slice(1).every((title) => title.startsWith(' '));
  const rows = all
    .slice(all.indexOf(header))
    .filter(({ raw }) => raw !== header.raw)
    .map((row) => (isPadded ? withoutPadding(row) : row));
  return rows.map(({ position, cells, hasBadQuotes }, index): Reading => {
    if (hasBadQuotes) return { position, fault: 'quotes' };
    const isShifted = cells.slice(header.cells.length).some(isFilled);
    // Other rows are short only because their last cells are empty.
    const isCut = index === rows.length - 1 && cells.length <= passwordColumn;
    if (isShifted || isCut) return { position, fault: 'columns' };
    const entry = read(cells);
    const isSpoilt = SPOILT.test(entry.password) || SPOILT.test(entry.username);
    return isSpoilt ? { position, entry, fault: 'spreadsheet' } : { position, entry };
  });
}
