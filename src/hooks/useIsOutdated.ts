import { useIsOnline } from './useIsOnline';

/** Returns whether `query` shows stored data, because the device is offline or a refresh failed. */
export function useIsOutdated(query: { data: unknown; isRefetchError: boolean }): boolean {
  const isOnline = useIsOnline();
  return query.data !== undefined && (!isOnline || query.isRefetchError);
}
