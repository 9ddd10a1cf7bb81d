import { limits } from '@docvault/protocol';

const LONGEST_EXTENSION = 16;

/** A device's file name, made into one that the server accepts. */
export function storableName(name: string): string {
  const characters = [...name.normalize('NFC').replace(/[/\u0000-\u001f\u007f-\u009f]/g, '_')];
  const excess = characters.length - limits.nameCharacters;
  if (excess > 0) characters.splice(limits.nameCharacters - LONGEST_EXTENSION, excess);
  return characters.join('').replace(/^\.{0,2}$/, '_');
}

/** Compares as plain text, with "scan 2" before "scan 10". */
export function sortKey(folded: string): string {
  return folded.replace(/\d+/g, (digits) => digits.padStart(12, '0'));
}
