import { ApiError } from '@docvault/protocol';

import type { Context } from '../../platform/context';

export const noVault = (): ApiError => new ApiError('noVault', 'No vault has been set up');

export async function currentNonces(
  { db }: Context,
  ownerId: string
): Promise<{ keyNonce: string; indexNonce: string }> {
  return db
    .selectFrom('vaults')
    .select(['keyNonce', 'indexNonce'])
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow(noVault);
}

/** Refuses what was sealed under a replaced key. Call it after `lockOwner`. */
export async function requireCurrentKey(
  context: Context,
  ownerId: string,
  keyNonce: string
): Promise<void> {
  if ((await currentNonces(context, ownerId)).keyNonce !== keyNonce)
    throw new ApiError('stale', 'The vault key has changed');
}
