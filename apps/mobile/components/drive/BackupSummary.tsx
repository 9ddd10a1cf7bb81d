import type { BackupState } from '@docvault/core/drive';
import type { ReactElement } from 'react';

import { Banner } from '~/components/common';
import { describeError, t } from '~/services/i18n';

/** What camera backup is doing, while it is on. */
export function BackupSummary({ state }: { state: BackupState }): ReactElement {
  const { waiting, pause, error } = state;
  const title = waiting > 0 ? t('drive.backup.waiting', { count: waiting }) : undefined;
  if (error) return <Banner tone="error" title={title} message={describeError(error)} />;
  if (pause)
    return (
      <Banner
        tone="warning"
        icon="pause"
        title={title}
        message={t(`drive.backup.pause.${pause}`)}
      />
    );
  if (title) return <Banner icon="sync" title={title} message={t('drive.backup.working')} />;
  return <Banner tone="success" message={t('drive.backup.nothingWaiting')} />;
}
