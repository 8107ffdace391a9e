import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles/tokens';

interface ChipRowProps {
  children: ReactNode;
  /** Aligned to the right edge while the row fits. */
  trailing?: ReactNode;
}

/** A full-width row of chips with the page margin; it scrolls sideways when it overflows. */
export function ChipRow({ children, trailing }: ChipRowProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {children}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.md },
  trailing: { marginLeft: 'auto' },
});
