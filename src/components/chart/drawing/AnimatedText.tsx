import type { ComponentProps } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import Animated from 'react-native-reanimated';

import { fontFamilies } from '../../../styles/tokens';
import { LABEL_FONT_SIZE, LABEL_HEIGHT } from '../geometry/labelText';

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

type AnimatedTextProps = Pick<
  ComponentProps<typeof AnimatedTextInput>,
  'animatedProps' | 'style' | 'testID'
>;

/** `text` is the native prop; React derives it from `defaultValue` when it renders the input. */
export function createTextProps(text: string): TextInputProps & { text: string } {
  'worklet';
  return { text, defaultValue: text };
}

/**
 * One line of text that the UI thread can change without a React render, through
 * `createTextProps`. Only `TextInput` takes its text as a native prop; `Text` and SVG text do not.
 */
export function AnimatedText({ style, ...props }: AnimatedTextProps) {
  return (
    <AnimatedTextInput
      {...props}
      aria-hidden
      aria-disabled
      readOnly
      allowFontScaling={false}
      underlineColorAndroid="transparent"
      style={[styles.text, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: {
    height: LABEL_HEIGHT,
    padding: 0,
    fontFamily: fontFamilies.mono.regular,
    fontSize: LABEL_FONT_SIZE,
    includeFontPadding: false,
    verticalAlign: 'middle',
    pointerEvents: 'none',
  },
});
