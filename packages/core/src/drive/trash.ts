import { allPages, DriveItem, trashApi } from '@docvault/protocol';
import { z } from 'zod';

import { cached } from './listing/entry';
import { createResource, type Resource } from '../api/resource';
import type { Account } from '../session/account';

/** Close it when its screen closes: it is read again at every change to the drive. */
export function openTrash(account: Account): Resource<DriveItem[]> {
  return createResource(account, {
    cacheKey: 'trash',
    schema: z.array(cached(DriveItem)),
    topics: ['drive'],
    load: () => allPages((cursor) => account.api.call(trashApi.list, { query: { cursor } })),
  });
}
