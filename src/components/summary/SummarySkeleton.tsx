import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../styles/tokens';
import { Card } from '../ui/card/Card';
import { Skeleton, SkeletonGroup } from '../ui/skeleton/Skeleton';

export function SummarySkeleton() {
  return (
    <SkeletonGroup>
      <View style={styles.row}>
        <Card style={[styles.card, styles.narrowColumn]}>
          <Skeleton width="70%" height={12} />
          <Skeleton width={84} height={84} radius={radii.pill} style={styles.centered} />
          <Skeleton width="50%" height={10} style={styles.centered} />
        </Card>
        <View style={styles.wideColumn}>
          <Card style={styles.card}>
            <Skeleton width="45%" height={12} />
            <Skeleton height={8} />
            <Skeleton height={28} />
          </Card>
          <Card style={styles.card}>
            <Skeleton width="45%" height={12} />
            <Skeleton width="35%" height={18} />
          </Card>
        </View>
      </View>
      <Skeleton width="70%" height={10} style={styles.credits} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { height: 178, flexDirection: 'row', gap: spacing.xs },
  narrowColumn: { width: '39%', flexGrow: 0 },
  wideColumn: { flex: 1, gap: spacing.xs },
  card: { flexGrow: 1, justifyContent: 'space-between' },
  centered: { alignSelf: 'center' },
  credits: { marginVertical: spacing.sm },
});
