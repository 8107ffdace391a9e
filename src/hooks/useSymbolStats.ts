import { useIsFocused } from '@react-navigation/native';
import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { getResponseData } from '../services/api/client';
import type { Interval, SymbolStats } from '../services/api/types';
import { retryWhileHistoryPending } from '../services/charts/fetchChart';

/** Open interest, funding and the long/short ratio do not arrive over the socket. */
const REFETCH_INTERVAL_MS = 60_000;

export function getSymbolStatsKey(symbol: string, interval: Interval): QueryKey {
  return ['symbol-stats', symbol, interval];
}

export function useSymbolStats(symbol: string, interval: Interval): UseQueryResult<SymbolStats> {
  const { api } = useServices();
  const params = { path: { symbol }, query: { interval } };

  return useQuery({
    queryKey: getSymbolStatsKey(symbol, interval),
    queryFn: ({ signal }) =>
      retryWhileHistoryPending(
        () => getResponseData(api.GET('/v1/symbols/{symbol}/stats', { params, signal })),
        signal,
      ),
    refetchInterval: REFETCH_INTERVAL_MS,
    subscribed: useIsFocused(),
  });
}
