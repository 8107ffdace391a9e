import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/tokens';
import { Text } from '../ui/text/Text';

const COLUMNS = ['openInterestUp', 'openInterestDown'] as const;
const ROWS = [
  { side: 'buy', tone: 'up', openInterestUp: 'newLong', openInterestDown: 'shortClosed' },
  { side: 'sell', tone: 'down', openInterestUp: 'newShort', openInterestDown: 'longClosed' },
] as const;

/** Shows which label each combination of trade side and open-interest change gets. */
export function FuturesLabelTable({ changePct }: { changePct: number }) {
  const { t } = useTranslation('settings', { keyPrefix: 'conditions' });
  const styles = useStyles();
  const percent = `${changePct}%`;

  return (
    <View role="table" aria-label={t('labelTitle')} style={styles.table}>
      <View role="row" style={styles.row}>
        <View role="cell" style={styles.side} />
        {COLUMNS.map((column) => (
          <View key={column} role="columnheader" style={styles.column}>
            <Text variant="micro" color="textMuted" align="center">
              {t(column, { percent })}
            </Text>
          </View>
        ))}
      </View>
      {ROWS.map((row) => (
        <View key={row.side} role="row" style={styles.row}>
          <View role="rowheader" style={styles.side}>
            <Text variant="caption" weight="medium" color="textSecondary">
              {t(row.side)}
            </Text>
          </View>
          {COLUMNS.map((column) => (
            <View key={column} role="cell" style={[styles.column, styles.cell, styles[row.tone]]}>
              <Text variant="caption" weight="semibold" color={row.tone} align="center">
                {t(row[column])}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  table: { gap: spacing.xxs },
  row: { flexDirection: 'row', gap: spacing.xxs },
  side: { flex: 1, justifyContent: 'center' },
  column: { flex: 3.5, justifyContent: 'center' },
  cell: { paddingVertical: 6, borderRadius: radii.sm },
  up: { backgroundColor: colors.upTint },
  down: { backgroundColor: colors.downTint },
}));
