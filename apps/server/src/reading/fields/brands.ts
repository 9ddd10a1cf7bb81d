import { getDomainWithoutSuffix } from 'tldts';

import { keyOf } from './names';
import { WELL_KNOWN, WELL_KNOWN_WORDS } from './wording/issuers';
import { THIRD_PARTIES } from './wording/names';
import { isWebmail } from '../basics/sender';
import { anyOf } from '../basics/text';

const HOST =
  /(?<![\w.-])(?:(?:www\.|(?<=\w@|\/\/))[a-z\d.-]+\.[a-z]{2,}|(?:[a-z\d-]+\.)+(?:com|net|org|gov|edu|coop|biz|io|co|us|fr|eu|ca|uk|au|nz|de|nl|be|ch|example))(?![\w@-]|\.\w)/g;
// At these, an address is a subscriber's.
const PROVIDERS =
  /^(?:orange|free|sfr|neuf|bbox|laposte|comcast|verizon|att|sbcglobal|cox)\.(?:fr|net)$/;
const AFFIXES =
  /^(?:my|our|the|get|try|pay)-?(?=.{4})|(?<=.{4})-?(?:inc|llc|usa|hq|app|online|group|corp)$/g;
const LONGEST_NAME = 7;

const byKey = (entries: string[]): Map<string, string> =>
  new Map(
    entries.flatMap((entry) => {
      const names = entry.split('=');
      return names.map((name) => [keyOf(name), names[0]!] as const);
    })
  );
const BRANDS = byKey(WELL_KNOWN);
const WORD_BRANDS = byKey(WELL_KNOWN_WORDS);

/** The usual name of the well-known issuer with this key. */
export const brandOf = (key: string): string | undefined => BRANDS.get(key) ?? WORD_BRANDS.get(key);

/** The well-known issuers that a line names. */
export function brandsIn(line: string): string[] {
  const words = line.split(/[\s/:,()]+/);
  return words.flatMap((word, start) => {
    if (!/\p{Lu}/u.test(word) && words.length > 2) return [];
    if (!keyOf(word)) return [];
    const keys = words.slice(start, start + LONGEST_NAME).map(keyOf);
    const found = keys
      .map((_, last) => BRANDS.get(keys.slice(0, last + 1).join('')))
      .findLast(Boolean);
    return found ?? (start === 0 && words.length <= 3 ? (WORD_BRANDS.get(keys[0]!) ?? []) : []);
  });
}

/** The site of each web and mail address in folded text, without its ending: "duke-energy". */
export function sitesIn(document: string): string[] {
  return [...document.matchAll(HOST)]
    .filter(
      ({ 0: host, index }) =>
        !isWebmail(host) && !(document[index - 1] === '@' && PROVIDERS.test(host))
    )
    .flatMap(([host]) => getDomainWithoutSuffix(host) ?? [])
    .filter((site) => site.length > 1 && !THIRD_PARTIES.test(keyOf(site)))
    .map((site) => {
      const bare = site.replace(AFFIXES, '');
      return anyOf(bare).test(document) && !brandOf(keyOf(site)) ? bare : site;
    });
}
