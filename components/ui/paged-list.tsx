import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KEYBOARD_DISMISS_MODE } from '@/constants/keyboard';
import { space } from '@/constants/layout';
import { useLatest } from '@/hooks/use-latest';
import { itemsOf, type Pages } from '@/utils/pages';
import { Button } from './button';
import { ListCell } from './list-cell';
import { NotLoaded } from './loaded';
import { usePullToRefresh } from './pull-to-refresh';
import { Spinner } from './spinner';

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data' | 'renderItem'> {
  query: UseInfiniteQueryResult<Pages<Item>>;
  /** Rows are recycled: any state of a row's own must be reset when its item changes. */
  renderItem: (item: Item, index: number) => ReactNode;
  header?: ReactNode;
  empty: ReactNode;
  skeleton?: ReactNode;
  /** Room after the last item. */
  clearance?: number;
  /** What is listed, such as a search. When it changes, the list returns to its top. */
  subject?: string;
  /** When this changes, the list scrolls to the item that has this id. */
  scrollToId?: string;
}

// New items at the top should come into view, not be scrolled past.
const NO_ANCHORING = { disabled: true };

/** One of the API's lists with all its states, pull to refresh and endless scrolling. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  header,
  empty,
  skeleton,
  clearance = space.md,
  subject,
  scrollToId,
  ...list
}: PagedListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const items = useMemo(() => itemsOf(query.data), [query.data]);
  const refreshControl = usePullToRefresh(query.refetch);
  const scroller = useRef<FlashListRef<Item>>(null);
  useScrollToTop(scroller);
  useEffect(() => {
    if (subject !== undefined) scroller.current?.scrollToOffset({ offset: 0, animated: false });
  }, [subject]);
  const latestItems = useLatest(items);
  useEffect(() => {
    const index = latestItems.current.findIndex(({ id }) => id === scrollToId);
    if (index >= 0) void scroller.current?.scrollToIndex({ index, animated: true });
  }, [latestItems, scrollToId]);

  async function loadMore(): Promise<void> {
    if (!query.hasNextPage || query.isFetchingNextPage) return;
    // By default `fetchNextPage` cancels a refetch in flight, and marks the stale pages as fresh.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlashList
      CellRendererComponent={ListCell}
      ref={scroller}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => <>{renderItem(item, index)}</>}
      ListHeaderComponent={<>{header}</>}
      ListEmptyComponent={
        <>{query.data ? empty : <NotLoaded query={query} skeleton={skeleton} />}</>
      }
      ListFooterComponent={
        <View style={[styles.end, { paddingBottom: bottom + clearance }]}>
          {query.isFetchingNextPage && <Spinner />}
          {query.isFetchNextPageError && !query.isFetching && (
            <Button look="neutral" icon="refresh" label={t('common.retry')} onPress={loadMore} />
          )}
        </View>
      }
      onEndReached={loadMore}
      onEndReachedThreshold={1.5}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={NO_ANCHORING}
      scrollEnabled={!query.isLoading}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={KEYBOARD_DISMISS_MODE}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  end: { alignItems: 'center', paddingTop: space.md },
});
