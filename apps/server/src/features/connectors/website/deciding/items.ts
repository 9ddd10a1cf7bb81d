import { isMarked, linesIn, NAMES_A_MONTH, type Marks } from './marks';
import { kindIn, offerOf, particulars, WAYS, type Offer, type Setting } from './offers';
import { fieldWords, groupBy } from './words';
import type { DocumentFacts } from '../../kit/connector';
import type { Control, View } from '../view/view';
import { LATEST } from '../wording/documents';
import { CONTRACT } from '../wording/navigation';
import { plain, without } from '../wording/phrases';

/** One document that a page lists, or one row that may hold some. */
export interface Item {
  control: Control;
  way: Offer['way'];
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
  /** "Your latest bill", which a list probably has too. */
  isTeaser: boolean;
}

/** Two lines of one household can be billed the same sum on the same day. */
function contractOn({ fields, headings, controls }: View): string {
  const picker = fields.find(
    (field) => field.options.length > 0 && CONTRACT.test(fieldWords(field))
  );
  const tabs = controls
    .filter(({ role, current }) => role === 'tab' && current)
    .map(({ text }) => text);
  const title = [...headings, ...tabs]
    .map(plain)
    .find((text) => CONTRACT.test(text) && /\d\d/.test(text));
  return plain(
    picker?.options.find(({ selected }) => selected)?.text ??
      without(title ?? '', /\b20\d\d\b|page \d+/)
  );
}

function toItem(offer: Offer, amongSeveral: boolean, contract: string): Item {
  const { control, way, title, rowTitle, own, ofRow } = offer;
  const [first, second] = amongSeveral && isMarked(own) ? [own, {}] : [ofRow, own];
  const marks: Marks = {
    number: first.number ?? second.number,
    date: first.date ?? second.date ?? /\b20\d\d\b/.exec(control.heading)?.[0],
    amount: first.amount ?? second.amount,
  };
  const heading = plain(control.heading);
  const named = kindIn(title) ?? kindIn(plain(control.column)) ?? kindIn(rowTitle);
  const kind = named?.name ?? 'invoice';
  const isSpecific = marks.date && (marks.number ?? marks.amount);
  const words = particulars(amongSeveral ? title : isSpecific ? '' : `${rowTitle} ${title}`);
  const distinction = [...new Set(words.split(' '))].join(' ');
  const lines = [...control.text.split('\n'), ...linesIn(control.row?.cells ?? [])];
  const caption =
    lines.find((line) => plain(line) === rowTitle && kindIn(rowTitle) === named) ??
    named?.one.exec(`${title} ${rowTitle}`)?.[0] ??
    'Document';
  const details = /\d/.test(caption) ? [] : [marks.number?.toUpperCase(), marks.date];
  return {
    control,
    way,
    kind,
    type: (named ?? kindIn(heading.replace(/s\b/g, '')))?.type,
    marks,
    contract,
    identity: [
      kind,
      marks.date,
      marks.number ?? `${marks.amount ?? ''}@${contract}`,
      distinction,
    ].join('|'),
    wording: plain(lines.join(' ')),
    name: [caption.replace(/^./, (letter) => letter.toUpperCase()), ...details]
      .filter(Boolean)
      .join(' '),
    isTeaser: [title, rowTitle, heading].some((text) => LATEST.test(text) && kindIn(text)),
  };
}

/** A row often offers one document in several ways, and sometimes several documents. */
function itemsOfRow(offers: Offer[], contract: string): Item[] {
  const rank = ({ way, control }: Offer): number =>
    WAYS.indexOf(way) * 2 + (control.visible ? 0 : 1) + (control.opensMenu ? 1.5 : 0);
  const [surest, ...rest] = offers.sort((a, b) => rank(a) - rank(b)) as [Offer, ...Offer[]];
  const kindOf = ({ title, rowTitle, control }: Offer): string =>
    (kindIn(title) ?? kindIn(plain(control.column)) ?? kindIn(rowTitle))?.name ?? 'invoice';
  const others = rest.filter(({ way }) => way === 'file' || way === 'named');
  return groupBy([surest, ...others], kindOf).flatMap((ofKind) => {
    const equals = ofKind.filter(({ way, title }) => way === ofKind[0]!.way && particulars(title));
    const isOwn = ({ own, ofRow, title }: Offer): boolean =>
      isMarked(own)
        ? (own.number ?? ofRow.number) !== ofRow.number || !ofRow.date?.startsWith(own.date ?? '')
        : NAMES_A_MONTH.test(title) || kindIn(title) !== undefined;
    const distinct = groupBy(equals, ({ title }) => particulars(title)).map(([first]) => first!);
    const several = distinct.length > 1 && distinct.some(isOwn);
    return (several ? distinct : [ofKind[0]!]).map((offer) => toItem(offer, several, contract));
  });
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

/** Whether `item` seems to be a document that was met before in other words. */
export function repeats(item: Item, met: Item, inOnePlace: boolean): boolean {
  if (item.identity === met.identity) return true;
  const inOneList = inOnePlace && item.control.row?.shape === met.control.row?.shape;
  const ofAnotherContract = item.contract && met.contract && item.contract !== met.contract;
  if ((inOneList && !item.isTeaser) || ofAnotherContract || item.kind !== met.kind) return false;
  const [a, b] = [item.marks, met.marks];
  const both = (mark: keyof Marks): boolean => Boolean(a[mark] && b[mark]);
  if (both('amount') && a.amount !== b.amount) return false;
  if (item.control.href && item.control.href === met.control.href) return true;
  // An invoice's row often names its order.
  if (
    both('amount') &&
    !inOnePlace &&
    a.number &&
    a.number !== b.number &&
    met.wording.includes(plain(a.number))
  )
    return true;
  const datesAgree = both('date') && (a.date!.startsWith(b.date!) || b.date!.startsWith(a.date!));
  if (both('date') && !datesAgree) return false;
  if (both('number')) return a.number === b.number;
  return item.isTeaser || (datesAgree && (met.isTeaser || both('amount')));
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
  const contract = contractOn(view);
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
  const items = rows.flatMap((row) => itemsOfRow(row, contract));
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
