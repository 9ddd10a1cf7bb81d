import { z } from 'zod';

import { limits } from './limits';

export const isBlankName = (name: string): boolean =>
  /^[\s\p{Default_Ignorable_Code_Point}\u2800]*$/u.test(name);
const isDots = (name: string): boolean => name === '.' || name === '..';

/** The name of a file or folder, as it is stored. */
export const ItemName = z
  .string()
  .max(4 * limits.nameCharacters, `At most ${limits.nameCharacters} characters`)
  // Half of a surrogate pair, left by cutting a name short, cannot be written as UTF-8.
  .overwrite((name) => name.replace(/[\ud800-\udfff]/gu, '\ufffd'))
  .normalize('NFC')
  .refine((name) => !isBlankName(name), 'A name is needed')
  .refine(
    (name) => [...name].length <= limits.nameCharacters,
    `At most ${limits.nameCharacters} characters`
  )
  .refine(
    (name) => !/[/\u0000-\u001f\u007f-\u009f]/.test(name),
    'A name cannot hold "/" or a control character'
  )
  .refine((name) => !isDots(name), 'A name cannot be "." or ".."');

/** Two names with the same key cannot be in one folder. */
export const nameKey = (name: string): string => name.normalize('NFC').toLowerCase();

/** The extension has its dot, or is empty. */
export function splitName(name: string): [stem: string, extension: string] {
  const extension = /(\.tar)?\.[^.\s]{1,16}$/i.exec(name.slice(1))?.[0] ?? '';
  return [name.slice(0, name.length - extension.length), extension];
}

/** Puts `suffix` before the extension, and shortens the rest if the name would be too long. */
export function suffixedName(name: string, suffix: string): string {
  const [stem, extension] = splitName(name);
  const ending = suffix + extension;
  return [...stem].slice(0, limits.nameCharacters - [...ending].length).join('') + ending;
}

export function numberedName(name: string, number: number): string {
  return number === 1 ? name : suffixedName(name, ` (${number})`);
}

/** Makes a valid name of text that nobody can be asked to correct, such as a mail attachment's. */
export function tidyName(text: string): string {
  const name = text
    .normalize('NFC')
    .replace(/[/\p{Cc}\p{Cs}]/gu, '_')
    .trim();
  return isBlankName(name) || isDots(name) ? '_' : suffixedName(name, '');
}
