import type { User } from '@docvault/protocol';

import { toTimestamp } from '../../platform/basics/clock';
import type { Context } from '../../platform/context';

export async function getUser({ db }: Context, userId: string): Promise<User> {
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return {
    id: user.id,
    email: user.email,
    mfaEnabled: user.totpSecret !== null,
    quotaBytes: user.quotaBytes,
    usedBytes: user.usedBytes,
    notesBytes: user.notesBytes,
    versionsBytes: user.versionsBytes,
    reservedBytes: user.reservedBytes,
    createdAt: toTimestamp(user.createdAt),
    deletionRequestedAt: toTimestamp(user.deletionRequestedAt),
  };
}
