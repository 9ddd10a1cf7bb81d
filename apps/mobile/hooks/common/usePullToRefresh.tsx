import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useAction } from './useAction';
import { useColors } from './useColors';

export function usePullToRefresh(onRefresh: () => unknown): ReactElement<RefreshControlProps> {
  const colors = useColors();
  const { busy, run } = useAction(onRefresh);
  return (
    <RefreshControl
      refreshing={busy}
      onRefresh={run}
      tintColor={colors.muted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.raised}
    />
  );
}
