import type { LucideIcon } from 'lucide-react-native';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../../../styles/createThemedStyles';
import type { ColorName } from '../../../styles/theme';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../styles/tokens';
import { Icon } from '../icon/Icon';
import { Text } from '../text/Text';
import { Touchable } from '../touchable/Touchable';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
  iconColor?: ColorName;
}

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  size?: 'regular' | 'small';
  style?: StyleProp<ViewStyle>;
}

/** The track is drawn shorter than the control, so that each segment keeps a full touch target. */
const SIZES = {
  regular: { trackHeight: 40, inset: 4, radius: radii.lg, labelPadding: spacing.sm },
  small: { trackHeight: 30, inset: 3, radius: radii.md, labelPadding: spacing.xs },
};

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  size = 'regular',
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const { trackHeight, inset, radius, labelPadding } = SIZES[size];
  const trackMargin = (MIN_TOUCH_SIZE - trackHeight) / 2;
  const thumbStyle = {
    marginVertical: trackMargin + inset,
    paddingHorizontal: labelPadding,
    borderRadius: radius - inset,
  };

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.control, { paddingHorizontal: inset }, style]}
    >
      <View
        style={[styles.track, { top: trackMargin, bottom: trackMargin, borderRadius: radius }]}
      />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, thumbStyle, isSelected && styles.selectedThumb]}>
              {option.icon && <Icon icon={option.icon} size={12} color={option.iconColor} />}
              <Text
                variant="caption"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'text' : 'textMuted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  control: { flexDirection: 'row' },
  track: {
    position: 'absolute',
    left: 0,
    right: 0,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  segment: { flexGrow: 1, minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  thumb: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
  selectedThumb: { backgroundColor: colors.surfaceOverlay },
}));
