import { StyleSheet, View } from 'react-native';
import { useAnimatedProps, useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { useTheme } from '../../../context/ThemeContext';
import type { ColorName } from '../../../styles/theme';
import { Text } from '../../ui/text/Text';
import { AnimatedText, createTextProps } from '../drawing/AnimatedText';
import { CHARACTER_WIDTH, LABEL_HEIGHT } from '../geometry/labelText';
import type { Legend, LegendField } from '../geometry/legend';

interface LegendItemProps {
  legend: DerivedValue<Legend>;
  field: LegendField;
  label?: string;
  /** The width reserved for the value, so that the legend never reflows in a gesture. */
  characterCount: number;
  /** By default, the colour of the candle's direction. */
  color?: ColorName;
}

export function LegendItem({ legend, field, label, characterCount, color }: LegendItemProps) {
  const { colors } = useTheme();
  const textProps = useAnimatedProps(() => createTextProps(legend.get().values[field]));
  const colorStyle = useAnimatedStyle(() => {
    const { direction } = legend.get();
    return { color: colors[color ?? (direction === 'flat' ? 'textSecondary' : direction)] };
  });

  return (
    <View style={styles.item}>
      {label !== undefined && (
        <Text variant="micro" color="textMuted" mono allowFontScaling={false} style={styles.label}>
          {label}
        </Text>
      )}
      <AnimatedText
        testID={`chart-legend-${field}`}
        animatedProps={textProps}
        style={[{ width: characterCount * CHARACTER_WIDTH + 2 }, colorStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  label: { lineHeight: LABEL_HEIGHT },
});
