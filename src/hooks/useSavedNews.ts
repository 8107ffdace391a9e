import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutateFunction,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { NewsItem } from '../services/api/types';
import {
  deleteSavedNews,
  loadSavedNews,
  writeSavedNews,
  type SavedNewsEntry,
} from '../services/news/savedNewsStorage';

const SAVED_NEWS_QUERY = queryOptions({
  queryKey: ['savedNews'],
  queryFn: loadSavedNews,
  // Only useToggleSavedNews changes the storage, and it updates this query itself.
  staleTime: 'static',
  meta: { persist: false },
});

function selectItems(entries: SavedNewsEntry[]): NewsItem[] {
  return [...entries]
    .sort((first, second) => second.savedAt - first.savedAt)
    .map(({ item }) => item);
}

/** Returns the items saved on this device, most recently saved first. */
export function useSavedNews(): UseQueryResult<NewsItem[]> {
  return useQuery({ ...SAVED_NEWS_QUERY, select: selectItems });
}

/**
 * Returns a function that saves an item, or removes it if it is saved, and yields whether it is
 * saved afterwards. Calls run in order, and the list changes only once the storage has.
 */
export function useToggleSavedNews(
  onError: () => void,
): UseMutateFunction<boolean, Error, NewsItem> {
  const queryClient = useQueryClient();

  async function toggleSavedNews(item: NewsItem): Promise<boolean> {
    const entries = await queryClient.ensureQueryData(SAVED_NEWS_QUERY);
    const otherEntries = entries.filter((entry) => entry.item.id !== item.id);
    const shouldSave = otherEntries.length === entries.length;
    const newEntry = { savedAt: Date.now(), item };
    await (shouldSave ? writeSavedNews(newEntry) : deleteSavedNews(item.id));
    queryClient.setQueryData(
      SAVED_NEWS_QUERY.queryKey,
      shouldSave ? [newEntry, ...otherEntries] : otherEntries,
    );
    return shouldSave;
  }

  return useMutation({ mutationFn: toggleSavedNews, scope: { id: 'savedNews' }, onError }).mutate;
}
