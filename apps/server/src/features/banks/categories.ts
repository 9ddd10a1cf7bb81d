import type { Category } from '@docvault/protocol';

import { anyOf, fold } from '../../reading/basics/text';

// The first rule that fits wins, so what was bought comes before how it was paid.
const WORDS: [Category, string][] = [
  ['cash', 'retrait|dab|atm|cash withdrawal'],
  ['taxes', 'dgfip|impots?|tresor public|urssaf|taxe|hmrc|tax'],
  ['insurance', 'assurances?|mutuelle|insurance|maif|macif|maaf|matmut|axa|allianz'],
  ['energy', 'edf|engie|electricite|energies?|gaz|eaux?|energy|electric|water'],
  ['telecom', 'telecom|mobile|fibre|internet|broadband|orange|sfr|sosh'],
  ['housing', 'loyer|syndic|copropriete|rent|mortgage'],
  ['health', 'pharmacie|pharmacy|medecin|docteur|dentiste|hopital|clinique|laboratoire|opticien'],
  ['dining', 'restaurant|brasserie|bistrot?|cafe|pizzeria|creperie|deliveroo|uber ?eats'],
  ['groceries', 'supermarche|supermarket|marche|boulangerie|boucherie|epicerie|fromagerie'],
  ['groceries', 'carrefour|leclerc|auchan|intermarche|lidl|aldi|monoprix|franprix|picard'],
  ['travel', 'hotel|airbnb|booking|air france|airlines?|easyjet|ryanair'],
  ['transport', 'sncf|ratp|navigo|taxi|uber|peage|autoroutes?|parking|carburant|essence|garage'],
  ['subscriptions', 'abonnement|subscription|netflix|spotify|deezer'],
  ['shopping', 'amazon|fnac|darty|decathlon|ikea|librairie'],
  ['fees', 'frais|cotisation|commission|agios|fees?'],
  ['transfer', 'vir|virement|transfer'],
];
const RULES = WORDS.map(([category, words]) => ({ category, pattern: anyOf(words) }));

/** For a transaction that its bank gave no category. */
export function categorise(label: string, amountCents: number): Category {
  if (amountCents > 0) return 'income';
  const words = fold(label);
  return RULES.find(({ pattern }) => pattern.test(words))?.category ?? 'other';
}
