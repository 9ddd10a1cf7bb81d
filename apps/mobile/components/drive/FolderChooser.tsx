import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Breadcrumbs } from './Breadcrumbs';
import { FileRow } from './FileRow';

import { Button, EmptyState, List, RoundButton, Screen } from '~/components/common';
import { useAction } from '~/hooks/common/useAction';
import { useDrive, useListing } from '~/hooks/drive/useDrive';
import { useDriveMenus } from '~/hooks/drive/useDriveMenus';
import { t } from '~/services/i18n';

interface FolderChooserProps {
  title: string;
  confirmLabel: string;
  startId: string | null;
  /** The button waits until another folder than the first is open. */
  mustLeave?: boolean;
  /** Folders that cannot be opened, such as those being moved. */
  barredIds?: string[];
  /** Above the folders. */
  header?: ReactNode;
  onChosen(folderId: string | null): unknown;
}

/** A whole screen, to pick one of the user's folders. */
export function FolderChooser({
  title,
  confirmLabel,
  startId,
  mustLeave,
  barredIds,
  header,
  onChosen,
}: FolderChooserProps): ReactElement {
  const drive = useDrive();
  const { tree, known, error } = useListing();
  const { askNewFolder } = useDriveMenus();
  const [target, setTarget] = useState(startId);
  const choose = useAction(() => onChosen(target));
  const barred = new Set(barredIds);
  const folders = tree.list(target).filter(({ type, id }) => type === 'folder' && !barred.has(id));

  if (known && target !== null && !tree.get(target))
    return (
      <Screen scroll>
        <EmptyState
          icon="trash"
          tone="neutral"
          title={t('common.unavailable')}
          message={t('drive.move.targetGone')}
          action={{ label: t('drive.move.chooseAnother'), onPress: () => setTarget(null) }}
        />
      </Screen>
    );
  return (
    <Screen
      title={title}
      actions={
        <RoundButton
          icon="plus"
          label={t('drive.newFolder')}
          onPress={() => askNewFolder(target)}
        />
      }>
      <List
        items={known ? folders : undefined}
        error={error}
        onRefresh={drive.listing.refresh}
        keyOf={(folder) => folder.id}
        renderItem={(folder) => <FileRow entry={folder} onPress={() => setTarget(folder.id)} />}
        header={
          <>
            {header}
            <Breadcrumbs path={tree.path(target)} onOpen={setTarget} />
          </>
        }
        empty={{
          icon: 'file-directory',
          title: t('drive.move.emptyTitle'),
          message: t('selection.noFolders'),
        }}
      />
      <View className="px-6 pb-6 pt-3">
        <Button
          label={confirmLabel}
          disabled={mustLeave && target === startId}
          busy={choose.busy}
          onPress={choose.run}
        />
      </View>
    </Screen>
  );
}
