import type { Account } from '@docvault/core';
import { createDrive, type Drive } from '@docvault/core/drive';
import { AppState } from 'react-native';

import { drivePlatform } from './files/platform';

const create = (account: Account): Drive => createDrive(account, drivePlatform(account.userId));

export const driveOf = (account: Account): Drive => account.feature(create);

/** Resumes the queues now, and again whenever the app comes back to the front. */
export function startDrive(account: Account): void {
  const drive = driveOf(account);
  const listener = AppState.addEventListener('change', (state) => {
    if (state === 'active') drive.sync();
  });
  account.ended.addEventListener('abort', () => listener.remove());
}
