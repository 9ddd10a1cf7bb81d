import { CalendarDate } from '@docvault/protocol';

import { addUp } from '../basics/numbers';

// The letters that OCR takes these digits for.
const DIGITS: Record<string, string> = {
  o: '0',
  d: '0',
  q: '0',
  i: '1',
  l: '1',
  z: '2',
  s: '5',
  g: '6',
  b: '8',
};
const DIGIT = `[\\d${Object.keys(DIGITS).join('')}]`;
// ICAO 9303 puts these together in every size of document: birth, sex and expiry, each date with its check digit.
const DATES = new RegExp(`(?=(${DIGIT}{7})[^\\d](${DIGIT}{7}))`, 'g');
const FILLER = /[<«]/;
const FILLERS = /[a-z]{2}[<«k]*[<«]{2}[<«k]*[a-z<«]|[<«]{4}/;
// A line has 30 characters or more, but OCR drops fillers.
const SHORTEST_LINE = 18;
const LAST_YEAR = 69;

const linesOfZone = (document: string): string[] =>
  document
    .split('\n')
    .map((line) => line.replace(/[ |]/g, ''))
    .filter((line) => line.length >= SHORTEST_LINE)
    .filter((line, index, lines) => FILLER.test(line) || FILLERS.test(lines[index - 1] ?? ''));

/** The date, if its last digit checks the six before it. */
function checked(field: string): string | undefined {
  const digits = [...field].map((character) => Number(DIGITS[character] ?? character));
  const sum = addUp(digits.slice(0, 6).map((digit, index) => digit * [7, 3, 1][index % 3]!));
  return sum % 10 === digits[6] ? digits.slice(0, 6).join('') : undefined;
}

/** Whether folded text has the machine-readable lines of a passport or an identity card. */
export const hasMachineZone = (document: string): boolean =>
  linesOfZone(document).some(
    (line) => FILLERS.test(line) && /^.{0,2}(?:p[<«a-z]|i[d<«r])[a-z]{3}[a-z\d<«]{20}/.test(line)
  );

/** The expiry date in those lines, where the check digits of both dates hold. */
export function readExpiry(document: string): string | null {
  for (const line of linesOfZone(document))
    for (const [, birth = '', expiry = ''] of line.matchAll(DATES)) {
      const digits = checked(birth) && checked(expiry);
      const century = Number(digits?.slice(0, 2)) > LAST_YEAR ? '19' : '20';
      const date = CalendarDate.safeParse(digits?.replace(/(..)(..)(..)/, `${century}$1-$2-$3`));
      if (date.success) return date.data;
    }
  return null;
}
