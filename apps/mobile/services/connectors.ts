import type { Account } from '@docvault/core';
import { createConnectors, type Connectors } from '@docvault/core/connectors';

import { onEachReturn } from './foreground';
import { vaultOf } from './vault';

const createAppConnectors = (account: Account): Connectors =>
  createConnectors(account, vaultOf(account));

export const connectorsOf = (account: Account): Connectors => account.feature(createAppConnectors);

export function startConnectors(account: Account): void {
  const { keepSchedule, runDue } = connectorsOf(account);
  keepSchedule();
  // Timers stand still in the background, so coming back counts as opening the app.
  onEachReturn(account, runDue);
}
