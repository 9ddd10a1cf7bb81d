import { canRetry, type QueuedUpload } from '@docvault/core/drive';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Progress, RoundButton, Row, Text } from '~/components/common';
import { useDrive } from '~/hooks/drive/useDrive';
import { describeCode, t } from '~/services/i18n';
import { toast } from '~/services/toast';
import { confirm } from '~/stores/overlays';
import { formatSize } from '~/utils/format';

const LOOKS = {
  preparing: { icon: 'hourglass', tone: 'warning' },
  pending: { icon: 'clock', tone: 'neutral' },
  uploading: { icon: 'upload', tone: 'accent' },
  failed: { icon: 'alert', tone: 'error' },
} as const;

interface UploadRowProps {
  upload: QueuedUpload;
  /** Where it is going, in a list that mixes folders. */
  folder?: string;
}

export function UploadRow({ upload, folder }: UploadRowProps): ReactElement | null {
  const drive = useDrive();
  const { name, state, reason, sentBytes, isFolder, replaces, path = [] } = upload;
  if (state === 'cancelled') return null;
  const failed = state === 'failed';
  const sizeBytes = upload.sizeBytes ?? upload.expectedBytes;
  const facts = [
    isFolder ? t('drive.folder') : sizeBytes !== undefined && formatSize(sizeBytes),
    replaces && t('drive.versions.new'),
    t(`drive.state.${state}`),
  ];
  const way = (folder ? [folder, ...path] : path).join(' › ');

  async function dismiss(): Promise<void> {
    const confirmed =
      failed ||
      (await confirm({
        title: t('drive.upload.stopTitle', { name }),
        message: t('drive.upload.stopMessage'),
        confirmLabel: t('drive.upload.stop'),
        destructive: true,
      }));
    if (confirmed) await drive.dismiss(upload);
  }

  return (
    <Row
      {...LOOKS[state]}
      title={name}
      subtitle={facts.filter(Boolean).join(' · ')}
      action={
        <>
          {canRetry(upload) ? (
            <RoundButton
              icon="sync"
              label={t('drive.upload.retry', { name })}
              onPress={() => drive.retry(upload).catch(toast.failure)}
            />
          ) : null}
          <RoundButton
            icon="x"
            label={t(failed ? 'drive.upload.dismiss' : 'drive.upload.cancel', { name })}
            onPress={() => dismiss().catch(toast.failure)}
          />
        </>
      }>
      {way ? (
        <Text variant="small" tone="muted" numberOfLines={2}>
          {way}
        </Text>
      ) : null}
      {reason ? (
        <Text variant="small" tone={failed ? 'error' : 'muted'}>
          {describeCode(reason)}
        </Text>
      ) : null}
      {state === 'uploading' && (
        <View className="mt-1">
          <Progress label={name} value={sizeBytes ? sentBytes / sizeBytes : 0} />
        </View>
      )}
    </Row>
  );
}
