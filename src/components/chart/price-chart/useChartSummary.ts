import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../hooks/useFormatters';
import type { Interval } from '../../../services/api/types';
import type { CandleSeries } from '../../../services/charts/candleSeries';
import { formatCurrency, formatPrice } from '../../../utils/formatNumber';
import { getBaseAsset } from '../../../utils/symbols';
import type { ChartOptions } from '../geometry/types';
import { formatOpenTime } from '../labelLocale';

/** About as many candles as the chart shows when it opens. */
const SUMMARY_CANDLE_COUNT = 60;

/** Describes the recent closed candles for a screen reader. A tick does not change the text. */
export function useChartSummary(
  { symbol, interval, series }: { symbol: string; interval: Interval; series: CandleSeries },
  { pricePrecision, locale }: ChartOptions,
): string {
  const { t } = useTranslation('chart');
  const { describeChange } = useFormatters();
  const recentCandles = series.history.slice(-SUMMARY_CANDLE_COUNT);
  const first = recentCandles[0] ?? series.latest;
  const last = recentCandles.at(-1) ?? series.latest;
  const formatUsd = (price: number) => formatCurrency(formatPrice(price, pricePrecision));

  return t('plot.summary', {
    coin: getBaseAsset(symbol),
    interval: t(`intervalNames.${interval}`),
    since: formatOpenTime(first.openTime, interval, locale),
    high: formatUsd(Math.max(last.high, ...recentCandles.map(({ high }) => high))),
    low: formatUsd(Math.min(last.low, ...recentCandles.map(({ low }) => low))),
    close: formatUsd(last.close),
    change: describeChange((last.close / first.open - 1) * 100),
  });
}
