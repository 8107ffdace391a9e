import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { getResponseData } from '../services/api/client';
import type { WhaleTrade, WhaleTradeDetail } from '../services/api/types';

/** The server samples open interest at this interval. */
const PENDING_POLL_INTERVAL_MS = 20_000;

export function useWhaleTradeDetail({
  id,
  isPending,
}: WhaleTrade): UseQueryResult<WhaleTradeDetail> {
  const { api } = useServices();

  return useQuery({
    queryKey: ['whale-trade', id, { isPending }],
    queryFn: ({ signal }) =>
      getResponseData(api.GET('/v1/whale-trades/{id}', { params: { path: { id } }, signal })),
    refetchInterval: isPending && PENDING_POLL_INTERVAL_MS,
  });
}
