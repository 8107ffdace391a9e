import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { LiveChart } from '../../../hooks/useChart';
import type { ChartFocus } from '../../../hooks/useChartSelection';
import { useOlderCandles } from '../../../hooks/useOlderCandles';
import type { Interval } from '../../../services/api/types';
import type { CandleSeries } from '../../../services/charts/candleSeries';
import { spacing } from '../../../styles/tokens';
import { Chip } from '../../ui/chip/Chip';
import { StatusPill } from '../../ui/status-pill/StatusPill';
import { getIndexAtX } from '../geometry/viewport';
import { useChartFocus } from './useChartFocus';
import type { ChartState } from './useChartState';

interface HistoryLoaderProps extends Pick<LiveChart, 'store' | 'isCurrent'> {
  symbol: string;
  interval: Interval;
  series: CandleSeries;
  state: ChartState;
  focus: ChartFocus | null;
  plotWidth: number;
}

/** A page is requested when the left edge is within this many candles of the oldest one. */
const PREFETCH_DISTANCE = 150;

/** Loads older candles ahead of a pan or for `focus`, and shows the progress. */
export function HistoryLoader(props: HistoryLoaderProps) {
  const { symbol, interval, store, isCurrent, series, state, focus, plotWidth } = props;
  const { t } = useTranslation('chart');
  const { loadOlder, isLoading, isError, retry } = useOlderCandles(symbol, interval, {
    store,
    isCurrent,
  });
  const { series: plotSeries, viewport } = state;

  // Cached candles can end before the focused moment.
  useChartFocus(isCurrent ? focus : null, state, { series, plotWidth, loadOlder });

  useAnimatedReaction(
    () => {
      const { firstIndex } = plotSeries.get();
      const isNear = getIndexAtX(0, viewport.get(), plotWidth) - firstIndex < PREFETCH_DISTANCE;
      return isNear ? firstIndex : null;
    },
    (approachedIndex, previousIndex) => {
      if (approachedIndex !== null && approachedIndex !== previousIndex) scheduleOnRN(loadOlder);
    },
  );

  if (!isLoading && !isError) return null;
  return (
    <View style={styles.status}>
      {isLoading ? (
        <StatusPill label={t('plot.loadingOlder')} icon={RefreshCw} />
      ) : (
        <Chip
          role="button"
          label={t('plot.olderError')}
          icon={RefreshCw}
          isSelected={false}
          onPress={retry}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { position: 'absolute', top: spacing.xxs, left: spacing.xs },
});
