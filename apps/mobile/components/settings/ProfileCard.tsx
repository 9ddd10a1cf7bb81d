import type { User } from '@docvault/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, IconTile, Progress, Text } from '~/components/common';
import { useAccount } from '~/hooks/account/useAccount';
import { t } from '~/services/i18n';
import { formatSize } from '~/utils/format';

const NEARLY_FULL = 0.9;

function Storage({ user: { usedBytes, quotaBytes } }: { user: User }): ReactElement {
  const share = usedBytes < quotaBytes ? usedBytes / quotaBytes : 1;
  const sizes = { used: formatSize(usedBytes), quota: formatSize(quotaBytes) };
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

export function ProfileCard({ user }: { user: User | undefined }): ReactElement {
  const { email, serverUrl } = useAccount();
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconTile name="person" size={52} />
        <View className="flex-1 gap-0.5">
          <Text variant="strong" selectable>
            {email}
          </Text>
          <Text variant="small" tone="muted" selectable>
            {serverUrl.replace('https://', '')}
          </Text>
        </View>
      </View>
      {user && <Storage user={user} />}
    </Card>
  );
}
