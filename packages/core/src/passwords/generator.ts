import { Failure } from '@docvault/protocol';

export const characterClasses = {
  uppercase: 'ABCDEFGHIJKLMNOPQRSTUVWXYZ',
  lowercase: 'abcdefghijklmnopqrstuvwxyz',
  digits: '0123456789',
  // No quote, backslash, space or angle bracket, which many sign-up forms refuse.
  symbols: '!#$%&*+-=?@^_',
} as const;

export type CharacterClass = keyof typeof characterClasses;

export const generatedLength = { min: 8, max: 64 } as const;

export interface Recipe {
  length: number;
  classes: CharacterClass[];
}

export const defaultRecipe: Recipe = {
  length: 20,
  classes: ['uppercase', 'lowercase', 'digits', 'symbols'],
};

type RandomBytes = (count: number) => Uint8Array;

function draw(alphabet: string, length: number, randomBytes: RandomBytes): string[] {
  // Bytes past the last whole multiple of the alphabet would favour its first characters.
  const unbiasedBelow = 256 - (256 % alphabet.length);
  const characters: string[] = [];
  while (characters.length < length)
    for (const byte of randomBytes(length - characters.length))
      if (byte < unbiasedBelow) characters.push(alphabet.charAt(byte % alphabet.length));
  return characters;
}

/** Every password of that length which holds each chosen class is equally likely. */
export function generatePassword({ length, classes }: Recipe, randomBytes: RandomBytes): string {
  if (!Number.isInteger(length) || length < generatedLength.min || length > generatedLength.max)
    throw new Failure('badPasswordLength');
  if (classes.length === 0) throw new Failure('noCharacterClass');
  const chosen = [...new Set(classes)].map((name) => characterClasses[name]);
  // Planting one character of each class would over-represent the small classes, so draw again.
  for (;;) {
    const characters = draw(chosen.join(''), length, randomBytes);
    if (chosen.every((members) => characters.some((character) => members.includes(character))))
      return characters.join('');
  }
}
