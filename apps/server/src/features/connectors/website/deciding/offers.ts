import { isMarked, lastingLines, marksOfControl, marksOfRow, type Marks } from './marks';
import { onlyReads, targetAddress } from './safety';
import { kindIn, lookOf, namesDocuments, saysMore, saysMoreThanItsKind } from './subjects';
import { addressWords, saying } from './words';
import type { Control } from '../view/view';
import { ACTS } from '../wording/danger';
import * as words from '../wording/documents';
import { CONTRACT, NEIGHBOUR } from '../wording/navigation';
import { plain, plainMarkup, without } from '../wording/phrases';

/** How a control gives a document, the surest way first. */
export const WAYS = ['file', 'named', 'print', 'view', 'menu'] as const;

interface Wording {
  control: Control;
  /** Its own words, and then its row's, as far as they say what the document is. */
  title: string;
  rowTitle: string;
  own: Marks;
  ofRow: Marks;
}

/** A control that may give one document. */
export interface Offer extends Wording {
  way: (typeof WAYS)[number];
}

export interface Setting {
  /** The page is known to be about documents, so a bare "Download" is enough. */
  aboutDocuments: boolean;
  /** The page was opened from one row, so its controls need no date of their own. */
  inDetail: boolean;
  /** The looks of the controls that gave a document when the user pressed them. */
  taught: string[];
  /** The contract that was chosen on the way, for a page that names none. */
  contract?: string;
}

interface Clues extends Wording, Setting {
  address: string;
  markup: string;
  column: string;
  /** It is, or stands in, the record of one thing. */
  inRecord: boolean;
  /** Its surroundings speak of documents. */
  isExpected: boolean;
}

const isRecord = ({ number, date = '', amount }: Marks): boolean =>
  Boolean(number ?? (date.length > 4 || (date && amount)));
const namesOne = (text: string): boolean => kindIn(text) !== undefined && !namesDocuments(text);

function isFile(clues: Clues): boolean {
  const { control, title, rowTitle, own, ofRow, address, markup, column, inRecord } = clues;
  if (clues.taught.includes(lookOf(control))) return true;
  const isWordless = !saysMore(title);
  const isBelievable = inRecord || isWordless || namesOne(title) || address.endsWith('pdf');
  const delivers =
    control.saves ||
    words.DOWNLOAD.test(isWordless ? `${title} ${column}` : title) ||
    control.href?.startsWith('data:application/pdf') ||
    (isBelievable && words.DOWNLOAD_IN_MARKUP.test(`${markup} ${address}`)) ||
    ((inRecord || isWordless) && words.DOWNLOAD_SIGN.test(control.text));
  // "Download my invoices" leads to their list.
  if (!delivers || (!inRecord && namesDocuments(title))) return false;
  if (kindIn(`${title} ${rowTitle} ${address}`) ?? (ofRow.date && ofRow.amount)) return true;
  const isNamed = kindIn(plain(control.heading)) ?? words.ANY_DOCUMENT.test(`${title} ${rowTitle}`);
  return clues.isExpected && Boolean(clues.inDetail || isMarked(own) || isMarked(ofRow) || isNamed);
}

/** A word that is not known may be a verb, so a button that has one must be dated. */
function isNamed({ control, title, own, column, markup, inDetail }: Clues): boolean {
  if (namesOne(title))
    return (
      !saysMoreThanItsKind(title) || (!control.posts && (isMarked(own) || control.role === 'link'))
    );
  if (control.role === 'tab') return inDetail && namesDocuments(title);
  const isBare =
    control.role === 'link' ? !saysMore(title) : !title && !control.posts && !control.opensMenu;
  return isBare && kindIn(control.role === 'link' ? `${column} ${markup}` : column) !== undefined;
}

/** A contract's row leads to a list, which grows. */
function holdsOneDocument(clues: Clues): boolean {
  const { control, title, rowTitle, own, ofRow, isExpected, inDetail } = clues;
  const said = `${title} ${rowTitle}`;
  const isBilled = (own.date ?? ofRow.date) && (own.amount ?? ofRow.amount ?? kindIn(said));
  const unfoldsACharge = control.expanded === false && Boolean(own.amount ?? ofRow.amount);
  return (
    !inDetail &&
    (isExpected || unfoldsACharge || words.ORDER.test(said)) &&
    Boolean(isBilled ?? !CONTRACT.test(said))
  );
}

function opensItsRow(clues: Clues): boolean {
  const { control, title, own, address, markup } = clues;
  if (!holdsOneDocument(clues) || namesDocuments(title) || control.opensMenu) return false;
  const isPlain = !saysMoreThanItsKind(title);
  if (control.posts) return isPlain && words.VIEW.test(title);
  if ((own.date ?? '').length > 4 || (isPlain && (words.VIEW.test(title) || own.number)))
    return true;
  const leadsToOne =
    /\d/.test(address) &&
    (namesDocuments(address) ||
      namesOne(address) ||
      [words.ORDER, words.VIEW_IN_MARKUP].some((each) => each.test(address)));
  const isReference = /^[#\dA-Z/-]*$/.test(control.text);
  return (
    (isReference && leadsToOne) ||
    (!title && (words.VIEW_IN_MARKUP.test(markup) || words.VIEW_SIGN.test(control.text)))
  );
}

function opensItsMenu(clues: Clues): boolean {
  const { control, title, markup } = clues;
  const looksLikeOne = control.opensMenu || words.MENU_IN_MARKUP.test(markup);
  const isMenu =
    words.ROW_MENU.test(title) || words.MENU_SIGN.test(control.text) || (!title && looksLikeOne);
  return isMenu && !control.posts && holdsOneDocument(clues);
}

function wayOf(clues: Clues): Offer['way'] | undefined {
  const { title, markup } = clues;
  if (isFile(clues)) return 'file';
  if (!clues.inDetail && !clues.inRecord) return undefined;
  if (isNamed(clues)) return 'named';
  if (clues.isExpected && words.PRINT.test(title || markup) && !saysMoreThanItsKind(title))
    return 'print';
  if (opensItsRow(clues)) return 'view';
  return opensItsMenu(clues) ? 'menu' : undefined;
}

function titleOfRow({ row }: Control): string {
  const titles = (row ? lastingLines(row) : [])
    .map((line) => without(plain(line), words.STATUS))
    .filter((line) => saysMore(line) && !ACTS.test(line) && !words.STARTS_AS_A_BUTTON.test(line));
  return titles.find(kindIn) ?? titles[0] ?? '';
}

/** Terms, leaflets and spreadsheets. */
function isUnwanted({ control, title, rowTitle, own, ofRow }: Wording): boolean {
  const fileName = addressWords(
    /(?<=[^/]\/)[^/?#]*\.(pdf|csv|xlsx?|xml|zip)(?=$|[?#])/i.exec(control.href ?? '')?.[0]
  );
  // An order may well be for a guide or an app.
  const isOfRow = !kindIn(title) && !(ofRow.date && ofRow.amount);
  const subject = [own.amount ? '' : title, isOfRow ? rowTitle : '', fileName].join(' ');
  return (
    words.NOT_PERSONAL.test(subject) ||
    words.OTHER_FORMAT.test(`${title || plainMarkup(control.hints)} ${fileName}`)
  );
}

export function offerOf(control: Control, setting: Setting): Offer | undefined {
  if (control.zone === 'footer' || (control.role === 'tab' && !setting.inDetail)) return undefined;
  const [title, rowTitle] = [saying(control), titleOfRow(control)];
  const [own, ofRow] = [marksOfControl(control), marksOfRow(control.row)];
  const wording = { control, title, rowTitle, own, ofRow };
  const [heading, column] = [plain(control.heading), plain(control.column)];
  const way = wayOf({
    ...wording,
    ...setting,
    address: addressWords(targetAddress(control)),
    markup: plainMarkup(control.hints),
    column,
    inRecord:
      isRecord(own) ||
      isRecord(ofRow) ||
      (namesOne(title)
        ? Boolean(own.date ?? ofRow.date)
        : namesOne(rowTitle) && setting.aboutDocuments),
    isExpected:
      setting.aboutDocuments ||
      namesDocuments(heading) ||
      kindIn(`${heading} ${rowTitle} ${column}`) !== undefined,
  });
  if (setting.inDetail && NEIGHBOUR.test(title)) return undefined;
  return way && !isUnwanted(wording) && onlyReads(control) ? { ...wording, way } : undefined;
}
