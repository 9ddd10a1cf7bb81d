import { Issuer } from '@docvault/protocol';

import { datesIn } from './dates';
import { INVOICE_WORDS } from './kind';
import { LEGAL_FORMS } from '../basics/legalForms';
import { anyOf, fold } from '../basics/text';
import { neighbour, textOf, type Cell, type Line } from '../layout/lines';

// The weight of each sign that a name is the seller's. None but the first two is enough alone.
const WEIGHT = { labelled: 5, legalNotice: 4, website: 2, letterhead: 2, legalForm: 1, address: 1 };
const ENOUGH = 3;
type Sign = keyof typeof WEIGHT;

const SELLER =
  /^(?:vendeur|vendu par|[ée]metteur|[ée]mis par|fournisseur|prestataire|seller|sold by|supplier|vendor|(?:bill(?:ed)? |invoice |receipt )?from|issued by|verk[äa]ufer|lieferant|rechnungsersteller)\s*(?::\s*(.*)|$)/i;
const SELLER_IN_SENTENCE =
  /(?:(?:receipt|invoice) from|payable to|à l['’]ordre de|vendu par|sold by)\s*:?\s+(.+)/i;
const BUYER =
  /^(?:(?:bill(?:ed)?|ship(?:ped)?|sold|invoice(?:d)?|deliver(?:ed)?) to\b.*|to|client|customer|buyer|acheteur|destinataire|titulaire.*|factur[e]+r? a|adressee? a|adresse de (?:facturation|livraison)|(?:billing|shipping|delivery) address|kaufer.*|kunde) ?(?::.*)?$/;
const LEGAL_NOTICE =
  /^(.{2,60}?)[\s,–—-]+(?:(?:S\.?A\.?(?:S\.?U?|R\.?L\.?)?|EURL|SNC|SCA|soci[ée]t[ée] [\p{L} ]{5,40}?)[\s,–—-]+(?:au capital|RCS|SIRE[NT])|au capital|(?:is )?(?:a company )?registered in)/iu;
const NAMELESS_NOTICE = /^(?:[a-z.]{2,8} )?au capital/;
const FORMS = LEGAL_FORMS.map((form) => [...form].join('\\.?')).join('|');
const WITH_LEGAL_FORM = new RegExp(
  `^(.{2,50}?,? (?:${FORMS})\\.?|(?:sarl|sas|sasu|eurl|sci) [^,|–-]{2,40}?)(?:$|\\s*[,|•·]|\\s[–-]\\s)`,
  'i'
);
const AFTER_THE_NAME = new RegExp(`,(?! ?(?:${FORMS})\\b).*`, 'i');
const NOT_A_NAME = anyOf(
  'page|date|total|client|customer|numero|number|no|n°|ref|reference|tel|tva|vat|iban|bic|siret|rcs|capital',
  'rue|avenue|boulevard|street|road|cedex|monsieur|madame|mr|mrs|mme|m|bonjour|hello|merci|thanks?',
  'votre|vos|your|original|duplicata|copy|paid|payee?|description|designation|details|information|eur|usd|gbp'
);
const MAIL_HOSTS = /^(?:gmail|yahoo|outlook|hotmail|icloud|wanadoo|laposte|example)$/;
const POSTCODE =
  /(?:^|[,-] ?|\b[A-Z]{1,2} )\d{4,5}(?: ?[A-Z]{2})? \p{Lu}|\b\d{5}\b|\b[A-Z]{1,2}\d\w? \d[A-Z]{2}\b/u;
const BLOCK_LINES = 3;

function isName(text: string): boolean {
  const folded = fold(text);
  return (
    /^[\p{L}\d][\p{L}\p{M}\d&'’.,!+() -]{1,59}$/u.test(text) &&
    /[a-z]{2}/.test(folded) &&
    !/\d{3}|^\d+,? /.test(folded) &&
    folded.split(' ').length <= 7 &&
    !NOT_A_NAME.test(folded) &&
    !SELLER.test(text) &&
    !BUYER.test(folded) &&
    !INVOICE_WORDS.test(folded) &&
    datesIn(folded).length === 0
  );
}

/** The same for "ACME, Inc." and "Acme". */
function keyOf(name: string): string {
  const words = fold(name)
    .replaceAll('.', '')
    .split(/[^a-z\d]+/);
  return words.filter((word) => !LEGAL_FORMS.includes(word)).join('');
}

/** The next few cells of a column, down (1) or up (-1). */
function blockFrom(lines: Line[], index: number, cell: Cell, direction: 1 | -1): Cell[] {
  const block: Cell[] = [];
  let next = neighbour(lines, index, cell, direction);
  while (next && block.push(next.cell) < BLOCK_LINES)
    next = neighbour(lines, next.index, next.cell, direction);
  return block;
}

function* signsIn(lines: Line[]): Generator<[string | undefined, Sign | 'buyer']> {
  for (const [index, line] of lines.entries())
    for (const [column, cell] of line.cells.entries()) {
      const block = (): Cell[] => blockFrom(lines, index, cell, 1);
      const seller = SELLER.exec(cell.text);
      if (seller) {
        const beside = line.cells[column + 1];
        const named = [
          ...(beside && !BUYER.test(beside.folded) && cell.text.endsWith(':') ? [beside] : []),
          ...block(),
        ];
        yield [seller[1] || named.find(({ text }) => isName(text))?.text, 'labelled'];
      }
      if (BUYER.test(cell.folded))
        for (const text of [cell.text.split(':')[1], ...block().map(({ text }) => text)])
          yield [text, 'buyer'];
      yield [SELLER_IN_SENTENCE.exec(cell.text)?.[1], 'labelled'];
      yield [LEGAL_NOTICE.exec(cell.text)?.[1]?.split(/ [–—|•-] |, /)[0], 'legalNotice'];
      if (NAMELESS_NOTICE.test(cell.folded))
        yield [
          blockFrom(lines, index, cell, -1).find(({ text }) => isName(text))?.text,
          'legalNotice',
        ];
      yield [WITH_LEGAL_FORM.exec(cell.text)?.[1], 'legalForm'];
      if (line.page === 1 && isName(cell.text) && block().some(({ text }) => POSTCODE.test(text)))
        yield [cell.text, 'address'];
    }
  const top = lines.slice(0, 3).flatMap(({ cells }) => cells);
  yield [top.find(({ text }) => isName(text))?.text, 'letterhead'];
}

export function readIssuer(lines: Line[]): string | null {
  const sites = [
    ...textOf(lines).matchAll(
      /(?:www\.|@|\/\/)(?:[a-z\d-]+\.)*?([a-z\d-]{2,})\.(?:co\.uk|[a-z]{2,4})(?![a-z.]*[a-z])/g
    ),
  ]
    .map(([, site = '']) => site.replaceAll('-', ''))
    .filter((site) => !MAIL_HOSTS.test(site));
  const names = new Map<string, { name: string; signs: Set<Sign | 'buyer'> }>();
  for (const [text, sign] of signsIn(lines)) {
    const name = Issuer.safeParse(text?.replace(AFTER_THE_NAME, '')).data;
    const key = name && isName(name) && keyOf(name);
    if (!key) continue;
    const known = names.get(key) ?? { name, signs: new Set() };
    known.signs.add(sign);
    if (sites.some((site) => site === key || (site.length > 3 && key.startsWith(site))))
      known.signs.add('website');
    names.set(key, known);
  }
  const [best, second] = [...names.values()]
    .map(({ name, signs }) => ({
      name,
      score: [...signs].reduce((sum, sign) => sum + (sign === 'buyer' ? -4 : WEIGHT[sign]), 0),
    }))
    .sort((a, b) => b.score - a.score);
  return best && best.score >= ENOUGH && best.score > (second?.score ?? 0) ? best.name : null;
}
