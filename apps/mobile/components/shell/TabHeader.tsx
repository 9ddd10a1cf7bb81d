import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SyncStatus } from './SyncStatus';
import { Logo, Wordmark } from './Wordmark';

import { RoundButton } from '~/components/common';
import { NARROW_WIDTH } from '~/constants/theme';
import { t } from '~/services/i18n';

export function TabHeader(): ReactElement {
  const narrow = useWindowDimensions().width < NARROW_WIDTH;
  return (
    <View className="bg-page" style={{ paddingTop: useSafeAreaInsets().top }}>
      <View className="h-14 flex-row items-center pl-6 pr-3">
        <View className="flex-1">{narrow ? <Logo size={28} /> : <Wordmark />}</View>
        <SyncStatus />
        <RoundButton
          icon="gear"
          label={t('common.areas.settings')}
          onPress={() => router.push('/settings')}
        />
      </View>
    </View>
  );
}
