import type { DriveEntry, QueuedUpload } from '@docvault/core/drive';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState, List, RoundButton, Screen, Title } from '~/components/common';
import { DriveNotices } from '~/components/drive/DriveNotices';
import { DropZone } from '~/components/drive/DropZone';
import { FileRow } from '~/components/drive/FileRow';
import { QueueSummary } from '~/components/drive/QueueSummary';
import { UploadRow } from '~/components/drive/UploadRow';
import { useDriveMenus } from '~/hooks/drive/useDriveMenus';
import { useLeaving } from '~/hooks/sharing/useLeaving';
import { useSharedFolder } from '~/hooks/sharing/useSharedFolder';
import { t } from '~/services/i18n';
import { showMenu } from '~/stores/overlays';
import { sizeAndDate } from '~/utils/fileKinds';
import { goBack } from '~/utils/navigation';

export default function SharedFolderScreen(): ReactElement {
  const { id, within } = useLocalSearchParams<{ id: string; within?: string }>();
  const path = [...(within?.split(',') ?? []), id];
  const { name, ownerEmail, share, isGone, canEdit, entries, rows, error, refresh } =
    useSharedFolder(id, path);
  const { showAddMenu, showMemberMenu } = useDriveMenus();
  const leaving = useLeaving();
  const role = t(`sharing.roles.${canEdit ? 'editor' : 'viewer'}`);

  function renderRow(row: QueuedUpload | DriveEntry): ReactElement {
    if ('state' in row) return <UploadRow upload={row} />;
    const params = { id: row.id, within: path.join(',') };
    const openFolder = (): void => router.push({ pathname: '/shared/[id]', params });
    return (
      <FileRow
        entry={row}
        among={entries}
        subtitle={sizeAndDate(row)}
        onPress={row.type === 'folder' ? openFolder : undefined}
        onMore={canEdit || row.type === 'file' ? () => showMemberMenu(row, canEdit) : undefined}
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
    <Screen
      actions={
        share && (
          <RoundButton
            icon="kebab-horizontal"
            label={t('common.actionsFor', { name: share.name })}
            onPress={() => showMenu({ title: share.name, actions: [leaving(share, goBack)] })}
          />
        )
      }>
      <List
        items={rows}
        error={error}
        onRefresh={refresh}
        keyOf={(row) => row.id}
        renderItem={renderRow}
        header={
          name && (
            <>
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
              <DriveNotices />
              {canEdit && <QueueSummary />}
            </>
          )
        }
        empty={{
          icon: 'file-directory',
          title: t('sharing.folder.emptyTitle'),
          message: t(canEdit ? 'sharing.folder.emptyEditor' : 'sharing.folder.emptyViewer'),
        }}
      />
      {canEdit && <DropZone folderId={id} />}
    </Screen>
  );
}
