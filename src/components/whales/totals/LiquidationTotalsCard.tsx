import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../../context/ThemeContext';
import type { Liquidation } from '../../../services/api/types';
import { radii, spacing } from '../../../styles/tokens';
import { Money } from '../../ui/money/Money';
import { Text } from '../../ui/text/Text';
import { LIQUIDATION_TONES } from '../whaleTones';
import { LiquidationChart } from './LiquidationChart';
import { TotalsCard, type TotalsQuery } from './TotalsCard';

export function LiquidationTotalsCard({ query }: { query: TotalsQuery }) {
  const { t } = useTranslation('whales');

  return (
    <TotalsCard
      query={query}
      initialWindow="24h"
      explanation={t('totals.liquidationsInfo')}
      contentHeight={151}
      getCaption={({ bucketMinutes }) => t('totals.lowerBound', { minutes: bucketMinutes })}
      renderContent={(totals) => (
        <>
          <View style={styles.totals}>
            <SideTotal side="long" amount={totals.longLiquidationsUsd} />
            <SideTotal side="short" amount={totals.shortLiquidationsUsd} />
          </View>
          <LiquidationChart totals={totals} />
        </>
      )}
    />
  );
}

function SideTotal({ side, amount }: { side: Liquidation['side']; amount: number }) {
  const { t } = useTranslation('whales');
  const { colors } = useTheme();

  return (
    <View accessible style={styles.total}>
      <View style={styles.legend}>
        <View style={[styles.dot, { backgroundColor: colors[LIQUIDATION_TONES[side]] }]} />
        <Text variant="caption" color="textSecondary" style={styles.legendLabel}>
          {t(`totals.${side}sLiquidated`)}
        </Text>
      </View>
      <Money value={amount} compact variant="title" weight="bold" tabular={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', gap: spacing.md },
  total: { flex: 1 },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  legendLabel: { flexShrink: 1 },
  dot: { width: 6, height: 6, borderRadius: radii.pill },
});
