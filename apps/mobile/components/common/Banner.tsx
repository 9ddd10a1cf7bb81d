import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

import type { Tone } from '~/constants/theme';
import { useColors } from '~/hooks/common/useColors';

export const toneIcons: Record<Tone, IconName> = {
  neutral: 'info',
  accent: 'info',
  success: 'check-circle',
  warning: 'alert',
  error: 'stop',
};

interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  action?: ButtonProps;
}

export function Banner({
  tone = 'accent',
  icon = toneIcons[tone],
  title,
  message,
  action,
}: BannerProps): ReactElement {
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      className="flex-row gap-3 rounded-card p-4"
      style={{ backgroundColor: useColors()[`${tone}Tint`] }}>
      <View className="h-5 justify-center">
        <Icon name={icon} size={18} color={`${tone}Text`} />
      </View>
      <View className="flex-1 gap-0.5">
        {title ? (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="small">{message}</Text>
        {action && (
          <View className="mt-2 self-start">
            <Button compact {...action} />
          </View>
        )}
      </View>
    </View>
  );
}
