import { datesIn, MONTH } from './dates';
import { withHalves } from './labels';
import { CURRENCY } from './money';
import { TIMING, type Role, type Rules } from './wording/sums';

const CURRENCY_NOTE = new RegExp(`(?:(?<![a-z])(?:en|in) )?${CURRENCY}`, 'g');
const PERIOD = new RegExp(`(?: (?:de|d|for|pour))? ${MONTH}(?: \\d{4})?`, 'g');

/** Leaves only the words that say what a sum is: no currency, date, rate or punctuation. */
export function wordingOf(label: string): string {
  return datesIn(label)
    .reduceRight((text, { start, end }) => text.slice(0, start) + text.slice(end), label)
    .replace(PERIOD, ' ')
    .replace(/\d+ (?:article|item)\(?s?/, ' ')
    .replace(CURRENCY_NOTE, ' ')
    .replace(/\b(?:t\.t\.c|t\.v\.a|h\.t)\b/g, (initials) => initials.replaceAll('.', ''))
    .replace(/[^a-z]+/g, ' ')
    .trim();
}

export function roleOf(label: string, rules: Rules): Role | undefined {
  const lastSentence = label.replace(/.*[a-z]{3}[.!] (?=[a-z]+ [a-z])/, '');
  const wordings = [...withHalves(lastSentence), lastSentence.replace(/\(.*?\)/g, '')]
    .map(wordingOf)
    // A lone letter is a footnote's mark, an icon or a speck.
    .flatMap((wording) => [wording, wording.replace(/^(?:[a-z] )+|(?: [a-z])+$/g, '')])
    .flatMap((wording) => [
      wording,
      wording.replace(TIMING, ''),
      wording.replace(/ (?:le|au|avant le)$/, ''),
    ]);
  const distinct = [...new Set(wordings)];
  return rules.find(([, rule]) => distinct.some((wording) => rule.test(wording)))?.[0];
}
