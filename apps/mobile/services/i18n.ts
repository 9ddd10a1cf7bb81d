import { Failure } from '@docvault/protocol';
import { getLocales } from 'expo-localization';
import { I18n } from 'i18n-js';

import { en } from '~/locales/en';
import { fr } from '~/locales/fr';
import { usePreferences } from '~/stores/preferences';

type Paths<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | { one: string; other: string }
    ? Key
    : `${Key}.${Paths<Tree[Key]>}`;
}[keyof Tree & string];

export type TextKey = Paths<typeof en>;
export type Language = 'en' | 'fr';

// The type makes a missing French key a compile error.
const translations: Record<Language, typeof en> = { en, fr };
const i18n = new I18n(translations);
i18n.pluralization.register('fr', (_i18n, count) =>
  count === 0 ? ['zero', 'one'] : [count < 2 ? 'one' : 'other']
);

const deviceLocales = getLocales();

export function currentLanguage(): Language {
  const { language } = usePreferences.getState();
  if (language !== 'system') return language;
  const known = deviceLocales.find(({ languageCode }) => (languageCode ?? '') in translations);
  return known?.languageCode === 'fr' ? 'fr' : 'en';
}

/** The language with the device's region, where the device has one for it. */
export function currentLocale(): string {
  const language = currentLanguage();
  const region = deviceLocales.find(({ languageCode }) => languageCode === language)?.regionCode;
  return region ? `${language}-${region}` : language;
}

/** Screens are mounted anew when the language changes, so call it while rendering, not at import. */
export function t(key: TextKey, values?: Record<string, string | number>): string {
  return i18n.t(key, { ...values, locale: currentLanguage() });
}

/** A code's text is under `errors`, at the top or in the area that raises it. */
export function describeCode(code: string): string {
  const texts = translations[currentLanguage()];
  const tables: unknown[] = [
    texts.errors,
    ...Object.values<object>(texts).map((area) => ('errors' in area ? area.errors : {})),
  ];
  const found = tables
    .map((table) => (table as Record<string, unknown>)[code])
    .find((text) => typeof text === 'string');
  return found ?? texts.errors.unknown;
}

export function describeError(error: unknown): string {
  return describeCode(error instanceof Failure ? error.code : 'unknown');
}
