import type { ReactElement } from 'react';

import { ProblemBanner } from './ProblemBanner';

import { Banner } from '~/components/common';
import { useAction } from '~/hooks/common/useAction';
import { useVault, useVaultState } from '~/hooks/vault/useVault';
import { t } from '~/services/i18n';

export function ListNotices(): ReactElement {
  const entries = useVaultState((state) => state.entries);
  const keystoreFailed = useVaultState((state) => state.keystoreFailed);
  const restore = useAction(useVault().restore, { success: t('vault.damage.restored') });
  const damaged = entries.filter(({ damage }) => damage);
  const conflicts = entries.filter(({ conflict }) => conflict).length;
  const restorable = damaged.some(({ damage }) => damage === 'copyKept');
  return (
    <>
      <ProblemBanner />
      {keystoreFailed && <Banner tone="warning" message={t('vault.list.keystoreFailed')} />}
      {damaged.length > 0 && (
        <Banner
          tone="error"
          title={t('vault.damage.title', { count: damaged.length })}
          message={t(restorable ? 'vault.damage.restorable' : 'vault.damage.openEach')}
          action={
            restorable
              ? {
                  label: t('vault.remedies.restore.label'),
                  onPress: restore.run,
                  busy: restore.busy,
                }
              : undefined
          }
        />
      )}
      {conflicts > 0 && (
        <Banner
          icon="duplicate"
          title={t('vault.conflict.title', { count: conflicts })}
          message={t('vault.conflict.message')}
        />
      )}
    </>
  );
}
