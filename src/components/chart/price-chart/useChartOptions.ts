import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { OverlayToggles } from '../../../hooks/useChartPreferences';
import type { Interval, Level } from '../../../services/api/types';
import { findCandleIndex, type CandleSeries } from '../../../services/charts/candleSeries';
import { INTERVAL_DURATIONS_MS } from '../../../services/charts/intervals';
import { TIME_AXIS_HEIGHT } from '../geometry/frame';
import { CHARACTER_WIDTH } from '../geometry/labelText';
import type { ChartOptions, PlotLevel } from '../geometry/types';
import { formatOpenTime, useLabelLocale } from '../labelLocale';

const RSI_HEIGHT = 78;
const AXIS_PADDING = 14;
/** The countdown's `23:59:59` sets the narrowest axis. */
const MIN_AXIS_CHARACTER_COUNT = 8;

function toPlotLevel({ price, touches }: Level): PlotLevel {
  return { price: Number(price), touchCount: touches };
}

interface ChartInputs {
  series: CandleSeries;
  interval: Interval;
  levels: readonly Level[];
  selectedLevel: Level | null;
  overlays: OverlayToggles;
  pricePrecision: number;
  priceCharacterCount: number;
  width: number;
  height: number;
}

/** Converts the chart's props to plain data that a worklet can capture. */
export function useChartOptions({
  series,
  interval,
  levels,
  selectedLevel,
  overlays,
  pricePrecision,
  priceCharacterCount,
  width,
  height,
}: ChartInputs): ChartOptions {
  const { t } = useTranslation('chart');
  const locale = useLabelLocale();

  const layout = useMemo(() => {
    const characterCount = Math.max(priceCharacterCount, MIN_AXIS_CHARACTER_COUNT);
    const axisWidth = characterCount * CHARACTER_WIDTH + AXIS_PADDING;
    const rsiHeight = overlays.rsi ? RSI_HEIGHT : 0;
    const priceHeight = height - rsiHeight - TIME_AXIS_HEIGHT;
    return { plotWidth: Math.floor(width - axisWidth), axisWidth, priceHeight, rsiHeight };
  }, [height, overlays.rsi, priceCharacterCount, width]);

  const selection = useMemo(() => {
    if (selectedLevel === null) return null;
    const touchCount = selectedLevel.touches;
    return {
      ...toPlotLevel(selectedLevel),
      touches: selectedLevel.touchTimes.flatMap((time) => {
        const index = findCandleIndex(series, time);
        return index === null ? [] : [{ index, date: formatOpenTime(time, interval, locale) }];
      }),
      captions: Array.from({ length: touchCount + 1 }, (_, visibleCount) =>
        t('plot.touchesInView', { touchCount, visibleCount }),
      ),
    };
  }, [interval, locale, selectedLevel, series, t]);

  return useMemo(
    () => ({
      layout,
      overlays,
      pricePrecision,
      intervalMs: INTERVAL_DURATIONS_MS[interval],
      locale,
      levels: overlays.levels
        ? levels.map(toPlotLevel).sort((first, second) => second.touchCount - first.touchCount)
        : [],
      selectedLevel: overlays.levels ? selection : null,
    }),
    [interval, layout, levels, locale, overlays, pricePrecision, selection],
  );
}
