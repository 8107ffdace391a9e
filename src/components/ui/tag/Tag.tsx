import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../../context/ThemeContext';
import { getToneColors, type Tone } from '../../../styles/theme';
import { radii, spacing } from '../../../styles/tokens';
import { Text } from '../text/Text';

export function Tag({ label, tone = 'neutral' }: { label: string; tone?: Tone }) {
  const { colors } = useTheme();
  const { foreground, tint } = getToneColors(tone);

  return (
    <View style={[styles.tag, { backgroundColor: colors[tint] }]}>
      <Text variant="micro" weight="semibold" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: spacing.xs, paddingVertical: 2, borderRadius: radii.xs },
});
