import { amountsIn } from './money';
import { heaviest, weigh } from './weighing';
import {
  BOILERPLATE_FILES,
  CREDIT_NOTE,
  MENTION,
  SELF_BILLED,
  TITLES,
  VOCABULARY,
  type Genre,
} from './wording/types';
import type { Hints } from '../basics/reading';
import { fold } from '../basics/text';
import type { Cell, Layout } from '../layout/layout';

const WEIGHTS = {
  mainTitle: 3.5,
  title: 2,
  heading: 1.5,
  term: 1,
  total: 2.5,
  hinted: 1.5,
  noAmounts: -4,
};
const ENOUGH = 3;
// Quotes, premium notices and tax bills share an invoice's words, which must not outweigh their titles.
const INVOICE_TERM_SHARE = 0.5;
const MOST_TERMS = 9;
const LONGEST_TITLE = 70;
const TOP_ROWS = 4;
const LARGE = 1.15;

const GENRES = Object.keys(TITLES) as Genre[];
const CREDIT_TITLE = new RegExp(
  `^(?:votre |your )?(?:${CREDIT_NOTE})(?:$| ?[:#(/-]| (?:n[o°r]?|number|du|sur)\\b| [a-z-]*\\d)`
);

const genreNamedBy = (folded: string): Genre | undefined =>
  GENRES.find((genre) => TITLES[genre].test(folded));

const standsOut = ({ row, prominence }: Cell): boolean => row < TOP_ROWS || prominence > LARGE;

/** The short pieces of the first page that name a genre, the largest first. */
function titlesOf({ cells }: Layout): Cell[] {
  return cells
    .filter(
      (cell) => cell.page === 1 && cell.folded.length <= LONGEST_TITLE * (standsOut(cell) ? 2 : 0.6)
    )
    .filter(({ folded }) => {
      const genre = genreNamedBy(folded);
      return genre && !MENTION.test(folded.slice(0, folded.search(TITLES[genre])));
    })
    .sort((a, b) => Math.round(b.size) - Math.round(a.size));
}

export function isCreditNote(layout: Layout): boolean {
  const title = titlesOf(layout).find(({ folded }) => TITLES.invoice.test(folded))?.folded ?? '';
  return CREDIT_TITLE.test(title) && !SELF_BILLED.test(title);
}

const wordsOfName = (fileName: string): string =>
  fold(fileName.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2').replace(/[_.+-]/g, ' '));

/** A document is what its titles and its words, on the whole, say it is. */
export function genreOf(layout: Layout, hasTotal: boolean, hints: Hints): Genre | undefined {
  const titles = titlesOf(layout);
  const mainTitle = titles.find(standsOut);
  const fileName = wordsOfName(hints.fileName ?? '');
  const hinted = genreNamedBy(fileName) ?? genreNamedBy(fold(hints.subject ?? ''));
  const weighed = GENRES.map((genre) => {
    const own = titles.filter(({ folded }) => genreNamedBy(folded) === genre);
    const isInvoice = genre === 'invoice';
    const terms = VOCABULARY[genre].filter((term) => term.test(layout.text)).length;
    const weight = weigh(WEIGHTS, {
      mainTitle: mainTitle && own.includes(mainTitle),
      title: own.some(standsOut),
      heading: own.length > 0,
      term: Math.min(terms, MOST_TERMS) * (isInvoice ? INVOICE_TERM_SHARE : 1),
      total: hasTotal && (isInvoice || (genre === 'quote' && own.some(standsOut))),
      hinted: genre === hinted,
      noAmounts: isInvoice && amountsIn(layout.text).length === 0,
    });
    return { value: genre, weight: genre === 'boilerplate' && hasTotal ? 0 : weight };
  });
  // Terms of insurance are full of its words, and are terms all the same.
  if (mainTitle && !hasTotal && genreNamedBy(mainTitle.folded) === 'boilerplate')
    return 'boilerplate';
  const isNamedTerms =
    (genreNamedBy(fileName) ?? (BOILERPLATE_FILES.test(fileName) && 'boilerplate')) ===
    'boilerplate';
  return heaviest(weighed, { enough: ENOUGH }) ?? (isNamedTerms ? 'boilerplate' : undefined);
}
