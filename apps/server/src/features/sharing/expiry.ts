import { ApiError } from '@docvault/protocol';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

import type { Context } from '../../platform/context';

/** For a query on `shares`: neither revoked nor expired. */
export const isInForce = ({ clock }: Context): RawBuilder<SqlBool> =>
  sql`(shares."revokedAt" is null and
    (shares."expiresAt" is null or shares."expiresAt" > ${clock.now()}))`;

export function expiryOf({ clock }: Context, expiresAt: string | null | undefined): number | null {
  if (!expiresAt) return null;
  if (Date.parse(expiresAt) <= clock.now())
    throw new ApiError('invalidRequest', 'expiresAt: this moment has passed');
  return Date.parse(expiresAt);
}
