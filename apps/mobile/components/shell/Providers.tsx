import Octicons from '@expo/vector-icons/Octicons';
import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { PaperProvider, Portal } from 'react-native-paper';

import { AppLock } from './AppLock';
import { DoubleTapGuard } from './DoubleTapGuard';
import { GestureRoot } from './GestureRoot';
import { MenuSheet } from './MenuSheet';
import { QuestionDialog } from './QuestionDialog';
import { Toasts } from './Toasts';

import type { IconName } from '~/components/common';
import { paperThemes } from '~/config/paperTheme';
import { COLUMN_WIDTH, palettes } from '~/constants/theme';
import { useBrowserEvent } from '~/hooks/common/useBrowserEvent';
import { useScheme } from '~/hooks/common/useColors';
import { closeOverlays, useOverlays } from '~/stores/overlays';
import { unspoken } from '~/utils/accessibility';

const colorVariables = { light: vars(palettes.light), dark: vars(palettes.dark) };

const paperSettings: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, color, size }) => (
    <Octicons {...unspoken} name={name as IconName} color={color} size={size} />
  ),
};

function Overlays(): ReactElement {
  const { question, menu } = useOverlays();
  // The browser's back button changes the screen that they were about.
  useBrowserEvent('popstate', closeOverlays);
  return (
    <>
      {menu && <MenuSheet menu={menu} />}
      {question && <QuestionDialog question={question} />}
    </>
  );
}

/** The theme, and the layers that dialogs, sheets and toasts are drawn in. */
export function Providers({ children }: { children: ReactNode }): ReactElement {
  const scheme = useScheme();
  return (
    <GestureRoot style={{ flex: 1, backgroundColor: palettes[scheme].page }}>
      <DoubleTapGuard>
        <View className="flex-1 items-center" style={colorVariables[scheme]}>
          <View className="w-full flex-1 overflow-hidden" style={{ maxWidth: COLUMN_WIDTH }}>
            <PaperProvider theme={paperThemes[scheme]} settings={paperSettings}>
              <AppLock>
                <Portal.Host>
                  {children}
                  <Overlays />
                </Portal.Host>
                <Toasts />
              </AppLock>
            </PaperProvider>
          </View>
        </View>
      </DoubleTapGuard>
      <StatusBar style="auto" />
    </GestureRoot>
  );
}
