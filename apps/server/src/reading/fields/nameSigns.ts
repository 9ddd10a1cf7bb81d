import { areClose } from './labels';
import { amountsIn } from './money';
import { nameIn, nameOpening } from './names';
import {
  BANKS,
  BUYER,
  CIVILITY,
  CONTACT,
  EMPLOYER,
  LANDLORD,
  LEGAL_NOTICE,
  PAYEE,
  POSTCODE,
  REGISTRATION,
  SELLER,
  SENTENCES,
  STREET,
  TENANT,
  TITLE_OF_PERSON,
  WITH_LEGAL_FORM,
} from './wording/names';
import { walk, type Cell, type Layout } from '../layout/layout';

export type PageSign =
  | keyof typeof SENTENCES
  | 'legalNotice'
  | 'legalForm'
  | 'letterhead'
  | 'large'
  | 'address'
  | 'contact'
  | 'buyer';

/** A name, a sign that it is the issuer's or not, and how far that sign holds. */
export type Sighting = [name: string | undefined, sign: PageSign, strength?: number];

const BLOCK_LINES = 4;
const LETTERHEAD_ROWS = 8;
const LETTERHEAD_DEPTH = 0.12;
const FOOTER_DEPTH = 0.9;
const UNDER_THE_TOP = 0.85;
const SHORT_WORD = 5;
// In font sizes.
const LABEL_REACH = 12;
const LEGIBLE = 0.6;
const LOGO = 1.25;

const labelOf = ({ folded }: Cell): string => folded.replace(/[ .]*[:;].*/, '');
const streetOf = ({ folded }: Cell): string => folded.split(/\W+/).slice(0, 3).join(' ');
const isAddress = ({ folded }: Cell): boolean => STREET.test(folded) || POSTCODE.test(folded);

const isWhereabouts = (cell: Cell): boolean => isAddress(cell) || /\w@\w/.test(cell.folded);

/** The last line of an address, unlike a name with its whole address on one line. */
const isTown = ({ folded, before }: Cell): boolean =>
  /^\d{5}$/.test(before?.folded ?? '') ||
  (POSTCODE.test(folded) && !/\d/.test(folded.slice(0, folded.search(POSTCODE))));

/** A label, its value, or an item with its price. */
const isInForm = ({ before, after, below }: Cell): boolean =>
  Boolean(before?.text.endsWith(':') || after?.text.startsWith(':')) ||
  [after, below].some((next) => next && amountsIn(next.folded)[0]?.start === 0);

/** The lines that follow a cell in its paragraph. */
function blockUnder(cell: Cell): Cell[] {
  const block = walk(cell, 'below', BLOCK_LINES);
  const end = block.findIndex((line, index) => index > 0 && !areClose(line, block[index - 1]!));
  return end < 0 ? block : block.slice(0, end);
}

function blockBeside({ text, after, right, size }: Cell): Cell[] {
  const reach = (text.endsWith(':') ? LABEL_REACH : LABEL_REACH / 2) * size;
  return after && after.left - right < reach && nameIn(after.text)
    ? [after, ...blockUnder(after)]
    : [];
}

/** What a label such as "Bill to" introduces: the rest of its line, or the lines under it, up to the address. */
function namesAfter(label: Cell): string[] {
  const rest = label.text.replace(/^[^:]*:?/, '').trim();
  const beside = rest ? [] : blockBeside(label);
  const texts = [beside, blockUnder(label)].flatMap((block) => {
    const end = block.findIndex(isAddress);
    return block.slice(0, end < 0 ? 2 : end + 1).map(({ text }) => text);
  });
  return [rest, ...texts].flatMap((text) => nameIn(text.replace(TITLE_OF_PERSON, '')) ?? []);
}

function* labelled(cell: Cell, seller: RegExp, isPayslip: boolean): Generator<Sighting> {
  const label = labelOf(cell);
  // A short word is a label only with its colon, or over an address.
  if (
    label.length < SHORT_WORD &&
    label === cell.folded &&
    ![...blockUnder(cell), ...blockBeside(cell)].some(isWhereabouts)
  )
    return;
  if (seller.test(label)) yield [namesAfter(cell)[0], 'seller'];
  if (PAYEE.test(label) && !isPayslip)
    yield [namesAfter(cell).find((name) => !BANKS.test(name)), 'payee'];
  if (BUYER.test(label)) for (const name of namesAfter(cell)) yield [name, 'buyer'];
  if (CIVILITY.test(cell.folded))
    for (const other of [cell.above, cell.below])
      if (other && areClose(cell, other)) yield [nameIn(other.text), 'buyer', 0.5];
}

function* inSentence(text: string, cell?: Cell): Generator<Sighting> {
  for (const [sign, sentence] of Object.entries(SENTENCES))
    yield [nameOpening(sentence.exec(text)?.[1]), sign as PageSign];
  yield [nameIn(WITH_LEGAL_FORM.exec(text)?.[1]), 'legalForm'];
  if (cell && cell.depth > FOOTER_DEPTH && REGISTRATION.test(cell.folded))
    yield [nameIn(text), 'legalNotice', 0.7];
  const notice = text.search(LEGAL_NOTICE);
  if (notice < 0) return;
  const named = nameIn(text.slice(0, notice));
  // A notice that starts with the legal form stands under the name and its address.
  const start = cell?.before ?? cell;
  const over = start
    ? walk(start, 'above', BLOCK_LINES).filter(
        ({ line }) => !line.some(isAddress) || line.length > 2
      )
    : [];
  yield named
    ? [named, 'legalNotice']
    : [over.map(({ text }) => nameIn(text)).find(Boolean), 'legalNotice', 0.6];
}

/** A logo's words may be stacked, and a long name wraps. */
function nameOverTwoLines(cell: Cell): string | undefined {
  const { below } = cell;
  if (!below || !areClose(cell, below) || isAddress(below) || below.folded.includes(cell.folded))
    return undefined;
  const isStacked = Math.min(cell.prominence, below.prominence) > LOGO;
  return isStacked || / (?:&|and|of|de|et)$/.test(cell.folded)
    ? nameIn(`${cell.text} ${below.text}`)
    : undefined;
}

function* byPlace(cells: Cell[]): Generator<Sighting> {
  const buyerStreets = new Set(
    cells
      .filter((cell) => labelOf(cell).length >= SHORT_WORD && BUYER.test(labelOf(cell)))
      .flatMap((label) => blockUnder(label).find(({ folded }) => STREET.test(folded)) ?? [])
      .map(streetOf)
  );
  let rank = 0;
  for (const cell of cells.filter(({ page, confidence }) => page === 1 && confidence > LEGIBLE)) {
    const name = nameOverTwoLines(cell) ?? nameIn(cell.text);
    // Only a logo has no capital.
    if (!name || (name === name.toLowerCase() && cell.prominence < LOGO)) continue;
    if (isTown(cell) || isInForm(cell)) continue;
    const block = blockUnder(cell);
    if (cell.row < LETTERHEAD_ROWS || cell.depth < LETTERHEAD_DEPTH) {
      yield [name, 'letterhead', (cell.row === 0 ? 1 : UNDER_THE_TOP) / ++rank];
      yield [name, 'large', Math.min(Math.max(cell.prominence - 1, 0) * 2, 1)];
    }
    const address = [cell, ...block.slice(0, 2)].find(isAddress);
    if (address) yield [name, buyerStreets.has(streetOf(address)) ? 'buyer' : 'address'];
    if ([cell, ...(address ? block : [])].some(({ folded }) => CONTACT.test(folded)))
      yield [name, 'contact'];
  }
}

/** Every name that the pages put forward, by what they say of it or where they put it. */
export function* sightingsIn(
  { cells, margins, text }: Layout,
  isPayslip: boolean
): Generator<Sighting> {
  const seller = TENANT.test(text) ? LANDLORD : SELLER;
  yield* byPlace(cells);
  for (const cell of cells) {
    yield* labelled(cell, isPayslip ? EMPLOYER : seller, isPayslip);
    yield* inSentence(cell.text, cell);
  }
  for (const margin of margins) yield* inSentence(margin);
}
