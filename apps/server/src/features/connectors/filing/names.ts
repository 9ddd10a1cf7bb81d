import { DEFAULT_CURRENCY } from '@docvault/protocol';

import type { Fields } from '../../../reading/basics/reading';
import { fold } from '../../../reading/basics/text';

const SAYS_NOTHING =
  /^(?:documents?|doc|file|fichier|attachment|download|untitled|scan|img|image)?[\s\d()_-]*$/i;
const EXTENSION = /\.(?:pdf|xml|jpe?g|png|webp|hei[cf]|tiff?)\s*$/i;

// Direction marks could make a name look like another, and U+FFFD stands for broken text.
export const legible = (text: string): string =>
  text
    .replace(/[\p{Cc}\p{Bidi_Control}\uFFFD]/gu, '')
    .replace(/^[\s./]+/, '')
    .replaceAll('/', '-');

/** As the currency's own users write it: 19,99 € but $19.99. */
function written(cents: number, currency: string): string {
  return (cents / 100)
    .toLocaleString(currency === 'EUR' ? 'fr' : 'en', {
      style: 'currency',
      currency,
      useGrouping: false,
    })
    .replace(/\s/g, ' ');
}

/** Date, issuer and amount. Where those do not tell what a document is, its own name helps. */
export function meaningfulName(
  { issuedOn, issuer, amountCents, currency }: Fields,
  originalName: string,
  extension: string
): string {
  const amount = amountCents === null ? '' : written(amountCents, currency ?? DEFAULT_CURRENCY);
  const stem = legible(originalName).replace(EXTENSION, '');
  const own = issuer && (amount || SAYS_NOTHING.test(stem)) ? '' : stem;
  const facts = [issuedOn, issuer].filter((fact) => fact && !fold(own).includes(fold(fact)));
  return `${legible([...facts, own, amount].filter(Boolean).join(' ')) || 'Document'}.${extension}`;
}
