import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { getResponseData } from '../services/api/client';
import type { NewsItem, NewsRegion } from '../services/api/types';

const PAGE_SIZE = 20;
const POLL_INTERVAL_MS = 120_000;

interface NewsPage {
  items: NewsItem[];
  nextCursor: string | null;
  /** The query's `dataUpdatedAt` also advances when an older page arrives; this does not. */
  fetchedAt: number;
}

export type NewsQuery = UseInfiniteQueryResult<InfiniteData<NewsPage>>;

/** Returns the news of `region`, newest first. `refresh` refetches only the first page. */
export function useNews(region: NewsRegion | 'all'): {
  query: NewsQuery;
  refresh: () => Promise<unknown>;
} {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const queryKey = ['news', region];
  const query = useInfiniteQuery({
    queryKey,
    queryFn: async ({ pageParam: cursor, signal }): Promise<NewsPage> => {
      const params = {
        query: { region: region === 'all' ? undefined : region, cursor, limit: PAGE_SIZE },
      };
      const page = await getResponseData(api.GET('/v1/news', { params, signal }));
      return { ...page, fetchedAt: Date.now() };
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    subscribed: useIsFocused(),
    staleTime: POLL_INTERVAL_MS,
    // A refetch requests every loaded page again, so polling stops once older pages are loaded.
    refetchInterval: ({ state }) => (state.data?.pages.length ?? 0) <= 1 && POLL_INTERVAL_MS,
  });

  function refresh(): Promise<unknown> {
    queryClient.setQueryData<InfiniteData<NewsPage>>(
      queryKey,
      (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
      { updatedAt: query.dataUpdatedAt },
    );
    return query.refetch();
  }

  return { query, refresh };
}
