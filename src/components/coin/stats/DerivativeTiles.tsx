import Decimal from 'decimal.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../../hooks/useFormatters';
import { useLanguage } from '../../../i18n/i18n';
import type { DerivStats, OpenInterestPoint } from '../../../services/api/types';
import { spacing } from '../../../styles/tokens';
import { formatCompact, formatNumber, formatPercent } from '../../../utils/formatNumber';
import { formatTime } from '../../../utils/formatTime';
import { AreaChart } from '../../ui/area-chart/AreaChart';
import { Change } from '../../ui/change/Change';
import { Money } from '../../ui/money/Money';
import { Text } from '../../ui/text/Text';
import { StatTile } from './StatTile';

interface DerivativeTilesProps {
  stats: DerivStats | null;
  baseAsset: string;
  /** The width of the column beside the open interest; null puts its tiles in a row below. */
  sideColumnWidth: number | null;
}

function OpenInterestLine({ history }: { history: OpenInterestPoint[] }) {
  const { t } = useTranslation('chart');
  const { formatTimestamp } = useFormatters();
  const startTime = history[0]?.time ?? 0;
  const endTime = history.at(-1)?.time ?? 0;
  const line = useMemo(
    () => ({
      values: history.map(({ openInterest }) => Number(openInterest)),
      positions: history.map(({ time }) => (time - startTime) / (endTime - startTime)),
    }),
    [endTime, history, startTime],
  );
  if (history.length < 2) return null;

  return (
    <View style={styles.line}>
      <AreaChart
        {...line}
        height={56}
        label={t('stats.openInterestSummary', { time: formatTimestamp(startTime) })}
      />
      <View aria-hidden style={styles.spread}>
        {[startTime, endTime].map((time) => (
          <Text key={time} variant="micro" color="textMuted">
            {formatTimestamp(time)}
          </Text>
        ))}
      </View>
    </View>
  );
}

export function DerivativeTiles({ stats, baseAsset, sideColumnWidth }: DerivativeTilesProps) {
  const { t } = useTranslation('chart');
  const language = useLanguage();
  const { describeChange } = useFormatters();
  const hours = stats?.fundingIntervalHours ?? null;
  const fundingRate = stats?.fundingRate ?? null;
  const isStacked = sideColumnWidth === null;
  const sideTileStyle = isStacked && styles.flexible;

  return (
    <View style={[styles.tiles, !isStacked && styles.row]}>
      <StatTile
        title={t('stats.openInterest')}
        explanation={t('explanations.openInterest')}
        style={!isStacked && styles.flexible}
      >
        <View style={styles.spread}>
          <View style={styles.value}>
            <Money variant="subheading" weight="bold" value={stats?.openInterestUsd} compact />
            {typeof stats?.openInterestChange24hPct === 'number' && (
              <Change
                percent={stats.openInterestChange24hPct}
                accessibilityLabel={describeChange(stats.openInterestChange24hPct)}
              />
            )}
          </View>
          {stats?.openInterest && (
            <Text variant="micro" color="textMuted">
              {formatCompact(stats.openInterest, language)} {baseAsset}
            </Text>
          )}
        </View>
        {stats && <OpenInterestLine history={stats.openInterestHistory} />}
      </StatTile>
      <View style={[styles.tiles, isStacked ? styles.row : { width: sideColumnWidth }]}>
        <StatTile
          title={hours === null ? t('stats.funding') : t('stats.fundingWithInterval', { hours })}
          explanation={t('explanations.funding')}
          style={sideTileStyle}
        >
          <Text weight="semibold" tabular>
            {formatPercent(fundingRate === null ? null : new Decimal(fundingRate).times(100), 4)}
          </Text>
          {typeof stats?.nextFundingAt === 'number' && (
            <Text variant="micro" color="textMuted">
              {t('stats.nextFunding', { time: formatTime(stats.nextFundingAt) })}
            </Text>
          )}
        </StatTile>
        <StatTile
          title={t('stats.longShort')}
          explanation={t('explanations.longShort')}
          style={sideTileStyle}
        >
          <Text weight="semibold" tabular>
            {formatNumber(stats?.longShortRatio, 2)}
          </Text>
        </StatTile>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: spacing.xs },
  row: { flexDirection: 'row' },
  flexible: { flexBasis: 0, flexShrink: 1 },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  line: { marginTop: 'auto' },
});
