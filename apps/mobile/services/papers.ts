import type { Account } from '@docvault/core';
import { createFiling, type Filing } from '@docvault/core/papers';

import { driveOf } from './drive';

const create = (account: Account): Filing => createFiling(account, driveOf(account));

export const filingOf = (account: Account): Filing => account.feature(create);
