import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';

import { Banner } from '~/components/common';
import { t } from '~/services/i18n';

/** Explains a permission that is missing, and leads to where it can be given. */
export function AccessNotice({ kind }: { kind: 'camera' | 'denied' | 'limited' }): ReactElement {
  return (
    <Banner
      tone="warning"
      title={t(`drive.access.${kind}.title`)}
      message={t(`drive.access.${kind}.message`)}
      action={{ label: t('drive.access.openSettings'), onPress: openSettings }}
    />
  );
}
