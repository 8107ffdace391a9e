import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useHeldItems } from '../../hooks/useHeldItems';
import { useNews } from '../../hooks/useNews';
import { useSavedNews, useToggleSavedNews } from '../../hooks/useSavedNews';
import type { NewsItem, NewsRegion } from '../../services/api/types';
import { showToast } from '../ui/toast/toastStore';

export interface NewsFilter {
  region: NewsRegion | 'all';
  /** Lists the saved items of every region. `region` applies again afterwards. */
  isSavedOnly: boolean;
}

export interface NewsEntry {
  id: string;
  time: number;
  item: NewsItem;
}

export type NewsFeed = ReturnType<typeof useNewsFeed>;

/** The state of the news list. While `isReading`, newer items wait, so that no row moves. */
export function useNewsFeed(isReading: boolean) {
  const { t } = useTranslation('home', { keyPrefix: 'news' });
  const [filter, setFilter] = useState<NewsFilter>({ region: 'all', isSavedOnly: false });
  const { region, isSavedOnly } = filter;
  const { query, refresh } = useNews(region);
  const savedQuery = useSavedNews();
  const savedItems = savedQuery.data;
  const pages = query.data?.pages;
  // The device can hold the only copy of an item, so a removal from the saved list has an undo.
  const [removedItem, setRemovedItem] = useState<NewsItem | null>(null);

  const entries = useMemo(
    () =>
      ((isSavedOnly ? savedItems : pages?.flatMap((page) => page.items)) ?? []).map(
        (item): NewsEntry => ({ id: item.id, time: item.publishedAt, item }),
      ),
    [isSavedOnly, savedItems, pages],
  );
  const { visibleItems, heldCount } = useHeldItems(entries, isReading && !isSavedOnly, region);
  const savedIds = useMemo(() => new Set(savedItems?.map(({ id }) => id)), [savedItems]);

  const toggleItem = useToggleSavedNews(() =>
    showToast({ tone: 'error', title: t('saveFailedTitle'), message: t('saveFailedMessage') }),
  );
  const toggleSaved = useCallback(
    (item: NewsItem) =>
      toggleItem(item, {
        onSuccess: (isSaved) => setRemovedItem(isSavedOnly && !isSaved ? item : null),
      }),
    [isSavedOnly, toggleItem],
  );

  function changeFilter(newFilter: NewsFilter): void {
    setFilter(newFilter);
    setRemovedItem(null);
  }

  function fetchOlderItems(): void {
    if (isSavedOnly || !query.hasNextPage || query.isFetching || query.isError) return;
    void query.fetchNextPage();
  }

  return {
    filter,
    changeFilter,
    query,
    refresh,
    fetchOlderItems,
    entries: visibleItems,
    heldCount,
    savedQuery,
    savedIds,
    toggleSaved,
    removedItem,
    dismissRemovedItem: () => setRemovedItem(null),
  };
}
