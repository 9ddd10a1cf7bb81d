import { orders, type DriveEntry } from '@docvault/core/drive';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, RoundButton, Text, Touchable } from '~/components/common';
import { SelectButton } from '~/components/selection/SelectButton';
import type { Selection } from '~/hooks/selection/useSelection';
import { t } from '~/services/i18n';
import { showMenu } from '~/stores/overlays';
import { savePreferences, usePreferences } from '~/stores/preferences';

interface ListToolsProps {
  folderId: string | null;
  selection: Selection<DriveEntry>;
}

/** Above a folder's rows: their order, the grid of its photos, and selecting. */
export function ListTools({ folderId, selection }: ListToolsProps): ReactElement {
  const current = usePreferences(({ driveOrder }) => driveOrder);
  const askOrder = (): void =>
    showMenu({
      title: t('drive.order.title'),
      actions: orders.map((driveOrder) => ({
        label: t(`drive.order.${driveOrder}`),
        selected: driveOrder === current,
        onPress: () => savePreferences({ driveOrder }),
      })),
    });
  return (
    <View className="-my-2 flex-row items-center gap-2">
      <Touchable onPress={askOrder} className="min-h-11 flex-1 flex-row items-center gap-2">
        <Icon name={current === 'name' ? 'sort-asc' : 'sort-desc'} size={16} color="muted" />
        <Text variant="label">{t(`drive.order.${current}`)}</Text>
        <Icon name="chevron-down" size={16} color="muted" />
      </Touchable>
      {folderId ? (
        <RoundButton
          variant="grey"
          icon="apps"
          label={t('drive.photos.grid')}
          onPress={() => router.push({ pathname: '/files/photos', params: { folder: folderId } })}
        />
      ) : null}
      <SelectButton selection={selection} />
    </View>
  );
}
