import { countryOf } from './country';
import { MONTH } from './dates';

export interface Money {
  cents: number;
  /** The code of the currency written beside it, or `$`, which several countries share. */
  currency: string | undefined;
  /** A measure, or a currency that is not known here, is written beside it. */
  hasOtherUnit: boolean;
  start: number;
  end: number;
}

const CODES =
  'eur usd gbp chf cad aud nzd sgd hkd sek nok dkk pln czk huf inr jpy cny brl mxn zar aed mad ron';
const SIGNS: Record<string, string> = {
  '€': 'EUR',
  euro: 'EUR',
  euros: 'EUR',
  '£': 'GBP',
  '₹': 'INR',
  rs: 'INR',
  $: '$',
  us$: 'USD',
  ca$: 'CAD',
  c$: 'CAD',
  a$: 'AUD',
  au$: 'AUD',
  nz$: 'NZD',
  r$: 'BRL',
  ...Object.fromEntries(CODES.split(' ').map((code) => [code, code.toUpperCase()])),
};
const WORDS = CODES.replaceAll(' ', '|');
export const CURRENCY = `(?:[€£₹]|(?:(?<![a-z])(?:us|ca|c|au|a|nz|r))?\\$|(?<![a-z])(?:euros?|rs|${WORDS})(?![a-z]))`;

// In "Total - 58.00" the dash is no minus. Thousands are grouped by one separator throughout; India groups by two.
const UNITS = String.raw`[1-9]\d{0,2}(?<group>[ .,'])\d{3}(?:\k<group>\d{3}){0,2}|\d{1,2}(?:,\d\d)+,\d{3}|\d{1,10}`;
const AMOUNT = new RegExp(
  String.raw`(?<open>\()?(?<minus>(?<![\w-])-|(?<=^|\| )- )?(?:(?<before>${CURRENCY})\.? ?(?<innerMinus>- ?)?|(?<![\w/]|\d[.,:'-]))` +
    String.raw`(?<units>${UNITS})(?:(?<point>[.,€])(?<decimals>\d\d?)|[.,]--?)?(?![.,/:-]?\d| ?%)` +
    String.raw`(?: ?(?<after>${CURRENCY})(?! ?\d))?(?<close>\)|(?:-| cr)(?=$| \|))?`,
  'gm'
);

// ¤ is what some fonts make of €.
const OTHER_UNIT_AFTER =
  /^ ?(?:(?!¤)\p{Sc}|(?!ht|ttc|net|due|paid|tvac)\p{L}{1,4}\.?(?:$|\n| \|))/u;
const OTHER_UNIT_BEFORE = /(?!¤)\p{Sc} ?$/u;
// Brackets after a sum in words hold its figure, and are no minus.
const AFTER_WORDS = /[a-z] (?:euros?|dollars?) $/;
const AFTER_A_DAY = new RegExp(`\\d ${MONTH}\\.? $`);

/** The sums in folded text. A number counts only with two decimals or a currency beside it. */
export function amountsIn(folded: string): Money[] {
  return [...folded.matchAll(AMOUNT)].flatMap(({ groups = {}, index, 0: whole }) => {
    const { open, minus, innerMinus, before, after, close, units = '', point, decimals } = groups;
    const sign = point === '€' ? point : (after ?? before);
    if (!sign && decimals?.length !== 2) return [];
    const end = index + whole.length;
    const [lead, tail] = [folded.slice(Math.max(index - 14, 0), index), folded.slice(end, end + 8)];
    // In "30 mai 26 145,00", 26 may be the year or the thousands.
    if (/^\d\d \d/.test(whole) && AFTER_A_DAY.test(lead)) return [];
    // "1,250 €" is a thousand to some and a unit price to others.
    if (!decimals && after && groups.group === ',' && SIGNS[after] === 'EUR') return [];
    const cents = Number(units.replace(/\D/g, '') + (decimals ?? '').padEnd(2, '0'));
    const isNegative =
      minus ?? innerMinus ?? (close === ')' ? open && !AFTER_WORDS.test(lead) : close);
    return {
      cents: isNegative ? 0 - cents : cents,
      currency: sign && SIGNS[sign],
      hasOtherUnit: !sign && (OTHER_UNIT_BEFORE.test(lead) || OTHER_UNIT_AFTER.test(tail)),
      start: index,
      end,
    };
  });
}

export function currenciesIn(folded: string): string[] {
  return (folded.match(new RegExp(CURRENCY, 'g')) ?? []).flatMap((sign) => SIGNS[sign] ?? []);
}

const DECLARED = new RegExp(`(?:devise|currency|wahrung|amounts (?:are )?in)[ :|]+${CURRENCY}`);
// Unlike these, some codes are words too.
const PLAIN_CODES = /\b(?:eur(?:os?)?|usd|gbp|chf|cad|aud|nzd|sgd|hkd|mxn|inr)\b/g;
// French and English are spoken where these are spent.
const OTHER_MONEY =
  /\b(?:dirhams?|dhs|dinars?|f?cfa|ariary|pesos?|rupiah|ringgit|naira|shillings?|gourdes|htg|x[aop]f|dzd|tnd|mga)\b/;
const DOLLARS = ['USD', 'CAD', 'AUD', 'NZD', 'SGD', 'HKD', 'MXN'];

function commonest(codes: string[]): string | undefined {
  const count = (code: string): number => codes.filter((other) => other === code).length;
  return [...new Set(codes)].sort((a, b) => count(b) - count(a))[0];
}

/** The currency of a total: the one beside it, or beside most amounts, or named, or the country's. */
export function currencyOf(written: string | undefined, document: string): string | null {
  const local = OTHER_MONEY.test(document) ? undefined : countryOf(document)?.currency;
  const named = currenciesIn(
    (DECLARED.exec(document) ?? document.match(PLAIN_CODES) ?? []).join(' ')
  );
  const code =
    written ??
    commonest(amountsIn(document).flatMap(({ currency }) => currency ?? [])) ??
    commonest(named) ??
    local ??
    commonest(currenciesIn(document.replace(/[a-z]/g, '')));
  if (code !== '$') return code ?? null;
  return [...named, local].find((other) => other && DOLLARS.includes(other)) ?? 'USD';
}
