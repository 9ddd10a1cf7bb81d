import { useEffect, useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import ActionSheet, { ScrollView, type ActionSheetRef } from 'react-native-actions-sheet';

import { Name } from './Name';

import { GUTTER } from '~/constants/theme';
import { useColors } from '~/hooks/common/useColors';
import { t } from '~/services/i18n';
import { takeBackButton } from '~/utils/navigation';

export interface OpenSheetProps {
  onClose(): void;
  title: string;
  /** Drawn outside the navigator: use `router`, not navigation hooks. */
  children: ReactNode;
}

export function OpenSheet({ onClose, title, children }: OpenSheetProps): ReactElement {
  const sheet = useRef<ActionSheetRef>(null);
  const colors = useColors();
  // A long list leaves some of the backdrop to tap.
  const maxHeight = useWindowDimensions().height * 0.8;
  useEffect(() => {
    Keyboard.dismiss();
    sheet.current?.show();
    return takeBackButton(() => sheet.current?.hide());
  }, []);
  // The library adds a Back listener at each layout. Only hiding removes one, and only the last,
  // so its listeners are also given nothing to do.
  useLayoutEffect(() => () => sheet.current?.hide(), []);
  return (
    <ActionSheet
      ref={sheet}
      // iOS cannot present a picker over a closing native modal, and one would cover the app's lock.
      isModal={false}
      gestureEnabled
      disableElevation
      closeOnPressBack={false}
      // It comes after the animation, when this sheet may have given way to another.
      onClose={() => sheet.current && onClose()}
      overlayColor={colors.scrim}
      defaultOverlayOpacity={1}
      backdropProps={{ role: 'button', 'aria-label': t('common.close') }}
      indicatorStyle={{ backgroundColor: colors.hairline, width: 40, height: 4, marginTop: 8 }}
      containerStyle={{
        backgroundColor: colors.raised,
        borderTopLeftRadius: GUTTER,
        borderTopRightRadius: GUTTER,
      }}>
      <ScrollView style={{ maxHeight }} keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          className="gap-2 px-6 pb-6 pt-3">
          <View className="mb-1">
            <Name variant="heading">{title}</Name>
          </View>
          {children}
        </View>
      </ScrollView>
    </ActionSheet>
  );
}
