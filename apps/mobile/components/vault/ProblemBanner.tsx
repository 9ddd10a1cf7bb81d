import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner } from '~/components/common';
import { useVaultState } from '~/hooks/vault/useVault';
import { t } from '~/services/i18n';

/** Says why the vault has stopped syncing. It draws nothing when all is well. */
export function ProblemBanner(): ReactElement | null {
  const problem = useVaultState((state) => state.problem);
  if (!problem) return null;
  return (
    <Banner
      tone="warning"
      title={t(`vault.problems.${problem}.title`)}
      message={t('vault.recover.paused')}
      action={{
        label: t(problem === 'keyChanged' ? 'vault.recover.enterPassword' : 'vault.recover.review'),
        onPress: () => router.push('/pass/recover'),
      }}
    />
  );
}
