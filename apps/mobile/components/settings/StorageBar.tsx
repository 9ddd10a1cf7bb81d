import { heldBytes, type User } from '@docvault/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Progress, Text } from '~/components/common';
import { t } from '~/services/i18n';
import { formatSize } from '~/utils/format';

const NEARLY_FULL = 0.9;

export function StorageBar({ user }: { user: User }): ReactElement {
  const [held, { quotaBytes }] = [heldBytes(user), user];
  const share = held < quotaBytes ? held / quotaBytes : 1;
  const sizes = { used: formatSize(held), quota: formatSize(quotaBytes) };
  return (
    <View className="mt-1 gap-2">
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <Text variant="label">{t('settings.storage.title')}</Text>
        <Text variant="small" tone="muted">
          {t('settings.storage.used', sizes)}
        </Text>
      </View>
      <Progress
        label={t('settings.storage.title')}
        value={share}
        tone={share < NEARLY_FULL ? 'accent' : 'error'}
      />
    </View>
  );
}
