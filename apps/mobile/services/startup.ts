import type { Account } from '@docvault/core';
import { createNotes } from '@docvault/core/notes';

import { watchForAutoLock } from './autoLock';
import { scheduleBackgroundTask } from './backgroundTask';
import { startConnectors } from './connectors';
import { startDrive } from './drive';
import { dropParcels } from './files/deliveries';
import { paperDraftsOf } from './papers';

/** Starts what runs for as long as the app is open and signed in. Each part stops at `account.ended`. */
export function startAccount(account: Account): void {
  account.live.connect();
  watchForAutoLock(account);
  account.feature(createNotes);
  startDrive(account);
  startConnectors(account);
  paperDraftsOf(account);
  account.onLeaving({ wipe: dropParcels });
  scheduleBackgroundTask();
}
