import { dateOrderOf, datesIn, type DateOrder, type WrittenDate } from './dates';
import { headsItems, withHalves, withLineAbove } from './labels';
import { heaviest, weigh, type Weighed } from './weighing';
import { DATE_LABELS, RANGE_LINK, REFERENCES, TIME, WEEKDAY } from './wording/dates';
import { walk, type Cell, type Layout } from '../layout/layout';

type Label = keyof typeof DATE_LABELS | 'none' | 'unknown';

const LABEL_WEIGHTS: Record<Label, number> = {
  issued: 10,
  ofCreditNote: 9.5,
  ofInvoice: 9,
  plain: 6.5,
  asOf: 6,
  title: 5,
  paid: 4.5,
  ordered: 4.4,
  printed: 3.5,
  balance: 3,
  departure: 3,
  town: 2,
  none: 1.5,
  someDate: 1,
  unknown: -0.5,
  effective: -1,
  periodEnd: -3,
  other: -10,
};
/** Where a genre's date is not where an invoice's is. A credit note names the invoice that it corrects. */
const EXCEPTIONS: Record<string, Partial<typeof LABEL_WEIGHTS>> = {
  payslip: { paid: 12, periodEnd: 4, none: 0 },
  insurance: { effective: 2, none: 2.5 },
  statement: { periodEnd: 4 },
  creditNote: { ofInvoice: -10 },
};
const WEIGHTS = {
  onFirstPage: 1,
  onLaterPage: -1,
  height: 1,
  withTime: 2.5,
  repeated: 0.3,
  elsewhereAnother: -1.5,
};
const ENOUGH = 2.5;
const MOST_REPEATS = 3;
const LABEL_CHARACTERS = 28;
const LABELS = Object.keys(DATE_LABELS) as (keyof typeof DATE_LABELS)[];

function tidy(label: string): string {
  return label
    .replace(WEEKDAY, '')
    .replace(/\(.*?\)/g, '')
    .replace(/\s+/g, ' ')
    .replace(/^[^a-z\d]+|(?: is)?[^a-z\d]+$/g, '');
}

function labelIn(text: string | undefined): Label | undefined {
  const labels = withHalves(text ?? '').flatMap((written) => {
    const half = tidy(written);
    // Of a sentence, only the last words speak of the date.
    const end = half.slice(-LABEL_CHARACTERS).replace(/.*\d/, '');
    return LABELS.find((label) => DATE_LABELS[label].test(label === 'other' ? end : half)) ?? [];
  });
  return labels.includes('issued') ? 'issued' : LABELS.find((label) => labels.includes(label));
}

const headsTable = (cell: Cell): boolean =>
  headsItems(cell) ||
  (cell.folded === 'date' &&
    cell.line.length > 3 &&
    !cell.line.some(({ folded }) => REFERENCES.test(folded)));

/** The label of a date that stands alone in its cell: on its left, or above. */
function labelAround(cell: Cell, beside: Cell | undefined): Label {
  const { above } = cell;
  const isColumn = above && (headsTable(above) || datesIn(above.folded).length > 0);
  const overhead = above && !isColumn ? [labelIn(above.folded), labelIn(withLineAbove(above))] : [];
  const [own, joined] = overhead;
  const fromAbove = own === 'plain' && joined !== 'someDate' ? (joined ?? own) : own;
  const fromLeft =
    beside && datesIn(beside.folded).length === 0 ? labelIn(beside.folded) : undefined;
  if (fromLeft === 'title' || (fromLeft === 'other' && /\d/.test(beside!.folded)))
    return fromAbove ?? fromLeft;
  return fromLeft ?? fromAbove ?? (isColumn || beside?.folded.endsWith(':') ? 'unknown' : 'none');
}

function labelOf(cell: Cell, dates: WrittenDate[], nth: number): Label {
  const { start, end } = dates[nth]!;
  const lead = cell.folded.slice(dates[nth - 1]?.end ?? 0, start);
  if (dates[nth + 1] && RANGE_LINK.test(cell.folded.slice(end, dates[nth + 1]!.start)))
    return 'other';
  if (end === cell.folded.length && /^(?:au|to|through)\b/.test(cell.after?.folded ?? ''))
    return 'other';
  if (nth > 0 ? RANGE_LINK.test(lead) : /\d (?:au|to|through|-) $|^(?:au|to) ?:? $/.test(lead))
    return 'periodEnd';
  const beside = walk(cell, 'before', 2).find(({ folded }) => tidy(folded));
  if (!tidy(lead)) return labelAround(cell, beside);
  const begun =
    beside && tidy(lead).length < LABEL_CHARACTERS
      ? labelIn(`${beside.folded} ${lead}`)
      : undefined;
  // "Votre facture" may stand over "du 5 mars".
  const wrapped =
    tidy(lead) === 'du' && cell.above ? labelIn(`${cell.above.folded} du`) : undefined;
  return labelIn(lead) ?? begun ?? wrapped ?? 'unknown';
}

/** The way round that puts an ambiguous date just before the mail that brought it. */
function orderNearest(document: string, sentOn: string): DateOrder {
  const gapOf = (order: DateOrder): number =>
    Math.min(
      ...datesIn(document, order).map(
        ({ date }) => Math.abs(Date.parse(sentOn) - Date.parse(date ?? '')) || 0
      )
    );
  return gapOf('month') < gapOf('day') ? 'month' : 'day';
}

export function readIssueDate({ cells, text }: Layout, genre = '', sentOn?: string): string | null {
  const order = dateOrderOf(text) ?? (sentOn ? orderNearest(text, sentOn) : undefined);
  const weights = { ...LABEL_WEIGHTS, ...EXCEPTIONS[genre] };
  const found = cells.flatMap((cell) =>
    datesIn(cell.folded, order).map(({ date }, nth, dates) => ({
      date,
      cell,
      label: labelOf(cell, dates, nth),
    }))
  );
  const weighed = found.map(({ date, cell, label }): Weighed<string | null> => {
    const same = found.filter((other) => other.date === date);
    const place = weigh(WEIGHTS, {
      onFirstPage: cell.page === 1,
      onLaterPage: cell.page > 1,
      height: 1 - cell.depth,
      withTime:
        weights[label] <= LABEL_WEIGHTS.none && cell.line.some(({ folded }) => TIME.test(folded)),
      repeated: Math.min(same.length - 1, MOST_REPEATS),
      elsewhereAnother: label === 'none' && same.some((other) => other.label === 'other'),
    });
    return { value: date, weight: weights[label] + place };
  });
  return heaviest(weighed, { enough: ENOUGH }) ?? null;
}
