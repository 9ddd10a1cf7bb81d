import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { useVault, useVaultState } from './useVault';

import { useAction, type Action } from '~/hooks/common/useAction';
import { useVaultView } from '~/stores/vaultView';

/** Shows the system's prompt once by itself. Whatever goes wrong, the master password remains. */
export function useBiometricUnlock(): Action<[]> & { available: boolean } {
  const vault = useVault();
  const available = useVaultState(({ biometrics }) => biometrics);
  const mayAsk = useVaultView(({ covered, lockedByHand }) => !covered && !lockedByHand);
  const asked = useRef(false);
  const action = useAction(vault.unlockWithBiometrics, { inline: true });

  useFocusEffect(
    useCallback(() => {
      if (!available || !mayAsk || asked.current) return;
      asked.current = true;
      action.run();
    }, [available, mayAsk])
  );
  return { ...action, available };
}
