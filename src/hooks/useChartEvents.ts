import { useEffect } from 'react';

import type { Liquidation, WhaleTrade } from '../services/api/types';
import { useLiquidations } from './useLiquidations';
import type { LiveFeed } from './useLiveFeed';
import { useWhaleTrades } from './useWhaleTrades';

const PAGE_SIZE = 200;
const MAX_PAGE_COUNT = 5;

export interface ChartEvents {
  trades: WhaleTrade[];
  liquidations: Liquidation[];
  /** The time before which events may be missing, or null if none that is needed is. */
  completeSince: number | null;
  isPending: boolean;
  isError: boolean;
}

/** Pages `feed` back to `since`. Returns the time of its oldest item while it falls short. */
function useFeedBackfill({ items, query }: LiveFeed<{ time: number }>, since: number): number {
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const oldestTime = items.at(-1)?.time ?? 0;
  const isIncomplete = hasNextPage && oldestTime > since;
  const pageCount = data?.pages.length ?? 0;
  const shouldFetch = isIncomplete && pageCount < MAX_PAGE_COUNT && !isFetching && !isError;

  useEffect(() => {
    if (shouldFetch) void fetchNextPage();
  }, [fetchNextPage, pageCount, shouldFetch]);

  return isIncomplete ? oldestTime : 0;
}

/** The whale trades and large liquidations of `symbol` from `since` on, kept current. */
export function useChartEvents(symbol: string, since: number): ChartEvents {
  const trades = useWhaleTrades({ symbol, limit: PAGE_SIZE });
  const liquidations = useLiquidations({ symbol, isLarge: true, limit: PAGE_SIZE });
  const tradesSince = useFeedBackfill(trades, since);
  const liquidationsSince = useFeedBackfill(liquidations, since);

  return {
    trades: trades.items,
    liquidations: liquidations.items,
    completeSince: Math.max(tradesSince, liquidationsSince) || null,
    isPending: trades.query.isPending || liquidations.query.isPending,
    isError: trades.query.isError || liquidations.query.isError,
  };
}
