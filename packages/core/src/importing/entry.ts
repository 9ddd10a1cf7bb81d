import { parseWebsite } from '../passwords';
import type { Login } from '../vault';

/** Why an entry of the file is not imported. */
export type Fault = 'columns' | 'notALogin' | 'quotes' | 'spreadsheet' | 'tooLarge';

/** What has no field of ours. A value that names itself has an empty label. */
export type Extra = [label: string, value: string];

/** One entry of an export, whatever its format. */
export interface Entry extends Omit<Login, 'url'> {
  addresses: string[];
  extras: Extra[];
}

export interface Reading {
  /** The row of a table, or the place in a list, from 1. */
  position: number;
  entry?: Entry;
  fault?: Fault;
}

/** For an entry that has nothing but secrets. */
const NO_NAME = '—';

/** Chrome saves an app's login under `android://<certificate>@<package>/`. */
export const siteOf = (url: string): string =>
  parseWebsite(url)?.host ?? /^android:\/\/[^@]*@([^/]+)/.exec(url)?.[1] ?? '';

/** Undefined if the entry holds nothing. */
export function toLogin({ addresses, extras, password, ...entry }: Entry): Login | undefined {
  const [url = '', ...others] = new Set(addresses.map((address) => address.trim()).filter(Boolean));
  const [name, username] = [entry.name.trim(), entry.username.trim()];
  const lines = [...others.map((other): Extra => ['URL', other]), ...extras]
    .filter(([, value]) => value.trim() !== '')
    .map(([label, value]) => (label ? `${label}: ${value}` : value));
  const notes = [entry.notes, lines.join('\n')].filter(Boolean).join('\n\n');
  if (!(name || url || username || password || notes)) return undefined;
  return {
    name: name || siteOf(url) || username || url || NO_NAME,
    url,
    username,
    password,
    notes,
  };
}
