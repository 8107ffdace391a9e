import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import Svg, { Circle, Line } from 'react-native-svg';

import { useTheme } from '../../../context/ThemeContext';
import type { ColorName } from '../../../styles/theme';
import { normalizeValues } from '../../../utils/normalizeValues';
import { BARE_CHART_PROPS, CHART_TOP_OFFSET } from './bareChart';

interface AreaChartProps {
  /** Oldest first. Fewer than two draw nothing. */
  values: readonly number[];
  /** The horizontal position of each value, from 0 to 1. By default they are evenly spaced. */
  positions?: readonly number[];
  height: number;
  /** The spoken summary of the chart. */
  label: string;
  color?: ColorName;
  /** The index of a value to mark with a dashed vertical line and a ring. */
  markerIndex?: number;
  markerColor?: ColorName;
  /** A value to mark with a horizontal line. */
  baseline?: number;
}

/** Space around the plot for the marker ring. */
const PLOT_INSET = 6;

/** A small line chart without axes that fills the width of its parent. */
export const AreaChart = memo(function AreaChart({
  values,
  positions = values.map((_, index) => index / (values.length - 1)),
  height,
  label,
  color = 'accent',
  markerIndex,
  markerColor = 'text',
  baseline,
}: AreaChartProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);

  const elevations = normalizeValues(baseline === undefined ? values : [...values, baseline]).map(
    (ratio) => PLOT_INSET + ratio * (height - 2 * PLOT_INSET),
  );
  const baselineElevation = baseline === undefined ? undefined : elevations.pop();
  const markerElevation = markerIndex === undefined ? undefined : elevations[markerIndex];
  const getX = (index: number) =>
    PLOT_INSET + (positions[index] ?? positions.at(-1) ?? 0) * (width - 2 * PLOT_INSET);
  const markerX = getX(markerIndex ?? 0);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.chart, { height }]}
    >
      {width > 0 && values.length > 1 && (
        <>
          <View style={styles.plot}>
            <LineChart
              {...BARE_CHART_PROPS}
              areaChart
              data={elevations.map((value, index) => ({
                value,
                spacing: getX(index + 1) - getX(index),
              }))}
              width={width}
              height={height}
              maxValue={height}
              initialSpacing={getX(0)}
              // The library closes the fill from this value and ignores each point's own spacing.
              spacing={(getX(values.length - 1) - getX(0)) / (values.length - 1)}
              color={colors[color]}
              thickness={1.5}
              startFillColor={colors[color]}
              endFillColor={colors[color]}
              startOpacity={0.25}
              endOpacity={0}
              hideDataPoints
            />
          </View>
          <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
            {baselineElevation !== undefined && (
              <Line
                x1={0}
                x2={width}
                y1={height - baselineElevation}
                y2={height - baselineElevation}
                stroke={colors.borderStrong}
              />
            )}
            {markerElevation !== undefined && (
              <>
                <Line
                  x1={markerX}
                  x2={markerX}
                  y1={0}
                  y2={height}
                  stroke={colors.textMuted}
                  strokeDasharray="3 3"
                />
                <Circle
                  cx={markerX}
                  cy={height - markerElevation}
                  r={4.5}
                  fill={colors.surface}
                  stroke={colors[markerColor]}
                  strokeWidth={2}
                />
              </>
            )}
          </Svg>
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  chart: { overflow: 'hidden', pointerEvents: 'none' },
  plot: { position: 'absolute', top: -CHART_TOP_OFFSET, left: 0, right: 0 },
});
