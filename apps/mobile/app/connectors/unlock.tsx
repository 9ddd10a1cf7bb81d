import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { Screen, Skeleton } from '~/components/common';
import { VaultGate } from '~/components/vault/VaultGate';
import { useConnectors } from '~/hooks/connectors/useConnectors';
import { useVaultState } from '~/hooks/vault/useVault';
import { t } from '~/services/i18n';
import { toast } from '~/services/toast';
import { goBack } from '~/utils/navigation';

/** The schedule starts what is due by itself. `run` is an account that the user asked for. */
function Unlocked({ run }: { run?: string }): ReactElement {
  const connectors = useConnectors();
  const canFetch = useVaultState((state) => state.canFetch);
  const hasProblem = useVaultState(({ problem }) => problem !== undefined);
  useEffect(() => {
    if (!canFetch) return;
    if (run) connectors.run(run).catch(toast.failure);
    goBack();
  }, [canFetch, connectors, run]);
  // Pass explains what is wrong with the key, and mends it.
  if (!canFetch && hasProblem) return <Redirect href="/pass" />;
  return (
    <Screen scroll>
      <Skeleton rows={1} />
    </Screen>
  );
}

export default function UnlockToFetchScreen(): ReactElement {
  const { run } = useLocalSearchParams<{ run?: string }>();
  return (
    <VaultGate reason={t('connectors.unlock.reason')}>
      <Unlocked run={run} />
    </VaultGate>
  );
}
