import { brandOf, brandsIn, sitesIn } from './brands';
import { sightingsIn } from './nameSigns';
import { keyOf, wordsOf } from './names';
import { heaviest, weigh } from './weighing';
import { THIRD_PARTIES, TRADES } from './wording/names';
import type { Hints } from '../basics/reading';
import { issuerOfSender, isWebmail, nameOfSite, spellingOf } from '../basics/sender';
import { fold } from '../basics/text';
import type { Layout } from '../layout/layout';

const WEIGHTS = {
  seller: 7,
  payee: 5,
  legalNotice: 6,
  thanked: 3,
  copyright: 2.5,
  sender: 3.5,
  site: 3,
  mainSite: 1.5,
  wellKnown: 2,
  letterhead: 2.5,
  large: 1.5,
  address: 1,
  contact: 1.5,
  legalForm: 1.6,
  trade: 1,
  repeated: 2,
  onlyMail: -1.9,
  onlyASite: -1.2,
  buyer: -7,
};
const ENOUGH = 2.5;
const SURE = 6;
const PRICE = /\d[.,]\d\d\W*$/;
const MANY_MENTIONS = 8;

type Signs = Partial<Record<keyof typeof WEIGHTS, number>>;

interface Candidate {
  name: string;
  /** What people call it, if it is well known, and the words of that. */
  usual: string;
  words: string[];
  signs: Signs;
}

function candidatesIn(
  layout: Layout,
  hints: Hints,
  sites: string[],
  isPayslip: boolean
): Candidate[] {
  const candidates = new Map<string, Candidate>();
  function note(name: string | null | undefined, sign: keyof Signs, strength = 1): void {
    const key = name && keyOf(name);
    if (!key || (isPayslip && THIRD_PARTIES.test(key))) return;
    const usual = brandOf(key) ?? name;
    const candidate = candidates.get(key) ?? { name, usual, words: wordsOf(usual), signs: {} };
    candidate.signs[sign] = Math.max(candidate.signs[sign] ?? 0, strength);
    candidates.set(key, candidate);
  }
  for (const [name, sign, strength] of sightingsIn(layout, isPayslip)) note(name, sign, strength);
  const lines = [...layout.cells.map(({ text }) => text), ...layout.margins];
  const printed = lines.join('\n');
  // A brand beside a price is that of something bought.
  const unpriced = layout.cells
    .filter(({ line }) => !line.some(({ text }) => PRICE.test(text)))
    .map(({ text }) => text);
  // A payslip names its bank, its insurers and the tax office, and none of them issued it.
  if (!isPayslip) for (const brand of unpriced.flatMap(brandsIn)) note(brand, 'wellKnown');
  for (const site of new Set(sites)) {
    const brand = brandOf(keyOf(site));
    const spelt = spellingOf(site, printed);
    if (brand) note(isPayslip ? null : brand, 'wellKnown');
    else if (spelt || candidates.has(keyOf(site))) note(spelt, 'site');
    else note(nameOfSite(site), 'onlyASite');
  }
  // Someone with a webmail address may as well be a friend as a sole trader.
  note(issuerOfSender(hints, printed), 'sender', isWebmail(hints.senderAddress) ? 0.5 : 1);
  return [...candidates.values()];
}

/** Whether a site is the name, its start, its initials, or the name with more: "myacme", "acmeonline". */
function isSiteOf({ words }: Candidate, site: string): boolean {
  const [name, host] = [words.join(''), keyOf(brandOf(keyOf(site)) ?? site)];
  const initials = words.flatMap((word) => (word === 'of' ? [] : word[0])).join('');
  return (
    name === host ||
    (host.length > 3 && name.startsWith(host)) ||
    (name.length > 4 && name.length > 0.6 * host.length && host.includes(name)) ||
    (initials.length > 2 && host.startsWith(initials))
  );
}

/** "Acme" and "Acme Billing" are one firm. */
const areKin = (a: Candidate, b: Candidate): boolean =>
  a.words.every((word, index) => index >= b.words.length || word === b.words[index]);

export function readIssuer(
  layout: Layout,
  hints: Hints,
  isPayslip: boolean
): { issuer: string | null; isIssuerSure: boolean } {
  const sites = sitesIn(layout.text);
  const candidates = candidatesIn(layout, hints, sites, isPayslip);
  const document = ` ${wordsOf(layout.text).join(' ')} `;
  for (const candidate of candidates) {
    const own = sites.filter((site) => isSiteOf(candidate, site));
    const isOnlyMail = own.length <= layout.text.split(`@${own[0]}`).length - 1;
    const mentions = document.split(` ${wordsOf(candidate.name).join(' ')} `).length - 1;
    Object.assign(candidate.signs, {
      site: Math.sign(own.length),
      onlyMail: Number(own.length > 0 && isOnlyMail),
      mainSite: own.length / Math.max(sites.length, 2),
      trade: Number(TRADES.test(fold(candidate.name))),
      repeated: Math.min(Math.log(Math.max(mentions, 1)) / Math.log(MANY_MENTIONS), 1),
    });
  }
  const weighed = candidates.map((candidate) => {
    const shared: Signs = {};
    for (const { signs } of candidates.filter((other) => areKin(candidate, other)))
      for (const [sign, strength] of Object.entries(signs) as [keyof Signs, number][])
        shared[sign] = Math.max(shared[sign] ?? 0, strength);
    const { onlyASite, site, onlyMail } = candidate.signs;
    // The buyer's name comes back in its mail address, but only the issuer gives its web site.
    const { buyer } = site && !onlyMail ? candidate.signs : shared;
    // The firm is chosen by all its names together, and its name by that name's own signs.
    const weight =
      0.9 * weigh(WEIGHTS, { ...shared, buyer, onlyASite }) + 0.1 * weigh(WEIGHTS, candidate.signs);
    return { value: candidate.usual, weight };
  });
  const issuer = heaviest(weighed, { enough: ENOUGH }) ?? null;
  return { issuer, isIssuerSure: weighed.some(({ weight }) => weight >= SURE) };
}
