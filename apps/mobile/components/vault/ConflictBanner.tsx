import type { Conflict } from '@docvault/core/vault';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner } from '~/components/common';
import { t } from '~/services/i18n';

/** It leads to the first of them, and draws nothing when there is none. */
export function ConflictBanner({ conflicts }: { conflicts: Conflict[] }): ReactElement | null {
  const [next] = conflicts;
  if (!next) return null;
  return (
    <Banner
      icon="duplicate"
      title={t('vault.conflict.title', { count: conflicts.length })}
      message={t('vault.conflict.message')}
      action={{
        label: t('vault.conflict.compare'),
        onPress: () => router.push(`/pass/compare?id=${next.second.id}`),
      }}
    />
  );
}
