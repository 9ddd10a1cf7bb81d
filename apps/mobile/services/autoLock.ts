import type { Account } from '@docvault/core';
import { AppState, type AppStateStatus } from 'react-native';

import { vaultOf } from './vault';

import { useVaultView } from '~/stores/vaultView';

/** Tells the vault when the app leaves and returns, whichever screen is open. */
export function watchForAutoLock(account: Account): void {
  const vault = vaultOf(account);

  function follow(status: AppStateStatus): void {
    if (status === 'background') {
      vault.suspend();
      useVaultView.setState({ lockedByHand: false });
    }
    // The vault decides first, so that nothing is uncovered which is about to be locked.
    if (status === 'active') vault.resume();
    useVaultView.setState({ covered: status === 'background' || status === 'inactive' });
  }

  follow(AppState.currentState);
  const watching = AppState.addEventListener('change', follow);
  account.ended.addEventListener('abort', () => watching.remove());
}
