import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSeriesSnapshot, type LiveChart } from '../../../hooks/useChart';
import type { ChartSelection } from '../../../hooks/useChartSelection';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useIsPriceLive } from '../../../hooks/useIsPriceLive';
import type { Level } from '../../../services/api/types';
import { spacing } from '../../../styles/tokens';
import { EmptyState } from '../../ui/empty-state/EmptyState';
import { ErrorState } from '../../ui/error-state/ErrorState';
import { OverlayChips } from '../controls/OverlayChips';
import { TimeframeStrip } from '../controls/TimeframeStrip';
import { clamp } from '../geometry/viewport';
import { PriceChart } from '../price-chart/PriceChart';
import { ChartSkeleton } from './ChartSkeleton';

interface ChartSectionProps {
  symbol: string;
  chart: LiveChart;
  selection: ChartSelection;
  pricePrecision: number;
}

const NO_LEVELS: Level[] = [];

/** The page's other rows and the tab bar, which leave the chips on the first screen. */
const SURROUNDING_HEIGHT = 334;
const MIN_HEIGHT = 320;
const MAX_HEIGHT = 560;
const LEGEND_HEIGHT = 40;

/** The timeframes, the chart or the state that replaces it, and the overlay toggles. */
export function ChartSection({ symbol, chart, selection, pricePrecision }: ChartSectionProps) {
  const { t } = useTranslation('chart');
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const isPriceLive = useIsPriceLive();
  const { query, store, isCurrent, refusal } = chart;
  const series = useSeriesSnapshot(store);

  const availableHeight = window.height - insets.top - insets.bottom - SURROUNDING_HEIGHT;
  const height = clamp(Math.floor(availableHeight), MIN_HEIGHT, MAX_HEIGHT);
  const placeholderStyle = [styles.placeholder, { minHeight: height + LEGEND_HEIGHT }];
  const levels = query.data?.levels ?? NO_LEVELS;

  function renderChart() {
    if (series !== null) {
      return (
        <PriceChart
          key={selection.interval}
          symbol={symbol}
          interval={selection.interval}
          store={store}
          series={series}
          isCurrent={isCurrent}
          isLive={isPriceLive && isCurrent && refusal === null}
          levels={levels}
          selectedLevel={
            levels.find(({ price }) => Number(price) === selection.selectedLevelPrice) ?? null
          }
          onTapLevel={selection.toggleLevel}
          overlays={selection.overlays}
          focus={selection.focus}
          pricePrecision={pricePrecision}
          width={window.width - insets.left - insets.right}
          height={height}
        />
      );
    }
    if (query.isError) {
      return (
        <ErrorState
          title={t('plot.error')}
          isOffline={!isOnline}
          onRetry={query.refetch}
          style={placeholderStyle}
        />
      );
    }
    if (query.data?.candles.length === 0) {
      return (
        <EmptyState
          icon={ChartCandlestick}
          title={t('plot.emptyTitle')}
          message={t('plot.emptyMessage')}
          style={placeholderStyle}
        />
      );
    }
    return <ChartSkeleton height={height + LEGEND_HEIGHT} />;
  }

  return (
    <View style={styles.section}>
      <TimeframeStrip value={selection.interval} onChange={selection.selectInterval} />
      {renderChart()}
      <OverlayChips overlays={selection.overlays} onChange={selection.setOverlay} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xxs, paddingTop: spacing.xs },
  placeholder: { justifyContent: 'center' },
});
