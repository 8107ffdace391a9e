import { View } from 'react-native';

import { createThemedStyles } from '../../../styles/createThemedStyles';
import { radii, spacing } from '../../../styles/tokens';
import { Skeleton, SkeletonGroup } from './Skeleton';

/** The loading state of a list whose rows have a coin icon and two columns of two lines. */
export function CoinListSkeleton({ rowCount = 10 }: { rowCount?: number }) {
  const styles = useStyles();

  return (
    <SkeletonGroup style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={32} height={32} radius={radii.pill} />
          <View style={styles.leftColumn}>
            <Skeleton width={64} height={12} />
            <Skeleton width={112} height={10} />
          </View>
          <View style={styles.rightColumn}>
            <Skeleton width={76} height={12} />
            <Skeleton width={48} height={10} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { flexShrink: 1, overflow: 'hidden' },
  row: {
    height: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  leftColumn: { flex: 1, gap: spacing.xs },
  rightColumn: { alignItems: 'flex-end', gap: spacing.xs },
}));
