import type { DriveEntry } from '@docvault/core/drive';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { RoundButton, Row, Text } from '~/components/common';
import { t } from '~/services/i18n';
import { lookOf, sizeAndDate } from '~/utils/fileKinds';

interface FileRowProps {
  entry: DriveEntry;
  /** In place of the size, date and sync state. */
  subtitle?: string;
  /** Where it is, in a list that mixes folders. */
  folder?: string;
  /** By default a file opens its preview. */
  onPress?(): unknown;
  onMore?(): unknown;
}

export function FileRow({ entry, subtitle, folder, onPress, onMore }: FileRowProps): ReactElement {
  const { id, name, type } = entry;
  const state = type === 'file' ? ` · ${t('drive.state.synced')}` : '';
  return (
    <Row
      {...lookOf(entry)}
      title={name}
      subtitle={subtitle ?? sizeAndDate(entry) + state}
      onPress={onPress ?? (() => router.push({ pathname: '/files/[id]', params: { id } }))}
      onLongPress={onMore}
      action={
        onMore && (
          <RoundButton
            icon="kebab-horizontal"
            label={t('common.actionsFor', { name })}
            onPress={onMore}
          />
        )
      }>
      {folder ? (
        <Text variant="small" tone="muted" numberOfLines={2}>
          {folder}
        </Text>
      ) : null}
    </Row>
  );
}
