/** Each accent that stands alone, with the mark that puts it on a letter. */
export const ACCENTS: Record<string, string> = {
  '´': '\u0301',
  '`': '\u0300',
  ˆ: '\u0302',
  '^': '\u0302',
  '˜': '\u0303',
  '¨': '\u0308',
  '¸': '\u0327',
};

// After a lone "l" or "d", what looks like an accent is an apostrophe.
const LOOSE_ACCENT =
  /(?:(?<=[a-z]) (?=[ˆ¨]|`e))?(?<!\b[cdjlmnst])(´(?=e)|`(?=[aeu])|[ˆ¨](?=[aeiouı]))(.)/gi;

const REPAIRS: [RegExp, string][] = [
  [/[\u200b-\u200f\ufeff]/g, ''],
  // Leaders, rules and characters with no known meaning
  [/[._…·=*-]{4,}|(?: \.){3,}|[\uFFFD\p{Co}]/gu, ' '],
  // What TeX and some old fonts make of €
  [/(?<=\d[.,]\d\d) ?(?:e(?=$|[ ,)])|¤)/g, ' €'],
];

const OCR_REPAIRS: [RegExp, string][] = [
  // The borders of a table
  [/(?<!\S)[|[\]_—]+|[|\]_]+(?!\S)/g, ' '],
  [/(?<=\d)(?: ([.,]) ?|([.,]) )(?=\d\d(?:$| ?€))/g, '$1$2'],
  [/(?<=[$£€] ?\d{1,3}|\d,\d{3}) (?=\d\d$)/g, '.'],
  [/(?<=\d)\.(?=\d{3}\.\d\d$)/g, ','],
  [/(?<!\S)[S§](?=\d[\d,]*\.\d\d\b)/g, '$$'],
  [/(?<=\d[.,/]\d?)[Oo](?![a-z]{2})|(?<![A-Za-z])O(?=\d[\d.,/])/g, '0'],
  [/\b[T1I][O0D]TA[LI1]\b|\b[TI]ota[1I!]?(?!\w)/g, 'Total'],
];

/** Text as its writer meant it, without what fonts and OCR do to it. */
export function repaired(text: string, isScanned: boolean): string {
  return [...REPAIRS, ...(isScanned ? OCR_REPAIRS : [])]
    .reduce((result, [fault, repair]) => result.replace(fault, repair), text)
    .replace(
      LOOSE_ACCENT,
      (_, accent: string, letter: string) => letter.replace('ı', 'i') + ACCENTS[accent]
    )
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim();
}
