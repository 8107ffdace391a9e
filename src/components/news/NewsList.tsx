import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useState, type ReactNode, type RefObject } from 'react';
import { View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

import { useNow } from '../../hooks/useNow';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { Divider } from '../ui/divider/Divider';
import { useRefreshControl } from '../ui/refresh-control/useRefreshControl';
import { NewItemsPill } from '../whales/event-feed/NewItemsPill';
import { NewsHeader } from './NewsHeader';
import { NewsFooter, NewsPlaceholder } from './NewsListStates';
import { NewsRow } from './NewsRow';
import { UndoRemovalBar } from './UndoRemovalBar';
import { useNewsFeed, type NewsEntry } from './useNewsFeed';

export type NewsListRef = FlashListRef<NewsEntry>;

interface NewsListProps {
  ref: RefObject<NewsListRef | null>;
  /** The sections above the news, which scroll with it. */
  children: ReactNode;
  /** Refetches the data of `children` on a pull to refresh. */
  refetchSections: () => Promise<unknown>;
}

/** Within this many points of the news header, the list still takes new rows directly. */
const READING_THRESHOLD = 8;

/** The scroll view of the home page: `children`, then the paged news. */
export function NewsList({ ref, children, refetchSections }: NewsListProps) {
  const styles = useStyles();
  const now = useNow(60_000);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [newsOffset, setNewsOffset] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const [isReading, setIsReading] = useState(false);
  const feed = useNewsFeed(isReading);
  const { savedIds, toggleSaved, removedItem } = feed;
  const refreshControl = useRefreshControl(() => Promise.all([feed.refresh(), refetchSections()]));

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    setIsScrolled(nativeEvent.contentOffset.y > 0);
    setIsReading(nativeEvent.contentOffset.y > newsOffset + READING_THRESHOLD);
  }

  function showHeldItems(): void {
    ref.current?.scrollToOffset({ offset: newsOffset, animated: false });
    setIsReading(false);
  }

  return (
    <View
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      style={[styles.container, isScrolled && styles.scrolled]}
    >
      <FlashList
        ref={ref}
        testID="home-list"
        data={feed.entries}
        keyExtractor={({ id }) => id}
        renderItem={({ item: { id, item } }) => (
          <NewsRow item={item} isSaved={savedIds.has(id)} now={now} onToggleSaved={toggleSaved} />
        )}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <>
            <View onLayout={({ nativeEvent }) => setNewsOffset(nativeEvent.layout.height)}>
              {children}
            </View>
            <NewsHeader feed={feed} />
          </>
        }
        ListEmptyComponent={<NewsPlaceholder feed={feed} />}
        ListFooterComponent={<NewsFooter feed={feed} />}
        // The news fills at least one screen, so a filter with few rows does not move the chips.
        contentContainerStyle={{ minHeight: newsOffset + viewportHeight + READING_THRESHOLD }}
        onEndReached={feed.fetchOlderItems}
        onEndReachedThreshold={1}
        onScroll={handleScroll}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
      />
      {feed.heldCount > 0 && <NewItemsPill count={feed.heldCount} onPress={showHeldItems} />}
      {removedItem && (
        <UndoRemovalBar
          key={removedItem.id}
          onUndo={() => toggleSaved(removedItem)}
          onTimeout={feed.dismissRemovedItem}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, borderTopWidth: 1, borderTopColor: 'transparent' },
  scrolled: { borderTopColor: colors.border },
}));
