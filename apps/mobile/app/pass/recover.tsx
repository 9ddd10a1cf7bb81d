import type { ReactElement } from 'react';

import { EmptyState, Page, Screen, Skeleton } from '~/components/common';
import { CoveredScreen } from '~/components/vault/Covered';
import { NewPasswordRecovery, Recovery } from '~/components/vault/Recovery';
import { useVaultState } from '~/hooks/vault/useVault';
import { t } from '~/services/i18n';
import { goBack } from '~/utils/navigation';

function Outcome(): ReactElement {
  const loading = useVaultState(({ status }) => status === 'loading');
  return (
    <Page>
      {loading ? (
        <Skeleton />
      ) : (
        <EmptyState
          icon="shield-check"
          tone="success"
          title={t('vault.recover.solved')}
          message={t('vault.recover.solvedHint')}
          action={{ label: t('common.done'), onPress: goBack }}
        />
      )}
    </Page>
  );
}

// Not behind the gate: someone who has lost this device's password must still be able to move on.
export default function RecoverScreen(): ReactElement {
  const problem = useVaultState((state) => state.problem);
  return (
    <CoveredScreen>
      <Screen>
        {problem === 'keyChanged' && <NewPasswordRecovery />}
        {problem && problem !== 'keyChanged' && <Recovery key={problem} problem={problem} />}
        {!problem && <Outcome />}
      </Screen>
    </CoveredScreen>
  );
}
