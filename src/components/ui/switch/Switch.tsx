import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useTheme } from '../../../context/ThemeContext';
import { durations, MIN_TOUCH_SIZE, radii } from '../../../styles/tokens';
import { triggerSelectionHaptic } from '../../../utils/haptics';
import { Touchable } from '../touchable/Touchable';

interface SwitchProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

const TRACK_WIDTH = 46;
const THUMB_SIZE = 22;
const THUMB_INSET = 3;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_INSET;

export function Switch({ label, value, onValueChange, disabled }: SwitchProps) {
  const { colors } = useTheme();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durations.control }) },
    ],
  }));

  function toggleValue() {
    triggerSelectionHaptic();
    onValueChange(!value);
  }

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={toggleValue}
      style={styles.target}
    >
      <View
        style={[styles.track, { backgroundColor: value ? colors.accent : colors.borderStrong }]}
      >
        <Animated.View
          style={[
            styles.thumb,
            { backgroundColor: value ? colors.switchThumb : colors.textMuted },
            thumbPosition,
          ]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: { width: TRACK_WIDTH, padding: THUMB_INSET, borderRadius: radii.pill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill },
});
