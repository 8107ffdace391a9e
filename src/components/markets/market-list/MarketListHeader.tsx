import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../../../styles/createThemedStyles';
import { spacing } from '../../../styles/tokens';
import { Text } from '../../ui/text/Text';
import { useMarketColumns } from '../market-row/useMarketColumns';

/** The column captions. Each row's label names its own figures, so screen readers skip these. */
export function MarketListHeader() {
  const { t } = useTranslation('markets');
  const styles = useStyles();
  const { sparklineWidth, priceWidth } = useMarketColumns();

  return (
    <View aria-hidden style={styles.header}>
      <Text variant="micro" color="textMuted" style={styles.coinColumn}>
        {t('columns.coin')}
      </Text>
      {sparklineWidth > 0 && (
        <Text variant="micro" color="textMuted" align="center" style={{ width: sparklineWidth }}>
          {t('columns.trend')}
        </Text>
      )}
      <Text variant="micro" color="textMuted" align="right" style={{ minWidth: priceWidth }}>
        {t('columns.price')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xxs,
    paddingBottom: 6,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  coinColumn: { flex: 1 },
}));
