import { splitName } from '@docvault/protocol';

import { fold } from '../../basics/text';

/** Compares as plain text, with "scan 2" before "scan 10", and "scan.pdf" before "scan (2).pdf". */
export function sortKey(folded: string): string {
  return splitName(folded)
    .join('\0')
    .replace(/\d+/g, (digits) => digits.padStart(20, '0'));
}

/** Tests a folded name for every typed word. */
export function hasWords(typed: string): (folded: string) => boolean {
  const words = fold(typed).split(/\s+/);
  return (folded) => words.every((word) => folded.includes(word));
}
