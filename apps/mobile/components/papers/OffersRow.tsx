import { createPaperOffers } from '@docvault/core/papers';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';

import { SettingsRow } from '~/components/common';
import { useFeature } from '~/hooks/account/useAccount';
import { useResource } from '~/hooks/common/useResource';
import { t } from '~/services/i18n';

export function OffersRow(): ReactElement | null {
  const { value = [], refresh } = useResource(useFeature(createPaperOffers));
  // Following the drive would read them again at each photo of a backup.
  useFocusEffect(
    useCallback(() => {
      refresh();
    }, [refresh])
  );
  if (value.length === 0) return null;
  return (
    <SettingsRow
      icon="light-bulb"
      title={t('papers.offers.found', { count: value.length })}
      subtitle={t('papers.offers.review')}
      onPress={() => router.push('/papers/offers')}
    />
  );
}
