import type { User } from '@docvault/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StorageBar } from './StorageBar';

import { Card, IconTile, Text } from '~/components/common';
import { useAccount } from '~/hooks/account/useAccount';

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
      {user && <StorageBar user={user} />}
    </Card>
  );
}
