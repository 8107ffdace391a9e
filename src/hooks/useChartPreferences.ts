import * as v from 'valibot';

import type { Interval } from '../services/api/types';
import { INTERVALS } from '../services/charts/intervals';
import { createPersistedStore } from '../services/storage/createPersistedStore';

const chartPreferencesSchema = v.object({
  interval: v.picklist(INTERVALS),
  favouriteIntervals: v.array(v.picklist(INTERVALS)),
  overlays: v.object({
    sma: v.boolean(),
    ema: v.boolean(),
    rsi: v.boolean(),
    volume: v.boolean(),
    levels: v.boolean(),
    whales: v.boolean(),
  }),
});

type ChartPreferences = v.InferOutput<typeof chartPreferencesSchema>;

export type OverlayToggles = ChartPreferences['overlays'];
export type OverlayName = keyof OverlayToggles;

const initialState: ChartPreferences = {
  interval: '1h',
  favouriteIntervals: [],
  overlays: { sma: false, ema: true, rsi: true, volume: true, levels: true, whales: false },
};

/** The chart settings, shared by all coins and stored on the device. */
export const useChartPreferences = createPersistedStore({
  name: 'chart',
  version: 1,
  schema: chartPreferencesSchema,
  initialState,
});

export function saveInterval(interval: Interval): void {
  useChartPreferences.setState({ interval });
}

export function toggleFavouriteInterval(interval: Interval): void {
  useChartPreferences.setState(({ favouriteIntervals }) => ({
    favouriteIntervals: favouriteIntervals.includes(interval)
      ? favouriteIntervals.filter((other) => other !== interval)
      : [...favouriteIntervals, interval],
  }));
}

export function saveOverlay(name: OverlayName, isVisible: boolean): void {
  useChartPreferences.setState(({ overlays }) => ({
    overlays: { ...overlays, [name]: isVisible },
  }));
}
