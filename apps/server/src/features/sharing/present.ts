import type { Share } from '@docvault/protocol';

import { toTimestamp } from '../../platform/basics/clock';
import type { Row } from '../../platform/database/schema';
import type { SealingKey } from '../../platform/keys/sealingKey';
import { itemIdOf } from '../access/announce';

/** `key` is that of the share's owner, and `origin` starts the address of a link. */
export function presentShare(key: SealingKey, origin: string, row: Row<'shares'>): Share {
  const linkToken = row.linkToken && key.openText('shares.linkToken', row.id, row.linkToken);
  return {
    id: row.id,
    itemType: row.itemType,
    itemId: itemIdOf(row),
    inviteeEmail: row.inviteeEmail,
    inviteeUserId: row.inviteeUserId,
    linkToken,
    url: linkToken && `${origin}/s/${linkToken}`,
    role: row.role,
    createdAt: toTimestamp(row.createdAt),
    revokedAt: toTimestamp(row.revokedAt),
    inheritedFrom: null,
  };
}
