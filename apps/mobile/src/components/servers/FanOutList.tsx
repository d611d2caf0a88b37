import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ServerResult } from '../../hooks/use-fan-out-query';
import { usePendingAction } from '../../hooks/use-pending-action';
import { getErrorMessage } from '../../services/error-message';
import { SPACING } from '../../theme/metrics';
import { useHeaderDivider } from '../layout/use-header-divider';
import { ErrorState } from '../ui/ErrorState';
import { SkeletonList } from '../ui/Skeleton';
import { UnreachableServersBanner } from './UnreachableServersBanner';

interface FanOutListProps<Item> {
  query: { results: ServerResult<unknown>[]; refetch: () => Promise<void> };
  items: Item[];
  renderItem: ListRenderItem<Item>;
  emptyState: ReactElement;
}

/** A list merged from every server, with its loading, partial, failed and empty states. */
export function FanOutList<Item extends { key: string }>({
  query,
  items,
  renderItem,
  emptyState,
}: FanOutListProps<Item>) {
  const { results, refetch } = query;
  const insets = useSafeAreaInsets();
  const [isRefreshing, refreshList] = usePendingAction(refetch);
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  const { headerDivider, handleScroll } = useHeaderDivider();

  if (items.length === 0 && results.length > 0 && results.every(({ error }) => error !== null)) {
    return (
      <ErrorState
        message={getErrorMessage(results[0]?.error)}
        onRetry={refreshList}
        isRetrying={isRefreshing}
      />
    );
  }
  const banner = <UnreachableServersBanner results={results} onRetry={refetch} style={styles.banner} />;
  if (items.length === 0) {
    return (
      <View style={[styles.content, styles.fill]}>
        {banner}
        {results.some(({ isPending }) => isPending) ? <SkeletonList /> : emptyState}
      </View>
    );
  }
  return (
    <>
      {headerDivider}
      <FlashList
        ref={listRef}
        onScroll={handleScroll}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshing={isRefreshing}
        onRefresh={refreshList}
        contentContainerStyle={{ ...styles.content, paddingBottom: insets.bottom + SPACING.xl }}
        ListHeaderComponent={banner}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  banner: { marginBottom: SPACING.md },
});
