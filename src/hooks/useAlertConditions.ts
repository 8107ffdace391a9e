import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { getResponseData } from '../services/api/client';
import type { AlertConditions } from '../services/api/types';

export function useAlertConditions(): UseQueryResult<AlertConditions> {
  const { api } = useServices();
  return useQuery({
    queryKey: ['alertConditions'],
    queryFn: ({ signal }) => getResponseData(api.GET('/v1/alert-conditions', { signal })),
    staleTime: 60_000,
  });
}
