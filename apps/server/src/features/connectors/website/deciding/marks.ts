import { remembering } from './words';
import { fold } from '../../../../reading/basics/text';
import type { Control, Row } from '../view/view';
import { CHANGING_COLUMN, STATUS } from '../wording/documents';
import { plain } from '../wording/phrases';

/**
 * What tells one listed document from another. References rest on these, so they are read here and
 * not by the readers of papers, which may get better without doubling anyone's invoices.
 */
export interface Marks {
  number?: string;
  /** YYYY-MM-DD, YYYY-MM or YYYY. In figures, the day is taken to come first where it can. */
  date?: string;
  /** Its digits. */
  amount?: string;
}

const MONTHS = [
  'janvier|january|janv?',
  'fevrier|february|fevr?|feb',
  'mars|march|mar',
  'avril|april|avr|apr',
  'mai|may',
  'juin|june?',
  'juillet|july?|juill?',
  'aout|august|aug',
  'septembre|september|sept?',
  'octobre|october|oct',
  'novembre|november|nov',
  'decembre|december|dec',
];
const MONTH = `(?<![a-z])(?<month>${MONTHS.join('|')})\\.?`;
const DAY = '(?<day>[0-3]?\\d)(?:er|st|nd|rd|th)?';
const YEAR = '(?<year>(?:19|20)\\d\\d)';
/** The fullest first. */
const DATES = [
  `${YEAR}[-/](?<month>[01]\\d)[-/](?<day>[0-3]\\d)`,
  `${DAY}[/.-](?<month>[0-3]?\\d)[/.-](?<year>(?:19|20)?\\d\\d)`,
  `${DAY}[ /-]${MONTH},?[ /-]${YEAR}`,
  `${MONTH} ${DAY},? ${YEAR}`,
  `${MONTH} ${YEAR}`,
  `(?<month>[01]\\d)/${YEAR}`,
  `${YEAR}-(?<month>0\\d|1[0-2])`,
  YEAR,
].map((pattern) => new RegExp(`(?<![\\w#/-])${pattern}(?![\\w/]|[.,-]\\d)`, 'g'));
const CURRENCY = '(?:[€$£]|(?<![a-z])(?:eur|euros?|usd|gbp|chf|cad)(?![a-z]))';
const FIGURE = '(?<![\\w/-])(?:\\d{1,3}(?:[ ,.]\\d{3})+|\\d+)(?:[.,]\\d\\d?)?';
const AMOUNT = new RegExp(
  `${CURRENCY}${FIGURE}|${FIGURE} ?${CURRENCY}(?!\\d)|${CURRENCY} ${FIGURE}|\\d+[.,]\\d\\d(?![\\d.])`,
  'g'
);
const PASSING = /\d[\d.,]* ?[km][ob]\b|\d\d?[:h]\d\d(:\d\d)?|(il y a|dans|in) \d+ \w+|\d+ \w+ ago/g;
const NUMBER =
  /(?<=#|\bn[°o] ?|\bno\. ?)[a-z_/-]*\d[\w/-]*|(?<![\w/-])(?=(?:[a-z_/-]*\d){3}|[a-z]+-\d)[\w/-]+/;
const AFTER_STATUS = new RegExp(`${STATUS.source}[ :]*(?:(?:avant |depuis )?le |on |by |au )?$`);

const ENDS_WITH_MONTH = new RegExp(`${MONTH}$`);
export const NAMES_A_MONTH = new RegExp(`${MONTH}(?![a-z])`);

function toDate({ year = '', month, day }: Record<string, string | undefined>): string {
  const named = MONTHS.findIndex((names) => new RegExp(`^(${names})$`).test(month ?? '')) + 1;
  const parts = [named || Number(month), Number(day)].filter(Boolean);
  if (parts[0]! > 12) parts.reverse();
  return [year.padStart(4, '20'), ...parts.map((part) => String(part).padStart(2, '0'))].join('-');
}

export function marksIn(lines: string[]): Marks {
  let rest = lines.map(fold).join(' | ').replace(PASSING, '|');
  const dates: { date: string; passing: boolean }[] = [];
  for (const pattern of DATES) {
    for (const { groups = {}, index } of rest.matchAll(pattern))
      dates.push({
        date: toDate(groups),
        passing: AFTER_STATUS.test(rest.slice(Math.max(0, index - 50), index)),
      });
    rest = rest.replace(pattern, '|');
  }
  const number = NUMBER.exec(rest.replace(AMOUNT, '|'))?.[0];
  return {
    number,
    date: (dates.find(({ passing }) => !passing) ?? (number ? undefined : dates[0]))?.date,
    amount: rest.match(AMOUNT)?.[0].replace(/\D/g, ''),
  };
}

/** MM, for a row that leaves its year to the page. */
export function monthIn(lines: string[]): string | undefined {
  const { groups } =
    NAMES_A_MONTH.exec(lines.map((line) => plain(line).split(STATUS)[0]).join(' ')) ?? {};
  return groups && toDate(groups).slice(-2);
}

export const linesIn = (cells: Row['cells']): string[] =>
  cells.flatMap(({ text }) => text.split('\n'));

/** Without the columns that change as a bill is paid or an order is sent. */
export const lastingLines = ({ cells }: Row): string[] =>
  linesIn(cells.filter(({ header }) => !CHANGING_COLUMN.test(plain(header))));

export const isMarked = ({ number, date, amount }: Marks): boolean =>
  Boolean(number ?? date ?? amount);

const readRow = remembering((row: Row): Marks => {
  const lasting = marksIn(lastingLines(row));
  return lasting.number || lasting.date ? lasting : marksIn(linesIn(row.cells));
});

export const marksOfRow = (row: Row | undefined): Marks => (row ? readRow(row) : {});

/** A month alone takes its year from the row or the heading that it stands under. */
export function marksOfControl({ text, label, row, heading }: Control): Marks {
  const year = new RegExp(YEAR).exec(`${marksOfRow(row).date ?? ''} ${heading}`)?.[0] ?? '';
  const dated = (line: string): string =>
    ENDS_WITH_MONTH.test(fold(line)) ? `${line} ${year}` : line;
  return marksIn([...text.split('\n'), label].map(dated));
}
