import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { getResponseData } from '../services/api/client';
import type { Indicator, ReleaseRecord } from '../services/api/types';
import { getPollInterval, IDLE_POLL_INTERVAL_MS } from '../utils/releaseSchedule';

/** Returns the indicators by impact, and polls them while the screen is focused. */
export function useIndicators(): UseQueryResult<Indicator[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: ['indicators'],
    queryFn: async ({ signal }) =>
      (await getResponseData(api.GET('/v1/indicators', { signal }))).items,
    subscribed: useIsFocused(),
    refetchInterval: ({ state }) => getPollInterval(state.data ?? [], Date.now()),
  });
}

/** Returns an indicator's past releases, newest first. It polls until the newest is complete. */
export function useReleases({
  code,
  latestReleasedAt,
}: Indicator): UseQueryResult<ReleaseRecord[]> {
  const { api } = useServices();
  return useQuery({
    // A new release changes the key, which fetches its row at once.
    queryKey: ['releases', code, latestReleasedAt],
    queryFn: async ({ signal }) => {
      const call = api.GET('/v1/indicators/{code}/releases', {
        params: { path: { code } },
        signal,
      });
      return (await getResponseData(call)).items;
    },
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
    refetchInterval: ({ state }) =>
      state.data?.[0]?.btcDayClosePct === null && IDLE_POLL_INTERVAL_MS,
  });
}
