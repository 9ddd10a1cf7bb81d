import type { Paper } from '@docvault/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner, Spinner, Text } from '~/components/common';
import { t } from '~/services/i18n';

/** Says that a paper is still being read, or why it could not be. */
export function ReadingNotice({ paper }: { paper: Paper }): ReactElement | null {
  if (paper.reading)
    return (
      <View role="status" className="flex-row items-center gap-3 rounded-card bg-card p-4">
        <Spinner />
        <View className="flex-1 gap-0.5">
          <Text variant="label">{t('papers.reading.title')}</Text>
          <Text variant="small" tone="muted">
            {t('papers.reading.message')}
          </Text>
        </View>
      </View>
    );
  return paper.problem && <Banner tone="warning" message={t(`papers.problems.${paper.problem}`)} />;
}
