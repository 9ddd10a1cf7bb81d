import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { Button, Icon, Text } from '~/components/common';
import { toneIcons } from '~/components/common/Banner';
import type { Tone } from '~/constants/theme';
import { t } from '~/services/i18n';

const FRAME = 'flex-row items-center gap-3 rounded-control border border-hairline bg-raised';
const SHADOW = { boxShadow: '0 6px 24px #00000029' };

const toastIn =
  (tone: Tone) =>
  ({ text1, isVisible }: ToastConfigParams<unknown>) =>
    isVisible && (
      <View role="status" className={`${FRAME} pointer-events-none mx-14 px-4 py-3`} style={SHADOW}>
        <Icon name={toneIcons[tone]} size={18} color={`${tone}Text`} />
        <Text variant="label" className="shrink">
          {text1}
        </Text>
      </View>
    );

function undoable({
  text1,
  isVisible,
  props,
  hide,
}: ToastConfigParams<{ onUndo(): unknown }>): ReactNode {
  function undo(): void {
    hide();
    props.onUndo();
  }
  return (
    isVisible && (
      <View role="status" className={`${FRAME} mx-6 pl-4 pr-1`} style={SHADOW}>
        <Text variant="label" className="shrink py-3">
          {text1}
        </Text>
        <Button variant="text" label={t('selection.undo')} onPress={undo} />
      </View>
    )
  );
}

const config: ToastConfig = {
  success: toastIn('success'),
  info: toastIn('accent'),
  error: toastIn('error'),
  undoable,
};

/** Over the bar at the top, since sheets, forms and the keyboard all have their buttons below. */
export function Toasts(): ReactElement {
  const { top } = useSafeAreaInsets();
  return <Toast config={config} position="top" topOffset={top + 6} />;
}
