import { heaviest } from './weighing';
import { COUNTRIES, type Country } from './wording/countries';

/** Where a folded document seems to come from. */
export function countryOf(document: string): Country | undefined {
  const weighed = COUNTRIES.map((value) => ({
    value,
    weight: value.clues.filter((clue) => clue.test(document)).length,
  }));
  return heaviest(weighed, { enough: 1 });
}
