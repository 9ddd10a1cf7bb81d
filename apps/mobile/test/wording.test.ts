import { deviceErrors, errorStatus, Failure, GiB, MiB } from '@docvault/protocol';

import { en } from '~/locales/en';
import { fr } from '~/locales/fr';
import { describeCode, describeError, t } from '~/services/i18n';
import { usePreferences } from '~/stores/preferences';
import { formatDate, formatMoney, formatSize } from '~/utils/format';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'US' }],
}));

const plain = (text: string) => text.replace(/\s/g, ' ');

function placeholders(tree: object, path = ''): Record<string, string[]> {
  return Object.assign(
    {},
    ...Object.entries(tree).map(([key, value]) =>
      typeof value === 'string'
        ? { [path + key]: (value.match(/%\{(?!count)\w+\}/g) ?? []).sort() }
        : placeholders(value, `${path}${key}.`)
    )
  );
}

test('French has the same texts as English, with the same placeholders', () => {
  expect(placeholders(fr)).toEqual(placeholders(en));
});

test('every failure that a user can meet has a text, and nothing else leaks to the screen', () => {
  usePreferences.setState({ language: 'en' });
  const { unknown } = en.errors;
  const codes = [...Object.keys(errorStatus), ...deviceErrors];
  expect(codes.filter((code) => describeCode(code) === unknown)).toEqual(['unknown']);
  expect(describeError(new Failure('constructor', 'Text from a server'))).toBe(unknown);
  expect(describeError(new Error('A stack trace'))).toBe(unknown);
});

test('what users typed stays as it is inside a text', () => {
  usePreferences.setState({ language: 'en' });
  expect(t('common.actionsFor', { name: '$& %{name}.pdf' })).toBe('Actions for $& %{name}.pdf');
});

test.each([
  ['en', ['0 B', '3 MB', '1.5 GB', '-€1,234.50', '+€0.05', 'Jan 1, 2027', '0 accounts']],
  ['fr', ['0 o', '3 Mo', '1,5 Go', '-1 234,50 €', '+0,05 €', '1 janv. 2027', '0 compte']],
] as const)('sizes, money, dates and plurals in %s', (language, expected) => {
  usePreferences.setState({ language });
  const shown = [
    ...[0, 3 * MiB, 1.5 * GiB].map(formatSize),
    formatMoney(-123450, 'EUR'),
    formatMoney(5, 'EUR', { signed: true }),
    formatDate('2027-01-01'),
    t('home.accounts', { count: 0 }),
  ];
  expect(shown.map(plain)).toEqual(expected);
});
