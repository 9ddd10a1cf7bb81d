import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RoundButton, Screen, Spinner } from '~/components/common';
import { FileError } from '~/components/drive/FileError';
import { FilePreview } from '~/components/drive/FilePreview';
import { useDriveMenus } from '~/hooks/drive/useDriveMenus';
import { usePreview } from '~/hooks/drive/usePreview';
import { t } from '~/services/i18n';
import { goBack } from '~/utils/navigation';

export default function FileScreen(): ReactElement {
  const { id, version } = useLocalSearchParams<{ id: string; version?: string }>();
  const { file, uri, error, isOwn, retry } = usePreview(id, version);
  const { showItemMenu } = useDriveMenus();
  return (
    <Screen
      title={file && (version ? t('drive.versions.earlier', { name: file.name }) : file.name)}
      actions={
        file &&
        isOwn &&
        !version && (
          <RoundButton
            icon="kebab-horizontal"
            label={t('common.actionsFor', { name: file.name })}
            onPress={() => showItemMenu(file, goBack)}
          />
        )
      }>
      {file && !error ? (
        <FilePreview key={file.sha256} file={file} uri={uri} />
      ) : (
        <View className="flex-1 justify-center px-6">
          {error ? <FileError error={error} onRetry={retry} /> : <Spinner size={32} />}
        </View>
      )}
    </Screen>
  );
}
