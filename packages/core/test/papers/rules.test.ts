import { DAY } from '@docvault/protocol';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { totalBalances, withDays } from '../../src/banks';
import {
  createPaperFinder,
  expiryOf,
  newInvoices,
  parseAmount,
  readForm,
  totalsOf,
  withMonths,
} from '../../src/papers';

test.each([
  ['1 234,56', 123456],
  ['1,234.56', 123456],
  ['1.234,56', 123456],
  ["1'234.5", 123450],
  ['1,234', 123400],
  ['12€50', 1250],
  [' 12,5 € ', 1250],
  ['$8', 800],
  ['-8 EUR', -800],
  ['−0,99', -99],
  [',5', 50],
  ['12.', 1200],
  ['0', 0],
  ['', undefined],
  ['€', undefined],
  ['twelve', undefined],
  ['1,2,3', undefined],
  ['0.125', undefined],
  ['1.234.56', undefined],
  ['1e3', undefined],
  ['9'.repeat(20), undefined],
])('the typed amount %j is %s', (typed, cents) => {
  expect(parseAmount(typed)).toBe(cents);
});

test('an amount as any locale writes it reads back the same', () => {
  const locale = fc.constantFrom('fr-FR', 'fr-CH', 'en-GB', 'en-DE', 'en-SE');
  fc.assert(
    fc.property(fc.integer({ min: -1e12, max: 1e12 }), locale, (cents, locale) => {
      expect(parseAmount((cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 }))).toBe(
        cents
      );
    }),
    { seed: 1 }
  );
});

test('a form gives only what changed, or names its faults', () => {
  const paper = {
    type: 'tax',
    title: null,
    issuer: null,
    amountCents: 500,
    currency: 'EUR',
    issuedOn: '2026-05-02',
    expiresOn: null,
  };
  const form = { ...paper, title: '', issuer: ' ', amount: '5,00', currency: 'eur' };
  expect(readForm(paper, form)).toEqual({ changes: {}, faults: [] });
  expect(readForm(paper, { ...form, amount: '' }).changes).toEqual({ amountCents: null });
  const wrong = {
    ...form,
    issuer: 'x'.repeat(256),
    amount: 'five',
    currency: '€',
    expiresOn: '2026-05-01',
  };
  expect(readForm(paper, wrong).faults).toEqual(['issuer', 'amount', 'currency', 'expiresOn']);
});

test('a paper expires soon within 60 days, and is good on its last day', () => {
  const days = [null, '2026-12-31', '2027-01-01', '2027-03-02', '2027-03-03'];
  expect(days.map((expiresOn) => expiryOf({ expiresOn }, '2027-01-01'))).toEqual([
    undefined,
    'expired',
    'soon',
    'soon',
    undefined,
  ]);
});

test('new invoices are the recent ones that arrived this week, and not a first run’s history', () => {
  const createdAt = '2027-01-06T09:00:00.000Z';
  const [old, recent] = ['2026-11-20', '2026-12-20'].map((issuedOn) => ({
    type: 'invoice',
    issuedOn,
    createdAt,
  }));
  const papers = [old, recent, { type: 'identity', issuedOn: null, createdAt }];
  expect(newInvoices(papers, Date.parse(createdAt) + 7 * DAY)).toEqual([recent]);
  expect(newInvoices(papers, Date.parse(createdAt) + 7 * DAY + 1)).toEqual([]);
});

const [card, march, refund, cloud] = [
  { type: 'identity', title: 'Carte d’identité', issuedOn: null, expiresOn: '2027-02-01' },
  { issuer: 'Électricité Sud', amountCents: 1999, issuedOn: '2026-03-05', slug: 'imap' },
  { issuer: 'ELECTRICITE SUD', amountCents: -500, issuedOn: '2026-03-01' },
  { issuer: 'Nimbus', amountCents: 9919, currency: 'USD', issuedOn: '2025-12-31' },
].map((fields) => ({
  ...{ type: 'invoice', fileName: 'scan_01.pdf', amountCents: null, currency: 'EUR' },
  createdAt: '2027-01-06T09:00:00.000Z',
  ...fields,
}));
const finder = createPaperFinder([cloud, refund, card, march], ({ type }) => [type]);

test.each([
  [{}, [card, march, refund, cloud]],
  [{ text: ' sud, ÉLEC ' }, [march, refund]],
  [{ text: "d'identite" }, [card]],
  [{ text: '19,99 €' }, [march]],
  [{ text: 'invoice 2025' }, [cloud]],
  [{ text: 'lectricite' }, []],
  [{ text: '(.*' }, [card, march, refund, cloud]],
  [{ issuer: 'Électricité Sud', year: '2026' }, [march, refund]],
  [{ type: 'invoice', slug: 'imap' }, [march]],
])('the search %j finds its papers, latest first', (search, found) => {
  expect(finder.find(search)).toEqual(found);
});

test('a list has its months, its totals, and only the filters that would find something', () => {
  const all = finder.find({});
  const rows = ['soon', card, '2026-03', march, refund, '2025-12', cloud];
  expect(withMonths(all, '2027-01-06')).toEqual(rows);
  expect(totalsOf(all)).toEqual([
    { currency: 'USD', amountCents: 9919 },
    { currency: 'EUR', amountCents: 1499 },
  ]);
  expect(finder.valuesOf('issuer', { issuer: 'Nimbus' })).toEqual(['Électricité Sud', 'Nimbus']);
  expect(finder.valuesOf('year', { issuer: 'Nimbus' })).toEqual(['2025']);
});

test('open accounts add up within each currency, and transactions group by day', () => {
  const accounts = [
    ['USD', 5],
    ['EUR', 100],
    ['EUR', -30],
    ['EUR', 999, true],
  ].map(([currency, balanceCents, closed]) => ({ currency, balanceCents, closed }));
  expect(totalBalances(accounts)).toEqual([
    { currency: 'EUR', amountCents: 70 },
    { currency: 'USD', amountCents: 5 },
  ]);
  const [a, b, c] = ['2026-02-02', '2026-02-02', '2026-02-01'].map((date) => ({ date }));
  expect(withDays([a, b, c])).toEqual([a.date, a, b, c.date, c]);
});
