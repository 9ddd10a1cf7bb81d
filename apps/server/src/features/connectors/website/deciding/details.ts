import { itemsOf, type Item } from './items';
import { marksIn } from './marks';
import { WAYS } from './offers';
import { kindIn, namesDocuments } from './subjects';
import { linesOf, lineWith, newLines } from './words';
import type { Control, View } from '../view/view';
import { CHANGES } from '../wording/danger';
import { FAILED, NOT_PERSONAL, NOT_READY, ORDER, PREPARING, TOTAL } from '../wording/documents';
import { plain } from '../wording/phrases';

const LONGEST_TITLE = 60;

const newHeadings = (before: View, after: View): string[] =>
  after.headings.filter((heading) => !before.headings.includes(heading));

/** What a press on a row has brought up: for each kind of document, the surest ways to it. */
export function itemsBroughtUp(before: View, after: View, taught: string[]): Item[] {
  const byId = new Map(before.controls.map((each) => [each.id, each]));
  const fixtureOf = ({ text, label, href, zone }: Control): string | undefined =>
    (href ?? zone === 'menu') ? `${text} ${label} ${href}` : undefined;
  // A site's menus come again with each page.
  const fixtures = new Set(before.controls.flatMap((each) => fixtureOf(each) ?? []));
  const appeared = after.controls.filter((control) => {
    const old = byId.get(control.id);
    return old ? control.visible && !old.visible : !fixtures.has(fixtureOf(control) ?? '');
  });
  // One panel often serves every row.
  const reused = after.controls.filter(({ id, visible, href, around, zone }) => {
    const old = byId.get(id);
    return old && visible && zone !== 'menu' && (old.href !== href || old.around !== around);
  });
  const [items = []] = [appeared, reused]
    .map((controls) =>
      itemsOf({ ...after, controls }, { aboutDocuments: true, inDetail: true, taught })
    )
    .filter(({ length }) => length > 0);
  const rank = ({ way }: Item): number => WAYS.indexOf(way);
  return items.filter(
    (item) => !items.some((other) => other.kind === item.kind && rank(other) < rank(item))
  );
}

/** The row has led to a list of its own. */
export function isListOfItsOwn(before: View, after: View, items: Item[]): boolean {
  const dates = new Set(
    items.filter(({ kind }) => kind === items[0]!.kind).map(({ marks }) => marks.date)
  );
  const [title = ''] = newHeadings(before, after);
  return (
    dates.size > 2 ||
    (after.url !== before.url && title === after.headings[0] && namesDocuments(plain(title)))
  );
}

export const isBeingPrepared = (before: View, after: View): boolean =>
  lineWith(newLines(before, after), PREPARING) !== undefined;

export const hasFailed = (before: View, after: View): boolean =>
  lineWith(newLines(before, after), FAILED) !== undefined;

/** A row that has merely unfolded is not worth printing. */
export const hasReplaced = ({ controls }: View, pressed: Control): boolean =>
  !controls.some(({ id, visible }) => visible && id === pressed.id) ||
  controls.some(({ zone, visible }) => visible && zone === 'dialog');

/** The page that was opened from a list is itself the invoice, and not an order that awaits one. */
export function isDocumentItself(list: View, opened: View): boolean {
  const lines = newLines(list, opened);
  const title = [
    ...newHeadings(list, opened),
    ...lines,
    ...(opened.title === list.title ? [] : [opened.title]),
  ]
    .map(plain)
    .filter((line) => line.length <= LONGEST_TITLE && !CHANGES.test(line))
    .find((line) => kindIn(line) ?? ORDER.test(line));
  const kind = title && !NOT_PERSONAL.test(title) && kindIn(title.split(ORDER)[0]!);
  if (
    !kind ||
    lineWith(lines, NOT_READY) ||
    hasFailed(list, opened) ||
    isBeingPrepared(list, opened)
  )
    return false;
  const all = linesOf(opened);
  return (
    kind.type !== 'invoice' ||
    (lineWith(all, TOTAL) !== undefined && all.some((line) => marksIn([line]).amount))
  );
}
