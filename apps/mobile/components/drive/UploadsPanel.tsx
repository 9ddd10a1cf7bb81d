import { mostTelling } from '@docvault/core/drive';
import type { ReactElement } from 'react';

import { BackupSummary } from './BackupSummary';
import { DriveNotices } from './DriveNotices';
import { QueueSummary } from './QueueSummary';
import { UploadRow } from './UploadRow';

import { Text } from '~/components/common';
import { useBackupState, useUploads } from '~/hooks/drive/useDrive';
import { t } from '~/services/i18n';

/** All that is on its way up, for the sync sheet. */
export function UploadsPanel(): ReactElement {
  const { picked, backedUp } = useUploads();
  const backup = useBackupState();
  const shown = mostTelling([...picked, ...backedUp]);
  const hidden = picked.length + backedUp.length - shown.length;
  return (
    <>
      <DriveNotices />
      {backup && (backup.pause || backup.waiting > 0) && <BackupSummary state={backup} />}
      <QueueSummary withBackup />
      {shown.map((upload) => (
        <UploadRow key={upload.id} upload={upload} />
      ))}
      {hidden > 0 && (
        <Text variant="small" tone="muted" className="text-center">
          {t('drive.queue.more', { count: hidden })}
        </Text>
      )}
    </>
  );
}
