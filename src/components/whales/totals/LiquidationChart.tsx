import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { useTheme } from '../../../context/ThemeContext';
import { useFormatters } from '../../../hooks/useFormatters';
import type { NotionalTotals } from '../../../services/api/types';
import { spacing } from '../../../styles/tokens';
import { formatTime } from '../../../utils/formatTime';
import { BARE_CHART_PROPS } from '../../ui/area-chart/bareChart';
import { Text } from '../../ui/text/Text';
import { LIQUIDATION_TONES } from '../whaleTones';

const HALF_HEIGHT = 40;
const BAR_GAP = 3;
const MIN_BAR_HEIGHT = 2;
const AXIS_FRACTIONS = [0, 0.25, 0.5, 0.75];

/** Liquidated shorts rise above the axis and liquidated longs hang below it, on one scale. */
export const LiquidationChart = memo(function LiquidationChart({
  totals,
}: {
  totals: NotionalTotals;
}) {
  const { t } = useTranslation('whales');
  const { colors } = useTheme();
  const { formatCompactUsd } = useFormatters();
  const [width, setWidth] = useState(0);
  const buckets = totals.liquidationBuckets;
  const largestAmount = Math.max(
    1,
    ...buckets.flatMap(({ longUsd, shortUsd }) => [longUsd, shortUsd]),
  );
  const label = t('totals.chartLabel', {
    longs: formatCompactUsd(totals.longLiquidationsUsd),
    shorts: formatCompactUsd(totals.shortLiquidationsUsd),
  });

  function renderBars(side: 'long' | 'short') {
    const bars = buckets.map((bucket) => {
      const amount = bucket[`${side}Usd`];
      return {
        value: Math.max(MIN_BAR_HEIGHT, (HALF_HEIGHT * amount) / largestAmount),
        frontColor: colors[amount > 0 ? LIQUIDATION_TONES[side] : 'borderStrong'],
      };
    });
    return (
      <View style={[styles.half, side === 'long' && styles.mirrored]}>
        {width > 0 && bars.length > 0 && (
          <View style={styles.plot}>
            <BarChart
              {...BARE_CHART_PROPS}
              data={bars}
              width={width}
              height={HALF_HEIGHT}
              maxValue={HALF_HEIGHT}
              barWidth={(width + BAR_GAP) / bars.length - BAR_GAP}
              barBorderRadius={1.5}
              spacing={BAR_GAP}
              initialSpacing={0}
              disablePress
            />
          </View>
        )}
      </View>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      {renderBars('short')}
      {renderBars('long')}
      <View style={styles.axis}>
        {AXIS_FRACTIONS.map((fraction) => (
          <Text
            key={fraction}
            variant="micro"
            color="textMuted"
            mono
            maxFontSizeMultiplier={1.2}
            style={styles.axisLabel}
          >
            {formatTime(buckets[Math.floor(fraction * buckets.length)]?.startTime)}
          </Text>
        ))}
        <Text
          variant="micro"
          color="textMuted"
          maxFontSizeMultiplier={1.2}
          style={styles.lastAxisLabel}
        >
          {t('totals.now')}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  chart: { gap: 2, pointerEvents: 'none' },
  half: { height: HALF_HEIGHT, overflow: 'hidden' },
  mirrored: { transform: [{ scaleY: -1 }] },
  plot: { position: 'absolute', top: -BARE_CHART_PROPS.yAxisExtraHeight, left: 0, right: 0 },
  axis: { flexDirection: 'row', marginTop: spacing.xxs },
  axisLabel: { flex: 1 },
  lastAxisLabel: { position: 'absolute', right: 0 },
});
