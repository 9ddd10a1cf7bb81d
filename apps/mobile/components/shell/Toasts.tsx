import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { Icon, Text } from '~/components/common';
import { toneIcons } from '~/components/common/Banner';
import type { Tone } from '~/constants/theme';

const toastIn =
  (tone: Tone) =>
  ({ text1, isVisible }: ToastConfigParams<unknown>) =>
    isVisible && (
      <View
        role="status"
        className="pointer-events-none mx-14 flex-row items-center gap-3 rounded-control border border-hairline bg-raised px-4 py-3"
        style={{ boxShadow: '0 6px 24px #00000029' }}>
        <Icon name={toneIcons[tone]} size={18} color={`${tone}Text`} />
        <Text variant="label" className="shrink">
          {text1}
        </Text>
      </View>
    );

const config: ToastConfig = {
  success: toastIn('success'),
  error: toastIn('error'),
};

/** Over the bar at the top, since sheets, forms and the keyboard all have their buttons below. */
export function Toasts(): ReactElement {
  const { top } = useSafeAreaInsets();
  return <Toast config={config} position="top" topOffset={top + 6} />;
}
