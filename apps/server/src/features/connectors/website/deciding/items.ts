import { choicesOn, type Choices } from './choices';
import { isMarked, lastingLines, linesIn, monthIn, NAMES_A_MONTH, type Marks } from './marks';
import { offerOf, WAYS, type Offer, type Setting } from './offers';
import { kindIn, particulars } from './subjects';
import { best, groupBy } from './words';
import type { DocumentFacts } from '../../kit/connector';
import type { Control, View } from '../view/view';
import { LATEST, ORDER, PRINT, SECTIONS } from '../wording/documents';
import { YEAR } from '../wording/navigation';
import { plain } from '../wording/phrases';

/** One document that a page lists, or one row that may hold some. */
export interface Item {
  control: Control;
  way: Offer['way'];
  /** "Print or save as PDF" may leave the printing to the browser. */
  prints: boolean;
  kind: string;
  type: DocumentFacts['type'];
  marks: Marks;
  /** The contract that the page says it is showing, if any. */
  contract: string;
  /** The same at each visit. It rests on neither the address nor the bytes, which often change. */
  identity: string;
  /** Changes with the row's status, which may mean that there is now more behind it. */
  wording: string;
  name: string;
  /** Its marks are those of an order, and not of its invoice. */
  isOrder: boolean;
  /** "Your latest bill", which a list probably has too. */
  isTeaser: boolean;
}

const kindOf = ({ title, control, rowTitle }: Offer): ReturnType<typeof kindIn> =>
  kindIn(title) ?? kindIn(plain(control.column)) ?? kindIn(rowTitle);

function toItem(offer: Offer, amongSeveral: boolean, { contract, year }: Choices): Item {
  const { control, way, title, rowTitle, own, ofRow } = offer;
  const [first, second] = amongSeveral && isMarked(own) ? [own, {}] : [ofRow, own];
  const dates = [first.date, second.date, YEAR.exec(control.heading)?.[0], year];
  const date = best(dates, (each) => each?.length ?? 0);
  const month =
    (date ?? '').length > 4 || amongSeveral || !control.row
      ? undefined
      : monthIn(lastingLines(control.row));
  const marks: Marks = {
    number: first.number ?? second.number,
    date: date && month ? `${date}-${month}` : date,
    amount: first.amount ?? second.amount,
  };
  const heading = plain(control.heading);
  const named = kindOf(offer);
  const kind = named?.name ?? 'invoice';
  const singular = heading.replace(/s\b/g, '');
  const typed = named ?? kindIn(singular);
  const isSpecific = Object.values(marks).filter(Boolean).length > 1;
  const words = particulars(amongSeveral ? title : isSpecific ? '' : `${rowTitle} ${title}`);
  const distinction = [...new Set(words.split(' '))].join(' ');
  const lines = [...control.text.split('\n'), ...linesIn(control.row?.cells ?? [])];
  const caption =
    lines.find((line) => plain(line) === rowTitle && kindIn(rowTitle) === named) ??
    typed?.one.exec(`${title} ${rowTitle} ${singular}`)?.[0] ??
    'Document';
  const details = /\d/.test(caption) ? [] : [marks.number?.toUpperCase(), marks.date];
  return {
    control,
    way,
    prints: PRINT.test(`${title} ${control.hints}`),
    kind,
    type: typed?.type,
    marks,
    contract,
    identity: [
      kind,
      marks.date ?? month,
      marks.number ?? `${marks.amount ?? ''}@${contract}`,
      distinction,
    ].join('|'),
    wording: plain(lines.join(' ')),
    name: [caption.replace(/^./, (letter) => letter.toUpperCase()), ...details]
      .filter(Boolean)
      .join(' '),
    isOrder:
      !SECTIONS.invoices.test(heading) &&
      (SECTIONS.orders.test(heading) || ORDER.test(`${heading} ${rowTitle}`)),
    isTeaser: [title, rowTitle, heading].some((text) => LATEST.test(text) && kindIn(text)),
  };
}

/** A row often offers one document in several ways, and sometimes several documents. */
function itemsOfRow(offers: Offer[], choices: Choices): Item[] {
  const rank = ({ way, control }: Offer): number =>
    WAYS.indexOf(way) * 2 + (control.visible ? 0 : 1) + (control.opensMenu ? 1.5 : 0);
  const [surest, ...rest] = offers.sort((a, b) => rank(a) - rank(b)) as [Offer, ...Offer[]];
  const others = rest.filter(
    ({ way, own }) => way === 'file' || way === 'named' || (way === surest.way && own.date)
  );
  return groupBy([surest, ...others], (offer) => kindOf(offer)?.name ?? 'invoice').flatMap(
    (ofKind) => {
      const equals = ofKind.filter(
        ({ way, title }) => way === ofKind[0]!.way && particulars(title)
      );
      const isOwn = ({ own, ofRow, title }: Offer): boolean =>
        isMarked(own)
          ? (own.number ?? ofRow.number) !== ofRow.number || !ofRow.date?.startsWith(own.date ?? '')
          : NAMES_A_MONTH.test(title) || kindIn(title) !== undefined;
      const distinct = groupBy(equals, ({ title }) => particulars(title)).map(([first]) => first!);
      const several = distinct.length > 1 && distinct.some(isOwn);
      return (several ? distinct : [ofKind[0]!]).map((offer) => toItem(offer, several, choices));
    }
  );
}

/** The dates of a list's first and last rows. */
function endsOf(items: Item[]): [first: string, last: string] {
  const dates = items.flatMap(({ marks, isTeaser }) => (isTeaser ? [] : (marks.date ?? [])));
  return [dates[0] ?? '', dates.at(-1) ?? ''];
}

export function isNewestFirst(items: Item[]): boolean {
  const [first, last] = endsOf(items);
  return first > last;
}

/** Rows that read alike are numbered from the oldest, so that a new one does not rename the others. */
function tellTwinsApart(twins: Item[], oldestFirst: boolean): Item[] {
  // A page may hold its list twice, for wide and narrow screens.
  const model = twins.find(({ control }) => control.visible) ?? twins[0]!;
  const inList = twins.filter(
    ({ control }) =>
      control.visible === model.control.visible && control.row?.shape === model.control.row?.shape
  );
  const distinct = groupBy(inList, ({ control }) => control.href ?? String(control.id)).map(
    ([first]) => first!
  );
  return (oldestFirst ? distinct : distinct.reverse()).map((item, index) =>
    index === 0 ? item : { ...item, identity: `${item.identity}|${index + 1}` }
  );
}

/** In the page's order, with teasers last. */
export function itemsOf(view: View, setting: Setting): Item[] {
  const choices = choicesOn(view);
  choices.contract ||= setting.contract ?? '';
  const offers = view.controls
    .flatMap((control) => offerOf(control, setting) ?? [])
    // A hidden control with no record of its own belongs to a dialog that is not open.
    .filter(
      ({ control, way, own, ofRow }) =>
        control.visible ||
        (way !== 'menu' && (isMarked(own) || isMarked(ofRow) || (way === 'file' && control.href)))
    );
  const rows = groupBy(
    offers,
    ({ control }) => `${control.frame} ${control.row?.id ?? control.id}`
  );
  const items = rows.flatMap((row) => itemsOfRow(row, choices));
  const teasers = groupBy(
    items.filter(({ isTeaser }) => isTeaser),
    ({ kind }) => kind
  );
  // Only one of a kind can be the latest.
  for (const item of teasers.flatMap((ofKind) => ofKind.slice(1))) item.isTeaser = false;
  const [first, last] = endsOf(items);
  return groupBy(items, ({ identity }) => identity)
    .flatMap((twins) => tellTwinsApart(twins, first < last))
    .sort(
      (a, b) =>
        Number(a.isTeaser) - Number(b.isTeaser) ||
        a.control.frame - b.control.frame ||
        a.control.position - b.control.position
    );
}
