import { fold } from '../../reading/basics/text';

/** In lower case and without accents. A run of letters or digits that is too long counts as several. */
export const wordsOf = (text: string): string[] => fold(text).match(/[\p{L}\p{N}]{1,64}/gu) ?? [];

/** By code unit, 1 for the common spaces and signs that no word goes across. */
export const ENDS_A_WORD = Uint8Array.from({ length: 2 ** 16 }, (_, unit) =>
  Number(/[\t-\r -/:-@[-`{-~\xa0\u2010-\u201f]/.test(String.fromCharCode(unit)))
);

export function startsAWord(text: string, sought: string[]): boolean {
  const folded = fold(text);
  // Most texts fail this, which costs far less than cutting them into words.
  if (!sought.some((start) => folded.includes(start))) return false;
  return wordsOf(text).some((word) => sought.some((start) => word.startsWith(start)));
}

/** The first line of `text`, or piece of a long one, that has one of the sought words. */
export function snippetOf(text: string, sought: string[]): string {
  for (const [piece] of text.matchAll(/\S.{0,159}(?=\s|$)|\S{160}/gu))
    if (startsAWord(piece, sought)) return piece.replace(/\s+/g, ' ').trim();
  return '';
}
