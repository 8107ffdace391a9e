import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useQueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';

import type { ErrorBody } from '../services/api/types';
import type { LiveEvents } from '../services/socket/socket';
import { upsertFeedItem, type FeedData, type FeedPage } from '../utils/upsertFeedItem';
import { useLiveSubscription } from './useLiveSubscription';

type FeedEventName = 'whale' | 'liquidation';

interface LiveFeedOptions<Name extends FeedEventName> {
  queryKey: QueryKey;
  eventName: Name;
  fetchPage: (
    cursor: string | undefined,
    signal: AbortSignal,
  ) => Promise<FeedPage<LiveEvents[Name]>>;
  /** The filter of `fetchPage`, for socket events. */
  matchesFilter: (item: LiveEvents[Name]) => boolean;
}

export interface LiveFeed<Item> {
  /** Newest first. */
  items: Item[];
  query: UseInfiniteQueryResult<FeedData<Item>>;
  refusal: ErrorBody | null;
}

const RETRY_INTERVAL_MS = 15_000;

/** Socket events grow the first page; past this size a refetch replaces it. */
const MAX_FIRST_PAGE_SIZE = 1000;

/** A paged list that the `whales` topic keeps current while the screen is focused. */
export function useLiveFeed<Name extends FeedEventName>({
  queryKey,
  eventName,
  fetchPage,
  matchesFilter,
}: LiveFeedOptions<Name>): LiveFeed<LiveEvents[Name]> {
  type Item = LiveEvents[Name];
  const queryClient = useQueryClient();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam ?? undefined, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_INTERVAL_MS,
    subscribed: useIsFocused(),
  });

  // A response overwrites the cache, so events that arrive during a request are applied after it.
  const queuedItems = useRef<Item[]>([]);

  function flushQueuedItems(): void {
    const state = queryClient.getQueryState<FeedData<Item>>(queryKey);
    if (state?.fetchStatus !== 'idle') return;
    const items = queuedItems.current.splice(0).filter(matchesFilter);
    // After a failed refresh, new items on top of the old ones would hide the gap between them.
    const hasGap = state.status === 'error' && !state.fetchMeta?.fetchMore;
    if (items.length === 0 || state.data === undefined || hasGap) return;

    const feed = items.reduce(upsertFeedItem<Item>, state.data);
    queryClient.setQueryData(queryKey, feed);
    if ((feed.pages[0]?.items.length ?? 0) > MAX_FIRST_PAGE_SIZE) void query.refetch();
  }

  const { isFetching } = query;
  useEffect(() => {
    if (!isFetching) flushQueuedItems();
  });

  const { refusal } = useLiveSubscription(
    { topic: 'whales' },
    {
      [eventName]: (item: Item) => {
        queuedItems.current.push(item);
        flushQueuedItems();
      },
    },
  );

  const items = useMemo(() => {
    // Items with the same time as a page's last one can be both inserted live and paged in.
    const allItems = query.data?.pages.flatMap((page) => page.items) ?? [];
    return [...new Map(allItems.map((item) => [item.id, item])).values()];
  }, [query.data]);

  return { items, query, refusal };
}
