import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconTile, Text, Touchable } from '~/components/common';
import { areaIcons } from '~/constants/areas';
import { t } from '~/services/i18n';

const AREAS = ['drive', 'papers', 'banks', 'notes', 'pass'] as const;

export function Shortcuts(): ReactElement {
  return (
    <View className="flex-row flex-wrap justify-between gap-y-4 pt-2">
      {AREAS.map((area) => (
        <Touchable
          key={area}
          className="items-center gap-1.5"
          onPress={() => router.navigate(`/${area}`)}>
          <IconTile square name={areaIcons[area]} size={54} />
          <Text variant="caption">{t(`common.areas.${area}`)}</Text>
        </Touchable>
      ))}
    </View>
  );
}
