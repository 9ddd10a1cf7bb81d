import type { DriveEntry } from '@docvault/core/drive';
import type { ReactElement, ReactNode } from 'react';

import { Marks } from './Marks';
import { Thumbnail } from './Thumbnail';

import { RoundButton, Row, Text } from '~/components/common';
import type { Selection } from '~/hooks/selection/useSelection';
import { t } from '~/services/i18n';
import { openFile } from '~/stores/viewing';
import { sizeAndDate } from '~/utils/fileKinds';

interface FileRowProps {
  entry: DriveEntry;
  /** In place of its name. */
  title?: string;
  /** In place of the size, date and sync state. */
  subtitle?: string;
  /** Where it is, in a list that mixes folders. */
  folder?: string;
  /** The list that the viewer goes through. */
  among?: readonly DriveEntry[];
  selection?: Selection<DriveEntry>;
  /** By default a file opens in the viewer. */
  onPress?(): unknown;
  onMore?(): unknown;
  children?: ReactNode;
}

export function FileRow(props: FileRowProps): ReactElement {
  const { entry, title = entry.name, subtitle, folder, among, selection, onMore, children } = props;
  const { id, name, type } = entry;
  const view = (): void => openFile(id, among);
  const { onPress = view } = props;
  const state = type === 'file' ? ` · ${t('drive.state.synced')}` : '';
  // During a selection a tap selects, so looking inside has a button of its own.
  const action = selection?.active ? (
    <RoundButton
      icon={type === 'file' ? 'eye' : 'chevron-right'}
      label={t('drive.open', { name })}
      onPress={type === 'file' ? view : onPress}
    />
  ) : (
    onMore && (
      <RoundButton
        icon="kebab-horizontal"
        label={t('common.actionsFor', { name })}
        onPress={onMore}
      />
    )
  );
  return (
    <Row
      leading={<Thumbnail file={entry} />}
      title={title}
      subtitle={subtitle ?? sizeAndDate(entry) + state}
      action={action}
      {...(selection?.rowProps(entry, onPress) ?? { onPress, onLongPress: onMore })}>
      {children}
      {folder ? (
        <Text variant="caption" tone="muted" numberOfLines={2}>
          {folder}
        </Text>
      ) : null}
      <Marks id={id} />
    </Row>
  );
}
