import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AboveKeyboard, Icon } from '~/components/common';
import { TabHeader } from '~/components/shell/TabHeader';
import { areaIcons } from '~/constants/areas';
import { fonts } from '~/constants/theme';
import { useColors } from '~/hooks/common/useColors';
import { t } from '~/services/i18n';

const TABS = ['home', 'drive', 'papers', 'notes', 'pass'] as const;

export default function TabsLayout(): ReactElement {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  return (
    <AboveKeyboard>
      <TabHeader />
      <Tabs
        screenOptions={{
          headerShown: false,
          sceneStyle: { backgroundColor: colors.page },
          tabBarHideOnKeyboard: true,
          tabBarActiveTintColor: colors.accentText,
          tabBarInactiveTintColor: colors.muted,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: { fontFamily: fonts.medium, fontWeight: 'normal', fontSize: 11 },
          tabBarStyle: {
            height: 62 + bottom,
            paddingTop: 4,
            elevation: 0,
            backgroundColor: colors.page,
            borderColor: colors.hairline,
          },
        }}>
        {TABS.map((tab) => (
          <Tabs.Screen
            key={tab}
            name={tab === 'home' ? 'index' : tab}
            options={{
              title: t(`common.areas.${tab}`),
              tabBarIcon: ({ focused }) => (
                <Icon name={areaIcons[tab]} size={22} color={focused ? 'accentText' : 'muted'} />
              ),
            }}
          />
        ))}
      </Tabs>
    </AboveKeyboard>
  );
}
