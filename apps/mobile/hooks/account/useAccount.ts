import type { Account } from '@docvault/core';
import { useState } from 'react';

import { requireAccount } from '~/services/session';

/** The sign-in that this component was mounted under. It stays the same while a sign-out unmounts it. */
export function useAccount(): Account {
  const [account] = useState(requireAccount);
  return account;
}

export function useFeature<Feature>(create: (account: Account) => Feature): Feature {
  return useAccount().feature(create);
}
