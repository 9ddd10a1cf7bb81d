import { KiB, MINUTE, SECOND } from '@docvault/protocol';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import type { Locale } from 'date-fns/locale';
import { enGB } from 'date-fns/locale/en-GB';
import { enUS } from 'date-fns/locale/en-US';
import { fr } from 'date-fns/locale/fr';
import { parseISO } from 'date-fns/parseISO';

import { currentLanguage, currentLocale, t } from '~/services/i18n';

const SIZE_UNITS = ['byte', 'kilo', 'mega', 'giga', 'tera'] as const;

function dateLocale(): Locale {
  if (currentLanguage() === 'fr') return fr;
  return currentLocale() === 'en-US' ? enUS : enGB;
}

/** Takes a timestamp, or a calendar date, which `parseISO` reads as local so that its day never moves. */
export function formatDate(iso: string, pattern = 'PP'): string {
  return format(parseISO(iso), pattern, { locale: dateLocale() });
}

export function formatDateTime(timestamp: string): string {
  return formatDate(timestamp, 'PPp');
}

export function formatAgo(timestamp: string): string {
  const date = parseISO(timestamp);
  // The server's clock may be a little ahead of this one.
  if (Date.now() - date.getTime() < MINUTE) return t('common.justNow');
  return formatDistanceToNowStrict(date, { addSuffix: true, locale: dateLocale() });
}

export function formatDuration(milliseconds: number): string {
  return formatDistanceStrict(0, Math.max(milliseconds, SECOND), { locale: dateLocale() });
}

export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

// Building a formatter costs far more than using one, and lists use one in every row.
const numberFormats = new Map<string, Intl.NumberFormat>();

export function formatNumber(value: number, options: Intl.NumberFormatOptions = {}): string {
  const locale = currentLocale();
  const key = locale + JSON.stringify(options);
  const formatter = numberFormats.get(key) ?? new Intl.NumberFormat(locale, options);
  numberFormats.set(key, formatter);
  return formatter.format(value);
}

export function formatSize(bytes: number): string {
  const power = Math.min(Math.floor(Math.log2(Math.max(bytes, 1)) / 10), SIZE_UNITS.length - 1);
  const size = bytes / KiB ** power;
  const number = formatNumber(size, { maximumFractionDigits: size < 100 ? 1 : 0 });
  return `${number}\u00a0${t(`common.size.${SIZE_UNITS[power] ?? 'byte'}`)}`;
}

/** `signed` puts a plus before a credit; Hermes on iOS has no `signDisplay`. */
export function formatMoney(cents: number, currency: string, { signed = false } = {}): string {
  const amount = formatNumber(cents / 100, { style: 'currency', currency });
  return signed && cents > 0 ? `+${amount}` : amount;
}
