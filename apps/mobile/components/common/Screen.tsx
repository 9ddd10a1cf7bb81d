import type { ReactElement, ReactNode } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AboveKeyboard } from './AboveKeyboard';
import { RoundButton } from './Button';
import { Name } from './Name';

import { usePullToRefresh } from '~/hooks/common/usePullToRefresh';
import { t } from '~/services/i18n';
import { goBack } from '~/utils/navigation';

export interface ScreenProps {
  /** In the bar. Leave it out where the content starts with a large title. */
  title?: string;
  /** Round buttons at the end of the bar. */
  actions?: ReactNode;
  onBack?(): unknown;
  /** Puts the children in a `Page`. Without it they fill the screen, as a `List` must. */
  scroll?: boolean;
  children: ReactNode;
}

/** The frame of every screen outside the tabs: safe areas, the keyboard, and a bar with a way back. */
export function Screen({
  title,
  actions,
  onBack = goBack,
  scroll,
  children,
}: ScreenProps): ReactElement {
  return (
    <SafeFrame>
      <View className="min-h-14 flex-row items-center gap-1 px-3">
        <RoundButton icon="arrow-left" label={t('common.back')} onPress={onBack} />
        <View className="flex-1">{title ? <Name variant="heading">{title}</Name> : null}</View>
        {actions}
      </View>
      {scroll ? <Page>{children}</Page> : children}
    </SafeFrame>
  );
}

export function SafeFrame({ children }: { children: ReactNode }): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: top, paddingBottom: bottom }}>
      <AboveKeyboard>{children}</AboveKeyboard>
    </View>
  );
}

/** Scrolling content within the page's gutter. */
export function Page({
  children,
  onRefresh,
}: {
  children: ReactNode;
  onRefresh?(): unknown;
}): ReactElement {
  const refreshControl = usePullToRefresh(() => onRefresh?.());
  return (
    <ScrollView
      className="flex-1"
      contentContainerClassName="grow gap-4 px-6 pb-8 pt-2"
      refreshControl={onRefresh && refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}>
      {children}
    </ScrollView>
  );
}
