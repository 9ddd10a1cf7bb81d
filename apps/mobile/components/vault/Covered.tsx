import { useFocusEffect } from 'expo-router';
import { useCallback, useId, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { hideFromAppSwitcher } from '~/services/appSwitcher';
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

/** A whole screen, which the system also keeps out of the app switcher. */
export function CoveredScreen({ children }: { children: ReactNode }): ReactElement {
  const holder = useId();
  useFocusEffect(useCallback(() => hideFromAppSwitcher(holder), [holder]));
  return <Covered fill>{children}</Covered>;
}
