import type { Paper } from '@docvault/protocol';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Image } from 'react-native';

import { SettingsRow, Touchable } from '~/components/common';
import { usePreview } from '~/hooks/drive/usePreview';
import { t } from '~/services/i18n';
import { inlineKind } from '~/utils/fileKinds';

function Photo({ paper, onPress }: { paper: Paper; onPress(): void }): ReactElement | null {
  const { uri, error } = usePreview(paper.fileId);
  // The row below it opens the file's own screen, which explains and offers to try again.
  if (error) return null;
  return (
    <Touchable
      onPress={uri ? onPress : undefined}
      className="h-52 overflow-hidden rounded-card bg-card">
      {uri ? (
        <Image
          accessibilityLabel={paper.fileName}
          source={{ uri }}
          resizeMode="contain"
          style={{ flex: 1 }}
        />
      ) : null}
    </Touchable>
  );
}

export function PaperDocument({ paper }: { paper: Paper }): ReactElement {
  const open = (): void => router.push(`/files/${paper.fileId}`);
  return (
    <>
      {inlineKind(paper.mime) === 'image' && <Photo paper={paper} onPress={open} />}
      <SettingsRow
        icon="file"
        title={t('papers.openFile')}
        subtitle={paper.fileName}
        onPress={open}
      />
    </>
  );
}
