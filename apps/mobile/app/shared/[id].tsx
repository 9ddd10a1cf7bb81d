import type { DriveEntry, QueuedUpload } from '@docvault/core/drive';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState, List, RoundButton, Screen, Title } from '~/components/common';
import { FileRow } from '~/components/drive/FileRow';
import { UploadRow } from '~/components/drive/UploadRow';
import { useDriveMenus } from '~/hooks/drive/useDriveMenus';
import { useSharedFolder } from '~/hooks/sharing/useSharedFolder';
import { t } from '~/services/i18n';
import { sizeAndDate } from '~/utils/fileKinds';

export default function SharedFolderScreen(): ReactElement {
  const { id, within } = useLocalSearchParams<{ id: string; within?: string }>();
  const path = [...(within?.split(',') ?? []), id];
  const { name, ownerEmail, isGone, canEdit, rows, error, refresh } = useSharedFolder(id, path);
  const { showAddMenu, showEditorMenu } = useDriveMenus();
  const role = t(`sharing.roles.${canEdit ? 'editor' : 'viewer'}`);

  function renderRow(row: QueuedUpload | DriveEntry): ReactElement {
    if ('state' in row) return <UploadRow upload={row} />;
    const params = { id: row.id, within: path.join(',') };
    const openFolder = (): void => router.push({ pathname: '/shared/[id]', params });
    return (
      <FileRow
        entry={row}
        subtitle={sizeAndDate(row)}
        onPress={row.type === 'folder' ? openFolder : undefined}
        onMore={canEdit ? () => showEditorMenu(row) : undefined}
      />
    );
  }

  if (isGone)
    return (
      <Screen scroll>
        <EmptyState
          icon="lock"
          title={t('sharing.folder.goneTitle')}
          message={t('sharing.folder.goneMessage')}
        />
      </Screen>
    );
  return (
    <Screen>
      <List
        items={rows}
        error={error}
        onRefresh={refresh}
        keyOf={(row) => row.id}
        renderItem={renderRow}
        header={
          name && (
            <Title title={name} subtitle={ownerEmail && `${ownerEmail} · ${role}`}>
              {canEdit && (
                <RoundButton
                  variant="accent"
                  icon="plus"
                  label={t('common.add')}
                  onPress={() => showAddMenu(id)}
                />
              )}
            </Title>
          )
        }
        empty={{
          icon: 'file-directory',
          title: t('sharing.folder.emptyTitle'),
          message: t(canEdit ? 'sharing.folder.emptyEditor' : 'sharing.folder.emptyViewer'),
        }}
      />
    </Screen>
  );
}
