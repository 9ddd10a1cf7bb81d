import type { Language } from '@docvault/protocol';
import type { FastifyRequest } from 'fastify';

/** Browsers list languages by preference, so the first of our two wins. */
export function languageOf({ headers }: FastifyRequest): Language {
  const accepted = headers['accept-language']?.toLowerCase() ?? '';
  return /(?:^|,)\s*(en|fr)\b/.exec(accepted)?.[1] === 'fr' ? 'fr' : 'en';
}
