import { z } from 'zod';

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

export const indicatorCodeSchema = z.custom<IndicatorCode>((value) => typeof value === 'string');

/** Validates a push's custom data. A type that a newer server added is shown as a summary. */
export const alertSchema = z.object({
  id: z.string(),
  type: z
    .enum([...MARKET_ALERT_TYPES, 'indicatorReminder', 'indicatorResult', 'summary', 'test'])
    .catch('summary'),
  title: z.string(),
  body: z.string(),
  time: z.number(),
  // The native modules can drop a key whose value is null.
  eventTime: z.number().nullable().default(null),
  symbol: z.string().nullable().default(null),
  indicatorCode: indicatorCodeSchema.nullable().default(null),
  isSilent: z.boolean(),
}) satisfies z.ZodType<Alert>;
