import { entryOf, openTrash } from '@docvault/core/drive';
import type { DriveItem } from '@docvault/protocol';
import type { ReactElement } from 'react';

import { Button, List, Screen, Title } from '~/components/common';
import { FileRow } from '~/components/drive/FileRow';
import { useAction } from '~/hooks/common/useAction';
import { useOwnResource } from '~/hooks/common/useResource';
import { useDrive } from '~/hooks/drive/useDrive';
import { t } from '~/services/i18n';
import { toast } from '~/services/toast';
import { confirm, showMenu } from '~/stores/overlays';
import { formatAgo } from '~/utils/format';

export default function TrashScreen(): ReactElement {
  const drive = useDrive();
  const { value: items, error, refresh } = useOwnResource(openTrash, []);

  async function restore({ id }: DriveItem): Promise<void> {
    await drive.restore(id);
    await refresh();
    toast.success(t('drive.trash.restored'));
  }

  const destroy = useAction(async (title: string, work: () => Promise<void>) => {
    const message = t('drive.trash.cannotUndo');
    const confirmLabel = t('drive.trash.deleteForGood');
    if (!(await confirm({ title, message, confirmLabel, destructive: true }))) return;
    await work();
    await refresh();
    toast.success(t('drive.trash.deleted'));
  });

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
            destroy.run(t('drive.delete.title', { name: item.name }), () =>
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
            onPress={() => destroy.run(t('drive.trash.emptyQuestion'), drive.emptyTrash)}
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
            subtitle={t('drive.trash.when', { ago: formatAgo(item.trashedAt ?? item.createdAt) })}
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
