import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction, type DerivedValue } from 'react-native-reanimated';
import Svg, { Path, Rect } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { useTheme } from '../../../context/ThemeContext';
import type { CandleSeries } from '../../../services/charts/candleSeries';
import { spacing, textVariants } from '../../../styles/tokens';
import { Text } from '../../ui/text/Text';
import { DrawingPath } from '../drawing/DrawingPath';
import type { CrosshairFrame } from '../geometry/crosshair';
import type { ChartFrame } from '../geometry/frame';
import type { Legend } from '../geometry/legend';
import { getRsiY } from '../geometry/priceScale';
import { buildHorizontalPath } from '../geometry/svgPaths';
import type { ChartLayout } from '../geometry/types';
import type { Viewport } from '../geometry/viewport';
import { LegendItem } from '../legend/LegendItem';
import { CROSSHAIR_DASHES, GRID_OPACITY } from '../price-chart/PricePane';
import { RSI_LINE_WIDTH, RsiSegment } from './RsiSegment';
import { getSegmentWindow, selectSegmentValues, type SegmentWindow } from './rsiSegments';

interface RsiLineProps {
  series: CandleSeries;
  viewport: DerivedValue<Viewport>;
  layout: ChartLayout;
}

interface RsiPaneProps extends RsiLineProps {
  frame: DerivedValue<ChartFrame>;
  crosshairFrame: DerivedValue<CrosshairFrame>;
  legend: DerivedValue<Legend>;
}

const UPPER_GUIDE = 70;
const LOWER_GUIDE = 30;

function RsiLine({ series, viewport, layout }: RsiLineProps) {
  const [segmentWindow, setSegmentWindow] = useState<SegmentWindow | null>(null);
  const { plotWidth } = layout;

  useAnimatedReaction(
    () => getSegmentWindow(viewport.get(), plotWidth),
    (next, previous) => {
      const isUnchanged =
        next.firstSegment === previous?.firstSegment &&
        next.lastSegment === previous.lastSegment &&
        next.drawnStep === previous.drawnStep;
      if (!isUnchanged) scheduleOnRN(setSegmentWindow, next);
    },
  );

  if (segmentWindow === null) return null;
  const { drawnStep } = segmentWindow;
  return selectSegmentValues(series, segmentWindow).map(({ firstIndex, values }) => (
    // A new key mounts the line together with its transform, so the two never disagree.
    <RsiSegment
      key={`${firstIndex}:${drawnStep}`}
      firstIndex={firstIndex}
      values={values}
      drawnStep={drawnStep}
      viewport={viewport}
      layout={layout}
    />
  ));
}

export const RsiPane = memo(function RsiPane(props: RsiPaneProps) {
  const { series, viewport, frame, crosshairFrame, legend, layout } = props;
  const { colors } = useTheme();
  const { plotWidth, rsiHeight } = layout;
  const upperY = getRsiY(UPPER_GUIDE, rsiHeight);
  const lowerY = getRsiY(LOWER_GUIDE, rsiHeight);

  return (
    <View style={{ height: rsiHeight }}>
      <View style={[styles.plot, { width: plotWidth }]}>
        <Svg width={plotWidth} height={rsiHeight}>
          <DrawingPath
            testID="chart-rsi-grid"
            drawing={frame}
            path="timeGrid"
            stroke={colors.border}
            strokeOpacity={GRID_OPACITY}
          />
          <Rect
            y={upperY}
            width={plotWidth}
            height={lowerY - upperY}
            fill={colors.accent}
            fillOpacity={0.08}
          />
          <Path
            d={buildHorizontalPath(upperY, plotWidth) + buildHorizontalPath(lowerY, plotWidth)}
            stroke={colors.borderStrong}
            strokeDasharray={[3, 3]}
          />
          <DrawingPath
            drawing={frame}
            path="latestRsi"
            stroke={colors.accent}
            strokeWidth={RSI_LINE_WIDTH}
          />
          <DrawingPath
            drawing={crosshairFrame}
            path="rsiLine"
            stroke={colors.textSecondary}
            strokeDasharray={CROSSHAIR_DASHES}
          />
          <DrawingPath drawing={crosshairFrame} path="rsiDot" fill={colors.accent} />
        </Svg>
        <RsiLine series={series} viewport={viewport} layout={layout} />
      </View>
      <View style={styles.legend}>
        <LegendItem
          legend={legend}
          field="rsi14"
          label="RSI 14"
          characterCount={6}
          color="accent"
        />
      </View>
      {[UPPER_GUIDE, LOWER_GUIDE].map((rsi) => (
        <Text
          key={rsi}
          variant="micro"
          color="textMuted"
          mono
          allowFontScaling={false}
          style={[styles.guideLabel, { left: plotWidth, top: getRsiY(rsi, rsiHeight) }]}
        >
          {rsi}
        </Text>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  plot: { flex: 1, overflow: 'hidden' },
  legend: { position: 'absolute', top: 0, left: spacing.md },
  guideLabel: {
    position: 'absolute',
    marginLeft: 7,
    marginTop: -textVariants.micro.lineHeight / 2,
  },
});
