import { heldBytes } from '@docvault/protocol';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Progress, Text, Touchable, type IconName } from '~/components/common';
import { useAccount } from '~/hooks/account/useAccount';
import { useResource } from '~/hooks/common/useResource';
import { t } from '~/services/i18n';
import { formatSize } from '~/utils/format';

function Place({ icon, label, href }: { icon: IconName; label: string; href: Href }): ReactElement {
  return (
    <Touchable
      onPress={() => router.push(href)}
      className="flex-1 items-center gap-1 rounded-card border border-hairline px-1 py-2">
      <Icon name={icon} color="accentText" />
      <Text variant="caption" className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}

/** The head of the top folder: the storage used, and the places that are not folders. */
export function DriveOverview(): ReactElement {
  const user = useResource(useAccount().profile).value;
  return (
    <View className="gap-2">
      {user && (
        <View className="gap-2 rounded-card bg-accentTint px-4 py-3">
          <Text variant="label" tone="accent">
            {t('drive.storageUsed', {
              used: formatSize(heldBytes(user)),
              quota: formatSize(user.quotaBytes),
            })}
          </Text>
          <Progress
            label={t('drive.storage')}
            value={Math.min(heldBytes(user) / user.quotaBytes, 1)}
          />
        </View>
      )}
      <View className="flex-row gap-2">
        <Place icon="image" label={t('drive.photos.all')} href="/files/photos" />
        <Place icon="people" label={t('drive.shared')} href="/shared" />
        <Place icon="link" label={t('drive.sharedByMe.title')} href="/shared/mine" />
      </View>
      <View className="flex-row gap-2">
        <Place icon="pin" label={t('drive.kept.title')} href="/files/kept" />
        <Place icon="device-camera" label={t('drive.backup.short')} href="/files/backup" />
        <Place icon="trash" label={t('drive.trash.title')} href="/files/trash" />
      </View>
    </View>
  );
}
