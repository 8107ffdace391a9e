import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { buildAlertSettings, useAlertPreferences } from '../services/alerts/alertPreferences';
import { getResponseData } from '../services/api/client';
import { DAY_MS } from '../utils/durations';

const PREVIEW_PERIOD_MS = DAY_MS;

/** Counts the alerts that the current preferences select in the last 24 hours. */
export function useAlertPreview(): UseQueryResult<number> {
  const { api } = useServices();
  const preferences = useAlertPreferences();

  return useQuery({
    queryKey: ['alertPreview', preferences],
    async queryFn({ signal }) {
      const settings = buildAlertSettings(preferences);
      const body = { settings, since: Date.now() - PREVIEW_PERIOD_MS, limit: 0 };
      return (await getResponseData(api.POST('/v1/alert-matches', { body, signal }))).totalCount;
    },
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
    staleTime: 60_000,
    meta: { persist: false },
  });
}
