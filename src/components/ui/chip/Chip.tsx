import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { createThemedStyles } from '../../../styles/createThemedStyles';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../styles/tokens';
import { Icon } from '../icon/Icon';
import { Text } from '../text/Text';
import { Touchable, type TouchableProps } from '../touchable/Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  isSelected: boolean;
  icon?: LucideIcon;
  /** Hides `label`, which remains the accessible name. */
  isIconOnly?: boolean;
  /** `radio` for one choice among several, `checkbox` for a toggle, `button` for an action. */
  role?: 'radio' | 'checkbox' | 'button';
}

export function Chip({
  label,
  isSelected,
  icon,
  isIconOnly = false,
  role = 'radio',
  style,
  ...touchableProps
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'textSecondary';

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[styles.target, style]}
      {...touchableProps}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size={14} color={color} />}
        {!isIconOnly && (
          <Text variant="caption" weight="medium" color={color} numberOfLines={1}>
            {label}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, scheme }) => ({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: scheme === 'dark' ? colors.surfaceRaised : colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
