import * as v from 'valibot';

import type { Alert, IndicatorCode, MarketAlertType } from '../api/types';

export const DEFAULT_ALERT_TYPES = [
  'whaleLongEntry',
  'whaleShortEntry',
  'longLiquidation',
  'shortLiquidation',
  'priceSurge',
  'priceDrop',
] as const satisfies MarketAlertType[];

export const OPT_IN_ALERT_TYPES = [
  'whaleLongExit',
  'whaleShortExit',
  'largeTrade',
  'spotBuy',
  'spotSell',
] as const satisfies MarketAlertType[];

export const MARKET_ALERT_TYPES = [...DEFAULT_ALERT_TYPES, ...OPT_IN_ALERT_TYPES] as const;

export const indicatorCodeSchema = v.custom<IndicatorCode>((value) => typeof value === 'string');

/** Validates a push's custom data. A type that a newer server added is shown as a summary. */
export const alertSchema = v.object({
  id: v.string(),
  type: v.fallback(
    v.picklist([...MARKET_ALERT_TYPES, 'indicatorReminder', 'indicatorResult', 'summary', 'test']),
    'summary',
  ),
  title: v.string(),
  body: v.string(),
  time: v.number(),
  // The native modules can drop a key whose value is null.
  eventTime: v.nullish(v.number(), null),
  symbol: v.nullish(v.string(), null),
  indicatorCode: v.nullish(indicatorCodeSchema, null),
  isSilent: v.boolean(),
}) satisfies v.GenericSchema<unknown, Alert>;
