import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';

import type { LiveChart } from '../../../hooks/useChart';
import type { OverlayToggles } from '../../../hooks/useChartPreferences';
import type { ChartFocus } from '../../../hooks/useChartSelection';
import type { Interval, Level } from '../../../services/api/types';
import type { CandleSeries } from '../../../services/charts/candleSeries';
import { getCloseTime } from '../../../services/charts/intervals';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { buildCrosshairFrame } from '../geometry/crosshair';
import { buildFrame } from '../geometry/frame';
import { formatLabelNumber } from '../geometry/labelText';
import { buildLegend } from '../geometry/legend';
import { readCandle } from '../geometry/plotSeries';
import { clamp } from '../geometry/viewport';
import { ChartLegend } from '../legend/ChartLegend';
import { WhaleMarkers } from '../markers/WhaleMarkers';
import { RsiPane } from '../rsi-pane/RsiPane';
import { ChartLabels } from './ChartLabels';
import { HistoryLoader } from './HistoryLoader';
import { JumpToLatestButton } from './JumpToLatestButton';
import { LastPriceLabel } from './LastPriceLabel';
import { PricePane } from './PricePane';
import { useChartGesture } from './useChartGesture';
import { useChartOptions } from './useChartOptions';
import { useChartState } from './useChartState';
import { useChartSummary } from './useChartSummary';

export interface PriceChartProps extends Pick<LiveChart, 'store' | 'isCurrent'> {
  symbol: string;
  interval: Interval;
  /** The result of `useSeriesSnapshot(store)`. */
  series: CandleSeries;
  levels: readonly Level[];
  selectedLevel: Level | null;
  onTapLevel: (price: number | null) => void;
  overlays: OverlayToggles;
  focus: ChartFocus | null;
  pricePrecision: number;
  isLive: boolean;
  width: number;
  /** The height of the panes and the time axis, without the legend. */
  height: number;
}

/** Ticks and gestures redraw the chart on the UI thread. Mount a new one for another `store`. */
export const PriceChart = memo(function PriceChart(props: PriceChartProps) {
  const { symbol, interval, series, overlays, pricePrecision, isLive, height } = props;
  const styles = useStyles();

  const priceCharacterCount = useMemo(() => {
    const highest = series.history.reduce(
      (max, { high }) => Math.max(max, high),
      series.latest.high,
    );
    return formatLabelNumber(highest, pricePrecision).length;
  }, [pricePrecision, series]);
  const options = useChartOptions({ ...props, priceCharacterCount });
  const { layout } = options;

  const state = useChartState(props.store, series, layout.plotWidth);
  const { series: plotSeries, viewport, crosshair } = state;
  const frame = useDerivedValue(() => buildFrame(plotSeries.get(), viewport.get(), options));
  const crosshairFrame = useDerivedValue(() =>
    buildCrosshairFrame(
      crosshair.get(),
      { series: plotSeries.get(), viewport: viewport.get(), scale: frame.get().projection.scale },
      options,
    ),
  );
  const legend = useDerivedValue(() => {
    const { firstIndex, lastIndex } = plotSeries.get();
    const index = clamp(crosshair.get()?.index ?? lastIndex, firstIndex, lastIndex);
    return buildLegend(readCandle(plotSeries.get(), index), options);
  });

  const gesture = useChartGesture(state, frame, options, props.onTapLevel);
  const summary = useChartSummary(props, options);
  const closeTime = getCloseTime(series.latest.openTime, interval);

  return (
    <View testID="chart">
      <ChartLegend
        legend={legend}
        crosshair={crosshair}
        overlays={overlays}
        priceCharacterCount={priceCharacterCount}
      />
      <View style={[styles.plot, { height }]}>
        <View aria-hidden style={styles.drawing}>
          <View style={[styles.pricePane, { height: layout.priceHeight }]}>
            <PricePane frame={frame} crosshairFrame={crosshairFrame} layout={layout} />
          </View>
          {overlays.rsi && (
            <RsiPane
              series={series}
              viewport={viewport}
              frame={frame}
              crosshairFrame={crosshairFrame}
              legend={legend}
              layout={layout}
            />
          )}
          {overlays.whales && (
            <WhaleMarkers symbol={symbol} series={series} frame={frame} layout={layout} />
          )}
          <ChartLabels
            frame={frame}
            crosshairFrame={crosshairFrame}
            options={options}
            lastPriceLabel={
              <LastPriceLabel frame={frame} layout={layout} closeTime={closeTime} isLive={isLive} />
            }
          />
        </View>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View
            accessible
            role="img"
            aria-label={summary}
            collapsable={false}
            style={styles.surface}
          />
        </GestureDetector>
        <HistoryLoader {...props} state={state} plotWidth={layout.plotWidth} />
        <JumpToLatestButton state={state} layout={layout} />
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  plot: { overflow: 'hidden', borderBottomWidth: 1, borderColor: colors.border },
  drawing: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  pricePane: { borderBottomWidth: 1, borderColor: colors.border },
  surface: { flex: 1 },
}));
