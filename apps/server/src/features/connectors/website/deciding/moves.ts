import type { Item } from './items';
import { lastingLines, marksOfRow } from './marks';
import { kindIn } from './offers';
import { onlyReads } from './safety';
import { buttonsBeside, filterButton, type Target } from './steps';
import { addressWords, best, fieldWords, saying, weigh } from './words';
import type { Control, Field, View } from '../view/view';
import { ACTS, CHANGES } from '../wording/danger';
import * as documents from '../wording/documents';
import * as words from '../wording/navigation';
import { plain, plainMarkup, without } from '../wording/phrases';

const { SECTIONS, FILLER, VIEW } = documents;
const LONGEST_LABEL = 70;
const ORDER = [...Object.keys(SECTIONS), 'menu'] as (documents.Section | 'menu')[];

/** A way to another part of the site. A lower rank is likelier to hold documents. */
export interface Lead {
  control: Control;
  rank: number;
}

/** Up to this rank, a lead is followed even when documents have been found elsewhere. */
export const LAST_SURE_RANK = ORDER.indexOf('orders');

const isInRecord = ({ row, zone }: Control): boolean => {
  const { date = '', amount } = zone === 'main' ? marksOfRow(row) : {};
  return date.length > 4 && amount !== undefined && row?.shape === 'tr';
};

/** The harmless controls that are not some document's own. */
export function freeControls(view: View, items: Item[]): Control[] {
  const taken = new Set(items.map(({ control }) => control));
  const rows = new Set(items.length > 1 ? items.map(({ control }) => control.row?.id) : []);
  const isTeaserRow = (id: number): boolean =>
    items.some((item) => item.isTeaser && item.control.row?.id === id);
  return view.controls.filter((control) => {
    const { row } = control;
    const inList = row && rows.size > 1 && rows.has(row.id) && !isTeaserRow(row.id);
    return !taken.has(control) && !inList && !isInRecord(control) && onlyReads(control);
  });
}

/** The way to the rest of a list, from its page number `page`. */
export function nextPage(controls: Control[], page: number): Control | undefined {
  const candidates = controls.filter(({ visible, zone }) => visible && zone !== 'footer');
  return best(candidates.reverse(), (control) => {
    const said = saying(control);
    const markup = plainMarkup(control.hints);
    if (/carousel|slide|swiper|slick/.test(markup) || said.length > LONGEST_LABEL) return 0;
    return weigh(
      [words.NEXT.test(said), 8],
      [words.MORE.test(said) && !words.NOT_MORE.test(said) && control.expanded !== true, 6],
      [Number(words.PAGE_NUMBER.exec(said)?.[1]) === page + 1, 4],
      [!said && !control.posts && words.NEXT_SIGN.test(control.text), control.text === '»' ? 1 : 2],
      [!said && !control.posts && words.NEXT_IN_MARKUP.test(markup), 1]
    );
  });
}

function choicesOf(view: View, isPicker: (list: Field) => boolean): Target[] {
  return (
    view.fields
      .filter((list) => list.options.length > 1 && !list.disabled && isPicker(list))
      // A list beside "Save" is a setting.
      .filter(
        (list) =>
          !CHANGES.test(plain(list.label)) &&
          (filterButton(list, view) ??
            !buttonsBeside(list, view)
              .slice(0, 1)
              .some((each) => ACTS.test(saying(each))))
      )
      .flatMap((list) =>
        list.options
          .filter(({ selected, text }) => !selected && /[\p{L}\d]/u.test(text))
          .map(({ text }) => ({ list, option: text }))
      )
  );
}

const namesPeriod = (said: string): boolean =>
  (words.YEAR.test(said) || words.PERIOD_PICKER.test(said)) &&
  !/[a-z]/.test(without(said, words.PERIOD, VIEW, ...Object.values(SECTIONS), FILLER)) &&
  !/\d\d \d\d 20\d\d|20\d\d \d\d \d\d|\d{5}/.test(said);

/** The other years of a list. */
export function periodsOf(view: View, controls: Control[]): Target[] {
  const isPicker = (list: Field): boolean =>
    !/expir|naissance|birth/.test(fieldWords(list)) &&
    (words.PERIOD_PICKER.test(fieldWords(list)) ||
      list.options.some(({ text }) => words.YEAR.test(text) && namesPeriod(plain(text))));
  const pressed = controls.filter(
    (control) =>
      !control.current &&
      control.expanded !== true &&
      control.zone !== 'footer' &&
      namesPeriod(saying(control))
  );
  return [...choicesOf(view, isPicker), ...pressed.map((control) => ({ control }))];
}

/** Zero where it names none. */
export const yearOf = (target: Target): number =>
  Number(words.YEAR.exec('list' in target ? target.option : saying(target.control))?.[0] ?? 0);

/** The customer's other contracts and, on a page of documents, its other tabs. */
export function contractsOf(view: View, controls: Control[], aboutDocuments: boolean): Target[] {
  const isPicker = (list: Field): boolean =>
    (words.CONTRACT.test(fieldWords(list)) &&
      (aboutDocuments || list.options.some(({ text }) => /\d\d/.test(text))) &&
      !list.options.some(({ text }) => /[€$£]/.test(text))) ||
    (aboutDocuments && words.KIND_PICKER.test(fieldWords(list)));
  const namesContract = (text: string): boolean =>
    words.CONTRACT.test(text) && /\d ?\d ?\d/.test(text);
  const pressed = controls.filter((control) => {
    const said = saying(control);
    if (control.current || control.zone === 'footer' || documents.NOT_PERSONAL.test(said))
      return false;
    if (control.role === 'tab' && !control.posts)
      return aboutDocuments && !namesPeriod(said) && !SECTIONS.profile.test(said);
    const row = plain(control.row ? lastingLines(control.row).join(' ') : '');
    return (
      (namesContract(said) && !control.posts) ||
      (namesContract(row) && words.CHOOSE.test(without(said, words.CONTRACT, FILLER)))
    );
  });
  return [...choicesOf(view, isPicker), ...pressed.map((control) => ({ control }))];
}

function sectionOf(control: Control): (typeof ORDER)[number] | undefined {
  const said = saying(control);
  // A card's first line is its title.
  const title = said.length > LONGEST_LABEL ? plain(control.text.split('\n')[0]!) : said;
  if (
    title.length > LONGEST_LABEL ||
    documents.NOT_PERSONAL.test(title) ||
    documents.OTHER_FORMAT.test(title)
  )
    return undefined;
  const among = (text: string): documents.Section | undefined =>
    (Object.keys(SECTIONS) as documents.Section[]).find((name) => SECTIONS[name].test(text));
  const worded = among(title);
  // What posts a form is used only if it says nothing but the section's name.
  if (control.posts)
    return worded && !without(title, SECTIONS[worded], VIEW, FILLER) ? worded : undefined;
  if (worded === 'invoices') return worded;
  if (kindIn(title)) return 'documents';
  const unworded = among(
    `${said} ${addressWords(control.href?.split('?')[0]?.replace(/.*\/(?=.)/, ''))}`
  );
  if (worded ?? words.CARRY_ON.test(title)) return worded ?? 'account';
  if (unworded === 'invoices' || unworded === 'documents') return title ? 'payments' : unworded;
  const unfolds =
    control.opensMenu ||
    control.expanded === false ||
    documents.MENU_SIGN.test(control.text) ||
    documents.MENU_IN_MARKUP.test(said || plainMarkup(control.hints)) ||
    /^(plus|more)$/.test(said);
  return unfolds && control.visible && control.expanded !== true && !control.href
    ? 'menu'
    : undefined;
}

/** Likeliest first. `isHome` tells the site's own addresses from those of others. */
export function leadsOf(controls: Control[], isHome: (address: string) => boolean): Lead[] {
  return controls
    .flatMap((control) => {
      const section = sectionOf(control);
      if (
        !section ||
        (control.role === 'tab' && control.current) ||
        words.BACK.test(saying(control))
      )
        return [];
      const isDoubtful = control.zone === 'footer' || (control.href && !isHome(control.href));
      const rank = ORDER.indexOf(section);
      if (isDoubtful && rank > LAST_SURE_RANK) return [];
      return { control, rank: isDoubtful ? ORDER.length : rank };
    })
    .sort((a, b) => a.rank - b.rank || Number(b.control.visible) - Number(a.control.visible));
}
