import { useScrollToTop } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { memo, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useChart } from '../../../hooks/useChart';
import { useChartSelection } from '../../../hooks/useChartSelection';
import { useTickerUpdates } from '../../../hooks/useTickers';
import type { Chart, Level } from '../../../services/api/types';
import { spacing } from '../../../styles/tokens';
import { ChartSection } from '../../chart/chart-section/ChartSection';
import { DataStatusBanner } from '../../status/DataStatusBanner';
import { RefusalBanner } from '../../status/RefusalBanner';
import { useRefreshControl } from '../../ui/refresh-control/useRefreshControl';
import { Text } from '../../ui/text/Text';
import { PriceSummary } from '../header/PriceSummary';
import { LevelsList } from '../levels/LevelsList';
import { RecentWhales } from '../recent-whales/RecentWhales';
import { StatsPanel } from '../stats/StatsPanel';

interface CoinOverviewProps {
  symbol: string;
  focusTime: number | undefined;
  /** Undefined until the tickers have loaded. */
  pricePrecision: number | undefined;
  onScrolledChange: (isScrolled: boolean) => void;
}

/** The offset at which the large price has left the screen. */
const PRICE_HEIGHT = 44;

/** Keeps the chart readable when the tickers, which carry the precision, have not loaded. */
function inferPricePrecision(chart: Chart | undefined): number {
  const lengths = chart?.candles.map(({ close }) => close.split('.')[1]?.length ?? 0) ?? [];
  return Math.max(0, ...lengths);
}

/** The scrolling content of a coin's page. */
export const CoinOverview = memo(function CoinOverview(props: CoinOverviewProps) {
  const { symbol, focusTime, onScrolledChange } = props;
  const { t } = useTranslation('chart');
  const queryClient = useQueryClient();
  const isMotionReduced = useReducedMotion();
  const scrollView = useRef<ScrollView>(null);
  useScrollToTop(scrollView);

  const selection = useChartSelection(focusTime);
  const { interval, focus, selectedLevelPrice } = selection;
  const chart = useChart(symbol, interval);
  const tickerRefusal = useTickerUpdates().refusal;
  const pricePrecision = props.pricePrecision ?? inferPricePrecision(chart.query.data);

  const refetchPage = useCallback(
    () => queryClient.refetchQueries({ type: 'active' }),
    [queryClient],
  );
  const refreshControl = useRefreshControl(refetchPage);

  useEffect(() => {
    if (focus !== null) scrollView.current?.scrollTo({ y: 0, animated: !isMotionReduced });
  }, [focus, isMotionReduced]);

  function handleLevelPress(level: Level): void {
    if (Number(level.price) === selectedLevelPrice) selection.toggleLevel(null);
    else selection.showLevel(level);
  }

  return (
    <ScrollView
      ref={scrollView}
      testID="coin-overview"
      refreshControl={refreshControl}
      scrollEventThrottle={50}
      onScroll={(event) => onScrolledChange(event.nativeEvent.contentOffset.y > PRICE_HEIGHT)}
    >
      <PriceSummary symbol={symbol} isRefused={tickerRefusal !== null} />
      <RefusalBanner refusal={chart.refusal ?? tickerRefusal} style={styles.banner} />
      <DataStatusBanner
        query={{
          dataUpdatedAt: chart.updatedAt,
          isError: chart.query.isError,
          refetch: refetchPage,
        }}
        sourceKinds={['prices']}
        style={styles.banner}
      />
      <ChartSection
        symbol={symbol}
        chart={chart}
        selection={selection}
        pricePrecision={pricePrecision}
      />
      <View style={styles.details}>
        <StatsPanel
          symbol={symbol}
          interval={interval}
          store={chart.store}
          pricePrecision={pricePrecision}
        />
        {chart.query.data && (
          <LevelsList
            chart={chart.query.data}
            interval={interval}
            pricePrecision={pricePrecision}
            selectedPrice={selectedLevelPrice}
            onPressLevel={handleLevelPress}
          />
        )}
        <RecentWhales symbol={symbol} onShowOnChart={selection.showEvent} />
        <Text variant="micro" color="textMuted" style={styles.disclaimer}>
          {t('disclaimer')}
        </Text>
      </View>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.md, marginVertical: spacing.xxs },
  details: { gap: spacing.xs, padding: spacing.md, paddingTop: spacing.xs },
  disclaimer: { marginTop: spacing.xxs },
});
