import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, radii, spacing } from '../../styles/tokens';
import { Card } from '../ui/card/Card';
import { Skeleton, SkeletonGroup } from '../ui/skeleton/Skeleton';
import { COLLAPSED_CARD_COUNT } from './IndicatorList';

export function CalendarSkeleton() {
  return (
    <SkeletonGroup style={styles.list}>
      <Skeleton height={MIN_TOUCH_SIZE} radius={radii.md} />
      {Array.from({ length: COLLAPSED_CARD_COUNT }, (_, index) => (
        <Card key={index} style={styles.card}>
          <Skeleton width={62} height={56} radius={radii.md} />
          <View style={styles.lines}>
            <Skeleton width="60%" height={14} />
            <Skeleton width="75%" height={10} />
            <Skeleton width="50%" height={8} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  lines: { flex: 1, gap: spacing.xs },
});
