import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '../../../context/ThemeContext';
import { useFormatters } from '../../../hooks/useFormatters';
import type { TradeTotals } from '../../../services/api/types';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { radii, spacing } from '../../../styles/tokens';
import { Money } from '../../ui/money/Money';
import { Text } from '../../ui/text/Text';
import { LABEL_TONES } from '../whaleTones';
import { TotalsCard, type TotalsQuery } from './TotalsCard';

/** Each row pairs a kind of buy with its mirror-image sell. */
const LABEL_ROWS = [
  ['newLong', 'newShort'],
  ['shortClosed', 'longClosed'],
  ['spotBuy', 'spotSell'],
] as const;

export function TradeTotalsCard({ query }: { query: TotalsQuery }) {
  const { t } = useTranslation('whales');
  const { formatCompactUsd } = useFormatters();

  return (
    <TotalsCard
      query={query}
      initialWindow="4h"
      explanation={t('totals.tradesInfo')}
      contentHeight={91}
      getCaption={({ trades }) =>
        trades.large > 0
          ? t('totals.undirected', { amount: formatCompactUsd(trades.large) })
          : undefined
      }
      renderContent={({ trades }) => <TradeBars totals={trades} />}
    />
  );
}

function TradeBars({ totals }: { totals: TradeTotals }) {
  const { t } = useTranslation('whales');
  const { colors } = useTheme();
  const styles = useStyles();
  const largestTotal = Math.max(1, ...LABEL_ROWS.flat().map((label) => totals[label]));

  return (
    <View style={styles.grid}>
      {LABEL_ROWS.map((labels) => (
        <View key={labels[0]} style={styles.row}>
          {labels.map((label) => (
            <View key={label} accessible style={styles.cell}>
              <View style={styles.figures}>
                <Text variant="caption" color="textSecondary">
                  {t(
                    label === 'spotBuy' || label === 'spotSell'
                      ? `totals.${label}`
                      : `labels.${label}`,
                  )}
                </Text>
                <Money value={totals[label]} compact mono variant="caption" />
              </View>
              <View style={styles.track}>
                <View
                  style={[
                    styles.bar,
                    {
                      width: `${(100 * totals[label]) / largestTotal}%`,
                      backgroundColor: colors[LABEL_TONES[label]],
                    },
                  ]}
                />
              </View>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.md },
  cell: { flex: 1, justifyContent: 'space-between', gap: spacing.xxs },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xxs,
  },
  track: { borderRadius: radii.pill, backgroundColor: colors.surfaceOverlay },
  bar: { height: 4, borderRadius: radii.pill },
}));
