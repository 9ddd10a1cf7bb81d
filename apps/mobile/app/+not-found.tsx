import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState, Screen } from '~/components/common';
import { t } from '~/services/i18n';

export default function NotFoundScreen(): ReactElement {
  return (
    <Screen scroll>
      <EmptyState
        icon="question"
        title={t('common.noSuchScreen')}
        action={{ label: t('common.areas.home'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
