import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { getResponseData } from '../services/api/client';
import type { ErrorBody, Ticker } from '../services/api/types';
import { applyTickerUpdates } from '../utils/applyTickerUpdates';
import { useLiveSubscription } from './useLiveSubscription';

const TICKERS_KEY = ['tickers'];

/** Sparklines, market caps and listings do not arrive over the socket. */
const REFETCH_INTERVAL_MS = 5 * 60_000;

/**
 * Reads `select` of the ticker list. The caller re-renders only when that value changes, and never
 * while its screen is hidden. With `shouldFetch` false it relies on another caller to fetch.
 */
export function useTickers<Selection = Ticker[]>(
  select?: (tickers: Ticker[]) => Selection,
  { shouldFetch = true } = {},
): UseQueryResult<Selection> {
  const { api } = useServices();

  return useQuery({
    queryKey: TICKERS_KEY,
    queryFn: async ({ client, signal }) => {
      const { items } = await getResponseData(api.GET('/v1/tickers', { signal }));
      // A socket update can be newer than the response.
      return applyTickerUpdates(items, client.getQueryData<Ticker[]>(TICKERS_KEY) ?? []);
    },
    select,
    enabled: shouldFetch,
    subscribed: useIsFocused(),
  });
}

/** Reads one ticker; `data` is null for a symbol that the server does not track. */
export function useTicker(
  symbol: string,
  options?: { shouldFetch: boolean },
): UseQueryResult<Ticker | null> {
  const selectTicker = useCallback(
    (tickers: Ticker[]) => tickers.find((ticker) => ticker.symbol === symbol) ?? null,
    [symbol],
  );
  return useTickers(selectTicker, options);
}

/** Keeps the ticker list current while the screen is focused. Call it once per screen. */
export function useTickerUpdates(): { refusal: ErrorBody | null } {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();

  // The query's own refetchInterval would never elapse, because each socket update restarts it.
  useEffect(() => {
    if (!isFocused) return;
    const timer = setInterval(
      () => void queryClient.invalidateQueries({ queryKey: TICKERS_KEY }),
      REFETCH_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isFocused, queryClient]);

  return useLiveSubscription(
    { topic: 'tickers' },
    {
      ticker: (updates) =>
        queryClient.setQueryData<Ticker[]>(
          TICKERS_KEY,
          (tickers) => tickers && applyTickerUpdates(tickers, updates),
        ),
    },
  );
}
