import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { getResponseData } from '../services/api/client';
import type { SourceList } from '../services/api/types';

const POLL_INTERVAL_MS = 30_000;

export function useSources(): UseQueryResult<SourceList> {
  const { api } = useServices();
  return useQuery({
    queryKey: ['sources'],
    queryFn: ({ signal }) => getResponseData(api.GET('/v1/sources', { signal })),
    staleTime: POLL_INTERVAL_MS,
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useIsPriceSourceStale(): boolean {
  const sources = useSources().data?.items ?? [];
  return sources.some(({ kind, isStale }) => kind === 'prices' && isStale);
}
