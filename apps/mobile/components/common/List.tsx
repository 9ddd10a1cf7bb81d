import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from './Banner';
import { ListCell } from './ListCell';
import { EmptyState, ErrorState, Skeleton, type EmptyStateProps } from './States';

import { GUTTER } from '~/constants/theme';
import { usePullToRefresh } from '~/hooks/common/usePullToRefresh';
import { describeError, t } from '~/services/i18n';

interface ListProps<Item> extends Pick<FlashListProps<Item>, 'getItemType' | 'onEndReached'> {
  /** Undefined while loading. */
  items: readonly Item[] | undefined;
  /** With items, it shows as a notice above them; without, in their place. */
  error?: unknown;
  onRefresh(): unknown;
  keyOf(item: Item): string;
  renderItem(item: Item): ReactElement | null;
  /** The title, search field and so on. It scrolls with the rows. */
  header?: ReactNode;
  footer?: ReactNode;
  empty: EmptyStateProps;
  /** The list goes back to its top when this changes. */
  topFor?: string;
}

function Gap(): ReactElement {
  return <View className="h-2" />;
}

export function List<Item>({
  items,
  error,
  onRefresh,
  keyOf,
  renderItem,
  header,
  footer,
  empty,
  topFor,
  ...rest
}: ListProps<Item>): ReactElement {
  const refreshControl = usePullToRefresh(onRefresh);
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    if (topFor) list.current?.scrollToTop();
  }, [topFor]);
  const waiting = error ? <ErrorState error={error} onRetry={onRefresh} /> : <Skeleton />;
  return (
    <FlashList
      {...rest}
      ref={list}
      data={items ?? []}
      CellRendererComponent={ListCell}
      keyExtractor={keyOf}
      renderItem={({ item }) => renderItem(item)}
      ItemSeparatorComponent={Gap}
      // It would keep the old first row in place, and so hide a new one above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: GUTTER }}
      refreshControl={refreshControl}
      ListHeaderComponent={
        <View className="gap-4 pb-4 pt-2">
          {header}
          {items && error ? (
            <Banner
              tone="neutral"
              icon="cloud-offline"
              title={t('common.savedCopy')}
              message={describeError(error)}
            />
          ) : null}
        </View>
      }
      ListEmptyComponent={items ? <EmptyState {...empty} /> : waiting}
      ListFooterComponent={footer ? <View className="gap-4 pt-4">{footer}</View> : null}
    />
  );
}
