const LIGATURES: Record<string, string> = { œ: 'oe', æ: 'ae', ß: 'ss', ø: 'o' };

/** Lower case, with no accents and one kind of apostrophe, dash and space: what rules are written for. */
export function fold(text: string): string {
  return text
    .replace(/[’‘`´]/g, "'")
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/[œæßø]/g, (letter) => LIGATURES[letter] ?? letter)
    .replace(/[\u2010-\u2015\u2212\u00ad]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Matches any of the phrases, which are patterns over folded text, as whole words. */
export function anyOf(...phrases: string[]): RegExp {
  return new RegExp(`(?<![a-z])(?:${phrases.join('|')})(?![a-z])`);
}

/** Like `anyOf`, at the end of the text only. */
export function ending(...phrases: string[]): RegExp {
  return new RegExp(`${anyOf(...phrases).source}$`);
}

/** Like `anyOf`, for the whole text. */
export function whole(...phrases: string[]): RegExp {
  return new RegExp(`^(?:${phrases.join('|')})$`);
}
