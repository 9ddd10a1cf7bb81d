import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ConflictBanner } from './ConflictBanner';
import { PasswordChangeBanner } from './PasswordChangeBanner';
import { ProblemBanner } from './ProblemBanner';

import { Banner } from '~/components/common';
import { useAction } from '~/hooks/common/useAction';
import { useDrafts } from '~/hooks/vault/useDrafts';
import { useConflicts, useVault, useVaultState } from '~/hooks/vault/useVault';
import { t } from '~/services/i18n';

export function ListNotices(): ReactElement {
  const entries = useVaultState((state) => state.entries);
  const keystoreFailed = useVaultState((state) => state.keystoreFailed);
  const restore = useAction(useVault().restore, { success: t('vault.damage.restored') });
  const damaged = entries.filter(({ damage }) => damage);
  const conflicts = useConflicts();
  const drafts = useDrafts();
  const restorable = damaged.some(({ damage }) => damage === 'copyKept');
  return (
    <>
      <ProblemBanner />
      <PasswordChangeBanner />
      {drafts?.map(({ id, typed }) => (
        <Banner
          key={id ?? 'new'}
          icon="pencil"
          title={t('vault.form.draft')}
          message={typed.name || typed.url || t('vault.form.new')}
          action={{
            label: t('common.continue'),
            onPress: () => router.push(id ? `/pass/edit?id=${id}` : '/pass/edit'),
          }}
        />
      ))}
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
      <ConflictBanner conflicts={conflicts} />
    </>
  );
}
