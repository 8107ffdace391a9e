import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../../../context/ThemeContext';
import type { ColorName } from '../../../styles/theme';
import { spacing } from '../../../styles/tokens';
import { Card } from '../../ui/card/Card';
import { InfoButton } from '../../ui/info-button/InfoButton';
import { Text } from '../../ui/text/Text';

interface StatTileProps {
  title: string;
  explanation: string;
  /** The colour of the figure's line on the chart. */
  lineColor?: ColorName;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export const TILE_PADDING = 10;

export function StatTile({ title, explanation, lineColor, children, style }: StatTileProps) {
  const { colors } = useTheme();

  return (
    <Card role="group" aria-label={title} style={[styles.tile, style]}>
      <View style={styles.header}>
        {lineColor && <View style={[styles.line, { backgroundColor: colors[lineColor] }]} />}
        <Text variant="micro" color="textMuted" style={styles.title}>
          {title}
        </Text>
        <InfoButton title={title} body={explanation} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: spacing.xxs, padding: TILE_PADDING },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  line: { width: 8, height: 2, borderRadius: 1 },
  title: { flex: 1 },
});
