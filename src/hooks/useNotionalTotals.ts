import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { getResponseData } from '../services/api/client';
import type { NotionalTotals } from '../services/api/types';

const POLL_INTERVAL_MS = 15_000;

/** The totals of every window, for `symbol` or for all coins. */
export function useNotionalTotals(symbol: string | undefined): UseQueryResult<NotionalTotals[]> {
  const { api } = useServices();

  return useQuery({
    queryKey: ['notional-totals', { symbol }],
    queryFn: async ({ signal }) =>
      (
        await getResponseData(
          api.GET('/v1/notional-totals', { params: { query: { symbol } }, signal }),
        )
      ).items,
    refetchInterval: POLL_INTERVAL_MS,
    subscribed: useIsFocused(),
  });
}
