import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { SettingsRow } from '~/components/common';
import { t } from '~/services/i18n';

export function UnlockNotice(): ReactElement {
  return (
    <SettingsRow
      icon="lock"
      title={t('connectors.unlock.title')}
      subtitle={t('connectors.unlock.message')}
      onPress={() => router.push('/connectors/unlock')}
    />
  );
}
