import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import ActionSheet, { ScrollView, type ActionSheetRef } from 'react-native-actions-sheet';
import { Portal } from 'react-native-paper';

import { Text } from './Text';

import { GUTTER } from '~/constants/theme';
import { useColors } from '~/hooks/common/useColors';
import { t } from '~/services/i18n';

interface SheetProps {
  visible: boolean;
  onClose(): void;
  title: string;
  /** Drawn outside the navigator: use `router`, not navigation hooks. */
  children: ReactNode;
}

function OpenSheet({ onClose, title, children }: Omit<SheetProps, 'visible'>): ReactElement {
  const sheet = useRef<ActionSheetRef>(null);
  const colors = useColors();
  // A long list leaves some of the backdrop to tap.
  const maxHeight = useWindowDimensions().height * 0.8;
  useEffect(() => {
    Keyboard.dismiss();
    sheet.current?.show();
  }, []);
  return (
    <ActionSheet
      ref={sheet}
      // iOS cannot present a picker over a closing native modal, and one would cover the app's lock.
      isModal={false}
      gestureEnabled
      disableElevation
      onClose={onClose}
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
          <Text variant="heading" numberOfLines={2} className="mb-1">
            {title}
          </Text>
          {children}
        </View>
      </ScrollView>
    </ActionSheet>
  );
}

export function Sheet({ visible, ...sheet }: SheetProps): ReactElement | null {
  return visible ? (
    <Portal>
      <OpenSheet {...sheet} />
    </Portal>
  ) : null;
}
