import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '../../../context/ThemeContext';
import type { ColorName } from '../../../styles/theme';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../styles/tokens';
import { Icon } from '../icon/Icon';
import { Text } from '../text/Text';
import { Touchable, type TouchableProps } from '../touchable/Touchable';

const VARIANT_COLORS = {
  primary: { foreground: 'textOnFill', background: 'accent' },
  secondary: { foreground: 'text', background: 'surfaceOverlay' },
  warning: { foreground: 'textOnFill', background: 'warning' },
  danger: { foreground: 'textOnFill', background: 'error' },
  text: { foreground: 'accent', background: null },
} satisfies Record<string, { foreground: ColorName; background: ColorName | null }>;

/** The action of a banner or an empty state. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
}

interface ButtonProps extends ButtonAction, Omit<TouchableProps, 'children' | 'onPress'> {
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'large' | 'small';
  /** Overrides the variant's label colour. */
  color?: ColorName;
  /** Shows a spinner and ignores presses. */
  isPending?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = variant === 'text' ? 'small' : 'large',
  color = VARIANT_COLORS[variant].foreground,
  isPending = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps) {
  const { colors } = useTheme();
  const { background } = VARIANT_COLORS[variant];
  const isLarge = size === 'large';
  const smallTextVariant = variant === 'text' ? 'caption' : 'body';

  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={disabled || isPending}
      style={[
        styles.button,
        background && [styles[size], { backgroundColor: colors[background] }],
        style,
      ]}
      {...touchableProps}
    >
      {isPending && <ActivityIndicator aria-hidden size="small" color={colors[color]} />}
      {icon && !isPending && <Icon icon={icon} size={isLarge ? 18 : 14} color={color} />}
      <Text
        variant={isLarge ? 'subheading' : smallTextVariant}
        weight="semibold"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  large: {
    minHeight: 48,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
  },
  small: { paddingHorizontal: spacing.md, paddingVertical: spacing.xxs, borderRadius: radii.md },
  label: { flexShrink: 1 },
});
