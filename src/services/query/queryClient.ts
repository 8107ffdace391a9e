import { onlineManager, QueryClient } from '@tanstack/react-query';

import { DAY_MS } from '../../utils/durations';
import { ApiError } from '../api/ApiError';

const MAX_RETRY_COUNT = 2;
const UNUSED_QUERY_LIFETIME_MS = DAY_MS;

function shouldRetryQuery(failureCount: number, error: Error): boolean {
  const isTransient =
    error instanceof ApiError && (error.kind === 'network' || (error.status ?? 0) >= 500);
  return isTransient && failureCount < MAX_RETRY_COUNT && onlineManager.isOnline();
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // In the default network mode an offline query pauses, which shows as an endless skeleton.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: shouldRetryQuery,
        gcTime: UNUSED_QUERY_LIFETIME_MS,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
