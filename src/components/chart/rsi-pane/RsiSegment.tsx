import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { useTheme } from '../../../context/ThemeContext';
import { BARE_CHART_PROPS, CHART_TOP_OFFSET } from '../../ui/area-chart/bareChart';
import { getRsiY } from '../geometry/priceScale';
import type { ChartLayout } from '../geometry/types';
import { getCandleX, type Viewport } from '../geometry/viewport';

interface RsiSegmentProps {
  /** The index of the candle of `values[0]`. */
  firstIndex: number;
  values: number[];
  /** The distance between two points before scaling. */
  drawnStep: number;
  viewport: DerivedValue<Viewport>;
  layout: ChartLayout;
}

export const RSI_LINE_WIDTH = 1.2;

function arePropsEqual(previous: RsiSegmentProps, next: RsiSegmentProps): boolean {
  return (
    previous.firstIndex === next.firstIndex &&
    previous.drawnStep === next.drawnStep &&
    previous.layout === next.layout &&
    previous.values.length === next.values.length &&
    previous.values.every((value, index) => value === next.values[index])
  );
}

/** A part of the RSI line. It is drawn once, and a transform keeps it under its candles. */
export const RsiSegment = memo(function RsiSegment({
  firstIndex,
  values,
  drawnStep,
  viewport,
  layout,
}: RsiSegmentProps) {
  const { colors } = useTheme();
  const { plotWidth, rsiHeight } = layout;
  const width = values.length * drawnStep;

  const placement = useAnimatedStyle(() => {
    const scaleX = viewport.get().step / drawnStep;
    const left = getCandleX(firstIndex - 0.5, viewport.get(), plotWidth);
    // A view scales around its centre.
    return { transform: [{ translateX: left + (width * (scaleX - 1)) / 2 }, { scaleX }] };
  });

  return (
    <Animated.View testID="chart-rsi-segment" style={[styles.segment, { width }, placement]}>
      {/* The library mounts label views for each point of `data`, and none for `data2`. */}
      <LineChart
        {...BARE_CHART_PROPS}
        data2={values.map((rsi) => ({ value: rsiHeight - getRsiY(rsi, rsiHeight) }))}
        color2={colors.accent}
        thickness2={RSI_LINE_WIDTH}
        width={width}
        height={rsiHeight}
        maxValue={rsiHeight}
        spacing={drawnStep}
        initialSpacing={drawnStep / 2}
        hideDataPoints
      />
    </Animated.View>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  segment: { position: 'absolute', top: -CHART_TOP_OFFSET, left: 0 },
});
