import type { Liquidation, WhaleLabel } from '../../services/api/types';
import type { Tone } from '../../styles/theme';

/** A buy has the up colour and a sell the down colour; `large` has no direction. */
export const LABEL_TONES = {
  newLong: 'up',
  shortClosed: 'up',
  spotBuy: 'up',
  newShort: 'down',
  longClosed: 'down',
  spotSell: 'down',
  large: 'neutral',
} as const satisfies Record<WhaleLabel, Tone>;

/** A liquidated long is a forced sell, and a liquidated short a forced buy. */
export const LIQUIDATION_TONES = { long: 'down', short: 'up' } as const satisfies Record<
  Liquidation['side'],
  Tone
>;
