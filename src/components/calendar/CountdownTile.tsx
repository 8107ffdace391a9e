import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/tokens';
import { formatCountdown, type ReleaseStatus } from '../../utils/releaseSchedule';
import { Icon } from '../ui/icon/Icon';
import { Text } from '../ui/text/Text';

const MAX_FONT_SCALE = 1.3;

export function CountdownTile({ status }: { status: ReleaseStatus }) {
  const { t } = useTranslation('home', { keyPrefix: 'calendar.countdown' });
  const styles = useStyles();

  if (status.kind !== 'upcoming') {
    const isAwaitingValue = status.kind === 'awaitingValue';
    return (
      <View style={[styles.tile, isAwaitingValue && styles.highlighted]}>
        {isAwaitingValue ? <Icon icon={Hourglass} color="accent" /> : <Icon icon={CalendarOff} />}
      </View>
    );
  }

  const isImminent = status.countdown.kind === 'minutes';
  return (
    <View style={[styles.tile, isImminent && styles.highlighted]}>
      <Text
        weight="bold"
        color={isImminent ? 'accent' : 'text'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatCountdown(status.countdown, (minutes) => t('minutes', { minutes }))}
      </Text>
      <Text
        variant="micro"
        color={isImminent ? 'accent' : 'textMuted'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {t('toGo')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    minWidth: 60,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxs,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceRaised,
  },
  highlighted: { backgroundColor: colors.accentTint },
}));
