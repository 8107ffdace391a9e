import { getCalendars } from 'expo-localization';
import * as v from 'valibot';

import { getLanguage } from '../../i18n/i18n';
import type { AlertSettings, IndicatorAlert } from '../api/types';
import { createPersistedStore } from '../storage/createPersistedStore';
import { indicatorCodeSchema, MARKET_ALERT_TYPES } from './alertSchema';

export const LEAD_MINUTES = [0, 15, 60, 1440] as const;
export const GROUPING_MINUTES = [0, 15, 60, 240] as const;

const preferencesSchema = v.object({
  types: v.object(v.entriesFromList(MARKET_ALERT_TYPES, v.boolean())),
  /** Null selects every coin. */
  symbols: v.nullable(v.array(v.string())),
  minNotionalUsd: v.number(),
  quietHours: v.nullable(v.object({ startMinute: v.number(), endMinute: v.number() })),
  groupingMinutes: v.picklist(GROUPING_MINUTES),
  indicatorAlerts: v.array(
    v.object({
      indicatorCode: indicatorCodeSchema,
      enabled: v.boolean(),
      leads: v.array(v.picklist(LEAD_MINUTES)),
    }),
  ),
});

export const alertSettingsSchema = v.object({
  ...preferencesSchema.entries,
  timeZone: v.string(),
  language: v.picklist(['en', 'ko']),
}) satisfies v.GenericSchema<unknown, AlertSettings>;

/** What the user has chosen. It is sent to the server only while alerts are on. */
export type AlertPreferences = v.InferOutput<typeof preferencesSchema>;

const DEFAULT_ALERT_PREFERENCES: AlertPreferences = {
  types: {
    whaleLongEntry: true,
    whaleShortEntry: true,
    longLiquidation: true,
    shortLiquidation: true,
    priceSurge: true,
    priceDrop: true,
    whaleLongExit: false,
    whaleShortExit: false,
    largeTrade: false,
    spotBuy: false,
    spotSell: false,
  },
  symbols: null,
  minNotionalUsd: 0,
  quietHours: null,
  groupingMinutes: 60,
  indicatorAlerts: [],
};

export const useAlertPreferences = createPersistedStore({
  name: 'alertPreferences',
  version: 1,
  schema: preferencesSchema,
  initialState: DEFAULT_ALERT_PREFERENCES,
});

export function updateAlertPreferences(changes: Partial<AlertPreferences>): void {
  useAlertPreferences.setState(changes);
}

/** Returns the current preferences with `alert` in place of its indicator's previous alert. */
export function mergeIndicatorAlert(alert: IndicatorAlert): AlertPreferences {
  const preferences = useAlertPreferences.getState();
  const otherAlerts = preferences.indicatorAlerts.filter(
    ({ indicatorCode }) => indicatorCode !== alert.indicatorCode,
  );
  return { ...preferences, indicatorAlerts: [...otherAlerts, alert] };
}

/** Adds the device's time zone and language, which the server needs to word a push. */
export function buildAlertSettings(preferences = useAlertPreferences.getState()): AlertSettings {
  return {
    ...preferences,
    timeZone: getCalendars()[0]?.timeZone ?? 'UTC',
    language: getLanguage(),
  };
}
