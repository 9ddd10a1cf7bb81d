import { Issuer } from '@docvault/protocol';

import { MONTH } from './dates';
import { BUYER, CIVILITY, COMMON_WORDS, FORMS, NOT_A_NAME, SELLER, STREET } from './wording/names';
import { TITLES } from './wording/types';
import { LEGAL_FORMS } from '../basics/legalForms';
import { fold } from '../basics/text';

const AFTER_THE_NAME = new RegExp(
  `(?:,(?! ?(?:${FORMS})\\b)| [|•·–—-] | [(#]|#| P\\.? ?O\\.? Box| \\d{3}).*`,
  'i'
);
const NOT_PART_OF_IT =
  /^(?:tax )?(?:invoice|facture|receipt) (?=\p{Lu})| (?:(?:tax )?(?:invoice|facture|receipt)|service (?:clients?|abonnés?)|customer (?:service|care)|payments?(?: center| processing)?)$/iu;
const CAPITALISED = new RegExp(
  String.raw`^(?:the )?((?:[\p{Lu}\d][\p{L}\d&'’.+-]*|\p{Ll}\p{Lu}\p{L}+)(?:,? (?:(?:of|and|&|de|du|des|la|et) )*\p{Lu}[\p{L}\d&'’.+-]*)*)`,
  'u'
);
const SENTENCE_GOES_ON =
  /(?<=\p{L}{4})\.(?: .*|$)| (?:AND (?:MAIL|SEND|RETURN)|FOR|AT|IN|OR|TO|ON|ALL RIGHTS|All [Rr]ights|All$)\b.*/u;
const UNTELLING = new Set([...LEGAL_FORMS, 'the', 'company', 'and', 'et', 'com', 'mon']);
const PLAIN_WORD = /(?<!\S)(?!(?:de|du|des|la|le|les|et|en|au|aux|of|and|for|the) )\p{Ll}{2,}/gu;
const DAY_OR_MONTH = new RegExp(`\\d\\W\\d\\d?\\W\\d|\\d\\W?${MONTH}|${MONTH}(?:\\W*\\d|$)`);
const SITE = /\.(?:com|net|org|gov|fr)(?:$|\/)/;
const MOST_WORDS = 8;
// More make a sentence.
const MOST_PLAIN_WORDS = 2;

export const wordsOf = (name: string): string[] =>
  fold(name)
    .replace(/\.com\b|[.']/g, '')
    .split(/[^a-z\d]+/)
    .filter((word, index) => word && (!UNTELLING.has(word) || (index === 0 && word.length === 2)));

/** The same for "ACME, Inc." and "Acme". */
export const keyOf = (name: string): string => wordsOf(name).join('');

function isName(text: string): boolean {
  const folded = fold(text);
  return (
    /^[\p{L}\d][\p{L}\d&'’.,!+/() -]{1,69}$/u.test(text) &&
    /[a-z]&?[a-z]/.test(folded.replace(COMMON_WORDS, ' ')) &&
    !/\d{3}|^\d+(?:,|st|nd|rd|th)? |\(s\)/.test(folded) &&
    (/\p{Lu}/u.test(text) || /^\S{4,}$/.test(text)) &&
    (text.match(PLAIN_WORD) ?? []).length <= MOST_PLAIN_WORDS &&
    folded.split(' ').length <= MOST_WORDS &&
    ![NOT_A_NAME, SELLER, BUYER, CIVILITY, STREET, ...Object.values(TITLES)].some((rule) =>
      rule.test(folded)
    ) &&
    !SITE.test(text) &&
    !DAY_OR_MONTH.test(folded)
  );
}

/** The name that a line starts with, without the address or slogan after it. */
export function nameIn(line: string | undefined): string | undefined {
  const bare = line
    ?.replace(/[®™©*"“”]/g, '')
    .replace(/^[^\p{L}\d]+/u, '')
    .replace(AFTER_THE_NAME, '')
    .replace(NOT_PART_OF_IT, '')
    .replace(/(?:[\s,;!&–—-]|(?<=\.) \d+)+$/, '');
  const name = Issuer.safeParse(bare).data;
  return name && isName(name) ? name : undefined;
}

/** The name that the rest of a sentence starts with: its words with capitals. */
export function nameOpening(words: string | undefined): string | undefined {
  return nameIn(
    CAPITALISED.exec(words?.replace(/["“”]/g, '') ?? '')?.[1]?.replace(SENTENCE_GOES_ON, '')
  );
}
