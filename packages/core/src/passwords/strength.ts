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
      const { guessesLog10 } = zxcvbn.check(password, known);
      return strengths[LEVEL_STARTS.filter((start) => guessesLog10 >= start).length] ?? 'strong';
    },
  };
}
