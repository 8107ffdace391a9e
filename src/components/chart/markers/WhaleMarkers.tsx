import { Fragment, memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { useTheme } from '../../../context/ThemeContext';
import { useChartEvents } from '../../../hooks/useChartEvents';
import { useFormatters } from '../../../hooks/useFormatters';
import { getFirstOpenTime, type CandleSeries } from '../../../services/charts/candleSeries';
import { fontFamilies } from '../../../styles/tokens';
import { DrawingLabels } from '../drawing/DrawingLabels';
import { DrawingPath } from '../drawing/DrawingPath';
import type { ChartFrame } from '../geometry/frame';
import { buildMarkersFrame, MAX_MARKER_LABEL_COUNT } from '../geometry/markers';
import type { ChartLayout } from '../geometry/types';
import { groupMarkers } from './groupMarkers';
import { MarkerKey } from './MarkerKey';

interface WhaleMarkersProps {
  symbol: string;
  series: CandleSeries;
  frame: DerivedValue<ChartFrame>;
  layout: ChartLayout;
}

const SIDES = [
  { side: 'buy', direction: 'up' },
  { side: 'sell', direction: 'down' },
] as const;

/** Marks whale trades and large liquidations on their candles. */
export const WhaleMarkers = memo(function WhaleMarkers({
  symbol,
  series,
  frame,
  layout,
}: WhaleMarkersProps) {
  const { colors } = useTheme();
  const { formatCompactUsd } = useFormatters();
  const events = useChartEvents(symbol, getFirstOpenTime(series));
  const { trades, liquidations } = events;

  const markers = useMemo(
    () => groupMarkers(series, { trades, liquidations }, formatCompactUsd),
    [formatCompactUsd, liquidations, series, trades],
  );
  const drawing = useDerivedValue(() => buildMarkersFrame(markers, frame.get().projection, layout));

  return (
    <>
      <Svg width={layout.plotWidth} height={layout.priceHeight} style={styles.layer}>
        {SIDES.map(({ side, direction }) => (
          <Fragment key={side}>
            <DrawingPath
              drawing={drawing}
              path={`${side}Stems`}
              stroke={colors[direction]}
              strokeDasharray={[1, 2]}
            />
            <DrawingPath
              drawing={drawing}
              path={`${side}Outlines`}
              fill={colors[`${direction}Tint`]}
              stroke={colors[direction]}
            />
            <DrawingPath drawing={drawing} path={`${side}Arrows`} fill={colors[direction]} />
          </Fragment>
        ))}
      </Svg>
      <DrawingLabels
        drawing={drawing}
        group="amounts"
        maxCount={MAX_MARKER_LABEL_COUNT}
        color="text"
        style={[styles.amount, { backgroundColor: `${colors.background}CC` }]}
      />
      <MarkerKey events={events} layout={layout} />
    </>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0 },
  amount: { fontFamily: fontFamilies.mono.semibold, borderRadius: 4 },
});
