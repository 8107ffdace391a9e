import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useIsCompact } from '../../hooks/useEffectiveWidth';
import type { MarketSummary } from '../../services/api/types';
import { radii, spacing } from '../../styles/tokens';
import { formatPercent } from '../../utils/formatNumber';
import { Text } from '../ui/text/Text';
import { FigureCaption, FigureCard, type FigureStatus } from './FigureCard';

export function DominanceCard({
  summary,
  status,
}: {
  summary: MarketSummary;
  status: FigureStatus;
}) {
  const { t } = useTranslation('home', { keyPrefix: 'summary.dominance' });
  const { colors } = useTheme();
  const variant = useIsCompact() ? 'body' : 'subheading';
  const shares = [
    { name: t('shares.btc'), percent: summary.btcDom, color: colors.highlight },
    { name: t('shares.usdt'), percent: summary.usdtDom, color: colors.info },
    { name: t('shares.alts'), percent: summary.altDom, color: colors.accent },
  ];

  return (
    <FigureCard
      title={t('title')}
      info={t('info')}
      source={status.source}
      accessory={<FigureCaption status={status} />}
    >
      <View
        style={[styles.bar, status.source === null && { backgroundColor: colors.surfaceOverlay }]}
      >
        {shares.map(({ name, percent, color }) => (
          <View key={name} style={{ flexGrow: percent ?? 0, backgroundColor: color }} />
        ))}
      </View>
      <View style={styles.legend}>
        {shares.map(({ name, percent, color }) => (
          <View key={name} accessible>
            <View style={styles.name}>
              <View style={[styles.dot, { backgroundColor: color }]} />
              <Text variant="micro" color="textMuted">
                {name}
              </Text>
            </View>
            <Text variant={variant} weight="bold">
              {formatPercent(percent, 1)}
            </Text>
          </View>
        ))}
      </View>
    </FigureCard>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: 8,
    flexDirection: 'row',
    gap: 2,
    marginTop: spacing.xxs,
    marginBottom: 2,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  name: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  dot: { width: 6, height: 6, borderRadius: radii.pill },
});
