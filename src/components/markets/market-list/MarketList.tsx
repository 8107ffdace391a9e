import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef } from 'react';

import { useIsOnline } from '../../../hooks/useIsOnline';
import { useListInteraction } from '../../../hooks/useListInteraction';
import { useThrottledValue } from '../../../hooks/useThrottledValue';
import { useTickers } from '../../../hooks/useTickers';
import { useWatchlist } from '../../../hooks/useWatchlist';
import type { Ticker } from '../../../services/api/types';
import { normalizeQuery, searchTickers } from '../../../utils/coinSearch';
import { ErrorState } from '../../ui/error-state/ErrorState';
import { useRefreshControl } from '../../ui/refresh-control/useRefreshControl';
import { CoinListSkeleton } from '../../ui/skeleton/CoinListSkeleton';
import { MarketRow } from '../market-row/MarketRow';
import { MarketEmptyState } from './MarketEmptyState';
import { MarketListHeader } from './MarketListHeader';
import { sortTickers, type MarketSort } from './sortTickers';

export interface MarketFilters {
  query: string;
  sort: MarketSort;
  isWatchlistOnly: boolean;
}

interface MarketListProps {
  filters: MarketFilters;
  onClearFilters: () => void;
  onSelectSymbol: (symbol: string) => void;
}

export const REORDER_INTERVAL_MS = 3000;

const NO_SYMBOLS: string[] = [];

/** The list holds only symbols; each row reads its own ticker. */
export function MarketList({ filters, onClearFilters, onSelectSymbol }: MarketListProps) {
  const { query, sort, isWatchlistOnly } = filters;
  const isOnline = useIsOnline();
  const watchlist = useWatchlist(({ symbols }) => (isWatchlistOnly ? symbols : null));

  const selectSymbols = useCallback(
    (tickers: Ticker[]) =>
      searchTickers(sortTickers(tickers, sort), query)
        .map(({ symbol }) => symbol)
        .filter((symbol) => watchlist?.includes(symbol) ?? true),
    [query, sort, watchlist],
  );
  const { data: rankedSymbols, isError, refetch } = useTickers(selectSymbols);

  const { isInteracting, interactionHandlers } = useListInteraction();
  const symbols = useThrottledValue(rankedSymbols ?? NO_SYMBOLS, {
    intervalMs: REORDER_INTERVAL_MS,
    isPaused: isInteracting,
    resetKey: JSON.stringify([filters, watchlist, Boolean(rankedSymbols?.length)]),
  });

  const listRef = useRef<FlashListRef<string>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters]);

  const refreshControl = useRefreshControl(refetch);
  const renderRow = useCallback(
    ({ item }: { item: string }) => (
      <MarketRow symbol={item} query={normalizeQuery(query)} onPress={onSelectSymbol} />
    ),
    [onSelectSymbol, query],
  );

  function renderPlaceholder() {
    if (rankedSymbols !== undefined)
      return (
        <MarketEmptyState filters={filters} onClearFilters={onClearFilters} onRetry={refetch} />
      );
    return isError ? <ErrorState isOffline={!isOnline} onRetry={refetch} /> : <CoinListSkeleton />;
  }

  return (
    <>
      <MarketListHeader />
      <FlashList
        ref={listRef}
        testID="market-list"
        data={symbols}
        keyExtractor={(symbol) => symbol}
        renderItem={renderRow}
        ListEmptyComponent={renderPlaceholder()}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        refreshControl={refreshControl}
        {...interactionHandlers}
      />
    </>
  );
}
