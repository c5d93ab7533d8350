import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScrollContent, useContentPadding } from './screen/scroll-content';
import { Spinner } from './spinner';
import { spacing } from './tokens';
import { usePullToRefresh } from './use-pull-to-refresh';

interface PagedListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  /** Shown when there is no item: a skeleton, an error or an EmptyState. */
  empty: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  estimatedItemHeight?: number;
  /** The space between items: 12 pt for cards, 0 for rows. */
  gap?: number;
  onRefresh?: () => Promise<unknown>;
  hasMore?: boolean;
  isLoadingMore?: boolean;
  onLoadMore?: () => unknown;
}

export function PagedList<Item>({
  items,
  getKey,
  renderItem,
  empty,
  header,
  footer,
  estimatedItemHeight = 170,
  gap = spacing.md,
  onRefresh,
  hasMore = false,
  isLoadingMore = false,
  onLoadMore,
}: PagedListProps<Item>): ReactElement {
  const contentPadding = useContentPadding();
  const refreshControl = usePullToRefresh(onRefresh);

  if (items.length === 0) {
    return (
      <ScrollContent onRefresh={onRefresh}>
        {header}
        {empty}
      </ScrollContent>
    );
  }
  return (
    <LegendList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => <View style={{ paddingBottom: gap }}>{renderItem(item, index)}</View>}
      // LegendList memoizes rows by item, so they would keep stale values that renderItem closes over.
      extraData={renderItem}
      recycleItems={false}
      estimatedItemSize={estimatedItemHeight}
      onEndReached={() => {
        if (hasMore && !isLoadingMore) {
          onLoadMore?.();
        }
      }}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={
        <View style={styles.footer}>{isLoadingMore ? <Spinner label="Loading more" /> : footer}</View>
      }
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={styles.list}
      contentContainerStyle={contentPadding}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md },
});
