import {
  conflictsAmong,
  type Conflict,
  type Vault,
  type VaultEntry,
  type VaultState,
} from '@docvault/core/vault';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '~/hooks/account/useAccount';
import { vaultOf } from '~/services/vault';
import { useVaultView } from '~/stores/vaultView';

export function useVault(): Vault {
  return vaultOf(useAccount());
}

/** Only what is under a `VaultGate` selects entries, so that none outlives a lock in React. */
export function useVaultState<Slice>(select: (state: VaultState) => Slice): Slice {
  return useStore(useVault().state, select);
}

export function useEntry(id: string | undefined): VaultEntry | undefined {
  return useVaultState(({ entries }) => entries.find((entry) => entry.id === id));
}

/** All of them, or those in which this login is one of the versions. */
export function useConflicts(id?: string): Conflict[] {
  const entries = useVaultState((state) => state.entries);
  const conflicts = useMemo(() => conflictsAmong(entries), [entries]);
  return conflicts.filter(({ first, second }) => !id || first.id === id || second.id === id);
}

export function useLockNow(): () => void {
  const vault = useVault();
  return () => {
    useVaultView.setState({ lockedByHand: true });
    vault.lock();
  };
}
