import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLanguage } from '../../i18n/i18n';
import type { Indicator, IndicatorCode } from '../../services/api/types';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../styles/tokens';
import { formatReleaseTime } from '../../utils/formatRelease';
import { getCountdown, selectNextIndicators } from '../../utils/releaseSchedule';
import { Icon } from '../ui/icon/Icon';
import { Text } from '../ui/text/Text';
import { Touchable } from '../ui/touchable/Touchable';
import { describeCountdown } from './describeCountdown';

interface NextUpLineProps {
  indicators: Indicator[];
  now: number;
  onPress: (code: IndicatorCode) => void;
}

/** Names the earliest coming release, whose card can be far down the order of impact. */
export function NextUpLine({ indicators, now, onPress }: NextUpLineProps) {
  const { t } = useTranslation('home');
  const language = useLanguage();
  const styles = useStyles();
  const [first, ...others] = selectNextIndicators(indicators, now);
  if (first === undefined || first.nextReleaseAt === null) return null;

  const name = t(`indicatorShortNames.${first.code}`);
  const allNames = [first, ...others].map(({ code }) => t(`indicatorNames.${code}`));
  const time = formatReleaseTime(first.nextReleaseAt, now, language);
  const countdown = describeCountdown(getCountdown(first.nextReleaseAt, now), t);

  return (
    <Touchable
      aria-label={[t('calendar.nextUp'), ...allNames, time, countdown].join(', ')}
      onPress={() => onPress(first.code)}
      style={styles.line}
    >
      <Icon icon={CalendarClock} size={14} color="accent" />
      <View style={styles.labels}>
        <Text variant="caption" weight="semibold" color="accent">
          {t('calendar.nextUp')}
        </Text>
        <Text variant="caption" weight="semibold">
          {others.length > 0
            ? t('calendar.nextUpGroup', { name, otherCount: others.length })
            : name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {time}
        </Text>
      </View>
      <Text variant="caption" weight="semibold" color="accent">
        {countdown}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.md,
    backgroundColor: colors.accentTint,
  },
  labels: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
}));
