import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo, useRef, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { useServices } from '../context/ServicesContext';
import type { CandleUpdate, Chart, ErrorBody, Interval } from '../services/api/types';
import {
  applyCandleUpdate,
  mergePage,
  parseCandle,
  type CandleSeries,
} from '../services/charts/candleSeries';
import { fetchChart } from '../services/charts/fetchChart';
import { useIsOutdated } from './useIsOutdated';
import { useLiveSubscription } from './useLiveSubscription';
import { getSymbolStatsKey } from './useSymbolStats';

/** The query cache is persisted, so it keeps only enough candles to fill a screen: about 30 kB. */
const CACHED_CANDLE_COUNT = 100;

/** The server caches a response for a second, so an earlier refetch could predate the event. */
const REFETCH_DELAY_MS = 1200;

/** Holds null until the first candle has loaded. */
export type SeriesStore = StoreApi<CandleSeries | null>;

export interface LiveChart {
  /** The levels and the newest candles, as last fetched. */
  query: UseQueryResult<Chart>;
  /** All loaded candles. A tick updates the store and does not re-render the caller. */
  store: SeriesStore;
  /** False while the store has only cached candles, and after a failed refetch. */
  isCurrent: boolean;
  /** While offline or after a failed refetch, the time of the last response or tick. */
  updatedAt: number;
  refusal: ErrorBody | null;
}

function trimPage(page: Chart): Chart {
  return {
    candles: page.candles.slice(-CACHED_CANDLE_COUNT),
    overlays: page.overlays.slice(-CACHED_CANDLE_COUNT),
    levels: page.levels,
    hasOlder: page.hasOlder || page.candles.length > CACHED_CANDLE_COUNT,
  };
}

/** Loads a chart and keeps it current while the screen is focused. */
export function useChart(symbol: string, interval: Interval): LiveChart {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const queryKey = useMemo(() => ['chart', symbol, interval], [interval, symbol]);

  const { store, tickTimeStore } = useMemo(() => {
    const cachedPage = queryClient.getQueryData<Chart>(queryKey);
    return {
      store: createStore(() => (cachedPage ? mergePage(null, cachedPage) : null)),
      tickTimeStore: createStore(() => 0),
    };
  }, [queryClient, queryKey]);

  const query = useQuery({
    queryKey,
    queryFn: async ({ signal }) => {
      const page = await fetchChart(api, { symbol, interval }, signal);
      store.setState((series) => mergePage(series, page), true);
      return trimPage(page);
    },
    // Subscribing again on focus refetches the candles that were missed.
    subscribed: useIsFocused(),
  });

  // The response can come from a request that another page of the same coin started.
  const cachedPage = query.data;
  useEffect(() => {
    if (cachedPage) store.setState((series) => mergePage(series, cachedPage), true);
  }, [cachedPage, store]);

  const refetchTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(
    () => () => {
      clearTimeout(refetchTimer.current);
      refetchTimer.current = undefined;
    },
    [store],
  );

  function scheduleRefetch(): void {
    refetchTimer.current ??= setTimeout(() => {
      refetchTimer.current = undefined;
      for (const key of [queryKey, getSymbolStatsKey(symbol, interval)]) {
        void queryClient.invalidateQueries({ queryKey: key }, { cancelRefetch: false });
      }
    }, REFETCH_DELAY_MS);
  }

  function handleCandle(update: CandleUpdate): void {
    const current = store.getState();
    if (current === null) return query.isFetching ? undefined : scheduleRefetch();
    const candle = parseCandle(update, update.overlays);
    const { series, shouldRefetch } = applyCandleUpdate(current, candle, interval);
    store.setState(series, true);
    if (series !== current) tickTimeStore.setState(Date.now());
    if (shouldRefetch) scheduleRefetch();
  }

  const { refusal } = useLiveSubscription({ symbol, interval }, { candle: handleCandle });

  // Selecting a constant while the chart is live keeps a tick from re-rendering the caller.
  const isOutdated = useIsOutdated(query);
  const tickTime = useStore(tickTimeStore, (time) => (isOutdated ? time : 0));

  return {
    query,
    store,
    isCurrent: query.isSuccess && query.isFetchedAfterMount,
    updatedAt: Math.max(query.dataUpdatedAt, tickTime),
    refusal,
  };
}

function createSnapshotReader(store: SeriesStore): () => CandleSeries | null {
  let snapshot = store.getState();
  return () => {
    const series = store.getState();
    if (series?.history !== snapshot?.history) snapshot = series;
    return snapshot;
  };
}

/** Returns the series as of the last change to its history, so a tick causes no render. */
export function useSeriesSnapshot(store: SeriesStore): CandleSeries | null {
  const getSnapshot = useMemo(() => createSnapshotReader(store), [store]);
  return useSyncExternalStore(store.subscribe, getSnapshot);
}
