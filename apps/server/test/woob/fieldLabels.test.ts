import { expect, test } from 'vitest';

import { readableField } from '../../src/features/connectors/woob/fieldLabels';

const field = { name: 'website', type: 'choice', required: true } as const;

test('a usual label is given in both languages, and any other stays', () => {
  const labelOf = (label: string) => readableField({ ...field, label }).label;
  expect(labelOf('password')).toEqual({ en: 'Password', fr: 'Mot de passe' });
  expect(labelOf('Identifiant à 11 chiffres')).toBe('Identifiant à 11 chiffres');
  expect(labelOf('User ID (optional)')).toBe('User ID');
});

test('choices keep their values, without repeating them or offering a filler', () => {
  const choices = [
    { value: 'north.example.org', label: 'North (north.example.org)' },
    { value: '16607', label: 'South ( 16607 )' },
    { value: 'Padding', label: 'ZZ Do not use that entry ( Padding )' },
  ];
  expect(readableField({ ...field, label: 'Branch', choices }).choices).toEqual([
    { value: 'north.example.org', label: 'North' },
    { value: '16607', label: 'South' },
  ]);
});
