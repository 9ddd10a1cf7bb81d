import { Failure, type FailureCode } from '@docvault/protocol';
import { legacyHookDecode, TextDecoder } from '@exodus/bytes/encoding-lite.js';

import { readBitwardenJson } from './bitwardenJson';
import { readCsv } from './csv';
import { toLogin, type Fault, type Reading } from './entry';
import { isTooLarge, type Login } from '../vault';

export interface Unreadable extends Pick<Reading, 'position'> {
  name: string | undefined;
  fault: Fault;
}

export interface ExportContents {
  logins: Login[];
  unreadable: Unreadable[];
}

/** How the files that people pick by mistake begin. */
const WRONG_FILES: [start: string, code: FailureCode][] = [
  ['\x03Ù¢š', 'importEncrypted'], // A KeePass database
  ['-----BEGIN PGP MESSAGE', 'importEncrypted'],
  ['-------------------- Dashlane Secured Export', 'importEncrypted'],
  ['PK\x03\x04', 'importArchive'],
  ['ÐÏ\x11à', 'importArchive'], // An .xls workbook
];

/** Firefox's keys to its own sync, and the rows in which LastPass lists its folders. */
const NOT_LOGINS = ['chrome://FirefoxAccounts', 'http://group'];

/** Managers write UTF-8. A spreadsheet writes UTF-16 with its mark, or Windows-1252. */
function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return legacyHookDecode(bytes, 'windows-1252');
  }
}

function faultOf(login: Login | undefined): Fault | undefined {
  if (!login || NOT_LOGINS.includes(login.url)) return 'notALogin';
  return isTooLarge(login) ? 'tooLarge' : undefined;
}

/** Reads a password manager's export. It throws a `Failure` that names what else the file is. */
export function readExport(bytes: Uint8Array): ExportContents {
  const text = decode(bytes);
  const wrong = WRONG_FILES.find(([start]) => text.startsWith(start));
  if (wrong) throw new Failure(wrong[1]);
  if (text.trim() === '') throw new Failure('importEmpty');
  const readings = /^\s*\{/.test(text) ? readBitwardenJson(text) : readCsv(text);
  if (readings.length === 0) throw new Failure('importEmpty');

  const contents: ExportContents = { logins: [], unreadable: [] };
  for (const { position, entry, fault: inReading } of readings) {
    const login = entry && toLogin(entry);
    const fault = inReading ?? faultOf(login);
    if (fault) contents.unreadable.push({ position, name: login?.name, fault });
    else if (login) contents.logins.push(login);
  }
  return contents;
}
