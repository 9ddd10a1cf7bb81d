import type { Vault, VaultEntry, VaultState } from '@docvault/core/vault';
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

export function useLockNow(): () => void {
  const vault = useVault();
  return () => {
    useVaultView.setState({ lockedByHand: true });
    vault.lock();
  };
}
