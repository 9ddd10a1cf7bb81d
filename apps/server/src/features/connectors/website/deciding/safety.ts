import { isLoopback } from '@docvault/protocol';
import { getDomain } from 'tldts';

import { marksIn } from './marks';
import { addressWords, remembering } from './words';
import type { Control } from '../view/view';
import {
  ACT_ICONS,
  ACTS,
  ACTS_IN_MARKUP,
  CHANGES,
  HARMLESS_START,
  STARTS_WITH_VERB,
} from '../wording/danger';
import { DOWNLOAD, INVITES_TO_READ, SECTIONS, STATUS } from '../wording/documents';
import { plain, plainMarkup, without } from '../wording/phrases';

const PDF_NAME = /(?<=[/=])[^/=]*\.pdf(?=$|[?#])/i;

/** A whole row can be one control, and "à payer" in it is a state. */
const withoutState = (words: string): string => (/\d/.test(words) ? without(words, STATUS) : words);

function announcesAnAct(words: string): boolean {
  const rest = withoutState(words);
  return ACTS.test(rest) || (STARTS_WITH_VERB.test(rest) && !HARMLESS_START.test(rest));
}

export const targetAddress = ({ role, form, href }: Control): string | undefined =>
  role === 'submit' ? form?.action : href;

/** The parts of a control's text that say what it does. */
function headlinesOf({ text, posts }: Control): string[] {
  const [title = '', ...rest] = text.split('\n').map(plain).filter(Boolean);
  if (posts || rest.length === 0) return [plain(text)];
  // A whole record names what was bought, in any words. An act would start one of its lines.
  const { date, amount } = marksIn(text.split('\n'));
  if (date && amount)
    return [title, ...rest].filter((line) => without(line, STATUS).search(ACTS) === 0);
  // A card that is titled "Mes factures" may go on to say all that can be done there.
  const isCard =
    Object.values(SECTIONS).some((section) => section.test(title)) &&
    rest.every((line) => INVITES_TO_READ.test(line) || !announcesAnAct(line));
  return [isCard ? title : plain(text)];
}

/** Nothing about the control suggests that it changes anything. It still needs a reason to be used. */
export const onlyReads = remembering((control: Control): boolean => {
  const { label, hints, href, disabled, toggles } = control;
  if (disabled || toggles || (href && !/^(https?|blob|data):/.test(href))) return false;
  const said = [...headlinesOf(control), plain(label)];
  if (said.some(announcesAnAct)) return false;
  const [words, target = ''] = [said.join(' ').trim(), targetAddress(control)];
  if (words && PDF_NAME.test(target)) return true;
  if (ACTS_IN_MARKUP.test(addressWords(target.replace(PDF_NAME, '')))) return false;
  const markup = plainMarkup(hints);
  const hintsAtChange =
    ACTS_IN_MARKUP.test(markup) ||
    (words ? CHANGES.test(withoutState(words)) : ACT_ICONS.test(markup));
  return DOWNLOAD.test(words) || !hintsAtChange;
});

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
