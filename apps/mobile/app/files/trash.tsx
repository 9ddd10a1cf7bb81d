import { entryOf, openTrash } from '@docvault/core/drive';
import type { DriveItem } from '@docvault/protocol';
import type { ReactElement } from 'react';

import { Button, List, RoundButton, Row, Screen, Title } from '~/components/common';
import { SelectButton } from '~/components/selection/SelectButton';
import { SelectionBar } from '~/components/selection/SelectionBar';
import { useOwnResource } from '~/hooks/common/useResource';
import { useDeleteForGood } from '~/hooks/drive/useDeleteForGood';
import { useDrive } from '~/hooks/drive/useDrive';
import { useBulkActions } from '~/hooks/selection/useBulkActions';
import { useSelection } from '~/hooks/selection/useSelection';
import { t } from '~/services/i18n';
import { toast } from '~/services/toast';
import { showMenu } from '~/stores/overlays';
import { lookOf, placeOf } from '~/utils/fileKinds';
import { formatAgo, formatSize } from '~/utils/format';

function subtitleOf(item: DriveItem): string {
  const size = item.type === 'file' ? formatSize(item.sizeBytes) : t('drive.folder');
  return `${size} · ${t('drive.trash.when', { ago: formatAgo(item.trashedAt ?? item.createdAt) })}`;
}

export default function TrashScreen(): ReactElement {
  const drive = useDrive();
  const { value: items, error, refresh } = useOwnResource(openTrash, []);
  const deleteForGood = useDeleteForGood(refresh);
  const selection = useSelection(items, ({ id }) => id, items);
  const bulk = useBulkActions(selection.items, (left) => {
    selection.keepOnly(left);
    refresh();
  });

  async function restore(item: DriveItem): Promise<void> {
    const back = await drive.restore(item.id);
    await refresh();
    const isAsItWas = back.name === item.name && back.parentId === entryOf(item).parentId;
    const place = placeOf(drive.listing.state.getState().tree, back);
    toast.success(t(isAsItWas ? 'drive.trash.restored' : 'drive.trash.restoredAs', place));
  }

  const showActions = (item: DriveItem): void =>
    showMenu({
      title: item.name,
      actions: [
        { label: t('drive.trash.restore'), icon: 'undo', onPress: () => restore(item) },
        {
          label: t('drive.trash.deleteForGood'),
          icon: 'trash',
          destructive: true,
          onPress: () =>
            deleteForGood(t('drive.delete.title', { name: item.name }), () =>
              drive.deleteForGood(item.id)
            ),
        },
      ],
    });

  return (
    <Screen
      actions={
        items?.length ? (
          <Button
            variant="text"
            label={t('drive.trash.empty')}
            onPress={() => deleteForGood(t('drive.trash.emptyQuestion'), drive.emptyTrash)}
          />
        ) : null
      }>
      <List
        items={items}
        error={error}
        onRefresh={refresh}
        keyOf={({ id }) => id}
        renderItem={(item) => (
          <Row
            {...selection.rowProps(item, () => showActions(item))}
            {...lookOf(entryOf(item))}
            title={item.name}
            subtitle={subtitleOf(item)}
            action={
              !selection.active && (
                <RoundButton
                  icon="kebab-horizontal"
                  label={t('common.actionsFor', { name: item.name })}
                  onPress={() => showActions(item)}
                />
              )
            }
          />
        )}
        header={
          <Title title={t('drive.trash.title')} subtitle={t('drive.trash.subtitle')}>
            {items?.length ? <SelectButton selection={selection} /> : null}
          </Title>
        }
        empty={{
          icon: 'trash',
          tone: 'neutral',
          title: t('drive.trash.noneTitle'),
          message: t('drive.trash.noneMessage'),
        }}
      />
      <SelectionBar selection={selection} actions={[bulk.restore, bulk.deleteForGood]} />
    </Screen>
  );
}
