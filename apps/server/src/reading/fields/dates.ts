import { CalendarDate } from '@docvault/protocol';

import { countryOf } from './country';
import { anyOf } from '../basics/text';

/** Which comes first in a date such as 03/04/2026, where the document shows it. */
export type DateOrder = 'day' | 'month' | undefined;

export interface WrittenDate {
  /** Null where day and month cannot be told apart. */
  date: string | null;
  start: number;
  end: number;
}

// French, English, German, Dutch, Spanish and Italian.
const MONTHS = [
  'jan|janv|janvier|january|januari?|enero|gennaio',
  'feb|fev|fevr|fevrier|february|februari?|febrero|febbraio',
  'mar|mars|march|marz|mrz|maart|mrt|marzo',
  'apr|avr|avril|april|abril|aprile',
  'may|mai|mei|mayo|maggio',
  'jun|juin|june|juni|junio|giugno',
  'jul|juil|juill|juillet|july|juli|julio|luglio',
  'aug|aou|aout|august|augustus|agosto',
  'sep|sept|septembre|september|septiembre|settembre',
  'oct|okt|octobre|october|oktober|octubre|ottobre',
  'nov|novembre|november|noviembre',
  'dec|dez|decembre|december|dezember|diciembre|dicembre',
];
const MONTH_PATTERNS = MONTHS.map((names) => anyOf(names));
export const MONTH = `(?<![a-z])(?:${MONTHS.join('|')})(?![a-z])`;
const DAY = String.raw`(?<day>\d\d?)(?: ?(?:er|st|nd|rd|th))?`;
const YEAR = String.raw`(?<year>(?:19|20)\d\d|\d\d)`;

const FORMS = [
  String.raw`(?<=date ?: ?)(?<year>20\d\d)(?<month>\d\d)(?<day>\d\d)`,
  String.raw`(?<year>20\d\d)[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)`,
  String.raw`(?<first>\d\d?) ?(?<mark>[-/.]) ?(?<second>\d\d?) ?\k<mark> ?${YEAR}`,
  String.raw`${DAY}[-./ ]{0,2}(?:de |of )?(?<name>${MONTH})[-.,/ ]{0,3}(?:de )?(?<year>(?:19|20)\d\d|(?<=[-/])\d\d|\d\d(?=$| \d\d?:))`,
  String.raw`(?<name>${MONTH})[-./]? ?${DAY}[-,./' ]{1,3}(?<year>(?:19|20)\d\d|(?<=, |['/])\d\d(?![:,.]))`,
].map((form) => new RegExp(String.raw`(?<!\d|\d[-/.])${form}(?!\d|[/.]\d)`, 'g'));

type Parts = Partial<Record<string, string>>;

function orderShownBy({ first, second }: Parts): DateOrder {
  if (Number(first) > 12 && Number(second) <= 12) return 'day';
  return Number(second) > 12 && Number(first) <= 12 ? 'month' : undefined;
}

function toDate(parts: Parts, usual: DateOrder): string | null {
  const { year = '', name, first, second, mark } = parts;
  let { day = '', month = '' } = parts;
  if (name) month = String(MONTH_PATTERNS.findIndex((pattern) => pattern.test(name)) + 1);
  if (first && second) {
    const isPlain = mark === '.' || Number(first) === Number(second);
    const order = orderShownBy(parts) ?? usual ?? (isPlain ? 'day' : undefined);
    if (!order) return null;
    [day, month] = order === 'day' ? [first, second] : [second, first];
  }
  const date = `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return CalendarDate.safeParse(date).data ?? null;
}

const matchesIn = (folded: string): RegExpExecArray[] =>
  FORMS.flatMap((form) => [...folded.matchAll(form)]).sort((a, b) => a.index - b.index);

export function datesIn(folded: string, order?: DateOrder): WrittenDate[] {
  return matchesIn(folded).map(({ groups = {}, index, 0: whole }) => ({
    date: toDate(groups, order),
    start: index,
    end: index + whole.length,
  }));
}

/** From most of the document's other dates or, failing that, its country. */
export function dateOrderOf(document: string): DateOrder {
  const shown = matchesIn(document).flatMap(({ groups = {} }) => orderShownBy(groups) ?? []);
  const lead = 2 * shown.filter((order) => order === 'day').length - shown.length;
  if (lead === 0) return countryOf(document)?.dateOrder;
  return lead > 0 ? 'day' : 'month';
}
