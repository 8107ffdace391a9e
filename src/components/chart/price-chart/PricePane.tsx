import { memo } from 'react';
import type { DerivedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { useTheme } from '../../../context/ThemeContext';
import { DrawingPath } from '../drawing/DrawingPath';
import type { CrosshairFrame } from '../geometry/crosshair';
import type { ChartFrame } from '../geometry/frame';
import type { ChartLayout } from '../geometry/types';

interface PricePaneProps {
  frame: DerivedValue<ChartFrame>;
  crosshairFrame: DerivedValue<CrosshairFrame>;
  layout: ChartLayout;
}

const AVERAGES = ['ema200', 'ema50', 'ema20', 'sma20'] as const;

export const GRID_OPACITY = 0.55;
export const CROSSHAIR_DASHES = [4, 3];

/** The candles, volume, averages and levels: the same few paths for any number of candles. */
export const PricePane = memo(function PricePane({
  frame,
  crosshairFrame,
  layout,
}: PricePaneProps) {
  const { colors } = useTheme();
  const grid = { stroke: colors.border, strokeOpacity: GRID_OPACITY };

  return (
    <Svg width={layout.plotWidth} height={layout.priceHeight}>
      <DrawingPath drawing={frame} path="priceGrid" {...grid} />
      <DrawingPath drawing={frame} path="timeGrid" {...grid} />
      <DrawingPath drawing={frame} path="upVolume" fill={colors.up} fillOpacity={0.4} />
      <DrawingPath drawing={frame} path="downVolume" fill={colors.down} fillOpacity={0.4} />
      <DrawingPath drawing={frame} path="levels" fill={colors.textMuted} fillOpacity={0.4} />
      <DrawingPath drawing={frame} path="selectedLevel" fill={colors.accent} fillOpacity={0.7} />
      {AVERAGES.map((name) => (
        <DrawingPath
          key={name}
          drawing={frame}
          path={name}
          stroke={colors[name]}
          strokeLinejoin="round"
        />
      ))}
      <DrawingPath
        drawing={frame}
        path="lastPrice"
        stroke={colors.textMuted}
        strokeDasharray={[1, 3]}
      />
      <DrawingPath drawing={frame} path="upCandles" fill={colors.up} />
      <DrawingPath drawing={frame} path="downCandles" fill={colors.down} />
      <DrawingPath
        drawing={frame}
        path="touches"
        fill={colors.background}
        stroke={colors.accent}
        strokeWidth={2}
      />
      <DrawingPath
        drawing={crosshairFrame}
        path="lines"
        stroke={colors.textSecondary}
        strokeDasharray={CROSSHAIR_DASHES}
      />
      <DrawingPath drawing={crosshairFrame} path="dot" fill={colors.text} />
    </Svg>
  );
});
