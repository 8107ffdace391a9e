import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Interval, Level } from '../../../services/api/types';
import { getDisplayTime, INTERVAL_DURATIONS_MS } from '../../../services/charts/intervals';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../styles/tokens';
import { DAY_MS } from '../../../utils/durations';
import { formatCurrency, formatPrice } from '../../../utils/formatNumber';
import { formatLabelClock, formatLabelDate } from '../../chart/geometry/labelText';
import { getLevelLineWidth } from '../../chart/geometry/levels';
import type { LabelLocale } from '../../chart/geometry/types';
import { formatOpenTime } from '../../chart/labelLocale';
import { Money } from '../../ui/money/Money';
import { Tag } from '../../ui/tag/Tag';
import { Text } from '../../ui/text/Text';
import { Touchable } from '../../ui/touchable/Touchable';

interface LevelRowProps {
  level: Level;
  interval: Interval;
  pricePrecision: number;
  locale: LabelLocale;
  isSelected: boolean;
  onPress: () => void;
}

/** The 500 candles behind a level span about a day up to 3m, and over a year from 1d on. */
function formatLastTouch(time: number, interval: Interval, locale: LabelLocale): string {
  const displayTime = getDisplayTime(time, interval);
  if (interval === '1m' || interval === '3m') return formatLabelClock(displayTime);
  if (INTERVAL_DURATIONS_MS[interval] >= DAY_MS) return formatOpenTime(time, interval, locale);
  return formatLabelDate(displayTime, locale.monthDay, locale.months);
}

/** A selected row also lists the time of each touch. */
export function LevelRow(props: LevelRowProps) {
  const { level, interval, pricePrecision, locale, isSelected, onPress } = props;
  const { t } = useTranslation('chart');
  const styles = useStyles();
  const price = formatCurrency(formatPrice(level.price, pricePrecision));
  const touches = t('levels.touches', { touchCount: level.touches });
  const lastTouch = t('levels.lastTouch', {
    date: formatLastTouch(level.lastTouchAt, interval, locale),
  });
  const lineHeight = getLevelLineWidth(level.touches);

  return (
    <View>
      <Touchable
        feedback="highlight"
        aria-label={[price, touches, lastTouch].join(', ')}
        aria-expanded={isSelected}
        onPress={onPress}
        style={styles.row}
      >
        <View style={[styles.line, isSelected && styles.selectedLine, { height: lineHeight }]} />
        <Money value={level.price} precision={pricePrecision} mono />
        <View style={styles.details}>
          <Text variant="caption" color="textSecondary">
            {touches}
          </Text>
          <Text variant="caption" color="textMuted">
            {lastTouch}
          </Text>
        </View>
      </Touchable>
      {isSelected && (
        <View style={styles.touchTimes}>
          {level.touchTimes.map((time, index) => (
            <Tag key={index} tone="accent" label={formatOpenTime(time, interval, locale)} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
  },
  line: { width: 20, borderRadius: radii.pill, backgroundColor: colors.textMuted },
  selectedLine: { backgroundColor: colors.accent },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
    marginLeft: spacing.xs,
  },
  touchTimes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.sm,
  },
}));
