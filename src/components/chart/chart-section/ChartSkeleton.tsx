import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles/tokens';
import { Skeleton, SkeletonGroup } from '../../ui/skeleton/Skeleton';

/** In percent of the skeleton's height. */
const BAR_HEIGHTS = [28, 36, 32, 44, 52, 46, 58, 50, 62, 70, 60, 66, 54, 64, 74, 68];

export function ChartSkeleton({ height }: { height: number }) {
  return (
    <SkeletonGroup style={[styles.skeleton, { height }]}>
      <Skeleton width="86%" height={10} />
      <Skeleton width="64%" height={10} />
      <View style={styles.bars}>
        {BAR_HEIGHTS.map((percent, index) => (
          <Skeleton key={index} width="4%" height={(height * percent) / 100} />
        ))}
      </View>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  bars: { flex: 1, flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
});
