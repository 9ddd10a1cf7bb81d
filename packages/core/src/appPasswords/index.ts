import { AppPassword, appPasswordsApi } from '@docvault/protocol';
import { z } from 'zod';

import { createResource, type Resource } from '../api/resource';
import type { Account } from '../session/account';

/** One page holds all that an account may have. */
export function openAppPasswords(account: Account): Resource<AppPassword[]> {
  return createResource(account, {
    cacheKey: 'appPasswords',
    schema: z.array(AppPassword),
    topics: ['account'],
    load: async () => (await account.api.call(appPasswordsApi.list, { query: {} })).items,
  });
}
