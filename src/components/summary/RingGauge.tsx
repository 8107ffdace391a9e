import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';

interface RingGaugeProps {
  /** From 0 to 1. Null draws only the track. */
  fraction: number | null;
  /** The spoken summary of the gauge. */
  label: string;
  /** Shown in the centre. */
  children: ReactNode;
}

const SIZE = 104;
const STROKE_WIDTH = 8;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

/** A ring that fills clockwise from the top. It shrinks to the width of its parent. */
export function RingGauge({ fraction, label, children }: RingGaugeProps) {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={label} style={styles.gauge}>
      <View style={styles.ring}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${SIZE} ${SIZE}`}>
          <Circle {...RING} stroke={colors.surfaceOverlay} />
          {fraction !== null && (
            <Circle
              {...RING}
              stroke={colors.accent}
              strokeLinecap="round"
              strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: {
    width: SIZE,
    maxWidth: '100%',
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { position: 'absolute', inset: 0, transform: [{ rotate: '-90deg' }] },
});
