import type { Account } from '@docvault/core';
import { createDrive, type Drive } from '@docvault/core/drive';

import { drivePlatform } from './files/platform';

const create = (account: Account): Drive => createDrive(account, drivePlatform(account.userId));

export const driveOf = (account: Account): Drive => account.feature(create);
