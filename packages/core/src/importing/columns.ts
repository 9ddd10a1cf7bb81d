import type { Entry, Extra } from './entry';
import { fold } from '../basics/text';

/** Headers without case, accents or punctuation. Where a file has several, the first that is filled wins. */
const HEADERS = {
  name: [
    'name',
    'title',
    'account',
    'label',
    'nickname',
    'displayname',
    'entryname',
    'nom',
    'titre',
  ],
  url: [
    'url',
    'loginuri',
    'uri',
    'website',
    'siteurl',
    'loginurl',
    'loginurls',
    'urls',
    'hostname',
    'siteweb',
  ],
  username: [
    'username',
    'loginusername',
    'loginname',
    'login',
    'user',
    'userid',
    'nomdutilisateur',
    'identifiant',
    'email',
  ],
  password: ['password', 'loginpassword', 'pwd', 'motdepasse'],
  notes: ['notes', 'note', 'notesplain', 'extra', 'comments'],
};
type Field = keyof typeof HEADERS;

/** Dates, icons and ids, which mean something only to the manager that wrote them. */
const BOOKKEEPING =
  /^(guid|uuid|icon|reprompt|formactionorigin|time(created|lastused|passwordchanged)|created|lastmodified|(create|modify)time)$/;

/** What a column holds when it has nothing to say. */
const SILENCES: [header: RegExp, value: RegExp][] = [
  [/^(fav|favorite|archived)$/, /^(0|false|faux)$/i],
  [/^type$/, /^(login|note)$/i],
  // LastPass's ways to say "no address" and "no folder".
  [/^url$/, /^http:\/\/(sn)?$/],
  [/^grouping$/, /^\(none\)$/],
];

/** The same labels for every manager, in this order. Other columns follow under their own headers. */
const LABELS: [header: RegExp, label: string][] = [
  [/^(login)?t?otp(auth|secret|url)?$/, 'TOTP'],
  [/^fields$/, ''],
  [/^(folder|group|grouping|collections)$/, 'Folder'],
];

// A comma can also be part of an address, so it separates two only where another starts.
const BETWEEN_ADDRESSES =
  /\n|, |,(?=[a-z][\w+.-]{0,30}:\/\/|[\w.-]{1,253}\.[a-z]{2,24}(?:[,/:]|$))/i;
// Proton Pass lists in JSON, under `autofillUrls`, the addresses that have a matching rule.
const LISTED_ADDRESS = /"url":"([^"]*)"/g;

const keyOf = (header: string): string => fold(header).replace(/[^a-z\d]/g, '');

export function isHeader(cells: string[]): boolean {
  const keys = new Set(cells.map(keyOf));
  const has = (field: Field): boolean => HEADERS[field].some((key) => keys.has(key));
  return has('password') && (has('name') || has('url') || has('username'));
}

export interface Columns {
  passwordColumn: number;
  read(cells: string[]): Entry;
}

export function columnsOf(header: string[]): Columns {
  const columns = header
    .map((title, place) => {
      const key = keyOf(title);
      const known = LABELS.findIndex(([pattern]) => pattern.test(key));
      return {
        key,
        place,
        label: LABELS[known]?.[1] ?? title.trim(),
        order: known < 0 ? LABELS.length : known,
        silence: SILENCES.find(([pattern]) => pattern.test(key))?.[1],
      };
    })
    .filter(({ key }) => !BOOKKEEPING.test(key))
    .sort((one, other) => one.order - other.order || (one.key < other.key ? -1 : 1));

  function read(cells: string[]): Entry {
    const filled = columns.flatMap(({ key, place, label, silence }) => {
      const cell = cells[place] ?? '';
      // A spreadsheet writes line ends its own way. Only a password is kept to the letter.
      const isPassword = HEADERS.password.includes(key);
      const value = isPassword ? cell : cell.replace(/\r\n?/g, '\n');
      const isSilent = (isPassword ? value : value.trim()) === '' || silence?.test(value.trim());
      return isSilent ? [] : [{ key, label, value }];
    });
    function take(keys: string[]): string {
      const found = keys
        .map((wanted) => filled.findIndex(({ key }) => key === wanted))
        .find((index) => index >= 0);
      return found === undefined ? '' : filled.splice(found, 1)[0]!.value;
    }
    const listed = [...take(['autofillurls']).matchAll(LISTED_ADDRESS)].map(([, url]) => url!);
    return {
      name: take(HEADERS.name),
      addresses: [...take(HEADERS.url).split(BETWEEN_ADDRESSES), ...listed],
      username: take(HEADERS.username),
      password: take(HEADERS.password),
      notes: take(HEADERS.notes),
      extras: filled.map(({ label, value }): Extra => [label, value]),
    };
  }

  return {
    read,
    passwordColumn: header.findIndex((title) => HEADERS.password.includes(keyOf(title))),
  };
}
