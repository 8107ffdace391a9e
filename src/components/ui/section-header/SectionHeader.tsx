import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../../../styles/tokens';
import { Text } from '../text/Text';

interface SectionHeaderProps {
  title: string;
  size?: 'large' | 'small';
  /** Shown directly after the title, such as an `InfoButton`. */
  accessory?: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A section's title row. It has no horizontal padding of its own. */
export function SectionHeader({
  title,
  size = 'large',
  accessory,
  trailing,
  style,
}: SectionHeaderProps) {
  const isLarge = size === 'large';

  return (
    <View style={[styles.header, style]}>
      <View style={styles.group}>
        <Text
          role="heading"
          aria-level={2}
          variant={isLarge ? 'heading' : 'caption'}
          weight="semibold"
          color={isLarge ? 'text' : 'textSecondary'}
          style={styles.title}
        >
          {title}
        </Text>
        {accessory}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  group: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1, paddingVertical: spacing.xxs },
});
