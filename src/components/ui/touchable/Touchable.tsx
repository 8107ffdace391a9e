import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useTheme } from '../../../context/ThemeContext';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** How a press shows: `opacity` suits controls, `highlight` suits full-width rows. */
  feedback?: 'opacity' | 'highlight';
  style?: StyleProp<ViewStyle>;
}

/** A `Pressable` with the button role and visible pressed and disabled states. */
export function Touchable({ feedback = 'opacity', style, ...pressableProps }: TouchableProps) {
  const { colors } = useTheme();
  const pressedStyle =
    feedback === 'opacity' ? styles.pressed : { backgroundColor: colors.surfaceRaised };

  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [
        style,
        pressed && pressedStyle,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.5 },
});
