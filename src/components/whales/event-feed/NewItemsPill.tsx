import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../../../styles/createThemedStyles';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../styles/tokens';
import { Icon } from '../../ui/icon/Icon';
import { Text } from '../../ui/text/Text';
import { Touchable } from '../../ui/touchable/Touchable';

const MAX_DISPLAYED_COUNT = 99;

export function NewItemsPill({ count, onPress }: { count: number; onPress: () => void }) {
  const { t } = useTranslation('whales');
  const styles = useStyles();
  const label = t('feed.newCount', {
    amount: count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count,
  });

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      <View style={styles.pill}>
        <Icon icon={ArrowUp} size={14} color="textOnFill" />
        <Text variant="caption" weight="semibold" color="textOnFill">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    position: 'absolute',
    top: spacing.xxs,
    alignSelf: 'center',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  pill: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
