import { canRetry, createTimeLeft, progressOf } from '@docvault/core/drive';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button, Card, Progress, Text } from '~/components/common';
import { useAction } from '~/hooks/common/useAction';
import { useThrottledStore } from '~/hooks/common/useThrottledStore';
import { useDrive, useUploads } from '~/hooks/drive/useDrive';
import { t } from '~/services/i18n';
import { confirm } from '~/stores/overlays';
import { formatDuration, formatNumber, formatSize } from '~/utils/format';

function Totals(): ReactElement | null {
  const { queue } = useDrive();
  const [timeLeft] = useState(createTimeLeft);
  const state = useThrottledStore(queue.state);
  const progress = progressOf(state);
  const { files, filesDone, bytes, bytesDone } = progress;
  if (files === 0) return null;
  const left = queue.count('uploading') > 0 ? timeLeft(progress, state.changedAt) : undefined;
  const title = t('drive.queue.files', {
    count: files,
    done: formatNumber(filesDone),
    all: formatNumber(files),
  });
  return (
    <View className="gap-1.5">
      <Text variant="strong">{title}</Text>
      <Progress label={title} value={bytes > 0 ? bytesDone / bytes : 0} />
      <Text variant="small" tone="muted">
        {t('drive.queue.bytes', { done: formatSize(bytesDone), all: formatSize(bytes) })}
        {left ? ` · ${t('drive.queue.timeLeft', { time: formatDuration(left) })}` : ''}
      </Text>
    </View>
  );
}

/** How far the uploads are, and what can be done to all of them. `withBackup` adds the camera's. */
export function QueueSummary({
  withBackup = false,
}: {
  withBackup?: boolean;
}): ReactElement | null {
  const drive = useDrive();
  const { picked, backedUp, paused } = useUploads();
  const isPreparing = useStore(drive.preparing) > 0 || drive.queue.count('preparing') > 0;
  const { run } = useAction((work: () => Promise<void>) => work());
  const uploads = withBackup ? [...picked, ...backedUp] : picked;
  const failed = uploads.filter(({ state }) => state === 'failed');
  if (uploads.length === 0 && !isPreparing) return null;

  async function dismissAll(): Promise<void> {
    const confirmed = await confirm({
      title: t('drive.queue.dismissTitle', { count: failed.length }),
      message: t('drive.queue.dismissMessage'),
      confirmLabel: t('drive.queue.dismissAll'),
      destructive: true,
    });
    if (confirmed) await drive.dismissAll();
  }

  const button = (label: string, work: () => Promise<void>): ReactElement => (
    <Button compact variant="secondary" label={label} onPress={() => run(work)} />
  );
  return (
    <Card>
      <Totals />
      {isPreparing && (
        <Text variant="small" tone="warning">
          {t('drive.queue.preparing')}
        </Text>
      )}
      {failed.length > 0 && (
        <Text variant="label" tone="error">
          {t('drive.queue.failed', { count: failed.length })}
        </Text>
      )}
      {uploads.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {uploads.length > failed.length &&
            button(t(paused ? 'drive.queue.resume' : 'drive.queue.pause'), () =>
              drive.setPaused(!paused)
            )}
          {failed.some(canRetry) && button(t('drive.queue.retryAll'), drive.retryAll)}
          {failed.length > 0 && button(t('drive.queue.dismissAll'), dismissAll)}
        </View>
      )}
    </Card>
  );
}
