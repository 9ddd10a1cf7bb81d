import { LEGAL_FORMS } from '../../reading/basics/legalForms';
import { fold } from '../../reading/basics/text';

// Banks write "&" as ET, or drop it.
const IGNORED = new Set([...LEGAL_FORMS, 'et', 'and', 'com', 'fr', 'www']);
const LINKING = new Set('l d le la les de du des au aux a en the of'.split(' '));
/** What must be left of a cut name for it to tell one firm from another. */
const SHORTEST_CUT = 10;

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

/**
 * Tests whether a bank label names an issuer. The name must start and end at the edges of the label's
 * words, however it is split or glued in between; a name of several words may be cut short.
 */
export function namesIssuer(issuer: string): (label: string[]) => boolean {
  const name = wordsOf(issuer);
  const letters = name.join('');
  const enough = Math.min(letters.length, shortestCut(name));
  const wordEnds = name.map((_, index) => name.slice(0, index + 1).join('').length);
  return (label) =>
    label.some((_, start) => {
      let length = 0;
      let next = start;
      for (let word; (word = label[next]) && letters.startsWith(word, length); next++)
        length += word.length;
      if (length === 0 || length < enough) return false;
      // "Crédit Agricole Nord" is not "Crédit Agricole Sud" cut short: a cut between two words
      // counts only where no other word follows.
      const goesOn =
        /^\p{L}/u.test(label[next] ?? '') && !/^(?:cb|carte|ref|ech)$/.test(label[next] ?? '');
      return length === letters.length || !wordEnds.includes(length) || !goesOn;
    });
}
