import { isLoopback } from '@docvault/protocol';
import { getDomain } from 'tldts';

import { namesDocuments } from './subjects';
import { addressWords } from './words';
import type { Control } from '../view/view';
import { ACTS, ACTS_IN_MARKUP, CHANGES, HARMLESS_START, STARTS_WITH_VERB } from '../wording/danger';
import { DOWNLOAD, STATUS, VIEW } from '../wording/documents';
import { plain, plainMarkup, without } from '../wording/phrases';

/** A whole row can be one control, and "à payer" in it is a state. */
const withoutState = (words: string): string => (/\d/.test(words) ? without(words, STATUS) : words);

function announcesAnAct(words: string): boolean {
  const rest = withoutState(words);
  return ACTS.test(rest) || (STARTS_WITH_VERB.test(rest) && !HARMLESS_START.test(rest));
}

export const targetAddress = ({ role, form, href }: Control): string | undefined =>
  role === 'submit' ? form?.action : href;

/** Nothing about the control suggests that it changes anything. It still needs a reason to be used. */
export function onlyReads(control: Control): boolean {
  const { text, label, hints, href, disabled } = control;
  if (disabled || (href && !/^(https?|blob|data):/.test(href))) return false;
  const [title = '', ...blurb] = text.split('\n').map(plain);
  // A card that is titled "Mes factures" may go on to say all that can be done there.
  const isCard =
    href &&
    !control.posts &&
    blurb.length > 0 &&
    namesDocuments(title) &&
    !/\d/.test(title) &&
    blurb.every((line) => VIEW.test(line) || DOWNLOAD.test(line));
  const said = [isCard ? title : plain(text), plain(label)];
  if (said.some(announcesAnAct)) return false;
  const target = targetAddress(control);
  if (/\.pdf($|[?#])/i.test(target ?? '')) return true;
  if (ACTS_IN_MARKUP.test(addressWords(target))) return false;
  const words = said.join(' ');
  return (
    DOWNLOAD.test(words) ||
    !(CHANGES.test(withoutState(words)) || ACTS_IN_MARKUP.test(plainMarkup(hints)))
  );
}

/** The registrable domain, where customers of one hosting platform count as strangers. */
export function domainOf(address: string): string {
  const { hostname } = new URL(address);
  return getDomain(hostname, { allowPrivateDomains: true }) ?? hostname;
}

export interface Trust {
  domains: string[];
  /** A trial server also takes plain http on its own machine. */
  plainLoopback: boolean;
}

export interface Objection {
  obstacle: 'notEncrypted' | 'otherDomain';
  domain?: string;
}

/** Why a secret may not be typed into a form that is at, or is sent to, these addresses. */
export function objectionTo(addresses: string[], trust: Trust): Objection | undefined {
  for (const address of addresses) {
    const { protocol, host } = URL.canParse(address)
      ? new URL(address)
      : { protocol: '', host: '' };
    const mayBePlain = protocol === 'http:' && trust.plainLoopback && isLoopback(host);
    if (protocol !== 'https:' && !mayBePlain) return { obstacle: 'notEncrypted' };
    const domain = domainOf(address);
    if (!trust.domains.includes(domain)) return { obstacle: 'otherDomain', domain };
  }
  return undefined;
}
