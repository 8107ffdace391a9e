import { useEffect, useMemo, useState } from 'react';
import {
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import type { SeriesStore } from '../../../hooks/useChart';
import type { CandleSeries, PlotCandle } from '../../../services/charts/candleSeries';
import type { Crosshair } from '../geometry/crosshair';
import { createPlotSeries, type PlotSeries } from '../geometry/plotSeries';
import { clampViewport, createInitialViewport, type Viewport } from '../geometry/viewport';

/** The chart's state on the UI thread. */
export interface ChartState {
  series: SharedValue<PlotSeries>;
  rightIndex: SharedValue<number>;
  step: SharedValue<number>;
  /** `rightIndex` and `step`, limited to the loaded candles. */
  viewport: DerivedValue<Viewport>;
  crosshair: SharedValue<Crosshair | null>;
}

/** Creates the chart's shared values and copies each change of `store` into them. */
export function useChartState(
  store: SeriesStore,
  initialSeries: CandleSeries,
  plotWidth: number,
): ChartState {
  const [initial] = useState(() => {
    const plotSeries = createPlotSeries(initialSeries);
    const { history } = initialSeries;
    return { history, plotSeries, viewport: createInitialViewport(plotSeries, plotWidth) };
  });
  const series = useSharedValue(initial.plotSeries);
  const rightIndex = useSharedValue(initial.viewport.rightIndex);
  const step = useSharedValue(initial.viewport.step);
  const crosshair = useSharedValue<Crosshair | null>(null);

  const viewport = useDerivedValue(() =>
    clampViewport({ rightIndex: rightIndex.get(), step: step.get() }, series.get(), plotWidth),
  );

  // Writing the limit back also stops a fling that has reached it.
  useAnimatedReaction(
    () => {
      const requested = { rightIndex: rightIndex.get(), step: step.get() };
      const limited = clampViewport(requested, series.get(), plotWidth);
      return limited.rightIndex === requested.rightIndex ? null : limited.rightIndex;
    },
    (limit) => {
      if (limit !== null) rightIndex.set(limit);
    },
  );

  useEffect(() => {
    function replaceLatest(latest: PlotCandle): void {
      'worklet';
      series.set({ ...series.get(), latest });
    }
    function replaceSeries(next: PlotSeries): void {
      'worklet';
      const { lastIndex } = series.get();
      const previousRightIndex = rightIndex.get();
      series.set(next);
      // The view follows new candles only while the latest one is in it.
      if (next.lastIndex !== lastIndex && previousRightIndex >= lastIndex) {
        rightIndex.set(previousRightIndex + next.lastIndex - lastIndex);
      }
    }

    let copiedHistory = initial.history;
    function copySeries(next: CandleSeries | null): void {
      if (next === null) return;
      if (next.history === copiedHistory) scheduleOnUI(replaceLatest, next.latest);
      else scheduleOnUI(replaceSeries, createPlotSeries(next));
      copiedHistory = next.history;
    }
    copySeries(store.getState());
    return store.subscribe(copySeries);
  }, [initial, rightIndex, series, store]);

  return useMemo(
    () => ({ series, rightIndex, step, viewport, crosshair }),
    [crosshair, rightIndex, series, step, viewport],
  );
}
