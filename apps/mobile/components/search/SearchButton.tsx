import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Icon, Text, Touchable } from '~/components/common';
import { t } from '~/services/i18n';

/** Looks like the field that it leads to. */
export function SearchButton(): ReactElement {
  return (
    <Touchable
      onPress={() => router.push('/search')}
      className="min-h-[52px] flex-row items-center gap-3 rounded-card bg-neutralTint px-4">
      <Icon name="search" color="muted" />
      <Text tone="neutral">{t('search.field')}</Text>
    </Touchable>
  );
}
