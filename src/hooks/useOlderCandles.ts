import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../context/ServicesContext';
import type { Interval } from '../services/api/types';
import { getFirstOpenTime, mergePage } from '../services/charts/candleSeries';
import { fetchChart } from '../services/charts/fetchChart';
import type { LiveChart } from './useChart';

interface OlderCandles {
  /** Adds the page before the store's oldest candle, if there is one. */
  loadOlder: () => void;
  isLoading: boolean;
  isError: boolean;
  retry: () => void;
}

export function useOlderCandles(
  symbol: string,
  interval: Interval,
  { store, isCurrent }: Pick<LiveChart, 'store' | 'isCurrent'>,
): OlderCandles {
  const { api } = useServices();
  const [requestedBefore, setRequestedBefore] = useState<number>();
  const before = useStore(store, (series) =>
    series?.hasOlder ? getFirstOpenTime(series) : undefined,
  );

  const { data, isFetching, isError, refetch } = useQuery({
    queryKey: ['older-candles', symbol, interval, before],
    queryFn: ({ signal }) => fetchChart(api, { symbol, interval, before }, signal),
    enabled: isCurrent && before !== undefined && before === requestedBefore,
    gcTime: 0,
    meta: { persist: false },
  });

  useEffect(() => {
    if (data) store.setState((series) => mergePage(series, data), true);
  }, [data, store]);

  const loadOlder = useCallback(() => {
    const series = store.getState();
    if (series) setRequestedBefore(getFirstOpenTime(series));
  }, [store]);

  return { loadOlder, isLoading: isFetching, isError, retry: () => void refetch() };
}
