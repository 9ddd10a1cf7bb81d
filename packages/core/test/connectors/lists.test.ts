import { readFields } from '@docvault/protocol';
import { expect, test } from 'vitest';

import { countServices, searchCatalogue } from '../../src/connectors';

const services = [
  { slug: 'edf', name: 'Électricité de France', category: 'energy', confirmedLive: false },
  { slug: 'mail-laposte', name: 'Laposte.net', category: 'mailbox', confirmedLive: false },
  { slug: 'demo', name: 'Demo', category: 'bank', confirmedLive: false, trialPassword: 'demo' },
];

test.each([
  ['', ['mail-laposte', 'edf', 'demo']],
  ['  ELECTRICITE ', ['edf']],
  ['la poste', ['mail-laposte']],
  ['edf', ['edf']],
  ['boites', ['mail-laposte']],
  ['poste energy', []],
])('searching for "%s"', (query, slugs) => {
  const sections = searchCatalogue(services, query, (name) =>
    name === 'mailbox' ? 'Boîtes' : name
  );
  expect(sections.flatMap((section) => section.services.map(({ slug }) => slug))).toEqual(slugs);
});

test('stand-ins are not counted as services', () => {
  expect(countServices(services)).toEqual({ real: 2, confirmed: 0 });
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
