import { fold } from '../basics/text';

const WORD = /([\p{L}\p{N}\p{M}]+)/u;
/** Words and gaps: before the first match, and in all. */
const SHOWN = { before: 8, all: 60 };

export const wordsOf = (text: string): string[] =>
  fold(text)
    .split(WORD)
    .filter((_, index) => index % 2);

/** Tests whether every typed word starts a word of a text, as the server does. */
export function startsWords(typed: string): (text: string) => boolean {
  const sought = wordsOf(typed);
  return (text) => {
    const folded = fold(text);
    if (sought.length === 0 || !sought.every((start) => folded.includes(start))) return false;
    const words = wordsOf(folded);
    return sought.every((start) => words.some((word) => word.startsWith(start)));
  };
}

export interface Piece {
  text: string;
  isMatch: boolean;
}

/** A line that starts shortly before the first match, so that a narrow row still shows it. */
export function excerptOf(text: string, typed: string): Piece[] {
  const sought = wordsOf(typed);
  const isMatch = (part: string): boolean => sought.some((start) => fold(part).startsWith(start));
  const parts = text.replace(/\s+/g, ' ').split(WORD);
  const start = Math.max(parts.findIndex(isMatch) - SHOWN.before, 0);
  const pieces: Piece[] = [{ text: start > 1 ? '…' : '', isMatch: false }];
  for (const part of parts.slice(start, start + SHOWN.all)) {
    const last = pieces.at(-1);
    if (last?.isMatch === isMatch(part)) last.text += part;
    else pieces.push({ text: part, isMatch: isMatch(part) });
  }
  return pieces.filter(({ text }) => text);
}
