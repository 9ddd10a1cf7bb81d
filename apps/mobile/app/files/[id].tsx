import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RoundButton, Screen, Spinner, Text } from '~/components/common';
import { FileError } from '~/components/drive/FileError';
import { FilePreview } from '~/components/viewer/FilePreview';
import { HandOverButtons } from '~/components/viewer/HandOverButtons';
import { Stepper } from '~/components/viewer/Stepper';
import { Swipe } from '~/components/viewer/Swipe';
import { useDriveMenus } from '~/hooks/drive/useDriveMenus';
import { useFile } from '~/hooks/drive/useFile';
import { useLeafing } from '~/hooks/drive/useLeafing';
import { t } from '~/services/i18n';
import { sizeAndDate } from '~/utils/fileKinds';
import { formatNumber } from '~/utils/format';
import { goBack } from '~/utils/navigation';

type Params = { id: string; version?: string; list?: string };

export default function FileScreen(): ReactElement {
  const { id: openedId, version, list } = useLocalSearchParams<Params>();
  const { id, number, total, step } = useLeafing(openedId, list);
  const { file, error, isOwn, retry } = useFile(id, version);
  const { showItemMenu, showMemberMenu } = useDriveMenus();
  const position = { number: formatNumber(number), total: formatNumber(total) };
  return (
    <Screen
      title={file && (version ? t('drive.versions.earlier', { name: file.name }) : file.name)}
      actions={
        file &&
        !version && (
          <RoundButton
            icon="kebab-horizontal"
            label={t('common.actionsFor', { name: file.name })}
            onPress={() => (isOwn ? showItemMenu(file, goBack) : showMemberMenu(file, false))}
          />
        )
      }>
      <View className="flex-1 justify-center overflow-hidden bg-card">
        {file ? (
          <FilePreview file={file} onStep={step} />
        ) : (
          <Swipe onStep={step}>
            {error ? <FileError error={error} onRetry={retry} /> : <Spinner size={32} />}
          </Swipe>
        )}
      </View>
      <View className="min-h-12 flex-row items-center px-3">
        <Stepper of="file" number={number} total={total} onStep={step}>
          <Text variant="small" tone="muted" className="flex-1 text-center">
            {[total > 1 && t('drive.preview.file.position', position), file && sizeAndDate(file)]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </Stepper>
      </View>
      <View className="gap-2 px-6 pb-4">{file && <HandOverButtons file={file} />}</View>
    </Screen>
  );
}
