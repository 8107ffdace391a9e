import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles/tokens';
import { Text } from '../text/Text';

interface PageHeaderProps {
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The header of a tab. `trailing` wraps below the title when both do not fit. */
export function PageHeader({ title, leading, trailing }: PageHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.group}>
        {leading}
        <Text variant="title" role="heading">
          {title}
        </Text>
      </View>
      <View style={styles.group}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  group: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
