import type { Account } from '@docvault/core';
import { createDrive, type Drive } from '@docvault/core/drive';

import { keepPageOffline } from './files/offlinePage';
import { drivePlatform } from './files/platform';
import { stayOpen } from './files/stayOpen';
import { onEachReturn } from './foreground';

const create = (account: Account): Drive => createDrive(account, drivePlatform(account.userId));

export const driveOf = (account: Account): Drive => account.feature(create);

/** Resumes the queues now, and again whenever the app comes back to the front. */
export function startDrive(account: Account): void {
  const drive = driveOf(account);
  onEachReturn(account, drive.sync);
  stayOpen(account, drive);
  drive.kept.state.subscribe(({ marks }, before) => {
    // If it fails, the next launch tries again.
    if (marks.size > 0 && before.marks.size === 0) keepPageOffline().catch(() => undefined);
  });
}
