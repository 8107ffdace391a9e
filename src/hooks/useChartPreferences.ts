import { z } from 'zod';

import type { Interval } from '../services/api/types';
import { INTERVALS } from '../services/charts/intervals';
import { createPersistedStore } from '../services/storage/createPersistedStore';

const chartPreferencesSchema = z.object({
  interval: z.enum(INTERVALS),
  favouriteIntervals: z.array(z.enum(INTERVALS)),
  overlays: z.object({
    sma: z.boolean(),
    ema: z.boolean(),
    rsi: z.boolean(),
    volume: z.boolean(),
    levels: z.boolean(),
    whales: z.boolean(),
  }),
});

type ChartPreferences = z.infer<typeof chartPreferencesSchema>;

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
