import { openVersions } from '@docvault/core/drive';
import type { FileVersion } from '@docvault/protocol';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, List, RoundButton, Row, Screen, Title } from '~/components/common';
import { FileError } from '~/components/drive/FileError';
import { useAction } from '~/hooks/common/useAction';
import { useOwnResource } from '~/hooks/common/useResource';
import { useDeleteForGood } from '~/hooks/drive/useDeleteForGood';
import { useDrive } from '~/hooks/drive/useDrive';
import { useFile } from '~/hooks/drive/useFile';
import { useUploading } from '~/hooks/drive/useUploading';
import { t } from '~/services/i18n';
import { toast } from '~/services/toast';
import { showMenu } from '~/stores/overlays';
import { formatAgo, formatDateTime, formatSize } from '~/utils/format';

export default function VersionsScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const drive = useDrive();
  const { file, isOwn, error: fileError, retry } = useFile(id);
  const { value, error, refresh } = useOwnResource((account) => openVersions(account, id), [id]);
  const deleteForGood = useDeleteForGood(refresh);
  const upload = useAction(useUploading().pickNewVersion);

  const open = (version?: string): void =>
    router.push({ pathname: '/files/[id]', params: { id, version } });

  async function restore(version: FileVersion): Promise<void> {
    await drive.restoreVersion(id, version.id);
    await refresh();
    toast.success(t('drive.versions.restored'));
  }

  function renderVersion(version: FileVersion): ReactElement {
    const title = formatDateTime(version.modifiedAt);
    const replaced = t('drive.versions.replaced', { ago: formatAgo(version.replacedAt) });
    const showActions = (): void =>
      showMenu({
        title,
        actions: [
          { label: t('drive.versions.open'), icon: 'eye', onPress: () => open(version.id) },
          { label: t('drive.trash.restore'), icon: 'undo', onPress: () => restore(version) },
          isOwn && {
            label: t('drive.trash.deleteForGood'),
            icon: 'trash',
            destructive: true,
            onPress: () =>
              deleteForGood(t('drive.versions.deleteOne'), () =>
                drive.deleteVersions(id, version.id)
              ),
          },
        ],
      });
    return (
      <Row
        icon="history"
        tone="neutral"
        title={title}
        subtitle={`${formatSize(version.sizeBytes)} · ${replaced}`}
        onPress={() => open(version.id)}
        action={
          <RoundButton
            icon="kebab-horizontal"
            label={t('common.actionsFor', { name: title })}
            onPress={showActions}
          />
        }
      />
    );
  }

  if (fileError)
    return (
      <Screen scroll>
        <FileError error={fileError} onRetry={retry} />
      </Screen>
    );
  return (
    <Screen
      actions={
        isOwn && value?.length ? (
          <Button
            variant="text"
            label={t('drive.versions.clear')}
            onPress={() =>
              deleteForGood(t('drive.versions.deleteAll'), () => drive.deleteVersions(id))
            }
          />
        ) : null
      }>
      <List
        items={value}
        error={error}
        onRefresh={refresh}
        keyOf={(version) => version.id}
        renderItem={renderVersion}
        header={
          <>
            <Title title={t('drive.versions.title')} subtitle={file?.name} />
            {file && (
              <Row
                icon="check"
                tone="success"
                title={formatDateTime(new Date(file.modifiedAt).toISOString())}
                subtitle={`${formatSize(file.sizeBytes)} · ${t('drive.versions.current')}`}
                onPress={open}
              />
            )}
          </>
        }
        empty={{
          icon: 'history',
          tone: 'neutral',
          title: t('drive.versions.noneTitle'),
          message: t('drive.versions.noneMessage'),
          action: file && { label: t('drive.versions.upload'), onPress: () => upload.run(file) },
        }}
      />
    </Screen>
  );
}
