import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { getResponseData } from '../services/api/client';
import type { ErrorBody, MarketSummary } from '../services/api/types';
import { useLiveSubscription } from './useLiveSubscription';

const SUMMARY_KEY = ['summary'];

/** Returns the market summary, which socket events update while the screen is focused. */
export function useSummary(): { query: UseQueryResult<MarketSummary>; refusal: ErrorBody | null } {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: SUMMARY_KEY,
    queryFn: ({ signal }) => getResponseData(api.GET('/v1/summary', { signal })),
    subscribed: useIsFocused(),
  });
  const { refusal } = useLiveSubscription(
    { topic: 'summary' },
    {
      summary(summary) {
        // A response in flight can be older than the event.
        void queryClient.cancelQueries({ queryKey: SUMMARY_KEY });
        queryClient.setQueryData(SUMMARY_KEY, summary);
      },
    },
  );
  return { query, refusal };
}
