import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { IconTile, Text, Touchable } from '~/components/common';
import { areaIcons } from '~/constants/areas';
import { NARROW_WIDTH, TOUCH_TARGET } from '~/constants/theme';
import { t } from '~/services/i18n';

const AREAS = ['drive', 'papers', 'banks', 'notes', 'pass'] as const;

export function Shortcuts(): ReactElement {
  const size = useWindowDimensions().width < NARROW_WIDTH ? TOUCH_TARGET : 54;
  return (
    <View className="flex-row flex-wrap justify-between gap-y-4 pt-2">
      {AREAS.map((area) => (
        <Touchable
          key={area}
          className="items-center gap-1.5"
          onPress={() => router.navigate(`/${area}`)}>
          <IconTile square name={areaIcons[area]} size={size} />
          <Text variant="caption">{t(`common.areas.${area}`)}</Text>
        </Touchable>
      ))}
    </View>
  );
}
