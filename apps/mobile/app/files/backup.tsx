import type { ReactElement } from 'react';

import { EmptyState, Screen, Title } from '~/components/common';
import { BackupSettings } from '~/components/drive/BackupSettings';
import { useDrive } from '~/hooks/drive/useDrive';
import { t } from '~/services/i18n';

export default function BackupScreen(): ReactElement {
  const { backup } = useDrive();
  return (
    <Screen scroll>
      <Title title={t('drive.backup.title')} subtitle={t('drive.backup.subtitle')} />
      {backup ? (
        <BackupSettings backup={backup} />
      ) : (
        <EmptyState
          icon="device-mobile"
          title={t('drive.backup.phoneOnlyTitle')}
          message={t('drive.backup.phoneOnlyMessage')}
        />
      )}
    </Screen>
  );
}
