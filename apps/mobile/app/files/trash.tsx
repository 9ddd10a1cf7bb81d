import { entryOf, openTrash } from '@docvault/core/drive';
import type { DriveItem } from '@docvault/protocol';
import type { ReactElement } from 'react';

import { Button, List, Screen, Title } from '~/components/common';
import { FileRow } from '~/components/drive/FileRow';
import { useOwnResource } from '~/hooks/common/useResource';
import { useDeleteForGood } from '~/hooks/drive/useDeleteForGood';
import { useDrive } from '~/hooks/drive/useDrive';
import { t } from '~/services/i18n';
import { toast } from '~/services/toast';
import { showMenu } from '~/stores/overlays';
import { placeOf } from '~/utils/fileKinds';
import { formatAgo, formatSize } from '~/utils/format';

function subtitleOf(item: DriveItem): string {
  const size = item.type === 'file' ? formatSize(item.sizeBytes) : t('drive.folder');
  return `${size} · ${t('drive.trash.when', { ago: formatAgo(item.trashedAt ?? item.createdAt) })}`;
}

export default function TrashScreen(): ReactElement {
  const drive = useDrive();
  const { value: items, error, refresh } = useOwnResource(openTrash, []);
  const deleteForGood = useDeleteForGood(refresh);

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
          <FileRow
            entry={entryOf(item)}
            subtitle={subtitleOf(item)}
            onPress={() => showActions(item)}
            onMore={() => showActions(item)}
          />
        )}
        header={<Title title={t('drive.trash.title')} subtitle={t('drive.trash.subtitle')} />}
        empty={{
          icon: 'trash',
          tone: 'neutral',
          title: t('drive.trash.noneTitle'),
          message: t('drive.trash.noneMessage'),
        }}
      />
    </Screen>
  );
}
