import { LEGAL_FORMS } from '../../reading/basics/legalForms';
import { fold } from '../../reading/basics/text';

// Banks write "&" as ET, or drop it.
const IGNORED = new Set([...LEGAL_FORMS, 'et', 'and', 'com', 'fr', 'www']);
const LINKING = new Set('l d le la les de du des au aux a en the of'.split(' '));
/** What must be left of a cut name for it to tell one firm from another. */
const SHORTEST_CUT = 10;
/** What banks write around a payee's name. */
const BANK_WORDS = new Set(
  (
    'cb carte card x prlv prelevement sepa vir virement inst recu emis paiement payment achat du de ' +
    'le par direct debit avoir remboursement remb refund ref ech id mdt rum ics lib motif facture votre'
  ).split(' ')
);
export const LOOSEST_NAMING = 2;

/** The words of a name or a label. Digits glued to letters make a word of their own. */
export function wordsOf(text: string): string[] {
  const undotted = fold(text)
    .replace(/\bs\.a r\.l\b/, 'sarl')
    .replace(/(?<![a-z])(?:[a-z]\.){2,}(?:[a-z](?![a-z]))?/g, (initials) =>
      initials.replaceAll('.', '').concat(' ')
    );
  return (undotted.match(/\p{L}+|\d+/gu) ?? []).filter((word) => !IGNORED.has(word));
}

/** How many letters of the name a label must keep: into its second telling word. */
function shortestCut(name: string[]): number {
  const [, second] = name.flatMap((word, index) => (LINKING.has(word) ? [] : [index]));
  if (second === undefined) return Infinity;
  return Math.max(SHORTEST_CUT, name.slice(0, second).join('').length + 2);
}

/** How many words in a row, from `index` on or back, could belong to the payee's name. */
function nameWordsFrom(label: string[], index: number, step: 1 | -1): number {
  const word = label[index] ?? '';
  return /^\p{L}/u.test(word) && !BANK_WORDS.has(word)
    ? 1 + nameWordsFrom(label, index + step, step)
    : 0;
}

/**
 * Tells how far a bank label is from naming an issuer: 0 if the payee has that name and no more,
 * up to `LOOSEST_NAMING` as it has other words too, and Infinity if it does not hold the name.
 *
 * The name must start and end at the edges of the label's words, however it is split or glued in
 * between; a name of several words may be cut short.
 */
export function distanceToIssuer(issuer: string): (label: string[]) => number {
  const name = wordsOf(issuer);
  const letters = name.join('');
  const enough = Math.min(letters.length, shortestCut(name));
  const wordEnds = name.map((_, index) => name.slice(0, index + 1).join('').length);

  function distanceAt(label: string[], start: number): number {
    let length = 0;
    let next = start;
    for (let word; (word = label[next]) && letters.startsWith(word, length); next++)
      length += word.length;
    if (length === 0 || length < enough) return Infinity;
    const following = nameWordsFrom(label, next, 1);
    // "Crédit Agricole Nord" is not "Crédit Agricole Sud" cut short: a cut between two words
    // counts only where no other word follows.
    if (length < letters.length && wordEnds.includes(length) && following > 0) return Infinity;
    return Math.min(nameWordsFrom(label, start - 1, -1) + following, LOOSEST_NAMING);
  }

  return (label) =>
    label.reduce((least, _, start) => Math.min(least, distanceAt(label, start)), Infinity);
}
