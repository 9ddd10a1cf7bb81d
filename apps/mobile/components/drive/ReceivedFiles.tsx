import type { LocalFile } from '@docvault/core/drive';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner, Row, Text } from '~/components/common';
import { t } from '~/services/i18n';
import { lookOf } from '~/utils/fileKinds';
import { formatSize } from '~/utils/format';

const SHOWN = 3;

interface ReceivedFilesProps {
  whole: LocalFile[];
  lost: LocalFile[];
}

export function ReceivedFiles({ whole, lost }: ReceivedFilesProps): ReactElement {
  return (
    <View className="gap-2">
      {lost.length > 0 && (
        <Banner
          tone="error"
          title={t('inbox.notCopied', { count: lost.length, name: lost[0]?.name ?? '' })}
          message={t('inbox.shareAgain')}
        />
      )}
      {whole.slice(0, SHOWN).map(({ uri, name, mime, sizeBytes = 0 }) => (
        <Row
          key={uri}
          {...lookOf({ type: 'file', mime })}
          title={name}
          subtitle={formatSize(sizeBytes)}
        />
      ))}
      {whole.length > SHOWN && (
        <Text variant="small" tone="muted">
          {t('inbox.more', { count: whole.length - SHOWN })}
        </Text>
      )}
    </View>
  );
}
