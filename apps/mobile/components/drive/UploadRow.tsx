import type { QueuedUpload } from '@docvault/core/drive';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Progress, RoundButton, Row, Text } from '~/components/common';
import { useDrive } from '~/hooks/drive/useDrive';
import { describeCode, t } from '~/services/i18n';
import { toast } from '~/services/toast';
import { confirm } from '~/stores/overlays';
import { formatSize } from '~/utils/format';

const LOOKS = {
  pending: { icon: 'clock', tone: 'neutral' },
  uploading: { icon: 'upload', tone: 'accent' },
  failed: { icon: 'alert', tone: 'error' },
} as const;

export function UploadRow({ upload }: { upload: QueuedUpload }): ReactElement | null {
  const drive = useDrive();
  const { name, state, reason, sizeBytes, sentBytes } = upload;
  if (state === 'cancelled') return null;
  const failed = state === 'failed';
  const size = sizeBytes === null ? '' : `${formatSize(sizeBytes)} · `;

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
      subtitle={size + t(`drive.state.${state}`)}
      action={
        <>
          {reason && reason !== 'fileTooLarge' ? (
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
