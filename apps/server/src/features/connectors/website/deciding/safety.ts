import { isLoopback } from '@docvault/protocol';
import { getDomain } from 'tldts';

import { addressWords, saying } from './words';
import type { Control } from '../view/view';
import { ACTS, ACTS_IN_MARKUP, CHANGES, HARMLESS_START, STARTS_WITH_VERB } from '../wording/danger';
import { DOWNLOAD, STATUS } from '../wording/documents';
import { plain, plainMarkup, without } from '../wording/phrases';

function announcesAnAct(words: string): boolean {
  // A whole row can be one control, and "à payer" in it is a state.
  const rest = /\d/.test(words) ? without(words, STATUS) : words;
  return ACTS.test(rest) || (STARTS_WITH_VERB.test(rest) && !HARMLESS_START.test(rest));
}

/** Nothing about the control suggests that it changes anything. It still needs a reason to be used. */
export function onlyReads(control: Control): boolean {
  const { text, label, hints, href, role, form, disabled } = control;
  if (disabled || (href && !/^(https?|blob|data):/.test(href))) return false;
  if ([text, label].map(plain).some(announcesAnAct)) return false;
  const target = role === 'submit' ? form?.action : href;
  if (/\.pdf($|[?#])/i.test(target ?? '')) return true;
  if (ACTS_IN_MARKUP.test(addressWords(target))) return false;
  const words = saying(control);
  return (
    DOWNLOAD.test(words) ||
    !(CHANGES.test(without(words, STATUS)) || ACTS_IN_MARKUP.test(plainMarkup(hints)))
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
