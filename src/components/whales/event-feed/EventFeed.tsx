import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../../context/ThemeContext';
import { useHeldItems } from '../../../hooks/useHeldItems';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useListInteraction } from '../../../hooks/useListInteraction';
import type { LiveFeed } from '../../../hooks/useLiveFeed';
import type { SourceKind } from '../../../services/api/types';
import { spacing } from '../../../styles/tokens';
import type { FeedItem } from '../../../utils/upsertFeedItem';
import { DataStatusBanner } from '../../status/DataStatusBanner';
import { RefusalBanner } from '../../status/RefusalBanner';
import { Divider } from '../../ui/divider/Divider';
import { ErrorState } from '../../ui/error-state/ErrorState';
import { useRefreshControl } from '../../ui/refresh-control/useRefreshControl';
import { CoinListSkeleton } from '../../ui/skeleton/CoinListSkeleton';
import { FeedFooter } from './FeedFooter';
import { NewItemsPill } from './NewItemsPill';

interface EventFeedProps<Item> {
  feed: LiveFeed<Item>;
  /** Identifies the feed's filter; a change releases the held rows and scrolls to the top. */
  filterKey: string;
  sourceKinds: readonly SourceKind[];
  /** Scrolls with the rows. */
  header: ReactNode;
  /** Follows `header`, and is pinned to the top once `header` has scrolled away. */
  filters: ReactNode;
  emptyState: ReactElement;
  renderItem: ListRenderItem<Item>;
  /** Refetches the data of `header` on a pull to refresh. */
  refetchHeader: () => Promise<unknown>;
}

/** A list scrolled no further than this many points still follows new rows. */
const FOLLOW_THRESHOLD = 8;

/** A live, paged list. New rows wait behind a pill while the list is touched or scrolled. */
export function EventFeed<Item extends FeedItem>({
  feed,
  filterKey,
  sourceKinds,
  header,
  filters,
  emptyState,
  renderItem,
  refetchHeader,
}: EventFeedProps<Item>) {
  const { items, query, refusal } = feed;
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isScrolled, setIsScrolled] = useState(false);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [filtersHeight, setFiltersHeight] = useState(0);
  const [areFiltersPinned, setAreFiltersPinned] = useState(false);
  const { isInteracting, interactionHandlers } = useListInteraction();
  const { visibleItems, heldCount } = useHeldItems(items, isScrolled || isInteracting, filterKey);
  const refreshControl = useRefreshControl(() => Promise.all([query.refetch(), refetchHeader()]));

  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  const filterBar = (
    <View
      style={{ backgroundColor: colors.background }}
      onLayout={({ nativeEvent }) => setFiltersHeight(nativeEvent.layout.height)}
    >
      {filters}
      <Divider />
    </View>
  );

  function showHeldItems() {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    setIsScrolled(false);
  }

  function fetchOlderItems() {
    if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
  }

  function renderPlaceholder() {
    if (query.data !== undefined) return emptyState;
    return query.isError ? (
      <ErrorState isOffline={!isOnline} onRetry={query.refetch} />
    ) : (
      <CoinListSkeleton rowCount={8} />
    );
  }

  return (
    <>
      <DataStatusBanner
        query={{
          dataUpdatedAt: query.dataUpdatedAt,
          isError: query.isRefetchError,
          refetch: query.refetch,
        }}
        sourceKinds={sourceKinds}
        style={styles.banner}
      />
      <RefusalBanner refusal={refusal} style={styles.banner} />
      <View style={styles.list}>
        <FlashList
          ref={listRef}
          testID="event-feed"
          data={visibleItems}
          keyExtractor={({ id }) => id}
          renderItem={renderItem}
          ItemSeparatorComponent={Divider}
          ListHeaderComponent={
            <>
              <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
                {header}
              </View>
              {areFiltersPinned ? <View style={{ height: filtersHeight }} /> : filterBar}
            </>
          }
          ListEmptyComponent={renderPlaceholder()}
          ListFooterComponent={items.length > 0 ? <FeedFooter query={query} /> : null}
          onEndReached={fetchOlderItems}
          onEndReachedThreshold={1}
          onScroll={({ nativeEvent: { contentOffset } }) => {
            setIsScrolled(contentOffset.y > FOLLOW_THRESHOLD);
            setAreFiltersPinned(contentOffset.y > headerHeight);
          }}
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={refreshControl}
          {...interactionHandlers}
        />
        <View style={styles.overlay}>
          {areFiltersPinned && filterBar}
          <View style={styles.pillArea}>
            {isScrolled && heldCount > 0 && (
              <NewItemsPill count={heldCount} onPress={showHeldItems} />
            )}
          </View>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.md, marginBottom: spacing.xs },
  list: { flex: 1 },
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  pillArea: { flex: 1, pointerEvents: 'box-none' },
});
