import type { PlotCandle } from '../../../services/charts/candleSeries';
import { formatLabelNumber, formatLabelVolume } from './labelText';
import type { ChartOptions } from './types';

export type LegendField = Exclude<keyof PlotCandle, 'openTime' | 'displayTime'> | 'change';

export interface Legend {
  values: Record<LegendField, string>;
  direction: 'up' | 'down' | 'flat';
}

export function buildLegend(candle: PlotCandle, { pricePrecision, locale }: ChartOptions): Legend {
  'worklet';
  const { open, close } = candle;
  const changeText = formatLabelNumber((Math.abs(close - open) / open) * 100, 2);
  const direction = changeText === '0.00' ? 'flat' : close > open ? 'up' : 'down';

  return {
    direction,
    values: {
      open: formatLabelNumber(open, pricePrecision),
      high: formatLabelNumber(candle.high, pricePrecision),
      low: formatLabelNumber(candle.low, pricePrecision),
      close: formatLabelNumber(close, pricePrecision),
      change: `${{ up: '↑', down: '↓', flat: '' }[direction]}${changeText}%`,
      volume: formatLabelVolume(candle.volume, locale),
      sma20: formatLabelNumber(candle.sma20, pricePrecision),
      ema20: formatLabelNumber(candle.ema20, pricePrecision),
      ema50: formatLabelNumber(candle.ema50, pricePrecision),
      ema200: formatLabelNumber(candle.ema200, pricePrecision),
      rsi14: formatLabelNumber(candle.rsi14, 2),
    },
  };
}
