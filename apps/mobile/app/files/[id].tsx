import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ErrorState, RoundButton, Screen, Spinner } from '~/components/common';
import { FilePreview } from '~/components/drive/FilePreview';
import { useDriveMenus } from '~/hooks/drive/useDriveMenus';
import { usePreview } from '~/hooks/drive/usePreview';
import { t } from '~/services/i18n';
import { goBack } from '~/utils/navigation';

export default function FileScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { file, uri, error, isOwn, retry } = usePreview(id);
  const { showItemMenu } = useDriveMenus();
  return (
    <Screen
      title={file?.name}
      actions={
        file &&
        isOwn && (
          <RoundButton
            icon="kebab-horizontal"
            label={t('common.actionsFor', { name: file.name })}
            onPress={() => showItemMenu(file, goBack)}
          />
        )
      }>
      {file && !error ? (
        <FilePreview file={file} uri={uri} />
      ) : (
        <View className="flex-1 justify-center px-6">
          {error ? <ErrorState error={error} onRetry={retry} /> : <Spinner size={32} />}
        </View>
      )}
    </Screen>
  );
}
