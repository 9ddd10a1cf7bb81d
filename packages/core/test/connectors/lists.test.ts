import { readFields } from '@docvault/protocol';
import { expect, test } from 'vitest';

import { countServices, searchCatalogue, typingBetween } from '../../src/connectors';

const services = [
  { slug: 'edf', name: 'Électricité de France', category: 'energy', confirmedLive: false },
  { slug: 'mail-laposte', name: 'Laposte.net', category: 'mailbox', confirmedLive: false },
  { slug: 'demo', name: 'Demo', category: 'bank', confirmedLive: false, trialPassword: 'demo' },
  { slug: 'site-caf', name: 'CAF', category: 'public', rank: 20 },
  {
    slug: 'site-ameli',
    name: 'Ameli',
    category: 'public',
    rank: 2,
    aliases: ['sécu'],
    otherWay: 'woob-ameli',
  },
  { slug: 'woob-ameli', name: 'Ameli', category: 'public' },
  { slug: 'woob-lcl', name: 'LCL', category: 'bank', needs: 'woob' },
  { slug: 'website', name: 'Another website', category: 'retail' },
];

test.each([
  ['', ['site-ameli', 'demo', 'mail-laposte', 'site-caf', 'edf', 'woob-lcl']],
  ['Secu', ['site-ameli']],
  ['ameli', ['site-ameli']],
  ['  ELECTRICITE ', ['edf']],
  ['la poste', ['mail-laposte']],
  ['edf', ['edf']],
  ['boites', ['mail-laposte']],
  ['poste energy', []],
])('searching for "%s"', (query, slugs) => {
  const sections = searchCatalogue(services, { query }, (name) =>
    name === 'mailbox' ? 'Boîtes' : name
  );
  expect(sections.flatMap((section) => section.services.map(({ slug }) => slug))).toEqual(slugs);
});

test('only what can be connected is counted, once, and no stand-in', () => {
  expect(countServices(services)).toEqual({ listed: 4, confirmed: 0 });
});

test('a form trims all but passwords, fills in defaults, and names each problem', () => {
  const fields = [
    { name: 'login', type: 'email', required: true },
    { name: 'password', type: 'password', required: true },
    { name: 'port', type: 'number', required: true, defaultValue: '993' },
    { name: 'region', type: 'choice', required: false, choices: [{ value: 'north' }] },
  ];
  expect(readFields(fields, { login: ' a@example.org ', password: ' é ', extra: 'x' })).toEqual({
    values: { login: 'a@example.org', password: ' é ', port: '993', region: '' },
    problems: {},
  });
  expect(readFields(fields, { login: 'a', port: '9x', region: 'south' }).problems).toEqual({
    login: 'notEmail',
    password: 'required',
    port: 'notNumber',
    region: 'notChoice',
  });
});

test.each([
  [' www.example.fr ', 'https://www.example.fr'],
  ['HTTP://example.fr/compte?a=1', 'https://example.fr/compte?a=1'],
  ['localhost:8080', 'http://localhost:8080'],
  ['https://127.0.0.1:8443/', 'https://127.0.0.1:8443/'],
  ['http://127.0.0.1.example.fr', 'https://127.0.0.1.example.fr'],
  ['EDF', undefined],
  ['me@example.fr', undefined],
  ['file:///etc/hosts', undefined],
  ['ftp://example.fr', undefined],
])('a website typed as "%s"', (typed, url) => {
  const field = { name: 'url', type: 'text', format: 'url', required: true };
  expect(readFields([field], { url: typed })).toEqual(
    url
      ? { values: { url }, problems: {} }
      : { values: expect.anything(), problems: { url: 'notWebsite' } }
  );
});

test.each([
  ['ab', 'abé', 0, 'é'],
  ['a🔑c', 'ac', 2, 'c'],
  ['abc', '', 3, ''],
])('typing from "%s" to "%s"', (before, after, erase, text) => {
  expect(typingBetween(before, after)).toEqual({ kind: 'type', erase, text });
});
