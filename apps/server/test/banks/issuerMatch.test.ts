import { expect, test } from 'vitest';

import { distanceToIssuer, wordsOf } from '../../src/features/banks/issuerMatch';
import { cases } from '../fixtures/bank-labels.json';

const more = [
  { issuer: 'Amazon EU S.à r.l.', label: 'CB AMAZON EU SARL 12/03', matches: true },
  { issuer: 'E.D.F.', label: 'PRLV EDF CLIENTS', matches: true },
  { issuer: 'Coolblue B.V.', label: 'IDEAL COOLBLUE', matches: true },
  { issuer: 'Amazon Web Services, Inc.', label: 'CARTE AMAZON WEB SERVI CB*0412', matches: true },
  { issuer: 'Banque Populaire Nord', label: 'PRLV BANQUE POPULAIRE SUD', matches: false },
  { issuer: 'Boulangerie Martin', label: 'CB BOULANGERIE 12/03', matches: false },
  { issuer: 'Free Mobile', label: 'PRLV FREE TELECOM', matches: false },
  { issuer: 'SAS', label: 'PRLV SEPA IKOULA SAS', matches: false },
];

test.each([...cases, ...more])('$issuer in $label: $matches', ({ issuer, label, matches }) => {
  expect(distanceToIssuer(issuer)(wordsOf(label)) < Infinity).toBe(matches);
});
