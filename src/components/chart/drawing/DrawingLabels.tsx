import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import { useAnimatedProps, useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { useTheme } from '../../../context/ThemeContext';
import type { ColorName } from '../../../styles/theme';
import { LABEL_HEIGHT, measureLabelWidth } from '../geometry/labelText';
import type { Label } from '../geometry/types';
import { AnimatedText, createTextProps } from './AnimatedText';

interface LabelProps<Name extends string> {
  drawing: Pick<DerivedValue<{ labels: Record<Name, Label[]> }>, 'get'>;
  group: NoInfer<Name>;
  color: ColorName;
  /** The space on each side of the text, in points. */
  padding?: number;
  style?: StyleProp<TextStyle>;
}

function DrawingLabel<Name extends string>({
  drawing,
  group,
  labelIndex,
  color,
  padding = 2,
  style,
}: LabelProps<Name> & { labelIndex: number }) {
  const { colors } = useTheme();

  const textProps = useAnimatedProps(() =>
    createTextProps(drawing.get().labels[group][labelIndex]?.text ?? ''),
  );
  const placement = useAnimatedStyle(() => {
    const label = drawing.get().labels[group][labelIndex] ?? { x: 0, y: 0, text: '' };
    const width = measureLabelWidth(label.text) + 2 * padding;
    return {
      width,
      opacity: label.text === '' ? 0 : 1,
      color: colors[label.color ?? color],
      transform: [{ translateX: label.x - width / 2 }, { translateY: label.y - LABEL_HEIGHT / 2 }],
    };
  });

  return (
    <AnimatedText
      testID={`chart-label-${group}`}
      animatedProps={textProps}
      style={[styles.label, style, placement]}
    />
  );
}

/** A fixed pool of views that shows the first `maxCount` labels of a group. */
export function DrawingLabels<Name extends string>({
  maxCount = 1,
  ...labelProps
}: LabelProps<Name> & { maxCount?: number }) {
  return Array.from({ length: maxCount }, (_, labelIndex) => (
    <DrawingLabel<Name> key={labelIndex} labelIndex={labelIndex} {...labelProps} />
  ));
}

const styles = StyleSheet.create({
  label: { position: 'absolute', top: 0, left: 0, textAlign: 'center' },
});
