import { useEffect, useRef } from 'react';
import { scheduleOnUI } from 'react-native-worklets';

import type { ChartFocus } from '../../../hooks/useChartSelection';
import { findCandleIndex, type CandleSeries } from '../../../services/charts/candleSeries';
import type { ChartState } from './useChartState';

/** Loads history until `series` has the candle of `focus`, then centres the chart on it. */
export function useChartFocus(
  focus: ChartFocus | null,
  { rightIndex, step, crosshair }: ChartState,
  {
    series,
    plotWidth,
    loadOlder,
  }: { series: CandleSeries; plotWidth: number; loadOlder: () => void },
): void {
  const handledFocus = useRef<ChartFocus | null>(null);

  useEffect(() => {
    if (focus === null || focus === handledFocus.current) return;
    const index = findCandleIndex(series, focus.time);
    if (index === null) return loadOlder();

    handledFocus.current = focus;
    const { hasCrosshair } = focus;
    scheduleOnUI(() => {
      'worklet';
      rightIndex.set(index + plotWidth / 2 / step.get());
      crosshair.set(hasCrosshair ? { index, y: null } : null);
    });
  }, [crosshair, focus, loadOlder, plotWidth, rightIndex, series, step]);
}
