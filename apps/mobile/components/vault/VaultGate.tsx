import type { ReactElement, ReactNode } from 'react';

import { CoveredScreen } from './Covered';
import { SetUpForm } from './SetUpForm';
import { UnlockForm } from './UnlockForm';

import { ErrorState, Page, Screen, Skeleton } from '~/components/common';
import { useVault, useVaultState } from '~/hooks/vault/useVault';

interface GateProps {
  /** Why the vault is needed here, in place of the usual subtitle. */
  reason?: string;
  /** A tab has a header already. Elsewhere the gate draws its own bar with a way back. */
  inTab?: boolean;
  children: ReactNode;
}

function Door({ reason }: Pick<GateProps, 'reason'>): ReactElement {
  const vault = useVault();
  const status = useVaultState((state) => state.status);
  const syncError = useVaultState((state) => state.syncError);
  if (status === 'absent') return <SetUpForm reason={reason} />;
  if (status === 'locked') return <UnlockForm reason={reason} />;
  return (
    <Page>
      {status === 'unreachable' ? (
        <ErrorState error={syncError} onRetry={vault.sync} />
      ) : (
        <Skeleton />
      )}
    </Page>
  );
}

/** Shows set-up or unlock until the vault is open. Locking unmounts the children, with all their state. */
export function VaultGate({ reason, inTab, children }: GateProps): ReactElement {
  const unlocked = useVaultState(({ status }) => status === 'unlocked');
  const door = <Door reason={reason} />;
  const closed = inTab ? door : <Screen>{door}</Screen>;
  return <CoveredScreen>{unlocked ? children : closed}</CoveredScreen>;
}
