import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button, EmptyState, List, RoundButton, Screen } from '~/components/common';
import { Breadcrumbs } from '~/components/drive/Breadcrumbs';
import { FileRow } from '~/components/drive/FileRow';
import { useAction } from '~/hooks/common/useAction';
import { useDrive, useListing } from '~/hooks/drive/useDrive';
import { useDriveMenus } from '~/hooks/drive/useDriveMenus';
import { t } from '~/services/i18n';
import { goBack } from '~/utils/navigation';

export default function MoveScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const drive = useDrive();
  const { tree, known, error } = useListing();
  const { askNewFolder } = useDriveMenus();
  const entry = tree.get(id);
  const [target, setTarget] = useState(entry?.parentId ?? null);
  const isTargetGone = target !== null && !tree.get(target);
  const move = useAction(
    async () => {
      if (entry) await drive.move(entry, target);
      goBack();
    },
    { success: t('drive.move.done') }
  );
  const folders = tree.list(target).filter((each) => each.type === 'folder' && each.id !== id);

  if (known && (!entry || isTargetGone))
    return (
      <Screen scroll>
        <EmptyState
          icon="trash"
          tone="neutral"
          title={t('common.unavailable')}
          message={t(entry ? 'drive.move.targetGone' : 'drive.move.itemGone')}
          action={entry && { label: t('drive.move.chooseAnother'), onPress: () => setTarget(null) }}
        />
      </Screen>
    );
  return (
    <Screen
      title={entry ? t('drive.move.title', { name: entry.name }) : t('drive.move.action')}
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
        header={<Breadcrumbs path={tree.path(target)} onOpen={setTarget} />}
        empty={{
          icon: 'file-directory',
          title: t('drive.move.emptyTitle'),
          message: t('drive.move.emptyMessage'),
        }}
      />
      <View className="px-6 pb-6 pt-3">
        <Button
          label={t('drive.move.here')}
          disabled={!entry || entry.parentId === target}
          busy={move.busy}
          onPress={move.run}
        />
      </View>
    </Screen>
  );
}
