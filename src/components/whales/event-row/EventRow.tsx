import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../../hooks/useFormatters';
import { useNow } from '../../../hooks/useNow';
import { getToneColors, type Tone } from '../../../styles/theme';
import { spacing } from '../../../styles/tokens';
import { formatTimeWithSeconds, getCalendarDayOffset } from '../../../utils/formatTime';
import { getBaseAsset } from '../../../utils/symbols';
import { CoinIcon } from '../../ui/coin-icon/CoinIcon';
import { Money } from '../../ui/money/Money';
import { Text } from '../../ui/text/Text';
import { Touchable } from '../../ui/touchable/Touchable';

interface EventRowProps {
  event: { symbol: string; notionalUsd: number; time: number };
  label: string;
  tone: Tone;
  /** The second line. */
  children: ReactNode;
  /** The spoken form of the second line. */
  description: string;
  onPress: () => void;
  testID: string;
}

/** Local midnight falls on a multiple of 15 minutes in every time zone. */
const DAY_CHECK_INTERVAL_MS = 15 * 60_000;

/** The layout that whale trades and liquidations share. It has no divider of its own. */
export function EventRow({
  event,
  label,
  tone,
  children,
  description,
  onPress,
  testID,
}: EventRowProps) {
  const { formatCompactUsd, formatTimestamp } = useFormatters();
  const now = useNow(DAY_CHECK_INTERVAL_MS);
  const baseAsset = getBaseAsset(event.symbol);
  const time =
    getCalendarDayOffset(event.time, now) === 0
      ? formatTimeWithSeconds(event.time)
      : formatTimestamp(event.time);

  return (
    <Touchable
      testID={testID}
      aria-label={[baseAsset, label, formatCompactUsd(event.notionalUsd), description, time].join(
        ', ',
      )}
      feedback="highlight"
      onPress={onPress}
      style={styles.row}
    >
      <CoinIcon base={baseAsset} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <View style={styles.group}>
            <Text weight="bold">{baseAsset}</Text>
            <Text weight="medium" color={getToneColors(tone).foreground}>
              {label}
            </Text>
          </View>
          <Money value={event.notionalUsd} compact mono />
        </View>
        <View style={styles.line}>
          <View style={styles.group}>{children}</View>
          <Text variant="caption" color="textMuted" tabular>
            {time}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  lines: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  group: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
});
