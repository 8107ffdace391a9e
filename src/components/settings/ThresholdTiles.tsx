import { View } from 'react-native';

import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/tokens';
import { Text } from '../ui/text/Text';

interface Tile {
  label: string;
  value: string;
  /** Omits the ≥ sign. */
  isExact?: boolean;
}

export function ThresholdTiles({ tiles }: { tiles: Tile[] }) {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      {tiles.map(({ label, value, isExact }) => (
        <View key={label} accessible style={styles.tile}>
          <Text variant="micro" color="textMuted">
            {label}
          </Text>
          <Text variant="subheading" weight="bold">
            {!isExact && (
              <Text weight="regular" color="textMuted">
                {'≥ '}
              </Text>
            )}
            {value.startsWith('$') && <Text color="accent">$</Text>}
            {value.replace('$', '')}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.xs },
  tile: {
    flex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceRaised,
  },
}));
