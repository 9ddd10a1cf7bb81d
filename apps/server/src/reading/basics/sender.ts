import { getDomainWithoutSuffix } from 'tldts';

import type { Hints } from './reading';

// Those that also bill, such as orange.fr, are left out.
const WEBMAIL =
  /^(?:gmail|googlemail|yahoo|hotmail|outlook|live|msn|aol|icloud|me|gmx|proton(?:mail)?|wanadoo)$/;
const ROLE =
  '(?:e-?)?receipts?|invoices?|billing|payments?|transactions?|(?:online )?orders?|confirmations?|reservations?|' +
  'bookings|notifications?|updates?|team|support|sales|accounts?|info|(?:do[ -]?not|no)[ -]?reply|' +
  'customer (?:services?|care|support)|reçus?|factures?|facturation|commandes?|paiements?|' +
  "service clients?|l[’']équipe|ne[ -]pas[ -]répondre";
const ROLES_AT_AN_END = new RegExp(
  String.raw`^(?:(?:${ROLE})(?: (?:at|from|de))?(?:[\s|:–-]+|$))+|(?:[\s|:(,–-]+(?:${ROLE})\)?)+$`,
  'giu'
);
const LONGEST_NAME = 80;

export const isWebmail = (address = ''): boolean =>
  WEBMAIL.test(getDomainWithoutSuffix(address) ?? '');

/** How a text writes the name of a site, outside addresses: "Duke Energy". */
export function spellingOf(site: string, printed: string): string | undefined {
  const letters = [...site.replace(/\W/g, '')].join("[ &'’-]{0,3}");
  const found = printed.match(new RegExp(`(?<![\\w@./-])${letters}(?![\\w@]|\\.\\w)`, 'gi'));
  return (
    found?.find((spelling) => /[A-Z][a-z]/.test(spelling)) ??
    found?.find((spelling) => /[A-Z]/.test(spelling))
  );
}

export const nameOfSite = (site: string): string =>
  site.replaceAll('-', ' ').replace(/\b./g, (initial) => initial.toUpperCase());

/** The firm behind a mail: its sender's name without "Receipts" and the like, or else its domain. */
export function issuerOfSender(
  { senderName = '', senderAddress = '' }: Hints,
  text: string
): string | null {
  const name = senderName
    .slice(0, LONGEST_NAME)
    .replace(/ \(?via .*|["®™]/gi, '')
    .replace(/^the (.*) team$/i, '$1')
    .replace(ROLES_AT_AN_END, '')
    .trim();
  if (name && !name.includes('@')) return name;
  const domain = getDomainWithoutSuffix(senderAddress);
  if (!domain || isWebmail(senderAddress)) return null;
  return spellingOf(domain, text) ?? nameOfSite(domain);
}
