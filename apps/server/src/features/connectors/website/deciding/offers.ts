import { isMarked, lastingLines, marksIn, marksOfRow, NAMES_A_MONTH, type Marks } from './marks';
import { onlyReads } from './safety';
import { addressWords, saying } from './words';
import type { Control, View } from '../view/view';
import { ACTS } from '../wording/danger';
import * as words from '../wording/documents';
import { CONTRACT } from '../wording/navigation';
import { plain, plainMarkup, without } from '../wording/phrases';

/** How a control gives a document, the surest way first. */
export const WAYS = ['file', 'named', 'print', 'view', 'menu'] as const;

/** A control that may give one document. */
export interface Offer {
  control: Control;
  way: (typeof WAYS)[number];
  /** Its own words, and then its row's, as far as they say what the document is. */
  title: string;
  rowTitle: string;
  own: Marks;
  ofRow: Marks;
}

export interface Setting {
  /** The page is known to be about documents, so a bare "Download" is enough. */
  aboutDocuments: boolean;
  /** The page was opened from one row, so its controls need no date of their own. */
  inDetail: boolean;
  /** The looks of the controls that gave a document when the user pressed them. */
  taught: string[];
}

export const kindIn = (text: string): (typeof words.KINDS)[number] | undefined =>
  words.KINDS.find(({ one }) => one.test(text));

export function namesDocuments(text: string): boolean {
  const { invoices, documents, orders } = words.SECTIONS;
  return [invoices, documents, orders].some((section) => section.test(text));
}

export function isAboutDocuments({ title, headings, frames }: View): boolean {
  const signs = [...[title, ...headings.slice(0, 3)].map(plain), ...frames.map(addressWords)];
  return signs.some((sign) => namesDocuments(sign) || kindIn(sign));
}

/** What the controls of one column have in common. */
export const lookOf = (control: Control): string =>
  without(saying(control) || plainMarkup(control.hints), /\d+/, NAMES_A_MONTH);

const ACTION_WORDS = [words.DOWNLOAD, words.PRINT, words.VIEW, words.FILLER];

function titleOfRow({ row }: Control): string {
  const lines = (row ? lastingLines(row) : []).map((line) => without(plain(line), words.STATUS));
  const titles = lines.filter(
    (line) => !ACTS.test(line) && !/^(telecharger|download|voir|view) /.test(line)
  );
  const worded = titles.filter((line) =>
    /[a-z]{3}/.test(without(line, NAMES_A_MONTH, ...ACTION_WORDS))
  );
  return worded.find(kindIn) ?? worded[0] ?? '';
}

function wayOf(offer: Omit<Offer, 'way'>, setting: Setting): Offer['way'] | undefined {
  const { control, title, rowTitle, own, ofRow } = offer;
  const address = addressWords(control.role === 'submit' ? control.form?.action : control.href);
  const markup = plainMarkup(control.hints);
  const column = plain(control.column);
  const heading = plain(control.heading);
  const isWordless = !/[a-z]{3}/.test(without(title, NAMES_A_MONTH, words.FILLER));
  const isRecord = [own, ofRow].some(
    ({ number, date = '', amount }) => number ?? (date.length > 4 || (date && amount))
  );
  const named = kindIn(title) && !namesDocuments(title.replace(/avis d \w+/, ''));
  const isExpected =
    setting.aboutDocuments || namesDocuments(heading) || kindIn(`${heading} ${rowTitle} ${column}`);

  const delivers =
    control.saves ||
    words.DOWNLOAD.test(title) ||
    words.DOWNLOAD_SIGN.test(control.text) ||
    control.href?.startsWith('data:application/pdf') ||
    (words.DOWNLOAD_IN_MARKUP.test(`${markup} ${address}`) &&
      (isRecord || named || isWordless || /\.pdf\b/i.test(control.href ?? ''))) ||
    (isWordless && words.DOWNLOAD.test(column));
  if (delivers && (isRecord || !namesDocuments(title) || named)) {
    const isPersonal = named || kindIn(`${rowTitle} ${address}`) || (ofRow.date && ofRow.amount);
    const isListed =
      isMarked(own) ||
      isMarked(ofRow) ||
      setting.inDetail ||
      kindIn(heading) ||
      words.ANY_DOCUMENT.test(`${title} ${rowTitle}`);
    return isPersonal || (isExpected && isListed) ? 'file' : undefined;
  }
  if (setting.taught.includes(lookOf(control))) return 'file';
  if (!setting.inDetail && !isRecord && !(named && (own.date ?? ofRow.date))) return undefined;

  // What posts a form is used only if it says nothing but "see the invoice".
  const saysMore = /[a-z]{3}/.test(
    without(title, ...words.KINDS.map(({ one }) => one), NAMES_A_MONTH, ...ACTION_WORDS)
  );
  if (control.posts && (saysMore || !title)) return undefined;
  if (named || (isWordless && kindIn(`${column} ${markup}`) && control.href)) return 'named';
  if (words.PRINT.test(title || markup)) return isExpected ? 'print' : undefined;
  if (setting.inDetail)
    return words.SECTIONS.invoices.test(title) && control.role === 'tab' ? 'named' : undefined;
  if (
    !(isExpected || words.ORDER.test(`${title} ${rowTitle}`)) ||
    (namesDocuments(title) && title !== 'documents')
  )
    return undefined;
  // A contract's row leads to a list, which grows.
  if (
    CONTRACT.test(`${title} ${rowTitle}`) &&
    !((own.date ?? ofRow.date) && (own.amount ?? ofRow.amount))
  )
    return undefined;
  const isOwnRecord = (own.number ?? (own.date ?? '').length > 4) && !control.opensMenu;
  const onlyViews =
    words.VIEW.test(title) &&
    !/[a-z]{3}/.test(without(title, words.ORDER, /plus|more/, ...ACTION_WORDS));
  if (
    onlyViews ||
    isOwnRecord ||
    (!title && (words.VIEW_IN_MARKUP.test(markup) || /[👁🔍›→]/u.test(control.text)))
  )
    return 'view';
  const isMenu =
    words.ROW_MENU.test(title) ||
    words.MENU_SIGN.test(control.text) ||
    (!title && (control.opensMenu || words.MENU_IN_MARKUP.test(markup)));
  return isMenu ? 'menu' : undefined;
}

export function offerOf(control: Control, setting: Setting): Offer | undefined {
  if (control.zone === 'footer' || (control.role === 'tab' && !setting.inDetail)) return undefined;
  const title = saying(control);
  const rowTitle = titleOfRow(control);
  const fileName = addressWords(
    /[^/]*\.\w{3,4}(?=$|[?#])/.exec(control.href?.replace(/^\w+:\/\/[^/]*/, '') ?? '')?.[0]
  );
  const own = marksIn([...control.text.split('\n'), control.label]);
  const ofRow = marksOfRow(control.row);
  // An order may well be for a guide or an app.
  const isPurchase = Boolean((own.date && own.amount) ?? (ofRow.date && ofRow.amount));
  const subject = `${own.amount ? '' : title} ${kindIn(title) || isPurchase ? '' : rowTitle} ${fileName.endsWith('pdf') ? fileName : ''}`;
  if (words.NOT_PERSONAL.test(subject)) return undefined;
  if (words.OTHER_FORMAT.test(`${title || plainMarkup(control.hints)} ${fileName}`))
    return undefined;
  const offer = { control, title, rowTitle, own, ofRow };
  const way = wayOf(offer, setting);
  return way && onlyReads(control) ? { ...offer, way } : undefined;
}

/** The words that tell an offer from others of its kind. */
export const particulars = (text: string): string =>
  without(text, ...words.KINDS.map(({ one }) => one), words.STATUS, words.LATEST, ...ACTION_WORDS);
