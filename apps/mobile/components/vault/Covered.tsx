import type { VaultState } from '@docvault/core/vault';
import { useFocusEffect } from 'expo-router';
import { useCallback, useId, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useVault } from '~/hooks/vault/useVault';
import { hideFromAppSwitcher } from '~/services/appSwitcher';
import { toast } from '~/services/toast';
import { closeOverlays } from '~/stores/overlays';
import { useVaultView } from '~/stores/vaultView';

/**
 * Blank while the app is out of sight, so that the first frame after a return holds no secret.
 * The children stay mounted: people leave a form half filled to copy something into it.
 */
export function Covered({ fill, children }: { fill?: boolean; children: ReactNode }): ReactElement {
  const covered = useVaultView((view) => view.covered);
  return (
    // A view that is flattened away and back would make its inputs lose the focus.
    <View
      collapsable={false}
      aria-hidden={covered}
      style={[fill && { flex: 1 }, { opacity: covered ? 0 : 1 }]}>
      {children}
    </View>
  );
}

// They are drawn above every screen, so the lock screen would not replace them.
function closeOverlaysAtLock(now: VaultState, before: VaultState): void {
  if (before.status !== 'unlocked' || now.status === 'unlocked') return;
  closeOverlays();
  toast.hide();
}

/** A whole screen, which the system also keeps out of the app switcher. */
export function CoveredScreen({ children }: { children: ReactNode }): ReactElement {
  const { state } = useVault();
  const holder = useId();
  useFocusEffect(useCallback(() => state.subscribe(closeOverlaysAtLock), [state]));
  useFocusEffect(useCallback(() => hideFromAppSwitcher(holder), [holder]));
  return <Covered fill>{children}</Covered>;
}
