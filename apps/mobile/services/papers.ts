import type { Account } from '@docvault/core';
import { createPaperDrafts, type PaperDrafts } from '@docvault/core/papers';

import { driveOf } from './drive';

const create = (account: Account): PaperDrafts => createPaperDrafts(account, driveOf(account));

export const paperDraftsOf = (account: Account): PaperDrafts => account.feature(create);
