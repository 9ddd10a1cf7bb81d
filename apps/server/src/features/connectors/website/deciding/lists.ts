import type { Item } from './items';
import { lastingLines, linesIn, marksIn, marksOfRow } from './marks';
import { onlyReads } from './safety';
import { buttonAfter, filterButton, type Target } from './steps';
import {
  isAboutDocuments,
  isOfAPicker,
  isOnSale,
  namesContract,
  namesCover,
  saysMore,
} from './subjects';
import { addressWords, best, fieldWords, saying, weigh } from './words';
import type { Control, Field, View } from '../view/view';
import { ACTS, CHANGES } from '../wording/danger';
import { FILLER, NOT_PERSONAL, SECTIONS, STATUS } from '../wording/documents';
import * as words from '../wording/navigation';
import { plain, plainMarkup, without } from '../wording/phrases';

const LONGEST_LABEL = 70;
const SECTION_WORDS = [SECTIONS.invoices, SECTIONS.documents, SECTIONS.orders];

/** "Suivant" and "Choisir" mean what their heading says, which may be "Payer mes factures". */
const isPartOfAnAct = ({ heading }: Control | Field): boolean => plain(heading).search(ACTS) === 0;

/** The harmless controls that are not some record's own. */
export function freeControls(view: View, items: Item[]): Control[] {
  const taken = new Set(items.map(({ control }) => control));
  const rows = new Set(
    items.flatMap(({ control, isTeaser }) => (isTeaser ? [] : (control.row ?? [])))
  );
  return view.controls.filter((control) => {
    const { row } = control;
    const { date, amount } = row?.shape === 'tr' ? marksOfRow(row) : {};
    const inList = (date && amount) ?? (row && rows.size > 2 && rows.has(row));
    return !taken.has(control) && !inList && onlyReads(control);
  });
}

/** The way to the rest of a list, from its page number `page`. */
export function nextPage(controls: Control[], page: number): Control | undefined {
  const candidates = controls.filter(({ visible, zone }) => visible && zone !== 'footer');
  return best(candidates.reverse(), (control) => {
    const said = saying(control);
    const markup = plainMarkup(control.hints);
    if (words.CAROUSEL.test(markup) || said.length > LONGEST_LABEL) return 0;
    if (!control.href && isPartOfAnAct(control)) return 0;
    const isSign = !said && !control.posts;
    return weigh(
      [words.NEXT.test(said), 8],
      [Number(words.PAGE_NUMBER.exec(said)?.[1]) === page + 1 && !words.COUNTER.test(markup), 6],
      [words.MORE.test(said) && !words.NOT_MORE.test(said) && control.expanded !== true, 4],
      [isSign && words.NEXT_SIGN.test(control.text), control.text === '»' ? 1 : 2],
      [isSign && words.NEXT_IN_MARKUP.test(markup), 1]
    );
  });
}

/** Some lists stay empty until they are asked for. */
export const searchButton = (controls: Control[]): Control | undefined =>
  controls.findLast(
    (control) =>
      control.visible &&
      control.zone === 'main' &&
      !control.href &&
      words.SEARCH.test(saying(control)) &&
      !isPartOfAnAct(control)
  );

/** A list beside "Save" is a setting. */
function isFilter(list: Field, view: View): boolean {
  const button = buttonAfter(list, view);
  const saves = button && button !== filterButton(list, view) && ACTS.test(saying(button));
  return (
    !list.disabled &&
    !saves &&
    !isPartOfAnAct(list) &&
    !CHANGES.test(plain(list.label)) &&
    !words.SETTING.test(fieldWords(list))
  );
}

/** `wanted` gives the options of a list that are worth choosing. */
function choicesOf(view: View, wanted: (list: Field, options: string[]) => string[]): Target[] {
  return view.fields.flatMap((list) => {
    const others = list.options
      .filter(({ selected, text }) => !selected && plain(text))
      .map(({ text }) => text);
    const options = others.length > 0 && isFilter(list, view) ? wanted(list, others) : [];
    return options.map((option) => ({ list, option }));
  });
}

const isOnOffer = (control: Control): boolean =>
  !control.current && control.expanded !== true && control.zone !== 'footer';

const namesYear = (said: string): boolean =>
  (words.YEAR.test(said) || words.PERIOD_PICKER.test(said)) &&
  !saysMore(said, words.PERIOD, ...SECTION_WORDS) &&
  (marksIn([said]).date ?? '').length <= 4 &&
  !/\d\d \d\d 20\d\d|20\d\d \d\d \d\d|\d{5}/.test(said);

/** The other years, or months, of a list. */
export function periodsOf(view: View, controls: Control[]): Target[] {
  const namesPeriod = (option: string): boolean =>
    words.YEAR.test(option) || words.SPAN.test(plain(option));
  const pressed = controls.filter((control) => isOnOffer(control) && namesYear(saying(control)));
  return [
    ...choicesOf(view, (list, options) =>
      list.options.some(({ text }) => namesPeriod(text)) ? options : []
    ),
    ...pressed.map((control) => ({ control })),
  ];
}

/** Empty where it names no date. */
export const startOf = (period: Target): string =>
  marksIn(['list' in period ? period.option : saying(period.control)]).date ?? '';

/** The other parts of a page of documents: its tabs, its kinds, and "Paid" or "All". */
export function tabsOf(view: View, controls: Control[]): Target[] {
  const widens = (text: string): boolean =>
    words.WIDER.test(without(text, ...SECTION_WORDS, /\d+/, FILLER));
  const pressed = controls.filter((control) => {
    const said = saying(control);
    const isTab = control.role === 'tab' && !namesYear(said) && !SECTIONS.profile.test(said);
    return (
      isOnOffer(control) && !control.posts && !NOT_PERSONAL.test(said) && (isTab || widens(said))
    );
  });
  return [
    ...choicesOf(view, (list, options) => {
      if (words.KIND_PICKER.test(fieldWords(list))) return options;
      return list.options.some(({ text }) => STATUS.test(plain(text)))
        ? options.filter((each) => widens(plain(each)))
        : [];
    }),
    ...pressed.map((control) => ({ control })),
  ];
}

function mayTakeAnOffer(control: Control): boolean {
  const card = linesIn(control.row?.cells ?? []).join(' ');
  const picksAPlan = words.PICKS.test(saying(control)) && words.PLAN.test(card);
  return picksAPlan || isOnSale(control) || isPartOfAnAct(control);
}

/** The customer's other contracts. They have numbers or addresses, where plans have names and prices. */
export function contractsOf(view: View, controls: Control[]): Target[] {
  const isListing = isAboutDocuments(view);
  const pressed = controls.filter((control) => {
    const said = saying(control);
    if (!isOnOffer(control) || NOT_PERSONAL.test(said) || mayTakeAnOffer(control)) return false;
    const row = plain(control.row ? lastingLines(control.row).join(' ') : '');
    const isListed = SECTIONS.contracts.test(plain(control.heading)) && control.zone === 'main';
    const chooses = words.CHOOSE.test(without(said, words.CONTRACT, FILLER));
    if (chooses) return isListed || namesContract(row);
    if (isListing && isOfAPicker(control) && namesCover(said)) return true;
    const isLinked = words.CONTRACT_ADDRESS.test(addressWords(control.href));
    return !control.posts && (namesContract(said) || ((isListed || isLinked) && /\d/.test(said)));
  });
  const chosen = choicesOf(view, (list, options) => {
    const named =
      words.SURE_CONTRACT.test(fieldWords(list)) ||
      (isListing && options.map(plain).some(namesCover)) ||
      (words.CONTRACT.test(fieldWords(list)) && /\d\d/.test(options.join()));
    return named && !words.PLAN.test(options.join()) ? options : [];
  });
  return [...chosen, ...pressed.map((control) => ({ control }))];
}
