import { buildCandle, buildCandles, buildSeries } from '../../../../test/fixtures/charts';
import { selectSegmentValues } from './rsiSegments';

const WINDOW = { firstSegment: -2, lastSegment: 0, drawnStep: 5 };

test('adjacent segments share a point, and the last ends before the live candle', () => {
  const segments = selectSegmentValues(buildSeries(), WINDOW);

  expect(
    segments.map(({ firstIndex, values }) => [firstIndex, firstIndex + values.length - 1]),
  ).toEqual([
    [-240, -120],
    [-120, -1],
  ]);
});

test('the line begins at the first candle that has an RSI', () => {
  const overlays = { ...buildCandle(0).overlays, rsi14: null };
  const series = buildSeries([...buildCandles(-29, -16, { overlays }), ...buildCandles(-15, 0)]);

  expect(selectSegmentValues(series, WINDOW)).toMatchObject([{ firstIndex: -15 }]);
});
