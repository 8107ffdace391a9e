import Star from 'lucide-react-native/icons/star';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../ui/icon/Icon';

const RANKS = [1, 2, 3, 4, 5];

/** Decorative: the card's accessible name includes the count. */
export const StarRating = memo(function StarRating({ stars }: { stars: number }) {
  return (
    <View style={styles.row}>
      {RANKS.map((rank) => (
        <Icon
          key={rank}
          icon={Star}
          size={10}
          color={rank <= stars ? 'highlight' : 'borderStrong'}
          filled
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 1 } });
