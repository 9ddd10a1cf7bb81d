import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

import type { Tone } from '~/constants/theme';
import { useColors } from '~/hooks/common/useColors';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  return (
    <View
      className="flex-row items-center gap-1 rounded-full px-2.5 py-1"
      style={{ backgroundColor: useColors()[`${tone}Tint`] }}>
      {icon && <Icon name={icon} size={12} color={`${tone}Text`} />}
      <Text variant="caption" tone={tone}>
        {label}
      </Text>
    </View>
  );
}
