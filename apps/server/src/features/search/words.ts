import { fold } from '../../reading/basics/text';

/** In lower case and without accents. A run of letters or digits that is too long counts as several. */
export const wordsOf = (text: string): string[] => fold(text).match(/[\p{L}\p{N}]{1,64}/gu) ?? [];

export function startsAWord(text: string, sought: string[]): boolean {
  return wordsOf(text).some((word) => sought.some((start) => word.startsWith(start)));
}

/** The first line of `text`, or piece of a long one, that has one of the sought words. */
export function snippetOf(text: string, sought: string[]): string {
  for (const [piece] of text.matchAll(/\S.{0,159}(?=\s|$)|\S{160}/gu))
    if (startsAWord(piece, sought)) return piece.replace(/\s+/g, ' ').trim();
  return '';
}
