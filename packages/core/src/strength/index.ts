import { ZxcvbnFactory } from '@zxcvbn-ts/core';
import { adjacencyGraphs, dictionary } from '@zxcvbn-ts/language-common';

export const strengths = ['veryWeak', 'weak', 'fair', 'good', 'strong'] as const;
export type Strength = (typeof strengths)[number];

// Each level starts at this many guesses, as a power of ten. zxcvbn's own top score starts at 10,
// which is within reach of someone who holds the wrapped key and can guess offline.
const LEVEL_STARTS = [6, 9, 12, 16];
// The estimate runs at every keystroke, and its cost grows faster than the length.
const JUDGED_CHARACTERS = 64;
const GUESSED_FIRST = ['document', 'vault', 'docvault', 'coffre', 'fort', 'motdepasse', 'passe'];

// zxcvbn's dictionaries of ordinary words are too large to ship, so it takes a word for random
// letters, at one power of ten each. A word of seven letters is one among about 30,000.
const WORD_LIKE = /[A-Z]?[a-zà-ÿœ]{4,}/g;
const OVERRATING_PER_LETTER = 0.35;

function guessesIfWords(password: string): number {
  const letters = password.match(WORD_LIKE)?.join('').length ?? 0;
  return password.length - letters * OVERRATING_PER_LETTER;
}

export interface StrengthMeter {
  /** `email` is the user's own: a guesser knows it. */
  rate(password: string, email: string): Strength;
}

/** Building a meter indexes its word lists, so keep it. */
export function createStrengthMeter(): StrengthMeter {
  const zxcvbn = new ZxcvbnFactory({
    dictionary,
    graphs: adjacencyGraphs,
    maxLength: JUDGED_CHARACTERS,
  });
  return {
    rate(password, email) {
      const known = [email, ...email.split(/[@._+-]/), ...GUESSED_FIRST];
      const guessesLog10 = Math.min(
        zxcvbn.check(password, known).guessesLog10,
        guessesIfWords(password)
      );
      return strengths[LEVEL_STARTS.filter((start) => guessesLog10 >= start).length] ?? 'strong';
    },
  };
}
